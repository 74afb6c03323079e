import {
  bigint,
  boolean,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/accountTables';

/** `expired` is not stored: it is an `active` share past `expiresAt`. */
export const shareStatus = pgEnum('share_status', ['uploading', 'active', 'revoked']);

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey(),
    hostUserId: uuid()
      .notNull()
      .references(() => users.id),
    projectId: uuid().notNull(),
    title: text().notNull(),
    code: text().notNull().unique(),
    linkToken: text().notNull().unique('shares_link_token_unique'),
    status: shareStatus().notNull().default('uploading'),
    showAi: boolean().notNull(),
    expiryDays: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    lastUploadAt: timestamp({ withTimezone: true }),
    roundNumber: integer().notNull().default(1),
    roundPhotoIds: uuid().array().notNull().default([]),
    shortlistPhotoIds: uuid().array(),
    /** The latest version of any row in the share. Each changed row gets a version of its own. */
    version: bigint({ mode: 'number' }).notNull().default(1),
    /** The version at which this row's own fields last changed. */
    detailsVersion: bigint({ mode: 'number' }).notNull().default(1),
  },
  (table) => [unique('shares_project_unique').on(table.hostUserId, table.projectId)],
);
export type ShareRow = typeof shares.$inferSelect;
