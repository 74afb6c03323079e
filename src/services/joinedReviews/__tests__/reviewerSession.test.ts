import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createReviewerPhoto, createTestJoinedReview } from '@test/support/testJoinedReview';
import { describe, expect, it, vi } from 'vitest';

import { findJoinedReview } from '@/database/joinedReviewRepository';
import { listQueuedVotes } from '@/database/reviewerOutboxRepository';
import { createCoreServices } from '@/services/core/coreServices';
import { getOwnDecision } from '@/store/reviewerStore';

import { createReviewerEdits } from '../reviewerEdits';
import { createReviewerSession, type ReviewerSession } from '../reviewerSession';

function listDecisions({ store }: ReviewerSession) {
  return store.getState().photoIds.map((photoId) => getOwnDecision(store.getState(), photoId));
}

async function createTestSession() {
  const core = await createCoreServices(createFakePlatform());
  const { database } = core;
  const joinedReviews = createReviewerEdits(core, () => {});
  const { share, shareId, receiveChanges } = await createTestJoinedReview(core);
  const loadReview = async () => (await findJoinedReview(database, shareId))!;
  const openSession = async () =>
    createReviewerSession({ database, joinedReviews }, await loadReview());
  const session = await openSession();

  async function applyPoll(changes: Parameters<typeof receiveChanges>[0]) {
    await receiveChanges(changes);
    await session.updateReview(await loadReview());
  }

  return {
    session,
    joinedReviews,
    openSession,
    applyPoll,
    startSecondRound: () =>
      applyPoll({ share: { ...share, roundNumber: 2, roundPhotoIds: ['photo-3', 'photo-2'] } }),
    listOutbox: () => listQueuedVotes(database, shareId),
  };
}

describe('voting', () => {
  it('shows a vote before it is written', async () => {
    const { session } = await createTestSession();

    void session.castVote('photo-1', 'keep');

    expect(listDecisions(session)).toEqual(['keep', 'undecided', 'undecided']);
  });

  it('queues each write at once, ahead of later statements', async () => {
    const { session, listOutbox } = await createTestSession();

    void session.castVote('photo-1', 'keep');
    void session.castVote('photo-2', 'skip');

    expect(await listOutbox()).toHaveLength(2);
  });

  it('reverts a vote whose write fails', async () => {
    const { session, joinedReviews } = await createTestSession();
    await session.castVote('photo-1', 'keep');
    vi.spyOn(joinedReviews, 'saveVote').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(session.castVote('photo-1', 'skip')).rejects.toThrow('SQLITE_FULL');

    expect(listDecisions(session)).toEqual(['keep', 'undecided', 'undecided']);
  });

  it('keeps a vote that is cast during a reload', async () => {
    const { session } = await createTestSession();
    const reload = session.updateReview({ ...session.store.getState().review, contentRevision: 9 });

    await Promise.all([reload, session.castVote('photo-1', 'keep')]);

    expect(listDecisions(session)).toEqual(['keep', 'undecided', 'undecided']);
  });

  it('undoes a first vote with a retraction that has its own sequence number', async () => {
    const { session, listOutbox } = await createTestSession();
    await session.castVote('photo-1', 'keep');

    await session.undoLastVote();

    expect(await listOutbox()).toMatchObject([{ value: null, sequenceNumber: 2 }]);
  });

  it('resumes at the last viewed photo', async () => {
    const { session, openSession } = await createTestSession();
    session.showPhoto('photo-3');

    const { store } = await openSession();

    expect(store.getState().currentPhotoId).toBe('photo-3');
  });
});

describe('changes from the host', () => {
  it('appends a new photo even when it sorts first', async () => {
    const { session, applyPoll } = await createTestSession();

    await applyPoll({ photos: [createReviewerPhoto(3, { orderIndex: 0 })] });

    expect(session.store.getState().photoIds).toEqual(['photo-1', 'photo-2', 'photo-3', 'photo-4']);
  });

  it('moves to the next photo when the current one is removed', async () => {
    const { session, applyPoll } = await createTestSession();

    await applyPoll({ removedPhotoIds: ['photo-1'] });

    expect(session.store.getState().currentPhotoId).toBe('photo-2');
  });

  it('keeps the list when a round starts', async () => {
    const { session, startSecondRound } = await createTestSession();

    await startSecondRound();

    expect(session.store.getState().photoIds).toEqual(['photo-1', 'photo-2', 'photo-3']);
  });
});

describe('a second round', () => {
  it('lists only its photos, without their earlier votes', async () => {
    const { session, startSecondRound } = await createTestSession();
    await session.castVote('photo-2', 'keep');
    await startSecondRound();

    session.showRound(2);

    expect(listDecisions(session)).toEqual(['undecided', 'undecided']);
  });

  it('starts with the photos on which the reviewer has not voted', async () => {
    const { session, startSecondRound } = await createTestSession();
    await session.castVote('photo-2', 'keep');
    await startSecondRound();

    session.showRound(2);

    expect(session.store.getState().photoIds).toEqual(['photo-3', 'photo-2']);
  });

  it('keeps its order after a vote and a poll', async () => {
    const { session, startSecondRound, applyPoll } = await createTestSession();
    await session.castVote('photo-2', 'keep');
    await startSecondRound();
    session.showRound(2);
    await session.castVote('photo-2', 'skip');

    await applyPoll({ removedPhotoIds: ['photo-1'] });

    expect(session.store.getState().photoIds).toEqual(['photo-3', 'photo-2']);
  });

  it('restores the vote of the first round on undo', async () => {
    const { session, startSecondRound, listOutbox } = await createTestSession();
    await session.castVote('photo-2', 'keep');
    await startSecondRound();
    session.showRound(2);
    await session.castVote('photo-2', 'skip');

    await session.undoLastVote();

    expect(await listOutbox()).toMatchObject([{ value: 'keep', roundNumber: 1 }]);
  });

  it('opens on the overview before its first vote', async () => {
    const { openSession, startSecondRound } = await createTestSession();
    await startSecondRound();

    const { store } = await openSession();

    expect(store.getState().isOverviewShown).toBe(true);
  });

  it('resumes at its first unvoted photo', async () => {
    const { session, openSession, startSecondRound } = await createTestSession();
    await startSecondRound();
    await session.castVote('photo-2', 'skip');

    const { store } = await openSession();

    expect(store.getState()).toMatchObject({ isOverviewShown: false, currentPhotoId: 'photo-3' });
  });
});
