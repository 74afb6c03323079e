import { API_TIMEOUT_MS } from '@shortroll/contract';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { requireSuccess, runInParallel } from '../../server/test/support/apiClient';
import { createJpeg } from '../../server/test/support/testImages';
import {
  createEmail,
  createShareWithReviewer,
  createTestShare,
  sendJoinRequest,
} from '../../server/test/support/testShares';
import { createCluster } from './support/cluster';
import { S3_CREDENTIALS } from './support/seaweedFs';
import { createS3Store } from './support/testStores';

const store = await createS3Store();
const cluster = await createCluster(store, { LOG_LEVEL: 'debug' });
const { database, processes, smtpProxy } = cluster;
beforeAll(cluster.startProcesses);
afterEach(() => {
  smtpProxy.setMode('forward');
  store.proxy.setMode('forward');
});
afterAll(cluster.close);

function requestCode(email: string) {
  return cluster.sendBalancedRequest('POST', '/auth/request', { body: { email } });
}

describe('an SMTP outage', () => {
  it('fails a code request with mail_unavailable', async () => {
    smtpProxy.setMode('reset');

    expect((await requestCode(createEmail())).outcome).toBe('503 mail_unavailable');
  });

  it('does not use up the send limit of an email', async () => {
    const email = createEmail();
    smtpProxy.setMode('reset');
    await runInParallel(5, () => requestCode(email));

    smtpProxy.setMode('forward');

    expect((await requestCode(email)).outcome).toBe('204');
  });

  it('leaves the previous code valid after a failed resend', async () => {
    const email = createEmail();
    await requireSuccess(requestCode(email));
    smtpProxy.setMode('reset');
    await requestCode(email);

    const body = { email, code: cluster.getSignInCode(email) };
    const response = await cluster.sendRequest('POST', '/auth/verify', { body });

    expect(response.outcome).toBe('200');
  });
});

it('reports a stalled SMTP server or store before the app times out', async () => {
  const share = await createTestShare(cluster);
  const previewPath = `/previews/${share.photoIds[0]}`;
  smtpProxy.setMode('stall');
  store.proxy.setMode('stall');

  const startTime = performance.now();
  const responses = await Promise.all([
    requestCode(createEmail()),
    share.sendRequest('GET', previewPath),
    share.sendRequest('PUT', previewPath, await createJpeg()),
  ]);

  expect(responses.map((response) => response.outcome)).toEqual([
    '503 mail_unavailable',
    '503 storage_unavailable',
    '503 storage_unavailable',
  ]);
  expect(performance.now() - startTime).toBeLessThan(API_TIMEOUT_MS);
});

describe('the log after a failure of each service', () => {
  let secrets: unknown[];
  let output: string;
  let errorOutput: string;

  beforeAll(async () => {
    const email = createEmail();
    const { token } = await cluster.signIn(email);
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster, { token });
    const linkPath = new URL(share.link).pathname;
    // The SMTP server quotes this address in its refusal.
    await requestCode('refused@example.com');
    await store.runDuringOutage(() => reviewer.sendRequest('GET', `/previews/${photoId}`));
    await database.runDuringOutage(async () => {
      await cluster.sendRequest('GET', linkPath);
      await sendJoinRequest(cluster, { code: share.code });
    });
    // A process flushes its log when it exits.
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGTERM')));

    output = processes.map((serverProcess) => serverProcess.getOutput()).join('');
    errorOutput = processes.map((serverProcess) => serverProcess.getErrorOutput()).join('');
    secrets = [
      'example\\.com',
      cluster.getSignInCode(email),
      token,
      reviewer.token,
      share.code,
      linkPath.replace('/r/', ''),
      S3_CREDENTIALS.secretAccessKey,
    ];
  });

  it('consists of JSON lines that name each failure', () => {
    const entries = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

    expect(entries.map((entry) => entry.code)).toEqual(
      expect.arrayContaining(['mail_unavailable', 'storage_unavailable', 'database_unavailable']),
    );
  });

  it('contains no token, code, email or key', () => {
    // The process id can have the same digits as the sign-in code.
    expect(output + errorOutput).not.toMatch(new RegExp(`(?<!"pid":)\\b(${secrets.join('|')})\\b`));
  });
});
