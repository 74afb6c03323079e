import type { DevServer } from '@shortroll/dev-server';
import { createTestHost } from '@test/support/testHost';
import { expect, onTestFinished } from 'vitest';

import { createAiApi } from '@/api/aiApi';
import { listPhotos } from '@/store/projectStore';

import type { CloudPlan } from '../cloudPlan';

/** A signed-in host who has redeemed an access code. `server` must have no worker. */
export async function createCloudFixture(server: DevServer, photoCount = 2) {
  const host = await createTestHost(server, { photoCount });
  const { cloudAnalysis, projectId, photoIds, platform } = host;
  await host.pro.redeemCode(await server.issueAccessCode());
  const aiApi = createAiApi(host.apiClient, host.pro.runWithToken);
  const earlierRequestCount = server.listRequests().length;
  const getRunState = () => cloudAnalysis.store.getState()[projectId];
  const planAnalysis = () => cloudAnalysis.planAnalysis(projectId, photoIds);
  const startAnalysis = async (plan?: CloudPlan) =>
    cloudAnalysis.startAnalysis(projectId, plan ?? (await planAnalysis()));
  onTestFinished(() => cloudAnalysis.stopAnalysis(projectId));

  /** Runs the server's jobs until the run of `service` is no longer `running`. */
  async function waitForRunEnd(service = cloudAnalysis) {
    await expect
      .poll(async () => {
        await server.runPendingJobs();
        return service.store.getState()[projectId]?.status ?? 'running';
      })
      .not.toBe('running');
  }

  return {
    ...host,
    aiApi,
    getRunState,
    planAnalysis,
    startAnalysis,
    waitForRunEnd,
    listStorePhotos: () => listPhotos(host.store.getState()),
    fetchRemainingCount: async () => (await aiApi.fetchQuota()).remainingCount,

    countRequests: (method: string, path: RegExp) =>
      server
        .listRequests()
        .slice(earlierRequestCount)
        .filter((request) => request.method === method && path.test(request.path)).length,

    async runAnalysis(plan?: CloudPlan) {
      await startAnalysis(plan);
      await waitForRunEnd();
    },

    /** Resolves when every preview is uploaded and none is measured. */
    async uploadPreviews() {
      await startAnalysis();
      await expect.poll(getRunState).toMatchObject({ progress: { phase: 'analyzing' } });
    },

    /** Reserves quota with other runs, until `remainingCount` is left. */
    async reduceQuota(remainingCount: number) {
      for (const length of [500, 500, 500, 500 - remainingCount]) {
        await aiApi.createRun({ photoIds: Array.from({ length }, () => platform.createUuid()) });
      }
    },

    failDecodesExcept(readableAssetIds: string[]) {
      const { decodeAsset } = platform.imageProcessor;
      platform.imageProcessor.decodeAsset = (assetId, maxLongEdge) =>
        readableAssetIds.includes(assetId)
          ? decodeAsset(assetId, maxLongEdge)
          : Promise.reject(new Error('Corrupt file'));
    },
  };
}
