import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createShareWithReviewer } from '../../server/test/support/testShares';
import { createCluster } from './support/cluster';
import { createDiskStore } from './support/testStores';
import { runWriteLoad } from './support/writeLoad';

const cluster = await createCluster(await createDiskStore());
const { database, firstApi } = cluster;
beforeEach(cluster.startProcesses);
afterAll(cluster.close);

describe('SIGKILL', () => {
  it('loses no acknowledged vote or note', async () => {
    const result = await runWriteLoad(cluster, () => firstApi.stop('SIGKILL'));

    expect(result.failureOutcomes).toEqual(['network error']);
    expect(result.storedWrites).toEqual(result.acknowledgedWrites);
  });

  it('leaves an interrupted note to be stored once by its retry', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster);
    const note = { id: randomUUID(), photoId, text: 'Lovely' };
    await database.runWithShareLocked(share.id, async () => {
      const options = { token: reviewer.token, body: note };
      const response = firstApi.sendRequest('POST', `/shares/${share.id}/notes`, options);
      await database.waitForBlockedWrite();
      await Promise.allSettled([response, firstApi.stop('SIGKILL')]);
    });

    await reviewer.sendRequest('POST', '/notes', note);

    expect((await share.getState()).notes).toMatchObject([note]);
  });
});

describe('SIGTERM', () => {
  it('loses no acknowledged vote or note', async () => {
    const result = await runWriteLoad(cluster, () => firstApi.stop('SIGTERM'));

    expect(result.storedWrites).toEqual(result.acknowledgedWrites);
  });

  it('finishes a write in progress before the process exits with status 0', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster);
    const path = `/shares/${share.id}/votes/${photoId}`;
    const options = { token: reviewer.token, body: { value: 'keep' } };

    const pending = await database.runWithShareLocked(share.id, async () => {
      const response = firstApi.sendRequest('PUT', path, options);
      await database.waitForBlockedWrite();
      const exitCode = firstApi.stop('SIGTERM');
      await expect.poll(() => firstApi.sendRequest('GET', '/ready').catch(() => null)).toBeNull();
      return { response, exitCode };
    });

    expect((await pending.response).outcome).toBe('204');
    expect(await pending.exitCode).toBe(0);
  });
});
