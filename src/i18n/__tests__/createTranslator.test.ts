import type { Language } from '@shortroll/contract';

import { createTranslator } from '../createTranslator';

const CURRENT_TIME = new Date(2027, 5, 20, 12).getTime();
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function createTestTranslator(language: Language = 'en') {
  return createTranslator({ language, languageTag: language }, () => CURRENT_TIME);
}

describe('t', () => {
  it.each([
    ['en', 0, '0 photos'],
    ['en', 1, '1 photo'],
    ['en', 1000, '1,000 photos'],
    ['de', 1000, '1.000 Fotos'],
    ['es', 1, '1 foto'],
    ['ko', 1, '사진 1장'],
  ] as const)('pluralizes in %s for count %d', (language, count, expected) => {
    expect(createTestTranslator(language).t('common.photoCount', { count })).toBe(expected);
  });

  it('inserts a parameter literally', () => {
    const { t } = createTestTranslator();

    expect(t('settings.version', { version: '$& %{version}' })).toBe('Shortroll $& %{version}');
  });
});

describe('formatters', () => {
  const translator = createTestTranslator();

  it.each([
    [new Date(2027, 5, 20, 0, 1), 'Today'],
    [new Date(2027, 5, 19, 23, 59), 'Yesterday'],
    [new Date(2027, 5, 12), 'Sat, June 12'],
    [new Date(2026, 5, 13), 'Sat, Jun 13, 2026'],
  ])('formats the day of %s as %s', (date, expected) => {
    expect(translator.formatDay(date.getTime())).toBe(expected);
  });

  it.each([
    [-20_000, 'just now'],
    [-5 * MINUTE_MS, '5 min ago'],
    [-59.9 * MINUTE_MS, '1 hour ago'],
    [-8 * DAY_MS, 'Jun 12'],
    [6 * DAY_MS, 'in 6 days'],
  ])('formats a time offset of %d ms as %s', (offsetMs, expected) => {
    expect(translator.formatRelativeTime(CURRENT_TIME + offsetMs)).toBe(expected);
  });

  it.each([
    [0, '1 second'],
    [20_400, '20 seconds'],
    [59_900, '1 minute'],
    [180 * MINUTE_MS, '3 hours'],
  ])('formats a duration of %d ms as %s', (durationMs, expected) => {
    expect(translator.formatDuration(durationMs)).toBe(expected);
  });

  it.each([
    [0, '0 B'],
    [999_900, '1 MB'],
    [48_400_000, '48 MB'],
    [1_540_000_000, '1.5 GB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(translator.formatByteSize(byteCount)).toBe(expected);
  });
});
