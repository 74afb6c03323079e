import { openSqlJsConnection } from '@test/fakes/sqlJsConnection';
import { describe, expect, it, vi } from 'vitest';

import { openDatabase } from '../openDatabase';
import { watchQuery } from '../watchQuery';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';
const INSERT_ROW = "INSERT INTO items (name) VALUES ('a')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1';

async function openTestDatabase() {
  return openDatabase(await openSqlJsConnection(), [CREATE_TABLE]);
}

describe('openDatabase', () => {
  it('applies only the pending migrations', async () => {
    const connection = await openSqlJsConnection();
    await openDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

    const database = await openDatabase(connection, [CREATE_TABLE, INSERT_ROW, ADD_COLUMN]);

    expect(await database.queryRows('SELECT * FROM items')).toEqual([{ name: 'a', size: 1 }]);
  });

  it('changes nothing when a migration fails', async () => {
    const connection = await openSqlJsConnection();
    const database = await openDatabase(connection, [CREATE_TABLE]);

    await expect(openDatabase(connection, [CREATE_TABLE, INSERT_ROW, 'INVALID'])).rejects.toThrow();

    expect(await database.queryRows('SELECT * FROM items')).toEqual([]);
  });

  it('rejects a database from a later release', async () => {
    const connection = await openSqlJsConnection();
    await openDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

    await expect(openDatabase(connection, [CREATE_TABLE])).rejects.toThrow(
      'user_version must be at most 1, found 2',
    );
  });
});

describe('runTransaction', () => {
  it('hides the rows of a failing transaction from a concurrent query', async () => {
    const database = await openTestDatabase();
    let concurrentQuery;

    const result = database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_ROW);
      concurrentQuery = database.queryRows('SELECT * FROM items');
      throw new Error('callback failed');
    });

    await expect(result).rejects.toThrow('callback failed');
    expect(await concurrentQuery).toEqual([]);
  });
});

describe('watchQuery', () => {
  it('runs the query again after a commit', async () => {
    const database = await openTestDatabase();
    const observer = { onData: vi.fn(), onError: vi.fn() };
    watchQuery(database, (reader) => reader.queryRows('SELECT * FROM items'), observer);

    await database.runTransaction((transaction) => transaction.runStatement(INSERT_ROW));

    await vi.waitFor(() => expect(observer.onData).toHaveBeenLastCalledWith([{ name: 'a' }]));
  });

  it('reports nothing after it is stopped', async () => {
    const database = await openTestDatabase();
    const observer = { onData: vi.fn(), onError: vi.fn() };
    const stopWatching = watchQuery(database, (reader) => reader.queryRows('SELECT 1'), observer);

    stopWatching();
    await database.runTransaction((transaction) => transaction.runStatement(INSERT_ROW));

    expect(observer.onData).not.toHaveBeenCalled();
  });
});
