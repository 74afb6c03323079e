import { randomUUID } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/shortroll_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing. Rejects when PostgreSQL is unreachable. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const name = pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
  }
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `shortroll_test_${randomUUID().replaceAll('-', '')}`;
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  await executeStatement(maintenanceUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    drop: () => executeStatement(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
