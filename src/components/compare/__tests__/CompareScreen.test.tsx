import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createGroupedProject } from '@test/support/testAnalyses';
import { fireEvent, screen } from '@testing-library/react-native';

import { listPhotos } from '@/store/projectStore';

/** Photos 2 and 4 are the sharpest of their groups. */
const BLUR_SCORES = [
  [0.3, 0.1, 0.5],
  [0.1, 0.3],
];

async function renderCompare({ blurScores = BLUR_SCORES, groupStartIndex = 0 } = {}) {
  const services = await createTestServices();
  const { projectId, photoIds, store } = await createGroupedProject(services, blurScores);
  await renderApp({
    services,
    initialUrl: `/projects/${projectId}/compare?group=${photoIds[groupStartIndex]}`,
  });
  return {
    services,
    listDecisions: () => listPhotos(store.getState()).map((photo) => photo.decision),
  };
}

test('chooses the suggested frame and gives its reason', async () => {
  await renderCompare();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Photo 2, Undecided, Suggested · Sharpest shot',
  );
});

test('opens at the group of the group parameter', async () => {
  await renderCompare({ groupStartIndex: 3 });

  expect(screen.getByText('Group 2 of 2')).toBeOnTheScreen();
});

test('keeps the chosen frame, skips the rest and shows the next group', async () => {
  const { listDecisions } = await renderCompare();

  await pressButton('Keep this, skip the rest');

  expect(listDecisions()).toEqual(['skip', 'keep', 'skip', 'undecided', 'undecided']);
  expect(screen.getByText('Group 2 of 2')).toBeOnTheScreen();
});

test('restores and shows the whole group with one undo', async () => {
  const { listDecisions } = await renderCompare();
  await pressButton('Keep this, skip the rest');

  await pressButton('Undo');

  expect(listDecisions()).toEqual(Array(5).fill('undecided'));
  expect(screen.getByText('Group 1 of 2')).toBeOnTheScreen();
});

test('keeps the other frame once it is chosen', async () => {
  const { listDecisions } = await renderCompare();

  fireEvent.press(screen.getByRole('radio', { name: /^Photo 1,/ }));
  await pressButton('Keep this, skip the rest');

  expect(listDecisions().slice(0, 3)).toEqual(['keep', 'skip', 'skip']);
});

test('shows a frame from the strip beside the chosen one', async () => {
  await renderCompare();

  await pressButton('Show photo 3');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Photo 2,/);
  expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName(/^Photo 3,/);
});

test('keeps every frame of a group', async () => {
  const { listDecisions } = await renderCompare();

  await pressButton('Keep all 3');

  expect(listDecisions().slice(0, 3)).toEqual(['keep', 'keep', 'keep']);
});

test('chooses the kept frame of a decided group', async () => {
  await renderCompare();
  fireEvent.press(screen.getByRole('radio', { name: /^Photo 1,/ }));
  await pressButton('Keep this, skip the rest');

  await pressButton('Previous group');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Photo 1, Kept/);
});

test('stays on the group when the write fails', async () => {
  const { services } = await renderCompare();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Keep this, skip the rest');

  expect(screen.getByText('Group 1 of 2')).toBeOnTheScreen();
});

test('offers the undecided groups after the last one', async () => {
  await renderCompare({ groupStartIndex: 3 });
  await pressButton('Keep both');

  await pressButton('Compare 1 undecided group');

  expect(screen.getByText('Group 1 of 2')).toBeOnTheScreen();
});

test('shows a summary when every group is decided', async () => {
  await renderCompare();

  await pressButton('Keep this, skip the rest');
  await pressButton('Keep both');

  expect(screen.getByText('You kept 3 of 5 similar shots.')).toBeOnTheScreen();
});

test('explains an analysed project without groups', async () => {
  await renderCompare({ blurScores: [[0.1]] });

  expect(
    screen.getByText('AI review found no bursts or retakes in this project.'),
  ).toBeOnTheScreen();
});
