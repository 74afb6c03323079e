import type { Page } from '@playwright/test';

import { expect, test, type OpenDevice } from './support/fixtures';
import { getButton } from './support/getButton';
import {
  dragPhoto,
  expectCurrentPhoto,
  getCurrentImage,
  hoverPhoto,
  selectFilter,
  swipePhoto,
  tapPhoto,
} from './support/pager';
import { seedProject, type ProjectSeed } from './support/seedProject';
import { waitForStableScreen } from './support/waitForStableScreen';

async function openReview(openDevice: OpenDevice, seed: ProjectSeed = {}) {
  const device = await openDevice();
  const project = await seedProject(device, { photoCount: 20, ...seed });
  await device.pushRoute(`/projects/${project.projectId}`);
  await hoverPhoto(device.page);
  return { ...project, device, page: device.page };
}

async function expectFilterCounts(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await expect(page.getByRole('radio', { name, exact: true })).toBeVisible();
  }
}

function getZoomScale(page: Page): Promise<number> {
  return page
    .getByTestId('current-card')
    .evaluate((card) => card.getBoundingClientRect().width / card.clientWidth);
}

test('acceptance 03: counts and position survive a restart', async ({ openDevice }) => {
  const { device, page } = await openReview(openDevice);
  for (const name of ['Keep', 'Keep', 'Skip', 'Keep', 'Skip', 'Keep', 'Keep', 'Skip']) {
    await getButton(page, name).click();
  }
  // Statements run in order, so this query returns after the last write.
  await page.evaluate(() => window.services.database.queryRows('SELECT 1'));

  await device.restartApp();
  await page.getByText('Lakeside wedding').click();

  await expectFilterCounts(page, ['Kept 5', 'Skipped 3', 'Undecided 12']);
  await expectCurrentPhoto(page, 'Photo 9 of 20, Undecided');
});

test('acceptance 04: the Kept filter shows exactly the kept photos', async ({ openDevice }) => {
  const { page, photos } = await openReview(openDevice);
  for (const name of ['Keep', 'Skip', 'Keep', 'Skip', 'Keep']) {
    await getButton(page, name).click();
  }

  await selectFilter(page, 'Kept');

  await expect(page.getByRole('button', { name: /^Show photo/ })).toHaveCount(3);
  for (const [index, { filename }] of [photos[0], photos[2], photos[4]].entries()) {
    await getButton(page, `Show photo ${index + 1}`).click();
    await expectCurrentPhoto(page, `Photo ${index + 1} of 3, Kept`);
    await expect(getCurrentImage(page)).toHaveAttribute('src', new RegExp(filename));
  }
});

test('review: a right swipe keeps and a left swipe skips', async ({ openDevice }) => {
  const { page } = await openReview(openDevice, { hasSeenSwipeTutorial: false });

  for (const direction of ['right', 'left', 'right'] as const) {
    await swipePhoto(page, direction);
  }

  await expectCurrentPhoto(page, 'Photo 4 of 20, Undecided');
  await expectFilterCounts(page, ['Kept 2', 'Skipped 1']);
});

test('review: a short drag returns the card undecided', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);

  await dragPhoto(page, 20);
  await page.mouse.up();
  await getButton(page, 'Skip').click();

  await expectFilterCounts(page, ['Skipped 1', 'Kept 0']);
});

test('review: presses within one frame decide distinct photos', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);

  await getButton(page, 'Keep').evaluate((button: HTMLElement) => {
    for (let pressIndex = 0; pressIndex < 6; pressIndex++) {
      button.click();
    }
  });

  await expectCurrentPhoto(page, 'Photo 7 of 20, Undecided');
  await expectFilterCounts(page, ['Kept 6']);
});

test('review: a swipe after two undos decides the restored photo', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);
  await swipePhoto(page, 'right');
  await swipePhoto(page, 'right');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();

  await swipePhoto(page, 'left');

  await expectCurrentPhoto(page, 'Photo 2 of 20, Undecided');
  await expectFilterCounts(page, ['Kept 0', 'Skipped 1']);
});

test('review: a double-tapped photo pans and does not decide', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);
  await tapPhoto(page, 2);
  await expect.poll(() => getZoomScale(page)).toBe(2.5);
  const getImageX = async () => (await getCurrentImage(page).boundingBox())!.x;
  const initialX = await getImageX();

  await swipePhoto(page, 'right');

  await expect.poll(getImageX).toBeGreaterThan(initialX + 100);
  await expectCurrentPhoto(page, 'Photo 1 of 20, Undecided');
});

test('review: a pinch zooms to at most 4x', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);
  const { x, y } = await hoverPhoto(page);
  await waitForStableScreen(page);
  const session = await page.context().newCDPSession(page);

  for (let spread = 10; spread <= 190; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 10 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - spread, y },
        { id: 1, x: x + spread, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getZoomScale(page)).toBe(4);
});

test('grid: one Undo reverts a multi-select decision', async ({ openDevice }) => {
  const { page } = await openReview(openDevice);
  await getButton(page, 'Show grid').click();
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Photo 1,' }).click();
  await page.getByRole('checkbox', { name: 'Photo 3,' }).click();
  await getButton(page, 'Keep').click();
  await expect(page.getByText('Kept 2 photos')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expectFilterCounts(page, ['Undecided 20']);
});

test('grid: opens at photo 700 of 1,000 and returns to a tapped photo', async ({ openDevice }) => {
  const device = await openDevice({ libraryAssetCount: 1000 });
  const { page } = device;
  const seed = { filenamePrefix: '', photoCount: 1000, keepCount: 699 };
  await device.pushRoute(`/projects/${(await seedProject(device, seed)).projectId}`);
  await selectFilter(page, 'Undecided');
  await getButton(page, 'Show photo 1').click();
  await selectFilter(page, 'All');

  await getButton(page, 'Show grid').click();
  await expect(getButton(page, 'Photo 700, Undecided')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Photo 703, Undecided').click();

  await expectCurrentPhoto(page, 'Photo 703 of 1,000, Undecided');
  await expect(getButton(page, 'Show photo 703')).toBeInViewport();
});
