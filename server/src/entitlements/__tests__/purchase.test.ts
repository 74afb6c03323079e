import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { countOutcomes, requireSuccess, runInParallel } from '../../../test/support/apiClient';
import {
  createFakeReceipt,
  createTestPurchaser,
  createTestRedeemer,
  getEntitlement,
  submitReceipt,
} from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { createEmail } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

it('creates an access code with 5 uses', async () => {
  const { body } = await submitReceipt(server, createFakeReceipt());

  expect(body).toEqual({
    source: 'purchase',
    accessCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{16}$/),
    redeemLimit: 5,
    redeemedCount: 0,
  });
});

it('returns the same access code when the account repeats its receipt', async () => {
  const receipt = createFakeReceipt();
  const { token, accessCode } = await createTestPurchaser(server, receipt);

  expect((await submitReceipt(server, receipt, token)).body.accessCode).toBe(accessCode);
});

it('binds a receipt to one of 10 accounts that submit it in parallel', async () => {
  const receipt = createFakeReceipt();

  const responses = await runInParallel(10, () => submitReceipt(server, receipt));

  expect(countOutcomes(responses)).toEqual({ '200': 1, '409 receipt_already_used': 9 });
});

it('reports no purchase for a free account', async () => {
  const { token } = await server.signIn(createEmail());

  const { body } = await server.sendRequest('GET', '/entitlements/purchase', { token });

  expect(body).toEqual({ entitlement: null });
});

it('grants a new purchase after a refund', async () => {
  const { token, accessCode } = await createTestPurchaser(server);
  await server.refundEntitlement(accessCode);

  const { body } = await submitReceipt(server, createFakeReceipt(), token);

  expect((await getEntitlement(server, token)).body).toEqual(body);
  expect(body.accessCode).not.toBe(accessCode);
});

it('keeps Pro when the account deletes its cloud data', async () => {
  const { token } = await createTestPurchaser(server);

  await requireSuccess(server.sendRequest('DELETE', '/account/cloud-data', { token }));

  expect((await getEntitlement(server, token)).outcome).toBe('200');
});

describe('after the purchaser deletes the account', () => {
  async function createReleasedPurchase() {
    const receipt = createFakeReceipt();
    const { token, accessCode } = await createTestPurchaser(server, receipt);
    const redeemer = await createTestRedeemer(server, accessCode);
    await requireSuccess(server.sendRequest('DELETE', '/account', { token }));
    return { receipt, accessCode, redeemer };
  }

  it('lets a new account restore the purchase with its redemption count', async () => {
    const { receipt, accessCode } = await createReleasedPurchase();

    const { token } = await createTestPurchaser(server, receipt);

    expect((await getEntitlement(server, token)).body).toMatchObject({
      accessCode,
      redeemedCount: 1,
    });
  });

  it('keeps Pro for the redeemers', async () => {
    const { redeemer } = await createReleasedPurchase();

    expect((await getEntitlement(server, redeemer.token)).outcome).toBe('200');
  });
});

it('offers no store and refuses a fake receipt with the production defaults', async () => {
  const unconfiguredServer = await startTestServer({
    overrideDependencies: ({ storeClients }) => ({ storeClients }),
  });
  onTestFinished(unconfiguredServer.close);

  const storesResponse = await unconfiguredServer.sendRequest('GET', '/entitlements/stores');
  const purchaseResponse = await submitReceipt(unconfiguredServer, createFakeReceipt());

  expect(storesResponse.body).toEqual({ stores: [] });
  expect(purchaseResponse.outcome).toBe('503 purchases_unavailable');
});
