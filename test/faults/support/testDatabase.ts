import { createTemporaryDatabase } from '@shortroll/dev-server';
import { listPreviewKeys } from '@shortroll/server/previews/previewKeys';
import pg from 'pg';
import { expect, vi } from 'vitest';

/** Distinguishes the test's own connections from those of the server processes. */
const APPLICATION_NAME = 'fault-tests';
const TERMINATION_TIMEOUT_MS = 60_000;

async function connectClient(url: URL) {
  const client = new pg.Client({ connectionString: url.href, application_name: APPLICATION_NAME });
  await client.connect();
  return client;
}

/** Creates an empty database with controls that affect no other database of the server. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const databaseName = new URL(url).pathname.slice(1);
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  const maintenanceClient = await connectClient(maintenanceUrl);
  const queryClient = await connectClient(new URL(url));
  const lockClient = await connectClient(new URL(url));

  async function runQuery(statement: string, values?: unknown[]) {
    return (await queryClient.query(statement, values)).rows;
  }

  async function setConnectionsAllowed(isAllowed: boolean) {
    await maintenanceClient.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
  }

  /** Returns the number of connections that were open. */
  async function terminateConnections() {
    const rows = await runQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> $2`,
      [databaseName, APPLICATION_NAME],
    );
    return rows.length;
  }

  return {
    url,
    runQuery,
    terminateConnections,

    /** Terminates the server's connections, and refuses new ones while `runAction` runs. */
    async runDuringOutage<Result>(runAction: () => Promise<Result>) {
      await setConnectionsAllowed(false);
      await vi.waitUntil(async () => (await terminateConnections()) === 0, TERMINATION_TIMEOUT_MS);
      return runAction().finally(() => setConnectionsAllowed(true));
    },

    /** Holds the share's row lock, which suspends each write to the share before its commit. */
    async runWithShareLocked<Result>(shareId: string, runAction: () => Promise<Result>) {
      await lockClient.query('BEGIN');
      await lockClient.query('SELECT FROM shares WHERE id = $1 FOR NO KEY UPDATE', [shareId]);
      return runAction().finally(() => lockClient.query('ROLLBACK'));
    },

    async waitForBlockedWrite() {
      const statement = `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'`;
      await expect.poll(() => runQuery(statement, [databaseName])).not.toHaveLength(0);
    },

    /** Skips the delay of every pending job and retry. */
    async makeJobsDue() {
      await runQuery(
        'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())',
      );
    },

    listDeletionJobs: () =>
      runQuery(
        `SELECT locked_at IS NOT NULL AS "isLocked", last_error IS NOT NULL AS "hasFailed"
         FROM graphile_worker.jobs WHERE task_identifier = 'deleteFiles'`,
      ),

    async listReferencedKeys() {
      const rows = await runQuery('SELECT preview_id FROM shared_photos');
      return rows.flatMap((row) => listPreviewKeys(row.preview_id));
    },

    async close() {
      await Promise.all([maintenanceClient.end(), queryClient.end(), lockClient.end()]);
      await drop();
    },
  };
}
