import { voteValueSchema } from '@shortroll/contract';
import {
  bigint,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { sharedPhotos } from '../photos/photoTables';
import { reviewers } from '../reviewers/reviewerTables';

export const voteValue = pgEnum('vote_value', voteValueSchema.enum);

export const votes = pgTable(
  'votes',
  {
    shareId: uuid().notNull(),
    photoId: uuid().notNull(),
    reviewerId: uuid()
      .notNull()
      .references(() => reviewers.id, { onDelete: 'cascade' }),
    /** Null after a retraction. */
    value: voteValue(),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    roundNumber: integer().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.photoId, table.reviewerId] }),
    foreignKey({
      name: 'votes_photo_fk',
      columns: [table.shareId, table.photoId],
      foreignColumns: [sharedPhotos.shareId, sharedPhotos.photoId],
    }).onDelete('cascade'),
    index('votes_by_version').on(table.shareId, table.version),
    index('votes_by_reviewer').on(table.reviewerId, table.version),
  ],
);
export type VoteRow = typeof votes.$inferSelect;
