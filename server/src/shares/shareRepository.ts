import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { shares, type ShareRow } from './shareTables';

export type ShareChanges = Partial<
  Omit<ShareRow, 'id' | 'hostUserId' | 'projectId' | 'version' | 'detailsVersion'>
>;

/** Returns undefined when the id is taken. */
export async function insertShare(
  transaction: Transaction,
  values: typeof shares.$inferInsert,
): Promise<ShareRow | undefined> {
  const [share] = await transaction
    .insert(shares)
    .values(values)
    .onConflictDoNothing({ target: shares.id })
    .returning();
  return share;
}

export async function findShareByIdOrProject(
  database: Queryable,
  { id, projectId, hostUserId }: Pick<ShareRow, 'id' | 'projectId' | 'hostUserId'>,
): Promise<ShareRow | undefined> {
  const isMatch = or(eq(shares.id, id), eq(shares.projectId, projectId));
  const [share] = await database
    .select()
    .from(shares)
    .where(and(eq(shares.hostUserId, hostUserId), isMatch));
  return share;
}

export async function findShareBy(
  database: Queryable,
  column: 'id' | 'code' | 'linkToken',
  value: string,
): Promise<ShareRow | undefined> {
  const [share] = await database.select().from(shares).where(eq(shares[column], value));
  return share;
}

export async function countSharesOfHost(database: Queryable, userId: string): Promise<number> {
  return database.$count(shares, eq(shares.hostUserId, userId));
}

export async function lockShare(
  transaction: Transaction,
  shareId: string,
): Promise<ShareRow | undefined> {
  const [share] = await transaction
    .select()
    .from(shares)
    .where(eq(shares.id, shareId))
    .for('no key update');
  return share;
}

export async function lockSharesOfHost(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: shares.id })
    .from(shares)
    .where(eq(shares.hostUserId, userId))
    .for('no key update');
  return rows.map((row) => row.id);
}

export async function updateShareDetails(
  transaction: Transaction,
  shareId: string,
  changes: ShareChanges,
): Promise<ShareRow> {
  const version = sql`${shares.version} + 1`;
  const rows = await transaction
    .update(shares)
    .set({ ...changes, version, detailsVersion: version })
    .where(eq(shares.id, shareId))
    .returning();
  return getOnlyRow(rows);
}

/** Takes the share's row lock and reserves one version, in the statement that sets `lastUploadAt`. */
export async function recordUpload(
  transaction: Transaction,
  shareId: string,
  lastUploadAt: Date,
): Promise<Pick<ShareRow, 'status' | 'version'> | undefined> {
  const [share] = await transaction
    .update(shares)
    .set({ lastUploadAt, version: sql`${shares.version} + 1` })
    .where(eq(shares.id, shareId))
    .returning({ status: shares.status, version: shares.version });
  return share;
}

/**
 * Reserves `count` consecutive versions and returns the first. The share's row lock is held until
 * the commit, so commit order equals version order and a poller misses no row.
 */
export async function allocateVersions(
  transaction: Transaction,
  shareId: string,
  count: number,
): Promise<number> {
  const rows = await transaction
    .update(shares)
    .set({ version: sql`${shares.version} + ${count}` })
    .where(eq(shares.id, shareId))
    .returning({ version: shares.version });
  return getOnlyRow(rows).version - count + 1;
}

/** Reserves a version for each of `ids`, and returns the expression that selects a row's own. */
export async function allocateRowVersions(
  transaction: Transaction,
  shareId: string,
  idColumn: Column,
  ids: string[],
): Promise<SQL> {
  const baseVersion = (await allocateVersions(transaction, shareId, ids.length)) - 1;
  return sql`${baseVersion}::bigint + array_position(${sql.param(ids)}::uuid[], ${idColumn})`;
}

export async function deleteShareRow(transaction: Transaction, shareId: string): Promise<void> {
  await transaction.delete(shares).where(eq(shares.id, shareId));
}
