import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeBalancedOrder, type OrderablePhoto } from '../balancedOrder';

function createPhotos(sceneSizes: number[]): OrderablePhoto[] {
  return sceneSizes
    .flatMap((size, sceneIndex) => Array<number>(size).fill(sceneIndex))
    .map((sceneIndex, index) => ({ photoId: String(index), sceneIndex, voteCount: 0 }));
}

/** Returns the share of the photos that get a vote when 10 reviewers each stop after 150. */
function simulateCoverage(photos: OrderablePhoto[], isSequential: boolean): number {
  const orders: string[][] = [];
  const voteCounts = new Map<string, number>();
  for (let reviewerIndex = 0; reviewerIndex < 10; reviewerIndex += 1) {
    const votedPhotos = photos.map((photo) => ({
      ...photo,
      voteCount: voteCounts.get(photo.photoId) ?? 0,
    }));
    const order = computeBalancedOrder(isSequential ? votedPhotos : photos, orders);
    orders.push(order);
    for (const photoId of order.slice(0, 150)) {
      voteCounts.set(photoId, (voteCounts.get(photoId) ?? 0) + 1);
    }
  }
  return voteCounts.size / photos.length;
}

/** 950 photos in uneven scenes, one of which has 300. */
const eventArbitrary = fc
  .tuple(fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 650, maxLength: 650 }), fc.nat(7))
  .map(([sizes, largeSceneIndex]) => createPhotos(sizes.with(largeSceneIndex, 300)).slice(0, 950));

it('gives the first reviewer the time order', () => {
  expect(computeBalancedOrder(createPhotos([2, 2]), [])).toEqual(['0', '1', '2', '3']);
});

it('starts the second reviewer where the first ends, in time order within a scene', () => {
  expect(computeBalancedOrder(createPhotos([2, 2]), [['0', '1', '2', '3']])).toEqual([
    '2',
    '3',
    '0',
    '1',
  ]);
});

it.each([
  [30, '0'],
  [31, '16'],
])('starts the second reviewer of a %i-photo scene at photo %s', (sceneSize, expectedPhotoId) => {
  const photos = createPhotos([sceneSize]);

  const order = computeBalancedOrder(photos, [computeBalancedOrder(photos, [])]);

  expect(order[0]).toBe(expectedPhotoId);
});

it('returns every photo exactly once', () => {
  const property = fc.property(eventArbitrary, (photos) => {
    const order = computeBalancedOrder(photos, [computeBalancedOrder(photos, [])]);
    expect(order.sort()).toEqual(photos.map((photo) => photo.photoId).sort());
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});

it.each([
  ['one after another', true],
  ['all at once', false],
])('covers at least 95 in 100 photos when reviewers join %s', (_, isSequential) => {
  const property = fc.property(
    eventArbitrary,
    (photos) => simulateCoverage(photos, isSequential) >= 0.95,
  );

  fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
});
