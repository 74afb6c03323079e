import { z } from 'zod';

import type { Queryable } from '../database/database';
import { enqueueJob, type JobOptions } from '../jobs/jobQueue';
import type { FileStorage } from './fileStorage';

export const DELETE_FILES_TASK = 'deleteFiles';
const DELETION_CONCURRENCY = 16;
/** The job is the only record of its files, so its retries must outlast any storage outage. */
const MAX_DELETION_ATTEMPTS = 1000;

const payloadSchema = z.object({ keys: z.array(z.string()) });

/** Call this in the transaction that removes the rows which refer to `keys`. */
export async function enqueueFileDeletion(
  database: Queryable,
  keys: string[],
  options?: JobOptions,
): Promise<void> {
  if (keys.length > 0) {
    const jobOptions = { ...options, maxAttempts: MAX_DELETION_ATTEMPTS };
    await enqueueJob(database, DELETE_FILES_TASK, { keys }, jobOptions);
  }
}

export async function runFileDeletionJob(storage: FileStorage, payload: unknown): Promise<void> {
  const { keys } = payloadSchema.parse(payload);
  for (let index = 0; index < keys.length; index += DELETION_CONCURRENCY) {
    const batch = keys.slice(index, index + DELETION_CONCURRENCY);
    await Promise.all(batch.map((key) => storage.deleteFile(key)));
  }
}
