import { startServerForTests } from '@test/support/testHost';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createServices } from '@/services/createServices';

import { createCloudFixture } from './cloudFixture';

const server = await startServerForTests();

type Fault = Parameters<typeof server.addFault>[0];

const LOST_SUBMISSION_RESPONSE: Fault = { path: '^/ai/review$', effect: 'drop_response' };
const FAILED_UPLOAD_END: Fault = { path: '/finish-uploads$', effect: 'fail' };
const FAILED_CANCELLATION: Fault = { path: '/cancel$', effect: 'fail' };

/** The interruption leaves SQLite as a killed process would. */
async function createInterruptedRun(fault: Fault) {
  const fixture = await createCloudFixture(server);
  server.addFault(fault);
  await fixture.runAnalysis();
  expect(fixture.getRunState()?.status).toBe('interrupted');
  server.clearFaults();

  /** Resolves to the run's final state. */
  async function restartApp() {
    const { cloudAnalysis } = await createServices(fixture.platform);
    onTestFinished(cloudAnalysis.startBackgroundWork());
    await fixture.waitForRunEnd(cloudAnalysis);
    return cloudAnalysis.store.getState()[fixture.projectId];
  }

  return { ...fixture, restartApp };
}

describe('after a restart', () => {
  test('charges once when the response to the submission was lost', async () => {
    const { restartApp, fetchRemainingCount } =
      await createInterruptedRun(LOST_SUBMISSION_RESPONSE);

    expect(await restartApp()).toMatchObject({ summary: { measuredCount: 2 } });
    expect(await fetchRemainingCount()).toBe(1998);
  });

  test('uploads no preview twice', async () => {
    const { restartApp, countRequests } = await createInterruptedRun(FAILED_UPLOAD_END);

    expect(await restartApp()).toMatchObject({ summary: { measuredCount: 2 } });
    expect(countRequests('PUT', /^\/ai\//)).toBe(2);
  });

  test('does not recreate a run that the server has deleted', async () => {
    const { aiApi, restartApp, countRequests } = await createInterruptedRun(FAILED_UPLOAD_END);
    await aiApi.deleteCloudData();

    expect(await restartApp()).toMatchObject({ summary: { notCheckedCount: 2 } });
    expect(countRequests('POST', /^\/ai\/review$/)).toBe(1);
  });
});

test('resumes an interrupted run when the phone reconnects', async () => {
  const { cloudAnalysis, platform, getRunState } = await createInterruptedRun(FAILED_UPLOAD_END);
  platform.networkMonitor.setValue(false);
  onTestFinished(cloudAnalysis.startBackgroundWork());

  platform.networkMonitor.setValue(true);

  await expect.poll(getRunState).toMatchObject({ status: 'finished' });
});

describe('stopAnalysis', () => {
  test('refunds the photos that are not measured', async () => {
    const { uploadPreviews, cloudAnalysis, projectId, fetchRemainingCount } =
      await createCloudFixture(server);
    await uploadPreviews();

    await cloudAnalysis.stopAnalysis(projectId);

    expect(await fetchRemainingCount()).toBe(2000);
  });

  test('keeps the measured photo while another decode is stalled', async () => {
    const fixture = await createCloudFixture(server);
    const { imageProcessor } = fixture.platform;
    const { decodeAsset } = imageProcessor;
    imageProcessor.decodeAsset = (assetId, maxLongEdge) =>
      assetId === 'asset-0' ? decodeAsset(assetId, maxLongEdge) : new Promise(() => {});
    await fixture.startAnalysis();
    await expect.poll(fixture.getRunState).toMatchObject({ progress: { processedCount: 1 } });
    await server.runPendingJobs();

    await fixture.cloudAnalysis.stopAnalysis(fixture.projectId);

    expect(fixture.listStorePhotos()).toMatchObject([
      { hint: { source: 'cloud' } },
      { hint: null, notCheckedCause: null },
    ]);
  });

  test('applies the charged measurements once a queued cancellation is sent', async () => {
    const { cloudAnalysis, platform, projectId, listStorePhotos } =
      await createInterruptedRun(FAILED_UPLOAD_END);
    await server.runPendingJobs();
    platform.networkMonitor.setValue(false);
    await cloudAnalysis.stopAnalysis(projectId);
    onTestFinished(cloudAnalysis.startBackgroundWork());

    platform.networkMonitor.setValue(true);

    const hint = { source: 'cloud' };
    await expect.poll(listStorePhotos).toMatchObject([{ hint }, { hint }]);
  });

  test('retries a cancellation that failed', async () => {
    const { uploadPreviews, cloudAnalysis, projectId, fetchRemainingCount } =
      await createCloudFixture(server);
    await uploadPreviews();
    server.addFault(FAILED_CANCELLATION);
    await cloudAnalysis.stopAnalysis(projectId);
    server.clearFaults();

    onTestFinished(cloudAnalysis.startBackgroundWork());

    await expect.poll(fetchRemainingCount).toBe(2000);
  });
});

test('cancels the run of a deleted project', async () => {
  const { uploadPreviews, projects, projectId, fetchRemainingCount } =
    await createCloudFixture(server);
  await uploadPreviews();

  await projects.deleteProject(projectId);

  await expect.poll(fetchRemainingCount).toBe(2000);
});

describe('deleteCloudData', () => {
  test('deletes the previews of a redeemer without an account', async () => {
    const { session, uploadPreviews, cloudAnalysis, countRequests, listStoredFiles } =
      await createCloudFixture(server);
    await session.signOut();
    await uploadPreviews();

    await cloudAnalysis.deleteCloudData();

    expect(countRequests('DELETE', /^\/ai\/cloud-data$/)).toBe(1);
    expect(await listStoredFiles()).toEqual([]);
  });

  test('resolves when Pro has ended', async () => {
    const { pro, cloudAnalysis } = await createCloudFixture(server);
    await server.refundEntitlement(pro.store.getState().entitlement!.accessCode);

    await expect(cloudAnalysis.deleteCloudData()).resolves.toBeUndefined();
  });
});
