import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { expectCurrentPhoto, swipePhoto } from './support/pager';
import { createProject, getProjectCard } from './support/projects';
import {
  expectPreviewLoaded,
  listCachedFiles,
  openReviewer,
  openSharingHost,
  pressVoteButtons,
  refreshJoinedReviews,
  submitJoinForm,
  writeNote,
} from './support/reviewer';
import {
  completeSignIn,
  createUniqueEmail,
  getReviewCodeButton,
  seedShare,
} from './support/sharing';

const FEEDBACK_TIMEOUT_MS = 10_000;

function getClosedHeading(page: Page) {
  return page.getByRole('heading', { name: 'This review is closed' });
}

/** Returns the values of the votes that the server reports to the host. */
function fetchVoteValues(host: Device, projectId: string): Promise<string[]> {
  return host.page.evaluate(async (id) => {
    const { sharing, database } = window.services;
    await sharing.refreshShare(id);
    const votes = await database.queryRows<{ value: string }>('SELECT value FROM votes');
    return votes.map((vote) => vote.value).sort();
  }, projectId);
}

test('acceptance 07: the host sees a vote and a note from a second device within 10 s', async ({
  openDevice,
  server,
}) => {
  const { page: hostPage } = await openDevice();
  await createProject(hostPage, { photoCount: 3 });
  await getButton(hostPage, 'Share').click();
  await getButton(hostPage, 'Create link').click();
  await completeSignIn(hostPage, server, createUniqueEmail());
  const code = (await getReviewCodeButton(hostPage).getAttribute('aria-label'))!.slice(-6);
  await getButton(hostPage, 'Back').click();

  const { page } = await openDevice();
  await getButton(page, 'Join review').click();
  await submitJoinForm(page, code.toLowerCase());
  await getButton(page, 'Got it').click();
  await expectPreviewLoaded(page);
  await writeNote(page, 'This one for the album 💛');
  await swipePhoto(page, 'right');

  await expect(page.getByText('1 of 3 voted')).toBeVisible();
  await expect(hostPage.getByLabel('1 keep, 0 skip').first()).toBeVisible({
    timeout: FEEDBACK_TIMEOUT_MS,
  });
  await getButton(hostPage, '1 note').click();
  await expect(hostPage.getByText('This one for the album 💛')).toBeVisible();
});

test('acceptance 08: a vote on a revoked share shows the closed screen and is not stored', async ({
  openDevice,
  server,
}) => {
  const { host, projectId, shareId, code } = await openSharingHost(openDevice, server);
  const reviewer = await openReviewer(openDevice, code);
  // Suspends polling, so that the vote is what discovers the closing.
  await reviewer.updateSettings({ isInBackground: true });
  await host.page.evaluate((id) => window.services.sharing.revokeShare(id), projectId);

  await pressVoteButtons(reviewer.page, ['Keep']);

  await expect(getClosedHeading(reviewer.page)).toBeVisible();
  await expect(reviewer.page.getByText('1 vote missed the closing')).toBeVisible();
  await expect.poll(() => listCachedFiles(reviewer, shareId)).toEqual([]);
  expect(await fetchVoteValues(host, projectId)).toEqual([]);
});

test('acceptance 11: an offline vote survives a restart and syncs once', async ({
  openDevice,
  server,
}) => {
  const { host, projectId, shareId, code } = await openSharingHost(openDevice, server);
  const reviewer = await openReviewer(openDevice, code);
  const unsentLabel = reviewer.page.getByText('1 vote will send later');
  await reviewer.setOffline(true);
  await pressVoteButtons(reviewer.page, ['Keep']);
  await expect(unsentLabel).toBeVisible();
  await reviewer.restartApp(`/reviews/${shareId}`);
  await expect(unsentLabel).toBeVisible();

  await reviewer.setOffline(false);

  await expect.poll(() => fetchVoteValues(host, projectId)).toEqual(['keep']);
  await expect(unsentLabel).toBeHidden();
  const voteRequests = server
    .listRequests()
    .filter(({ method, path }) => method === 'POST' && path === `/shares/${shareId}/votes`);
  expect(voteRequests).toHaveLength(1);
});

test('reviewer: votes that missed the expiry are sent when the host extends the share', async ({
  openDevice,
  server,
}) => {
  const { host, projectId, shareId, code } = await openSharingHost(openDevice, server);
  const reviewer = await openReviewer(openDevice, code);
  await reviewer.setOffline(true);
  await pressVoteButtons(reviewer.page, ['Keep', 'Skip']);
  await getButton(reviewer.page, 'Show grid').click();
  await server.expireShare(shareId);
  await reviewer.setOffline(false);
  await expect(reviewer.page.getByText('2 votes missed the closing')).toBeVisible();

  await host.page.evaluate((id) => window.services.sharing.extendShare(id, 7), projectId);

  await expect(getClosedHeading(reviewer.page)).toBeHidden({ timeout: FEEDBACK_TIMEOUT_MS });
  await expect.poll(() => fetchVoteValues(host, projectId)).toEqual(['keep', 'skip']);
});

test('reviewer: rejoining a reopened share with its new code keeps the votes', async ({
  openDevice,
  server,
}) => {
  const { host, projectId, photos, code } = await openSharingHost(openDevice, server);
  const reviewer = await openReviewer(openDevice, code);
  const { page } = reviewer;
  await pressVoteButtons(page, ['Keep']);
  await host.page.evaluate((id) => window.services.sharing.revokeShare(id), projectId);
  const reopenedShare = await seedShare(host, { projectId, photos });
  await refreshJoinedReviews(reviewer);

  await getButton(page, 'Enter a new code').click();
  await submitJoinForm(page, reopenedShare.code);

  await expectCurrentPhoto(page, 'Photo 2 of 4, Undecided');
  await expectPreviewLoaded(page);
  await expect.poll(() => fetchVoteValues(host, projectId)).toEqual(['keep']);
  await getButton(page, 'Back').click();
  await expect(getProjectCard(page, 'Lakeside wedding')).toContainText('1 kept');
});

test('reviewer: a review joined by link and downloaded opens offline after a restart', async ({
  openDevice,
  server,
}) => {
  const { link } = await openSharingHost(openDevice, server, { photoCount: 12 });
  const reviewer = await openDevice();
  const { page } = reviewer;
  await reviewer.restartApp(new URL(link).pathname);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zoë');
  await getButton(page, 'Join review').click();
  await getButton(page, 'Download for offline').click();
  await page.getByRole('button', { name: /^Download \d+ photo/ }).click();
  await expect(getButton(page, 'Done')).toBeVisible();

  await reviewer.setOffline(true);
  await reviewer.restartApp();
  await getProjectCard(page, 'Lakeside wedding').click();
  await getButton(page, 'Show grid').click();
  await getButton(page, 'Photo 12, Undecided').click();

  await expectCurrentPhoto(page, 'Photo 12 of 12, Undecided');
  await expectPreviewLoaded(page);
});
