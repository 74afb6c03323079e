import type { SqlReader, SqlTransaction } from './database';
import type { SequencedVote } from './joinedVoteRepository';

export type QueuedVote = SequencedVote & { outboxId: number };

/** An outbox row that needs a request of its own. */
export type QueuedCommand = { outboxId: number } & (
  | { operation: 'create_note'; noteId: string; photoId: string; text: string }
  | { operation: 'delete_note'; noteId: string }
  | { operation: 'finish'; roundNumber: number }
);

interface OutboxRow {
  shareId: string;
  operation: 'vote' | QueuedCommand['operation'];
  subjectId: string;
}

/** Replaces the earlier row of the same subject. */
export async function enqueueOutboxRow(
  transaction: SqlTransaction,
  { shareId, operation, subjectId }: OutboxRow,
): Promise<void> {
  await transaction.runStatement(
    'INSERT OR REPLACE INTO reviewer_outbox (share_id, operation, subject_id) VALUES (?, ?, ?)',
    [shareId, operation, subjectId],
  );
}

export function listQueuedVotes(reader: SqlReader, shareId: string): Promise<QueuedVote[]> {
  return reader.queryRows<QueuedVote>(
    `SELECT id AS outboxId, photo_id AS photoId, value, round_number AS roundNumber,
       sequence_number AS sequenceNumber
     FROM reviewer_outbox AS outbox
     JOIN joined_votes AS vote ON vote.share_id = outbox.share_id AND photo_id = subject_id
     WHERE outbox.share_id = ? AND NOT is_rejected ORDER BY id`,
    [shareId],
  );
}

export function listQueuedCommands(reader: SqlReader, shareId: string): Promise<QueuedCommand[]> {
  return reader.queryRows<QueuedCommand>(
    `SELECT id AS outboxId, operation, note_id AS noteId, photo_id AS photoId, text,
       finished_round_number AS roundNumber
     FROM reviewer_outbox AS outbox JOIN joined_reviews USING (share_id)
     LEFT JOIN joined_notes AS note ON note.share_id = outbox.share_id AND note_id = subject_id
     WHERE outbox.share_id = ? AND operation <> 'vote' AND NOT is_rejected ORDER BY id`,
    [shareId],
  );
}

export async function deleteOutboxRows(
  transaction: SqlTransaction,
  outboxIds: readonly number[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM reviewer_outbox WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(outboxIds)],
  );
}

export async function markOutboxRowsRejected(
  transaction: SqlTransaction,
  outboxIds: readonly number[],
): Promise<void> {
  await transaction.runStatement(
    'UPDATE reviewer_outbox SET is_rejected = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(outboxIds)],
  );
}

/** The server rejects a vote on a photo that has left the share, and accepts it once it is back. */
export async function requeueRejectedVotes(
  transaction: SqlTransaction,
  shareId: string,
  photoIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE reviewer_outbox SET is_rejected = 0
     WHERE share_id = ? AND is_rejected AND subject_id IN (SELECT value FROM json_each(?))`,
    [shareId, JSON.stringify(photoIds)],
  );
}

/** A delayed request can create a note on the server after its deletion has been answered. */
export async function requeueNoteDeletions(
  transaction: SqlTransaction,
  shareId: string,
  noteIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO reviewer_outbox (share_id, operation, subject_id)
     SELECT share_id, 'delete_note', note_id FROM joined_notes
     WHERE share_id = ? AND text IS NULL AND note_id IN (SELECT value FROM json_each(?))`,
    [shareId, JSON.stringify(noteIds)],
  );
}
