import { getAiPreviewPath, type AiRun } from '@shortroll/contract';

import type { CloudBatch } from '@/database/cloudBatchRepository';
import { listPhotosById } from '@/database/photoRepository';

import { rejectOnAbort, waitForDelay } from '../tasks/abortSignals';
import type { RunContext, RunProgress } from '../hints/runTracker';
import { createPreviewUploader } from '../previews/previewUploader';
import { createRemainingTimeEstimator } from '../tasks/remainingTime';
import { submitBatch } from './batchSubmission';
import type { CloudContext } from './cloudContext';
import { selectConsentedUploads } from './cloudPlan';

interface BatchContext extends RunContext {
  /** The photos of the whole analysis. */
  totalCount: number;
  /** The photos of the batches after this one. */
  queuedCount: number;
}

/** Continues a batch from the state that the server reports, and returns its ended run. */
export type RunBatch = (batch: CloudBatch, batchContext: BatchContext) => Promise<AiRun>;

const INITIAL_POLL_DELAY_MS = 200;
const MAX_POLL_DELAY_MS = 3000;

/** The returned function takes the number of the batch's photos that `phase` has yet to process. */
function createPhaseReporter(
  phase: RunProgress['phase'],
  { totalCount, queuedCount, reportProgress }: BatchContext,
  getTime: () => number,
): (unprocessedCount: number) => void {
  const estimateRemainingTime = createRemainingTimeEstimator(getTime);
  return (unprocessedCount) => {
    const remainingCount = unprocessedCount + queuedCount;
    const remainingMs = estimateRemainingTime(remainingCount);
    reportProgress({ phase, processedCount: totalCount - remainingCount, totalCount, remainingMs });
  };
}

export function createBatchRunner(context: CloudContext): RunBatch {
  const { aiApi, apiClient, database, pro, getTime } = context;
  const previewUploader = createPreviewUploader(context, 'cache/ai-uploads');

  /** Afterwards the server fails and refunds every photo that still has no preview. */
  async function uploadPreviews(
    runId: string,
    photoIds: readonly string[],
    batchContext: BatchContext,
  ): Promise<AiRun> {
    const { signal } = batchContext;
    const reportUnprocessedCount = createPhaseReporter('uploading', batchContext, getTime);
    const photos = await listPhotosById(database, photoIds);
    let unprocessedCount = photos.length;
    reportUnprocessedCount(unprocessedCount);
    const upload = pro.runWithToken((token) =>
      previewUploader.uploadPreviews({
        photos,
        token,
        signal,
        getUploadUrl: (photoId) => apiClient.getUrl(getAiPreviewPath(runId, photoId)),
        onPhotoProcessed() {
          unprocessedCount -= 1;
          reportUnprocessedCount(unprocessedCount);
        },
      }),
    );
    // A stop must not wait for a decode that is still downloading an iCloud original.
    await rejectOnAbort(upload, signal);
    return aiApi.finishUploads(runId);
  }

  async function pollUntilEnded(initialRun: AiRun, batchContext: BatchContext): Promise<AiRun> {
    const reportUnprocessedCount = createPhaseReporter('analyzing', batchContext, getTime);
    let run = initialRun;
    let delayMs = INITIAL_POLL_DELAY_MS;
    while (run.status === 'running') {
      reportUnprocessedCount(run.photoCount - run.measuredCount - run.failedPhotoIds.length);
      await waitForDelay(delayMs, batchContext.signal);
      run = await aiApi.fetchRun(run.runId, batchContext.signal);
      delayMs = Math.min(2 * delayMs, MAX_POLL_DELAY_MS);
    }
    return run;
  }

  return async (batch, batchContext) => {
    // Submitting again would recreate, and charge for, a run that the server has deleted.
    let run = batch.isSubmitted
      ? await aiApi.fetchRun(batch.id, batchContext.signal)
      : await submitBatch(context, batchContext.projectId, batch);
    if (run.missingPhotoIds.length > 0) {
      // The server also lacks the previews of a share that has closed since the consent.
      const photoIds = selectConsentedUploads(batch, run.missingPhotoIds);
      run = await uploadPreviews(run.runId, photoIds, batchContext);
    }
    return pollUntilEnded(run, batchContext);
  };
}
