import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { createUploadedRun, type TestRun } from '../../../test/support/testAiRuns';
import { startTestServer } from '../../../test/support/testServer';
import { createTestShare } from '../../../test/support/testShares';
import { startWorker } from '../../jobs/worker';
import { analyzeNextPhoto } from '../analysisJob';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await startTestServer();
const { photoAnalyzer, storage } = server.dependencies;
afterAll(server.close);
beforeEach(async () => {
  vi.restoreAllMocks();
  await server.runPendingJobs();
});

async function analyzePhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index++) {
    await analyzeNextPhoto(server.dependencies);
  }
}

function getMeasuredCounts(runs: TestRun[]) {
  return Promise.all(runs.map(async (run) => (await run.getRun()).measuredCount));
}

/** Starts a worker, and waits until both of its analyses have stalled for the rest of the test. */
async function startStalledWorker() {
  const { measurePhoto } = photoAnalyzer;
  let resumeAnalyses = () => {};
  const resumption = new Promise<void>((resolve) => (resumeAnalyses = resolve));
  const analysisSpy = vi
    .spyOn(photoAnalyzer, 'measurePhoto')
    .mockImplementation((jpeg) => resumption.then(() => measurePhoto(jpeg)));
  const worker = await startWorker(server.dependencies);
  onTestFinished(async () => {
    resumeAnalyses();
    await worker.stop();
  });
  await vi.waitUntil(() => analysisSpy.mock.calls.length === 2, WAIT_OPTIONS);
}

it('alternates between an earlier and a later holder', async () => {
  const earlierRun = await createUploadedRun(server, { photoCount: 4 });
  const laterRun = await createUploadedRun(server, { photoCount: 4 });

  await analyzePhotos(4);

  expect(await getMeasuredCounts([earlierRun, laterRun])).toEqual([2, 2]);
});

it('gives a holder with two runs the same throughput as a holder with one', async () => {
  const firstRun = await createUploadedRun(server, { photoCount: 4 });
  const secondRun = await createUploadedRun(server, { photoCount: 4, token: firstRun.token });
  const otherRun = await createUploadedRun(server, { photoCount: 4 });

  await analyzePhotos(6);

  expect(await getMeasuredCounts([firstRun, secondRun, otherRun])).toEqual([3, 0, 3]);
});

it('gives each of 8 parallel jobs a different photo', async () => {
  const runs = await runInParallel(4, () => createUploadedRun(server, { photoCount: 2 }));

  await runInParallel(8, () => analyzeNextPhoto(server.dependencies));

  expect(await getMeasuredCounts(runs)).toEqual([2, 2, 2, 2]);
});

it('deletes files while every analysis thread is busy', async () => {
  const share = await createTestShare(server, { photoCount: 1 });
  await createUploadedRun(server, { photoCount: 8 });
  await startStalledWorker();
  const deletionSpy = vi.spyOn(storage, 'deleteFile');

  await share.sendRequest('POST', '/revoke');

  await vi.waitFor(() => expect(deletionSpy).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});
