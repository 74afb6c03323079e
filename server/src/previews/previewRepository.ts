import { and, eq, exists, isNotNull, isNull, lt, or, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { isInManifest } from '../photos/photoRepository';
import { sharedPhotos, type PhotoRow } from '../photos/photoTables';
import { shares } from '../shares/shareTables';

export type NewPreview = Pick<PhotoRow, 'photoId' | 'previewId' | 'width' | 'height' | 'byteCount'>;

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

/** Requires the share's row lock. Returns undefined when the photo is not in the manifest. */
export async function replacePreview(
  transaction: Transaction,
  { shareId, photoId, ...changes }: NewPreview & Pick<PhotoRow, 'shareId' | 'version'>,
): Promise<{ previousPreviewId: string | null } | undefined> {
  const previous = alias(sharedPhotos, 'previous');
  const isPrevious = and(eq(previous.shareId, shareId), eq(previous.photoId, photoId));
  const [photo] = await transaction
    .update(sharedPhotos)
    .set(changes)
    .from(previous)
    .where(and(isInManifest(shareId), eq(sharedPhotos.photoId, photoId), isPrevious))
    .returning({ previousPreviewId: previous.previewId });
  return photo;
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
