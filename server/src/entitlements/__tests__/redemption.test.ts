import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import {
  createTestPurchaser,
  createTestRedeemer,
  getEntitlement,
  redeemCode,
} from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { HOUR_MS } from '../../time';
import { proHolders } from '../entitlementTables';

const WRONG_CODE = 'OOOO-OOOO-OOOO-OOOO';

const server = await startTestServer();
afterAll(server.close);
// Ends the rate limit window of the previous test.
beforeEach(() => server.advanceTime(HOUR_MS));

it('gives a redeemer without an account the same code and a token', async () => {
  const { accessCode } = await createTestPurchaser(server);

  const { body } = await redeemCode(server, accessCode);

  expect(body).toEqual({
    source: 'code',
    accessCode,
    redeemLimit: 5,
    redeemedCount: 1,
    entitlementToken: expect.stringMatching(/^entitlement_/),
  });
});

it('ignores case, spaces and dashes in the code', async () => {
  const code = await server.issueAccessCode();

  const response = await redeemCode(server, ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()} `);

  expect(response.outcome).toBe('200');
});

it('returns 404 invalid_access_code for an unknown code', async () => {
  expect((await redeemCode(server, WRONG_CODE)).outcome).toBe('404 invalid_access_code');
});

it('grants exactly 5 of 20 parallel redemptions', async () => {
  const { token, accessCode } = await createTestPurchaser(server);
  const earlierHolderCount = await server.dependencies.database.$count(proHolders);

  const responses = await runInParallel(20, () => redeemCode(server, accessCode, randomUUID()));

  expect(countOutcomes(responses)).toEqual({ '200': 5, '409 code_limit_reached': 15 });
  expect((await getEntitlement(server, token)).body.redeemedCount).toBe(5);
  expect(await server.dependencies.database.$count(proHolders)).toBe(earlierHolderCount + 5);
});

it('counts parallel redemptions of one phone once', async () => {
  const { token, accessCode } = await createTestPurchaser(server);
  const deviceSecret = randomUUID();

  const responses = await runInParallel(10, () => redeemCode(server, accessCode, deviceSecret));

  expect(countOutcomes(responses)).toEqual({ '200': 10 });
  expect((await getEntitlement(server, token)).body.redeemedCount).toBe(1);
});

it('returns the same token to a phone that repeats its redemption at the limit', async () => {
  const code = await server.issueAccessCode();
  const deviceSecret = randomUUID();
  const { entitlementToken } = (await redeemCode(server, code, deviceSecret)).body;
  await runInParallel(4, () => redeemCode(server, code));

  const { body } = await redeemCode(server, code, deviceSecret);

  expect(body).toMatchObject({ entitlementToken, redeemedCount: 5 });
});

it('stores no entitlement token in plain text', async () => {
  const { token } = await createTestRedeemer(server);

  const holders = await server.dependencies.database.select().from(proHolders);

  expect(JSON.stringify(holders)).not.toContain(token);
});

it('answers only 20 wrong codes from one address', async () => {
  const responses = await runInParallel(25, () => redeemCode(server, WRONG_CODE));

  expect(countOutcomes(responses)).toEqual({
    '404 invalid_access_code': 20,
    '429 rate_limited': 5,
  });
});

it('refuses a right code from a limited address', async () => {
  const code = await server.issueAccessCode();
  await runInParallel(20, () => redeemCode(server, WRONG_CODE));

  expect((await redeemCode(server, code)).outcome).toBe('429 rate_limited');
});

it('treats the code of a refunded purchase as invalid', async () => {
  const { accessCode } = await createTestPurchaser(server);
  await server.refundEntitlement(accessCode);

  expect((await redeemCode(server, accessCode)).outcome).toBe('404 invalid_access_code');
});
