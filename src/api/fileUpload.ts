import type { FilePath, FileTransfer } from '@/platform';

import { createResponseError } from './apiError';
import { createAuthorizationHeader } from './client';
import { runWithInactivityTimeout } from './transferTimeout';

export interface JpegUpload {
  url: string;
  token: string;
  path: FilePath;
  signal: AbortSignal;
}

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** Rejects with `ApiError` unless the server answers 204. A slow upload that progresses goes on. */
export async function uploadJpeg(fileTransfer: FileTransfer, upload: JpegUpload): Promise<void> {
  const { url, token, path, signal } = upload;
  const headers = { ...createAuthorizationHeader(token), 'Content-Type': 'image/jpeg' };
  const { status, body } = await runWithInactivityTimeout(signal, (controls) =>
    fileTransfer.uploadFile({ url, path, headers, ...controls }),
  );
  if (status !== 204) {
    throw createResponseError(status, parseResponseBody(body));
  }
}
