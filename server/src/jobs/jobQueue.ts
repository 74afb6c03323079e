import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/database';

export interface JobOptions {
  /** A job replaces the pending job with the same key. */
  jobKey?: string;
  delayMs?: number;
}

/** Uses graphile-worker's SQL interface, so that the job commits with the caller's transaction. */
export async function enqueueJob(
  database: Queryable,
  taskName: string,
  payload: object,
  { jobKey, delayMs = 0 }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT id FROM graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delayMs / 1000}),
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
