import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { openNewProject, selectNewestPhotos } from '../support/projects';
import { seedProject } from '../support/seedProject';

test('accessibility: new project permissions', async ({ openDevice }) => {
  const { page, updateSettings } = await openDevice({
    permission: 'undetermined',
    permissionAnswer: 'denied',
  });
  await openNewProject(page);
  await expect(page.getByText('Choose from your photos')).toBeVisible();
  await captureState(page, 'new-project', 'permission-not-asked');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureState(page, 'new-project', 'permission-denied');

  await updateSettings({ isInBackground: true, permission: 'limited' });
  await updateSettings({ isInBackground: false });
  await expect(page.getByRole('button', { name: 'Allow more photos' })).toBeVisible();
  await captureState(page, 'new-project', 'permission-limited');

  await updateSettings({ limitedAssetCount: 0 });
  await expect(page.getByText('No photos allowed yet')).toBeVisible();
  await captureState(page, 'new-project', 'permission-limited-empty');

  await updateSettings({ isInBackground: true, permission: 'granted', libraryAssetCount: 0 });
  await updateSettings({ isInBackground: false });
  await expect(page.getByText('No photos on this phone')).toBeVisible();
  await captureState(page, 'new-project', 'empty-library');
});

test('accessibility: new project selection', async ({ openDevice }) => {
  const { page, updateSettings } = await openDevice();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await openNewProject(page);
  await selectNewestPhotos(page, 4);
  await captureState(page, 'new-project', 'selection');

  await titleField.fill('The wedding of Alexandra and Maximilian at the lake house in June');
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
  await captureState(page, 'new-project', 'invalid-title');

  await titleField.fill('Lakeside wedding');
  await updateSettings({ libraryAssetCount: 1200 });
  await page.getByRole('button', { name: 'Select all' }).click();
  await expect(page.getByText('Limit reached')).toBeVisible();
  await captureState(page, 'new-project', 'limit-reached');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Discard your selection?')).toBeVisible();
  await captureState(page, 'new-project', 'discard');
});

test('accessibility: new project filters', async ({ openDevice }) => {
  const { page } = await openDevice();
  const sheet = page.getByRole('dialog');
  await openNewProject(page);
  await page.getByRole('button', { name: 'Recents' }).click();
  await expect(sheet.getByRole('radio', { name: 'Recents' })).toBeVisible();
  await captureState(page, 'new-project', 'albums');

  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Dates' }).click();
  await sheet.getByRole('button', { name: 'Previous year' }).click();
  await sheet.getByRole('checkbox').nth(10).click();
  await sheet.getByRole('checkbox').nth(16).click();
  await captureState(page, 'new-project', 'dates');

  await sheet.getByRole('button', { name: 'Show photos' }).click();
  await expect(sheet).toBeHidden();
  await expect(page.getByText('No photos here')).toBeVisible();
  await captureState(page, 'new-project', 'no-matches');
});

test('accessibility: add photos', async ({ openDevice }) => {
  const device = await openDevice({ libraryAssetCount: 12 });
  const { page } = device;
  const project = await seedProject(device, { filenamePrefix: '', photoCount: 9 });
  await device.pushRoute(`/projects/${project.projectId}/add-photos`);
  await selectNewestPhotos(page, 2);
  await captureState(page, 'add-photos', 'selection');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await device.updateSettings({ libraryAssetCount: 1000 });
  const fullProject = await seedProject(device, { filenamePrefix: '', photoCount: 1000 });
  await device.pushRoute(`/projects/${fullProject.projectId}/add-photos`);
  await expect(page.getByText('This project is full')).toBeVisible();
  await captureState(page, 'add-photos', 'project-full');
});
