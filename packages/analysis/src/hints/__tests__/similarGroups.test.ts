import { describe, expect, it } from 'vitest';

import type { MeasuredPhoto } from '../hint';
import { findSimilarGroups } from '../similarGroups';
import { createTimeline } from '../timeline';
import { createDevicePhoto } from './measuredPhotos';

function findGroupedIds(photos: MeasuredPhoto[]) {
  return findSimilarGroups(createTimeline(photos)).map((group) =>
    group.map(({ photoId }) => photoId),
  );
}

describe('findSimilarGroups', () => {
  it('groups photos exactly 10 s and 10 bits apart', () => {
    const retake = createDevicePhoto('b', { takenAt: 10_000, perceptualHash: '00000000000003ff' });

    expect(findGroupedIds([createDevicePhoto('a'), retake])).toEqual([['a', 'b']]);
  });

  it.each([
    ['is more than 10 s later', { takenAt: 10_001 }],
    ['is 11 bits away', { perceptualHash: '00000000000007ff' }],
    ['has no capture time', { takenAt: null }],
  ])('does not group a photo that %s', (_, overrides) => {
    expect(findGroupedIds([createDevicePhoto('a'), createDevicePhoto('b', overrides)])).toEqual([]);
  });

  it('chains a series that lasts longer than 10 s', () => {
    const photos = ['a', 'b', 'c'].map((id, index) =>
      createDevicePhoto(id, { takenAt: index * 8000 }),
    );

    expect(findGroupedIds(photos)).toEqual([['a', 'b', 'c']]);
  });

  it('joins two dissimilar photos through a later one that resembles both', () => {
    const photos = [
      createDevicePhoto('a', { perceptualHash: 'ff00000000000000' }),
      createDevicePhoto('b', { perceptualHash: '00000000000000ff' }),
      createDevicePhoto('c'),
    ];

    expect(findGroupedIds(photos)).toEqual([['a', 'b', 'c']]);
  });
});
