import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { allocateRowVersions, allocateVersions } from '../shares/shareRepository';
import { notes, type NoteRow } from './noteTables';

export async function findNote(database: Queryable, noteId: string): Promise<NoteRow | undefined> {
  const [note] = await database.select().from(notes).where(eq(notes.id, noteId));
  return note;
}

export async function countNotesOfAuthor(
  database: Queryable,
  shareId: string,
  authorId: string | null,
): Promise<number> {
  const isAuthor = authorId === null ? isNull(notes.authorId) : eq(notes.authorId, authorId);
  return database.$count(notes, and(eq(notes.shareId, shareId), isAuthor));
}

export async function listNoteIdsOfAuthor(
  database: Queryable,
  authorId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: notes.id })
    .from(notes)
    .where(eq(notes.authorId, authorId));
  return rows.map((row) => row.id);
}

export async function insertNote(
  transaction: Transaction,
  note: Omit<NoteRow, 'version'>,
): Promise<void> {
  const version = await allocateVersions(transaction, note.shareId, 1);
  await transaction.insert(notes).values({ ...note, version });
}

export async function markNotesDeleted(
  transaction: Transaction,
  shareId: string,
  noteIds: string[],
): Promise<void> {
  const version = await allocateRowVersions(transaction, shareId, notes.id, noteIds);
  await transaction.update(notes).set({ text: null, version }).where(inArray(notes.id, noteIds));
}
