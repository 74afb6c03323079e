import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { MeasuredPhoto } from '@shortroll/analysis';

import { readCaptureTime } from '../../dev/photoLibrary/readCaptureTime';
import type { Engine } from './engines';

const PHOTO_FILENAME_PATTERN = /^[^.].*\.(avif|bmp|dng|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;

export async function listPhotoFilenames(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && PHOTO_FILENAME_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort();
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
