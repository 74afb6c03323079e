import type { HostState } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from '@/database/database';
import { insertHistoryEvents, type HistoryEvent } from '@/database/historyEventRepository';
import { deleteNotes, upsertNotes } from '@/database/noteRepository';
import {
  deleteReviewers,
  listReviewerIds,
  updateFinishTimes,
  upsertReviewers,
} from '@/database/reviewerRepository';
import { updateSharedPhotoStatus } from '@/database/sharedPhotoRepository';
import { updateShareStatus } from '@/database/shareRepository';
import { listVoteChanges, saveVotes, type VoteChange } from '@/database/voteRepository';

import { writeServerShare } from './sharingContext';

/** The photos whose tally or note count may have changed. */
export type ChangedPhotos = string[] | 'all';

/** A reviewer's row follows their votes when they finished or changed their name after voting. */
export async function hasUnknownReviewer(
  reader: SqlReader,
  projectId: string,
  pages: readonly HostState[],
): Promise<boolean> {
  const knownIds = new Set([
    ...(await listReviewerIds(reader, projectId)),
    ...pages.flatMap((page) => page.reviewers.map((reviewer) => reviewer.id)),
  ]);
  return pages.some(
    ({ votes, notes }) =>
      votes.some(({ reviewerId }) => !knownIds.has(reviewerId)) ||
      notes.some(({ authorId }) => authorId !== null && !knownIds.has(authorId)),
  );
}

function createVoteEvent(change: VoteChange): HistoryEvent {
  const { photoId, reviewerId, reviewerName, value, roundNumber, updatedAt } = change;
  return {
    type: 'vote',
    payload: { photoId, reviewerId, reviewerName, value, roundNumber },
    at: updatedAt,
  };
}

/** Returns the ids of the photos that the page's votes and notes belong to. */
async function writePage(
  transaction: SqlTransaction,
  projectId: string,
  page: HostState,
): Promise<string[]> {
  const uploadedIds = page.photos.filter((photo) => photo.hasPreview).map(({ photoId }) => photoId);
  await updateSharedPhotoStatus(transaction, uploadedIds, 'uploaded');
  await deleteReviewers(transaction, page.removedReviewerIds);

  const voteChanges = await listVoteChanges(transaction, page.votes);
  await saveVotes(transaction, voteChanges);
  await insertHistoryEvents(transaction, projectId, voteChanges.map(createVoteEvent));

  await upsertNotes(transaction, page.notes);
  const deletedNotePhotoIds = await deleteNotes(transaction, page.deletedNoteIds);

  const { status, version: stateVersion } = page;
  await updateShareStatus(transaction, { projectId, status, stateVersion });
  return [...voteChanges, ...page.notes].map(({ photoId }) => photoId).concat(deletedNotePhotoIds);
}

export async function writeStatePages(
  transaction: SqlTransaction,
  projectId: string,
  pages: readonly HostState[],
  currentTime: number,
): Promise<ChangedPhotos> {
  const share = pages.flatMap((page) => page.share ?? []).at(-1);
  const isFirstActivation = share !== undefined && (await writeServerShare(transaction, share));
  const reviewers = pages.flatMap((page) => page.reviewers);
  await upsertReviewers(transaction, projectId, reviewers);
  await updateFinishTimes(transaction, projectId, currentTime);

  const photoIds = new Set<string>();
  for (const page of pages) {
    (await writePage(transaction, projectId, page)).forEach((photoId) => photoIds.add(photoId));
  }
  const hasRemovedReviewer = pages.some((page) => page.removedReviewerIds.length > 0);
  return isFirstActivation || hasRemovedReviewer ? 'all' : [...photoIds];
}
