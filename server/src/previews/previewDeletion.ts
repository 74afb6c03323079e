import { runInTransaction, type Database, type Transaction } from '../database/database';
import { listManifestPhotos, updatePhotos } from '../photos/photoRepository';
import type { PhotoRow } from '../photos/photoTables';
import { enqueueFileDeletion } from '../storage/fileDeletion';
import { addMilliseconds, DAY_MS } from '../time';
import { listPreviewKeys } from './previewKeys';
import { lockShareWithStalePreviews } from './previewRepository';

const EXPIRED_SHARE_RETENTION_MS = 7 * DAY_MS;
const UNFINISHED_UPLOAD_RETENTION_MS = DAY_MS;
const NO_PREVIEW = { previewId: null, width: 0, height: 0, byteCount: 0 };

/** Requires the share's row lock. A job deletes the files after the commit. */
export async function deletePreviews(
  transaction: Transaction,
  shareId: string,
  photos: PhotoRow[],
): Promise<void> {
  const photosWithPreview = photos.filter((photo) => photo.previewId !== null);
  await updatePhotos(transaction, shareId, photosWithPreview, NO_PREVIEW);
  const keys = photosWithPreview.flatMap((photo) => listPreviewKeys(photo.previewId));
  await enqueueFileDeletion(transaction, keys);
}

export async function deleteAllPreviews(transaction: Transaction, shareId: string): Promise<void> {
  await deletePreviews(transaction, shareId, await listManifestPhotos(transaction, shareId));
}

/** Deletes the previews of long-expired shares and abandoned uploads, one share per transaction. */
export async function deleteStalePreviews(database: Database, currentTime: Date): Promise<void> {
  const thresholds = {
    expiredBefore: addMilliseconds(currentTime, -EXPIRED_SHARE_RETENTION_MS),
    lastUploadBefore: addMilliseconds(currentTime, -UNFINISHED_UPLOAD_RETENTION_MS),
  };
  let hasMore = true;
  while (hasMore) {
    hasMore = await runInTransaction(database, async (transaction) => {
      const shareId = await lockShareWithStalePreviews(transaction, thresholds);
      if (shareId === undefined) {
        return false;
      }
      await deleteAllPreviews(transaction, shareId);
      return true;
    });
  }
}
