import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { createTemporaryDatabase, ensureDatabase, type Fault } from '..';
import { requireSuccess } from '../../../server/test/support/apiClient';
import { startTestServer } from '../../../server/test/support/testServer';
import { createShareWithReviewer, createTestShare } from '../../../server/test/support/testShares';

const server = await startTestServer();
afterAll(server.close);
afterEach(server.clearFaults);

function addFault(fault: Fault) {
  return requireSuccess(server.sendRequest('POST', '/dev/faults', { body: fault }));
}

async function checkHealth() {
  return (await server.sendRequest('GET', '/health')).outcome;
}

describe('faults', () => {
  it.each<[Fault, string]>([
    [{ effect: 'fail' }, '500 internal_error'],
    [{ effect: 'fail', status: 401 }, '401 unauthorized'],
    [{ effect: 'fail', code: 'review_full' }, '409 review_full'],
    [{ effect: 'closed' }, '403 closed'],
    [{ effect: 'fail', method: 'POST' }, '200'],
    [{ effect: 'fail', path: '/votes' }, '200'],
  ])('with %j, GET /health answers %s', async (fault, expectedOutcome) => {
    await addFault(fault);

    expect(await checkHealth()).toBe(expectedOutcome);
  });

  it('affects count requests after skipCount', async () => {
    await addFault({ effect: 'closed', skipCount: 1, count: 1 });

    expect([await checkHealth(), await checkHealth(), await checkHealth()]).toEqual([
      '200',
      '403 closed',
      '200',
    ]);
  });

  it('drops the response after the write', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    await addFault({ effect: 'drop_response', path: '/votes' });

    const response = reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });

    await expect(response).rejects.toThrow('fetch failed');
    expect((await share.getState()).votes).toHaveLength(1);
  });

  it('ends a delay when the faults are cleared', async () => {
    await addFault({ delayMs: 600_000 });
    const response = server.sendRequest('GET', '/ready');
    await vi.waitUntil(() => server.listRequests().at(-1)?.path === '/ready', { timeout: 30_000 });

    await server.sendRequest('DELETE', '/dev/faults');

    expect((await response).status).toBe(200);
  });
});

it('returns the latest sign-in code', async () => {
  await server.sendRequest('POST', '/auth/request', {
    body: { email: 'ana@example.com', language: 'ko' },
  });

  const { body } = await server.sendRequest('GET', '/dev/sign-in-code');

  expect(body).toEqual({ email: 'ana@example.com', code: expect.stringMatching(/^\d{6}$/) });
});

it('expires a share', async () => {
  const share = await createTestShare(server);

  await server.sendRequest('POST', `/dev/shares/${share.id}/expire`);

  expect((await share.getState()).status).toBe('expired');
});

it('revokes sessions', async () => {
  const share = await createTestShare(server);

  await server.sendRequest('DELETE', '/dev/sessions');

  expect((await share.sendRequest('GET', '/state')).outcome).toBe('401 unauthorized');
});

it('creates a missing database', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();

  await ensureDatabase(database.url);

  await expect(database.drop()).resolves.toBeUndefined();
});
