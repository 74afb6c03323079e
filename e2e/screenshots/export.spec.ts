import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openExport, startExport } from '../support/export';
import { expect, test } from '../support/fixtures';
import { seedPro } from '../support/pro';
import { seedProject } from '../support/seedProject';

async function captureWhenVisible(page: Page, text: string, state: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await captureState(page, 'export', state);
}

function pressBack(page: Page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Replaces the exporter, because real parts need more than 2 GB of photos. */
function stubMultiPartExport(page: Page) {
  return page.evaluate(() => {
    const { exporter } = window.services;
    exporter.shareFile = async () => {};
    exporter.exportKeptPhotos = async (store) => ({
      format: 'zip',
      exportedPhotoIds: store.getState().photoIds.slice(0, 12),
      omissions: [],
      files: [1_990_000_000, 1_980_000_000, 870_000_000].map((byteCount, index) => ({
        name: `Lakeside wedding - ${index + 1}.zip`,
        path: `cache/${index}.zip`,
        mimeType: 'application/zip',
        byteCount,
        photoCount: 4,
      })),
    });
  });
}

test('accessibility: export without Pro or kept photos', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { projectId } = await seedProject(device);
  await device.pushRoute(`/projects/${projectId}/export`);
  await captureWhenVisible(device.page, 'Unlock with Pro', 'locked');

  await seedPro(device, server);
  await captureWhenVisible(device.page, 'Nothing kept yet', 'empty');
});

test('accessibility: export progress and results', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { photos } = await openExport(device, server, { photoCount: 14, keepCount: 12 });
  await captureWhenVisible(page, '12 kept photos', 'formats');

  await startExport(page, 'Album');
  await captureWhenVisible(page, 'Your album is ready', 'album-done');

  await pressBack(page);
  await device.updateSettings({ stalledAssetIds: [photos[7].assetId] });
  await startExport(page, 'ZIP');
  await captureWhenVisible(page, '7 of 12', 'progress');

  await pressBack(page);
  await captureWhenVisible(page, 'Stop this export?', 'leave');

  await page.getByRole('button', { name: 'Keep exporting' }).click();
  await device.updateSettings({ stalledAssetIds: [] });
  await captureWhenVisible(page, 'Your ZIP is ready', 'zip-done');

  await pressBack(page);
  await stubMultiPartExport(page);
  await startExport(page, 'ZIP');
  await page.getByRole('button', { name: 'Share part 1 of 3' }).click();
  await captureWhenVisible(page, 'Share part 2 of 3', 'zip-parts');
});

test('accessibility: export problems', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const title = 'Maximiliane and Alexander’s lakeside wedding weekend in June';
  const { photos } = await openExport(device, server, { title, keepCount: 8 });
  const assetIds = photos.map(({ assetId }) => assetId);

  await device.updateSettings({
    missingAssetIds: assetIds.slice(4, 6),
    unreadableAssetIds: [assetIds[6]],
  });
  await startExport(page, 'ZIP');
  await captureWhenVisible(page, '3 photos were left out', 'missing-originals');

  await pressBack(page);
  await device.updateSettings({ freeByteCount: 1_000_000 });
  await startExport(page, 'ZIP');
  await captureWhenVisible(page, 'Not enough storage', 'out-of-space');

  await page.getByRole('radio', { name: /^Album/ }).click();
  await device.updateSettings({ permission: 'limited', isInBackground: true });
  await device.updateSettings({ isInBackground: false });
  await captureWhenVisible(page, 'Albums need full photo access', 'limited-access');

  await device.updateSettings({
    permission: 'granted',
    missingAssetIds: assetIds,
    isInBackground: true,
  });
  await device.updateSettings({ isInBackground: false });
  await startExport(page, 'Album');
  await captureWhenVisible(page, 'Nothing was exported', 'nothing-exported');
});
