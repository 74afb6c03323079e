import { LANGUAGES, type Language } from '@shortroll/contract';

export interface Locale {
  language: Language;
  /** The BCP 47 tag for dates and numbers. It keeps the device's region, as in `en-GB`. */
  languageTag: string;
}

function findLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

/** `system` selects the first supported language of `deviceLanguageTags`, or English. */
export function resolveLocale(
  preference: Language | 'system',
  deviceLanguageTags: readonly string[],
): Locale {
  const deviceLanguage = deviceLanguageTags.map(findLanguage).find(Boolean) ?? 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  const deviceTag = deviceLanguageTags.find((tag) => findLanguage(tag) === language);
  return { language, languageTag: deviceTag ?? language };
}
