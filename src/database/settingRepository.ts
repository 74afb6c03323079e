import type { SqlReader, SqlTransaction } from './database';

export async function findSetting<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.queryRows<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function saveSetting(
  transaction: SqlTransaction,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.runStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
