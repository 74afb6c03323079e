import type { Page } from '@playwright/test';

import { captureWhenVisible } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { reserveQuota } from '../support/hints';
import { seedPro } from '../support/pro';
import { seedProject } from '../support/seedProject';
import { seedSession, seedShare } from '../support/sharing';

async function requestConsent(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: /in the cloud$/ }).click();
}

test('accessibility: on-device AI review', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 14 });
  const selectAsset = (index: number) => [photos[index]!.assetId];
  await device.updateSettings({
    cloudAssetIds: selectAsset(0),
    missingAssetIds: selectAsset(8),
    unreadableAssetIds: selectAsset(9),
    stalledAssetIds: [...selectAsset(10), ...selectAsset(11), ...selectAsset(12)],
  });
  await device.pushRoute(`/projects/${projectId}`);
  await getButton(page, 'AI review').click();
  await captureWhenVisible(page, 'ai-review', 'idle-cloud-locked', 'Check 14 photos');

  await getButton(page, 'Check 14 photos').click();
  await captureWhenVisible(page, 'ai-review', 'running', '10 of 14');

  await getButton(page, 'Stop').click();
  await captureWhenVisible(page, 'ai-review', 'stopped', 'Stopped');

  await page.getByRole('button', { name: /^Check \d more/ }).click();
  await getButton(page, 'Keep reviewing').click();
  await captureWhenVisible(page, 'ai-review', 'running-in-review', 'Not checked · Still in iCloud');

  await device.updateSettings({ stalledAssetIds: [] });
  await captureWhenVisible(page, 'ai-review', 'finished', 'AI review finished');

  await getButton(page, 'AI review').click();
  await expect(page.getByText('AI review finished')).toBeHidden();
  await captureWhenVisible(page, 'ai-review', 'not-checked', 'Check again');
});

test('accessibility: AI review that cannot start', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device);
  await device.updateSettings({ permission: 'denied', stalledSqlPattern: 'withFacesCount' });
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await captureWhenVisible(page, 'ai-review', 'loading', 'A second pair of eyes');

  await device.updateSettings({ stalledSqlPattern: null, failingSqlPattern: 'AS own' });
  await captureWhenVisible(page, 'ai-review', 'error', 'Try again');

  await device.updateSettings({ failingSqlPattern: null });
  await getButton(page, 'Try again').click();
  await captureWhenVisible(page, 'ai-review', 'no-access', 'Allow access');
});

test('accessibility: cloud AI review', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device);
  await seedPro(device, server);
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await page.getByRole('radio', { name: /^Cloud/ }).click();
  await captureWhenVisible(page, 'ai-review', 'cloud-idle', 'Check 12 photos in the cloud');

  await device.setOffline(true);
  await captureWhenVisible(page, 'ai-review', 'cloud-offline', 'You’re offline');

  await device.setOffline(false);
  await requestConsent(page);
  await captureWhenVisible(page, 'ai-review', 'cloud-consent', 'Upload 12 previews?');

  // The last photo never arrives, so the server's run cannot complete.
  await device.updateSettings({ stalledAssetIds: [photos[11]!.assetId] });
  await getButton(page, 'Upload and check').click();
  await captureWhenVisible(page, 'ai-review', 'cloud-uploading', 'Uploading 11 of 12');

  server.addFault({ method: 'PUT', path: '^/ai/', effect: 'fail' });
  await device.updateSettings({ stalledAssetIds: [] });
  await captureWhenVisible(page, 'ai-review', 'cloud-interrupted', 'Paused');
});

test('accessibility: cloud AI review in progress on the server', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device);
  await seedPro(device, server);
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await page.getByRole('radio', { name: /^Cloud/ }).click();
  await page.route(/\/ai\/review\/[\w-]+(\/finish-uploads)?$/, async (route) => {
    const response = await route.fetch();
    const measuredCount = route.request().method() === 'GET' ? 7 : 0;
    await route.fulfill({
      response,
      json: { ...(await response.json()), status: 'running', measuredCount },
    });
  });

  await requestConsent(page);
  await getButton(page, 'Upload and check').click();
  await captureWhenVisible(page, 'ai-review', 'cloud-running', /^7 of 12$/);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('accessibility: cloud AI consent with a share and a low quota', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device);
  await seedPro(device, server);
  await seedSession(device, server);
  await seedShare(device, { projectId, photos: photos.slice(0, 3) });
  await reserveQuota(page, server, 1992);
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await page.getByRole('radio', { name: /^Cloud/ }).click();
  await requestConsent(page);
  await captureWhenVisible(page, 'ai-review', 'cloud-consent-partial', '4 photos have to wait');

  await reserveQuota(page, server, 8);
  await getButton(page, 'Upload and check').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(page, 'ai-review', 'cloud-quota-interrupted', 'Over today’s limit');

  await getButton(page, 'Stop').click();
  await requestConsent(page);
  await captureWhenVisible(page, 'ai-review', 'cloud-over-quota', 'Use on-device AI');
});
