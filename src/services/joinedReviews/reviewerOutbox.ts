import { MAX_VOTES_PER_BATCH } from '@shortroll/contract';

import { ApiError, hasErrorCode } from '@/api/apiError';
import { incrementContentRevision, listJoinedReviews } from '@/database/joinedReviewRepository';
import {
  deleteOutboxRows,
  listQueuedCommands,
  listQueuedVotes,
  markOutboxRowsRejected,
  type QueuedCommand,
  type QueuedVote,
} from '@/database/reviewerOutboxRepository';

import { isRetryableError } from '../sync/retryPolicy';
import type { ReviewerContext } from './reviewerContext';
import { closeReview } from './reviewMembership';

/** True when the server has refused this one request, and would refuse it again. */
function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'closed' && !isRetryableError(error);
}

/** Returns the votes that the server rejected. */
async function sendVotes(
  { api }: ReviewerContext,
  shareId: string,
  batch: QueuedVote[],
): Promise<QueuedVote[]> {
  try {
    const votes = batch.map(({ outboxId, ...vote }) => vote);
    const { rejectedPhotoIds } = await api.sendVotes(shareId, { votes });
    return batch.filter((vote) => rejectedPhotoIds.includes(vote.photoId));
  } catch (error) {
    if (isRejection(error)) {
      return batch;
    }
    throw error;
  }
}

async function flushVotes(context: ReviewerContext, shareId: string): Promise<void> {
  const votes = await listQueuedVotes(context.database, shareId);
  for (let offset = 0; offset < votes.length; offset += MAX_VOTES_PER_BATCH) {
    const batch = votes.slice(offset, offset + MAX_VOTES_PER_BATCH);
    const rejectedIds = (await sendVotes(context, shareId, batch)).map((vote) => vote.outboxId);
    const acceptedIds = batch
      .map((vote) => vote.outboxId)
      .filter((id) => !rejectedIds.includes(id));
    await context.database.runTransaction(async (transaction) => {
      await deleteOutboxRows(transaction, acceptedIds);
      await markOutboxRowsRejected(transaction, rejectedIds);
    });
  }
}

function sendCommand(
  { api }: ReviewerContext,
  shareId: string,
  command: QueuedCommand,
): Promise<unknown> {
  switch (command.operation) {
    case 'create_note':
      return api.createNote(shareId, {
        id: command.noteId,
        photoId: command.photoId,
        text: command.text,
      });
    case 'delete_note':
      return api.deleteNote(shareId, command.noteId);
    case 'finish':
      return api.finishRound(shareId, { roundNumber: command.roundNumber });
  }
}

async function flushCommand(
  context: ReviewerContext,
  shareId: string,
  command: QueuedCommand,
): Promise<void> {
  let isRejected = false;
  try {
    await sendCommand(context, shareId, command);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    isRejected = true;
  }
  await context.database.runTransaction(async (transaction) => {
    // A rejected note keeps its row, so that its author sees that it was not sent.
    if (isRejected && command.operation === 'create_note') {
      await markOutboxRowsRejected(transaction, [command.outboxId]);
    } else {
      await deleteOutboxRows(transaction, [command.outboxId]);
    }
    await incrementContentRevision(transaction, shareId);
  });
}

async function flushReview(context: ReviewerContext, shareId: string): Promise<void> {
  try {
    // Listed before the votes, so that Finish is never sent ahead of a vote that preceded it.
    const commands = await listQueuedCommands(context.database, shareId);
    await flushVotes(context, shareId);
    for (const command of commands) {
      await flushCommand(context, shareId, command);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'closed')) {
      throw error;
    }
    await closeReview(context, shareId);
  }
}

/** Flushes every open review independently. Rejects when one of them needs a retry. */
export async function flushReviewerOutbox(context: ReviewerContext): Promise<void> {
  const reviews = await listJoinedReviews(context.database);
  const results = await Promise.allSettled(
    reviews
      .filter((review) => !review.isClosed && review.outboxRowCount > 0)
      .map((review) => flushReview(context, review.id)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
