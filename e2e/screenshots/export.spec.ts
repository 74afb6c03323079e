import type { Page } from '@playwright/test';

import { captureWhenVisible } from '../support/captureState';
import { openExport, startExport } from '../support/export';
import { test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { seedPro } from '../support/pro';
import { seedProject } from '../support/seedProject';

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
  await captureWhenVisible(device.page, 'export', 'locked', 'Unlock with Pro');

  await seedPro(device, server);
  await captureWhenVisible(device.page, 'export', 'empty', 'Nothing kept yet');
});

test('accessibility: export progress and results', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { photos } = await openExport(device, server, { photoCount: 14, keepCount: 12 });
  await captureWhenVisible(page, 'export', 'formats', '12 kept photos');

  await startExport(page, 'Album');
  await captureWhenVisible(page, 'export', 'album-done', 'Your album is ready');

  await getButton(page, 'Back').click();
  await device.updateSettings({ stalledAssetIds: [photos[7].assetId] });
  await startExport(page, 'ZIP');
  await captureWhenVisible(page, 'export', 'progress', '7 of 12');

  await getButton(page, 'Back').click();
  await captureWhenVisible(page, 'export', 'leave', 'Stop this export?');

  await page.getByRole('button', { name: 'Keep exporting' }).click();
  await device.updateSettings({ stalledAssetIds: [] });
  await captureWhenVisible(page, 'export', 'zip-done', 'Your ZIP is ready');

  await getButton(page, 'Back').click();
  await stubMultiPartExport(page);
  await startExport(page, 'ZIP');
  await page.getByRole('button', { name: 'Share part 1 of 3' }).click();
  await captureWhenVisible(page, 'export', 'zip-parts', 'Share part 2 of 3');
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
  await captureWhenVisible(page, 'export', 'missing-originals', '3 photos were left out');

  await getButton(page, 'Back').click();
  await device.updateSettings({ freeByteCount: 1_000_000 });
  await startExport(page, 'ZIP');
  await captureWhenVisible(page, 'export', 'out-of-space', 'Not enough storage');

  await page.getByRole('radio', { name: /^Album/ }).click();
  await device.updateSettings({ permission: 'limited', isInBackground: true });
  await device.updateSettings({ isInBackground: false });
  await captureWhenVisible(page, 'export', 'limited-access', 'Albums need full photo access');

  await device.updateSettings({
    permission: 'granted',
    missingAssetIds: assetIds,
    isInBackground: true,
  });
  await device.updateSettings({ isInBackground: false });
  await startExport(page, 'Album');
  await captureWhenVisible(page, 'export', 'nothing-exported', 'Nothing was exported');
});
