import type { SqlReader } from './database';
import { listJoinedReviews, type JoinedReview } from './joinedReviewRepository';

interface PhotoSummary {
  photoCount: number;
  keepCount: number;
  skipCount: number;
  /** The first photo of the reviewer's order, whose preview is the likeliest to be cached. */
  coverPhotoId: string | null;
}

export type JoinedReviewSummary = JoinedReview & PhotoSummary;

const NO_PHOTOS: PhotoSummary = { photoCount: 0, keepCount: 0, skipCount: 0, coverPhotoId: null };

export async function listJoinedReviewSummaries(reader: SqlReader): Promise<JoinedReviewSummary[]> {
  const reviews = await listJoinedReviews(reader);
  const photoSummaries = await reader.queryRows<PhotoSummary & { id: string }>(
    `SELECT share_id AS id, count(*) AS photoCount,
       count(*) FILTER (WHERE value = 'keep') AS keepCount,
       count(*) FILTER (WHERE value = 'skip') AS skipCount,
       (SELECT photo_id FROM joined_photos WHERE share_id = photo.share_id
        ORDER BY order_index LIMIT 1) AS coverPhotoId
     FROM joined_photos AS photo LEFT JOIN joined_votes USING (share_id, photo_id)
     GROUP BY share_id`,
  );
  return reviews.map((review) => ({
    ...review,
    ...(photoSummaries.find(({ id }) => id === review.id) ?? NO_PHOTOS),
  }));
}
