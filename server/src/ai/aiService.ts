import { randomUUID } from 'node:crypto';

import {
  MAX_AI_PHOTOS_PER_DAY,
  type AiQuota,
  type AiRun,
  type CreateAiRunRequest,
} from '@shortroll/contract';

import { runInTransaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import type { ProHolder } from '../entitlements/proHolderPolicy';
import { getQuotaDay, getQuotaResetTime } from './quotaDay';
import { getUsedCount } from './quotaRepository';
import { getOwnRun, lockOwnRun, type RunReference } from './runAccess';
import { createRun } from './runCreation';
import { deleteRunsOfHolders } from './runDeletion';
import { listRunPhotos } from './runPhotoRepository';
import { cancelRun, finishPhotos } from './runTransitions';
import { mapRun } from './runViews';

interface AiService {
  startRun(holder: ProHolder, request: CreateAiRunRequest): Promise<AiRun>;
  getRun(reference: RunReference): Promise<AiRun>;
  finishUploads(reference: RunReference): Promise<AiRun>;
  cancelRun(reference: RunReference): Promise<AiRun>;
  getQuota(holderId: string): Promise<AiQuota>;
  deleteCloudData(holderId: string): Promise<void>;
}

export function createAiService({ database, getCurrentTime }: ServerDependencies): AiService {
  async function getRun(reference: RunReference): Promise<AiRun> {
    // Read the run first, so that an ended status always comes with the final photos.
    const run = await getOwnRun(database, reference);
    return mapRun(run, await listRunPhotos(database, run.id));
  }

  return {
    getRun,

    async startRun(holder, { runId = randomUUID(), ...request }) {
      await runInTransaction(database, (transaction) =>
        createRun(transaction, holder, { ...request, runId }, getCurrentTime()),
      );
      return getRun({ runId, holderId: holder.holderId });
    },

    async finishUploads(reference) {
      await runInTransaction(database, async (transaction) => {
        const run = await lockOwnRun(transaction, reference);
        const photos = await listRunPhotos(transaction, run.id, ['missing']);
        const outcome = { status: 'failed' } as const;
        await finishPhotos(transaction, run, { photos, outcome }, getCurrentTime());
      });
      return getRun(reference);
    },

    async cancelRun(reference) {
      await runInTransaction(database, async (transaction) => {
        await cancelRun(transaction, await lockOwnRun(transaction, reference), getCurrentTime());
      });
      return getRun(reference);
    },

    async getQuota(holderId) {
      const quotaDay = getQuotaDay(getCurrentTime());
      const usedCount = await getUsedCount(database, { holderId, quotaDay });
      return {
        remainingCount: MAX_AI_PHOTOS_PER_DAY - usedCount,
        resetsAt: getQuotaResetTime(quotaDay).getTime(),
      };
    },

    deleteCloudData: (holderId) =>
      runInTransaction(database, (transaction) =>
        deleteRunsOfHolders(transaction, [holderId], getCurrentTime()),
      ),
  };
}
