import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';

import { requireSuccess } from '../../server/test/support/apiClient';
import { createTestShare } from '../../server/test/support/testShares';
import { createCluster } from './support/cluster';
import { createS3Store } from './support/testStores';

const store = await createS3Store();
const cluster = await createCluster(store);
const { database, worker } = cluster;
beforeEach(cluster.startProcesses);
afterEach(() => store.proxy.setMode('forward'));
afterAll(cluster.close);

/** Returns once the worker is inside a deletion job, waiting for the store. */
async function startStalledDeletion() {
  const share = await createTestShare(cluster);
  store.proxy.setMode('stall');
  await requireSuccess(share.sendRequest('POST', '/revoke'));
  await expect.poll(database.listDeletionJobs).toMatchObject([{ isLocked: true }]);
}

/** Simulates the passing of the 10 minutes after which a lock is stale. */
async function expireJobLocks() {
  await database.runQuery(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '10 minutes'`,
  );
}

it('runs the jobs that were enqueued while it was stopped', async () => {
  const share = await createTestShare(cluster);
  await worker.stop('SIGTERM');
  await requireSuccess(share.sendRequest('DELETE', ''));

  await worker.start();

  await expect.poll(store.listKeys).toEqual([]);
});

it('finishes its job after SIGTERM, then exits with status 0', async () => {
  await startStalledDeletion();

  const exitCode = worker.stop('SIGTERM');
  await expect.poll(worker.getOutput).toContain('Shutting down');
  store.proxy.setMode('forward');

  expect(await exitCode).toBe(0);
  expect((await database.listDeletionJobs()).filter((job) => job.isLocked)).toEqual([]);
});

it('repeats the job of a killed worker', async () => {
  await startStalledDeletion();
  await worker.stop('SIGKILL');
  store.proxy.setMode('forward');
  await expireJobLocks();

  await worker.start();

  await cluster.expectStoreToMatchDatabase();
});

it('keeps running when the database fails at the end of a job', async () => {
  await startStalledDeletion();

  await database.runDuringOutage(async () => {
    store.proxy.setMode('forward');
    await expect.poll(worker.getOutput).toContain('Unhandled rejection');
  });

  await expireJobLocks();
  // The crontab would add this job within a minute.
  await database.runQuery(`SELECT graphile_worker.add_job('unlockStaleJobs')`);
  await cluster.expectStoreToMatchDatabase();
});
