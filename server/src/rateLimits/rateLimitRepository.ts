import { and, eq, gt, gte, lte, or, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../database/database';
import { addMilliseconds } from '../time';
import { rateLimitCounters as counters } from './rateLimitTables';

/** At most `maxCount` events for `key` in a window that starts at the first event. */
export interface RateLimit {
  key: string;
  maxCount: number;
  windowMs: number;
}

export async function incrementCounter(
  database: Queryable,
  { key, windowMs }: Omit<RateLimit, 'maxCount'>,
  currentTime: Date,
  amount: number,
): Promise<{ count: number; expiresAt: Date }> {
  const isExpired = lte(counters.expiresAt, currentTime);
  const rows = await database
    .insert(counters)
    .values({ key, count: amount, expiresAt: addMilliseconds(currentTime, windowMs) })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`excluded.count + CASE WHEN ${isExpired} THEN 0 ELSE ${counters.count} END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${counters.expiresAt} END`,
      },
    })
    .returning({ count: counters.count, expiresAt: counters.expiresAt });
  return getOnlyRow(rows);
}

/** Counts one event atomically, and returns whether it is within the limit. */
export async function consumeLimit(
  database: Queryable,
  limit: RateLimit,
  currentTime: Date,
): Promise<boolean> {
  const { count } = await incrementCounter(database, limit, currentTime, 1);
  return count <= limit.maxCount;
}

export async function refundLimit(database: Queryable, limit: RateLimit): Promise<void> {
  await database
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(eq(counters.key, limit.key));
}

export async function isAnyLimitReached(
  database: Queryable,
  limits: RateLimit[],
  currentTime: Date,
): Promise<boolean> {
  const conditions = limits.map((limit) =>
    and(eq(counters.key, limit.key), gte(counters.count, limit.maxCount)),
  );
  const isReached = and(gt(counters.expiresAt, currentTime), or(...conditions));
  return (await database.$count(counters, isReached)) > 0;
}

export async function deleteExpiredCounters(database: Queryable, currentTime: Date): Promise<void> {
  await database.delete(counters).where(lte(counters.expiresAt, currentTime));
}
