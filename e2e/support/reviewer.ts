import { expect, type Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import type { Device } from './device';
import type { OpenDevice } from './fixtures';
import { getButton } from './getButton';
import { seedProject, type ProjectSeed } from './seedProject';
import { seedSession, seedShare } from './sharing';

/** Opens a host's phone with an active share. */
export async function openSharingHost(
  openDevice: OpenDevice,
  server: DevServer,
  seed: ProjectSeed = { photoCount: 4 },
) {
  const host = await openDevice();
  await seedSession(host, server);
  const project = await seedProject(host, seed);
  return { host, ...project, ...(await seedShare(host, project)) };
}

/** Joins through the app's services, without the UI. Returns the share's id. */
export function seedJoinedReview(
  { page }: Device,
  code: string,
  displayName = 'Zoë',
): Promise<string> {
  return page.evaluate(
    async (input) => {
      await window.services.preferences.updatePreferences({ hasSeenSwipeTutorial: true });
      return window.services.joinedReviews.joinReview({ code: input.code }, input.displayName);
    },
    { code, displayName },
  );
}

/** Opens another phone on the first photo of the review. */
export async function openReviewer(
  openDevice: OpenDevice,
  code: string,
  displayName?: string,
): Promise<Device> {
  const reviewer = await openDevice();
  await reviewer.pushRoute(`/reviews/${await seedJoinedReview(reviewer, code, displayName)}`);
  await expectPreviewLoaded(reviewer.page);
  return reviewer;
}

/** Fills in and submits the open Join review screen. */
export async function submitJoinForm(
  page: Page,
  invitation: string,
  displayName = 'Zoë',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Code or link' }).fill(invitation);
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getButton(page, 'Join review').click();
}

export async function pressVoteButtons(
  page: Page,
  labels: readonly ('Keep' | 'Skip')[],
): Promise<void> {
  for (const label of labels) {
    await getButton(page, label).click();
  }
}

/** Writes a note on the current photo and returns to the pager. */
export async function writeNote(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: /^Add a note/ }).click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill(text);
  await getButton(page, 'Send note').click();
  await expect(page.getByRole('textbox', { name: 'Add a note' })).toBeEmpty();
  await getButton(page, 'Back').click();
}

export async function expectPreviewLoaded(page: Page): Promise<void> {
  const image = page.getByTestId('current-card').getByTestId('preview-image').locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

export function listCachedFiles({ page }: Device, shareId: string): Promise<string[]> {
  return page.evaluate(
    (id) => window.services.platform.fileStore.listDirectory(`cache/joined-reviews/${id}`),
    shareId,
  );
}

/** Polls now, which saves waiting for the next interval. */
export function refreshJoinedReviews({ page }: Device): Promise<void> {
  return page.evaluate(() => window.services.joinedReviews.refreshAllReviews());
}
