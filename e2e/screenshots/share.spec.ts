import { captureState, captureWhenVisible } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';

test('accessibility: share set-up', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 24, keepCount: 9, skipCount: 4 });
  await seedSession(device, server);
  await device.pushRoute(`/projects/${projectId}/share`);
  await captureWhenVisible(page, 'share', 'setup', 'Photos to share');

  await getButton(page, /^Closes after/).click();
  await captureWhenVisible(page, 'share', 'expiry', 'Keep it open for');
  await getButton(page, 'Save').click();

  await getButton(page, /^Hints for reviewers/).click();
  await getButton(page, 'Add a hint to Photo 2').click();
  await page.getByRole('textbox', { name: 'Hint' }).fill('For the album cover?');
  await captureWhenVisible(page, 'share', 'hint-editor', '20/200');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(page, 'share', 'host-hints', 'For the album cover?');
  await getButton(page, 'Back').click();

  await device.setOffline(true);
  await captureWhenVisible(page, 'share', 'offline', 'Connect to the internet to create a link');
  await device.setOffline(false);

  server.addFault({ method: 'POST', path: '^/shares$', delayMs: 60_000, effect: 'fail' });
  await getButton(page, 'Create link').click();
  await captureWhenVisible(page, 'share', 'slow-server', 'Creating link…');
  server.clearFaults();
  // On a slow machine the request arrives only now, and must fail too.
  server.addFault({ method: 'POST', path: '^/shares$', effect: 'fail' });
  await captureWhenVisible(page, 'share', 'failed', 'try again');
});

test('accessibility: share upload', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 20 });
  const assetIds = photos.map((photo) => photo.assetId);
  await seedSession(device, server);
  await device.updateSettings({ stalledAssetIds: assetIds.slice(7) });
  await device.pushRoute(`/projects/${projectId}/share`);
  await getButton(page, 'Create link').click();
  await captureWhenVisible(page, 'share', 'uploading', '7 of 20');

  await device.updateSettings({ isOffline: true, stalledAssetIds: [] });
  await captureWhenVisible(page, 'share', 'interrupted', 'Upload interrupted');

  await getButton(page, 'Cancel upload').click();
  await captureWhenVisible(page, 'share', 'cancel-confirmation', 'Cancel this upload?');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel upload' }).click();
  await expect(page.getByText('Photos to share')).toBeVisible();

  await device.updateSettings({ isOffline: false, unreadableAssetIds: assetIds });
  await getButton(page, 'Create link').click();
  await captureWhenVisible(page, 'share', 'nothing-readable', 'These photos couldn’t be read');
});

test('accessibility: active share', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const project = await seedProject(device, { photoCount: 10 });
  const photoIds = project.photos.map((photo) => photo.id);
  await seedSession(device, server);
  const { shareId, code } = await seedShare(device, project);
  await device.pushRoute(`/projects/${project.projectId}/share`);
  await captureWhenVisible(page, 'share', 'no-reviewers', 'No one has joined yet');

  for (const [displayName, voteCount] of Object.entries({ Zoë: 10, Grandma: 7, Tom: 1 })) {
    const reviewer = await joinAsReviewer(server.url, code, { displayName });
    await reviewer.castVotes(photoIds.slice(0, voteCount), 'keep');
    if (voteCount === photoIds.length) {
      await reviewer.finishRound();
    }
  }
  await captureWhenVisible(page, 'share', 'active', '1 of 10 voted');

  await getButton(page, 'Show QR').click();
  await captureWhenVisible(page, 'share', 'qr-code', 'Scan to join');
  await getButton(page, 'Close').click();

  await getButton(page, /^Grandma/).click();
  await captureWhenVisible(page, 'share', 'reviewer', 'Remove from review');
  await getButton(page, 'Close').click();

  await page.getByRole('button', { name: 'New code and link' }).scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'share', 'manage', 'Closing date');

  await server.expireShare(shareId);
  await captureWhenVisible(page, 'share', 'expired', 'This review has expired');
  await getButton(page, 'Extend review').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Close this review').click();
  await captureWhenVisible(page, 'share', 'revoke-confirmation', 'Close this review?');
  await getButton(page, 'Close review').click();
  await captureWhenVisible(page, 'share', 'revoked', 'This review is closed');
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
  await getButton(page, /^Add photos/).click();
  await getButton(page, 'Select all').click();
  await captureWhenVisible(page, 'share', 'add-photos', 'Share 9 photos');

  await device.updateSettings({
    unreadableAssetIds: assetIds.slice(3, 4),
    stalledAssetIds: assetIds.slice(6),
  });
  await getButton(page, 'Share 9 photos').click();
  await captureWhenVisible(page, 'share', 'adding-photos', '5 of 11');
  await device.updateSettings({ stalledAssetIds: [] });
  await expect(page.getByRole('button', { name: 'Stop adding' })).toBeHidden();
  await captureWhenVisible(page, 'share', 'unreadable-photo', '1 photo couldn’t be read');

  await page.evaluate(() => window.services.session.signOut());
  await captureWhenVisible(page, 'share', 'signed-out', 'to receive new votes and notes');

  await seedSession(device, server);
  await captureWhenVisible(page, 'share', 'other-account', 'Shared from another account');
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
  await captureWhenVisible(page, 'share', 'active-offline', 'New votes arrive when you reconnect');

  await device.setOffline(false);
  await getButton(page, /^Add photos/).click();
  await captureWhenVisible(page, 'share', 'nothing-to-add', 'Every photo is shared');

  await device.updateSettings({ failingSqlPattern: 'round_photos' });
  await getButton(page, 'Back').click();
  await captureWhenVisible(page, 'share', 'load-error', 'This didn’t load');
});
