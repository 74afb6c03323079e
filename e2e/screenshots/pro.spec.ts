import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { redeemOnOtherPhones, seedPurchase, submitAccessCode } from '../support/pro';
import { completeSignIn, createUniqueEmail } from '../support/sharing';

const BUY_LABEL = 'Buy Pro · $14.99';
const PURCHASE_ROUTE = { method: 'POST', path: '^/entitlements/purchase' } as const;

test('accessibility: Pro offer', async ({ openDevice, server }) => {
  const device = await openDevice({ billingOutcome: 'unavailable' });
  const { page } = device;
  server.addFault({ path: '^/entitlements/stores', delayMs: 60_000 });
  await device.pushRoute('/pro');
  await expect(getButton(page, 'Buy Pro')).toBeDisabled();
  await captureState(page, 'pro', 'loading');

  server.clearFaults();
  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await captureState(page, 'pro', 'store-unavailable');

  await device.updateSettings({ billingOutcome: 'purchased' });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, BUY_LABEL)).toBeEnabled();
  await captureState(page, 'pro', 'offer');

  await device.setOffline(true);
  await expect(page.getByText('Connect to buy Pro')).toBeVisible();
  await captureState(page, 'pro', 'offline');

  await device.setOffline(false);
  await getButton(page, BUY_LABEL).click();
  await expect(page.getByText('Sign in to get Pro')).toBeVisible();
  await captureState(page, 'pro', 'sign-in');
});

test('accessibility: Pro purchase', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await device.pushRoute('/pro?feature=export');
  await getButton(page, 'Restore').click();
  await completeSignIn(page, server, createUniqueEmail());
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureState(page, 'pro', 'nothing-to-restore');

  for (const [billingOutcome, title] of [
    ['cancelled', 'Purchase canceled'],
    ['refused', 'The store declined the payment'],
    ['pending', 'Waiting for approval'],
  ] as const) {
    await device.updateSettings({ billingOutcome });
    await getButton(page, BUY_LABEL).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureState(page, 'pro', billingOutcome);
  }

  await device.updateSettings({ billingOutcome: 'purchased' });
  server.addFault({ ...PURCHASE_ROUTE, effect: 'fail' });
  await getButton(page, BUY_LABEL).click();
  await expect(getButton(page, 'Finish unlocking')).toBeVisible();
  await captureState(page, 'pro', 'unconfirmed');

  server.clearFaults();
  server.addFault({ ...PURCHASE_ROUTE, delayMs: 60_000 });
  await getButton(page, 'Finish unlocking').click();
  await expect(getButton(page, 'Completing purchase…')).toBeVisible();
  await captureState(page, 'pro', 'purchasing');

  server.clearFaults();
  await expect(page.getByText('Pro is unlocked')).toBeVisible();
  await captureState(page, 'pro', 'success');
});

test('accessibility: Pro holder', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const accessCode = await seedPurchase(device, server);
  await redeemOnOtherPhones(server, accessCode, 2);
  await device.pushRoute('/settings');
  const proRow = page.getByRole('button', { name: /^Shortroll Pro/ });
  await expect(proRow).toContainText('Active');
  await captureState(page, 'settings', 'pro');

  await proRow.click();
  await expect(page.getByText('3 of 5 uses left')).toBeVisible();
  await captureState(page, 'pro', 'holder');

  await device.setOffline(true);
  await expect(page.getByText('Pro still works')).toBeVisible();
  await captureState(page, 'pro', 'holder-offline');

  await device.setOffline(false);
  await redeemOnOtherPhones(server, accessCode, 3);
  await page.evaluate(() => window.services.pro.refreshEntitlement());
  await expect(page.getByText('0 of 5 uses left')).toBeVisible();
  await captureState(page, 'pro', 'holder-limit-reached');
});

test('accessibility: redeem code', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await device.pushRoute('/pro/redeem');
  await expect(getButton(page, 'Unlock Pro')).toBeVisible();
  await captureState(page, 'redeem', 'empty');

  await submitAccessCode(page, 'K7M4-QX');
  await expect(page.getByText('doesn’t look like a complete code')).toBeVisible();
  await captureState(page, 'redeem', 'incomplete');

  await submitAccessCode(page, 'K7M4-QX2B-9TRW-5HNC');
  await expect(page.getByText('That access code isn’t valid')).toBeVisible();
  await captureState(page, 'redeem', 'invalid');

  const accessCode = await server.issueAccessCode();
  await redeemOnOtherPhones(server, accessCode, 5);
  await submitAccessCode(page, accessCode);
  await expect(page.getByText('Code limit reached')).toBeVisible();
  await captureState(page, 'redeem', 'limit-reached');

  await device.setOffline(true);
  await expect(getButton(page, 'Unlock Pro')).toBeDisabled();
  await captureState(page, 'redeem', 'offline');
});
