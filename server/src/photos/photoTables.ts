import { aiSuggestionSchema } from '@shortroll/contract';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { shares } from '../shares/shareTables';

export const aiSuggestion = pgEnum('ai_suggestion', aiSuggestionSchema.enum);

export const sharedPhotos = pgTable(
  'shared_photos',
  {
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    photoId: uuid().notNull(),
    sortIndex: integer().notNull(),
    sceneIndex: integer().notNull(),
    captureOffsetMs: bigint({ mode: 'number' }),
    hostHint: text().notNull(),
    aiSuggestion: aiSuggestion(),
    aiReason: text(),
    /** A photo that was dropped from the manifest stays as a tombstone. */
    isRemoved: boolean().notNull().default(false),
    /** Names the stored files, and is new for each upload. The sizes are 0 while it is null. */
    previewId: uuid(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    byteCount: integer().notNull().default(0),
    createdVersion: bigint({ mode: 'number' }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shareId, table.photoId] }),
    index('shared_photos_by_version').on(table.shareId, table.version),
    index('shared_photos_with_preview').on(table.shareId).where(isNotNull(table.previewId)),
  ],
);
export type PhotoRow = typeof sharedPhotos.$inferSelect;
