// The state transitions of a run. Each function requires the run's row lock.
import type { CloudMeasurements } from '@shortroll/analysis';

import type { Transaction } from '../database/database';
import { getPreviewKey } from '../previews/previewKeys';
import { enqueueFileDeletion } from '../storage/fileDeletion';
import type { RunPhotoRow, RunRow } from './aiTables';
import { refundQuota } from './quotaRepository';
import { countRunPhotos, listRunPhotos, updateRunPhotos } from './runPhotoRepository';
import { updateRun } from './runRepository';

const UNFINISHED_STATUSES: RunPhotoRow['status'][] = ['missing', 'queued'];

export type PhotoOutcome =
  { status: 'measured'; measurements: CloudMeasurements } | { status: 'failed' };

function listOwnFileKeys({ previewId, shareId }: RunPhotoRow): string[] {
  return previewId !== null && shareId === null ? [getPreviewKey(previewId, 'preview')] : [];
}

/** Stores `outcome` for unfinished `photos`, deletes their uploaded previews and refunds failures. */
async function storeOutcome(
  transaction: Transaction,
  run: RunRow,
  photos: RunPhotoRow[],
  outcome: PhotoOutcome,
): Promise<void> {
  const photoIds = photos.map((photo) => photo.photoId);
  await updateRunPhotos(transaction, run.id, photoIds, { ...outcome, previewId: null });
  await enqueueFileDeletion(transaction, photos.flatMap(listOwnFileKeys));
  if (outcome.status === 'failed') {
    await refundQuota(transaction, run, photos.length);
  }
}

/** Completes the run if `photos` were its last unfinished ones. */
export async function finishPhotos(
  transaction: Transaction,
  run: RunRow,
  { photos, outcome }: { photos: RunPhotoRow[]; outcome: PhotoOutcome },
  currentTime: Date,
): Promise<void> {
  if (photos.length === 0) {
    return;
  }
  await storeOutcome(transaction, run, photos, outcome);
  const unfinishedCount = await countRunPhotos(transaction, run.id, UNFINISHED_STATUSES);
  const status = unfinishedCount === 0 ? 'completed' : 'running';
  await updateRun(transaction, run.id, { status, lastActivityAt: currentTime });
}

/** Leaves a run that has ended unchanged. */
export async function cancelRun(
  transaction: Transaction,
  run: RunRow,
  currentTime: Date,
): Promise<void> {
  if (run.status !== 'running') {
    return;
  }
  const photos = await listRunPhotos(transaction, run.id, UNFINISHED_STATUSES);
  await storeOutcome(transaction, run, photos, { status: 'failed' });
  await updateRun(transaction, run.id, { status: 'cancelled', lastActivityAt: currentTime });
}
