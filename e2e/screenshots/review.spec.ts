import type { Page } from '@playwright/test';

import { captureState, captureWhenVisible } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { dragPhoto, expectCurrentPhoto, selectFilter, tapPhoto } from '../support/pager';
import { seedProject } from '../support/seedProject';

const FILTER_NAMES = {
  kept: 'Kept',
  skipped: 'Skipped',
  blurry: 'Flagged blurry',
  similar: 'Similar group',
  notes: 'Has notes',
};

/** Photo 5 is blurry; photos 7 to 9 are similar and have faces, votes and notes. */
const FEEDBACK_SCRIPT = `
  INSERT INTO hints (photo_id, source, blur_score, face_count, suggestion, created_at)
    SELECT id, 'device', iif(sort_index = 4, 0.9, 0.1), 0, 'none', 0 FROM photos;
  UPDATE photos SET keep_vote_count = 3, skip_vote_count = 1, note_count = 2
    WHERE sort_index BETWEEN 6 AND 8;
  UPDATE hints SET face_count = 2, similar_group = 'group', similar_group_size = 3
    WHERE photo_id IN (SELECT id FROM photos WHERE note_count > 0);
  UPDATE projects SET target_count = 10;`;

async function seedFeedback(page: Page, projectId: string): Promise<void> {
  await page.evaluate(
    async (input) => {
      const { database, projectStores } = window.services;
      await database.runTransaction((transaction) => transaction.runScript(input.script));
      await projectStores.refreshProject(input.projectId);
    },
    { projectId, script: FEEDBACK_SCRIPT },
  );
}

test('accessibility: review of a new project', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 3, hasSeenSwipeTutorial: false });
  await device.pushRoute(`/projects/${projectId}`);
  await captureWhenVisible(page, 'review', 'tutorial', 'Got it');
  await getButton(page, 'Got it').click();

  for (const [state, name] of Object.entries(FILTER_NAMES)) {
    await selectFilter(page, name);
    await captureWhenVisible(page, 'review', `empty-${state}`, 'Show all photos');
  }

  await getButton(page, 'Show all photos').click();
  await getButton(page, 'Show photo 3').click();
  await getButton(page, 'Keep').click();
  await captureWhenVisible(page, 'review', 'last-photo', 'That was the last one');

  await getButton(page, 'Review 2 undecided').click();
  await getButton(page, 'Keep').click();
  await getButton(page, 'Skip').click();
  await captureWhenVisible(page, 'review', 'all-decided', 'All decided');

  await selectFilter(page, 'Undecided');
  await captureWhenVisible(page, 'review', 'empty-undecided', 'Nothing left to decide');
});

test('accessibility: review and grid with hints and votes', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 24, keepCount: 4, skipCount: 2 });
  await seedFeedback(page, projectId);
  await device.pushRoute(`/projects/${projectId}`);

  for (const [state, name] of Object.entries({ ...FILTER_NAMES, undecided: 'Undecided' })) {
    await selectFilter(page, name);
    await captureState(page, 'review', `filter-${state}`);
  }
  await getButton(page, 'Show photo 1').click();
  await selectFilter(page, 'All');
  await expectCurrentPhoto(page, 'Photo 7 of 24, Undecided');
  await captureState(page, 'review', 'filter-all');

  await dragPhoto(page, 130);
  await captureState(page, 'review', 'swipe-keep');
  await page.mouse.up();
  await expectCurrentPhoto(page, 'Photo 8 of 24, Undecided');
  await dragPhoto(page, -130);
  await captureState(page, 'review', 'swipe-skip');
  await page.mouse.up();
  await expectCurrentPhoto(page, 'Photo 9 of 24, Undecided');

  await tapPhoto(page, 2);
  await captureState(page, 'review', 'zoomed');
  await tapPhoto(page, 1);
  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await captureState(page, 'review', 'full-screen');
  await getButton(page, 'Exit full screen').click();

  await getButton(page, 'Show grid').click();
  await expect(getButton(page, 'Select')).toBeVisible();
  await captureState(page, 'grid', 'scenes');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Photo 9,' }).click();
  await page.getByRole('checkbox', { name: 'Photo 10,' }).click();
  await captureState(page, 'grid', 'multi-select');

  await selectFilter(page, 'Undecided');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Skip').click();
  await expect(page.getByText('Skipped 16 photos')).toBeVisible();
  await captureState(page, 'grid', 'empty-with-undo');
});

test('accessibility: review of photos that cannot be shown', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device);
  await device.updateSettings({
    missingAssetIds: [photos[0].assetId],
    cloudAssetIds: [photos[1].assetId],
    unreadableAssetIds: [photos[2].assetId],
    isOffline: true,
  });
  await device.pushRoute(`/projects/${projectId}`);
  await captureWhenVisible(page, 'review', 'missing-original', 'Missing original');
  await getButton(page, 'Show photo 2').click();
  await captureWhenVisible(page, 'review', 'in-icloud', 'Still in iCloud');
  await getButton(page, 'Show photo 3').click();
  await captureWhenVisible(page, 'review', 'unreadable', 'Can’t open this photo');

  await getButton(page, 'Back').click();
  await device.updateSettings({ permission: 'denied' });
  await device.pushRoute(`/projects/${projectId}`);
  await captureWhenVisible(page, 'review', 'no-access', 'No access to your photos');
});

test('accessibility: review with database faults', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device);
  await device.pushRoute('/projects/deleted');
  await captureWhenVisible(page, 'review', 'not-found', 'Project not found');
  await getButton(page, 'Back to Projects').click();

  await page.evaluate((id) => window.services.projectStores.evictStore(id), projectId);
  await device.updateSettings({ failingSqlPattern: 'LEFT JOIN hints' });
  await device.pushRoute(`/projects/${projectId}`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'review', 'load-failed');

  await device.updateSettings({ failingSqlPattern: null, stalledSqlPattern: 'LEFT JOIN hints' });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'review', 'loading');

  await device.updateSettings({ failingSqlPattern: 'UPDATE photos', stalledSqlPattern: null });
  await getButton(page, 'Keep').click();
  await captureWhenVisible(page, 'review', 'save-failed', 'That change wasn’t saved');
});
