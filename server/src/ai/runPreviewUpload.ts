import { randomUUID } from 'node:crypto';

import type { Queryable } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { encodePreview } from '../previews/previewImage';
import { getPreviewKey } from '../previews/previewKeys';
import { enqueueFileDeletion } from '../storage/fileDeletion';
import { storeFiles } from '../storage/storeFiles';
import { enqueueAnalysisJobs } from './photoQueue';
import { getOwnRun, lockOwnRun, type RunReference } from './runAccess';
import { findRunPhoto, updateRunPhotos } from './runPhotoRepository';
import { updateRun } from './runRepository';

/** Returns false for a repeated upload, and throws if the photo can never receive a preview. */
async function needsPreview(database: Queryable, runId: string, photoId: string): Promise<boolean> {
  const photo = await findRunPhoto(database, runId, photoId);
  if (!photo) {
    throw new HttpError('not_found', `photoId ${photoId} is not in the run`);
  }
  if (photo.status === 'failed') {
    throw new HttpError('conflict', `photoId ${photoId} has failed or was cancelled`);
  }
  return photo.status === 'missing';
}

export async function uploadRunPreview(
  dependencies: ServerDependencies,
  reference: RunReference,
  photoId: string,
  upload: Buffer,
): Promise<void> {
  const { database, getCurrentTime } = dependencies;
  const { id: runId } = await getOwnRun(database, reference);
  if (!(await needsPreview(database, runId, photoId))) {
    return;
  }
  const { contents } = await encodePreview(upload);
  const previewId = randomUUID();
  const key = getPreviewKey(previewId, 'preview');
  await storeFiles(dependencies, [{ key, contents }], async (transaction) => {
    // Check again under the lock, because a cancel or a parallel upload may have committed.
    await lockOwnRun(transaction, reference);
    if (!(await needsPreview(transaction, runId, photoId))) {
      await enqueueFileDeletion(transaction, [key]);
      return;
    }
    await updateRunPhotos(transaction, runId, [photoId], { status: 'queued', previewId });
    await updateRun(transaction, runId, { lastActivityAt: getCurrentTime() });
    await enqueueAnalysisJobs(transaction, 1);
  });
}
