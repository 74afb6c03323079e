import { getPreviewPath } from '@shortroll/contract';

import { listPhotosById } from '@/database/photoRepository';
import {
  countSharedPhotos,
  listSharedPhotoIds,
  markSharedPhotoUnreadable,
  updateSharedPhotoStatus,
} from '@/database/sharedPhotoRepository';
import type { Share } from '@/database/shareRepository';

import { createPreviewUploader } from '../previews/previewUploader';
import type { SyncManifest } from './manifestSync';
import { requireOwnShare, saveServerShare, type SharingContext } from './sharingContext';

/** Uploads the previews that the server lacks, then activates the share. */
export type UploadShare = (projectId: string, signal: AbortSignal) => Promise<void>;

export function createShareUpload(
  context: SharingContext,
  syncManifest: SyncManifest,
): UploadShare {
  const { apiClient, database, session, shareApi } = context;
  const previewUploader = createPreviewUploader(context, 'cache/share-uploads');

  async function reconcileMissingPreviews(share: Share): Promise<string[]> {
    const pendingIds = await listSharedPhotoIds(database, share.projectId, ['pending']);
    await syncManifest(share);
    const { photoIds: missingIds } = await shareApi.fetchMissingPreviews(share.id);
    await database.runTransaction(async (transaction) => {
      await updateSharedPhotoStatus(transaction, pendingIds, 'uploaded');
      await updateSharedPhotoStatus(transaction, missingIds, 'pending');
    });
    return missingIds;
  }

  async function uploadMissingPreviews(share: Share, signal: AbortSignal): Promise<void> {
    const photos = await listPhotosById(database, await reconcileMissingPreviews(share));
    await session.runWithToken((token) =>
      previewUploader.uploadPreviews({
        photos,
        token,
        signal,
        getUploadUrl: (photoId) => apiClient.getUrl(getPreviewPath(share.id, photoId)),
        onPhotoProcessed: (photoId, outcome) =>
          database.runTransaction((transaction) =>
            outcome === 'uploaded'
              ? updateSharedPhotoStatus(transaction, [photoId], outcome)
              : markSharedPhotoUnreadable(transaction, share.projectId, photoId),
          ),
      }),
    );
  }

  return async (projectId, signal) => {
    const share = await requireOwnShare(context, projectId);
    await uploadMissingPreviews(share, signal);
    // Drops the unreadable photos, which would block the activation.
    await syncManifest(share);
    const counts = await countSharedPhotos(database, projectId);
    if (share.status === 'uploading' && counts.uploaded > 0 && !signal.aborted) {
      await saveServerShare(context, await shareApi.activateShare(share.id));
    }
  };
}
