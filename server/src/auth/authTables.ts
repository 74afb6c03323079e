import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/accountTables';

/** The latest code for each email address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  failedAttemptCount: integer().notNull(),
  isUsed: boolean().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);
