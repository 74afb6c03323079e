import { randomUUID } from 'node:crypto';

import { runInTransaction, type Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { cancelJob } from '../jobs/jobQueue';
import { MINUTE_MS } from '../time';
import { enqueueFileDeletion } from './fileDeletion';
import type { FileStorage } from './fileStorage';

const ORPHAN_DELETION_DELAY_MS = 10 * MINUTE_MS;

interface NewFile {
  /** Must never have been used before. */
  key: string;
  contents: Uint8Array;
}

async function writeFiles(storage: FileStorage, files: NewFile[]): Promise<void> {
  const writes = files.map((file) => storage.writeFile(file.key, file.contents));
  // Wait for every write before reporting a failure, so that none completes after the deletion.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/**
 * Writes `files`, then runs `insertReferences` in a transaction. A delayed deletion job is enqueued
 * before the write and cancelled by that transaction, so a crash at any step orphans no file.
 */
export async function storeFiles(
  { database, storage }: ServerDependencies,
  files: NewFile[],
  insertReferences: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const keys = files.map((file) => file.key);
  const jobKey = randomUUID();
  await enqueueFileDeletion(database, keys, { jobKey, delayMs: ORPHAN_DELETION_DELAY_MS });
  try {
    await writeFiles(storage, files);
    await runInTransaction(database, async (transaction) => {
      if (!(await cancelJob(transaction, jobKey))) {
        throw new HttpError('storage_unavailable', 'The write to the file storage timed out');
      }
      await insertReferences(transaction);
    });
  } catch (error) {
    // After a database error the commit may have succeeded, so only the delayed job may delete.
    if (error instanceof HttpError) {
      // The delayed job stays too, because the store can still complete a write that timed out.
      await enqueueFileDeletion(database, keys);
    }
    throw error;
  }
}
