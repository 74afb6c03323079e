import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { emailSchema, type Session } from '@shortroll/contract';
import { users } from '@shortroll/server/accounts/accountTables';
import { createSession } from '@shortroll/server/auth/authService';
import { sessions } from '@shortroll/server/auth/authTables';
import { runInTransaction } from '@shortroll/server/database/database';
import type { ServerDependencies } from '@shortroll/server/dependencies';
import { createWorkerOptions } from '@shortroll/server/jobs/worker';
import { updateShareDetails } from '@shortroll/server/shares/shareRepository';
import { eq, inArray, sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';

const JOB_POLL_INTERVAL_MS = 10;

export interface DataControls {
  /** Creates a session without a code and outside the sign-in limits. */
  signIn(email: string): Promise<Session>;
  /** Revokes the sessions of `email`, or of every account. */
  revokeSessions(email?: string): Promise<void>;
  expireShare(shareId: string): Promise<void>;
  /** Runs the jobs that are due, and waits for those that the worker has already started. */
  runPendingJobs(): Promise<void>;
  /** Returns the absolute paths of the stored files, after `runPendingJobs`. */
  listStoredFiles(): Promise<string[]>;
}

export function createDataControls(dependencies: ServerDependencies): DataControls {
  const { database, settings, getCurrentTime } = dependencies;

  async function runPendingJobs(): Promise<void> {
    await runOnce(createWorkerOptions(dependencies));
    while ((await database.$count(sql`graphile_worker.jobs`, sql`locked_at IS NOT NULL`)) > 0) {
      await setTimeout(JOB_POLL_INTERVAL_MS);
    }
  }

  return {
    runPendingJobs,

    signIn: (email) => createSession(database, emailSchema.parse(email)),

    async revokeSessions(email) {
      const hasEmail = email ? eq(users.email, emailSchema.parse(email)) : undefined;
      const userIds = database.select({ id: users.id }).from(users).where(hasEmail);
      await database.delete(sessions).where(inArray(sessions.userId, userIds));
    },

    async expireShare(shareId) {
      await runInTransaction(database, (transaction) =>
        updateShareDetails(transaction, shareId, { expiresAt: getCurrentTime() }),
      );
    },

    async listStoredFiles() {
      await runPendingJobs();
      const entries = await readdir(settings.STORAGE_DIRECTORY, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => resolve(entry.parentPath, entry.name));
    },
  };
}
