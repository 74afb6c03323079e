import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { aiQuotaUsage as usage } from './aiTables';

interface QuotaKey {
  holderId: string;
  quotaDay: string;
}

function hasKey({ holderId, quotaDay }: QuotaKey): SQL | undefined {
  return and(eq(usage.holderId, holderId), eq(usage.quotaDay, quotaDay));
}

export async function getUsedCount(database: Queryable, key: QuotaKey): Promise<number> {
  const [row] = await database.select().from(usage).where(hasKey(key));
  return row?.photoCount ?? 0;
}

/** Returns the day's new total. The row stays locked, so parallel reservations are serialised. */
export async function reserveQuota(
  transaction: Transaction,
  { holderId, quotaDay }: QuotaKey,
  photoCount: number,
): Promise<number> {
  const rows = await transaction
    .insert(usage)
    .values({ holderId, quotaDay, photoCount })
    .onConflictDoUpdate({
      target: [usage.holderId, usage.quotaDay],
      set: { photoCount: sql`${usage.photoCount} + ${photoCount}` },
    })
    .returning();
  return getOnlyRow(rows).photoCount;
}

export async function refundQuota(
  transaction: Transaction,
  key: QuotaKey,
  photoCount: number,
): Promise<void> {
  await transaction
    .update(usage)
    .set({ photoCount: sql`${usage.photoCount} - ${photoCount}` })
    .where(hasKey(key));
}

export async function deleteUsageBefore(database: Queryable, quotaDay: string): Promise<void> {
  await database.delete(usage).where(lt(usage.quotaDay, quotaDay));
}
