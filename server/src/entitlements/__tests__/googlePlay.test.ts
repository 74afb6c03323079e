import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import {
  generateServiceAccountKeys,
  startGooglePlayMock,
} from '../../../test/support/googlePlayMock';
import {
  createFakeReceipt,
  createTestPurchaser,
  getEntitlement,
  submitReceipt,
} from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { recordVoidedPurchases } from '../googlePlayJobs';

const googlePlay = await startGooglePlayMock();
afterAll(googlePlay.close);
afterEach(() => {
  googlePlay.state.isUnavailable = false;
});

const server = await startTestServer({
  overrideDependencies: () => ({
    storeClients: { app_store: null, google_play: googlePlay.createClient() },
  }),
});
afterAll(server.close);
const { database } = server.dependencies;

describe('receipts', () => {
  it.each([
    ['200', 'a paid purchase', {}],
    ['409 receipt_pending', 'a pending purchase', { purchaseState: 2 }],
    ['409 receipt_refunded', 'a cancelled purchase', { purchaseState: 1 }],
    ['400 invalid_receipt', 'another product', { productId: 'other_product' }],
  ])('returns %s for %s', async (expectedOutcome, _, fields) => {
    const { receipt } = googlePlay.addPurchase(fields);

    expect((await submitReceipt(server, receipt)).outcome).toBe(expectedOutcome);
  });

  it.each([
    ['a tampered token', `${googlePlay.addPurchase().receipt.purchaseToken}0`],
    ['a fake receipt', createFakeReceipt().purchaseToken],
  ])('returns 400 invalid_receipt for %s', async (_, purchaseToken) => {
    const response = await submitReceipt(server, { store: 'google_play', purchaseToken });

    expect(response.outcome).toBe('400 invalid_receipt');
  });

  it('refuses a token that another account replays', async () => {
    const { receipt } = googlePlay.addPurchase();
    await createTestPurchaser(server, receipt);

    expect((await submitReceipt(server, receipt)).outcome).toBe('409 receipt_already_used');
  });

  it('returns 503 purchases_unavailable while Google Play fails', async () => {
    const { receipt } = googlePlay.addPurchase();
    googlePlay.state.isUnavailable = true;

    expect((await submitReceipt(server, receipt)).outcome).toBe('503 purchases_unavailable');
  });

  it('reports refused credentials as purchases_unavailable', async () => {
    const client = googlePlay.createClient(generateServiceAccountKeys().privateKey);
    const { purchaseToken } = googlePlay.addPurchase().receipt;

    await expect(client.verifyReceipt(purchaseToken)).rejects.toMatchObject({
      code: 'purchases_unavailable',
      message: 'Google Play authentication failed with status 400',
    });
  });
});

describe('acknowledgement job', () => {
  it('acknowledges a granted purchase', async () => {
    const { receipt, purchase } = googlePlay.addPurchase();
    await createTestPurchaser(server, receipt);

    await server.runPendingJobs();

    expect(purchase.acknowledgementState).toBe(1);
  });

  it('retries after a failure', async () => {
    const { receipt, purchase } = googlePlay.addPurchase();
    await createTestPurchaser(server, receipt);
    googlePlay.state.isUnavailable = true;
    await server.runPendingJobs();
    googlePlay.state.isUnavailable = false;

    await database.execute(sql`
      SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      FROM graphile_worker.jobs`);
    await server.runPendingJobs();

    expect(purchase.acknowledgementState).toBe(1);
  });

  it('succeeds when the phone has already acknowledged the purchase', async () => {
    await createTestPurchaser(server, googlePlay.addPurchase({ acknowledgementState: 1 }).receipt);

    await server.runPendingJobs();

    expect(await database.$count(sql`graphile_worker.jobs`)).toBe(0);
  });
});

it('ends Pro for exactly the voided purchases, on every page', async () => {
  const purchases = [
    googlePlay.addPurchase(),
    googlePlay.addPurchase({ orderId: undefined }),
    googlePlay.addPurchase(),
  ];
  const purchasers = await Promise.all(
    purchases.map(({ receipt }) => createTestPurchaser(server, receipt)),
  );
  purchases.slice(0, 2).forEach((purchase) => purchase.voidPurchase());

  await recordVoidedPurchases(server.dependencies);

  const responses = await Promise.all(purchasers.map(({ token }) => getEntitlement(server, token)));
  expect(responses.map((response) => response.outcome)).toEqual([
    '403 pro_required',
    '403 pro_required',
    '200',
  ]);
});
