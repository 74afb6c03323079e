import type { ByteReader, FileStore, PhotoLibrary } from '@/platform';

import { rejectOnAbort, throwIfAborted } from '../../tasks/abortSignals';
import type { ExportJob, ExportPhoto, Omission, OmissionReason } from '../exportJob';
import { createEntryNameAllocator } from '../filenames';
import { estimateZipByteCount, MAX_PART_BYTE_COUNT } from './zipParts';
import type { ChunkListener } from './zipWriter';

const READ_CHUNK_BYTE_COUNT = 1024 * 1024;

export interface ZipPlatform {
  fileStore: Pick<FileStore, 'openReader' | 'openWriter' | 'getFreeByteCount'>;
  photoLibrary: Pick<PhotoLibrary, 'getPermission' | 'getAvailability' | 'getOriginalUri'>;
}

export interface Original {
  photo: ExportPhoto;
  entryName: string;
  byteCount: number;
}

async function openOriginal(
  { fileStore, photoLibrary }: ZipPlatform,
  { assetId }: ExportPhoto,
  signal: AbortSignal,
): Promise<ByteReader> {
  // An iCloud download cannot be cancelled, so a cancellation does not wait for it.
  return fileStore.openReader(await rejectOnAbort(photoLibrary.getOriginalUri(assetId), signal));
}

/** Returns 0 when the original cannot be opened. */
async function measureOriginal(
  platform: ZipPlatform,
  photo: ExportPhoto,
  signal: AbortSignal,
): Promise<number> {
  try {
    const reader = await openOriginal(platform, photo, signal);
    await reader.close();
    return reader.byteLength;
  } catch {
    throwIfAborted(signal);
    return 0;
  }
}

/** Call it for a photo whose original failed to open or to read. */
export async function findOmissionReason(
  { photoLibrary }: ZipPlatform,
  { assetId }: ExportPhoto,
): Promise<OmissionReason> {
  const availability = await photoLibrary.getAvailability(assetId);
  if (availability === 'missing' && (await photoLibrary.getPermission()) !== 'granted') {
    return 'not_allowed';
  }
  return availability === 'local' ? 'unreadable' : availability;
}

/** Opens each original once, which downloads it from iCloud if necessary, to get its size. */
export async function inspectOriginals(
  platform: ZipPlatform,
  { photos, signal, onProgress }: ExportJob,
): Promise<{ originals: Original[]; omissions: Omission[] }> {
  const allocateEntryName = createEntryNameAllocator();
  const originals: Original[] = [];
  const omissions: Omission[] = [];
  for (const [processedCount, photo] of photos.entries()) {
    onProgress({ phase: 'checking', processedCount, totalCount: photos.length });
    const byteCount = await measureOriginal(platform, photo, signal);
    if (byteCount === 0) {
      omissions.push({ photo, reason: await findOmissionReason(platform, photo) });
    } else if (estimateZipByteCount([{ byteCount }]) > MAX_PART_BYTE_COUNT) {
      omissions.push({ photo, reason: 'too_large' });
    } else {
      originals.push({ photo, byteCount, entryName: allocateEntryName(photo.filename) });
    }
  }
  return { originals, omissions };
}

/** Rejects unless it reads exactly `byteCount` bytes. */
export async function readOriginal(
  platform: ZipPlatform,
  { photo, byteCount }: Original,
  { signal, onChunk }: { signal: AbortSignal; onChunk: ChunkListener },
): Promise<void> {
  const reader = await openOriginal(platform, photo, signal);
  let readByteCount = 0;
  try {
    let chunk = await reader.read(READ_CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      throwIfAborted(signal);
      readByteCount += chunk.length;
      onChunk(chunk);
      chunk = await reader.read(READ_CHUNK_BYTE_COUNT);
    }
  } finally {
    await reader.close();
  }
  if (readByteCount !== byteCount) {
    throw new Error(
      `Expected ${byteCount} bytes of assetId ${photo.assetId}, read ${readByteCount}`,
    );
  }
}
