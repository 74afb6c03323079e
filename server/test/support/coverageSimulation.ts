import { computeBalancedOrder, type OrderablePhoto } from '../../src/reviewers/balancedOrder';

const REVIEWER_COUNT = 10;
const VOTES_PER_REVIEWER = 150;

/** `sequential`: each reviewer votes before the next joins. `simultaneous`: all join before any vote. */
export type JoinPattern = 'sequential' | 'simultaneous';

/** Each photo's id is its index. */
export function createOrderablePhotos(sceneSizes: number[]): OrderablePhoto[] {
  return sceneSizes
    .flatMap((sceneSize, sceneIndex) => Array<number>(sceneSize).fill(sceneIndex))
    .map((sceneIndex, index) => ({ photoId: String(index), sceneIndex, voteCount: 0 }));
}

/** Returns the percentage of `photos` that get a vote when each reviewer stops early. */
export function simulateCoverage(
  photos: OrderablePhoto[],
  joinPattern: JoinPattern,
  computeOrder = computeBalancedOrder,
): number {
  const orders: string[][] = [];
  let votedPhotos = photos;
  while (orders.length < REVIEWER_COUNT) {
    const order = computeOrder(joinPattern === 'sequential' ? votedPhotos : photos, orders);
    orders.push(order);
    const votedIds = new Set(order.slice(0, VOTES_PER_REVIEWER));
    votedPhotos = votedPhotos.map((photo) =>
      votedIds.has(photo.photoId) ? { ...photo, voteCount: photo.voteCount + 1 } : photo,
    );
  }
  return (100 * votedPhotos.filter((photo) => photo.voteCount > 0).length) / photos.length;
}
