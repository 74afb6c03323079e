import { createFakePlatform } from '@test/fakes/fakePlatform';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { FilePath, TransferRequest, UploadResponse } from '@/platform';
import { createDeviceStatusStore } from '@/store/deviceStatusStore';

import { createPreviewUploader } from '../previewUploader';

const ACCEPTED = { status: 204, body: '' };

function createFixture({ photoCount = 3, width = 4000, height = 3000 } = {}) {
  const platform = createFakePlatform();
  const saveJpeg = vi.fn(async (path: FilePath) => {
    platform.fileStore.files.set(path, new Uint8Array(1));
  });
  const image = { width, height, saveJpeg, readPixels: vi.fn(), release: vi.fn() };
  const decodeAsset = vi.spyOn(platform.imageProcessor, 'decodeAsset').mockResolvedValue(image);
  const uploadFile = vi.spyOn(platform.fileTransfer, 'uploadFile').mockResolvedValue(ACCEPTED);
  const controller = new AbortController();
  const uploader = createPreviewUploader(
    { platform, deviceStatus: createDeviceStatusStore(platform) },
    'cache/previews',
  );
  const uploadPreviews = () =>
    uploader.uploadPreviews({
      photos: Array.from({ length: photoCount }, (_, index) => ({
        id: `photo-${index}`,
        assetId: `asset-${index}`,
      })),
      token: 'token',
      signal: controller.signal,
      getUploadUrl: (photoId) => `unreachable://api/${photoId}`,
      onPhotoProcessed() {},
    });
  return { platform, image, decodeAsset, uploadFile, controller, uploadPreviews };
}

function stallUntilAborted({ signal }: TransferRequest) {
  return new Promise<UploadResponse>((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('uploadPreviews', () => {
  it('saves at 1600 px on the long edge and quality 0.7', async () => {
    const { image, uploadPreviews } = createFixture({ width: 3000, height: 4000 });

    await uploadPreviews();

    expect(image.saveJpeg.mock.lastCall?.slice(1)).toEqual([{ width: 1200, height: 1600 }, 0.7]);
  });

  it('rejects with a retryable error when a suspension ends an iCloud download', async () => {
    const { platform, decodeAsset, uploadPreviews } = createFixture({ photoCount: 1 });
    vi.spyOn(platform.photoLibrary, 'getAvailability').mockResolvedValue('in_cloud');
    decodeAsset.mockImplementation(async () => {
      platform.foregroundMonitor.setValue(false);
      platform.foregroundMonitor.setValue(true);
      throw new Error('Image not found');
    });

    await expect(uploadPreviews()).rejects.toMatchObject({ code: 'network_error' });
  });

  it('does not upscale a small photo', async () => {
    const { image, uploadPreviews } = createFixture({ width: 640, height: 480 });

    await uploadPreviews();

    expect(image.saveJpeg.mock.lastCall?.at(1)).toEqual({ width: 640, height: 480 });
  });

  it('decodes at most two photos at a time', async () => {
    const { decodeAsset, uploadPreviews } = createFixture({ photoCount: 10 });
    decodeAsset.mockReturnValue(new Promise(() => {}));

    void uploadPreviews();
    await vi.advanceTimersByTimeAsync(0);

    expect(decodeAsset).toHaveBeenCalledTimes(2);
  });

  it('decodes further photos while uploads are in flight', async () => {
    const { uploadFile, uploadPreviews } = createFixture({ photoCount: 10 });
    uploadFile.mockReturnValue(new Promise(() => {}));

    void uploadPreviews();
    await vi.advanceTimersByTimeAsync(0);

    expect(uploadFile).toHaveBeenCalledTimes(5);
  });

  it('reports an unreadable photo and uploads the rest', async () => {
    const { decodeAsset, uploadFile, uploadPreviews } = createFixture();
    decodeAsset.mockRejectedValueOnce(new Error('Corrupt JPEG'));

    expect(await uploadPreviews()).toEqual({ unreadablePhotoIds: ['photo-0'] });
    expect(uploadFile).toHaveBeenCalledTimes(2);
  });

  it('releases an image that fails to save', async () => {
    const { image, uploadPreviews } = createFixture({ photoCount: 1 });
    image.saveJpeg.mockRejectedValue(new Error('Encoding failed'));

    await uploadPreviews();

    expect(image.release).toHaveBeenCalledTimes(1);
  });

  it('rejects with permission_denied when library access was withdrawn', async () => {
    const { platform, decodeAsset, uploadPreviews } = createFixture();
    platform.photoLibrary.permission = 'denied';
    decodeAsset.mockRejectedValue(new Error('Access denied'));

    await expect(uploadPreviews()).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('rejects with out_of_space when the storage is full', async () => {
    const { platform, image, uploadPreviews } = createFixture();
    vi.spyOn(platform.fileStore, 'getFreeByteCount').mockResolvedValue(0);
    image.saveJpeg.mockRejectedValue(new Error('ENOSPC'));

    await expect(uploadPreviews()).rejects.toMatchObject({ code: 'out_of_space' });
  });

  it('times out after 30 seconds without progress', async () => {
    const { uploadFile, uploadPreviews } = createFixture();
    uploadFile.mockImplementation(stallUntilAborted);

    const result = uploadPreviews().catch((error) => error);
    await vi.advanceTimersByTimeAsync(30_000);

    expect(await result).toMatchObject({ code: 'timeout' });
  });

  it('does not time out while a slow upload progresses', async () => {
    const { uploadFile, uploadPreviews } = createFixture({ photoCount: 1 });
    uploadFile.mockImplementation((request) => {
      setInterval(() => request.onProgress?.(1, 100), 20_000);
      return stallUntilAborted(request);
    });

    void uploadPreviews();
    await vi.advanceTimersByTimeAsync(90_000);

    expect(uploadFile.mock.lastCall?.[0].signal.aborted).toBe(false);
  });

  it('does not wait for a stalled decode after an abort', async () => {
    const { decodeAsset, controller, uploadPreviews } = createFixture();
    decodeAsset.mockReturnValue(new Promise(() => {}));
    const result = uploadPreviews();
    await vi.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
  });

  it('releases an image that is decoded after an abort', async () => {
    const { image, decodeAsset, controller, uploadPreviews } = createFixture({ photoCount: 1 });
    decodeAsset.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(image), 1000)));
    uploadPreviews().catch(() => undefined);
    await vi.advanceTimersByTimeAsync(0);

    controller.abort();
    await vi.advanceTimersByTimeAsync(1000);

    expect(image.release).toHaveBeenCalledOnce();
  });

  it('leaves no temporary file after an abort', async () => {
    const { platform, uploadFile, controller, uploadPreviews } = createFixture({ photoCount: 10 });
    uploadFile.mockImplementation(stallUntilAborted);
    const result = uploadPreviews();
    await vi.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(platform.fileStore.files.size).toBe(0);
  });
});
