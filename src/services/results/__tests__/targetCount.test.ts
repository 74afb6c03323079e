import { describe, expect, it } from 'vitest';

import { parseTargetCount } from '../targetCount';

describe('parseTargetCount', () => {
  it.each([
    ['1', 1],
    [' 80 ', 80],
    ['1000', 1000],
  ])('parses "%s"', (text, expected) => {
    expect(parseTargetCount(text)).toBe(expected);
  });

  it.each(['', '0', '1001', '-3', '2.5', '1e2', 'ten'])('returns null for "%s"', (text) => {
    expect(parseTargetCount(text)).toBeNull();
  });
});
