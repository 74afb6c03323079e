import { randomUUID } from 'node:crypto';

import type { MissingPreviews } from '@shortroll/contract';

import type { ShareHost } from '../access/callers';
import { lockUser } from '../accounts/accountRepository';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { createPhotoNotFoundError, createShareNotFoundError } from '../shares/shareErrors';
import { recordUpload } from '../shares/shareRepository';
import { enqueueFileDeletion } from '../storage/fileDeletion';
import { storeFiles } from '../storage/storeFiles';
import { encodePreview, encodeThumbnail } from './previewImage';
import { getPreviewKey, listPreviewKeys, type PreviewVariant } from './previewKeys';
import {
  listPhotoIdsWithoutPreview,
  replacePreview,
  sumStoredBytes,
  type NewPreview,
} from './previewRepository';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface PreviewService {
  uploadPreview(host: ShareHost, photoId: string, upload: Buffer): Promise<void>;
  listMissingPreviews(shareId: string): Promise<MissingPreviews>;
  readPreview(previewId: string, variant: PreviewVariant): Promise<Uint8Array>;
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

  /** An account's uploads run this one at a time, so it uses few statements. A throw rolls all back. */
  async function attachPreview(
    transaction: Transaction,
    host: ShareHost,
    preview: NewPreview,
  ): Promise<void> {
    const shareId = host.share.id;
    await lockUser(transaction, host.userId);
    const share = await recordUpload(transaction, shareId, getCurrentTime());
    if (!share) {
      throw createShareNotFoundError();
    }
    if (share.status === 'revoked') {
      throw new HttpError('conflict', 'A revoked share accepts no previews');
    }
    const photo = await replacePreview(transaction, {
      ...preview,
      shareId,
      version: share.version,
    });
    if (!photo) {
      throw createPhotoNotFoundError(preview.photoId);
    }
    await enqueueFileDeletion(transaction, listPreviewKeys(photo.previousPreviewId));
    await assertWithinQuota(transaction, host.userId);
  }

  return {
    async uploadPreview(host, photoId, upload) {
      const previewId = randomUUID();
      const { contents, width, height } = await encodePreview(upload);
      const thumbnail = await encodeThumbnail(contents);
      const byteCount = contents.length + thumbnail.length;
      const files = [
        { key: getPreviewKey(previewId, 'preview'), contents },
        { key: getPreviewKey(previewId, 'thumbnail'), contents: thumbnail },
      ];
      await storeFiles(dependencies, files, (transaction) =>
        attachPreview(transaction, host, { photoId, previewId, width, height, byteCount }),
      );
    },

    async listMissingPreviews(shareId) {
      return { photoIds: await listPhotoIdsWithoutPreview(database, shareId) };
    },

    readPreview: (previewId, variant) => storage.readFile(getPreviewKey(previewId, variant)),
  };
}
