import { MAX_AI_PHOTOS_PER_RUN, type AiRun } from '@shortroll/contract';

import { hasErrorCode } from '@/api/apiError';
import { insertAnalysisRun } from '@/database/analysisRunRepository';
import {
  deleteCloudBatch,
  insertCloudBatch,
  listCloudBatches,
  queueBatchCancellations,
} from '@/database/cloudBatchRepository';
import type { PhotoAnalysis } from '@/database/photoAnalysisRepository';
import { listPhotosById } from '@/database/photoRepository';

import { loadAnalysisOverview } from '../hints/analysisOverview';
import { saveAnalyses, type RunSummary } from '../hints/hintService';
import { CAUSE_BY_ASSET_PROBLEM } from '../hints/notCheckedCauses';
import type { RunContext } from '../hints/runTracker';
import { diagnoseAsset } from '../review/assetDiagnosis';
import { createBatchRunner } from './batchRunner';
import type { CloudContext } from './cloudContext';

/** The steps of one project's cloud analysis. Its batches are in SQLite until they have ended. */
interface CloudRunSteps {
  enqueueBatches(projectId: string, photoIds: readonly string[]): Promise<void>;
  executeRun(runContext: RunContext): Promise<RunSummary>;
  /** Keeps what the server has measured, if it is reachable, and queues the other cancellations. */
  cancelRun(projectId: string): Promise<void>;
}

export function createCloudRunSteps(context: CloudContext): CloudRunSteps {
  const { aiApi, database, hints, platform } = context;
  const runBatch = createBatchRunner(context);

  async function diagnoseFailedPhotos(photoIds: readonly string[]): Promise<PhotoAnalysis[]> {
    const analyses: PhotoAnalysis[] = [];
    for (const { id, assetId } of await listPhotosById(database, photoIds)) {
      const problem = await diagnoseAsset(platform.photoLibrary, assetId);
      analyses.push({ photoId: id, notCheckedCause: CAUSE_BY_ASSET_PROBLEM[problem] });
    }
    return analyses;
  }

  async function saveEndedBatch(projectId: string, run: AiRun): Promise<void> {
    // A cancelled run also lists the photos that it never attempted as failed.
    const failures =
      run.status === 'completed' ? await diagnoseFailedPhotos(run.failedPhotoIds) : [];
    const successes = run.hints.map(({ photoId, measurements }) => ({ photoId, measurements }));
    await database.runTransaction(async (transaction) => {
      await saveAnalyses(transaction, { projectId, source: 'cloud' }, [...successes, ...failures]);
      await deleteCloudBatch(transaction, run.runId);
    });
  }

  /** Returns early when the server has cancelled a batch, as it does after a day of inactivity. */
  async function runBatches(runContext: RunContext): Promise<void> {
    const { projectId } = runContext;
    const batches = await listCloudBatches(database, projectId);
    const { coverage } = await loadAnalysisOverview(database, projectId);
    let queuedCount = batches.flatMap((batch) => batch.photoIds).length;
    const totalCount = coverage.cloud.measuredCount + queuedCount;
    for (const batch of batches) {
      queuedCount -= batch.photoIds.length;
      const run = await runBatch(batch, { ...runContext, totalCount, queuedCount });
      await saveEndedBatch(projectId, run);
      if (run.status === 'cancelled') {
        return;
      }
      await hints.updateHints(projectId);
    }
  }

  async function endRun(projectId: string): Promise<RunSummary> {
    await database.runTransaction((transaction) => queueBatchCancellations(transaction, projectId));
    return hints.endRun({ projectId, source: 'cloud' });
  }

  return {
    enqueueBatches: (projectId, photoIds) =>
      database.runTransaction(async (transaction) => {
        await insertAnalysisRun(transaction, { projectId, source: 'cloud' });
        for (let index = 0; index < photoIds.length; index += MAX_AI_PHOTOS_PER_RUN) {
          await insertCloudBatch(transaction, projectId, {
            id: platform.createUuid(),
            photoIds: photoIds.slice(index, index + MAX_AI_PHOTOS_PER_RUN),
          });
        }
      }),

    async executeRun(runContext) {
      try {
        await runBatches(runContext);
      } catch (error) {
        // `not_found` means that the server has deleted the run, which ends the analysis.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
      return endRun(runContext.projectId);
    },

    async cancelRun(projectId) {
      const [currentBatch] = await listCloudBatches(database, projectId);
      const run = currentBatch && (await aiApi.cancelRun(currentBatch.id).catch(() => null));
      if (run) {
        await saveEndedBatch(projectId, run);
      }
      await endRun(projectId);
    },
  };
}
