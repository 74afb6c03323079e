import { getPreviewPath, getThumbnailPath } from '@shortroll/contract';
import { Semaphore } from 'async-mutex';

import { createAuthorizationHeader } from '@/api/client';
import { runWithInactivityTimeout } from '@/api/transferTimeout';
import type { FilePath } from '@/platform';

import type { CoreServices } from '../core/coreServices';
import type { ReviewerCredentials } from './reviewerCredentials';

export interface ImageKey {
  shareId: string;
  photoId: string;
  size: 'thumbnail' | 'preview';
}

const PRIORITY_RANKS = { background: 0, upcoming: 1, visible: 2 };
export type ImagePriority = keyof typeof PRIORITY_RANKS;

interface LoadOptions {
  priority: ImagePriority;
  /** Drops the request while it is queued. A download that has started runs to its end. */
  signal: AbortSignal;
}

/** The downloaded thumbnails and previews of joined reviews. */
export interface PreviewCache {
  /** Resolves to a display URI, after downloading the file if it is not on disk. */
  loadImage(key: ImageKey, options: LoadOptions): Promise<string>;
  /** Loads the images one at a time, at the lowest priority. Stops at the first failure. */
  prefetchImages(keys: readonly ImageKey[], signal: AbortSignal): Promise<void>;
  /** Returns the result of an earlier `loadImage`, so that a recycled view has no empty frame. */
  findLoadedUri(key: ImageKey): string | undefined;
  /** Also forgets the URI. Call it when the file is corrupt or the system has evicted it. */
  deleteImage(key: ImageKey): Promise<void>;
  listUncachedPhotoIds(shareId: string, photoIds: readonly string[]): Promise<string[]>;
  listCachedShareIds(): Promise<string[]>;
  /** Aborts the share's downloads, and removes its images from disk and memory. */
  clearShare(shareId: string): Promise<void>;
}

interface ShareImages {
  controller: AbortController;
  downloads: Map<FilePath, Promise<void>>;
  uris: Map<FilePath, string>;
}

/** Under `cache/`, because iOS would copy `documents/` into backups that outlive the review. */
const CACHE_DIRECTORY = 'cache/joined-reviews';
const MAX_THUMBNAIL_DOWNLOADS = 4;
const MAX_PREVIEW_DOWNLOADS = 3;

/** Returns the thumbnail first. */
export function listImageKeys(shareId: string, photoId: string): ImageKey[] {
  return [
    { shareId, photoId, size: 'thumbnail' },
    { shareId, photoId, size: 'preview' },
  ];
}

function getFilename({ photoId, size }: ImageKey): string {
  return `${photoId}.${size}.jpg`;
}

function getFilePath(key: ImageKey): FilePath {
  return `${CACHE_DIRECTORY}/${key.shareId}/${getFilename(key)}`;
}

export function createPreviewCache(
  { platform, apiClient }: CoreServices,
  credentials: ReviewerCredentials,
): PreviewCache {
  const { fileStore, fileTransfer } = platform;
  const imagesByShareId = new Map<string, ShareImages>();
  // Separate limits, so that a thumbnail never waits for a preview.
  const semaphores = {
    thumbnail: new Semaphore(MAX_THUMBNAIL_DOWNLOADS),
    preview: new Semaphore(MAX_PREVIEW_DOWNLOADS),
  };

  function getShareImages(shareId: string): ShareImages {
    const images = imagesByShareId.get(shareId) ?? {
      controller: new AbortController(),
      downloads: new Map(),
      uris: new Map(),
    };
    imagesByShareId.set(shareId, images);
    return images;
  }

  async function downloadIfMissing(key: ImageKey, signal: AbortSignal): Promise<void> {
    const path = getFilePath(key);
    if ((await fileStore.getDisplayUri(path)) !== null) {
      return;
    }
    const getApiPath = key.size === 'thumbnail' ? getThumbnailPath : getPreviewPath;
    const url = apiClient.getUrl(getApiPath(key.shareId, key.photoId));
    const headers = createAuthorizationHeader(await credentials.getDeviceToken(key.shareId));
    await runWithInactivityTimeout(signal, (controls) =>
      fileTransfer.downloadFile({ url, path, headers, ...controls }),
    );
  }

  /** Concurrent requests for one file share a download. */
  function enqueueDownload(
    { controller, downloads }: ShareImages,
    key: ImageKey,
    { priority, signal }: LoadOptions,
  ): Promise<void> {
    const path = getFilePath(key);

    async function runDownload(): Promise<void> {
      if (!downloads.has(path) && !signal.aborted && !controller.signal.aborted) {
        const download = downloadIfMissing(key, controller.signal);
        downloads.set(
          path,
          download.finally(() => downloads.delete(path)),
        );
      }
      await downloads.get(path);
    }

    const weight = 1;
    return (
      downloads.get(path) ??
      semaphores[key.size].runExclusive(runDownload, weight, PRIORITY_RANKS[priority])
    );
  }

  async function ensureFile(key: ImageKey, options: LoadOptions): Promise<string> {
    const images = getShareImages(key.shareId);
    const path = getFilePath(key);
    let uri = await fileStore.getDisplayUri(path);
    if (uri === null) {
      images.uris.delete(path);
      await enqueueDownload(images, key, options);
      uri = await fileStore.getDisplayUri(path);
    }
    if (uri === null) {
      throw new Error(`The download of path ${path} was aborted`);
    }
    images.uris.set(path, uri);
    return uri;
  }

  function findLoadedUri(key: ImageKey): string | undefined {
    return imagesByShareId.get(key.shareId)?.uris.get(getFilePath(key));
  }

  return {
    findLoadedUri,
    loadImage: async (key, options) => findLoadedUri(key) ?? ensureFile(key, options),
    listCachedShareIds: () => fileStore.listDirectory(CACHE_DIRECTORY),

    async prefetchImages(keys, signal) {
      for (const key of keys) {
        await ensureFile(key, { priority: 'background', signal });
      }
    },

    async deleteImage(key) {
      getShareImages(key.shareId).uris.delete(getFilePath(key));
      await fileStore.deletePath(getFilePath(key));
    },

    async listUncachedPhotoIds(shareId, photoIds) {
      const filenames = new Set(await fileStore.listDirectory(`${CACHE_DIRECTORY}/${shareId}`));
      return photoIds.filter((photoId) =>
        listImageKeys(shareId, photoId).some((key) => !filenames.has(getFilename(key))),
      );
    },

    async clearShare(shareId) {
      const { controller, downloads } = getShareImages(shareId);
      controller.abort();
      try {
        await Promise.allSettled(downloads.values());
        await fileStore.deletePath(`${CACHE_DIRECTORY}/${shareId}`);
        await platform.clearImageMemoryCache();
      } finally {
        imagesByShareId.delete(shareId);
      }
    },
  };
}
