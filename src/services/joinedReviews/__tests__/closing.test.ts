import { startServerForTests } from '@test/support/testHost';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { updateClosedFlag } from '@/database/joinedReviewRepository';

import { createJoinedShare, launchReviewerApp, type SharedProject } from './testReviewer';

const server = await startServerForTests();

const CLOSINGS: Record<string, (share: SharedProject) => Promise<unknown>> = {
  'the share is revoked': ({ host }) => host.sharing.revokeShare(host.projectId),
  'the share expires': ({ shareId }) => server.expireShare(shareId),
  'the project is deleted': async ({ host }) => {
    await host.projects.deleteProject(host.projectId);
    await host.sharing.flushOutbox();
  },
  'the reviewer is removed': async ({ host, fetchReviewers }) => {
    const [reviewer] = await fetchReviewers();
    await host.sharing.removeReviewer(host.projectId, reviewer!.id);
  },
};

function getTimeAfterExpiry() {
  return Date.now() + 8 * millisecondsInDay;
}

describe('closing', () => {
  it.each(Object.entries(CLOSINGS))('closes the review when %s', async (_title, closeShare) => {
    const { app, share, shareId } = await createJoinedShare(server);
    await closeShare(share);

    await app.refreshReview(shareId);

    expect(await app.findReview()).toMatchObject({ isClosed: true });
  });

  it('removes the previews from disk and memory', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);
    const clearImageMemoryCache = vi.spyOn(app.platform, 'clearImageMemoryCache');
    await server.expireShare(shareId);

    await app.refreshAllReviews();

    expect(app.listFiles()).toEqual([]);
    expect(clearImageMemoryCache).toHaveBeenCalledOnce();
  });

  it('keeps a vote that missed the closing', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await server.expireShare(shareId);

    await app.castVote(0, 'keep');
    await app.flushOutbox();

    expect(await app.findReview()).toMatchObject({ isClosed: true, unsentVoteCount: 1 });
  });

  it('removes the previews when expiresAt passes offline', async () => {
    const { app, share, shareId } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);
    app.setOnline(false);
    const laterApp = await launchReviewerApp(share, app.platform, getTimeAfterExpiry);

    onTestFinished(laterApp.startBackgroundWork());

    await expect.poll(laterApp.listFiles).toEqual([]);
    expect(await laterApp.findReview()).toMatchObject({ isClosed: true });
  });

  it('keeps the previews when the host has extended the stored expiry', async () => {
    const { app, host, share, shareId } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);
    await host.sharing.extendShare(host.projectId, 30);
    const { expiresAt } = (await host.findShare())!;
    const laterApp = await launchReviewerApp(share, app.platform, getTimeAfterExpiry);

    onTestFinished(laterApp.startBackgroundWork());

    await expect.poll(laterApp.findReview).toMatchObject({ expiresAt, isClosed: false });
    expect(laterApp.listFiles()).toHaveLength(6);
  });

  it('deletes at launch the previews that an interrupted closing left', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);
    await app.database.runTransaction((transaction) =>
      updateClosedFlag(transaction, shareId, true),
    );

    onTestFinished(app.startBackgroundWork());

    await expect.poll(app.listFiles).toEqual([]);
  });
});

describe('reopening', () => {
  it('sends the missed votes when the host extends the share', async () => {
    const { app, host, share, shareId } = await createJoinedShare(server);
    await server.expireShare(shareId);
    await app.castVote(0, 'keep');
    await app.flushOutbox();
    await host.sharing.extendShare(host.projectId, 7);

    onTestFinished(app.startBackgroundWork());

    await expect.poll(share.fetchVotes).toEqual(['keep', null, null]);
  });

  it('stays closed when the host shares again under a new code', async () => {
    const { app, host, shareId } = await createJoinedShare(server);
    await host.sharing.revokeShare(host.projectId);
    await host.shareProject();

    await app.refreshReview(shareId);

    expect(await app.findReview()).toMatchObject({ isClosed: true });
  });

  it('sends the missed votes as the same reviewer after a join with the new code', async () => {
    const { app, host, share } = await createJoinedShare(server);
    await app.castVote(0, 'keep');
    await app.flushOutbox();
    await host.sharing.revokeShare(host.projectId);
    await app.castVote(1, 'skip');
    await app.flushOutbox();
    const { code } = await host.shareProject();

    await app.joinReview({ code }, 'Zoë');
    await app.flushOutbox();

    expect(await share.fetchReviewers()).toMatchObject([{ voteCount: 2 }]);
  });
});
