import type { Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import { expect, test, type OpenDevice } from './support/fixtures';
import { getButton } from './support/getButton';
import { castVotePattern, getShortlistRow, refreshShare, submitTarget } from './support/results';
import {
  openReviewer,
  openSharingHost,
  pressVoteButtons,
  refreshJoinedReviews,
} from './support/reviewer';
import { seedProject } from './support/seedProject';
import { joinAsReviewer } from './support/sharing';

async function expectSectionCount(page: Page, title: string, photoCount: number) {
  await expect(page.getByRole('button', { name: `${title}, ${photoCount} photo` })).toBeVisible();
}

async function expectKeptLabel(page: Page, label: string) {
  await expect(page.getByRole('button', { name: new RegExp(`^${label},`) })).toBeVisible();
}

/**
 * Opens the host's Results for five photos. Grandma and Tom have voted through the API: photos 1
 * and 2 are favorites, 3 is mostly skipped, 4 is split and has a note, and 5 has one vote.
 */
async function openResults(openDevice: OpenDevice, server: DevServer, keepCount = 0) {
  const review = await openSharingHost(openDevice, server, { photoCount: 5, keepCount });
  const { host, projectId, photos, code } = review;
  const grandma = await joinAsReviewer(server.url, code, { displayName: 'Grandma' });
  const tom = await joinAsReviewer(server.url, code, { displayName: 'Tom' });
  await castVotePattern(grandma, photos, 'kkskk');
  await castVotePattern(tom, photos, 'kkss-');
  await grandma.addNote(photos[3].id, 'Look at that smile');
  await refreshShare(host, projectId);
  await host.pushRoute(`/projects/${projectId}/results`);
  await expectSectionCount(host.page, 'Favorites', 2);
  return { ...review, page: host.page };
}

test('results rank the votes of three reviewers as they arrive', async ({ openDevice, server }) => {
  const { page, code } = await openResults(openDevice, server);
  const reviewer = await openReviewer(openDevice, code, 'Zoë');

  await pressVoteButtons(reviewer.page, ['Skip', 'Keep', 'Skip', 'Skip', 'Skip']);
  await getButton(reviewer.page, 'Finish and tell the host').click();

  await expect(page.getByText('1 of 3 finished')).toBeVisible();
  const tileLabels = await page
    .getByRole('button', { name: /^Photo \d/ })
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  expect(tileLabels).toEqual([
    'Photo 2, Undecided, keep–skip votes 3–0',
    'Photo 1, Undecided, keep–skip votes 2–1',
    'Photo 5, Undecided, keep–skip votes 1–1',
    'Photo 3, Undecided, keep–skip votes 0–3',
    'Photo 4, Undecided, keep–skip votes 1–2',
  ]);
});

test('results draft a shortlist that the host adjusts and applies', async ({
  openDevice,
  server,
}) => {
  const { page } = await openResults(openDevice, server);
  await getButton(page, 'Draft my shortlist').click();
  await submitTarget(page, 2);
  await expect(getButton(page, 'Photo 2, Group favorite')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Photo 2' }).uncheck();
  await page.getByRole('checkbox', { name: 'Photo 4' }).check();
  await getButton(page, 'Apply draft').click();
  await getButton(page, 'See your shortlist').click();

  await expect(page.getByRole('button', { name: /^Photo [14], Kept/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(2);
});

test('results draft from hints alone in a project that was never shared', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  // Photos 4 to 6 are a burst, and photo 8 is blurred.
  const { projectId } = await seedProject(device, { photoCount: 8 });
  await page.evaluate((id) => window.services.deviceAnalysis.runAnalysis(id), projectId);
  await device.pushRoute(`/projects/${projectId}/results`);

  await getButton(page, 'Draft my shortlist').click();
  await submitTarget(page, 5);

  await expect(page.getByRole('checkbox', { name: /^Photo [1237]$/, checked: true })).toHaveCount(
    4,
  );
  await expect(page.getByRole('checkbox', { name: /^Photo [456]$/, checked: true })).toHaveCount(1);
});

test('results settle the open photos in a second round', async ({ openDevice, server }) => {
  const { page, code } = await openResults(openDevice, server);
  const reviewer = await openReviewer(openDevice, code, 'Zoë');
  await getButton(reviewer.page, 'Show photo 5').click();
  await pressVoteButtons(reviewer.page, ['Skip']);
  await expectSectionCount(page, 'Split votes', 2);

  await getButton(page, 'Ask again, Split votes').click();
  await getButton(page, 'Start round 2').click();
  await expect(page.getByText('You asked again about 2 photos.')).toBeVisible();
  await refreshJoinedReviews(reviewer);
  await reviewer.page.getByRole('button', { name: /round 2/i }).click();
  await expect(reviewer.page.getByText('Look at that smile')).toBeVisible();
  await pressVoteButtons(reviewer.page, ['Skip', 'Keep']);

  await expectSectionCount(page, 'Split votes', 0);
  await expect(getButton(page, 'Photo 4, Undecided, keep–skip votes 1–2')).toBeVisible();
  await expect(getButton(page, 'Photo 5, Undecided, keep–skip votes 2–0')).toBeVisible();
});

test('results publish a shortlist that a reviewer sees', async ({ openDevice, server }) => {
  const { page, code } = await openResults(openDevice, server, 2);
  const reviewer = await openReviewer(openDevice, code, 'Zoë');

  await getShortlistRow(page).click();
  await getButton(page, 'Publish shortlist').click();
  await expect(page.getByRole('heading', { name: 'Shortlist published' })).toBeVisible();

  await refreshJoinedReviews(reviewer);
  await reviewer.page.getByRole('button', { name: 'The shortlist is ready' }).click();
  await expect(reviewer.page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(2);
});

test('results show who voted how after an offline restart', async ({ openDevice, server }) => {
  const { host, page, projectId } = await openResults(openDevice, server);
  await host.setOffline(true);
  await host.restartApp(`/projects/${projectId}/results`);

  await page.getByRole('button', { name: /^Photo 4,/ }).click();
  await getButton(page, 'keep–skip votes 1–1, See who voted').click();

  await expect(page.getByRole('group', { name: 'Keep' })).toContainText('Grandma');
  await expect(page.getByRole('group', { name: 'Skip' })).toContainText('Tom');
  await expect(page.getByText('Look at that smile')).toBeVisible();
});

test('results open the notes of a photo from its votes', async ({ openDevice, server }) => {
  const { page } = await openResults(openDevice, server);
  await page.getByRole('button', { name: /^Photo 4,/ }).click();
  await getButton(page, 'keep–skip votes 1–1, See who voted').click();

  await getButton(page, 'Open notes').click();

  await expect(page.getByRole('textbox', { name: 'Add a note' })).toBeVisible();
});

test('results undo Keep all in one step', async ({ openDevice, server }) => {
  const { page } = await openResults(openDevice, server);
  await getButton(page, 'Keep all, Favorites').click();
  await expectKeptLabel(page, '2 kept');

  await getButton(page, 'Undo').click();

  await expectKeptLabel(page, '0 kept');
});
