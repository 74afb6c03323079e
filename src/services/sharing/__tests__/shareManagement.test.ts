import { joinAsReviewer } from '@test/support/apiReviewer.mts';
import {
  createTestHost,
  createTestReview,
  signInHost,
  startServerForTests,
} from '@test/support/testHost';
import { describe, expect, it } from 'vitest';

import { listReviewerProgress } from '@/database/reviewerRepository';
import { getPhoto } from '@/store/projectStore';

const server = await startServerForTests();

async function createReviewWithVote() {
  const review = await createTestReview(server);
  await review.reviewer.castVotes([review.photoIds[0]], 'keep');
  await review.sharing.refreshShare(review.projectId);
  const getKeepVoteCount = () =>
    getPhoto(review.store.getState(), review.photoIds[0]).keepVoteCount;
  return { ...review, getKeepVoteCount };
}

describe('revoking and reopening', () => {
  it('closes the review for reviewers', async () => {
    const { sharing, projectId, reviewer } = await createTestReview(server);

    await sharing.revokeShare(projectId);

    await expect(reviewer.fetchState()).rejects.toThrow('closed');
  });

  it('reopens the same share under a new code', async () => {
    const { sharing, projectId, shareProject, share } = await createTestReview(server);
    await sharing.revokeShare(projectId);

    const reopenedShare = await shareProject();

    expect(reopenedShare).toMatchObject({ id: share.id, status: 'active' });
    expect(reopenedShare.code).not.toBe(share.code);
  });

  it('counts a returning reviewer once', async () => {
    const review = await createReviewWithVote();
    await review.sharing.revokeShare(review.projectId);
    const { code } = await review.shareProject();
    const { joinSecret } = review.reviewer;

    const reviewer = await joinAsReviewer(server.url, code, { joinSecret });
    await reviewer.castVotes([review.photoIds[0]], 'keep');
    await review.sharing.refreshShare(review.projectId);

    expect(review.getKeepVoteCount()).toBe(1);
  });

  it('extends an expired share under the same code', async () => {
    const { sharing, projectId, share, findShare } = await createTestReview(server);
    await server.expireShare(share.id);
    await sharing.refreshShare(projectId);

    await sharing.extendShare(projectId, 3);

    expect(await findShare()).toMatchObject({ status: 'active', code: share.code });
  });
});

describe('access', () => {
  it('invalidates the previous code on rotation', async () => {
    const { sharing, projectId, share } = await createTestReview(server);

    await sharing.rotateInvitation(projectId);

    await expect(joinAsReviewer(server.url, share.code)).rejects.toThrow('invitation_not_found');
  });

  it('removes a reviewer with their votes', async () => {
    const { sharing, projectId, reviewer, getKeepVoteCount } = await createReviewWithVote();

    await sharing.removeReviewer(projectId, reviewer.id);

    expect(getKeepVoteCount()).toBe(0);
  });
});

describe('a share of another account', () => {
  it('is not polled, and so is not mistaken for a deleted one', async () => {
    const review = await createTestReview(server);
    await signInHost(review, server);

    await review.sharing.refreshShare(review.projectId);

    expect(await review.findShare()).toMatchObject({ status: 'active' });
  });

  it('cannot be revoked', async () => {
    const review = await createTestReview(server);
    await signInHost(review, server);

    await expect(review.sharing.revokeShare(review.projectId)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('loses its votes when a new share replaces it', async () => {
    const review = await createReviewWithVote();
    await signInHost(review, server);

    await review.shareProject();

    expect(review.getKeepVoteCount()).toBe(0);
  });
});

describe('rounds and the shortlist', () => {
  it('stores the new round', async () => {
    const { sharing, projectId, photoIds, findShare } = await createTestReview(server);

    await sharing.startRound(projectId, [photoIds[1]]);

    expect(await findShare()).toMatchObject({ roundNumber: 2, roundPhotoIds: [photoIds[1]] });
  });

  it('resets each reviewer’s progress for the new round', async () => {
    const { sharing, database, projectId, photoIds, reviewer } = await createReviewWithVote();
    await reviewer.finishRound();
    await sharing.refreshShare(projectId);

    await sharing.startRound(projectId, photoIds);

    expect(await listReviewerProgress(database, projectId)).toMatchObject([
      { voteCount: 0, isFinished: false },
    ]);
  });

  it('publishes only photos that are in the share', async () => {
    const { sharing, shareProject, projectId, photoIds, findShare } = await createTestHost(server);
    await shareProject({ photoIds: [photoIds[0]] });

    await sharing.publishShortlist(projectId, photoIds);

    expect((await findShare())?.shortlistPhotoIds).toEqual([photoIds[0]]);
  });

  it('unpublishes the shortlist', async () => {
    const { sharing, projectId, photoIds, findShare } = await createTestReview(server);
    await sharing.publishShortlist(projectId, photoIds);

    await sharing.unpublishShortlist(projectId);

    expect((await findShare())?.shortlistPhotoIds).toBeNull();
  });
});
