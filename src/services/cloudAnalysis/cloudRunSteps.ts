import { MAX_AI_PHOTOS_PER_RUN } from '@shortroll/contract';

import { hasErrorCode } from '@/api/apiError';
import { insertAnalysisRun } from '@/database/analysisRunRepository';
import {
  insertCloudBatch,
  listCloudBatches,
  queueBatchCancellations,
} from '@/database/cloudBatchRepository';

import { loadAnalysisOverview } from '../hints/analysisOverview';
import type { RunSummary } from '../hints/hintService';
import type { RunContext } from '../hints/runTracker';
import { diagnoseFailedPhotos, saveEndedBatch } from './batchResults';
import { createBatchRunner } from './batchRunner';
import type { CloudContext } from './cloudContext';
import { selectConsentedUploads, type CloudPlan } from './cloudPlan';

/** The steps of one project's cloud analysis. Its batches are in SQLite until they have ended. */
interface CloudRunSteps {
  enqueueBatches(projectId: string, plan: CloudPlan): Promise<void>;
  executeRun(runContext: RunContext): Promise<RunSummary>;
  /** Also cancels the batches that have not ended. */
  endRun(projectId: string): Promise<RunSummary>;
}

/** `flushCancellations` must not reject, so that a run can end offline. */
export function createCloudRunSteps(
  context: CloudContext,
  flushCancellations: () => Promise<void>,
): CloudRunSteps {
  const { database, hints, platform } = context;
  const runBatch = createBatchRunner(context);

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
      const failures = await diagnoseFailedPhotos(context, batch, run);
      await saveEndedBatch(context, projectId, run, failures);
      if (run.status === 'cancelled') {
        return;
      }
    }
  }

  async function endRun(projectId: string): Promise<RunSummary> {
    // Commit before any request, so that a restart cannot resume the uploads of a stopped run.
    await database.runTransaction((transaction) => queueBatchCancellations(transaction, projectId));
    await flushCancellations();
    return hints.endRun({ projectId, source: 'cloud' });
  }

  return {
    endRun,

    enqueueBatches: (projectId, plan) =>
      database.runTransaction(async (transaction) => {
        await insertAnalysisRun(transaction, { projectId, source: 'cloud' });
        for (let index = 0; index < plan.photoIds.length; index += MAX_AI_PHOTOS_PER_RUN) {
          const photoIds = plan.photoIds.slice(index, index + MAX_AI_PHOTOS_PER_RUN);
          await insertCloudBatch(transaction, projectId, {
            id: platform.createUuid(),
            photoIds,
            uploadPhotoIds: selectConsentedUploads(plan, photoIds),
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
  };
}
