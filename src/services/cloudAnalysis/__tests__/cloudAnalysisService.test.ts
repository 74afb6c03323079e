import { startServerForTests } from '@test/support/testHost';
import { describe, expect, test, vi } from 'vitest';

import { createCloudFixture } from './cloudFixture';

const server = await startServerForTests();

describe('planAnalysis', () => {
  test('counts only the previews that the active share lacks', async () => {
    const { shareProject, photoIds, planAnalysis } = await createCloudFixture(server, 3);
    await shareProject({ photoIds: photoIds.slice(0, 2) });

    expect(await planAnalysis()).toMatchObject({ photoIds, uploadPhotoIds: [photoIds[2]] });
  });

  test('counts every preview when the share is revoked', async () => {
    const { shareProject, sharing, projectId, planAnalysis } = await createCloudFixture(server);
    await shareProject();
    await sharing.revokeShare(projectId);

    expect((await planAnalysis()).uploadPhotoIds).toHaveLength(2);
  });

  test('counts every preview when the host has signed out', async () => {
    const { shareProject, session, planAnalysis } = await createCloudFixture(server);
    await shareProject();
    await session.signOut();

    expect((await planAnalysis()).uploadPhotoIds).toHaveLength(2);
  });

  test('defers the photos beyond the quota', async () => {
    const { reduceQuota, photoIds, planAnalysis } = await createCloudFixture(server, 3);
    await reduceQuota(1);

    expect(await planAnalysis()).toMatchObject({ photoIds: [photoIds[0]], deferredCount: 2 });
  });
});

describe('startAnalysis', () => {
  test('applies cloud hints for a redeemer without an account', async () => {
    const { session, runAnalysis, listStorePhotos } = await createCloudFixture(server, 1);
    await session.signOut();

    await runAnalysis();

    expect(listStorePhotos()).toMatchObject([
      { hint: { source: 'cloud', faceCount: 2, reason: 'everyone_smiling' } },
    ]);
  });

  test('leaves no preview on the server', async () => {
    const { runAnalysis, listStoredFiles } = await createCloudFixture(server);

    await runAnalysis();

    expect(await listStoredFiles()).toEqual([]);
  });

  test('uploads only the previews that the active share lacks', async () => {
    const { shareProject, photoIds, runAnalysis, getRunState, countRequests } =
      await createCloudFixture(server, 3);
    await shareProject({ photoIds: photoIds.slice(0, 2) });

    await runAnalysis();

    expect(countRequests('PUT', /^\/ai\//)).toBe(1);
    expect(getRunState()).toMatchObject({ summary: { measuredCount: 3 } });
  });

  test('groups similar photos across the split after 500 photos', async () => {
    const fixture = await createCloudFixture(server, 501);
    fixture.failDecodesExcept(['asset-499', 'asset-500']);
    await fixture.database.runTransaction((transaction) =>
      transaction.runStatement('UPDATE photos SET taken_at = 0'),
    );

    await fixture.runAnalysis();

    const hint = { similarGroupSize: 2 };
    expect(fixture.countRequests('POST', /^\/ai\/review$/)).toBe(2);
    expect(fixture.listStorePhotos().slice(499)).toMatchObject([{ hint }, { hint }]);
  });

  test('records one ai_run history event', async () => {
    const { runAnalysis, database } = await createCloudFixture(server);

    await runAnalysis();

    expect(await database.queryRows('SELECT payload FROM history_events')).toEqual([
      { payload: '{"source":"cloud","photoCount":2,"blurryCount":0,"similarGroupCount":0}' },
    ]);
  });

  test('reports a missing original as not checked', async () => {
    const { platform, failDecodesExcept, runAnalysis, listStorePhotos } =
      await createCloudFixture(server);
    platform.photoLibrary.assets = platform.photoLibrary.assets.slice(1);
    failDecodesExcept(['asset-1']);

    await runAnalysis();

    expect(listStorePhotos().map((photo) => photo.notCheckedCause)).toEqual(['missing', null]);
  });

  test('reports a photo that the server cannot analyse as not checked', async ({
    onTestFinished,
  }) => {
    const { runAnalysis, listStorePhotos } = await createCloudFixture(server, 1);
    const measurePhoto = vi.spyOn(server.dependencies.photoAnalyzer, 'measurePhoto');
    measurePhoto.mockRejectedValue(new Error('Corrupt preview'));
    onTestFinished(() => measurePhoto.mockRestore());

    await runAnalysis();

    expect(listStorePhotos()).toMatchObject([{ hint: null, notCheckedCause: 'unreadable' }]);
  });

  test('is interrupted with the remaining quota on a 429', async () => {
    const { planAnalysis, reduceQuota, runAnalysis, getRunState } =
      await createCloudFixture(server);
    const plan = await planAnalysis();
    await reduceQuota(1);

    await runAnalysis(plan);

    expect(getRunState()).toMatchObject({ error: { quota: { remainingCount: 1 } } });
  });
});

describe('when the share closes after consent', () => {
  /** The consent covers two reused previews and one upload. */
  async function runAfterRevocation() {
    const fixture = await createCloudFixture(server, 3);
    await fixture.shareProject({ photoIds: fixture.photoIds.slice(0, 2) });
    const plan = await fixture.planAnalysis();
    await fixture.sharing.revokeShare(fixture.projectId);
    await fixture.runAnalysis(plan);
    return fixture;
  }

  test('uploads only the consented preview', async () => {
    const { countRequests } = await runAfterRevocation();

    expect(countRequests('PUT', /^\/ai\//)).toBe(1);
  });

  test('refunds the photos whose previews were to be reused', async () => {
    const { fetchRemainingCount } = await runAfterRevocation();

    expect(await fetchRemainingCount()).toBe(1999);
  });

  test('reports no photo as unreadable', async () => {
    const { listStorePhotos } = await runAfterRevocation();

    expect(listStorePhotos().map((photo) => photo.notCheckedCause)).toEqual([null, null, null]);
  });
});
