import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteReader, ByteWriter, FilePath, FileStore } from '@/platform';

import { createParentDirectory, deleteUri, getFileUri } from './filePaths';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function openReader(uri: string): Promise<ByteReader> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    byteLength: handle.size ?? 0,
    async read(maxByteLength) {
      // `readBytes` is synchronous, so a read loop would otherwise block touches and rendering.
      await yieldToEventLoop();
      return handle.readBytes(maxByteLength);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path: FilePath): Promise<ByteWriter> {
  createParentDirectory(path);
  const file = new File(getFileUri(path));
  // iOS opens only existing files.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createFileStore(): FileStore {
  return {
    openReader,
    openWriter,
    async getDisplayUri(path) {
      const uri = getFileUri(path);
      return new File(uri).exists ? uri : null;
    },
    async listDirectory(path) {
      const directory = new Directory(getFileUri(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    deletePath: async (path) => deleteUri(getFileUri(path)),
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
