export * from './createTranslator';
export * from './errorMessages';
export { formatDayRange } from './formatDayRange';
export type { Translate, TranslationKey } from './messageTypes';
export { resolveLocale } from './resolveLocale';
export * from './useTranslation';
