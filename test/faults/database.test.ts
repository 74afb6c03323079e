import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createJpeg } from '../../server/test/support/testImages';
import {
  createEmail,
  createShareWithReviewer,
  createTestShare,
} from '../../server/test/support/testShares';
import { createCluster } from './support/cluster';
import { createDiskStore } from './support/testStores';
import { runWriteLoad } from './support/writeLoad';

const cluster = await createCluster(await createDiskStore());
const { database } = cluster;
beforeAll(cluster.startProcesses);
afterAll(cluster.close);

/** Terminates the connections while the request waits for the share's row lock. */
function interruptWrite(shareId: string, sendRequest: () => Promise<{ outcome: string }>) {
  return database.runWithShareLocked(shareId, async () => {
    const response = sendRequest();
    await database.waitForBlockedWrite();
    return database.runDuringOutage(() => response);
  });
}

describe('terminated connections', () => {
  it('lose no acknowledged vote or note', async () => {
    const result = await runWriteLoad(cluster, database.terminateConnections);

    expect(result.failureOutcomes).toBeOneOf([[], ['503 database_unavailable']]);
    expect(result.storedWrites).toEqual(result.acknowledgedWrites);
  });

  it('fail a vote in progress with database_unavailable', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster);

    const response = await interruptWrite(share.id, () =>
      reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' }),
    );

    expect(response.outcome).toBe('503 database_unavailable');
  });

  it('fail an upload in progress without orphaning its files', async () => {
    const share = await createTestShare(cluster);
    const jpeg = await createJpeg();

    const response = await interruptWrite(share.id, () =>
      share.sendRequest('PUT', `/previews/${share.photoIds[0]}`, jpeg),
    );

    expect(response.outcome).toBe('503 database_unavailable');
    await cluster.expectStoreToMatchDatabase();
  });
});

describe('during an outage', () => {
  it.each([
    ['GET', '/health', '200', undefined],
    ['GET', '/ready', '503 database_unavailable', undefined],
    ['POST', '/auth/request', '503 database_unavailable', { email: createEmail() }],
    ['POST', '/auth/verify', '503 database_unavailable', { email: createEmail(), code: '123456' }],
    ['POST', '/shares/join', '503 database_unavailable', { code: 'AAAAAA', displayName: 'Maya' }],
  ])('%s %s returns %s', async (method, path, expectedOutcome, body) => {
    const response = await database.runDuringOutage(() =>
      cluster.sendRequest(method, path, { body }),
    );

    expect(response.outcome).toBe(expectedOutcome);
  });

  it('a host gets database_unavailable, not unauthorized', async () => {
    const share = await createTestShare(cluster);

    const response = await database.runDuringOutage(() => share.sendRequest('GET', '/state'));

    expect(response.outcome).toBe('503 database_unavailable');
  });

  it('a reviewer gets database_unavailable, not closed', async () => {
    const { reviewer } = await createShareWithReviewer(cluster);

    const response = await database.runDuringOutage(() => reviewer.sendRequest('GET', '/state'));

    expect(response.outcome).toBe('503 database_unavailable');
  });
});

describe('after an outage', () => {
  it('an API process is ready without a restart', async () => {
    await database.runDuringOutage(() => cluster.sendRequest('GET', '/ready'));

    expect((await cluster.sendRequest('GET', '/ready')).outcome).toBe('200');
  });

  it('the worker deletes files without a restart', async () => {
    const share = await createTestShare(cluster);
    await database.runDuringOutage(() => cluster.sendRequest('GET', '/ready'));

    const response = await share.sendRequest('POST', '/revoke');

    expect(response.outcome).toBe('200');
    await cluster.expectStoreToMatchDatabase();
  });
});
