import { joinAsReviewer } from '@test/support/apiReviewer.mts';
import { createTestReview, startServerForTests } from '@test/support/testHost';
import { describe, expect, it, vi } from 'vitest';

import { listProjectNotes } from '@/database/noteRepository';
import { listReviewerProgress } from '@/database/reviewerRepository';
import { getPhoto } from '@/store/projectStore';

const server = await startServerForTests();

/** A review whose first photo has one keep vote that the host has received. */
async function createFixture(options: { photoCount?: number } = {}) {
  const review = await createTestReview(server, options);
  const { sharing, database, projectId, store, reviewer } = review;
  const photoId = review.photoIds[0];
  await reviewer.castVotes([photoId], 'keep');
  await sharing.refreshShare(projectId);
  return {
    ...review,
    photoId,
    pollShare: () => sharing.refreshShare(projectId),
    getFirstPhoto: () => getPhoto(store.getState(), photoId),
    listVoteEvents: () =>
      database.queryRows(
        `SELECT payload ->> 'reviewerName' AS reviewerName, payload ->> 'value' AS value
         FROM history_events WHERE type = 'vote' ORDER BY id`,
      ),
  };
}

describe('refreshShare', () => {
  it('replaces a changed vote in the open project store', async () => {
    const { reviewer, photoId, pollShare, getFirstPhoto } = await createFixture();
    await reviewer.castVotes([photoId], 'skip');

    await pollShare();

    expect(getFirstPhoto()).toMatchObject({ keepVoteCount: 0, skipVoteCount: 1 });
  });

  it('removes a retracted vote', async () => {
    const { reviewer, photoId, pollShare, getFirstPhoto } = await createFixture();
    await reviewer.castVotes([photoId], null);

    await pollShare();

    expect(getFirstPhoto().keepVoteCount).toBe(0);
  });

  it('records one history event for a vote that is cast twice', async () => {
    const { reviewer, photoId, pollShare, listVoteEvents } = await createFixture();
    await reviewer.castVotes([photoId], 'keep');

    await pollShare();

    expect(await listVoteEvents()).toEqual([{ reviewerName: 'Zoë', value: 'keep' }]);
  });

  it('stores a note with its author', async () => {
    const { reviewer, photoId, pollShare, database, projectId } = await createFixture();
    await reviewer.addNote(photoId, 'Lovely 🌸');

    await pollShare();

    expect(await listProjectNotes(database, projectId)).toMatchObject([
      { authorName: 'Zoë', text: 'Lovely 🌸' },
    ]);
  });

  it('removes a note that its author deleted', async () => {
    const { reviewer, photoId, pollShare, getFirstPhoto } = await createFixture();
    const noteId = await reviewer.addNote(photoId, 'Lovely');
    await pollShare();
    await reviewer.deleteNote(noteId);

    await pollShare();

    expect(getFirstPhoto().noteCount).toBe(0);
  });

  it('neither commits nor notifies the store when nothing changed', async () => {
    const { pollShare, database, store } = await createFixture();
    const listener = vi.fn();
    database.addCommitListener(listener);
    store.subscribe(listener);

    await pollShare();

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the votes that arrive on an earlier page than their reviewer', async () => {
    const { share, photoIds, pollShare, database, projectId } = await createFixture({
      photoCount: 60,
    });
    for (let index = 0; index < 18; index++) {
      const reviewer = await joinAsReviewer(server.url, share.code);
      await reviewer.castVotes(photoIds, 'keep');
      await reviewer.finishRound();
    }

    await pollShare();

    const reviewers = await listReviewerProgress(database, projectId);
    expect(reviewers.slice(1)).toMatchObject(Array(18).fill({ voteCount: 60, isFinished: true }));
  });

  it('does not restore a code that was rotated during the request', async () => {
    const { sharing, reviewer, photoId, projectId, pollShare, database, findShare } =
      await createFixture();
    await sharing.rotateInvitation(projectId);
    await reviewer.castVotes([photoId], 'skip');
    const staleCode = (await findShare())?.code;
    const { runTransaction } = database;
    vi.spyOn(database, 'runTransaction').mockImplementationOnce(async (writePages) => {
      await sharing.rotateInvitation(projectId);
      return runTransaction(writePages);
    });

    await pollShare();

    expect((await findShare())?.code).not.toBe(staleCode);
  });

  it('stores the expiry', async () => {
    const { share, pollShare, findShare } = await createFixture();
    await server.expireShare(share.id);

    await pollShare();

    expect(await findShare()).toMatchObject({ status: 'expired' });
  });

  it('forgets a share that the server no longer has, and keeps its votes', async () => {
    const { session, apiClient, share, pollShare, findShare, getFirstPhoto } =
      await createFixture();
    await session.runWithToken((token) =>
      apiClient.sendRequest({ method: 'DELETE', path: `/shares/${share.id}`, token }),
    );

    await pollShare();

    expect(await findShare()).toBeNull();
    expect(getFirstPhoto().keepVoteCount).toBe(1);
  });
});

describe('refreshAllShares', () => {
  it('fetches the votes of an open share', async () => {
    const { sharing, reviewer, photoId, getFirstPhoto } = await createFixture();
    await reviewer.castVotes([photoId], 'skip');

    await sharing.refreshAllShares();

    expect(getFirstPhoto().skipVoteCount).toBe(1);
  });

  it('resolves when a request fails', async () => {
    const { sharing } = await createFixture();
    server.addFault({ effect: 'fail' });

    await expect(sharing.refreshAllShares()).resolves.toBeUndefined();
  });
});
