import type { Note } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export interface ProjectNote extends Note {
  deliveryStatus: 'sent' | 'unsent' | 'rejected';
}

export type NoteOperation = { noteId: string; shareId: string } & (
  { operation: 'create'; photoId: string; text: string } | { operation: 'delete' }
);

/** Returns the notes in project order, and oldest first within a photo. */
export function listProjectNotes(reader: SqlReader, projectId: string): Promise<ProjectNote[]> {
  return reader.queryRows<ProjectNote>(
    `SELECT notes.id, photo_id AS photoId, reviewer_id AS authorId, display_name AS authorName,
       text, created_at AS createdAt,
       CASE is_rejected WHEN 1 THEN 'rejected' WHEN 0 THEN 'unsent' ELSE 'sent' END AS deliveryStatus
     FROM photos JOIN notes ON notes.photo_id = photos.id
     LEFT JOIN reviewers ON reviewers.id = notes.reviewer_id
     LEFT JOIN host_note_outbox ON note_id = notes.id
     WHERE photos.project_id = ? ORDER BY sort_index, created_at, notes.rowid`,
    [projectId],
  );
}

/** Skips a note whose deletion is queued, or whose photo or author no longer exists. */
export async function upsertNotes(
  transaction: SqlTransaction,
  notes: readonly Omit<Note, 'authorName'>[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO notes (id, photo_id, reviewer_id, text, created_at)
     SELECT value ->> 'id', value ->> 'photoId', value ->> 'authorId', value ->> 'text',
       value ->> 'createdAt'
     FROM json_each(?)
     WHERE value ->> 'photoId' IN (SELECT id FROM photos)
       AND (value ->> 'authorId' IS NULL OR value ->> 'authorId' IN (SELECT id FROM reviewers))
       AND value ->> 'id' NOT IN (SELECT note_id FROM host_note_outbox WHERE operation = 'delete')
     ON CONFLICT DO UPDATE SET created_at = excluded.created_at`,
    [JSON.stringify(notes)],
  );
}

/** Returns the ids of the photos that had these notes. */
export async function deleteNotes(
  transaction: SqlTransaction,
  noteIds: readonly string[],
): Promise<string[]> {
  const rows = await transaction.queryRows<{ photoId: string }>(
    'DELETE FROM notes WHERE id IN (SELECT value FROM json_each(?)) RETURNING photo_id AS photoId',
    [JSON.stringify(noteIds)],
  );
  return rows.map((row) => row.photoId);
}

/** Replaces the note's earlier operation. Does nothing when the project has no share. */
export async function enqueueNoteOperation(
  transaction: SqlTransaction,
  projectId: string,
  { noteId, operation }: Pick<NoteOperation, 'noteId' | 'operation'>,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO host_note_outbox (note_id, project_id, operation)
     SELECT ?, project_id, ? FROM shares WHERE project_id = ?`,
    [noteId, operation, projectId],
  );
}

export function listNoteOperations(
  reader: SqlReader,
  hostUserId: string,
): Promise<NoteOperation[]> {
  return reader.queryRows<NoteOperation>(
    `SELECT note_id AS noteId, shares.id AS shareId, operation, photo_id AS photoId, text
     FROM host_note_outbox JOIN shares USING (project_id) LEFT JOIN notes ON notes.id = note_id
     WHERE host_user_id = ? AND NOT is_rejected ORDER BY host_note_outbox.rowid`,
    [hostUserId],
  );
}

/** Keeps a deletion that replaced the operation while its request was in flight. */
export async function dequeueNoteOperation(
  transaction: SqlTransaction,
  { noteId, operation }: NoteOperation,
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM host_note_outbox WHERE note_id = ? AND operation = ?',
    [noteId, operation],
  );
}

export async function markNoteRejected(transaction: SqlTransaction, noteId: string): Promise<void> {
  await transaction.runStatement(
    `UPDATE host_note_outbox SET is_rejected = 1 WHERE note_id = ? AND operation = 'create'`,
    [noteId],
  );
}
