import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { PurchaseRequest } from '@shortroll/contract';
import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../../test/support/apiClient';
import { createAppStoreSigner, TEST_APPLE_ID } from '../../../test/support/appStoreSigner';
import {
  createFakeReceipt,
  createTestPurchaser,
  createTestRedeemer,
  getEntitlement,
  submitReceipt,
} from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import { createAppStoreClient } from '../stores/appStoreClient';

const { rootCertificate, signTransaction, signNotification } = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
const directory = await mkdtemp(join(tmpdir(), 'shortroll-app-store-'));
const rootCertificateFile = join(directory, 'root.cer');
await writeFile(rootCertificateFile, rootCertificate);
afterAll(() => rm(directory, { recursive: true }));

const server = await startTestServer({
  settings: {
    APP_STORE_ROOT_CERTIFICATE_FILES: [rootCertificateFile],
    APP_STORE_APPLE_ID: TEST_APPLE_ID,
    APP_STORE_ONLINE_CHECKS: false,
  },
  overrideDependencies: ({ storeClients }) => ({ storeClients }),
});
afterAll(server.close);

function createReceipt(purchaseToken: string): PurchaseRequest {
  return { store: 'app_store', purchaseToken };
}

/** One transaction, signed before and after its refund. */
function createTransaction() {
  const fields = { originalTransactionId: randomUUID() };
  return {
    paidToken: signTransaction(fields),
    refundedToken: signTransaction({ ...fields, revocationDate: Date.UTC(2025, 1, 1) }),
  };
}

function createTamperedToken(): string {
  const [header, , signature] = signTransaction().split('.');
  const [, otherPayload] = signTransaction().split('.');
  return [header, otherPayload, signature].join('.');
}

function postNotification(signedPayload: string) {
  return server.sendRequest('POST', '/entitlements/app-store-notifications', {
    body: { signedPayload },
  });
}

function deliverNotification(notificationType: string, signedTransaction: string) {
  return requireSuccess(postNotification(signNotification(notificationType, signedTransaction)));
}

it('lists the App Store as configured', async () => {
  expect((await server.sendRequest('GET', '/entitlements/stores')).body).toEqual({
    stores: ['app_store'],
  });
});

describe('receipts', () => {
  it('grants Pro for a signed transaction', async () => {
    expect((await submitReceipt(server, createReceipt(signTransaction()))).outcome).toBe('200');
  });

  it.each([
    ['a tampered payload', createTamperedToken()],
    ['a missing signature', signTransaction().replace(/[^.]+$/, '')],
    ['an untrusted chain', untrustedSigner.signTransaction()],
    ['another product', signTransaction({ productId: 'other_product' })],
    ['another app', signTransaction({ bundleId: 'com.example.other' })],
    ['the Sandbox environment', signTransaction({ environment: 'Sandbox' })],
    ['the Xcode environment', untrustedSigner.signTransaction({ environment: 'Xcode' })],
    ['a fake receipt', createFakeReceipt().purchaseToken],
  ])('returns 400 invalid_receipt for %s', async (_, purchaseToken) => {
    expect((await submitReceipt(server, createReceipt(purchaseToken))).outcome).toBe(
      '400 invalid_receipt',
    );
  });

  it('accepts the Sandbox environment with APP_STORE_ACCEPT_SANDBOX', async () => {
    const settings = { ...server.dependencies.settings, APP_STORE_ACCEPT_SANDBOX: true };
    const client = createAppStoreClient(settings, [rootCertificate]);

    const transaction = await client.verifyReceipt(signTransaction({ environment: 'Sandbox' }));

    expect(transaction.isRefunded).toBe(false);
  });

  it('refuses a transaction that another account replays with a new signature', async () => {
    const fields = { originalTransactionId: randomUUID() };
    await createTestPurchaser(server, createReceipt(signTransaction(fields)));

    const response = await submitReceipt(server, createReceipt(signTransaction(fields)));

    expect(response.outcome).toBe('409 receipt_already_used');
  });

  it('refuses a refunded transaction', async () => {
    const response = await submitReceipt(server, createReceipt(createTransaction().refundedToken));

    expect(response.outcome).toBe('409 receipt_refunded');
  });

  it('refuses a receipt that was signed before the refund and first submitted after it', async () => {
    const { paidToken, refundedToken } = createTransaction();
    await deliverNotification('REFUND', refundedToken);

    expect((await submitReceipt(server, createReceipt(paidToken))).outcome).toBe(
      '409 receipt_refunded',
    );
  });
});

describe('notifications', () => {
  it.each(['REFUND', 'REVOKE'])('%s ends Pro for the purchaser and the redeemers', async (type) => {
    const { paidToken, refundedToken } = createTransaction();
    const purchaser = await createTestPurchaser(server, createReceipt(paidToken));
    const redeemer = await createTestRedeemer(server, purchaser.accessCode);

    await deliverNotification(type, refundedToken);

    expect((await getEntitlement(server, purchaser.token)).outcome).toBe('403 pro_required');
    expect((await getEntitlement(server, redeemer.token)).outcome).toBe('401 unauthorized');
  });

  it('keeps Pro when REFUND is delivered again after REFUND_REVERSED', async () => {
    const { paidToken, refundedToken } = createTransaction();
    const { token } = await createTestPurchaser(server, createReceipt(paidToken));
    await deliverNotification('REFUND', refundedToken);
    await deliverNotification('REFUND_REVERSED', paidToken);

    await deliverNotification('REFUND', refundedToken);

    expect((await getEntitlement(server, token)).outcome).toBe('200');
  });

  it('refuses a notification from an untrusted chain', async () => {
    const signedPayload = untrustedSigner.signNotification(
      'REFUND',
      createTransaction().refundedToken,
    );

    expect((await postNotification(signedPayload)).outcome).toBe('400 invalid_receipt');
  });

  it('acknowledges a notification without a transaction', async () => {
    expect((await postNotification(signNotification('TEST'))).outcome).toBe('204');
  });
});
