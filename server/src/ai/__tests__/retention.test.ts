import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { createTestRun, createUploadedRun } from '../../../test/support/testAiRuns';
import { createTestPurchaser, createTestRedeemer } from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { deleteExpiredData } from '../../jobs/deleteExpiredData';
import { DAY_MS, HOUR_MS } from '../../time';
import { findRun } from '../runRepository';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

async function deleteExpiredDataAfter(durationMs: number) {
  server.advanceTime(durationMs);
  await deleteExpiredData(server.dependencies);
}

it('deletes the previews of a completed run', async () => {
  const run = await createUploadedRun(server);

  await server.runPendingJobs();

  expect((await run.getRun()).measuredCount).toBe(2);
  expect(await server.listStoredFiles()).toEqual([]);
});

it('deletes the previews of a cancelled run', async () => {
  const run = await createUploadedRun(server);

  await run.sendRequest('POST', '/cancel');

  expect(await server.listStoredFiles()).toEqual([]);
});

it('leaves no file when a cancel races an upload', async () => {
  const run = await createTestRun(server);
  const { writeFile } = server.dependencies.storage;
  vi.spyOn(server.dependencies.storage, 'writeFile').mockImplementationOnce(
    async (key, contents) => {
      await writeFile(key, contents);
      await run.sendRequest('POST', '/cancel');
    },
  );

  const response = await run.uploadPreview(0);

  expect(response.outcome).toBe('409 conflict');
  expect(await server.listStoredFiles()).toEqual([]);
});

it('leaves no file after parallel uploads of one photo', async () => {
  const run = await createTestRun(server, { photoCount: 1 });

  await runInParallel(5, () => run.uploadPreview(0));

  expect(await server.listStoredFiles()).toEqual([]);
});

it('cancels a run and deletes its previews after 24 hours of inactivity', async () => {
  const run = await createUploadedRun(server);

  await deleteExpiredDataAfter(25 * HOUR_MS);

  expect((await run.getRun()).status).toBe('cancelled');
  expect(await server.listStoredFiles()).toEqual([]);
});

it('counts inactivity from the latest upload', async () => {
  const run = await createTestRun(server);
  server.advanceTime(23 * HOUR_MS);
  await run.uploadPreview(0);

  await deleteExpiredDataAfter(23 * HOUR_MS);

  expect((await run.getRun()).status).toBe('running');
});

it('keeps the hints of a completed run for 7 days', async () => {
  const run = await createUploadedRun(server);
  await server.runPendingJobs();

  await deleteExpiredDataAfter(7 * DAY_MS - HOUR_MS);
  expect((await run.getRun()).hints).toHaveLength(2);
  await deleteExpiredDataAfter(2 * HOUR_MS);
  expect((await run.sendRequest('GET', '')).outcome).toBe('404 not_found');
});

describe.each([
  ['/ai/cloud-data', createTestRedeemer],
  ['/account/cloud-data', createTestPurchaser],
  ['/account', createTestPurchaser],
])('DELETE %s', (path, createHolder) => {
  it("deletes the caller's runs with their previews", async () => {
    const { token } = await createHolder(server);
    const run = await createUploadedRun(server, { token });

    await server.sendRequest('DELETE', path, { token });

    expect(await findRun(server.dependencies.database, run.runId)).toBeUndefined();
    expect(await server.listStoredFiles()).toEqual([]);
  });

  it('keeps the runs of another holder of the same access code', async () => {
    const { token, accessCode } = await createHolder(server);
    const otherHolder = await createTestRedeemer(server, accessCode);
    const otherRun = await createTestRun(server, { token: otherHolder.token });

    await server.sendRequest('DELETE', path, { token });

    expect((await otherRun.getRun()).status).toBe('running');
  });
});
