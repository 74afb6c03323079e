import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { CACHE_DIRECTORY } from '../paths';

const THUMBNAIL_DIRECTORY = path.join(CACHE_DIRECTORY, 'thumbnails');
const THUMBNAIL_SHORT_EDGE = 400;

/** Returns the path of a JPEG thumbnail. Rejects when `filePath` cannot be decoded. */
export async function ensureThumbnail(filePath: string): Promise<string> {
  const { mtimeMs, size } = await stat(filePath);
  const cacheKey = createHash('sha256').update(`${filePath}:${mtimeMs}:${size}`).digest('hex');
  const thumbnailPath = path.join(THUMBNAIL_DIRECTORY, `${cacheKey}.jpg`);
  if (existsSync(thumbnailPath)) {
    return thumbnailPath;
  }
  const thumbnail = await sharp(filePath)
    .autoOrient()
    .resize(THUMBNAIL_SHORT_EDGE, THUMBNAIL_SHORT_EDGE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 82 })
    .toBuffer();
  // Concurrent test runs share the cache, so a file appears under its final name only when complete.
  const temporaryPath = `${thumbnailPath}.${randomUUID()}`;
  await mkdir(THUMBNAIL_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, thumbnail);
  await rename(temporaryPath, thumbnailPath);
  return thumbnailPath;
}
