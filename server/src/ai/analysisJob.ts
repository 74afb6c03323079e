import { runInTransaction, type Database } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { findManifestPhoto } from '../photos/photoRepository';
import { getPreviewKey } from '../previews/previewKeys';
import type { RunPhotoRow } from './aiTables';
import { leaseNextPhoto } from './photoQueue';
import { findRunPhoto } from './runPhotoRepository';
import { lockRun } from './runRepository';
import { finishPhotos, type PhotoOutcome } from './runTransitions';

const MAX_ATTEMPTS = 3;

/** Returns null when the share that owned the preview has deleted it. */
async function findPreviewId(
  database: Database,
  { shareId, photoId, previewId }: RunPhotoRow,
): Promise<string | null> {
  if (shareId === null) {
    return previewId;
  }
  const sharedPhoto = await findManifestPhoto(database, shareId, photoId);
  return sharedPhoto?.previewId === previewId ? previewId : null;
}

/** Rejects when the database or the storage fails, which leaves the photo for another attempt. */
async function analyzePhoto(
  { database, storage, photoAnalyzer, logger }: ServerDependencies,
  photo: RunPhotoRow,
): Promise<PhotoOutcome> {
  const previewId = await findPreviewId(database, photo);
  if (previewId === null || photo.attemptCount > MAX_ATTEMPTS) {
    return { status: 'failed' };
  }
  const jpeg = await storage.readFile(getPreviewKey(previewId, 'preview'));
  try {
    return { status: 'measured', measurements: await photoAnalyzer.measurePhoto(jpeg) };
  } catch (error) {
    logger.warn({ err: error, runId: photo.runId, photoId: photo.photoId }, 'Analysis failed');
    return { status: 'failed' };
  }
}

function recordOutcome(
  { database, getCurrentTime }: ServerDependencies,
  { runId, photoId }: RunPhotoRow,
  outcome: PhotoOutcome,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const run = await lockRun(transaction, runId);
    const photo = await findRunPhoto(transaction, runId, photoId);
    // A cancel, a deletion or a later attempt may have finished the photo during the analysis.
    if (run && photo?.status === 'queued') {
      await finishPhotos(transaction, run, { photos: [photo], outcome }, getCurrentTime());
    }
  });
}

export async function analyzeNextPhoto(dependencies: ServerDependencies): Promise<void> {
  const photo = await leaseNextPhoto(dependencies.database);
  if (photo) {
    await recordOutcome(dependencies, photo, await analyzePhoto(dependencies, photo));
  }
}
