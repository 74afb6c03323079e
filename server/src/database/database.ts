import { setTimeout } from 'node:timers/promises';

import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of a process that lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** Detects a database host that stopped answering. The system default is 2 hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const CLOSE_POLL_INTERVAL_MS = 10;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

export function connectDatabase(settings: Settings, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. The pool replaces broken connections.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Finishes every query first. `pool.end` alone drops those that still wait for a connection. */
export async function closeDatabase({ $client: pool }: Database): Promise<void> {
  while (pool.waitingCount > 0) {
    await setTimeout(CLOSE_POLL_INTERVAL_MS);
  }
  await pool.end();
}

/** Use this and not `database.transaction`, which leaks its connection when `BEGIN` fails. */
export async function runInTransaction<Result>(
  database: Database,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: Error) => {
    throw new DrizzleQueryError('begin', [], error);
  });
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(runQueries);
  } finally {
    client.release();
  }
}

/** Runs a named prepared statement that Drizzle's query builder cannot express. */
export async function executeStatement<Row extends pg.QueryResultRow>(
  database: Database,
  statement: { name: string; text: string },
  values: unknown[],
): Promise<Row[]> {
  const result = await database.$client
    .query<Row>({ ...statement, values })
    .catch((error: Error) => {
      throw new DrizzleQueryError(statement.name, [], error);
    });
  return result.rows;
}

/** Returns the row of a query that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** True when a query failed because of the connection or the server, so that a retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  return (
    !(cause instanceof pg.DatabaseError) ||
    cause.severity === 'FATAL' ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')
  );
}
