import { createAuthApi } from '@/api/authApi';
import { createHostShareApi } from '@/api/hostShareApi';
import { purgeAccountShares } from '@/database/shareDeletionRepository';

import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';
import { createFlushLoop } from '../sync/flushLoop';
import { createHostOutbox } from './hostOutbox';
import { createManifestSync } from './manifestSync';
import { createQueuedEdits, type QueuedEdits } from './queuedEdits';
import { createShareCommands, type ShareCommands } from './shareCommands';
import { createShareLifecycle, type ShareLifecycle } from './shareLifecycle';
import { createSharePolling, type SharePolling } from './sharePolling';
import { createShareUpload } from './shareUpload';
import type { SharingContext } from './sharingContext';
import { createUploadQueue, type UploadStore } from './uploadQueue';

export interface SharingService extends ShareLifecycle, ShareCommands, SharePolling, QueuedEdits {
  uploadStore: UploadStore;
  /** Resolves when the upload has ended. Never rejects: a failure goes to `uploadStore`. */
  resumeUpload(projectId: string): Promise<void>;
  /** Sends the queued changes now instead of on the timer. Never rejects. */
  flushOutbox(): Promise<void>;
  /** Call after the commit that deleted a project, which also queued its share's deletion. */
  handleProjectDeleted(projectId: string): void;
  /** Deletes every share of the account. Projects keep their decisions, votes and notes. */
  deleteCloudData(): Promise<void>;
  /** Deletes the account with its cloud data, and signs out. */
  deleteAccount(): Promise<void>;
  startBackgroundWork(): () => void;
}

export function createSharingService(core: CoreServices, session: SessionService): SharingService {
  const authApi = createAuthApi(core.apiClient);
  const shareApi = createHostShareApi(core.apiClient, session.runWithToken);
  const context: SharingContext = { ...core, session, shareApi };
  const syncManifest = createManifestSync(context);
  const outbox = createHostOutbox(context, syncManifest);
  const uploads = createUploadQueue(context, createShareUpload(context, syncManifest));
  const loops = [outbox, createFlushLoop(core.deviceStatus, uploads.resumeUploads)];

  async function deleteAllShares(sendDeletion: (token: string) => Promise<void>): Promise<void> {
    const { userId } = session.requireAccount();
    await session.runWithToken(sendDeletion);
    await uploads.stopAllUploads();
    await core.database.runTransaction((transaction) => purgeAccountShares(transaction, userId));
  }

  return {
    ...createShareLifecycle(context, uploads, outbox),
    ...createShareCommands(context),
    ...createSharePolling(context),
    ...createQueuedEdits(context, outbox),
    uploadStore: uploads.store,
    resumeUpload: uploads.runUpload,
    flushOutbox: outbox.requestFlush,

    handleProjectDeleted(projectId) {
      void uploads.stopUpload(projectId);
      void outbox.requestFlush();
    },

    deleteCloudData: () => deleteAllShares(authApi.deleteCloudData),

    async deleteAccount() {
      await deleteAllShares(authApi.deleteAccount);
      await session.signOut();
    },

    startBackgroundWork() {
      const stopFunctions = loops.map((loop) => loop.startLoop());
      const unsubscribe = session.store.subscribe(({ account }) => {
        if (account) {
          loops.forEach((loop) => void loop.requestFlush());
        } else {
          void uploads.stopAllUploads();
        }
      });
      return () => [...stopFunctions, unsubscribe].forEach((stopWork) => stopWork());
    },
  };
}
