import type { FileStore, LibraryPermission } from '@/platform';

import type { ExportFormat } from './exportJob';

/** Left free, so that the database and the operating system can still write. */
const RESERVED_BYTE_COUNT = 100_000_000;

export type AccessProblem = 'permission_denied' | 'full_access_required';

export class LibraryAccessError extends Error {
  override readonly name = 'LibraryAccessError';
  readonly problem: AccessProblem;

  constructor(problem: AccessProblem) {
    super(`Cannot export from the photo library: ${problem}`);
    this.problem = problem;
  }
}

export class OutOfSpaceError extends Error {
  override readonly name = 'OutOfSpaceError';
  /** Null when the size of the output is unknown. */
  readonly requiredByteCount: number | null;

  constructor(freeByteCount: number, requiredByteCount: number | null) {
    super(`freeByteCount ${freeByteCount} is too low for requiredByteCount ${requiredByteCount}`);
    this.requiredByteCount = requiredByteCount;
  }
}

export function findAccessProblem(
  format: ExportFormat,
  permission: LibraryPermission,
): AccessProblem | null {
  if (format === 'csv' || permission === 'granted') {
    return null;
  }
  if (permission === 'limited') {
    return format === 'album' ? 'full_access_required' : null;
  }
  return 'permission_denied';
}

export async function assertFreeSpace(
  fileStore: Pick<FileStore, 'getFreeByteCount'>,
  outputByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  const requiredByteCount = outputByteCount + RESERVED_BYTE_COUNT;
  if (freeByteCount < requiredByteCount) {
    throw new OutOfSpaceError(freeByteCount, requiredByteCount);
  }
}

/** Call it after a failed write, because the native errors have no code for a full disk. */
export async function assertDiskNotFull(fileStore: FileStore): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < RESERVED_BYTE_COUNT) {
    throw new OutOfSpaceError(freeByteCount, null);
  }
}
