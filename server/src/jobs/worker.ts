import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { ServerDependencies } from '../dependencies';
import { DELETE_FILES_TASK, runFileDeletionJob } from '../storage/fileDeletion';
import { deleteExpiredData } from './deleteExpiredData';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 4;

const CRONTAB = `
*/10 * * * * deleteExpiredData ?max=1
`;

function createTaskList(dependencies: ServerDependencies): TaskList {
  return {
    [DELETE_FILES_TASK]: (payload) => runFileDeletionJob(dependencies.storage, payload),
    deleteExpiredData: () => deleteExpiredData(dependencies),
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
