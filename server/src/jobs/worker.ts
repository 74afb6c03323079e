import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { ServerDependencies } from '../dependencies';
import {
  ACKNOWLEDGE_PURCHASE_TASK,
  recordVoidedPurchases,
  runAcknowledgementJob,
} from '../entitlements/googlePlayJobs';
import { DELETE_FILES_TASK, runFileDeletionJob } from '../storage/fileDeletion';
import { deleteExpiredData } from './deleteExpiredData';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 4;

const CRONTAB = `
*/10 * * * * deleteExpiredData ?max=1
0 4 * * * recordVoidedPurchases ?max=10&fill=1d
`;

function createTaskList(dependencies: ServerDependencies): TaskList {
  return {
    [DELETE_FILES_TASK]: (payload) => runFileDeletionJob(dependencies.storage, payload),
    deleteExpiredData: () => deleteExpiredData(dependencies),
    [ACKNOWLEDGE_PURCHASE_TASK]: (payload) => runAcknowledgementJob(dependencies, payload),
    recordVoidedPurchases: () => recordVoidedPurchases(dependencies),
  };
}

export function createWorkerOptions(dependencies: ServerDependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    noHandleSignals: true,
  };
}

export function startWorker(dependencies: ServerDependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    crontab: CRONTAB,
  });
}
