import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath } from '@/platform';

function buildUri([rootName, ...segments]: string[]): string {
  const root = rootName === 'cache' ? Paths.cache : Paths.document;
  // `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's URI parser rejects them.
  return [root.uri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

export function getFileUri(path: FilePath): string {
  return buildUri(path.split('/'));
}

export function createParentDirectory(path: FilePath): void {
  const parentUri = buildUri(path.split('/').slice(0, -1));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
}

/** Replaces any file at `path`. */
export async function moveFile(sourceUri: string, path: FilePath): Promise<void> {
  createParentDirectory(path);
  await new File(sourceUri).move(new File(getFileUri(path)), { overwrite: true });
}

/** Deletes a file or a directory tree. The native `delete` throws when `uri` does not exist. */
export function deleteUri(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  }
}
