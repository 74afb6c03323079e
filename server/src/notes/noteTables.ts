import { bigint, foreignKey, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { sharedPhotos } from '../photos/photoTables';
import { reviewers } from '../reviewers/reviewerTables';

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey(),
    shareId: uuid().notNull(),
    photoId: uuid().notNull(),
    /** Null when the host wrote the note. */
    authorId: uuid().references(() => reviewers.id, { onDelete: 'cascade' }),
    /** Null once deleted. The row stays as a tombstone, which a retry cannot restore. */
    text: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'notes_photo_fk',
      columns: [table.shareId, table.photoId],
      foreignColumns: [sharedPhotos.shareId, sharedPhotos.photoId],
    }).onDelete('cascade'),
    index('notes_by_version').on(table.shareId, table.version),
    index('notes_by_photo').on(table.photoId, table.shareId),
    index('notes_by_author').on(table.authorId),
  ],
);
export type NoteRow = typeof notes.$inferSelect;
