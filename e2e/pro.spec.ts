import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { redeemOnOtherPhones, seedPro, seedPurchase, submitAccessCode } from './support/pro';
import { completeSignIn, createUniqueEmail, seedSession } from './support/sharing';

const BUY_LABEL = 'Buy Pro · $14.99';

test('acceptance 10: a sixth phone gets "Code limit reached"', async ({ openDevice, server }) => {
  const holder = await openDevice();
  const accessCode = await seedPurchase(holder, server);
  await redeemOnOtherPhones(server, accessCode, 5);
  await holder.pushRoute('/pro');
  await expect(holder.page.getByText('0 of 5 uses left')).toBeVisible();
  const { page, pushRoute } = await openDevice();

  await pushRoute('/pro');
  await getButton(page, 'Redeem code').click();
  await submitAccessCode(page, accessCode);

  await expect(page.getByText('Code limit reached')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, BUY_LABEL)).toBeVisible();
});

test('a purchase asks for sign-in first, and returns to the previous screen', async ({
  openDevice,
  server,
}) => {
  const { page, pushRoute } = await openDevice();
  const proRow = page.getByRole('button', { name: /^Shortroll Pro/ });
  await pushRoute('/settings');
  await proRow.click();

  await getButton(page, BUY_LABEL).click();
  await completeSignIn(page, server, createUniqueEmail());
  await getButton(page, 'Done').click();

  await expect(proRow).toContainText('Active');
});

test('an interrupted purchase completes at the next launch', async ({ openDevice, server }) => {
  const device = await openDevice();
  await seedSession(device, server);
  server.addFault({ method: 'POST', path: '^/entitlements/purchase', effect: 'fail' });
  await device.pushRoute('/pro');
  await getButton(device.page, BUY_LABEL).click();
  await expect(device.page.getByText('Payment received')).toBeVisible();
  server.clearFaults();

  await device.restartApp('/settings');

  await expect(device.page.getByRole('button', { name: /^Shortroll Pro/ })).toContainText('Active');
});

test('Restore moves a purchase from a deleted account to a new one', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  await redeemOnOtherPhones(server, await seedPurchase(device, server), 2);
  await device.page.evaluate(() => window.services.sharing.deleteAccount());

  await device.pushRoute('/pro');
  await getButton(device.page, 'Restore').click();
  await completeSignIn(device.page, server, createUniqueEmail());
  await getButton(device.page, 'See my access code').click();

  await expect(device.page.getByText('3 of 5 uses left')).toBeVisible();
});

test('the shared message unlocks Pro without an account, and leads back to the feature', async ({
  openDevice,
  server,
}) => {
  const holder = await openDevice();
  await seedPurchase(holder, server);
  await holder.pushRoute('/pro');
  await getButton(holder.page, 'Share my access code').click();
  await expect.poll(holder.listSystemNotices).toHaveLength(1);
  const [message] = await holder.listSystemNotices();
  const { page, pushRoute } = await openDevice();

  await pushRoute('/history');
  await pushRoute('/pro?feature=history');
  await getButton(page, 'Redeem code').click();
  await submitAccessCode(page, message!.text);
  await getButton(page, 'Continue to History').click();

  await expect(page).toHaveURL(/\/history$/);
});

test('Pro survives an offline launch', async ({ openDevice, server }) => {
  const device = await openDevice();
  await seedPro(device, server);
  await device.setOffline(true);

  await device.restartApp('/pro');

  await expect(device.page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
});

test('a refund ends Pro at the next foreground', async ({ openDevice, server }) => {
  const device = await openDevice();
  const accessCode = await seedPurchase(device, server);
  await device.pushRoute('/pro');
  await device.updateSettings({ isInBackground: true });
  await server.refundEntitlement(accessCode);

  await device.updateSettings({ isInBackground: false });

  await expect(getButton(device.page, BUY_LABEL)).toBeVisible();
});
