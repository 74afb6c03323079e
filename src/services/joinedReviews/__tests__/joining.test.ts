import { createFakePlatform } from '@test/fakes/fakePlatform';
import { joinAsReviewer } from '@test/support/apiReviewer.mts';
import { startServerForTests } from '@test/support/testHost';
import { describe, expect, it, vi } from 'vitest';

import { listJoinedPhotos } from '@/database/joinedPhotoRepository';
import { listJoinedReviewSummaries } from '@/database/joinedSummaryRepository';

import { createJoinedShare, createSharedProject, launchReviewerApp } from './testReviewer';

const server = await startServerForTests();

describe('joinReview', () => {
  it('stores the review and its photos', async () => {
    const { app, shareId, photoIds } = await createJoinedShare(server);

    expect(await listJoinedReviewSummaries(app.database)).toMatchObject([
      { id: shareId, hasLoaded: true, photoCount: 3, coverPhotoId: photoIds[0] },
    ]);
  });

  it('remembers the display name', async () => {
    const { app, link } = await createJoinedShare(server);

    await app.joinReview({ link }, '  Grandma ');

    expect(app.preferences.store.getState().displayName).toBe('Grandma');
  });

  it('creates one reviewer when it is retried after a lost response', async () => {
    const share = await createSharedProject(server);
    const app = await launchReviewerApp(share, createFakePlatform({ apiUrl: server.url }));
    server.addFault({ path: '/shares/join', effect: 'drop_response', count: 1 });
    await expect(app.joinReview({ code: share.code }, 'Zoë')).rejects.toThrow();

    await app.joinReview({ code: share.code }, 'Zoë');

    expect(await share.fetchReviewers()).toHaveLength(1);
  });

  it('succeeds when only the first state request fails', async () => {
    const share = await createSharedProject(server);
    const app = await launchReviewerApp(share, createFakePlatform({ apiUrl: server.url }));
    server.addFault({ path: '/state$', effect: 'fail' });

    await app.joinReview({ code: share.code }, 'Zoë');

    expect(await app.findReview()).toMatchObject({ hasLoaded: false, isClosed: false });
  });

  it('restores the votes after the review was removed from the phone', async () => {
    const { app, shareId, code } = await createJoinedShare(server);
    await app.castVote(1, 'skip');
    await app.flushOutbox();
    await app.removeReview(shareId);

    await app.joinReview({ code }, 'Zoë');

    expect(await app.listVotes()).toEqual([null, 'skip', null]);
  });

  it('continues from the sequence number of the server', async () => {
    const { app, share, shareId, code } = await createJoinedShare(server);
    await app.castVote(0, 'skip');
    await app.flushOutbox();
    await app.removeReview(shareId);
    await app.joinReview({ code }, 'Zoë');

    await app.castVote(0, 'keep');
    await app.flushOutbox();

    expect(await share.fetchVotes()).toEqual(['keep', null, null]);
  });
});

describe('removeReview', () => {
  it('deletes the rows, the files and the token', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);

    await app.removeReview(shareId);

    expect(await listJoinedPhotos(app.database, shareId)).toEqual([]);
    expect(app.listFiles()).toEqual([]);
    expect(await app.platform.tokenStore.getToken(`device-token.${shareId}`)).toBeNull();
  });
});

describe('refreshReview', () => {
  it('writes nothing when nothing has changed', async () => {
    const { app, shareId } = await createJoinedShare(server);
    const commitListener = vi.fn();
    app.database.addCommitListener(commitListener);

    await app.refreshReview(shareId);

    expect(commitListener).not.toHaveBeenCalled();
  });

  it('keeps a local vote that is newer than the vote on the server', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await app.castVote(0, 'keep');
    await app.flushOutbox();
    server.addFault({ path: '/votes$', effect: 'fail' });
    await app.castVote(0, 'skip');

    await app.refreshReview(shareId);

    expect(await app.listVotes()).toEqual(['skip', null, null]);
  });

  it('does not change contentRevision for the echo of a sent vote', async () => {
    const { app, shareId } = await createJoinedShare(server);
    await app.castVote(0, 'keep');
    await app.flushOutbox();

    await app.refreshReview(shareId);

    expect(await app.findReview()).toMatchObject({ contentRevision: 1 });
  });

  it('stores the notes of other reviewers', async () => {
    const { app, shareId, code, photoIds } = await createJoinedShare(server);
    const otherReviewer = await joinAsReviewer(server.url, code, { displayName: 'Tom' });
    await otherReviewer.addNote(photoIds[0]!, 'Great light');

    await app.refreshReview(shareId);

    expect(await app.listNotes()).toMatchObject([{ authorName: 'Tom', text: 'Great light' }]);
  });

  it('removes a note that the host deleted', async () => {
    const { app, host, shareId } = await createJoinedShare(server);
    const noteId = await app.writeNote(0, 'Great light');
    await app.flushOutbox();
    await host.sharing.refreshShare(host.projectId);
    await host.sharing.deleteNote(host.projectId, noteId);
    await host.sharing.flushOutbox();

    await app.refreshReview(shareId);

    expect(await app.listNotes()).toEqual([]);
  });

  it('deletes the files of a photo that the host dropped', async () => {
    const { app, share, shareId, photoIds } = await createJoinedShare(server);
    await app.offlineDownloads.startDownload(shareId);
    await share.dropPhoto(photoIds[0]!);

    await app.refreshReview(shareId);

    expect(app.listFiles()).toHaveLength(4);
  });

  it('does not count a photo that the host dropped, or its vote', async () => {
    const { app, share, shareId, photoIds } = await createJoinedShare(server);
    await app.castVote(0, 'keep');
    await app.castVote(1, 'skip');
    await share.dropPhoto(photoIds[0]!);

    await app.refreshReview(shareId);

    expect(await listJoinedReviewSummaries(app.database)).toMatchObject([
      { photoCount: 2, keepCount: 0, skipCount: 1 },
    ]);
  });
});
