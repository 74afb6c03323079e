import pLimit from 'p-limit';

import { ApiError } from '@/api/apiError';
import { uploadJpeg } from '@/api/fileUpload';
import type { Photo } from '@/database/photoRepository';
import type { FilePath } from '@/platform';

import { writePreviewFile, type PreviewDependencies } from './previewFile';

type PreviewSource = Pick<Photo, 'id' | 'assetId'>;

export interface PreviewUploadRequest {
  photos: readonly PreviewSource[];
  token: string;
  signal: AbortSignal;
  getUploadUrl(photoId: string): string;
  onPhotoProcessed(photoId: string, outcome: 'uploaded' | 'unreadable'): void | Promise<void>;
}

export interface PreviewUploader {
  /**
   * Stops at the first failure and rejects with its `ApiError` or `PreviewError`. Rejects on abort
   * too. It settles only after every transfer has ended and every temporary file is deleted.
   */
  uploadPreviews(request: PreviewUploadRequest): Promise<{ unreadablePhotoIds: string[] }>;
}

/** A decoded 48 MP original occupies about 200 MB. */
const MAX_CONCURRENT_DECODES = 2;
/** Bounds both the parallel uploads and the temporary files. */
const MAX_CONCURRENT_PHOTOS = 5;

const REFUSED_FILE_STATUSES: (number | null)[] = [413, 415, 422];

function isRefusedFileError(error: unknown): boolean {
  return error instanceof ApiError && REFUSED_FILE_STATUSES.includes(error.status);
}

/** `temporaryDirectory` belongs to this uploader, which deletes what a killed process left there. */
export function createPreviewUploader(
  dependencies: PreviewDependencies,
  temporaryDirectory: FilePath,
): PreviewUploader {
  const { platform } = dependencies;
  const limitDecodes = pLimit(MAX_CONCURRENT_DECODES);
  const initialCleanup = platform.fileStore.deletePath(temporaryDirectory).catch(() => undefined);

  /** Returns false when the photo is unreadable or `request.signal` was aborted. */
  async function uploadPreview(
    photo: PreviewSource,
    { token, signal, getUploadUrl }: PreviewUploadRequest,
  ): Promise<boolean> {
    const path: FilePath = `${temporaryDirectory}/${platform.createUuid()}.jpg`;
    try {
      const isWritten = await limitDecodes(
        () => !signal.aborted && writePreviewFile(dependencies, photo.assetId, path, signal),
      );
      if (!isWritten || signal.aborted) {
        return false;
      }
      await uploadJpeg(platform.fileTransfer, { url: getUploadUrl(photo.id), token, path, signal });
      return true;
    } catch (error) {
      if (isRefusedFileError(error)) {
        return false;
      }
      throw error;
    } finally {
      await platform.fileStore.deletePath(path);
    }
  }

  return {
    async uploadPreviews(request) {
      await initialCleanup;
      const controller = new AbortController();
      const errors: unknown[] = [];
      const unreadablePhotoIds: string[] = [];

      function stopUploads(error: unknown): void {
        errors.push(error);
        controller.abort();
      }

      async function processPhoto(photo: PreviewSource): Promise<void> {
        const { signal } = controller;
        const isUploaded = !signal.aborted && (await uploadPreview(photo, { ...request, signal }));
        if (isUploaded) {
          await request.onPhotoProcessed(photo.id, 'uploaded');
        } else if (!signal.aborted) {
          unreadablePhotoIds.push(photo.id);
          await request.onPhotoProcessed(photo.id, 'unreadable');
        }
      }

      const handleAbort = (): void => stopUploads(new Error('The preview upload was aborted'));
      request.signal.addEventListener('abort', handleAbort);
      if (request.signal.aborted) {
        handleAbort();
      }
      const limitPhotos = pLimit(MAX_CONCURRENT_PHOTOS);
      await Promise.all(
        request.photos.map((photo) => limitPhotos(() => processPhoto(photo).catch(stopUploads))),
      );
      request.signal.removeEventListener('abort', handleAbort);
      if (errors.length > 0) {
        throw errors[0];
      }
      return { unreadablePhotoIds };
    },
  };
}
