import type { Language } from '@shortroll/contract';
import { I18n } from 'i18n-js';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { TRANSLATIONS } from './locales';
import type { Translate } from './messageTypes';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import type { Locale } from './resolveLocale';

export interface Translator extends DateFormatters, NumberFormatters {
  language: Language;
  t: Translate;
}

export function createTranslator(
  { language, languageTag }: Locale,
  getTime: () => number,
): Translator {
  const numberFormatters = createNumberFormatters(languageTag);
  const i18n = new I18n({ [language]: TRANSLATIONS[language] }, { locale: language });
  i18n.pluralization.register('ko', (_, count) => (count === 0 ? ['zero', 'other'] : ['other']));
  // One pass, so that a placeholder inside a parameter, such as a project title, stays literal.
  i18n.interpolate = (_, message, parameters) =>
    message.replace(i18n.placeholder, (placeholder, name: string) => {
      const value: string | number = parameters[name] ?? placeholder;
      return typeof value === 'number' ? numberFormatters.formatNumber(value) : value;
    });
  const t: Translate = (key, parameters) => i18n.t(key, parameters);

  return { language, t, ...numberFormatters, ...createDateFormatters(languageTag, t, getTime) };
}
