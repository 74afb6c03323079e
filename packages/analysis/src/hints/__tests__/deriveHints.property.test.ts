import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../../__tests__/syntheticImages';
import { deriveHints } from '../deriveHints';
import type { MeasuredPhoto } from '../hint';
import { createCloudPhoto, createDevicePhoto } from './measuredPhotos';

// Few distinct values, so that groups and ties are frequent.
const frameArbitrary = fc.record({
  takenAt: fc.option(fc.nat(8).map((step) => step * 5000)),
  blurScore: fc.constantFrom(0.1, 0.15, 0.4, 0.8),
  perceptualHash: fc.constantFrom('0000000000000000', '00000000000000ff', '000000000000ffff'),
});
const cloudFieldsArbitrary = fc.record({
  closedEyeFaceCount: fc.nat(2),
  smilingFaceCount: fc.nat(2),
  faceBlurScore: fc.constantFrom(null, 0.2, 0.7),
});
const projectArbitrary = fc
  .array(fc.tuple(frameArbitrary, fc.option(cloudFieldsArbitrary)), { maxLength: 20, size: 'max' })
  .map((entries) =>
    entries.map(([frame, cloudFields], index) =>
      cloudFields
        ? createCloudPhoto(`photo-${index}`, { ...frame, ...cloudFields })
        : createDevicePhoto(`photo-${index}`, frame),
    ),
  );

function assertForAnyProject(assertProperty: (photos: MeasuredPhoto[]) => void) {
  fc.assert(fc.property(projectArbitrary, assertProperty), PROPERTY_OPTIONS);
}

describe('deriveHints for any project', () => {
  it('does not depend on the order of the photos', () => {
    assertForAnyProject((photos) => {
      expect(deriveHints(photos.toReversed()).toReversed()).toEqual(deriveHints(photos));
    });
  });

  it('ranks each group from 0 without gaps', () => {
    assertForAnyProject((photos) => {
      const hints = deriveHints(photos).filter(({ similarGroup }) => similarGroup !== null);
      for (const { similarGroup, similarGroupSize } of hints) {
        const ranks = hints
          .filter((hint) => hint.similarGroup === similarGroup)
          .map((hint) => hint.rankInGroup!);
        expect(ranks.toSorted((a, b) => a - b)).toEqual([...Array(similarGroupSize).keys()]);
      }
    });
  });

  it('never skips the best frame of a group', () => {
    assertForAnyProject((photos) => {
      const bestFrames = deriveHints(photos).filter(({ rankInGroup }) => rankInGroup === 0);
      expect(bestFrames.map(({ suggestion }) => suggestion)).not.toContain('skip');
    });
  });

  it('never suggests keeping a blurry photo', () => {
    assertForAnyProject((photos) => {
      const blurryHints = deriveHints(photos).filter(({ blurScore }) => blurScore >= 0.6);
      expect(blurryHints.map(({ suggestion }) => suggestion)).not.toContain('keep');
    });
  });

  it('gives a reason for every suggestion', () => {
    assertForAnyProject((photos) => {
      const suggestions = deriveHints(photos).filter(({ suggestion }) => suggestion !== 'none');
      expect(suggestions.map(({ reason }) => reason)).not.toContain(null);
    });
  });
});
