import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDraft, type DraftInput } from '../draft';
import type { DraftPhoto } from '../draftRanking';
import { createHint, createPhotos } from './testPhotos';

const hintArbitrary = fc
  .record({
    blurScore: fc.double({ min: 0, max: 1, noNaN: true }),
    faceCount: fc.nat(3),
    similarGroup: fc.constantFrom(null, null, null, 'a', 'b', 'c'),
    suggestion: fc.constantFrom('keep', 'skip', 'none'),
  })
  .map(createHint);

const photoArbitrary = fc.record({
  decision: fc.constantFrom('undecided', 'undecided', 'keep', 'skip'),
  sceneIndex: fc.nat(5),
  keepVoteCount: fc.nat(4),
  skipVoteCount: fc.nat(4),
  hint: fc.option(hintArbitrary),
});

const inputArbitrary = fc.record({
  photos: fc.array(photoArbitrary, { maxLength: 80, size: 'max' }).map(createPhotos),
  targetCount: fc.integer({ min: 1, max: 30 }),
  reviewerCount: fc.nat(8),
});

function assertProperty(checkInput: (input: DraftInput) => void) {
  fc.assert(fc.property(inputArbitrary, checkInput), { seed: 20270108, numRuns: 300 });
}

function listChangedPhotos(input: DraftInput) {
  const changedIds = createDraft(input).changes.map(({ photoId }) => photoId);
  return input.photos.filter(({ id }) => changedIds.includes(id));
}

function applyDraft(input: DraftInput): DraftPhoto[] {
  const { decision } = createDraft(input);
  const changedPhotos = listChangedPhotos(input);
  return input.photos.map((photo) =>
    changedPhotos.includes(photo) ? { ...photo, decision } : photo,
  );
}

function filterKept(photos: readonly DraftPhoto[]) {
  return photos.filter(({ decision }) => decision === 'keep');
}

/** Counts a similar group once. */
function countDistinct(photos: readonly DraftPhoto[]) {
  return new Set(photos.map(({ id, hint }) => hint?.similarGroup ?? id)).size;
}

function countDuplicates(photos: readonly DraftPhoto[]) {
  return photos.length - countDistinct(photos);
}

describe('a draft', () => {
  it('ends within the target', () => {
    assertProperty((input) => {
      expect(filterKept(applyDraft(input)).length).toBeLessThanOrEqual(input.targetCount);
    });
  });

  it('reaches the target when there are enough candidates', () => {
    assertProperty((input) => {
      const candidates = input.photos.filter(({ decision }) => decision !== 'skip');
      const keptDuplicateCount = countDuplicates(filterKept(input.photos));
      fc.pre(countDistinct(candidates) + keptDuplicateCount >= input.targetCount);

      expect(filterKept(applyDraft(input))).toHaveLength(input.targetCount);
    });
  });

  it('changes no skipped photo', () => {
    assertProperty((input) => {
      expect(listChangedPhotos(input).map(({ decision }) => decision)).not.toContain('skip');
    });
  });

  it('adds no second frame of a similar group', () => {
    assertProperty((input) => {
      expect(countDuplicates(filterKept(applyDraft(input)))).toBeLessThanOrEqual(
        countDuplicates(filterKept(input.photos)),
      );
    });
  });

  it('does not depend on the order of the photos', () => {
    assertProperty((input) => {
      const reversedInput = { ...input, photos: input.photos.toReversed() };

      expect(createDraft(reversedInput)).toEqual(createDraft(input));
    });
  });

  it('has no changes after it was applied', () => {
    assertProperty((input) => {
      expect(createDraft({ ...input, photos: applyDraft(input) }).changes).toEqual([]);
    });
  });
});
