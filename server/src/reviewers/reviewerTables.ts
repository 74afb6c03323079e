import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { shares } from '../shares/shareTables';

/** A revoke suspends every reviewer until they join again. A removal is final. */
export const reviewerStatus = pgEnum('reviewer_status', ['active', 'suspended', 'removed']);

export const reviewers = pgTable(
  'reviewers',
  {
    id: uuid().primaryKey().defaultRandom(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('reviewers_token_hash_unique'),
    displayName: text().notNull(),
    status: reviewerStatus().notNull().default('active'),
    joinedAt: timestamp({ withTimezone: true }).notNull(),
    lastSequenceNumber: bigint({ mode: 'number' }).notNull().default(0),
    finishedRoundNumber: integer(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index('reviewers_by_version').on(table.shareId, table.version)],
);
export type ReviewerRow = typeof reviewers.$inferSelect;

/** Each reviewer's balanced order, written once. It is large, and few queries need it. */
export const reviewerOrders = pgTable('reviewer_orders', {
  reviewerId: uuid()
    .primaryKey()
    .references(() => reviewers.id, { onDelete: 'cascade' }),
  photoIds: uuid().array().notNull(),
});
