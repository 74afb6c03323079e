import { noteTextSchema } from '@shortroll/contract';

import type { SqlTransaction } from '@/database/database';
import { deleteJoinedNotes, upsertJoinedNotes } from '@/database/joinedNoteRepository';
import {
  allocateSequenceNumber,
  findJoinedReview,
  incrementContentRevision,
  markRoundFinished,
} from '@/database/joinedReviewRepository';
import { upsertOwnVotes, type OwnVote } from '@/database/joinedVoteRepository';
import { enqueueOutboxRow } from '@/database/reviewerOutboxRepository';

import type { CoreServices } from '../core/coreServices';

/** Each method commits its change together with an outbox row, and does not wait for the server. */
export interface ReviewerEdits {
  saveVote(shareId: string, vote: OwnVote): Promise<void>;
  /** Returns the note's id. */
  addNote(shareId: string, photoId: string, text: string): Promise<string>;
  deleteNote(shareId: string, noteId: string): Promise<void>;
  finishRound(shareId: string, roundNumber: number): Promise<void>;
}

export function createReviewerEdits(
  { database, platform, getTime }: CoreServices,
  onEnqueued: () => void,
): ReviewerEdits {
  async function commitEdit(
    writeEdit: (transaction: SqlTransaction) => Promise<void>,
  ): Promise<void> {
    await database.runTransaction(writeEdit);
    onEnqueued();
  }

  return {
    saveVote: (shareId, vote) =>
      commitEdit(async (transaction) => {
        const sequenceNumber = await allocateSequenceNumber(transaction, shareId, getTime());
        await upsertOwnVotes(transaction, shareId, [{ ...vote, sequenceNumber }]);
        await enqueueOutboxRow(transaction, {
          shareId,
          operation: 'vote',
          subjectId: vote.photoId,
        });
      }),

    async addNote(shareId, photoId, text) {
      const review = await findJoinedReview(database, shareId);
      if (!review) {
        throw new Error(`No joined review has shareId ${shareId}`);
      }
      const note = {
        id: platform.createUuid(),
        photoId,
        authorId: review.reviewerId,
        authorName: review.displayName,
        text: noteTextSchema.parse(text),
        createdAt: getTime(),
      };
      await commitEdit(async (transaction) => {
        await upsertJoinedNotes(transaction, shareId, [note]);
        await enqueueOutboxRow(transaction, {
          shareId,
          operation: 'create_note',
          subjectId: note.id,
        });
        await incrementContentRevision(transaction, shareId);
      });
      return note.id;
    },

    // Queued for an unsent note too: its creation may have reached the server unacknowledged.
    deleteNote: (shareId, noteId) =>
      commitEdit(async (transaction) => {
        await deleteJoinedNotes(transaction, shareId, [noteId]);
        await enqueueOutboxRow(transaction, {
          shareId,
          operation: 'delete_note',
          subjectId: noteId,
        });
        await incrementContentRevision(transaction, shareId);
      }),

    finishRound: (shareId, roundNumber) =>
      commitEdit(async (transaction) => {
        await markRoundFinished(transaction, shareId, roundNumber);
        await enqueueOutboxRow(transaction, { shareId, operation: 'finish', subjectId: shareId });
      }),
  };
}
