import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { FileTransfer, TransferRequest, UploadResponse } from '@/platform';

import { deleteUri, getFileUri, moveFile } from './filePaths';

async function uploadFile(request: TransferRequest): Promise<UploadResponse> {
  const { url, path, headers, signal, onProgress } = request;
  const { status, body } = await new File(getFileUri(path)).upload(url, {
    httpMethod: 'PUT',
    // iOS's default background session waits for connectivity instead of failing.
    sessionType: 'foreground',
    headers,
    signal,
    // Native 64-bit counts may arrive as bigint.
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(Number(bytesSent), Number(totalBytes)),
  });
  return { status, body };
}

async function downloadFile(request: TransferRequest): Promise<void> {
  const { url, path, headers, signal, onProgress } = request;
  // Android streams into the destination and leaves a truncated file there on failure.
  const partialUri = getFileUri(`cache/${randomUUID()}.partial`);
  try {
    await File.downloadFileAsync(url, new File(partialUri), {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(Number(bytesWritten), Number(totalBytes)),
    });
    await moveFile(partialUri, path);
  } finally {
    deleteUri(partialUri);
  }
}

export function createFileTransfer(): FileTransfer {
  return { uploadFile, downloadFile };
}
