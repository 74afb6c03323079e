import { randomUUID } from 'node:crypto';

import type { MissingPreviews } from '@shortroll/contract';

import type { ShareHost } from '../access/callers';
import { lockUser } from '../accounts/accountRepository';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { findManifestPhoto, updatePhotos } from '../photos/photoRepository';
import type { PhotoRow } from '../photos/photoTables';
import { createPhotoNotFoundError, createShareNotFoundError } from '../shares/shareErrors';
import { lockShare, setLastUploadTime } from '../shares/shareRepository';
import { storeFiles } from '../storage/storeFiles';
import { deletePreviews } from './previewDeletion';
import { encodePreview, encodeThumbnail } from './previewImage';
import { getPreviewKey, type PreviewVariant } from './previewKeys';
import { listPhotoIdsWithoutPreview, sumStoredBytes } from './previewRepository';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface PreviewService {
  uploadPreview(host: ShareHost, photoId: string, upload: Buffer): Promise<void>;
  listMissingPreviews(shareId: string): Promise<MissingPreviews>;
  readPreview(previewId: string, variant: PreviewVariant): Promise<Uint8Array>;
}

/** Takes the account and share locks, and returns the photo if it may receive a preview. */
async function lockUploadTarget(
  transaction: Transaction,
  host: ShareHost,
  photoId: string,
): Promise<PhotoRow> {
  await lockUser(transaction, host.userId);
  const share = await lockShare(transaction, host.share.id);
  if (!share) {
    throw createShareNotFoundError();
  }
  if (share.status === 'revoked') {
    throw new HttpError('conflict', 'A revoked share accepts no previews');
  }
  const photo = await findManifestPhoto(transaction, share.id, photoId);
  if (!photo) {
    throw createPhotoNotFoundError(photoId);
  }
  return photo;
}

export function createPreviewService(dependencies: ServerDependencies): PreviewService {
  const { database, storage, settings, getCurrentTime } = dependencies;

  async function assertWithinQuota(transaction: Transaction, userId: string): Promise<void> {
    const storedBytes = await sumStoredBytes(transaction, userId);
    if (storedBytes > settings.STORAGE_QUOTA_MB * BYTES_PER_MEGABYTE) {
      const message = `An account stores at most ${settings.STORAGE_QUOTA_MB} MB of previews`;
      throw new HttpError('storage_quota_exceeded', message);
    }
  }

  return {
    async uploadPreview(host, photoId, upload) {
      const shareId = host.share.id;
      const previewId = randomUUID();
      const { contents, width, height } = await encodePreview(upload);
      const thumbnail = await encodeThumbnail(contents);
      const byteCount = contents.length + thumbnail.length;
      const files = [
        { key: getPreviewKey(previewId, 'preview'), contents },
        { key: getPreviewKey(previewId, 'thumbnail'), contents: thumbnail },
      ];
      await storeFiles(dependencies, files, async (transaction) => {
        const photo = await lockUploadTarget(transaction, host, photoId);
        await deletePreviews(transaction, shareId, [photo]);
        await updatePhotos(transaction, shareId, [photo], { previewId, width, height, byteCount });
        await setLastUploadTime(transaction, shareId, getCurrentTime());
        await assertWithinQuota(transaction, host.userId);
      });
    },

    async listMissingPreviews(shareId) {
      return { photoIds: await listPhotoIdsWithoutPreview(database, shareId) };
    },

    readPreview: (previewId, variant) => storage.readFile(getPreviewKey(previewId, variant)),
  };
}
