import { subDays, subHours } from 'date-fns';

import type { HistoryEvent } from '@/database/historyEventRepository';
import type { Photo } from '@/database/photoRepository';

import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { seedHistoryEvents } from '../support/history';
import { seedPro } from '../support/pro';
import { seedProject } from '../support/seedProject';

function createVotes(photos: Photo[], reviewerName: string, roundNumber: number, date: Date) {
  return photos.map(({ id: photoId }, index): HistoryEvent => {
    const value = index % 3 === 2 ? 'skip' : 'keep';
    const payload = {
      photoId,
      reviewerId: reviewerName,
      reviewerName,
      value,
      roundNumber,
    } as const;
    return { type: 'vote', payload, at: date.getTime() };
  });
}

function createPastEvents(photos: Photo[], now: Date): HistoryEvent[] {
  return [
    {
      type: 'export',
      payload: { format: 'zip', photoCount: 12, omittedCount: 1 },
      at: subHours(now, 1).getTime(),
    },
    ...createVotes(photos.slice(9, 12), 'Zoë', 2, subHours(now, 2)),
    {
      type: 'ai_run',
      payload: { source: 'device', photoCount: 24, blurryCount: 2, similarGroupCount: 3 },
      at: subDays(now, 1).getTime(),
    },
    ...createVotes(photos.slice(14), 'Maximiliane von Hohenberg-Roth', 1, subHours(now, 25)),
    ...createVotes(photos.slice(4), 'Zoë', 1, subDays(now, 3)),
  ];
}

test('accessibility: history without events', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
  await captureState(page, 'history', 'locked');

  await seedPro(device, server);
  await expect(page.getByText('No history yet')).toBeVisible();
  await captureState(page, 'history', 'no-projects');

  await seedProject(device, {
    title: 'Maximiliane and Alexander’s lakeside wedding weekend in June',
  });
  await expect(page.getByText('Nothing has happened yet')).toBeVisible();
  await captureState(page, 'history', 'empty');

  await device.updateSettings({ stalledSqlPattern: 'FROM history_runs' });
  await page.getByRole('radio', { name: 'Votes' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'history', 'loading');

  await device.updateSettings({ stalledSqlPattern: null });
  await expect(page.getByText('No votes yet')).toBeVisible();
  await captureState(page, 'history', 'empty-filter');

  await device.updateSettings({ failingSqlPattern: 'FROM history_runs' });
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'history', 'error');
});

test('accessibility: history timeline', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await seedPro(device, server);
  await seedProject(device, { title: 'Mia turns five', filenamePrefix: 'birthday' });
  const { projectId, photos } = await seedProject(device, {
    photoCount: 24,
    keepCount: 5,
    skipCount: 3,
  });
  await page.evaluate(async (id) => {
    const { decisions, projectStores } = window.services;
    const store = (await projectStores.openStore(id))!;
    await decisions.applyDecisions(store, [
      { photoId: store.getState().photoIds[8], decision: 'keep' },
    ]);
    await decisions.undoLastStep(store);
  }, projectId);
  await seedHistoryEvents(device, projectId, createPastEvents(photos, new Date()));
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Kept 5, skipped 3')).toBeVisible();
  await captureState(page, 'history', 'timeline');

  await page.getByText('Kept 5, skipped 3').click();
  await expect(page.getByRole('button', { name: 'Photo 1, Kept' })).toBeVisible();
  await captureState(page, 'history', 'decision-run');

  await page.getByRole('button', { name: 'Photo 1, Kept' }).click();
  await expect(page.getByText('Now', { exact: true })).toBeVisible();
  await captureState(page, 'history', 'photo');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Votes' }).click();
  await expect(page.getByText('Zoë voted on 20 photos')).toBeVisible();
  await captureState(page, 'history', 'votes');

  await page.getByRole('button', { name: 'Lakeside wedding', exact: true }).click();
  await expect(page.getByRole('radio', { name: /^Mia turns five/ })).toBeVisible();
  await captureState(page, 'history', 'projects');
});
