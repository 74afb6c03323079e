import { describe, expect, it } from 'vitest';

import { deriveHints } from '../deriveHints';
import type { MeasuredPhoto } from '../hint';
import { createCloudPhoto, createDevicePhoto } from './measuredPhotos';

function deriveRecommendations(...photos: MeasuredPhoto[]) {
  return deriveHints(photos).map(({ suggestion, reason }) => `${suggestion}: ${reason}`);
}

describe('deriveHints outside a similar group', () => {
  const failedAttempt = createDevicePhoto('b', {
    blurScore: 0.9,
    perceptualHash: 'ffffffff00000000',
  });

  it.each([
    [{}, 'none: null'],
    [{ faceCount: 0, faceBlurScore: null }, 'none: null'],
    [{ blurScore: 0.6 }, 'skip: blurry'],
    [{ faceBlurScore: 0.8 }, 'skip: soft_face'],
    [{ exposure: 'overexposed' }, 'skip: overexposed'],
    [{ exposure: 'underexposed', blurScore: 0.9 }, 'skip: underexposed'],
    [{ closedEyeFaceCount: 2, smilingFaceCount: 2 }, 'none: closed_eyes'],
    [{ smilingFaceCount: 2 }, 'keep: everyone_smiling'],
  ] as const)('maps %j to "%s"', (measurements, expected) => {
    expect(deriveRecommendations(createCloudPhoto('a', measurements))).toEqual([expected]);
  });

  it('keeps the only photo without a defect within 10 s', () => {
    expect(deriveRecommendations(createDevicePhoto('a'), failedAttempt)).toEqual([
      'keep: only_good_shot',
      'skip: blurry',
    ]);
  });

  it('suggests nothing when two dissimilar photos within 10 s have no defect', () => {
    const otherSubject = createDevicePhoto('c', { perceptualHash: '00000000ffffffff' });

    expect(deriveRecommendations(createDevicePhoto('a'), failedAttempt, otherSubject)).toEqual([
      'none: null',
      'skip: blurry',
      'none: null',
    ]);
  });
});

describe('deriveHints in a similar group', () => {
  it('names the group after its earliest photo and ranks the sharpest first', () => {
    const hints = deriveHints([
      createDevicePhoto('a', { takenAt: 2000 }),
      createDevicePhoto('b', { blurScore: 0.4 }),
    ]);

    expect(hints).toMatchObject([
      { photoId: 'a', similarGroup: 'b', similarGroupSize: 2, rankInGroup: 0 },
      { photoId: 'b', similarGroup: 'b', similarGroupSize: 2, rankInGroup: 1 },
    ]);
  });

  it.each([
    [{ blurScore: 0.22 }, 'keep: sharpest_in_group', 'none: similar_to_best'],
    [{ blurScore: 0.3 }, 'keep: sharpest_in_group', 'none: softer_than_best'],
    [{ blurScore: 0.4 }, 'keep: sharpest_in_group', 'skip: softer_than_best'],
    [{ blurScore: 0.7, smilingFaceCount: 9 }, 'keep: sharpest_in_group', 'skip: blurry'],
    [{ faceBlurScore: 0.5 }, 'keep: sharpest_faces_in_group', 'skip: softer_than_best'],
    [{ closedEyeFaceCount: 1, blurScore: 0.1 }, 'keep: open_eyes_in_group', 'skip: closed_eyes'],
    [{ exposure: 'overexposed' }, 'keep: best_exposed_in_group', 'skip: overexposed'],
  ] as const)(
    'prefers a sharp frame to one with %j',
    (measurements, expectedBest, expectedOther) => {
      const recommendations = deriveRecommendations(
        createCloudPhoto('a', measurements),
        createCloudPhoto('b'),
      );

      expect(recommendations).toEqual([expectedOther, expectedBest]);
    },
  );

  it('prefers the frame with more smiles without skipping the other', () => {
    const smiling = createCloudPhoto('b', { smilingFaceCount: 2 });

    expect(deriveRecommendations(createCloudPhoto('a'), smiling)).toEqual([
      'none: fewer_smiles_than_best',
      'keep: most_smiles_in_group',
    ]);
  });

  it('does not skip a frame that only a third photo connects to the best one', () => {
    const recommendations = deriveRecommendations(
      createDevicePhoto('a'),
      createDevicePhoto('b', { blurScore: 0.4, perceptualHash: '00000000000000ff' }),
      createDevicePhoto('c', { blurScore: 0.4, perceptualHash: '000000000000ffff' }),
    );

    expect(recommendations).toEqual([
      'keep: sharpest_in_group',
      'skip: softer_than_best',
      'none: softer_than_best',
    ]);
  });

  it('does not skip a frame with more faces than the best one', () => {
    const largerGroup = createDevicePhoto('b', { blurScore: 0.4, faceCount: 3 });

    expect(deriveRecommendations(createDevicePhoto('a'), largerGroup)).toEqual([
      'keep: sharpest_in_group',
      'none: softer_than_best',
    ]);
  });

  it('does not report open eyes for a frame that lacks the face', () => {
    const recommendations = deriveRecommendations(
      createCloudPhoto('a', { faceCount: 0, faceBlurScore: null }),
      createCloudPhoto('b', { closedEyeFaceCount: 1 }),
    );

    expect(recommendations).toEqual(['none: similar_to_best', 'none: closed_eyes']);
  });

  it('does not skip the best frame when all are blurry', () => {
    const recommendations = deriveRecommendations(
      createDevicePhoto('a', { blurScore: 0.9 }),
      createDevicePhoto('b', { blurScore: 0.7 }),
    );

    expect(recommendations).toEqual(['skip: blurry', 'none: blurry']);
  });

  it.each([
    ['device measurements', createDevicePhoto('b', { blurScore: 0.3 })],
    ['no faceBlurScore', createCloudPhoto('b', { blurScore: 0.3, faceBlurScore: null })],
  ])('gives no advantage to a frame with %s', (_, other) => {
    const [hint] = deriveHints([createCloudPhoto('a', { faceBlurScore: 0.5 }), other]);

    expect(hint?.rankInGroup).toBe(0);
  });
});
