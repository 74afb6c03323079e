import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../jobs/workerLogger';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('shortroll_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
