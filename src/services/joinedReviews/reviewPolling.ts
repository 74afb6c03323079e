import type { ReviewerState } from '@shortroll/contract';

import { hasErrorCode } from '@/api/apiError';
import type { SqlTransaction } from '@/database/database';
import { deleteJoinedNotes, upsertJoinedNotes } from '@/database/joinedNoteRepository';
import { deleteJoinedPhotos, upsertJoinedPhotos } from '@/database/joinedPhotoRepository';
import {
  findJoinedReview,
  incrementContentRevision,
  updateClosedFlag,
  updateReviewFromPage,
  type JoinedReview,
} from '@/database/joinedReviewRepository';
import { upsertOwnVotes } from '@/database/joinedVoteRepository';
import { requeueNoteDeletions, requeueRejectedVotes } from '@/database/reviewerOutboxRepository';

import { listImageKeys } from './previewCache';
import type { ReviewerContext } from './reviewerContext';
import { closeReview } from './reviewMembership';

export async function writeReviewerPage(
  transaction: SqlTransaction,
  shareId: string,
  page: ReviewerState,
): Promise<void> {
  const isStillJoined = await updateReviewFromPage(transaction, shareId, page);
  if (!isStillJoined) {
    return;
  }
  const changedRowCounts = [
    await upsertJoinedPhotos(transaction, shareId, page.photos),
    await deleteJoinedPhotos(transaction, shareId, page.removedPhotoIds),
    await upsertOwnVotes(transaction, shareId, page.votes),
    await upsertJoinedNotes(transaction, shareId, page.notes),
    await deleteJoinedNotes(transaction, shareId, page.deletedNoteIds),
  ];
  if (changedRowCounts.some((rowCount) => rowCount > 0)) {
    const photoIds = page.photos.map((photo) => photo.photoId);
    const noteIds = page.notes.map((note) => note.id);
    await requeueRejectedVotes(transaction, shareId, photoIds);
    await requeueNoteDeletions(transaction, shareId, noteIds);
    await incrementContentRevision(transaction, shareId);
  }
}

async function storePage(
  { database, previewCache }: ReviewerContext,
  shareId: string,
  page: ReviewerState,
): Promise<void> {
  await database.runTransaction((transaction) => writeReviewerPage(transaction, shareId, page));
  for (const key of page.removedPhotoIds.flatMap((photoId) => listImageKeys(shareId, photoId))) {
    await previewCache.deleteImage(key);
  }
}

async function fetchChanges(context: ReviewerContext, review: JoinedReview): Promise<void> {
  let sinceVersion = review.stateVersion;
  let hasMore = true;
  while (hasMore) {
    const page = await context.api.fetchState(review.id, sinceVersion);
    if (page.version !== sinceVersion) {
      await storePage(context, review.id, page);
    }
    sinceVersion = page.version;
    hasMore = page.hasMore;
  }
}

/** Stores the server's changes, and closes or reopens the review according to its answer. */
export async function pollReview(
  context: ReviewerContext,
  shareId: string,
  onReopened: () => void,
): Promise<void> {
  const { database } = context;
  // Read before the request, so that a response from before a closing cannot reopen the review.
  const review = await findJoinedReview(database, shareId);
  if (!review) {
    return;
  }
  try {
    await fetchChanges(context, review);
  } catch (error) {
    if (hasErrorCode(error, 'closed')) {
      return closeReview(context, shareId);
    }
    throw error;
  }
  if (review.isClosed) {
    await database.runTransaction((transaction) => updateClosedFlag(transaction, shareId, false));
    onReopened();
  }
}
