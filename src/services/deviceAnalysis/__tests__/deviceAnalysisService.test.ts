import { createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { applyTestAnalyses, createCloudMeasurements } from '@test/support/testAnalyses';
import { expect, test } from 'vitest';

import { createDeviceFixture } from './deviceFixture';

async function startStalledRun(photoCount: number, stalledAssetId: string) {
  const fixture = await createDeviceFixture(photoCount);
  const stall = fixture.stallDecode(stalledAssetId);
  const completion = fixture.runAnalysis();
  return { ...fixture, completion, endStall: await stall };
}

test('applies a hint to every photo', async () => {
  const { runAnalysis, listStorePhotos } = await createDeviceFixture();

  await runAnalysis();

  const hint = { source: 'device', faceCount: 0, suggestion: 'skip', reason: 'blurry' };
  expect(listStorePhotos()).toMatchObject([{ hint }, { hint }]);
});

test('finishes with a summary', async () => {
  const { runAnalysis, getRunState } = await createDeviceFixture();

  await runAnalysis();

  expect(getRunState()).toEqual({
    status: 'finished',
    summary: { measuredCount: 2, blurryCount: 2, similarGroupCount: 0, notCheckedCount: 0 },
  });
});

test('records one ai_run history event', async () => {
  const { runAnalysis, database } = await createDeviceFixture();

  await runAnalysis();

  expect(await database.queryRows('SELECT type, payload FROM history_events')).toEqual([
    {
      type: 'ai_run',
      payload: '{"source":"device","photoCount":2,"blurryCount":2,"similarGroupCount":0}',
    },
  ]);
});

test('releases every decoded image', async () => {
  const { runAnalysis, releasedAssetIds } = await createDeviceFixture();

  await runAnalysis();

  expect(releasedAssetIds).toEqual(['asset-0', 'asset-1']);
});

test('decodes only the added photos in a second run', async () => {
  const { runAnalysis, projects, projectId, platform, decodedAssetIds } =
    await createDeviceFixture();
  await runAnalysis();
  platform.photoLibrary.assets = createTestAssets(3);
  await projects.addPhotos(projectId, platform.photoLibrary.assets);

  await runAnalysis();

  expect(decodedAssetIds).toEqual(['asset-0', 'asset-1', 'asset-2']);
});

test('does not decode a photo that has cloud measurements', async () => {
  const fixture = await createDeviceFixture();
  await applyTestAnalyses(fixture, { projectId: fixture.projectId, source: 'cloud' }, [
    { photoId: fixture.photoIds[0]!, measurements: createCloudMeasurements() },
  ]);

  await fixture.runAnalysis();

  expect(fixture.decodedAssetIds).toEqual(['asset-1']);
});

test('joins a run that is in progress', async () => {
  const { runAnalysis, decodedAssetIds } = await createDeviceFixture();

  await Promise.all([runAnalysis(), runAnalysis()]);

  expect(decodedAssetIds).toEqual(['asset-0', 'asset-1']);
});

test('reports its progress', async () => {
  const { getRunState } = await startStalledRun(3, 'asset-2');

  expect(getRunState()).toMatchObject({ progress: { processedCount: 2, totalCount: 3 } });
});

test('applies hints before the run ends', async () => {
  const { store } = await startStalledRun(11, 'asset-10');

  expect(store.getState().filterCounts.blurry).toBe(10);
});

test('keeps the finished hints when it is stopped during a stalled decode', async () => {
  const { deviceAnalysis, projectId, listStorePhotos } = await startStalledRun(2, 'asset-1');

  await deviceAnalysis.stopAnalysis(projectId);

  expect(listStorePhotos()).toMatchObject([
    { hint: { source: 'device' } },
    { hint: null, notCheckedCause: null },
  ]);
});

test('leaves nothing to resume after a stop', async () => {
  const { deviceAnalysis, projectId, database } = await startStalledRun(2, 'asset-1');

  await deviceAnalysis.stopAnalysis(projectId);

  expect(await database.queryRows('SELECT * FROM analysis_runs')).toEqual([]);
});

test('resumes at the unfinished photo after a restart', async () => {
  const { restartApp, decodedAssetIds } = await startStalledRun(2, 'asset-1');

  const { getRunState } = await restartApp();

  await expect.poll(getRunState).toMatchObject({ summary: { measuredCount: 2 } });
  expect(decodedAssetIds).toEqual(['asset-0', 'asset-1', 'asset-1']);
});

test('does not check a photo during whose decode the process ended three times', async () => {
  const { restartApp, stallDecode } = await startStalledRun(2, 'asset-0');
  await Promise.all([stallDecode('asset-0'), restartApp()]);
  await Promise.all([stallDecode('asset-0'), restartApp()]);

  const { getRunState } = await restartApp();

  await expect
    .poll(getRunState)
    .toMatchObject({ summary: { measuredCount: 1, notCheckedCount: 1 } });
});

test('decodes no further photo after the project is deleted', async () => {
  const { projects, projectId, endStall, completion, decodedAssetIds } = await startStalledRun(
    3,
    'asset-0',
  );

  await projects.deleteProject(projectId);
  endStall();
  await completion;

  expect(decodedAssetIds).toEqual(['asset-0']);
});
