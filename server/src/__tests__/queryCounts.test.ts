import { afterAll, expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/support/testServer';
import { createShareWithReviewer } from '../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

const { reviewer, photoId } = await createShareWithReviewer(server);

/** `getState` reserves a block of the rate limit first, so that the measured request does not. */
async function countQueries(sendRequest: (version: number) => Promise<unknown>) {
  const { version } = await reviewer.getState();
  const onAcquire = vi.fn();
  const pool = server.dependencies.database.$client.on('acquire', onAcquire);
  await sendRequest(version);
  pool.off('acquire', onAcquire);
  return onAcquire.mock.calls.length;
}

it('answers an unchanged poll with 1 query', async () => {
  expect(await countQueries(reviewer.getState)).toBe(1);
});

it('answers a poll that finds only a vote with 3 queries', async () => {
  await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'skip' });

  expect(await countQueries((version) => reviewer.getState(version - 1))).toBe(3);
});

it('stores a vote with 2 queries', async () => {
  expect(
    await countQueries(() => reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' })),
  ).toBe(2);
});

it('serves a preview with 1 query', async () => {
  expect(await countQueries(() => reviewer.sendRequest('GET', `/previews/${photoId}`))).toBe(1);
});
