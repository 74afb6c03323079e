import type { Page } from '@playwright/test';

import { expect, test, type OpenDevice } from './support/fixtures';
import { getButton } from './support/getButton';
import { runDeviceAnalysis } from './support/hints';
import { selectFilter } from './support/pager';
import { seedProject } from './support/seedProject';
import { waitForStableScreen } from './support/waitForStableScreen';

const ZOOMED_TRANSFORM = expect.stringContaining('scale(2.5)');

/** Photos 4 to 6 of the sample wedding are a burst. */
async function openCompare(openDevice: OpenDevice): Promise<Page> {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 6 });
  await runDeviceAnalysis(page, projectId);
  await device.pushRoute(`/projects/${projectId}`);
  await selectFilter(page, 'Similar group');
  await getButton(page, 'Compare').click();
  await expect(page.getByText('Group 1 of 1')).toBeVisible();
  await waitForStableScreen(page);
  return page;
}

function readFrameTransforms(page: Page): Promise<string[]> {
  return page
    .getByTestId('compare-frame')
    .evaluateAll((frames) => frames.map((frame) => frame.style.transform));
}

test('keeps the tapped frame and skips the rest of its group', async ({ openDevice }) => {
  const page = await openCompare(openDevice);

  await page.getByTestId('compare-frame').last().click();
  await expect(page.getByRole('radio').last()).toBeChecked();
  await getButton(page, 'Keep this, skip the rest').click();
  await getButton(page, 'Keep reviewing').click();

  await expect(page.getByRole('radio', { name: 'Kept 1' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Skipped 2' })).toBeVisible();
});

test('zooms both frames to the point that was double-tapped in one', async ({ openDevice }) => {
  const page = await openCompare(openDevice);

  await page
    .getByTestId('compare-frame')
    .last()
    .dblclick({ position: { x: 150, y: 60 } });

  await expect.poll(() => readFrameTransforms(page)).toEqual([ZOOMED_TRANSFORM, ZOOMED_TRANSFORM]);
  const [firstTransform, secondTransform] = await readFrameTransforms(page);
  expect(firstTransform).toBe(secondTransform);
});

test('keeps the zoom when the strip replaces a frame', async ({ openDevice }) => {
  const page = await openCompare(openDevice);
  await page.getByTestId('compare-frame').first().dblclick();
  await expect.poll(() => readFrameTransforms(page)).toEqual([ZOOMED_TRANSFORM, ZOOMED_TRANSFORM]);

  await page
    .getByRole('button', { name: /^Show photo/ })
    .last()
    .click();
  await waitForStableScreen(page);

  expect(await readFrameTransforms(page)).toEqual([ZOOMED_TRANSFORM, ZOOMED_TRANSFORM]);
});
