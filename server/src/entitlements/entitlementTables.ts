import type { StoreName } from '@shortroll/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/accountTables';

/** One store transaction, or one code that an operator issued, whose store columns are null. */
export const entitlements = pgTable(
  'entitlements',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Not hashed, because every holder can display it. */
    accessCode: text().notNull().unique('entitlements_access_code_unique'),
    redeemLimit: integer().notNull(),
    redeemedCount: integer().notNull().default(0),
    /** The purchaser. Deleting the account releases the transaction for another account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    store: text().$type<StoreName>(),
    transactionId: text(),
    isRefunded: boolean().notNull().default(false),
    /** The store's time of the purchase, refund or reversal that set `isRefunded`. */
    changedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    unique('entitlements_transaction_unique').on(table.store, table.transactionId),
    index('entitlements_by_user').on(table.userId),
    check('entitlements_within_limit', sql`${table.redeemedCount} <= ${table.redeemLimit}`),
  ],
);
export type EntitlementRow = typeof entitlements.$inferSelect;

/** An entitlement's purchaser, on any number of phones, or one phone that redeemed its code. */
export const proHolders = pgTable(
  'pro_holders',
  {
    id: uuid().primaryKey().defaultRandom(),
    entitlementId: uuid()
      .notNull()
      .references(() => entitlements.id, { onDelete: 'cascade' }),
    /** Null for the purchaser, who uses a session token. */
    tokenHash: text().unique('pro_holders_token_hash_unique'),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('pro_holders_one_purchaser')
      .on(table.entitlementId)
      .where(sql`${table.tokenHash} IS NULL`),
  ],
);
