import type { ShareHost, ShareReviewer } from '../access/callers';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { listNoteIdsOfAuthor, markNotesDeleted } from '../notes/noteRepository';
import { runWithShareLock } from '../shares/shareLock';
import { deleteVotesOfReviewer } from '../votes/voteRepository';
import { findReviewer, updateReviewer } from './reviewerRepository';
import type { ReviewerRow } from './reviewerTables';

interface ReviewerService {
  finishRound(caller: ShareReviewer, roundNumber: number): Promise<void>;
  removeReviewer(host: ShareHost, reviewerId: string): Promise<void>;
}

async function getReviewer(
  transaction: Transaction,
  shareId: string,
  reviewerId: string,
): Promise<ReviewerRow> {
  const reviewer = await findReviewer(transaction, shareId, 'id', reviewerId);
  if (!reviewer) {
    throw new HttpError('not_found', `reviewerId ${reviewerId} is not in the share`);
  }
  return reviewer;
}

export function createReviewerService(dependencies: ServerDependencies): ReviewerService {
  return {
    finishRound: (caller, roundNumber) =>
      runWithShareLock(dependencies, caller, async (transaction, share) => {
        const reviewer = await getReviewer(transaction, share.id, caller.reviewerId);
        const finishedRoundNumber = Math.min(roundNumber, share.roundNumber);
        if (finishedRoundNumber > (reviewer.finishedRoundNumber ?? 0)) {
          await updateReviewer(transaction, reviewer, { finishedRoundNumber });
        }
      }),

    removeReviewer: (host, reviewerId) =>
      runWithShareLock(dependencies, host, async (transaction, share) => {
        const reviewer = await getReviewer(transaction, share.id, reviewerId);
        await updateReviewer(transaction, reviewer, { status: 'removed', displayName: '' });
        await deleteVotesOfReviewer(transaction, reviewerId);
        const noteIds = await listNoteIdsOfAuthor(transaction, reviewerId);
        await markNotesDeleted(transaction, share.id, noteIds);
      }),
  };
}
