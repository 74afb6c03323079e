import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listJoinedPhotos } from '@/database/joinedPhotoRepository';

import type { CoreServices } from '../core/coreServices';
import { PreviewError } from '../previews/previewFile';
import { listImageKeys, type PreviewCache } from './previewCache';

export interface OfflineDownload {
  isRunning: boolean;
  storedCount: number;
  photoCount: number;
  /** Why the last run left photos missing, or null. */
  error: unknown;
}

/** "Download for offline". The files on disk are its only persistent state. */
export interface OfflineDownloads {
  /** Keyed by share id. */
  store: StoreApi<Record<string, OfflineDownload>>;
  /** Updates the counts in `store` unless a download is running. Never rejects. */
  countStoredPhotos(shareId: string): Promise<void>;
  /** Downloads the missing photos. Never rejects: a failure is reported in `store`. */
  startDownload(shareId: string): Promise<void>;
  /** Keeps the photos that have arrived. */
  cancelDownload(shareId: string): void;
}

export const NO_DOWNLOAD: OfflineDownload = {
  isRunning: false,
  storedCount: 0,
  photoCount: 0,
  error: null,
};

/** Below the cache's limit, which leaves a connection for the photo on screen. */
const CONCURRENT_PHOTO_COUNT = 2;
/** One bad photo does not stop the download; a lost connection does. */
const MAX_FAILURE_COUNT = 4;
const MIN_FREE_BYTE_COUNT = 50_000_000;

export function createOfflineDownloads(
  { database, platform }: CoreServices,
  previewCache: PreviewCache,
): OfflineDownloads {
  const store = createStore<Record<string, OfflineDownload>>(() => ({}));
  const controllers = new Map<string, AbortController>();

  function getDownload(shareId: string): OfflineDownload {
    return store.getState()[shareId] ?? NO_DOWNLOAD;
  }

  function updateDownload(shareId: string, changes: Partial<OfflineDownload>): void {
    store.setState({ [shareId]: { ...getDownload(shareId), ...changes } });
  }

  /** Returns the ids of the missing photos. */
  async function scanCache(shareId: string): Promise<string[]> {
    const photoIds = (await listJoinedPhotos(database, shareId)).map((photo) => photo.photoId);
    const missingPhotoIds = await previewCache.listUncachedPhotoIds(shareId, photoIds);
    const photoCount = photoIds.length;
    updateDownload(shareId, { photoCount, storedCount: photoCount - missingPhotoIds.length });
    return missingPhotoIds;
  }

  async function downloadPhoto(
    shareId: string,
    photoId: string,
    signal: AbortSignal,
  ): Promise<void> {
    if ((await platform.fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
      throw new PreviewError('out_of_space');
    }
    await previewCache.prefetchImages(listImageKeys(shareId, photoId), signal);
    if (!signal.aborted) {
      updateDownload(shareId, { storedCount: getDownload(shareId).storedCount + 1 });
    }
  }

  async function downloadMissingPhotos(shareId: string, signal: AbortSignal): Promise<void> {
    const limitConcurrency = pLimit(CONCURRENT_PHOTO_COUNT);
    const errors: unknown[] = [];

    async function attemptPhoto(photoId: string): Promise<void> {
      if (!signal.aborted && errors.length < MAX_FAILURE_COUNT) {
        await downloadPhoto(shareId, photoId, signal).catch((error) => errors.push(error));
      }
    }

    const photoIds = await scanCache(shareId);
    await Promise.all(photoIds.map((photoId) => limitConcurrency(attemptPhoto, photoId)));
    if (errors.length > 0 && !signal.aborted) {
      throw errors[0];
    }
  }

  return {
    store,

    async countStoredPhotos(shareId) {
      if (!getDownload(shareId).isRunning) {
        await scanCache(shareId).catch((error) => updateDownload(shareId, { error }));
      }
    },

    async startDownload(shareId) {
      if (getDownload(shareId).isRunning) {
        return;
      }
      const controller = new AbortController();
      controllers.set(shareId, controller);
      updateDownload(shareId, { isRunning: true, error: null });
      await downloadMissingPhotos(shareId, controller.signal).catch((error) =>
        updateDownload(shareId, { error }),
      );
      // After a cancellation, `isRunning` may already belong to the next run.
      if (!controller.signal.aborted) {
        updateDownload(shareId, { isRunning: false });
      }
    },

    cancelDownload(shareId) {
      controllers.get(shareId)?.abort();
      updateDownload(shareId, { isRunning: false, error: null });
    },
  };
}
