import type { AiRun } from '@shortroll/contract';

import { deleteCloudBatch, type CloudBatch } from '@/database/cloudBatchRepository';
import type { PhotoAnalysis } from '@/database/photoAnalysisRepository';
import { listPhotosById } from '@/database/photoRepository';

import { saveAnalyses } from '../hints/hintService';
import { CAUSE_BY_ASSET_PROBLEM } from '../hints/notCheckedCauses';
import { diagnoseAsset } from '../review/assetDiagnosis';
import type { CloudContext } from './cloudContext';
import { selectConsentedUploads } from './cloudPlan';

/**
 * Omits the photos of a cancelled run, and those whose preview a share was to supply. Their failure
 * says nothing about the original, so they stay pending.
 */
export async function diagnoseFailedPhotos(
  { database, platform }: CloudContext,
  batch: CloudBatch,
  run: AiRun,
): Promise<PhotoAnalysis[]> {
  if (run.status === 'cancelled') {
    return [];
  }
  const photos = await listPhotosById(database, selectConsentedUploads(batch, run.failedPhotoIds));
  const analyses: PhotoAnalysis[] = [];
  for (const { id, assetId } of photos) {
    const problem = await diagnoseAsset(platform.photoLibrary, assetId);
    analyses.push({ photoId: id, notCheckedCause: CAUSE_BY_ASSET_PROBLEM[problem] });
  }
  return analyses;
}

/** Stores the measurements of `run` and `failures`, deletes its batch and updates the hints. */
export async function saveEndedBatch(
  { database, hints }: CloudContext,
  projectId: string,
  run: AiRun,
  failures: readonly PhotoAnalysis[] = [],
): Promise<void> {
  const successes = run.hints.map(({ photoId, measurements }) => ({ photoId, measurements }));
  await database.runTransaction(async (transaction) => {
    await saveAnalyses(transaction, { projectId, source: 'cloud' }, [...successes, ...failures]);
    await deleteCloudBatch(transaction, run.runId);
  });
  await hints.updateHints(projectId);
}
