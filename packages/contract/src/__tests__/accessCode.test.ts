import { expect, it } from 'vitest';

import { formatAccessCode, parseAccessCode } from '../accessCode';

it('formats a code in groups of four', () => {
  expect(formatAccessCode('K7M4QX2B9TRW5HNC')).toBe('K7M4-QX2B-9TRW-5HNC');
});

it.each([
  'K7M4QX2B9TRW5HNC',
  ' k7m4 qx2b 9trw 5hnc\n',
  'My code:\n\nK7M4-QX2B-9TRW-5HNC\n\nPaste this text into your copy.',
  'Use K7M4–QX2B–9TRW–5HNC.',
  '코드는K7M4-QX2B-9TRW-5HNC예요',
  '_K7M4-QX2B-9TRW-5HNC_',
  'The code is "K7M4QX2B9TRW5HNC".',
  '코드: Ｋ７Ｍ４－ＱＸ２Ｂ－９ＴＲＷ－５ＨＮＣ',
])('finds the code in %j', (text) => {
  expect(parseAccessCode(text)).toBe('K7M4QX2B9TRW5HNC');
});

it.each([
  '',
  'K7M4QX',
  'K7M4-QX2B-9TRW-5HNCX',
  'This text only uses four-letter words',
  'A misunderstanding',
])('finds no code in %j', (text) => {
  expect(parseAccessCode(text)).toBeNull();
});
