import type { FileTransfer, TransferRequest, UploadResponse } from '@/platform';

import { fetchResponse } from './fetchResponse';
import type { BrowserFileStore } from './fileStore';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function uploadBlob(
  blob: Blob,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal.addEventListener('abort', abortRequest);
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded, total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`Upload to ${url} failed with a network error`));
    request.onabort = () => reject(new Error(`Upload to ${url} was aborted`));
    request.onloadend = () => signal.removeEventListener('abort', abortRequest);
    request.send(blob);
  });
}

export function createBrowserFileTransfer(fileStore: BrowserFileStore): FileTransfer {
  return {
    uploadFile: async (request) => uploadBlob(await fileStore.readFile(request.path), request),
    async downloadFile({ url, path, headers, signal, onProgress }) {
      const response = await fetchResponse(url, { headers, signal, cache: 'no-store' });
      const blob = await response.blob();
      await fileStore.writeFile(path, blob);
      onProgress?.(blob.size, blob.size);
    },
  };
}
