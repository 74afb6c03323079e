import { resolveLocale } from '../resolveLocale';

describe('resolveLocale', () => {
  it('follows the first supported device language, with its region', () => {
    expect(resolveLocale('system', ['fr-CH', 'de-CH', 'en-US'])).toEqual({
      language: 'de',
      languageTag: 'de-CH',
    });
  });

  it('falls back to English when no device language is supported', () => {
    expect(resolveLocale('system', ['fr-FR'])).toEqual({ language: 'en', languageTag: 'en' });
  });

  it('prefers the selected language to the device language', () => {
    expect(resolveLocale('ko', ['en-US'])).toEqual({ language: 'ko', languageTag: 'ko' });
  });
});
