import { describe, expect, it } from 'vitest';

import {
  countCharacters,
  displayNameSchema,
  emailSchema,
  expiryDaysSchema,
  getInputIssue,
  hostHintSchema,
  noteTextSchema,
  shareCodeSchema,
  signInCodeSchema,
  titleSchema,
} from '..';

it.each([
  ['abc', 3],
  ['😀', 1],
  ['e\u0301', 1],
  ['한'.normalize('NFD'), 1],
])('counts %s as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

describe.each([
  ['title', titleSchema, 60],
  ['display name', displayNameSchema, 30],
  ['note', noteTextSchema, 500],
  ['host hint', hostHintSchema, 200],
])('a %s', (_, schema, maxLength) => {
  it('accepts the maximum length in emoji', () => {
    expect(getInputIssue(schema, '😀'.repeat(maxLength))).toBeNull();
  });

  it('refuses one more character', () => {
    expect(getInputIssue(schema, 'a'.repeat(maxLength + 1))).toBe('too_long');
  });

  it.each(['a\0', 'a\u001B', 'a\uD83D', '\uDE00a'])('refuses the characters of %j', (text) => {
    expect(getInputIssue(schema, text)).toBe('invalid_characters');
  });
});

it.each(['', '   ', '\u200B', '\u200D \uFE0F', '\u3164', '\u3000'])(
  'treats the name %j as missing',
  (text) => {
    expect(getInputIssue(displayNameSchema, text)).toBe('required');
  },
);

it.each([
  ['trims a name', displayNameSchema, '\u200B Maya ', 'Maya'],
  ['composes accents', displayNameSchema, 'Jose\u0301', 'José'],
  ['keeps the joiners of an emoji', displayNameSchema, '👩‍👩‍👧', '👩‍👩‍👧'],
  ['removes a direction override', displayNameSchema, 'a\u202Eb', 'ab'],
  ['joins the lines of a title', titleSchema, 'Summer\r\ntrip', 'Summer trip'],
  ['keeps the lines of a note', noteTextSchema, 'One\r\nTwo\n', 'One\nTwo'],
  ['accepts an empty host hint', hostHintSchema, ' ', ''],
  ['normalises an email', emailSchema, ' Ａna＠Example.COM ', 'ana@example.com'],
  ['normalises a sign-in code', signInCodeSchema, '１２３ 456\u200B', '123456'],
  ['normalises a share code', shareCodeSchema, ' abc–２３４ ', 'ABC234'],
])('%s', (_, schema, text, expectedText) => {
  expect(schema.parse(text)).toBe(expectedText);
});

it.each([
  [' ', 'required', emailSchema],
  ['ana@', 'invalid_email', emailSchema],
  ['ana@example.com, jo@example.com', 'invalid_email', emailSchema],
  ['ana@example.com\nBcc: jo@example.com', 'invalid_email', emailSchema],
  ['', 'required', signInCodeSchema],
  ['12345', 'invalid_code', signInCodeSchema],
  ['12345A', 'invalid_code', signInCodeSchema],
  ['ABC2345', 'invalid_code', shareCodeSchema],
  [0, 'out_of_range', expiryDaysSchema],
  [1.5, 'out_of_range', expiryDaysSchema],
  [31, 'out_of_range', expiryDaysSchema],
])('reports %j as %s', (value, expectedIssue, schema) => {
  expect(getInputIssue(schema, value)).toBe(expectedIssue);
});
