import { expect, test } from './support/fixtures';
import { dragProjectCard, getProjectCard, pressProjectMenuItem } from './support/projects';
import { seedProject } from './support/seedProject';
import { waitForStableScreen } from './support/waitForStableScreen';

test('acceptance 01: a fresh install shows the empty state and no sign-in prompt', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ permission: 'undetermined' });

  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: 'New project' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join review' })).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test('a swipe deletes a project after a confirmation', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await seedProject(device, { title: 'Lakeside wedding' });

  await dragProjectCard(page, 'Lakeside wedding');
  await page.mouse.up();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a new title survives a restart', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await seedProject(device, { title: 'Lakeside wedding' });

  await pressProjectMenuItem(page, 'Lakeside wedding', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Zoë & 민준 💍');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await device.restartApp();

  await expect(getProjectCard(page, 'Zoë & 민준 💍')).toBeVisible();
});

test('photos are added later without duplicates', async ({ openDevice }) => {
  const device = await openDevice({ libraryAssetCount: 20 });
  const { page } = device;
  await seedProject(device, { title: 'Lakeside wedding', photoCount: 12, keepCount: 2 });

  await pressProjectMenuItem(page, 'Lakeside wedding', 'Add photos');
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Add 8 photos' }).click();

  await expect(getProjectCard(page, 'Lakeside wedding')).toContainText(
    '2 kept · 0 skipped · 18 undecided',
  );
});

test('the Rename sheet ends at the bottom edge when typing starts while it opens', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await seedProject(device, { photoCount: 1 });
  await pressProjectMenuItem(page, 'Lakeside wedding', 'Rename');

  await page.getByRole('textbox', { name: 'Title' }).fill('Lisbon');
  await waitForStableScreen(page);

  const sheet = page.getByRole('dialog', { name: 'Rename project' });
  await expect
    .poll(() => sheet.evaluate((element) => Math.round(element.getBoundingClientRect().bottom)))
    .toBe(844);
});
