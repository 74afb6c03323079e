import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform';

/** A real in-memory SQLite database behind expo-sqlite's interface. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      const statement = database.prepare(sql, parameters);
      try {
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
      } finally {
        statement.free();
      }
      return rows;
    },
  };
}
