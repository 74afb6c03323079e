// A job names no photo: it leases whichever photo is next, and does nothing if there is none. There
// is at least one job for each queued photo, so the order of jobs has no effect on fairness.
import { randomInt } from 'node:crypto';

import { runInTransaction, type Database, type Transaction } from '../database/database';
import { enqueueIdenticalJobs, enqueueJob } from '../jobs/jobQueue';
import type { RunPhotoRow } from './aiTables';
import { leasePhoto, lockNextRun } from './leaseRepository';
import { ANALYSIS_TIMEOUT_MS } from './photoAnalyzer';

export const ANALYZE_PHOTO_TASK = 'analyzeNextPhoto';

const MIN_LEASE_MS = ANALYSIS_TIMEOUT_MS + 5000;
/** Staggers retries, so that a photo that crashes the process does not interrupt the same others. */
const LEASE_JITTER_MS = 20_000;

/** Call this in the transaction that queues the photos. */
export function enqueueAnalysisJobs(transaction: Transaction, photoCount: number): Promise<void> {
  return enqueueIdenticalJobs(transaction, ANALYZE_PHOTO_TASK, photoCount);
}

/**
 * The job of a killed worker stays locked far longer than a lease. So each lease gets a recovery
 * job, which is due when the lease expires.
 */
async function leaseWithRecoveryJob(
  transaction: Transaction,
  runId: string,
): Promise<RunPhotoRow | undefined> {
  const leaseMs = MIN_LEASE_MS + randomInt(LEASE_JITTER_MS);
  const photo = await leasePhoto(transaction, runId, leaseMs);
  if (photo) {
    await enqueueJob(transaction, ANALYZE_PHOTO_TASK, {}, { delayMs: leaseMs });
  }
  return photo;
}

/** Returns undefined when no photo is available. */
export async function leaseNextPhoto(database: Database): Promise<RunPhotoRow | undefined> {
  const { runId, photo } = await runInTransaction(database, async (transaction) => {
    const runId = await lockNextRun(transaction);
    return { runId, photo: runId ? await leaseWithRecoveryJob(transaction, runId) : undefined };
  });
  // Another job can take the run's last photo while this one waits for the lock.
  return runId && !photo ? leaseNextPhoto(database) : photo;
}
