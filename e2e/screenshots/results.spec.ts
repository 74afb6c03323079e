import type { DevServer } from '@shortroll/dev-server';

import { captureState } from '../support/captureState';
import { expect, test, type OpenDevice } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { castVotePattern, getShortlistRow, refreshShare, submitTarget } from '../support/results';
import { openSharingHost } from '../support/reviewer';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';

const VOTE_PATTERNS_BY_NAME = {
  Zoë: 'kkskkkksksksskk--k',
  Grandma: 'kkskkkksssksskk-k-',
  Tom: 'kkkkksksksskssk---',
  'Maximiliane von Hohenberg-Roth': 'skskkkkks-sssk----',
};

async function openVotedResults(openDevice: OpenDevice, server: DevServer, keepCount: number) {
  const review = await openSharingHost(openDevice, server, {
    photoCount: 18,
    keepCount,
    skipCount: 1,
  });
  const { host, projectId, photos, code } = review;
  const reviewers = [];
  for (const [displayName, votePattern] of Object.entries(VOTE_PATTERNS_BY_NAME)) {
    const reviewer = await joinAsReviewer(server.url, code, { displayName });
    await castVotePattern(reviewer, photos, votePattern);
    reviewers.push(reviewer);
  }
  await reviewers[0].addNote(photos[0].id, 'This is the one. The light is perfect ✨');
  await reviewers[1].addNote(photos[0].id, 'Could I have it printed for the hallway?');
  await reviewers[0].finishRound();
  await reviewers[1].finishRound();
  await host.page.evaluate((id) => window.services.projects.setTargetCount(id, 12), projectId);
  await refreshShare(host, projectId);
  await host.pushRoute(`/projects/${projectId}/results`);
  await expect(host.page.getByText('2 of 4 finished')).toBeVisible();
  return { ...review, page: host.page };
}

test('accessibility: results without votes', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const project = await seedProject(device, { photoCount: 12 });
  await device.updateSettings({ stalledSqlPattern: 'FROM reviewers LEFT JOIN vote_counts' });
  await device.pushRoute(`/projects/${project.projectId}/results`);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await captureState(page, 'results', 'loading');

  await device.updateSettings({ stalledSqlPattern: null });
  await expect(page.getByText('Not shared yet')).toBeVisible();
  await captureState(page, 'results', 'not-shared');

  await device.updateSettings({ failingSqlPattern: 'FROM reviewers LEFT JOIN vote_counts' });
  await getShortlistRow(page).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'shortlist', 'error');

  await device.updateSettings({ failingSqlPattern: null });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Nothing kept yet')).toBeVisible();
  await captureState(page, 'shortlist', 'empty');

  await getButton(page, 'Back to results').click();
  await getButton(page, 'Draft my shortlist').click();
  await submitTarget(page, 0);
  await expect(page.getByText('Enter a number from 1 to 1,000.')).toBeVisible();
  await captureState(page, 'results', 'invalid-target');

  await submitTarget(page, 3);
  await expect(getButton(page, 'Run AI review')).toBeVisible();
  await captureState(page, 'draft', 'no-hints');

  await getButton(page, 'Back').click();
  await seedSession(device, server);
  await seedShare(device, project);
  await expect(page.getByText('No votes yet')).toBeVisible();
  await captureState(page, 'results', 'no-votes');
});

test('accessibility: results with votes', async ({ openDevice, server }) => {
  const { host, page, projectId } = await openVotedResults(openDevice, server, 3);
  await captureState(page, 'results', 'many');

  await page
    .getByRole('button', { name: /^Photo 3, Kept/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureState(page, 'results', 'scrolled');

  await page.getByRole('button', { name: /^2 of 4 finished/ }).click();
  await expect(page.getByText('Grandma')).toBeVisible();
  await captureState(page, 'results', 'reviewers');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep all, Favorites').click();
  await expect(getButton(page, 'Keep them all')).toBeVisible();
  await captureState(page, 'results', 'keep-all-confirmation');

  await getButton(page, 'Keep them all').click();
  await getButton(page, 'Ask again, Split votes').click();
  await expect(getButton(page, 'Start round 2')).toBeVisible();
  await captureState(page, 'results', 'ask-again');

  await getButton(page, 'Start round 2').click();
  await expect(page.getByText('Round 2 is open')).toBeVisible();
  await captureState(page, 'results', 'second-round');

  await host.setOffline(true);
  await expect(page.getByText(/New votes arrive/)).toBeVisible();
  await captureState(page, 'results', 'offline');

  await host.setOffline(false);
  await page.evaluate((id) => window.services.sharing.revokeShare(id), projectId);
  await expect(page.getByText('This review is closed')).toBeVisible();
  await captureState(page, 'results', 'closed');
});

test('accessibility: results section', async ({ openDevice, server }) => {
  const { page } = await openVotedResults(openDevice, server, 3);
  await page.getByRole('button', { name: /^Favorites,/ }).click();
  await expect(getButton(page, 'Keep all')).toBeVisible();
  await captureState(page, 'results', 'grid');

  await page.getByRole('button', { name: /^Photo 1,/ }).click();
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureState(page, 'results', 'pager');

  await page.getByRole('button', { name: /See who voted$/ }).click();
  await expect(page.getByText(/printed for the hallway/)).toBeVisible();
  await captureState(page, 'results', 'who-voted');

  await getButton(page, 'Close').click();
  await page
    .getByRole('button', { name: /^Show photo/ })
    .last()
    .click();
  await getButton(page, 'Keep').click();
  await expect(getButton(page, 'Back to results')).toBeVisible();
  await captureState(page, 'results', 'pager-end');
});

test('accessibility: results draft', async ({ openDevice, server }) => {
  const { page } = await openVotedResults(openDevice, server, 6);
  await getButton(page, 'Draft my shortlist').click();
  await expect(page.getByText('Add 6 photos')).toBeVisible();
  await captureState(page, 'draft', 'additions');

  await page
    .getByRole('button', { name: /Group favorite$/ })
    .first()
    .click();
  await expect(getButton(page, 'Open notes')).toBeVisible();
  await captureState(page, 'draft', 'details');

  await getButton(page, 'Close').click();
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Discard this draft?')).toBeVisible();
  await captureState(page, 'draft', 'discard-confirmation');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Target').click();
  await submitTarget(page, 6);
  await expect(page.getByRole('heading', { name: 'Right on target' })).toBeVisible();
  await captureState(page, 'draft', 'on-target');

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Change target$/ }).click();
  await expect(getButton(page, 'Remove target')).toBeVisible();
  await captureState(page, 'results', 'target');

  await submitTarget(page, 3);
  await expect(page.getByText('3 over target')).toBeVisible();
  await captureState(page, 'results', 'over-target');

  await getButton(page, 'Draft my shortlist').click();
  await expect(page.getByText('Let go of 3 photos')).toBeVisible();
  await captureState(page, 'draft', 'removals');

  await getButton(page, 'Apply draft').click();
  await expect(page.getByText('Draft applied')).toBeVisible();
  await captureState(page, 'draft', 'applied');
});

test('accessibility: results shortlist', async ({ openDevice, server }) => {
  const { host, page } = await openVotedResults(openDevice, server, 12);
  await getButton(page, 'See your shortlist').click();
  await expect(getButton(page, 'Publish shortlist')).toBeVisible();
  await captureState(page, 'shortlist', 'unpublished');

  await getButton(page, 'Publish shortlist').click();
  await expect(page.getByText('Shortlist published')).toBeVisible();
  await captureState(page, 'shortlist', 'success');

  await getButton(page, 'Done').click();
  await getShortlistRow(page).click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();
  await captureState(page, 'shortlist', 'published');

  await page.getByRole('button', { name: /^Photo 3,/ }).click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Update shortlist')).toBeVisible();
  await captureState(page, 'shortlist', 'outdated');

  await host.setOffline(true);
  await expect(getButton(page, 'Update shortlist')).toBeDisabled();
  await captureState(page, 'shortlist', 'offline');
});

test('accessibility: results of a decided local project', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 12, keepCount: 9, skipCount: 3 });
  await device.pushRoute(`/projects/${projectId}/results`);
  await getButton(page, 'Draft my shortlist').click();
  await submitTarget(page, 10);
  await expect(page.getByText('Nothing left to add')).toBeVisible();
  await captureState(page, 'draft', 'no-candidates');

  await getButton(page, 'See your shortlist').click();
  await expect(getButton(page, 'Export these photos')).toBeVisible();
  await captureState(page, 'shortlist', 'not-shared');
});
