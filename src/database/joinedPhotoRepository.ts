import type { ReviewerPhoto } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export type JoinedPhoto = Pick<
  ReviewerPhoto,
  'photoId' | 'width' | 'height' | 'hostHint' | 'aiSuggestion' | 'aiReason'
>;

/** Returns the photos in the reviewer's balanced order. */
export function listJoinedPhotos(reader: SqlReader, shareId: string): Promise<JoinedPhoto[]> {
  return reader.queryRows<JoinedPhoto>(
    `SELECT photo_id AS photoId, width, height, host_hint AS hostHint,
       ai_suggestion AS aiSuggestion, ai_reason AS aiReason
     FROM joined_photos WHERE share_id = ? ORDER BY order_index`,
    [shareId],
  );
}

/** Returns the number of changed rows. */
export function upsertJoinedPhotos(
  transaction: SqlTransaction,
  shareId: string,
  photos: readonly ReviewerPhoto[],
): Promise<number> {
  return transaction.runStatement(
    `INSERT OR REPLACE INTO joined_photos
       (share_id, photo_id, order_index, width, height, host_hint, ai_suggestion, ai_reason)
     SELECT ?, value ->> 'photoId', value ->> 'orderIndex', value ->> 'width', value ->> 'height',
       value ->> 'hostHint', value ->> 'aiSuggestion', value ->> 'aiReason'
     FROM json_each(?)`,
    [shareId, JSON.stringify(photos)],
  );
}

/** Returns the number of deleted rows. */
export function deleteJoinedPhotos(
  transaction: SqlTransaction,
  shareId: string,
  photoIds: readonly string[],
): Promise<number> {
  return transaction.runStatement(
    'DELETE FROM joined_photos WHERE share_id = ? AND photo_id IN (SELECT value FROM json_each(?))',
    [shareId, JSON.stringify(photoIds)],
  );
}
