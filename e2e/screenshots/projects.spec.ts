import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import {
  deleteProject,
  dragProjectCard,
  getProjectCard,
  pressProjectMenuItem,
} from '../support/projects';
import { openSharingHost, pressVoteButtons, seedJoinedReview } from '../support/reviewer';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';

const LONGEST_TITLE = 'The wedding of Alexandra and Maximilian at the old lakehouse';
const BIRTHDAY_SEED = { title: 'Mia turns five', filenamePrefix: 'birthday', photoCount: 4 };

test('accessibility: projects without content', async ({ openDevice }) => {
  const { page, updateSettings, restartApp } = await openDevice();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await captureState(page, 'projects', 'empty');

  await updateSettings({ stalledSqlPattern: 'coverAssetId' });
  await restartApp();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'projects', 'loading');

  await updateSettings({ stalledSqlPattern: null, failingSqlPattern: 'coverAssetId' });
  await restartApp();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'projects', 'error');
});

test('accessibility: local projects', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { photos } = await seedProject(device, {
    title: LONGEST_TITLE,
    keepCount: 3,
    skipCount: 5,
  });
  await seedProject(device, { ...BIRTHDAY_SEED, keepCount: 1, skipCount: 1 });
  await expect(getProjectCard(page, 'Mia turns five')).toContainText('Only on this phone');
  await captureState(page, 'projects', 'local');

  await dragProjectCard(page, 'Mia turns five');
  await captureState(page, 'projects', 'swipe-to-delete');

  await page.mouse.up();
  await expect(page.getByText('Delete “Mia turns five”?')).toBeVisible();
  await captureState(page, 'projects', 'delete-confirmation');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: `Options for ${LONGEST_TITLE}` }).click();
  await expect(page.getByRole('button', { name: 'Rename' })).toBeInViewport();
  await captureState(page, 'projects', 'menu');

  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeInViewport();
  await captureState(page, 'projects', 'rename');

  await device.updateSettings({ missingAssetIds: photos.map((photo) => photo.assetId) });
  await device.restartApp();
  await expect(page.getByTestId('cover-fallback')).toBeVisible();
  await captureState(page, 'projects', 'missing-cover');
});

test('accessibility: shared projects', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const card = getProjectCard(page, 'Lakeside wedding');
  await seedSession(device, server);
  await seedProject(device, { ...BIRTHDAY_SEED, keepCount: 1 });
  const project = await seedProject(device, { photoCount: 4, keepCount: 1, skipCount: 2 });

  await device.updateSettings({ stalledAssetIds: [project.photos[3].assetId] });
  const pendingShare = seedShare(device, project);
  await expect(card).toContainText('Uploading');
  await captureState(page, 'projects', 'uploading');

  await device.updateSettings({ stalledAssetIds: [] });
  const { code } = await pendingShare;
  for (const displayName of ['Zoë', 'Grandma', 'Tom', 'Ana']) {
    await joinAsReviewer(server.url, code, { displayName });
  }
  await device.restartApp();
  await expect(card).toContainText('4 reviewing');
  await captureState(page, 'projects', 'shared');

  await device.setOffline(true);
  await deleteProject(page, 'Lakeside wedding');
  await expect(page.getByText('Cloud deletion pending')).toBeVisible();
  await captureState(page, 'projects', 'deletion-pending');
});

test('accessibility: joined reviews in Projects', async ({ openDevice, server }) => {
  const { host, projectId, code } = await openSharingHost(openDevice, server, BIRTHDAY_SEED);
  const device = await openDevice();
  const { page } = device;
  const card = getProjectCard(page, 'Mia turns five');
  await seedProject(device, { keepCount: 3, skipCount: 5 });
  await seedJoinedReview(device, code);
  await expect(card.getByTestId('preview-image')).toBeVisible();
  await captureState(page, 'projects', 'joined');

  await device.setOffline(true);
  await card.click();
  await pressVoteButtons(page, ['Keep', 'Skip']);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('2 votes and notes not sent yet')).toBeVisible();
  await captureState(page, 'projects', 'unsent-votes');

  await pressProjectMenuItem(page, 'Mia turns five', 'Remove from this phone');
  await expect(page.getByText('2 unsent votes and notes will be lost.')).toBeVisible();
  await captureState(page, 'projects', 'remove-confirmation');

  await host.page.evaluate((id) => window.services.sharing.revokeShare(id), projectId);
  await device.setOffline(false);
  await device.restartApp();
  await expect(card).toContainText('Review closed');
  await captureState(page, 'projects', 'closed');
});
