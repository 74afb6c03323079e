import type { AiRun } from '@shortroll/contract';

import type { AiApi } from '@/api/aiApi';
import { deleteCloudBatch, listQueuedCancellations } from '@/database/cloudBatchRepository';

import { isRetryableError } from '../sync/retryPolicy';
import { saveEndedBatch } from './batchResults';
import type { CloudContext } from './cloudContext';

/** Returns null when the server refuses, as it does for a batch that was never submitted. */
async function cancelServerRun(aiApi: AiApi, runId: string): Promise<AiRun | null> {
  try {
    return await aiApi.cancelRun(runId);
  } catch (error) {
    if (isRetryableError(error)) {
      throw error;
    }
    return null;
  }
}

/** Stores what each run has measured, because the server does not refund those photos. */
export async function sendQueuedCancellations(context: CloudContext): Promise<void> {
  const { aiApi, database } = context;
  for (const { batchId, projectId } of await listQueuedCancellations(database)) {
    const run = await cancelServerRun(aiApi, batchId);
    if (run && projectId !== null) {
      await saveEndedBatch(context, projectId, run);
    } else {
      await database.runTransaction((transaction) => deleteCloudBatch(transaction, batchId));
    }
  }
}
