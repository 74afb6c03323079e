import { readFile } from 'node:fs/promises';
import path from 'node:path';

import JSZip from 'jszip';

import { openExport, shareExportedFile, startExport } from './support/export';
import { expect, test } from './support/fixtures';
import { seedPro } from './support/pro';
import { seedProject } from './support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from './support/sharing';

test('acceptance 12: the CSV has a row with the votes and the decision of each kept photo', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  await seedPro(device, server);
  await seedSession(device, server);
  const project = await seedProject(device, { photoCount: 6, keepCount: 4, skipCount: 1 });
  const { code } = await seedShare(device, project);
  const [first, second] = project.photos.map(({ id }) => id);
  const zoe = await joinAsReviewer(server.url, code, { displayName: 'Zoë' });
  const tom = await joinAsReviewer(server.url, code, { displayName: 'Tom' });
  await tom.castVotes([second], 'skip');
  await tom.castVotes([first], 'keep');
  await zoe.castVotes([first, second], 'keep');
  await device.pushRoute(`/projects/${project.projectId}`);
  await expect(page.getByLabel('2 keep, 0 skip').first()).toBeVisible();

  await page.getByRole('button', { name: 'Export' }).click();
  await startExport(page, 'CSV');
  const file = await shareExportedFile(page);

  expect(file.name).toBe('Lakeside wedding.csv');
  expect((await readFile(file.path, 'utf8')).split('\r\n')).toEqual([
    '\ufefffilename,keep votes,skip votes,host decision',
    'wedding_01.jpg,2,0,keep',
    'wedding_02.jpg,1,1,keep',
    'wedding_03.jpg,0,0,keep',
    'wedding_04_burst.jpg,0,0,keep',
  ]);
});

test('export: the ZIP holds the readable originals byte for byte', async ({
  openDevice,
  server,
  photoLibrary,
}) => {
  const device = await openDevice();
  const { photos } = await openExport(device, server, { photoCount: 4, keepCount: 3 });
  await device.updateSettings({ missingAssetIds: [photos[1].assetId] });

  await startExport(device.page, 'ZIP');
  const file = await shareExportedFile(device.page);

  await expect(device.page.getByText('wedding_02.jpg')).toBeVisible();
  const zip = await JSZip.loadAsync(await readFile(file.path), { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(['wedding_01.jpg', 'wedding_03.jpg']);
  for (const { assetId, filename } of [photos[0], photos[2]]) {
    const original = await readFile(path.join(photoLibrary.photoDirectory, assetId));
    expect(original.equals(await zip.files[filename].async('nodebuffer'))).toBe(true);
  }
});

test('export: saving the album again after a restart adds no duplicates', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await openExport(device, server, {
    title: 'Zoë’s picks 1/2',
    keepCount: 4,
  });
  await startExport(page, 'Album');
  await expect(page.getByText('4 photos are in “Zoë’s picks 1/2”')).toBeVisible();
  await device.restartApp(`/projects/${projectId}/export`);

  await startExport(page, 'Album');

  await expect(page.getByText('4 photos were already there')).toBeVisible();
});

test('export: leaving the screen asks first and cancels the export', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await openExport(device, server, { keepCount: 3 });
  await device.updateSettings({ stalledAssetIds: [photos[1].assetId] });
  await startExport(page, 'ZIP');
  await expect(page.getByText('1 of 3')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Stop export' }).click();

  // Exports run one at a time, so this one completes only if the stalled one has ended.
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  await device.pushRoute(`/projects/${projectId}/export`);
  await startExport(page, 'CSV');
  await expect(page.getByText('Your CSV is ready')).toBeVisible();
});
