import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/database';
import { MINUTE_MS } from '../time';

/** Longer than any job takes. */
const STALE_LOCK_AGE_MS = 10 * MINUTE_MS;

export interface JobOptions {
  /** A job replaces the pending job with the same key. */
  jobKey?: string;
  delayMs?: number;
  /** Defaults to 25, which the retries reach in about 4 days. */
  maxAttempts?: number;
}

/** Uses graphile-worker's SQL interface, so that the job commits with the caller's transaction. */
export async function enqueueJob(
  database: Queryable,
  taskName: string,
  payload: object,
  { jobKey, delayMs = 0, maxAttempts }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT id FROM graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delayMs / 1000}),
      max_attempts => ${maxAttempts ?? null},
      job_key => ${jobKey ?? null}
    )`);
}

/** Enqueues `jobCount` jobs without a payload in one statement. */
export async function enqueueIdenticalJobs(
  database: Queryable,
  taskName: string,
  jobCount: number,
): Promise<void> {
  await database.execute(
    sql`SELECT (graphile_worker.add_job(${taskName})).id FROM generate_series(1, ${jobCount})`,
  );
}

/** Returns false when the job has already started or finished. */
export async function cancelJob(database: Queryable, jobKey: string): Promise<boolean> {
  const { rows } = await database.execute(
    sql`SELECT id FROM graphile_worker.remove_job(${jobKey}) WHERE attempts = 0`,
  );
  return rows.length > 0;
}

/**
 * Makes the jobs of a killed or disconnected worker available again, which graphile-worker does only
 * after 4 hours. Every task is idempotent, so it is safe to repeat one whose worker is still running.
 */
export async function unlockStaleJobs(database: Queryable): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array(
      SELECT DISTINCT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(secs => ${STALE_LOCK_AGE_MS / 1000})
    ))`);
}
