import type { Note } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export interface JoinedNote extends Note {
  deliveryStatus: 'sent' | 'unsent' | 'rejected';
}

/** Returns the oldest note first. */
export function listJoinedNotes(reader: SqlReader, shareId: string): Promise<JoinedNote[]> {
  return reader.queryRows<JoinedNote>(
    `SELECT note_id AS id, photo_id AS photoId, author_id AS authorId, author_name AS authorName,
       text, created_at AS createdAt,
       CASE is_rejected WHEN 1 THEN 'rejected' WHEN 0 THEN 'unsent' ELSE 'sent' END AS deliveryStatus
     FROM joined_notes AS note
     LEFT JOIN reviewer_outbox AS outbox ON outbox.share_id = note.share_id AND subject_id = note_id
     WHERE note.share_id = ? AND text IS NOT NULL ORDER BY created_at, note.rowid`,
    [shareId],
  );
}

/** Never restores a deleted note. Returns the number of changed rows. */
export function upsertJoinedNotes(
  transaction: SqlTransaction,
  shareId: string,
  notes: readonly Note[],
): Promise<number> {
  return transaction.runStatement(
    `INSERT INTO joined_notes (share_id, note_id, photo_id, author_id, author_name, text, created_at)
     SELECT ?, value ->> 'id', value ->> 'photoId', value ->> 'authorId', value ->> 'authorName',
       value ->> 'text', value ->> 'createdAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET author_name = excluded.author_name, created_at = excluded.created_at`,
    [shareId, JSON.stringify(notes)],
  );
}

/**
 * Leaves tombstones, so that a poll response from before the deletion cannot restore a note.
 * Returns the number of changed rows.
 */
export function deleteJoinedNotes(
  transaction: SqlTransaction,
  shareId: string,
  noteIds: readonly string[],
): Promise<number> {
  return transaction.runStatement(
    `UPDATE joined_notes SET text = NULL
     WHERE share_id = ? AND note_id IN (SELECT value FROM json_each(?))`,
    [shareId, JSON.stringify(noteIds)],
  );
}
