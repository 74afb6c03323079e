import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { isInManifest } from '../photos/photoRepository';
import { sharedPhotos } from '../photos/photoTables';
import { votes } from '../votes/voteTables';
import { MAX_RECENT_ORDERS, type OrderablePhoto } from './balancedOrder';
import { reviewerOrders, reviewers } from './reviewerTables';

/** The driver parses JSON several times faster than an array literal. */
const PHOTO_IDS_AS_JSON = sql<string[]>`to_json(${reviewerOrders.photoIds})`;

/** Returns the manifest in time order. */
export async function listOrderablePhotos(
  database: Queryable,
  shareId: string,
): Promise<OrderablePhoto[]> {
  const voteCounts = await database
    .select({ photoId: votes.photoId, voteCount: count(votes.value) })
    .from(votes)
    .where(eq(votes.shareId, shareId))
    .groupBy(votes.photoId);
  const voteCountByPhotoId = new Map(voteCounts.map((row) => [row.photoId, row.voteCount]));
  const photos = await database
    .select({ photoId: sharedPhotos.photoId, sceneIndex: sharedPhotos.sceneIndex })
    .from(sharedPhotos)
    .where(isInManifest(shareId))
    .orderBy(sharedPhotos.captureOffsetMs, sharedPhotos.sortIndex);
  return photos.map((photo) => ({
    ...photo,
    voteCount: voteCountByPhotoId.get(photo.photoId) ?? 0,
  }));
}

/** Returns the orders of the active reviewers who joined last. */
export async function listRecentOrders(database: Queryable, shareId: string): Promise<string[][]> {
  const recentReviewerIds = database
    .select({ id: reviewers.id })
    .from(reviewers)
    .where(and(eq(reviewers.shareId, shareId), eq(reviewers.status, 'active')))
    .orderBy(desc(reviewers.joinedAt))
    .limit(MAX_RECENT_ORDERS);
  const rows = await database
    .select({ photoIds: PHOTO_IDS_AS_JSON })
    .from(reviewerOrders)
    .where(inArray(reviewerOrders.reviewerId, recentReviewerIds));
  return rows.map((row) => row.photoIds);
}

export async function getReviewerOrder(database: Queryable, reviewerId: string): Promise<string[]> {
  const [order] = await database
    .select({ photoIds: PHOTO_IDS_AS_JSON })
    .from(reviewerOrders)
    .where(eq(reviewerOrders.reviewerId, reviewerId));
  return order?.photoIds ?? [];
}

export async function insertReviewerOrder(
  transaction: Transaction,
  reviewerId: string,
  photoIds: string[],
): Promise<void> {
  await transaction.insert(reviewerOrders).values({ reviewerId, photoIds });
}
