import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

async function captureSheet(page: Page, rowName: string, state: string) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
  await captureState(page, 'settings', state);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('accessibility: settings', async ({ openDevice, server }) => {
  const { page } = await openDevice();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureState(page, 'settings', 'signed-out');

  const email = 'robin@example.com';
  await page.evaluate((address) => window.services.session.requestCode(address, 'en'), email);
  const credentials = { email, code: await server.getSignInCode(email) };
  await page.evaluate(
    ({ email, code }) => window.services.session.verifyCode(email, code),
    credentials,
  );
  await expect(page.getByText(email)).toBeVisible();
  await captureState(page, 'settings', 'signed-in');
  await page.getByRole('button', { name: 'Open-source licenses' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings', 'help');

  await captureSheet(page, 'Language', 'language');
  await captureSheet(page, 'Appearance', 'appearance');

  await page.getByRole('button', { name: 'What leaves this phone' }).click();
  await expect(page.getByText('Your originals stay here')).toBeVisible();
  await captureState(page, 'settings', 'privacy');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await expect(page.getByText('@expo/vector-icons')).toBeVisible();
  await captureState(page, 'settings', 'licenses');
  await captureSheet(page, '@expo/vector-icons', 'license-text');
});
