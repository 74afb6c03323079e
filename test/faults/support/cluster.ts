import type { Session } from '@shortroll/contract';
import { expect } from 'vitest';

import { requireSuccess, type SendRequest } from '../../../server/test/support/apiClient';
import { startSmtpListener } from '../../../server/test/support/smtpListener';
import { createClusterProcess } from './clusterProcess';
import { startTcpProxy } from './tcpProxy';
import { createTestDatabase } from './testDatabase';
import type { TestStore } from './testStores';

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

/**
 * Prepares two API processes and a worker on one empty database, one store and one SMTP server.
 * `sendRequest` and `signIn` use `secondApi`, so that they work while a test stops `firstApi`.
 */
export async function createCluster(store: TestStore, settings: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const smtpListener = await startSmtpListener();
  const smtpProxy = await startTcpProxy(Number(new URL(smtpListener.url).port));
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
    ...store.environment,
    ...settings,
  };
  const firstApi = createClusterProcess({ ...environment, PROCESS_ROLE: 'api' });
  const secondApi = createClusterProcess({ ...environment, PROCESS_ROLE: 'api' });
  const worker = createClusterProcess({ ...environment, PROCESS_ROLE: 'worker' });
  const processes = [firstApi, secondApi, worker];

  let requestCount = 0;
  /** Alternates between the API processes, as a load balancer does. */
  const sendBalancedRequest: SendRequest = (method, path, options) => {
    requestCount += 1;
    return (requestCount % 2 === 0 ? firstApi : secondApi).sendRequest(method, path, options);
  };

  function getSignInCode(email: string) {
    const message = smtpListener.messages.findLast(({ recipients }) => recipients.includes(email));
    return message?.source.match(/^Subject: .*(\d{6})/m)?.[1];
  }

  return {
    database,
    store,
    smtpProxy,
    firstApi,
    secondApi,
    worker,
    processes,
    sendRequest: secondApi.sendRequest,
    sendBalancedRequest,
    getSignInCode,

    async signIn(email: string): Promise<Session> {
      await requireSuccess(secondApi.sendRequest('POST', '/auth/request', { body: { email } }));
      const body = { email, code: getSignInCode(email) };
      return requireSuccess(secondApi.sendRequest('POST', '/auth/verify', { body }));
    },

    /** Lets the worker finish every deletion, then compares the stored files with the rows. */
    async expectStoreToMatchDatabase() {
      await expect.poll(() => database.makeJobsDue().then(database.listDeletionJobs)).toEqual([]);
      expect((await store.listKeys()).sort()).toEqual((await database.listReferencedKeys()).sort());
    },

    /** Starts every process that is new or was stopped, all at the same time. */
    async startProcesses() {
      await Promise.all(processes.map((serverProcess) => serverProcess.start()));
    },

    async close() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await smtpProxy.close();
      await Promise.all([database.close(), store.close(), smtpListener.close()]);
    },
  };
}
