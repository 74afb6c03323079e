import type { SqlConnection } from '@/platform';

import { createDatabase, type Database, type SqlTransaction } from './database';

async function applyMigrations(
  transaction: SqlTransaction,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await transaction.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, found ${storedVersion}`);
  }
  for (const script of migrations.slice(storedVersion)) {
    await transaction.runScript(script);
  }
  await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
}

/** Applies the pending `migrations` in one transaction, so that a failed upgrade changes nothing. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  const database = createDatabase(connection);
  await database.runTransaction((transaction) => applyMigrations(transaction, migrations));
  return database;
}
