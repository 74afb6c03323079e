import type { FilePath, FileTransfer, UploadResponse } from '@/platform';

import { ApiError, createResponseError } from './apiError';
import { createAuthorizationHeader } from './client';

export interface JpegUpload {
  url: string;
  token: string;
  path: FilePath;
  signal: AbortSignal;
}

const INACTIVITY_TIMEOUT_MS = 30_000;

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

async function transferWithInactivityTimeout(
  fileTransfer: FileTransfer,
  { url, token, path, signal }: JpegUpload,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
  signal.addEventListener('abort', abortTransfer);
  try {
    return await fileTransfer.uploadFile({
      url,
      path,
      headers: { ...createAuthorizationHeader(token), 'Content-Type': 'image/jpeg' },
      signal: controller.signal,
      onProgress() {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
      },
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw new ApiError(isTimeout ? 'timeout' : 'network_error', null, String(error));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** Rejects with `ApiError` unless the server answers 204. A slow upload that progresses goes on. */
export async function uploadJpeg(fileTransfer: FileTransfer, upload: JpegUpload): Promise<void> {
  const { status, body } = await transferWithInactivityTimeout(fileTransfer, upload);
  if (status !== 204) {
    throw createResponseError(status, parseResponseBody(body));
  }
}
