import { describe, expect, it } from 'vitest';

import { classifyVotes, isDisagreement } from '../classification';
import { createVotes } from './testPhotos';

describe('classifyVotes', () => {
  it.each([
    [0, 0, 'needsVotes'],
    [1, 0, 'needsVotes'],
    [0, 1, 'needsVotes'],
    [2, 0, 'favorites'],
    [2, 1, 'favorites'],
    [8, 4, 'favorites'],
    [7, 4, 'split'],
    [6, 6, 'split'],
    [4, 7, 'split'],
    [4, 8, 'mostlySkipped'],
    [1, 2, 'mostlySkipped'],
  ])(
    'classifies %i keep and %i skip votes of 12 reviewers as %s',
    (keepCount, skipCount, expected) => {
      expect(classifyVotes(createVotes(keepCount, skipCount), 12)).toBe(expected);
    },
  );

  it.each([
    [0, 0, 'needsVotes'],
    [1, 0, 'favorites'],
    [0, 1, 'mostlySkipped'],
  ])(
    'classifies %i keep and %i skip votes of one reviewer as %s',
    (keepCount, skipCount, expected) => {
      expect(classifyVotes(createVotes(keepCount, skipCount), 1)).toBe(expected);
    },
  );
});

describe('isDisagreement', () => {
  it.each([
    ['skip', 'favorites', true],
    ['keep', 'mostlySkipped', true],
    ['keep', 'favorites', false],
    ['undecided', 'favorites', false],
    ['skip', 'split', false],
    ['keep', 'needsVotes', false],
  ] as const)('for the decision %s and the class %s is %s', (decision, voteClass, expected) => {
    expect(isDisagreement(decision, voteClass)).toBe(expected);
  });
});
