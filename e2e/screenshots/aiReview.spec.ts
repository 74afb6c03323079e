import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { reserveQuota } from '../support/hints';
import { getButton } from '../support/pager';
import { seedPro } from '../support/pro';
import { seedProject } from '../support/seedProject';
import { seedSession, seedShare } from '../support/sharing';

const ANALYSIS_TIMEOUT_MS = 60_000;

async function captureWithText(page: Page, text: string | RegExp, state: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  await captureState(page, 'ai-review', state);
}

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
  await captureWithText(page, 'Check 14 photos', 'idle-cloud-locked');

  await getButton(page, 'Check 14 photos').click();
  await captureWithText(page, '10 of 14', 'running');

  await getButton(page, 'Stop').click();
  await captureWithText(page, 'Stopped', 'stopped');

  await page.getByRole('button', { name: /^Check \d more/ }).click();
  await getButton(page, 'Keep reviewing').click();
  await captureWithText(page, 'Not checked · Still in iCloud', 'running-in-review');

  await device.updateSettings({ stalledAssetIds: [] });
  await captureWithText(page, 'AI review finished', 'finished');

  await getButton(page, 'AI review').click();
  await expect(page.getByText('AI review finished')).toBeHidden();
  await captureWithText(page, 'Check again', 'not-checked');
});

test('accessibility: AI review that cannot start', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device);
  await device.updateSettings({ permission: 'denied', stalledSqlPattern: 'withFacesCount' });
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await captureWithText(page, 'A second pair of eyes', 'loading');

  await device.updateSettings({ stalledSqlPattern: null, failingSqlPattern: 'AS own' });
  await captureWithText(page, 'Try again', 'error');

  await device.updateSettings({ failingSqlPattern: null });
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'Allow access', 'no-access');
});

test('accessibility: cloud AI review', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device);
  await seedPro(device, server);
  await device.pushRoute(`/projects/${projectId}/ai-review`);
  await page.getByRole('radio', { name: /^Cloud/ }).click();
  await captureWithText(page, 'Check 12 photos in the cloud', 'cloud-idle');

  await device.setOffline(true);
  await captureWithText(page, 'You’re offline', 'cloud-offline');

  await device.setOffline(false);
  await requestConsent(page);
  await captureWithText(page, 'Upload 12 previews?', 'cloud-consent');

  // The last photo never arrives, so the server's run cannot complete.
  await device.updateSettings({ stalledAssetIds: [photos[11]!.assetId] });
  await getButton(page, 'Upload and check').click();
  await captureWithText(page, 'Uploading 11 of 12', 'cloud-uploading');

  server.addFault({ method: 'PUT', path: '^/ai/', effect: 'fail' });
  await device.updateSettings({ stalledAssetIds: [] });
  await captureWithText(page, 'Paused', 'cloud-interrupted');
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
  await captureWithText(page, /^7 of 12$/, 'cloud-running');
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
  await captureWithText(page, '4 photos have to wait', 'cloud-consent-partial');

  await reserveQuota(page, server, 8);
  await getButton(page, 'Upload and check').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, 'Over today’s limit', 'cloud-quota-interrupted');

  await getButton(page, 'Stop').click();
  await requestConsent(page);
  await captureWithText(page, 'Use on-device AI', 'cloud-over-quota');
});
