import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { MeasuredPhoto } from '@shortroll/analysis';
import exifr from 'exifr';

import type { Engine } from './engines';

const PHOTO_FILENAME_PATTERN = /^[^.].*\.(avif|bmp|dng|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;

export async function listPhotoFilenames(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && PHOTO_FILENAME_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort();
}

async function readCaptureTime(encodedImage: Uint8Array): Promise<number | null> {
  // exifr rejects formats that it cannot parse, such as GIF.
  const tags = await exifr.parse(encodedImage, ['DateTimeOriginal']).catch(() => undefined);
  const takenAt: unknown = tags?.DateTimeOriginal;
  return takenAt instanceof Date ? takenAt.getTime() : null;
}

/** The `photoId` of the result is `filename`. Rejects if the file is unreadable. */
export async function measurePhotoFile(
  engine: Engine,
  directory: string,
  filename: string,
): Promise<MeasuredPhoto> {
  const encodedImage = await readFile(join(directory, filename));
  return {
    photoId: filename,
    measurements: await engine.measurePhoto(encodedImage),
    takenAt: await readCaptureTime(encodedImage),
  };
}
