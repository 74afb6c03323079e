import { expect, it } from 'vitest';

import { parseInvitation } from '..';

const TOKEN = '0123456789abcdef0123456789abcdef';

it.each([
  `https://shortroll.example.com/r/${TOKEN}`,
  `shortroll://r/${TOKEN}`,
  `Help me choose (https://shortroll.example.com/r/${TOKEN}?utm=1). Code: ABC234`,
  `여기 https://shortroll.example.com/r/${TOKEN}에서 골라 줘`,
  `HTTPS://SHORTROLL.EXAMPLE.COM/R/${TOKEN.toUpperCase()}`,
])('finds the link in %s', (text) => {
  expect(parseInvitation(text)).toEqual({ link: `shortroll://r/${TOKEN}` });
});

it('normalises a typed code', () => {
  expect(parseInvitation(' abc-234 ')).toEqual({ code: 'ABC234' });
});

it.each([
  '',
  'ABC23',
  'https://example.com',
  `shortroll://r/${TOKEN.slice(1)}`,
  `shortroll://r/${TOKEN}0`,
])('returns null for %j', (text) => {
  expect(parseInvitation(text)).toBeNull();
});
