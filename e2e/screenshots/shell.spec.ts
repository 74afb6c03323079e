import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

test('accessibility: not found, render error and start-up failure', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.pushRoute('/unknown/path');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
  await captureState(page, 'app', 'not-found');
  await page.getByRole('button', { name: 'Go to Projects' }).click();

  // An account without an email makes Settings throw while it renders.
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.evaluate(() => window.services.session.store.setState({ account: {} as never }));
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.addStyleTag({ content: '#error-overlay { display: none; }' });
  await captureState(page, 'app', 'render-error');

  await device.updateSettings({ failingSqlPattern: 'FROM settings' });
  await device.restartApp();
  await expect(page.getByText('Shortroll couldn’t start')).toBeVisible();
  await captureState(page, 'app', 'startup-failure');

  await device.updateSettings({ failingSqlPattern: null });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});
