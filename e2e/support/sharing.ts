import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import type { Device } from './device';
import type { SeededProject } from './seedProject';

export { joinAsReviewer } from '../../test/support/apiReviewer.mts';

export interface SeededShare {
  shareId: string;
  code: string;
  link: string;
}

/** The server limits sign-in codes per address, and the tests of a worker share its database. */
export function createUniqueEmail(): string {
  return `host.${randomUUID().slice(0, 6)}@example.com`;
}

/** Signs in through the app's services, without the UI. */
export async function seedSession(
  { page }: Device,
  server: DevServer,
  email = createUniqueEmail(),
): Promise<string> {
  await page.evaluate((address) => window.services.session.requestCode(address, 'en'), email);
  const credentials = { email, code: server.getSignInCode(email) };
  await page.evaluate(
    (input) => window.services.session.verifyCode(input.email, input.code),
    credentials,
  );
  return email;
}

/** Shares every photo through the app's services, without the UI. Needs a session. */
export async function seedShare(
  { page }: Device,
  { projectId, photos }: SeededProject,
  { showAi = false, expiryDays = 7 } = {},
): Promise<SeededShare> {
  const options = { photoIds: photos.map((photo) => photo.id), showAi, expiryDays };
  const [share] = await page.evaluate(
    async (input) => {
      const { sharing, database } = window.services;
      await sharing.startShare(input.projectId, input.options);
      await sharing.resumeUpload(input.projectId);
      return database.queryRows<SeededShare>(
        `SELECT id AS shareId, code, link FROM shares WHERE project_id = ? AND status = 'active'`,
        [input.projectId],
      );
    },
    { projectId, options },
  );
  if (!share) {
    throw new Error(`The share of projectId ${projectId} did not become active`);
  }
  return share;
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function getSignInCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: '6-digit code' });
}

/** Completes the open sign-in screen. */
export async function completeSignIn(page: Page, server: DevServer, email: string): Promise<void> {
  await submitEmail(page, email);
  await expect(getSignInCodeField(page)).toBeAttached();
  await getSignInCodeField(page).fill(server.getSignInCode(email));
  await expect(getSignInCodeField(page)).not.toBeAttached();
}

/** The button of the active Share screen whose name ends with the review code. */
export function getReviewCodeButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Copy review code [0-9A-Z]{6}$/ });
}
