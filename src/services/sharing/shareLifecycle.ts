import type { HostShare } from '@shortroll/contract';

import type { SqlTransaction } from '@/database/database';
import { findProject } from '@/database/projectRepository';
import { deleteSharedPhotos, insertSharedPhotos } from '@/database/sharedPhotoRepository';
import {
  deleteShareRow,
  findShare,
  saveShareDraft,
  updateShareStatus,
  updateShowAi,
  type Share,
} from '@/database/shareRepository';

import type { FlushLoop } from '../sync/flushLoop';
import { ignoreNotFound, sendShareDeletions } from './hostOutbox';
import { loadManifest } from './manifestSync';
import { requireOwnShare, saveServerShare, type SharingContext } from './sharingContext';
import type { UploadQueue } from './uploadQueue';

export interface ShareOptions {
  photoIds: readonly string[];
  expiryDays: number;
  showAi: boolean;
}

/** The methods that start an upload resolve once it has started. `resumeUpload` joins it. */
export interface ShareLifecycle {
  /**
   * Creates the project's share, or reopens its revoked one with a new code and link. A share of
   * another account is replaced, and is deleted when that account next signs in.
   */
  startShare(projectId: string, options: ShareOptions): Promise<void>;
  addPhotos(projectId: string, photoIds: readonly string[]): Promise<void>;
  /** `expiryDays` counts from now. Reopens an expired share under the same code and link. */
  extendShare(projectId: string, expiryDays: number): Promise<void>;
  /** Deletes the uploaded previews. In an active share it only drops the photos not yet added. */
  cancelUpload(projectId: string): Promise<void>;
  revokeShare(projectId: string): Promise<void>;
}

async function saveOptions(
  transaction: SqlTransaction,
  projectId: string,
  { photoIds, showAi }: ShareOptions,
): Promise<void> {
  await updateShowAi(transaction, projectId, showAi);
  await deleteSharedPhotos(transaction, projectId, ['pending', 'uploaded', 'unreadable']);
  await insertSharedPhotos(transaction, projectId, photoIds);
}

export function createShareLifecycle(
  context: SharingContext,
  uploads: UploadQueue,
  outbox: FlushLoop,
): ShareLifecycle {
  const { database, platform, session, shareApi } = context;

  /** Returns the account's existing share for the project, unchanged, when there is one. */
  async function registerShare(projectId: string, options: ShareOptions): Promise<HostShare> {
    const { userId: hostUserId, email: hostEmail } = session.requireAccount();
    const { expiryDays, showAi } = options;
    // Otherwise the server would return a cancelled share that is about to be deleted.
    await sendShareDeletions(context);
    const id = await database.runTransaction(async (transaction) => {
      const draft = { id: platform.createUuid(), projectId, hostUserId, hostEmail };
      const shareId = await saveShareDraft(transaction, draft);
      await saveOptions(transaction, projectId, options);
      return shareId;
    });
    const manifest = await loadManifest(database, { projectId, showAi });
    return shareApi.createShare({ id, projectId, expiryDays, showAi, ...manifest });
  }

  async function discardUpload(share: Share): Promise<void> {
    const { id, projectId } = share;
    if (share.status !== 'uploading') {
      await database.runTransaction((transaction) =>
        deleteSharedPhotos(transaction, projectId, ['pending']),
      );
    } else if (share.wasActivated) {
      await shareApi.deletePreviews(id);
      await database.runTransaction((transaction) =>
        updateShareStatus(transaction, { ...share, status: 'revoked' }),
      );
    } else {
      await database.runTransaction((transaction) => deleteShareRow(transaction, projectId));
      // On failure the queued deletion of the share removes the previews, so this works offline.
      await shareApi.deletePreviews(id).catch(() => undefined);
    }
  }

  return {
    async startShare(projectId, options) {
      const { id, status } = await registerShare(projectId, options);
      if (!(await findProject(database, projectId))) {
        // The project was deleted during the request, and its queued deletion may have arrived first.
        return shareApi.deleteShare(id).catch(ignoreNotFound);
      }
      if (status === 'revoked') {
        await shareApi.reopenShare(id);
      }
      const share = await shareApi.updateShare(id, { expiryDays: options.expiryDays });
      await saveServerShare(context, share);
      void uploads.runUpload(projectId);
    },

    async addPhotos(projectId, photoIds) {
      await requireOwnShare(context, projectId);
      await database.runTransaction((transaction) =>
        insertSharedPhotos(transaction, projectId, photoIds),
      );
      await uploads.stopUpload(projectId);
      void uploads.runUpload(projectId);
    },

    async extendShare(projectId, expiryDays) {
      const { id } = await requireOwnShare(context, projectId);
      await saveServerShare(context, await shareApi.updateShare(id, { expiryDays }));
      void uploads.runUpload(projectId);
    },

    async cancelUpload(projectId) {
      // Read first, so that an activation which completes while the upload stops is cancelled too.
      const share = await findShare(database, projectId);
      await uploads.runWhileStopped(projectId, async () => {
        if (share) {
          await discardUpload(share);
        }
      });
      void outbox.requestFlush();
    },

    revokeShare: (projectId) =>
      uploads.runWhileStopped(projectId, async () => {
        const { id } = await requireOwnShare(context, projectId);
        await saveServerShare(context, await shareApi.revokeShare(id));
      }),
  };
}
