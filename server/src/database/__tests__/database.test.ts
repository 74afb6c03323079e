import { createTemporaryDatabase } from '@shortroll/dev-server';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createServer } from '../../createServer';
import { connectDatabase, isDatabaseUnavailableError, runInTransaction } from '../database';
import { migrateDatabase } from '../migrateDatabase';

const server = await startTestServer();
const { database, settings, logger } = server.dependencies;
afterAll(server.close);

function terminateConnectionInTransaction() {
  return runInTransaction(database, (transaction) =>
    transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
  ).catch((error: unknown) => error);
}

it('migrates an empty database from three pools at once', async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const migrations = runInParallel(3, async () => {
    const connection = connectDatabase({ ...settings, DATABASE_URL: url }, logger);
    await migrateDatabase(connection, logger).finally(() => connection.$client.end());
  });

  await expect(migrations).resolves.toHaveLength(3);
});

it('classifies a terminated connection as unavailable', async () => {
  expect(isDatabaseUnavailableError(await terminateConnectionInTransaction())).toBe(true);
});

it('does not classify a failed statement as unavailable', async () => {
  const error = await database.execute(sql`SELECT 1 / 0`).catch((cause: unknown) => cause);

  expect(isDatabaseUnavailableError(error)).toBe(false);
});

it('recovers after every connection of the pool was terminated', async () => {
  await runInParallel(2 * settings.DATABASE_POOL_SIZE, terminateConnectionInTransaction);

  expect((await server.sendRequest('GET', '/ready')).status).toBe(200);
});

it.each([
  ['/health', 200, { status: 'ok' }],
  ['/ready', 503, { code: 'database_unavailable' }],
  [`/shares/${'0'.repeat(32)}/state`, 503, { code: 'database_unavailable' }],
])('without a database, answers %s with %i', async (url, expectedStatus, expectedBody) => {
  const DATABASE_URL = settings.DATABASE_URL.replace('shortroll_test', 'missing');
  const api = await createServer({
    ...server.dependencies,
    database: connectDatabase({ ...settings, DATABASE_URL }, logger),
  });

  const response = await api.inject({ url, headers: { authorization: 'Bearer token' } });

  expect(response.statusCode).toBe(expectedStatus);
  expect(response.json()).toMatchObject(expectedBody);
});
