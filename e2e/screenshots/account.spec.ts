import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { seedProject } from '../support/seedProject';
import {
  createUniqueEmail,
  getSignInCodeField,
  seedSession,
  seedShare,
  submitEmail,
} from '../support/sharing';

const CODE_ERRORS = [
  { state: 'wrong-code', code: 'invalid_sign_in_code', text: 'That code isn’t right' },
  { state: 'expired-code', code: 'sign_in_code_expired', text: 'That code has expired' },
  { state: 'too-many-attempts', code: 'too_many_attempts', text: 'Too many attempts' },
] as const;

test('accessibility: sign in', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await device.pushRoute('/sign-in?reason=share');
  await expect(page.getByText('Sign in to share')).toBeVisible();
  await captureState(page, 'sign-in', 'email');

  await submitEmail(page, 'host@example');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await captureState(page, 'sign-in', 'invalid-email');

  await submitEmail(page, createUniqueEmail());
  await expect(page.getByText(/Send a new code in/)).toBeVisible();
  await getSignInCodeField(page).fill('482');
  await captureState(page, 'sign-in', 'code');

  for (const [index, { state, code, text }] of CODE_ERRORS.entries()) {
    server.addFault({ method: 'POST', path: '/auth/verify', count: 1, effect: 'fail', code });
    await getSignInCodeField(page).fill(`48291${index}`);
    await expect(page.getByText(text)).toBeVisible();
    await captureState(page, 'sign-in', state);
  }
});

test('accessibility: account', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const email = await seedSession(device, server);
  const project = await seedProject(device, { photoCount: 1 });
  await seedShare(device, project);
  await device.setOffline(true);
  await page.evaluate((id) => window.services.projects.deleteProject(id), project.projectId);
  await device.pushRoute('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 deleted review is still in the cloud')).toBeVisible();
  await captureState(page, 'settings', 'sign-out-pending-deletion');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await device.pushRoute('/account/delete');
  await expect(page.getByText('Your account and email address')).toBeVisible();
  await captureState(page, 'delete-account', 'offline');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.setOffline(false);
  await device.pushRoute('/account/delete-cloud-data');
  await expect(page.getByText('Your account and Pro stay')).toBeVisible();
  await captureState(page, 'delete-cloud-data', 'explanation');

  await page.getByRole('button', { name: 'Delete cloud data' }).click();
  await expect(page.getByText('Delete your cloud data?')).toBeVisible();
  await captureState(page, 'delete-cloud-data', 'confirmation');

  await server.revokeSessions(email);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureState(page, 'sign-in', 'signed-out-by-401');
});
