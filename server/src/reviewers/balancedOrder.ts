import { computeMean } from '@shortroll/analysis';

const MAX_SEGMENT_SIZE = 30;
/** The photo count after which half of the remaining reviewers are assumed to have stopped. */
const HALF_LIFE_PHOTO_COUNT = 30;
/** Bounds the cost of a join. Earlier reviewers count through their votes. */
export const MAX_RECENT_ORDERS = 16;

export interface OrderablePhoto {
  photoId: string;
  sceneIndex: number;
  voteCount: number;
}

function groupByScene(photos: OrderablePhoto[]): OrderablePhoto[][] {
  const scenes = new Map<number, OrderablePhoto[]>();
  for (const photo of photos) {
    const scene = scenes.get(photo.sceneIndex) ?? [];
    scene.push(photo);
    scenes.set(photo.sceneIndex, scene);
  }
  return [...scenes.values()];
}

/** Splits a scene into the fewest segments of at most `MAX_SEGMENT_SIZE`, of nearly equal size. */
function splitScene(scene: OrderablePhoto[]): OrderablePhoto[][] {
  const segmentCount = Math.ceil(scene.length / MAX_SEGMENT_SIZE);
  const segmentSize = scene.length / segmentCount;
  return Array.from({ length: segmentCount }, (_, index) =>
    scene.slice(Math.round(index * segmentSize), Math.round((index + 1) * segmentSize)),
  );
}

/** Estimates for each photo how many of the reviewers with `orders` reach it. */
function estimateReviewerCounts(orders: string[][]): Map<string, number> {
  const reviewerCounts = new Map<string, number>();
  for (const order of orders) {
    order.forEach((photoId, index) => {
      const probability = 0.5 ** (index / HALF_LIFE_PHOTO_COUNT);
      reviewerCounts.set(photoId, (reviewerCounts.get(photoId) ?? 0) + probability);
    });
  }
  return reviewerCounts;
}

/**
 * Returns the photo ids in the order for a new reviewer: first the segments with the fewest votes,
 * and among equals those that the other reviewers reach last. A segment keeps its time order.
 *
 * @param photos The share's photos in time order.
 * @param earlierOrders The other reviewers' orders, from the oldest to the newest.
 */
export function computeBalancedOrder(
  photos: OrderablePhoto[],
  earlierOrders: string[][],
): string[] {
  const reviewerCounts = estimateReviewerCounts(earlierOrders.slice(-MAX_RECENT_ORDERS));
  return groupByScene(photos)
    .flatMap(splitScene)
    .map((segment) => ({
      photoIds: segment.map((photo) => photo.photoId),
      voteCount: computeMean(segment.map((photo) => photo.voteCount)),
      reviewerCount: computeMean(segment.map((photo) => reviewerCounts.get(photo.photoId) ?? 0)),
    }))
    .sort(
      (left, right) => left.voteCount - right.voteCount || left.reviewerCount - right.reviewerCount,
    )
    .flatMap((segment) => segment.photoIds);
}
