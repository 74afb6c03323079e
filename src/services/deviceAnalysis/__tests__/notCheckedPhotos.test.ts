import { afterEach, expect, test, vi } from 'vitest';

import { createDeviceFixture } from './deviceFixture';

const CHECKED_PHOTO = { hint: { source: 'device' }, notCheckedCause: null };

afterEach(() => vi.useRealTimers());

async function startStalledRunWithFakeTimers() {
  const fixture = await createDeviceFixture();
  vi.useFakeTimers();
  const stall = fixture.stallDecode('asset-0');
  void fixture.runAnalysis();
  await vi.advanceTimersByTimeAsync(1);
  return { ...fixture, endStall: await stall };
}

test('reports a deleted original as missing and continues', async () => {
  const { runAnalysis, platform, listStorePhotos } = await createDeviceFixture();
  platform.photoLibrary.assets = platform.photoLibrary.assets.slice(1);

  await runAnalysis();

  expect(listStorePhotos()).toMatchObject([
    { hint: null, notCheckedCause: 'missing' },
    CHECKED_PHOTO,
  ]);
});

test('does not decode an original that is only in iCloud', async () => {
  const { runAnalysis, platform, listStorePhotos, decodedAssetIds } = await createDeviceFixture();
  platform.photoLibrary.cloudAssetIds.add('asset-0');

  await runAnalysis();

  expect(decodedAssetIds).toEqual(['asset-1']);
  expect(listStorePhotos()[0]).toMatchObject({ hint: null, notCheckedCause: 'in_cloud' });
});

test('reports a failed decode as unreadable and continues', async () => {
  const { runAnalysis, decodeInterceptors, listStorePhotos } = await createDeviceFixture();
  decodeInterceptors.set('asset-0', () => Promise.reject(new Error('Corrupt file')));

  await runAnalysis();

  expect(listStorePhotos()).toMatchObject([
    { hint: null, notCheckedCause: 'unreadable' },
    CHECKED_PHOTO,
  ]);
});

test('releases the image when inference fails', async () => {
  const { runAnalysis, platform, releasedAssetIds } = await createDeviceFixture(1);
  platform.modelRunner.loadFaceModel = async () => ({
    runInference: () => Promise.reject(new Error('Inference failed')),
  });

  await runAnalysis();

  expect(releasedAssetIds).toEqual(['asset-0']);
});

test('continues after a decode has stalled for 20 s', async () => {
  const { listStorePhotos } = await startStalledRunWithFakeTimers();

  await vi.advanceTimersByTimeAsync(20_010);

  expect(listStorePhotos()).toMatchObject([
    { hint: null, notCheckedCause: 'timeout' },
    CHECKED_PHOTO,
  ]);
});

test('releases an image that is decoded after its timeout', async () => {
  const { endStall, releasedAssetIds } = await startStalledRunWithFakeTimers();
  await vi.advanceTimersByTimeAsync(20_010);

  endStall();
  await vi.advanceTimersByTimeAsync(0);

  expect(releasedAssetIds).toEqual(['asset-1', 'asset-0']);
});

test('does not time out in the background', async () => {
  const { platform, getRunState } = await startStalledRunWithFakeTimers();

  platform.foregroundMonitor.setValue(false);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(getRunState()).toMatchObject({ progress: { processedCount: 0 } });
});

test('does not attempt a not-checked photo again in a normal run', async () => {
  const { runAnalysis, decodeInterceptors, decodedAssetIds } = await createDeviceFixture(1);
  decodeInterceptors.set('asset-0', () => Promise.reject(new Error('Corrupt file')));
  await runAnalysis();

  await runAnalysis();

  expect(decodedAssetIds).toEqual(['asset-0']);
});

test('checks a not-checked photo on retry', async () => {
  const { runAnalysis, deviceAnalysis, projectId, platform, listStorePhotos } =
    await createDeviceFixture(1);
  platform.photoLibrary.cloudAssetIds.add('asset-0');
  await runAnalysis();
  platform.photoLibrary.cloudAssetIds.clear();

  await deviceAnalysis.retryAnalysis(projectId);

  expect(listStorePhotos()).toMatchObject([CHECKED_PHOTO]);
});

test('is interrupted without marking photos when the permission is lost', async () => {
  const { runAnalysis, platform, getRunState, listStorePhotos } = await createDeviceFixture(1);
  Object.assign(platform.photoLibrary, { permission: 'denied', assets: [] });

  await runAnalysis();

  expect(getRunState()).toMatchObject({ status: 'interrupted' });
  expect(listStorePhotos()).toMatchObject([{ notCheckedCause: null }]);
});

test('is interrupted without marking photos when the face model fails to load', async () => {
  const { runAnalysis, platform, getRunState, listStorePhotos } = await createDeviceFixture(1);
  platform.modelRunner.loadFaceModel = () => Promise.reject(new Error('Load failed'));

  await runAnalysis();

  expect(getRunState()).toMatchObject({ status: 'interrupted' });
  expect(listStorePhotos()).toMatchObject([{ notCheckedCause: null }]);
});
