import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import {
  createPhotoIds,
  createTestRun,
  createUploadedRun,
  getQuota,
  sendRunRequest,
} from '../../../test/support/testAiRuns';
import { createTestRedeemer } from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { analyzeNextPhoto } from '../analysisJob';

const MIDNIGHT = new Date('2030-05-02T00:00:00Z');

const getCurrentTime = vi.fn<() => Date>();
const server = await startTestServer({ overrideDependencies: () => ({ getCurrentTime }) });
afterAll(server.close);

let token: string;
beforeEach(async () => {
  getCurrentTime.mockReturnValue(new Date('2030-05-01T23:59:00Z'));
  ({ token } = await createTestRedeemer(server));
});
afterEach(server.runPendingJobs);

function requestRun(photoCount: number) {
  return sendRunRequest(server, token, { photoIds: createPhotoIds(photoCount) });
}

describe('limits', () => {
  it('reports what is left and the next midnight in UTC', async () => {
    await requestRun(500);

    expect(await getQuota(server, token)).toEqual({
      remainingCount: 1500,
      resetsAt: MIDNIGHT.getTime(),
    });
  });

  it('returns 429 for 501 photos in one run', async () => {
    expect((await requestRun(501)).outcome).toBe('429 ai_quota_exceeded');
  });

  it('grants exactly 4 of 10 parallel runs of 500 photos', async () => {
    const responses = await runInParallel(10, () => requestRun(500));

    expect(countOutcomes(responses)).toEqual({ '202': 4, '429 ai_quota_exceeded': 6 });
    expect((await getQuota(server, token)).remainingCount).toBe(0);
  });

  it('charges parallel retries of one run once', async () => {
    const request = { runId: randomUUID(), photoIds: createPhotoIds(10) };

    const responses = await runInParallel(5, () => sendRunRequest(server, token, request));

    expect(countOutcomes(responses)).toEqual({ '202': 5 });
    expect((await getQuota(server, token)).remainingCount).toBe(1990);
  });

  it('resets at midnight in UTC', async () => {
    await requestRun(10);

    getCurrentTime.mockReturnValue(MIDNIGHT);

    expect((await getQuota(server, token)).remainingCount).toBe(2000);
  });

  it('grants 100 runs an hour', async () => {
    const responses = await runInParallel(101, () => requestRun(1));

    expect(countOutcomes(responses)).toEqual({ '202': 100, '429 rate_limited': 1 });
  });
});

describe('refunds', () => {
  it('refunds a photo whose analysis fails', async () => {
    const run = await createUploadedRun(server, { token, photoCount: 3 });
    vi.spyOn(server.dependencies.photoAnalyzer, 'measurePhoto').mockRejectedValueOnce(
      new Error('Inference failed'),
    );

    await server.runPendingJobs();

    expect(await run.getRemainingCount()).toBe(1998);
  });

  it('refunds the photos that were never uploaded', async () => {
    const run = await createTestRun(server, { token, photoCount: 3 });
    await run.uploadPreview(0);

    await run.sendRequest('POST', '/finish-uploads');

    expect(await run.getRemainingCount()).toBe(1999);
  });

  it('refunds the unmeasured photos once on parallel cancels', async () => {
    const run = await createUploadedRun(server, { token, photoCount: 3 });
    await analyzeNextPhoto(server.dependencies);

    await runInParallel(5, () => run.sendRequest('POST', '/cancel'));

    expect(await run.getRemainingCount()).toBe(1999);
  });

  it("does not add yesterday's refund to today's quota", async () => {
    const run = await createTestRun(server, { token, photoCount: 3 });
    getCurrentTime.mockReturnValue(MIDNIGHT);
    await requestRun(10);

    await run.sendRequest('POST', '/cancel');

    expect(await run.getRemainingCount()).toBe(1990);
  });

  it('keeps measured photos charged after the cloud data is deleted', async () => {
    const run = await createUploadedRun(server, { token, photoCount: 3 });
    await analyzeNextPhoto(server.dependencies);

    await server.sendRequest('DELETE', '/ai/cloud-data', { token });

    expect(await run.getRemainingCount()).toBe(1999);
  });
});
