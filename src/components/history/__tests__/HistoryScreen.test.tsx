import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createExportEvent, createVoteEvent, recordEvents } from '@test/support/testHistory';
import { createProPlatform } from '@test/support/testPro';
import { createTestProject } from '@test/support/testProject';
import { screen, userEvent } from '@testing-library/react-native';

/** Zoë voted in June 2020. Today the host kept two photos and skipped one. */
async function renderHistoryScreen({ isPro = true } = {}) {
  const services = await createTestServices(isPro ? await createProPlatform() : undefined);
  const olderProject = await createTestProject(
    { ...services, getTime: () => 0 },
    { title: 'Mia turns five' },
  );
  await recordEvents(services, olderProject.projectId, [createExportEvent(0)]);
  const { projectId, photoIds, store } = await createTestProject(services);
  await recordEvents(services, projectId, [
    createVoteEvent(photoIds[0], new Date(2020, 5, 13).getTime()),
  ]);
  await services.decisions.applyDecisions(store, [
    { photoId: photoIds[0], decision: 'keep' },
    { photoId: photoIds[1], decision: 'keep' },
    { photoId: photoIds[2], decision: 'skip' },
  ]);
  await renderApp({ services, initialUrl: '/history' });
}

async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

describe('HistoryScreen', () => {
  it('is locked without Pro', async () => {
    await renderHistoryScreen({ isPro: false });

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  });

  it('shows the empty state without projects', async () => {
    await renderApp({
      services: await createTestServices(await createProPlatform()),
      initialUrl: '/history',
    });

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });

  it('groups the runs of the latest project by day', async () => {
    await renderHistoryScreen();

    const texts = await screen.findAllByText(/Today|Kept|2020|voted/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Today',
      'Kept 2, skipped 1',
      'Sat, Jun 13, 2020',
      'Zoë voted on 1 photo',
    ]);
  });

  it('filters by type', async () => {
    await renderHistoryScreen();

    await selectOption('Votes');

    expect(await screen.findByText('Zoë voted on 1 photo')).toBeOnTheScreen();
    expect(screen.queryByText('Kept 2, skipped 1')).not.toBeOnTheScreen();
  });

  it('shows the empty state of a type without events', async () => {
    await renderHistoryScreen();

    await selectOption('Exports');

    expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
  });

  it('switches to another project', async () => {
    await renderHistoryScreen();
    await pressButton('Lakeside wedding');

    await selectOption(/Mia turns five/);

    expect(await screen.findByText('Exported a CSV')).toBeOnTheScreen();
  });

  it('opens the photos of a run', async () => {
    await renderHistoryScreen();

    await pressButton(/Kept 2, skipped 1/);

    expect(await screen.findByRole('button', { name: 'Photo 3, Skipped' })).toBeOnTheScreen();
  });
});
