import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createOrderablePhotos, simulateCoverage } from '../../../test/support/coverageSimulation';
import { computeBalancedOrder } from '../balancedOrder';

/** 950 photos in uneven scenes, one of which has 300. */
const eventArbitrary = fc
  .tuple(fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 650, maxLength: 650 }), fc.nat(7))
  .map(([sizes, largeSceneIndex]) =>
    createOrderablePhotos(sizes.with(largeSceneIndex, 300)).slice(0, 950),
  );

it('gives the first reviewer the time order', () => {
  expect(computeBalancedOrder(createOrderablePhotos([2, 2]), [])).toEqual(['0', '1', '2', '3']);
});

it('starts the second reviewer where the first ends, in time order within a scene', () => {
  expect(computeBalancedOrder(createOrderablePhotos([2, 2]), [['0', '1', '2', '3']])).toEqual([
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
  const photos = createOrderablePhotos([sceneSize]);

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

it.each(['sequential', 'simultaneous'] as const)(
  'covers at least 95 in 100 photos with %s joins',
  (joinPattern) => {
    const property = fc.property(
      eventArbitrary,
      (photos) => simulateCoverage(photos, joinPattern) >= 95,
    );

    fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
  },
);
