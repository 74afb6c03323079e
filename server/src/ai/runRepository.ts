import { and, eq, inArray, lt, ne } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { aiRuns, type RunRow } from './aiTables';

/** Returns undefined when the id is taken. */
export async function insertRun(
  transaction: Transaction,
  values: typeof aiRuns.$inferInsert,
): Promise<RunRow | undefined> {
  const [run] = await transaction.insert(aiRuns).values(values).onConflictDoNothing().returning();
  return run;
}

export async function findRun(database: Queryable, runId: string): Promise<RunRow | undefined> {
  const [run] = await database.select().from(aiRuns).where(eq(aiRuns.id, runId));
  return run;
}

/** The lock order is user, share, run, quota usage. */
export async function lockRun(
  transaction: Transaction,
  runId: string,
): Promise<RunRow | undefined> {
  const [run] = await transaction
    .select()
    .from(aiRuns)
    .where(eq(aiRuns.id, runId))
    .for('no key update');
  return run;
}

export async function lockRunsOfHolders(
  transaction: Transaction,
  holderIds: string[],
): Promise<RunRow[]> {
  return transaction
    .select()
    .from(aiRuns)
    .where(inArray(aiRuns.holderId, holderIds))
    .orderBy(aiRuns.id)
    .for('no key update');
}

export async function lockInactiveRun(
  transaction: Transaction,
  lastActivityBefore: Date,
): Promise<RunRow | undefined> {
  const [run] = await transaction
    .select()
    .from(aiRuns)
    .where(and(eq(aiRuns.status, 'running'), lt(aiRuns.lastActivityAt, lastActivityBefore)))
    .limit(1)
    .for('no key update', { skipLocked: true });
  return run;
}

export async function updateRun(
  transaction: Transaction,
  runId: string,
  changes: Partial<Pick<RunRow, 'status' | 'lastActivityAt'>>,
): Promise<void> {
  await transaction.update(aiRuns).set(changes).where(eq(aiRuns.id, runId));
}

export async function deleteRunRow(transaction: Transaction, runId: string): Promise<void> {
  await transaction.delete(aiRuns).where(eq(aiRuns.id, runId));
}

export async function deleteEndedRuns(database: Queryable, endedBefore: Date): Promise<void> {
  await database
    .delete(aiRuns)
    .where(and(ne(aiRuns.status, 'running'), lt(aiRuns.lastActivityAt, endedBefore)));
}
