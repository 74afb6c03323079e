import { run, type RunnerOptions, type TaskList } from 'graphile-worker';

import { analyzeNextPhoto } from '../ai/analysisJob';
import { ANALYZE_PHOTO_TASK } from '../ai/photoQueue';
import type { ServerDependencies } from '../dependencies';
import {
  ACKNOWLEDGE_PURCHASE_TASK,
  recordVoidedPurchases,
  runAcknowledgementJob,
} from '../entitlements/googlePlayJobs';
import { DELETE_FILES_TASK, runFileDeletionJob } from '../storage/fileDeletion';
import { deleteExpiredData } from './deleteExpiredData';
import { unlockStaleJobs } from './jobQueue';
import { createWorkerLogger } from './workerLogger';

const GENERAL_CONCURRENCY = 4;

const GENERAL_CRONTAB = `
* * * * * unlockStaleJobs ?max=1
*/10 * * * * deleteExpiredData ?max=1
0 4 * * * recordVoidedPurchases ?max=10&fill=1d
`;

/** Replaces a job whose worker was killed before it leased a photo, so that it has no recovery job. */
const ANALYSIS_CRONTAB = `* * * * * ${ANALYZE_PHOTO_TASK} ?max=1`;

interface Worker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function createGeneralTasks(dependencies: ServerDependencies): TaskList {
  return {
    [DELETE_FILES_TASK]: (payload) => runFileDeletionJob(dependencies.storage, payload),
    unlockStaleJobs: () => unlockStaleJobs(dependencies.database),
    deleteExpiredData: () => deleteExpiredData(dependencies),
    [ACKNOWLEDGE_PURCHASE_TASK]: (payload) => runAcknowledgementJob(dependencies, payload),
    recordVoidedPurchases: () => recordVoidedPurchases(dependencies),
  };
}

function createAnalysisTasks(dependencies: ServerDependencies): TaskList {
  return { [ANALYZE_PHOTO_TASK]: () => analyzeNextPhoto(dependencies) };
}

export function createWorkerOptions(dependencies: ServerDependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    taskList: { ...createGeneralTasks(dependencies), ...createAnalysisTasks(dependencies) },
    noHandleSignals: true,
  };
}

/** Analysis has its own runner, so that it never occupies the job slots of file deletion. */
export async function startWorker(dependencies: ServerDependencies): Promise<Worker> {
  await unlockStaleJobs(dependencies.database);
  const options = createWorkerOptions(dependencies);
  const generalRunner = await run({
    ...options,
    taskList: createGeneralTasks(dependencies),
    concurrency: GENERAL_CONCURRENCY,
    crontab: GENERAL_CRONTAB,
  });
  const analysisRunner = await run({
    ...options,
    taskList: createAnalysisTasks(dependencies),
    concurrency: dependencies.settings.AI_THREAD_COUNT,
    crontab: ANALYSIS_CRONTAB,
  });
  return {
    async stop() {
      await Promise.all([generalRunner.stop(), analysisRunner.stop()]);
    },
  };
}
