import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { createUploadedRun } from '../../../test/support/testAiRuns';
import { makeDelayedJobsDue } from '../../../test/support/testJobs';
import { startTestServer } from '../../../test/support/testServer';
import { aiRunPhotos } from '../aiTables';
import { ANALYZE_PHOTO_TASK, leaseNextPhoto } from '../photoQueue';

const server = await startTestServer();
const { database, storage } = server.dependencies;
afterAll(server.close);
afterEach(async () => {
  await expireLeases();
  await server.runPendingJobs();
});

/** Leaves what a worker that is killed during an analysis leaves: a lease, and one job fewer. */
async function simulateKilledJob() {
  await database.execute(sql`
    SELECT graphile_worker.permanently_fail_jobs(array(
      SELECT id FROM graphile_worker.jobs
      WHERE task_identifier = ${ANALYZE_PHOTO_TASK} AND attempts = 0 AND run_at <= now()
      ORDER BY id DESC LIMIT 1
    ))`);
  await leaseNextPhoto(database);
}

async function expireLeases() {
  await database.update(aiRunPhotos).set({ leaseExpiresAt: sql`now()` });
  await makeDelayedJobsDue(server);
}

it('measures the other photos while the lease of a killed worker lasts', async () => {
  const run = await createUploadedRun(server, { photoCount: 3 });
  await simulateKilledJob();

  await server.runPendingJobs();

  expect(await run.getRun()).toMatchObject({ status: 'running', measuredCount: 2 });
});

it('completes the run without a second charge when the lease expires', async () => {
  const run = await createUploadedRun(server, { photoCount: 3 });
  await simulateKilledJob();
  await expireLeases();

  await server.runPendingJobs();

  expect(await run.getRun()).toMatchObject({ status: 'completed', measuredCount: 3 });
  expect(await run.getRemainingCount()).toBe(1997);
});

it('fails only the photo that has killed the worker 3 times', async () => {
  const run = await createUploadedRun(server);
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    await simulateKilledJob();
    await expireLeases();
  }

  await server.runPendingJobs();

  expect(await run.getRun()).toMatchObject({ measuredCount: 1, failedPhotoIds: [run.photoIds[0]] });
});

it('retries a photo after a storage failure', async () => {
  const run = await createUploadedRun(server, { photoCount: 1 });
  vi.spyOn(storage, 'readFile').mockRejectedValueOnce(new Error('Storage timed out'));
  await server.runPendingJobs();
  await expireLeases();

  await server.runPendingJobs();

  expect((await run.getRun()).measuredCount).toBe(1);
});
