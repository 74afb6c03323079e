import { readdir } from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';
import sharp from 'sharp';

import type { LibraryAsset } from '@/platform';

import { readCaptureTime } from './readCaptureTime';

const IMAGE_EXTENSION_PATTERN = /\.(avif|bmp|gif|hei[cf]|jpe?g|png|tiff?|webp)$/i;
const MAX_OPEN_FILE_COUNT = 16;

/** An undecodable file is listed with a size of 0, as a phone's library lists it. */
async function readAsset(photoDirectory: string, filePath: string): Promise<LibraryAsset> {
  const metadata = await sharp(filePath)
    .metadata()
    .catch(() => null);
  return {
    id: path.relative(photoDirectory, filePath).replaceAll(path.sep, '/'),
    filename: path.basename(filePath),
    takenAt: await readCaptureTime(filePath),
    width: metadata?.autoOrient.width ?? 0,
    height: metadata?.autoOrient.height ?? 0,
  };
}

/** Returns one asset for each image file in `photoDirectory` and its subdirectories. */
export async function scanPhotoDirectory(photoDirectory: string): Promise<LibraryAsset[]> {
  const entries = await readdir(photoDirectory, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .filter((entry) => IMAGE_EXTENSION_PATTERN.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name));
  const limitConcurrency = pLimit(MAX_OPEN_FILE_COUNT);
  return Promise.all(
    filePaths.map((filePath) => limitConcurrency(() => readAsset(photoDirectory, filePath))),
  );
}
