import type { ByteReader, FilePath, FileStore } from '@/platform';

import type { SettingsStore } from '../settingsStore';
import { fetchResponse } from './fetchResponse';

export interface BrowserFileStore extends FileStore {
  readFile(path: FilePath): Promise<File>;
  writeFile(path: FilePath, blob: Blob): Promise<void>;
}

async function getDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

function splitPath(path: FilePath): { parentPath: string; name: string } {
  const names = path.split('/').filter(Boolean);
  return { parentPath: names.slice(0, -1).join('/'), name: names.at(-1) ?? '' };
}

async function readFile(path: FilePath): Promise<File> {
  const { parentPath, name } = splitPath(path);
  const directory = await getDirectory(parentPath);
  return (await directory.getFileHandle(name)).getFile();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

async function openReader(uri: string): Promise<ByteReader> {
  const blob = await (await fetchResponse(uri)).blob();
  let offset = 0;
  return {
    byteLength: blob.size,
    async read(maxByteLength) {
      const chunk = blob.slice(offset, offset + maxByteLength);
      offset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    async close() {},
  };
}

async function listDirectory(path: FilePath): Promise<string[]> {
  const directory = await getDirectory(path).catch(ignoreNotFound);
  const names: string[] = [];
  for await (const name of directory?.keys() ?? []) {
    names.push(name);
  }
  return names;
}

/** Keeps the app's files in the origin private file system, where they survive a reload. */
export function createBrowserFileStore(settingsStore: SettingsStore): BrowserFileStore {
  const objectUrls = new Map<FilePath, string>();

  function revokeObjectUrls(path: FilePath): void {
    for (const [filePath, objectUrl] of objectUrls) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        URL.revokeObjectURL(objectUrl);
        objectUrls.delete(filePath);
      }
    }
  }

  async function openStream(path: FilePath): Promise<FileSystemWritableFileStream> {
    revokeObjectUrls(path);
    const { parentPath, name } = splitPath(path);
    const directory = await getDirectory(parentPath, true);
    return (await directory.getFileHandle(name, { create: true })).createWritable();
  }

  return {
    readFile,
    openReader,
    listDirectory,
    async writeFile(path, blob) {
      const stream = await openStream(path);
      await stream.write(blob);
      await stream.close();
    },
    async openWriter(path) {
      const stream = await openStream(path);
      return { write: (bytes) => stream.write(new Uint8Array(bytes)), close: () => stream.close() };
    },
    async getDisplayUri(path) {
      const file = await readFile(path).catch(ignoreNotFound);
      // A new file stays empty until its stream closes.
      if (!file || file.size === 0) {
        return null;
      }
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(file);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async deletePath(path) {
      revokeObjectUrls(path);
      const { parentPath, name } = splitPath(path);
      const directory = await getDirectory(parentPath).catch(ignoreNotFound);
      await directory?.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
    },
    getFreeByteCount: async () => settingsStore.getSettings().freeByteCount,
  };
}
