import type { Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import { createRequestSender, requireSuccess } from '../../server/test/support/apiClient';
import type { Device } from './device';
import { seedSession } from './sharing';

/** Redeems a new access code without the UI or an account, and returns the code. */
export async function seedPro({ page }: Device, server: DevServer): Promise<string> {
  const accessCode = await server.issueAccessCode();
  await page.evaluate((code) => window.services.pro.redeemCode(code), accessCode);
  return accessCode;
}

/** Signs in and buys Pro without the UI, and returns the access code. */
export async function seedPurchase(device: Device, server: DevServer): Promise<string> {
  await seedSession(device, server);
  return device.page.evaluate(async () => {
    await window.services.pro.purchasePro();
    return window.services.pro.store.getState().entitlement!.accessCode;
  });
}

/** Redeems `code` through the API, as `phoneCount` other phones would. */
export async function redeemOnOtherPhones(
  server: DevServer,
  code: string,
  phoneCount: number,
): Promise<void> {
  const sendRequest = createRequestSender(server.url);
  for (let index = 0; index < phoneCount; index += 1) {
    await requireSuccess(sendRequest('POST', '/entitlements/redeem', { body: { code } }));
  }
}

/** Fills in and submits the Redeem screen. */
export async function submitAccessCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Access code' }).fill(text);
  await page.getByRole('button', { name: 'Unlock Pro' }).click();
}
