import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import journal from '../../server/migrations/meta/_journal.json';
import { countOutcomes, requireSuccess, runInParallel } from '../../server/test/support/apiClient';
import { createNoiseJpeg } from '../../server/test/support/testImages';
import {
  createEmail,
  createShareWithReviewer,
  createTestShare,
  createUploadingShare,
} from '../../server/test/support/testShares';
import { createCluster } from './support/cluster';
import { createDiskStore } from './support/testStores';

const cluster = await createCluster(await createDiskStore(), {
  TRUSTED_PROXIES: '127.0.0.1',
  REQUESTS_PER_MINUTE: '300',
  STORAGE_QUOTA_MB: '1',
});
const { database, firstApi, secondApi, sendBalancedRequest } = cluster;
beforeAll(cluster.startProcesses);
afterAll(cluster.close);

async function insertAccessCode(code: string) {
  const statement = 'INSERT INTO entitlements (access_code, redeem_limit) VALUES ($1, 5)';
  await database.runQuery(statement, [code]);
  return code;
}

describe('processes that start together on an empty database', () => {
  it('apply each migration once', async () => {
    const migrations = await database.runQuery('SELECT FROM drizzle.__drizzle_migrations');

    expect(migrations).toHaveLength(journal.entries.length);
  });

  it.each(['/health', '/ready'])('answer %s', async (path) => {
    const responses = await runInParallel(2, () => sendBalancedRequest('GET', path));

    expect(countOutcomes(responses)).toEqual({ '200': 2 });
  });
});

describe('a change in one API process', () => {
  it('issues a sign-in code that the other accepts', async () => {
    const email = createEmail();
    await secondApi.sendRequest('POST', '/auth/request', { body: { email } });

    const body = { email, code: cluster.getSignInCode(email) };
    const response = await firstApi.sendRequest('POST', '/auth/verify', { body });

    expect(response.outcome).toBe('200');
  });

  it('revokes a session in the other at once', async () => {
    const { id, token } = await createUploadingShare(cluster);
    const getState = () => firstApi.sendRequest('GET', `/shares/${id}/state`, { token });
    await requireSuccess(getState());

    await secondApi.sendRequest('POST', '/auth/sign-out', { token });

    expect((await getState()).outcome).toBe('401 unauthorized');
  });

  it('closes a share in the other at once', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster);
    const path = `/shares/${share.id}/previews/${photoId}`;
    const getPreview = () => firstApi.sendRequest('GET', path, { token: reviewer.token });
    await requireSuccess(getPreview());

    await share.sendRequest('POST', '/revoke');

    expect((await getPreview()).outcome).toBe('403 closed');
  });
});

describe('parallel requests to both API processes', () => {
  it('share the request limit of a token', async () => {
    const { share, reviewer } = await createShareWithReviewer(cluster);

    const responses = await runInParallel(320, () =>
      sendBalancedRequest('GET', `/shares/${share.id}/state`, { token: reviewer.token }),
    );

    // A process can leave 2 of the 3 requests in its last reserved block unused.
    const outcomes = countOutcomes(responses);
    expect(outcomes['200']).toBeOneOf([298, 299, 300]);
    expect(Object.keys(outcomes)).toEqual(['200', '429 rate_limited']);
  });

  it('send at most 5 sign-in emails to one address', async () => {
    const body = { email: createEmail() };

    const responses = await runInParallel(12, () =>
      sendBalancedRequest('POST', '/auth/request', { body }),
    );

    expect(countOutcomes(responses)).toEqual({ '204': 5, '429 rate_limited': 7 });
  });

  it('check at most 5 wrong sign-in codes', async () => {
    const email = createEmail();
    await cluster.sendRequest('POST', '/auth/request', { body: { email } });
    const body = { email, code: cluster.getSignInCode(email) === '000000' ? '000001' : '000000' };

    const responses = await runInParallel(12, () =>
      sendBalancedRequest('POST', '/auth/verify', { body }),
    );

    expect(countOutcomes(responses)).toEqual({
      '404 invalid_sign_in_code': 5,
      '429 too_many_attempts': 7,
    });
  });

  it('check at most 30 wrong share codes from one address', async () => {
    const body = { code: 'OOOOOO', displayName: 'Maya' };
    const headers = { 'x-forwarded-for': '192.0.2.1' };

    const responses = await runInParallel(40, () =>
      sendBalancedRequest('POST', '/shares/join', { body, headers }),
    );

    expect(countOutcomes(responses)).toEqual({
      '404 invitation_not_found': 30,
      '429 join_rate_limited': 10,
    });
  });

  it('admit at most 200 reviewers', async () => {
    const share = await createTestShare(cluster);
    const body = { code: share.code, displayName: 'Maya' };
    const headers = { 'x-forwarded-for': '192.0.2.2' };
    const joinShare = () => sendBalancedRequest('POST', '/shares/join', { body, headers });
    for (let reviewerCount = 0; reviewerCount < 195; reviewerCount += 1) {
      await requireSuccess(joinShare());
    }

    const responses = await runInParallel(20, joinShare);

    expect(countOutcomes(responses)).toEqual({ '200': 5, '409 review_full': 15 });
  });

  it('stay within the storage quota of an account', async () => {
    const { id, token, photoIds } = await createUploadingShare(cluster, { photoCount: 6 });
    // Two previews of this size fit in 1 MB.
    const body = await createNoiseJpeg(1000, 1000);

    const responses = await runInParallel(6, (index) =>
      sendBalancedRequest('PUT', `/shares/${id}/previews/${photoIds[index]}`, { token, body }),
    );

    expect(countOutcomes(responses)).toEqual({ '204': 2, '409 storage_quota_exceeded': 4 });
  });

  it('redeem an access code at most 5 times', async () => {
    const body = { code: await insertAccessCode('AAAABBBBCCCCDDDD') };

    const responses = await runInParallel(20, () =>
      sendBalancedRequest('POST', '/entitlements/redeem', { body }),
    );

    expect(countOutcomes(responses)).toEqual({ '200': 5, '409 code_limit_reached': 15 });
  });

  it('reserve at most 2,000 cloud AI photos a day', async () => {
    const code = await insertAccessCode('EEEEFFFFGGGGHHHH');
    const { entitlementToken: token } = await requireSuccess(
      cluster.sendRequest('POST', '/entitlements/redeem', { body: { code } }),
    );
    const body = { photoIds: Array.from({ length: 500 }, () => randomUUID()) };

    const responses = await runInParallel(6, () =>
      sendBalancedRequest('POST', '/ai/review', { token, body }),
    );

    expect(countOutcomes(responses)).toEqual({ '202': 4, '429 ai_quota_exceeded': 2 });
  });
});
