/**
 * A path relative to the app's storage, because the absolute path changes when iOS updates the
 * app. The operating system may empty `cache/` at any time, and iOS backs up `documents/`.
 */
export type FilePath = `${'cache' | 'documents'}/${string}`;

export interface ByteReader {
  readonly byteLength: number;
  /** Returns at most `maxByteLength` bytes, and an empty array at the end of the file. */
  read(maxByteLength: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's own files. */
export interface FileStore {
  /** Opens the result of `PhotoLibrary.getOriginalUri` read-only. */
  openReader(uri: string): Promise<ByteReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(path: FilePath): Promise<ByteWriter>;
  /** Returns a source URI for expo-image, or null when the file does not exist. */
  getDisplayUri(path: FilePath): Promise<string | null>;
  /** Returns the names of the entries, or none when the directory does not exist. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: FilePath): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
