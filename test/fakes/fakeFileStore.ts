import type { FileStore } from '@/platform';

export interface FakeFileStore extends FileStore {
  /** Keyed by `FilePath`, or by URI for originals. */
  files: Map<string, Uint8Array>;
  readFile(path: string): Uint8Array;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  function readFile(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  }

  function listDescendants(path: string) {
    return [...files.keys()].filter((key) => key.startsWith(`${path}/`));
  }

  return {
    files,
    readFile,
    async openReader(uri) {
      const bytes = readFile(uri);
      let offset = 0;
      return {
        byteLength: bytes.length,
        async read(maxByteLength) {
          const chunk = bytes.slice(offset, offset + maxByteLength);
          offset += chunk.length;
          return chunk;
        },
        close: async () => {},
      };
    },
    async openWriter(path) {
      files.set(path, new Uint8Array());
      return {
        write: async (bytes) => void files.set(path, Buffer.concat([readFile(path), bytes])),
        close: async () => {},
      };
    },
    getDisplayUri: async (path) => (files.has(path) ? `file:///${path}` : null),
    async listDirectory(path) {
      const names = listDescendants(path).map((key) => key.slice(path.length + 1).split('/')[0]);
      return [...new Set(names)];
    },
    async deletePath(path) {
      [path, ...listDescendants(path)].forEach((key) => files.delete(key));
    },
    getFreeByteCount: async () => 64_000_000_000,
  };
}
