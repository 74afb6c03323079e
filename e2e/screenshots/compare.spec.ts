import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { runDeviceAnalysis } from '../support/hints';
import { getButton, selectFilter } from '../support/pager';
import { seedProject } from '../support/seedProject';

/** Makes groups of 3, 2 and 2 photos in any library. The first of each is the sharpest. */
const GROUPING_SCRIPT = `
  UPDATE photos SET taken_at = 60000 * ((sort_index > 2) + (sort_index > 4)) + sort_index;
  INSERT INTO photo_analyses (photo_id, source, measurements)
    SELECT id, 'device', json_object('source', 'device', 'blurScore', sort_index * 0.09,
      'perceptualHash', '0000000000000000', 'faceCount', 2)
    FROM photos;`;

async function captureWithText(page: Page, text: string, state: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, 'compare', state);
}

test('accessibility: compare', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 7 });
  await device.updateSettings({ missingAssetIds: [photos[6]!.assetId] });
  await page.evaluate(
    (script) =>
      window.services.database.runTransaction((transaction) => transaction.runScript(script)),
    GROUPING_SCRIPT,
  );
  await runDeviceAnalysis(page, projectId);

  await device.pushRoute(`/projects/${projectId}`);
  await selectFilter(page, 'Similar group');
  await getButton(page, 'Show photo 6').click();
  await captureWithText(page, 'AI: keep', 'entry');

  await getButton(page, 'Compare').click();
  await captureWithText(page, 'Keep all 3', 'large-group');

  await getButton(page, 'Keep this, skip the rest').click();
  await captureWithText(page, 'Group 2 of 3', 'pair');

  const firstFrame = page.getByTestId('compare-frame').first();
  await firstFrame.dblclick();
  await expect(firstFrame).toHaveAttribute('style', /scale\(2\.5\)/);
  await captureState(page, 'compare', 'zoomed');

  await getButton(page, 'Previous group').click();
  await captureWithText(page, 'Group 1 of 3', 'decided');

  await getButton(page, 'Next group').click();
  await getButton(page, 'Next group').click();
  await captureWithText(page, 'Missing original', 'missing-original');

  await getButton(page, 'Keep both').click();
  await captureWithText(page, 'That was the last group', 'last-group');

  await getButton(page, 'Compare 1 undecided group').click();
  await getButton(page, 'Keep both').click();
  await captureWithText(page, 'All groups decided', 'finished');
});

test('accessibility: compare without groups', async ({ openDevice }) => {
  const device = await openDevice();
  const { projectId } = await seedProject(device, { photoCount: 1 });
  await device.pushRoute(`/projects/${projectId}/compare`);
  await captureWithText(device.page, 'Run AI review', 'no-groups');
});
