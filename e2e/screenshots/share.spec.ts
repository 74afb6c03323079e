import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureShareState(page: Page, state: string, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
  await captureState(page, 'share', state);
}

test('accessibility: share set-up', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 24, keepCount: 9, skipCount: 4 });
  await seedSession(device, server);
  await device.pushRoute(`/projects/${projectId}/share`);
  await captureShareState(page, 'setup', 'Photos to share');

  await pressButton(page, /^Closes after/);
  await captureShareState(page, 'expiry', 'Keep it open for');
  await pressButton(page, 'Save');

  await pressButton(page, /^Hints for reviewers/);
  await pressButton(page, 'Add a hint to Photo 2');
  await page.getByRole('textbox', { name: 'Hint' }).fill('For the album cover?');
  await captureShareState(page, 'hint-editor', '20/200');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureShareState(page, 'host-hints', 'For the album cover?');
  await pressButton(page, 'Back');

  await device.setOffline(true);
  await captureShareState(page, 'offline', 'Connect to the internet to create a link');
  await device.setOffline(false);

  server.addFault({ method: 'POST', path: '^/shares$', delayMs: 60_000, effect: 'fail' });
  await pressButton(page, 'Create link');
  await captureShareState(page, 'slow-server', 'Creating link…');
  server.clearFaults();
  await captureShareState(page, 'failed', 'try again');
});

test('accessibility: share upload', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 20 });
  const assetIds = photos.map((photo) => photo.assetId);
  await seedSession(device, server);
  await device.updateSettings({ stalledAssetIds: assetIds.slice(7) });
  await device.pushRoute(`/projects/${projectId}/share`);
  await pressButton(page, 'Create link');
  await captureShareState(page, 'uploading', '7 of 20');

  await device.updateSettings({ isOffline: true, stalledAssetIds: [] });
  await captureShareState(page, 'interrupted', 'Upload interrupted');

  await pressButton(page, 'Cancel upload');
  await captureShareState(page, 'cancel-confirmation', 'Cancel this upload?');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel upload' }).click();
  await expect(page.getByText('Photos to share')).toBeVisible();

  await device.updateSettings({ isOffline: false, unreadableAssetIds: assetIds });
  await pressButton(page, 'Create link');
  await captureShareState(page, 'nothing-readable', 'These photos couldn’t be read');
});

test('accessibility: active share', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const project = await seedProject(device, { photoCount: 10 });
  const photoIds = project.photos.map((photo) => photo.id);
  await seedSession(device, server);
  const { shareId, code } = await seedShare(device, project);
  await device.pushRoute(`/projects/${project.projectId}/share`);
  await captureShareState(page, 'no-reviewers', 'No one has joined yet');

  for (const [displayName, voteCount] of Object.entries({ Zoë: 10, Grandma: 7, Tom: 1 })) {
    const reviewer = await joinAsReviewer(server.url, code, { displayName });
    await reviewer.castVotes(photoIds.slice(0, voteCount), 'keep');
    if (voteCount === photoIds.length) {
      await reviewer.finishRound();
    }
  }
  await captureShareState(page, 'active', '1 of 10 voted');

  await pressButton(page, 'Show QR');
  await captureShareState(page, 'qr-code', 'Scan to join');
  await pressButton(page, 'Close');

  await pressButton(page, /^Grandma/);
  await captureShareState(page, 'reviewer', 'Remove from review');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: 'New code and link' }).scrollIntoViewIfNeeded();
  await captureShareState(page, 'manage', 'Closing date');

  await server.expireShare(shareId);
  await captureShareState(page, 'expired', 'This review has expired');
  await pressButton(page, 'Extend review');
  await pressButton(page, 'Save');

  await pressButton(page, 'Close this review');
  await captureShareState(page, 'revoke-confirmation', 'Close this review?');
  await pressButton(page, 'Close review');
  await captureShareState(page, 'revoked', 'This review is closed');
});

test('accessibility: share with added photos and other sessions', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 12 });
  const assetIds = photos.map((photo) => photo.assetId);
  await seedSession(device, server);
  await seedShare(device, { projectId, photos: photos.slice(0, 3) });
  await device.pushRoute(`/projects/${projectId}/share`);
  await pressButton(page, /^Add photos/);
  await pressButton(page, 'Select all');
  await captureShareState(page, 'add-photos', 'Share 9 photos');

  await device.updateSettings({
    unreadableAssetIds: assetIds.slice(3, 4),
    stalledAssetIds: assetIds.slice(6),
  });
  await pressButton(page, 'Share 9 photos');
  await captureShareState(page, 'adding-photos', '5 of 11');
  await device.updateSettings({ stalledAssetIds: [] });
  await expect(page.getByRole('button', { name: 'Stop adding' })).toBeHidden();
  await captureShareState(page, 'unreadable-photo', '1 photo couldn’t be read');

  await page.evaluate(() => window.services.session.signOut());
  await captureShareState(page, 'signed-out', 'to receive new votes and notes');

  await seedSession(device, server);
  await captureShareState(page, 'other-account', 'Shared from another account');
});

test('accessibility: share loading and empty states', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const project = await seedProject(device, { photoCount: 1 });
  await seedSession(device, server);
  await seedShare(device, project);
  await device.updateSettings({ stalledSqlPattern: 'round_photos' });
  await device.pushRoute(`/projects/${project.projectId}/share`);
  await expect(page.getByRole('heading', { name: 'Share' })).toBeVisible();
  await captureState(page, 'share', 'loading');

  await device.updateSettings({ stalledSqlPattern: null, isOffline: true });
  await captureShareState(page, 'active-offline', 'New votes arrive when you reconnect');

  await device.setOffline(false);
  await pressButton(page, /^Add photos/);
  await captureShareState(page, 'nothing-to-add', 'Every photo is shared');

  await device.updateSettings({ failingSqlPattern: 'round_photos' });
  await pressButton(page, 'Back');
  await captureShareState(page, 'load-error', 'This didn’t load');
});
