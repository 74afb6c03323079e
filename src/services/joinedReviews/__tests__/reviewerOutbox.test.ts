import { randomUUID } from 'node:crypto';

import { startServerForTests } from '@test/support/testHost';
import { describe, expect, it, vi } from 'vitest';

import { createJoinedShare, createSharedProject, launchReviewerApp } from './testReviewer';

const server = await startServerForTests();

function countVoteRequests(shareId: string) {
  return server.listRequests().filter(({ path }) => path === `/shares/${shareId}/votes`).length;
}

describe('the reviewer outbox', () => {
  it('sends offline changes after a restart', async () => {
    const { app, share } = await createJoinedShare(server);
    app.setOnline(false);
    await app.castVote(0, 'keep');
    await app.writeNote(0, 'Great light');
    await app.flushOutbox();
    const restartedApp = await launchReviewerApp(share, app.platform);

    restartedApp.setOnline(true);
    await restartedApp.flushOutbox();

    expect(await share.fetchVotes()).toEqual(['keep', null, null]);
    expect(await share.fetchNoteTexts()).toEqual(['Great light']);
    expect(await restartedApp.findReview()).toMatchObject({ outboxRowCount: 0 });
  });

  it('counts a changed vote once', async () => {
    const { app } = await createJoinedShare(server);
    app.setOnline(false);

    await app.castVote(0, 'keep');
    await app.castVote(0, 'skip');

    expect(await app.findReview()).toMatchObject({ unsentVoteCount: 1 });
  });

  it('stores no vote when its outbox row cannot be written', async () => {
    const { app } = await createJoinedShare(server);
    await app.database.runTransaction(({ runScript }) => runScript('DROP TABLE reviewer_outbox'));

    await expect(app.castVote(0, 'keep')).rejects.toThrow();

    expect(await app.listVotes()).toEqual([null, null, null]);
  });

  it('retracts a sent vote', async () => {
    const { app, share } = await createJoinedShare(server);
    await app.castVote(0, 'keep');
    await app.flushOutbox();

    await app.castVote(0, null);
    await app.flushOutbox();

    expect(await share.fetchVotes()).toEqual([null, null, null]);
  });

  it('sends 201 votes in two requests', async () => {
    const { app, shareId } = await createJoinedShare(server);
    app.setOnline(false);
    for (let voteIndex = 0; voteIndex < 201; voteIndex++) {
      await app.saveVote(shareId, { photoId: randomUUID(), value: 'keep', roundNumber: 1 });
    }

    app.setOnline(true);
    await app.flushOutbox();

    expect(countVoteRequests(shareId)).toBe(2);
  });

  it('sends a vote that changed while its request was in flight', async () => {
    const { app, share, shareId } = await createJoinedShare(server);
    server.addFault({ path: '/votes$', delayMs: 120_000 });
    await app.castVote(0, 'keep');
    await vi.waitUntil(() => countVoteRequests(shareId) === 1, 30_000);

    await app.castVote(0, 'skip');
    server.clearFaults();
    await app.flushOutbox();

    expect(await share.fetchVotes()).toEqual(['skip', null, null]);
  });

  it.each([408, 429, 500, 503])('keeps a vote queued after status %i', async (status) => {
    const { app } = await createJoinedShare(server, { photoCount: 1 });
    server.addFault({ path: '/votes$', effect: 'fail', status });

    await app.castVote(0, 'keep');
    await app.flushOutbox();

    expect(await app.findReview()).toMatchObject({ unsentVoteCount: 1, isClosed: false });
  });

  it('keeps a vote queued while the keychain is locked', async () => {
    const { app } = await createJoinedShare(server);
    vi.spyOn(app.platform.tokenStore, 'getToken').mockRejectedValue(new Error('Locked'));

    await app.castVote(0, 'keep');
    await app.flushOutbox();

    expect(await app.findReview()).toMatchObject({ unsentVoteCount: 1, isClosed: false });
  });

  it('marks a rejected note and sends the next one', async () => {
    const { app, share, photoIds } = await createJoinedShare(server);
    await share.dropPhoto(photoIds[0]!);

    await app.writeNote(0, 'On a dropped photo');
    await app.writeNote(1, 'On a shared photo');
    await app.flushOutbox();

    expect(await app.listNotes()).toMatchObject([
      { deliveryStatus: 'rejected' },
      { deliveryStatus: 'sent' },
    ]);
  });

  it('sends a rejected vote again when its photo returns', async () => {
    const { app, host, share, shareId, photoIds } = await createJoinedShare(server);
    await share.dropPhoto(photoIds[0]!);
    await app.castVote(0, 'keep');
    await app.flushOutbox();
    await host.sharing.addPhotos(host.projectId, [photoIds[0]!]);
    await host.sharing.resumeUpload(host.projectId);

    await app.refreshReview(shareId);
    await app.flushOutbox();

    expect(await share.fetchVotes()).toEqual(['keep', null, null]);
  });

  it('sends the votes of one review while another keeps failing', async () => {
    const { app, shareId } = await createJoinedShare(server);
    const otherShare = await createSharedProject(server, { photoCount: 1 });
    await app.joinReview({ code: otherShare.code }, 'Zoë');
    server.addFault({ path: shareId, effect: 'fail' });
    await app.castVote(0, 'keep');

    await app.saveVote(otherShare.shareId, {
      photoId: otherShare.photoIds[0]!,
      value: 'skip',
      roundNumber: 1,
    });
    await app.flushOutbox();

    expect(await otherShare.fetchVotes()).toEqual(['skip']);
  });

  it('deletes a note whose creation was never acknowledged', async () => {
    const { app, share, shareId } = await createJoinedShare(server);
    server.addFault({ method: 'POST', path: '/notes$', effect: 'drop_response' });
    const noteId = await app.writeNote(0, 'Great light');
    await app.flushOutbox();

    await app.deleteNote(shareId, noteId);
    await app.flushOutbox();

    expect(await share.fetchNoteTexts()).toEqual([]);
  });

  it('tells the host that the reviewer has finished', async () => {
    const { app, share, shareId } = await createJoinedShare(server);
    await app.castVote(0, 'keep');

    await app.finishRound(shareId, 1);
    await app.flushOutbox();

    expect(await share.fetchReviewers()).toMatchObject([{ voteCount: 1, isFinished: true }]);
  });
});
