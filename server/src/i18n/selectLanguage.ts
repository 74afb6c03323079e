import { LANGUAGES, type Language } from '@shortroll/contract';

/** Returns the supported language with the highest weight in an `Accept-Language` header. */
export function selectLanguage(acceptLanguage = ''): Language {
  const candidates = acceptLanguage.split(',').flatMap((entry) => {
    const primaryTag = entry.trim().toLowerCase().split(/[-; ]/)[0];
    const language = LANGUAGES.find((supportedLanguage) => supportedLanguage === primaryTag);
    const weight = Number(/q=([\d.]+)/.exec(entry)?.[1] ?? 1);
    return language && weight > 0 ? [{ language, weight }] : [];
  });
  return candidates.sort((left, right) => right.weight - left.weight)[0]?.language ?? 'en';
}
