import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestJoinedReview } from '@test/support/testJoinedReview';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createCoreServices } from '@/services/core/coreServices';

import type { ImageKey, ImagePriority } from '../previewCache';
import { createReviewerContext } from '../reviewerContext';

interface Transfer {
  /** Such as `previews/photo-1`. */
  name: string;
  resolveDownload(): void;
  rejectDownload(): void;
}

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

/** A transfer stays pending unless `onTransfer` or the test ends it. */
async function createTestCache(onTransfer: (transfer: Transfer) => void = () => {}) {
  const platform = createFakePlatform();
  const transfers: Transfer[] = [];
  platform.fileTransfer.downloadFile = ({ url, path, signal }) =>
    new Promise((resolve, reject) => {
      const transfer = {
        name: url.split('/').slice(-2).join('/'),
        rejectDownload: () => reject(new Error('The download failed')),
        resolveDownload() {
          platform.fileStore.files.set(path, new Uint8Array(1));
          resolve();
        },
      };
      signal.addEventListener('abort', transfer.rejectDownload);
      transfers.push(transfer);
      onTransfer(transfer);
    });
  const context = createReviewerContext(await createCoreServices(platform));
  const { shareId } = await createTestJoinedReview(context, { photoCount: 10 });

  function requestImage(
    photoId: string,
    {
      size = 'preview',
      priority = 'upcoming',
      signal = new AbortController().signal,
    }: { size?: ImageKey['size']; priority?: ImagePriority; signal?: AbortSignal } = {},
  ) {
    return context.previewCache
      .loadImage({ shareId, photoId, size }, { priority, signal })
      .catch((error: unknown) => error);
  }

  return {
    ...context,
    platform,
    shareId,
    transfers,
    requestImage,
    getDownload: () => context.offlineDownloads.store.getState()[shareId],
    async reachPreviewLimit() {
      ['photo-1', 'photo-2', 'photo-3'].forEach((photoId) => void requestImage(photoId));
      await flushPromises();
    },
  };
}

const completeTransfer = (transfer: Transfer) => transfer.resolveDownload();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('previewCache', () => {
  it('shares one download between concurrent requests', async () => {
    const { requestImage, transfers } = await createTestCache(completeTransfer);

    await Promise.all([requestImage('photo-1'), requestImage('photo-1')]);

    expect(transfers).toHaveLength(1);
  });

  it('downloads the visible photo before those that were queued earlier', async () => {
    const { requestImage, reachPreviewLimit, transfers } = await createTestCache();
    await reachPreviewLimit();
    void requestImage('photo-4');
    void requestImage('photo-9', { priority: 'visible' });
    await flushPromises();

    transfers[0]!.resolveDownload();
    await flushPromises();

    expect(transfers.slice(3)).toMatchObject([{ name: 'previews/photo-9' }]);
  });

  it('downloads a thumbnail without waiting for previews', async () => {
    const { requestImage, reachPreviewLimit, transfers } = await createTestCache();
    await reachPreviewLimit();

    void requestImage('photo-4', { size: 'thumbnail' });
    await flushPromises();

    expect(transfers.slice(3)).toMatchObject([{ name: 'thumbnails/photo-4' }]);
  });

  it('drops a queued request that was aborted', async () => {
    const { requestImage, reachPreviewLimit, transfers } = await createTestCache();
    await reachPreviewLimit();
    const controller = new AbortController();
    const request = requestImage('photo-4', { signal: controller.signal });

    controller.abort();
    transfers[0]!.resolveDownload();
    await request;

    expect(transfers).toHaveLength(3);
  });

  it('times out a download that does not progress', async () => {
    const { requestImage } = await createTestCache();
    const request = requestImage('photo-1');

    await vi.advanceTimersByTimeAsync(30_000);

    expect(await request).toMatchObject({ code: 'timeout' });
  });

  it('leaves no file when a share is cleared during its downloads', async () => {
    const { previewCache, platform, shareId, transfers, requestImage, reachPreviewLimit } =
      await createTestCache();
    await reachPreviewLimit();
    const queuedRequest = requestImage('photo-4');
    transfers[0]!.resolveDownload();

    await previewCache.clearShare(shareId);

    expect(await queuedRequest).toBeInstanceOf(Error);
    expect(platform.fileStore.files.size).toBe(0);
  });
});

describe('offlineDownloads', () => {
  it('downloads only the missing files', async () => {
    const { offlineDownloads, shareId, transfers, requestImage, getDownload } =
      await createTestCache(completeTransfer);
    await requestImage('photo-1');

    await offlineDownloads.startDownload(shareId);

    expect(transfers).toHaveLength(20);
    expect(getDownload()).toEqual({
      isRunning: false,
      storedCount: 10,
      photoCount: 10,
      error: null,
    });
  });

  it('downloads the files again after the system has emptied the cache', async () => {
    const { offlineDownloads, platform, shareId } = await createTestCache(completeTransfer);
    await offlineDownloads.startDownload(shareId);
    platform.fileStore.files.clear();

    await offlineDownloads.startDownload(shareId);

    expect(platform.fileStore.files.size).toBe(20);
  });

  it('continues after one photo has failed', async () => {
    const { offlineDownloads, shareId, getDownload } = await createTestCache((transfer) =>
      transfer.name === 'previews/photo-2' ? transfer.rejectDownload() : transfer.resolveDownload(),
    );

    await offlineDownloads.startDownload(shareId);

    expect(getDownload()).toMatchObject({ storedCount: 9, error: { code: 'network_error' } });
  });

  it('stops when every request fails', async () => {
    const { offlineDownloads, shareId, transfers } = await createTestCache(({ rejectDownload }) =>
      rejectDownload(),
    );

    await offlineDownloads.startDownload(shareId);

    expect(transfers.length).toBeLessThanOrEqual(5);
  });

  it('starts no further transfer after a cancellation', async () => {
    const { offlineDownloads, shareId, transfers, getDownload } = await createTestCache();
    const download = offlineDownloads.startDownload(shareId);
    await flushPromises();

    offlineDownloads.cancelDownload(shareId);
    transfers.forEach(completeTransfer);
    await download;

    expect(transfers).toHaveLength(2);
    expect(getDownload()).toMatchObject({ isRunning: false, error: null });
  });

  it('reports full storage', async () => {
    const { offlineDownloads, platform, shareId, getDownload } = await createTestCache();
    platform.fileStore.getFreeByteCount = async () => 1_000_000;

    await offlineDownloads.startDownload(shareId);

    expect(getDownload()).toMatchObject({ error: { code: 'out_of_space' } });
  });
});
