import { millisecondsInHour } from 'date-fns/constants';

import type { HistoryEvent } from '@/database/historyEventRepository';

import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { seedHistoryEvents } from './support/history';
import { seedPro } from './support/pro';
import { seedProject } from './support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from './support/sharing';

test('history: an upgrade shows earlier decisions, without the undone one', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device);
  await device.pushRoute(`/projects/${projectId}`);
  for (const name of ['Keep', 'Skip', 'Keep', 'Keep', 'Undo', 'Back']) {
    await getButton(page, name).click();
  }
  await page.getByRole('tab', { name: 'History' }).click();

  await seedPro(device, server);

  await page.getByRole('button', { name: /Kept 2, skipped 1.*1 undone/ }).click();
  await expect(getButton(page, 'Photo 4, Undone')).toBeVisible();
});

test('history: a vote that the second round replaced stays in the first', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  await seedPro(device, server);
  await seedSession(device, server);
  const project = await seedProject(device, { photoCount: 2 });
  const { code } = await seedShare(device, project);
  const round = { projectId: project.projectId, photoIds: [project.photos[0].id] };
  const reviewer = await joinAsReviewer(server.url, code, { displayName: 'Zoë' });
  await reviewer.castVotes(round.photoIds, 'keep');
  await page.evaluate(async ({ projectId, photoIds }) => {
    await window.services.sharing.refreshShare(projectId);
    await window.services.sharing.startRound(projectId, photoIds);
  }, round);
  await reviewer.castVotes(round.photoIds, 'skip');

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /0 keep, 1 skip · Round 2/ })).toBeVisible();
  await page.getByRole('button', { name: /1 keep, 0 skip · Round 1/ }).click();
  await expect(getButton(page, 'Photo 1, Voted keep, Changed')).toBeVisible();
});

test('history: scrolling loads further pages into a virtualised list', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  const { page } = device;
  await seedPro(device, server);
  const { projectId, photos } = await seedProject(device, { photoCount: 2 });
  const events = Array.from({ length: 70 }, (_, index) =>
    photos.map(({ id }): HistoryEvent => ({
      type: 'vote',
      payload: {
        photoId: id,
        reviewerId: `${index}`,
        reviewerName: `Guest ${index}`,
        value: 'keep',
        roundNumber: 1,
      },
      at: index * millisecondsInHour,
    })),
  );
  await seedHistoryEvents(device, projectId, events.flat());
  await page.getByRole('tab', { name: 'History' }).click();
  const timeline = page.getByTestId('history-timeline');

  await expect(async () => {
    await timeline.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await page.getByText('Guest 0 voted on 2 photos').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  expect(await timeline.getByRole('button').count()).toBeLessThan(20);
});
