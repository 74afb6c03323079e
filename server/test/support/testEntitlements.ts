import { randomUUID } from 'node:crypto';

import type { PurchaseRequest } from '@shortroll/contract';

import { requireSuccess } from './apiClient';
import type { TestServer } from './testServer';
import { createEmail } from './testShares';

interface TestProHolder {
  token: string;
  accessCode: string;
}

export function createFakeReceipt(): PurchaseRequest {
  return { store: 'app_store', purchaseToken: `fake-receipt:${randomUUID()}` };
}

/** Without `sessionToken`, a new account submits the receipt. */
export async function submitReceipt(
  server: TestServer,
  body: PurchaseRequest,
  sessionToken?: string,
) {
  const token = sessionToken ?? (await server.signIn(createEmail())).token;
  return server.sendRequest('POST', '/entitlements/purchase', { token, body });
}

export function redeemCode(server: TestServer, code: string, deviceSecret?: string) {
  return server.sendRequest('POST', '/entitlements/redeem', { body: { code, deviceSecret } });
}

export function getEntitlement(server: TestServer, token: string) {
  return server.sendRequest('GET', '/entitlements/current', { token });
}

/** A new account that has bought Pro. `token` is its session token. */
export async function createTestPurchaser(
  server: TestServer,
  receipt = createFakeReceipt(),
): Promise<TestProHolder> {
  const { token } = await server.signIn(createEmail());
  const { accessCode } = await requireSuccess(submitReceipt(server, receipt, token));
  return { token, accessCode };
}

/** A phone without an account that has redeemed `code`. `token` is its entitlement token. */
export async function createTestRedeemer(
  server: TestServer,
  code?: string,
): Promise<TestProHolder> {
  const accessCode = code ?? (await server.issueAccessCode());
  const { entitlementToken } = await requireSuccess(redeemCode(server, accessCode));
  return { token: entitlementToken, accessCode };
}
