import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/platform';

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlTransaction extends SqlReader {
  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  runScript(sql: string): Promise<void>;
}

export interface Database extends SqlReader {
  /** `callback` must use its `transaction`: a call on the database itself would deadlock. */
  runTransaction<Result>(
    callback: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that removes it. */
  addCommitListener(listener: () => void): () => void;
}

/** All access is serialised, because statements on one connection share its open transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();

  const transaction: SqlTransaction = {
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) =>
      (await connection.runAsync(sql, parameters)).changes,
    runScript: (sql) => connection.execAsync(sql),
  };

  async function commitOrRollBack<Result>(
    callback: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await callback(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: (sql, parameters) =>
      mutex.runExclusive(() => transaction.queryRows(sql, parameters)),

    async runTransaction(callback) {
      const result = await mutex.runExclusive(() => commitOrRollBack(callback));
      commitListeners.forEach((listener) => listener());
      return result;
    },

    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
