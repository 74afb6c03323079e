import type { Language } from '@shortroll/contract';
import { I18n } from 'i18n-js';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { ko } from './locales/ko';

export type Translator = (key: keyof typeof en, values?: Record<string, string | number>) => string;

export function createTranslator(language: Language): Translator {
  const i18n = new I18n({ en, es, de, ko }, { locale: language });
  return (key, values) => i18n.t(key, values);
}
