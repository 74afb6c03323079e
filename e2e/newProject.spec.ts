import path from 'node:path';

import { expect, test } from './support/fixtures';
import { createProject, getProjectCard, openNewProject } from './support/projects';

test('acceptance 02: denied photo permission shows an explanation and opens Settings', async ({
  openDevice,
}) => {
  const { page, listSystemNotices } = await openDevice({ permission: 'denied' });

  await openNewProject(page);

  await expect(page.getByText(/Shortroll needs to see your photos/)).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await listSystemNotices()).toMatchObject([{ title: 'Settings' }]);
});

test('a new project opens in Review, and Back leads to Projects', async ({ openDevice }) => {
  const { page } = await openDevice();

  await createProject(page, { title: 'Our wedding', photoCount: 4 });
  await expect(page.getByRole('img', { name: /^Photo 1 of 4/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getProjectCard(page, 'Our wedding')).toContainText('4 undecided');
});

test('an album supplies the photos and the title', async ({ openDevice }) => {
  const { page } = await openDevice();
  await openNewProject(page);

  await page.getByRole('button', { name: 'Recents' }).click();
  await page.getByRole('radio', { name: 'Mia turns five' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await expect(page.getByRole('button', { name: 'Start with 14 photos' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Mia turns five');
});

test('a date range limits Select all to its days', async ({ openDevice }) => {
  const { page } = await openDevice();
  await openNewProject(page);

  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('checkbox', { name: 'May 8, 2026' }).click();
  await page.getByRole('checkbox', { name: 'May 10, 2026' }).click();
  await page.getByRole('button', { name: 'Show photos' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await expect(page.getByRole('button', { name: 'Start with 22 photos' })).toBeVisible();
});

test('Search Photos adds the picked photo to the selection', async ({
  openDevice,
  photoLibrary,
}) => {
  const { page } = await openDevice();
  await openNewProject(page);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Search Photos' }).click();
  const photoPath = path.join(photoLibrary.photoDirectory, 'Lakeside wedding/wedding_24.jpg');
  await (await fileChooser).setFiles(photoPath);

  await expect(page.getByRole('checkbox', { name: 'wedding_24.jpg' })).toBeChecked();
});

test('Select all in a library of 50,000 photos imports 1,000', async ({ openDevice }) => {
  const { page } = await openDevice({ libraryAssetCount: 50_000 });
  await openNewProject(page);

  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Start with 1,000 photos' }).click();

  await expect(page.getByRole('img', { name: /^Photo 1 of 1,000/ })).toBeVisible();
});
