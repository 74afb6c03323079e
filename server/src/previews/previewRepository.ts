import { and, eq, exists, isNotNull, isNull, lt, or, sum } from 'drizzle-orm';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { isInManifest } from '../photos/photoRepository';
import { sharedPhotos } from '../photos/photoTables';
import { shares } from '../shares/shareTables';

export async function listPhotoIdsWithoutPreview(
  database: Queryable,
  shareId: string,
): Promise<string[]> {
  const rows = await database
    .select({ photoId: sharedPhotos.photoId })
    .from(sharedPhotos)
    .where(and(isInManifest(shareId), isNull(sharedPhotos.previewId)))
    .orderBy(sharedPhotos.sortIndex);
  return rows.map((row) => row.photoId);
}

export async function sumStoredBytes(database: Queryable, userId: string): Promise<number> {
  const rows = await database
    .select({ byteCount: sum(sharedPhotos.byteCount) })
    .from(sharedPhotos)
    .innerJoin(shares, eq(shares.id, sharedPhotos.shareId))
    .where(and(eq(shares.hostUserId, userId), isNotNull(sharedPhotos.previewId)));
  return Number(getOnlyRow(rows).byteCount);
}

/** Locks one share that still has previews after a retention period, and returns its id. */
export async function lockShareWithStalePreviews(
  transaction: Transaction,
  { expiredBefore, lastUploadBefore }: { expiredBefore: Date; lastUploadBefore: Date },
): Promise<string | undefined> {
  const isStale = or(
    and(eq(shares.status, 'active'), lt(shares.expiresAt, expiredBefore)),
    and(eq(shares.status, 'uploading'), lt(shares.lastUploadAt, lastUploadBefore)),
  );
  const previews = transaction
    .select({ photoId: sharedPhotos.photoId })
    .from(sharedPhotos)
    .where(and(eq(sharedPhotos.shareId, shares.id), isNotNull(sharedPhotos.previewId)));
  const [share] = await transaction
    .select({ id: shares.id })
    .from(shares)
    .where(and(isStale, exists(previews)))
    .limit(1)
    .for('no key update', { skipLocked: true });
  return share?.id;
}
