import { afterAll, beforeEach, expect, it } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createTestShare, joinTestShare, sendJoinRequest } from '../../../test/support/testShares';
import { HOUR_MS } from '../../time';

const WRONG_CODE = 'OOOOOO';

const server = await startTestServer({ settings: { TRUSTED_PROXIES: ['127.0.0.1'] } });
afterAll(server.close);
// Ends the rate limit windows of the previous test.
beforeEach(() => server.advanceTime(HOUR_MS));

const share = await createTestShare(server);

/** `clientAddress` is only a header value: every request goes to the test server on loopback. */
function joinFrom(clientAddress: string, invitation: { code: string } | { link: string }) {
  return sendJoinRequest(server, invitation, { 'x-forwarded-for': clientAddress });
}

function guessCodes(clientAddress: string, count: number) {
  return runInParallel(count, () => joinFrom(clientAddress, { code: WRONG_CODE }));
}

it('lets 100 reviewers behind one address join and vote, despite 20 mistyped codes', async () => {
  await runInParallel(20, () => sendJoinRequest(server, { code: WRONG_CODE }));

  await runInParallel(100, async () => {
    const reviewer = await joinTestShare(server, share);
    await reviewer.sendRequest('PUT', `/votes/${share.photoIds[0]}`, { value: 'keep' });
  });

  expect((await share.getState()).votes).toHaveLength(100);
});

it('answers 30 of 50 parallel guesses from one address', async () => {
  expect(countOutcomes(await guessCodes('192.0.2.1', 50))).toEqual({
    '404 invitation_not_found': 30,
    '429 join_rate_limited': 20,
  });
});

it.each([
  ['the right code from that address', '192.0.2.1', { code: share.code }, '429 join_rate_limited'],
  ['the link from that address', '192.0.2.1', { link: share.link }, '200'],
  ['the right code from another address', '192.0.2.2', { code: share.code }, '200'],
])(
  'after 30 guesses from one address, answers %s',
  async (_, address, invitation, expectedOutcome) => {
    await guessCodes('192.0.2.1', 30);

    expect((await joinFrom(address, invitation)).outcome).toBe(expectedOutcome);
  },
);

it('counts an IPv6 /64 network as one address', async () => {
  await guessCodes('2001:db8::1', 30);

  expect((await joinFrom('2001:db8::2', { code: share.code })).status).toBe(429);
});

it('stops joins by code after 1,000 guesses from many addresses', async () => {
  for (let addressIndex = 1; addressIndex <= 40; addressIndex += 1) {
    await guessCodes(`192.0.2.${addressIndex}`, 25);
  }

  expect((await joinFrom('192.0.2.200', { code: share.code })).status).toBe(429);
});
