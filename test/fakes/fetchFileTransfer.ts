import type { FileTransfer } from '@/platform';

import type { FakeFileStore } from './fakeFileStore';

/** Moves the files of `fileStore` over real HTTP. */
export function createFetchFileTransfer(fileStore: FakeFileStore): FileTransfer {
  return {
    async uploadFile({ url, path, headers, signal, onProgress }) {
      const body = fileStore.readFile(path);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      onProgress?.(body.length, body.length);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, path, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`Download failed with status ${response.status}`);
      }
      fileStore.files.set(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
