import { TRANSLATIONS } from '../locales';

function flattenMessages(node: object, keyPrefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

/** A singular form can spell out its count, so `count` is optional there. */
function listPlaceholders(key: string, message = '') {
  const placeholders = new Set(message.match(/%\{\w+\}/g));
  if (key.endsWith('.one')) {
    placeholders.delete('%{count}');
  }
  return [...placeholders].sort();
}

const ENGLISH_MESSAGES = new Map(flattenMessages(TRANSLATIONS.en));

describe('locales', () => {
  it.each(['es', 'de', 'ko'] as const)('%s has the placeholders of English', (language) => {
    const mismatches = flattenMessages(TRANSLATIONS[language]).filter(
      ([key, message]) =>
        listPlaceholders(key, message).join() !==
        listPlaceholders(key, ENGLISH_MESSAGES.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  it.each(['es', 'de'] as const)('%s has every plural form of English', (language) => {
    const messages = new Map(flattenMessages(TRANSLATIONS[language]));

    const missingKeys = [...ENGLISH_MESSAGES.keys()].filter((key) => !messages.has(key));

    expect(missingKeys).toEqual([]);
  });
});
