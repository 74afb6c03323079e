import type { AiQuota, AiRun } from '@shortroll/contract';

import { hasErrorCode } from '@/api/apiError';
import { markBatchSubmitted, type CloudBatch } from '@/database/cloudBatchRepository';

import type { CloudContext } from './cloudContext';
import { findReusableShareId } from './cloudPlan';

/** Another project or phone has used the quota since the host's consent. */
export class QuotaExceededError extends Error {
  override readonly name = 'QuotaExceededError';
  readonly quota: AiQuota;

  constructor(photoCount: number, quota: AiQuota) {
    super(`photoCount ${photoCount} exceeds remainingCount ${quota.remainingCount}`);
    this.quota = quota;
  }
}

async function createServerRun(
  context: CloudContext,
  projectId: string,
  batch: CloudBatch,
): Promise<AiRun> {
  const { aiApi, session } = context;
  const request = { runId: batch.id, photoIds: batch.photoIds };
  const shareId = await findReusableShareId(context, projectId);
  if (shareId === null) {
    return aiApi.createRun(request);
  }
  try {
    return await session.runWithToken((sessionToken) =>
      aiApi.createRun({ ...request, shareId, sessionToken }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return aiApi.createRun(request);
    }
    throw error;
  }
}

/** Safe to repeat: the server reserves quota once for each batch id. */
export async function submitBatch(
  context: CloudContext,
  projectId: string,
  batch: CloudBatch,
): Promise<AiRun> {
  try {
    const serverRun = await createServerRun(context, projectId, batch);
    await context.database.runTransaction((transaction) =>
      markBatchSubmitted(transaction, batch.id),
    );
    return serverRun;
  } catch (error) {
    throw hasErrorCode(error, 'ai_quota_exceeded')
      ? new QuotaExceededError(batch.photoIds.length, await context.aiApi.fetchQuota())
      : error;
  }
}
