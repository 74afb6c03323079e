import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY } from '../../paths';
import { listSamplePhotos } from './samplePhotos';
import { writeSamplePhoto } from './writeSamplePhoto';

/** Increment after changing a scene or the list of photos, so that existing caches are replaced. */
const SAMPLE_VERSION = 2;

/** Generates the sample library unless it is cached, and returns its directory. */
export async function ensureSamplePhotos(): Promise<string> {
  const outputDirectory = path.join(CACHE_DIRECTORY, `sample-photos-v${SAMPLE_VERSION}`);
  if (existsSync(outputDirectory)) {
    return outputDirectory;
  }
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${outputDirectory}-`);
  try {
    await Promise.all(
      listSamplePhotos().map((photo) => writeSamplePhoto(photo, temporaryDirectory)),
    );
    // A concurrent run may have finished first.
    if (!existsSync(outputDirectory)) {
      await rename(temporaryDirectory, outputDirectory);
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return outputDirectory;
}
