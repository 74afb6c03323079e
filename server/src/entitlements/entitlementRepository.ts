import { ACCESS_CODE_LENGTH, DEFAULT_REDEEM_LIMIT } from '@shortroll/contract';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import { generateCode } from '../access/generateCode';
import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { entitlements, proHolders, type EntitlementRow } from './entitlementTables';
import type { StoreTransaction } from './stores/storeClients';

export interface HolderRecord {
  holderId: string;
  entitlement: EntitlementRow;
}

const isActive = eq(entitlements.isRefunded, false);

/** Creates an entitlement without a purchase, and returns its access code. */
export async function issueAccessCode(
  database: Queryable,
  redeemLimit = DEFAULT_REDEEM_LIMIT,
): Promise<string> {
  const accessCode = generateCode(ACCESS_CODE_LENGTH);
  await database.insert(entitlements).values({ accessCode, redeemLimit });
  return accessCode;
}

/**
 * Records a store's statement about a transaction. The latest `changedAt` wins in any order of
 * arrival, so a receipt that was signed before a refund cannot undo it.
 */
export async function upsertStoreTransaction(
  database: Queryable,
  storeTransaction: StoreTransaction,
): Promise<EntitlementRow> {
  const isNewer = lt(entitlements.changedAt, storeTransaction.changedAt);
  const rows = await database
    .insert(entitlements)
    .values({
      ...storeTransaction,
      accessCode: generateCode(ACCESS_CODE_LENGTH),
      redeemLimit: DEFAULT_REDEEM_LIMIT,
    })
    .onConflictDoUpdate({
      target: [entitlements.store, entitlements.transactionId],
      set: {
        isRefunded: sql`CASE WHEN ${isNewer} THEN excluded.is_refunded ELSE ${entitlements.isRefunded} END`,
        changedAt: sql`greatest(excluded.changed_at, ${entitlements.changedAt})`,
      },
    })
    .returning();
  return getOnlyRow(rows);
}

/** Returns false when the entitlement is bound to another account. */
export async function bindEntitlement(
  transaction: Transaction,
  entitlementId: string,
  userId: string,
): Promise<boolean> {
  const isAvailable = or(isNull(entitlements.userId), eq(entitlements.userId, userId));
  const { rowCount } = await transaction
    .update(entitlements)
    .set({ userId })
    .where(and(eq(entitlements.id, entitlementId), isAvailable));
  return rowCount === 1;
}

/** Checks and counts in one statement. Returns undefined when the limit is already reached. */
export async function incrementRedeemedCount(
  transaction: Transaction,
  entitlementId: string,
): Promise<EntitlementRow | undefined> {
  const hasUsesLeft = lt(entitlements.redeemedCount, entitlements.redeemLimit);
  const [entitlement] = await transaction
    .update(entitlements)
    .set({ redeemedCount: sql`${entitlements.redeemedCount} + 1` })
    .where(and(eq(entitlements.id, entitlementId), hasUsesLeft))
    .returning();
  return entitlement;
}

/** Returns false when the holder already exists. */
export async function insertHolder(
  transaction: Transaction,
  entitlementId: string,
  tokenHash: string | null,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(proHolders)
    .values({ entitlementId, tokenHash })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function findActiveEntitlement(
  database: Queryable,
  accessCode: string,
): Promise<EntitlementRow | undefined> {
  const [entitlement] = await database
    .select()
    .from(entitlements)
    .where(and(eq(entitlements.accessCode, accessCode), isActive));
  return entitlement;
}

async function findActiveHolder(
  database: Queryable,
  ...conditions: SQL[]
): Promise<HolderRecord | undefined> {
  const [holder] = await database
    .select({ holderId: proHolders.id, entitlement: entitlements })
    .from(proHolders)
    .innerJoin(entitlements, eq(entitlements.id, proHolders.entitlementId))
    .where(and(isActive, ...conditions))
    .orderBy(entitlements.createdAt)
    .limit(1);
  return holder;
}

export function findActiveRedeemer(
  database: Queryable,
  tokenHash: string,
): Promise<HolderRecord | undefined> {
  return findActiveHolder(database, eq(proHolders.tokenHash, tokenHash));
}

/** An account that has bought Pro in both stores gets its earlier purchase. */
export function findActivePurchaser(
  database: Queryable,
  userId: string,
): Promise<HolderRecord | undefined> {
  return findActiveHolder(database, eq(entitlements.userId, userId), isNull(proHolders.tokenHash));
}

/** Includes the holders of refunded purchases. */
export async function listHolderIdsOfUser(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database
    .select({ id: proHolders.id })
    .from(proHolders)
    .innerJoin(entitlements, eq(entitlements.id, proHolders.entitlementId))
    .where(and(eq(entitlements.userId, userId), isNull(proHolders.tokenHash)));
  return rows.map((row) => row.id);
}
