import { afterAll, expect, it } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createEmail,
  createUploadingShare,
  type TestShare,
} from '../../../test/support/testShares';
import { MINUTE_MS } from '../../time';

const settings = { REQUESTS_PER_MINUTE: 200 };
const server = await startTestServer({ settings });
const secondServer = await startTestServer({
  settings,
  databaseUrl: server.dependencies.settings.DATABASE_URL,
});
afterAll(async () => {
  await secondServer.close();
  await server.close();
});

function sendHostRequest({ id, token }: TestShare, targetServer = server) {
  return targetServer.sendRequest('GET', `/shares/${id}/missing-previews`, { token });
}

async function createLimitedShare() {
  const share = await createUploadingShare(server);
  await runInParallel(200, () => sendHostRequest(share));
  return share;
}

it('shares one limit between two servers', async () => {
  const email = createEmail();
  const share = await createUploadingShare(server, { token: (await server.signIn(email)).token });
  const { token: unusedToken } = await server.signIn(email);

  const responses = await runInParallel(300, (index) =>
    sendHostRequest({ ...share, token: unusedToken }, index % 2 === 0 ? server : secondServer),
  );

  expect(countOutcomes(responses)).toEqual({ '200': 200, '429 rate_limited': 100 });
});

it('counts each token behind one address separately', async () => {
  const limitedShare = await createLimitedShare();
  const otherShare = await createUploadingShare(server);

  expect((await sendHostRequest(limitedShare)).status).toBe(429);
  expect((await sendHostRequest(otherShare)).status).toBe(200);
});

it('admits a token again after a minute', async () => {
  const share = await createLimitedShare();

  server.advanceTime(MINUTE_MS);
  secondServer.advanceTime(MINUTE_MS);

  expect((await sendHostRequest(share)).status).toBe(200);
});

it('counts anonymous requests per address, whatever token or forwarded address they claim', async () => {
  const responses = await runInParallel(210, (index) =>
    server.sendRequest('POST', '/shares/join', {
      token: `token-${index}`,
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    }),
  );

  expect(countOutcomes(responses)).toEqual({ '400 invalid_request': 200, '429 rate_limited': 10 });
});
