import { sql } from 'drizzle-orm';

import type { TestServer } from './testServer';

/** Runs every job that is not locked, whatever its delay. */
export async function runDelayedJobs(server: TestServer) {
  await makeDelayedJobsDue(server);
  await server.runPendingJobs();
}

export async function makeDelayedJobsDue(server: TestServer) {
  await server.dependencies.database.execute(
    sql`SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())`,
  );
}
