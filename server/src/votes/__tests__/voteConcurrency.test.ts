import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';

import { countOutcomes, requireSuccess, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createTestShare,
  joinTestShare,
  type TestReviewer,
  type TestShare,
} from '../../../test/support/testShares';
import { runInTransaction } from '../../database/database';
import { lockShare } from '../../shares/shareRepository';

const WRITER_COUNT = 16;
const PHOTO_COUNT = 40;

const server = await startTestServer();
const { database } = server.dependencies;
afterAll(server.close);

async function voteOnEveryPhoto(share: TestShare, reviewer: TestReviewer) {
  const responses = [];
  for (const photoId of share.photoIds) {
    responses.push(await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' }));
  }
  return responses;
}

async function startWriters() {
  const share = await createTestShare(server, { photoCount: PHOTO_COUNT });
  const reviewers = await runInParallel(WRITER_COUNT, () => joinTestShare(server, share));
  const writes = Promise.all(reviewers.map((reviewer) => voteOnEveryPhoto(share, reviewer)));
  return { share, writes };
}

async function waitForBlockedQueries(expectedCount: number) {
  const isBlocked = sql`datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await database.$count(sql`pg_stat_activity`, isBlocked)) === expectedCount,
    { timeout: 30_000 },
  );
}

it('delivers every vote of 16 concurrent writers to a poller exactly once', async () => {
  const { share, writes } = await startWriters();
  let isWriting = true;
  void writes.finally(() => (isWriting = false));
  const voteKeys: string[] = [];
  let version = 0;

  let isLastPoll = false;
  while (!isLastPoll) {
    isLastPoll = !isWriting;
    const state = await share.getState(version);
    voteKeys.push(...state.votes.map((vote) => `${vote.reviewerId} ${vote.photoId}`));
    version = state.version;
  }

  expect(voteKeys).toHaveLength(640);
  expect(new Set(voteKeys).size).toBe(640);
});

it('stores exactly the votes that were acknowledged before a concurrent revoke', async () => {
  const { share, writes } = await startWriters();
  await vi.waitUntil(async () => (await share.getState()).votes.length > 0, {
    timeout: 30_000,
    interval: 1,
  });

  await share.sendRequest('POST', '/revoke');

  const stateAtRevoke = await share.getState();
  expect(stateAtRevoke.votes).toHaveLength(countOutcomes((await writes).flat())['204']!);
  expect((await share.getState()).version).toBe(stateAtRevoke.version);
});

it.each([
  ['revoke', 'POST', () => '/revoke'],
  ['removal', 'DELETE', (reviewerId: string) => `/reviewers/${reviewerId}`],
])('refuses authorised writes that wait for the lock behind a %s', async (_, method, getPath) => {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);

  const requests = await runInTransaction(database, async (transaction) => {
    await lockShare(transaction, share.id);
    const closing = share.sendRequest(method, getPath(reviewer.reviewerId));
    await waitForBlockedQueries(1);
    const vote = reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });
    const note = reviewer.sendRequest('POST', '/notes', { photoId, text: 'Late' });
    await waitForBlockedQueries(3);
    return { closing, vote, note };
  });

  await requireSuccess(requests.closing);
  expect(countOutcomes([await requests.vote, await requests.note])).toEqual({ '403 closed': 2 });
  expect(await share.getState()).toMatchObject({ votes: [], notes: [] });
});
