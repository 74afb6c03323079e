import { expect, it } from 'vitest';

import { selectLanguage } from '../selectLanguage';

it.each([
  ['ko-KR,ko;q=0.9,en;q=0.8', 'ko'],
  ['fr-FR, ES;q=0.8, en;q=0.5', 'es'],
  ['en;q=0.2, de;q=0.9', 'de'],
  ['de;q=0', 'en'],
  ['*', 'en'],
  [undefined, 'en'],
])('maps %s to %s', (acceptLanguage, expectedLanguage) => {
  expect(selectLanguage(acceptLanguage)).toBe(expectedLanguage);
});
