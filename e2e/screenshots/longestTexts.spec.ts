import { MAX_HOST_HINT_LENGTH, MAX_NOTE_LENGTH } from '@shortroll/contract';
import type { DevServer } from '@shortroll/dev-server';

import { captureWhenVisible } from '../support/captureState';
import { expect, test, type OpenDevice } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { seedPro } from '../support/pro';
import { getProjectCard, pressProjectMenuItem } from '../support/projects';
import { refreshShare } from '../support/results';
import {
  expectPreviewLoaded,
  openSharingHost,
  refreshJoinedReviews,
  seedJoinedReview,
} from '../support/reviewer';
import { joinAsReviewer } from '../support/sharing';

const TITLE = 'The wedding of Alexandra and Maximilian at the old lakehouse';
/** Has no space at which a line can break. */
const DISPLAY_NAME = 'MaximilianeVonHohenbergWaldeck';
const HOST_HINT = 'Is this the one for the thank-you cards, or is the light too harsh? '
  .repeat(3)
  .slice(0, MAX_HOST_HINT_LENGTH);
const NOTE = `S${'o'.repeat(60)} lovely!`.padEnd(
  MAX_NOTE_LENGTH,
  ' I would like a large print of this one for the hallway, next to the others.',
);

/** Every text that a user can enter has its maximum length, and belongs to the first photo. */
async function seedLongestTexts(openDevice: OpenDevice, server: DevServer) {
  const seed = { title: TITLE, photoCount: 3, keepCount: 1 };
  const { host, projectId, code, photos } = await openSharingHost(openDevice, server, seed);
  const photoId = photos[0].id;
  await host.page.evaluate(
    async (input) => {
      await window.services.sharing.setHostHint(input.projectId, input.photoId, input.hostHint);
      await window.services.sharing.flushOutbox();
    },
    { projectId, photoId, hostHint: HOST_HINT },
  );
  const reviewer = await joinAsReviewer(server.url, code, { displayName: DISPLAY_NAME });
  await reviewer.castVotes([photoId], 'keep');
  await reviewer.addNote(photoId, NOTE);
  await refreshShare(host, projectId);

  async function captureWithText(state: string, expectedText: string): Promise<void> {
    await captureWhenVisible(host.page, 'longest-texts', state, expectedText);
  }
  return { device: host, page: host.page, projectId, photoId, code, captureWithText };
}

test('accessibility: longest texts for the host', async ({ openDevice, server }) => {
  const { device, page, projectId, captureWithText } = await seedLongestTexts(openDevice, server);
  await seedPro(device, server);
  await pressProjectMenuItem(page, TITLE, 'Delete project');
  await captureWithText('delete-confirmation', `Delete “${TITLE}”?`);
  await getButton(page, 'Cancel').click();

  await page.getByRole('tab', { name: 'History' }).click();
  await captureWithText('history', DISPLAY_NAME);
  await page.getByText(DISPLAY_NAME).click();
  await expect(getButton(page, 'Photo 1, Voted keep')).toBeVisible();
  await captureWithText('history-run', DISPLAY_NAME);
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Projects' }).click();
  await getProjectCard(page, TITLE).click();
  await captureWithText('review', '1 of 3');
  await page.getByRole('button', { name: /See who voted$/ }).click();
  await captureWithText('who-voted', NOTE);
  await getButton(page, 'Open notes').click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill(NOTE);
  await captureWithText('reply', DISPLAY_NAME);

  await device.pushRoute(`/projects/${projectId}/notes`);
  await captureWithText('notes', 'Reply');

  await device.pushRoute(`/projects/${projectId}/share`);
  await page.getByRole('button', { name: DISPLAY_NAME }).click();
  await captureWithText('share-reviewer', 'Remove from review');
  await getButton(page, 'Close').click();

  await device.pushRoute(`/projects/${projectId}/share/hints`);
  await captureWithText('host-hints', HOST_HINT);
  await page.getByRole('button', { name: /^Edit the hint/ }).click();
  await captureWithText('hint-editor', `${MAX_HOST_HINT_LENGTH}/${MAX_HOST_HINT_LENGTH}`);
  await getButton(page, 'Close').click();

  await device.pushRoute(`/projects/${projectId}/export`);
  await getButton(page, 'Save album').click();
  await captureWithText('album', 'Your album is ready');
});

test('accessibility: longest texts for a reviewer', async ({ openDevice, server }) => {
  const { device, page, projectId, photoId, code, captureWithText } = await seedLongestTexts(
    openDevice,
    server,
  );
  await device.pushRoute(`/reviews/${await seedJoinedReview(device, code, DISPLAY_NAME)}`);
  await expectPreviewLoaded(page);
  await captureWithText('reviewer', HOST_HINT);

  await page.getByText(HOST_HINT).click();
  await captureWithText('reviewer-notes', NOTE);
  await getButton(page, 'Back').click();

  await getButton(page, 'Keep').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish and tell the host').click();
  await captureWithText('reviewer-finished', DISPLAY_NAME);

  await page.evaluate(
    (input) => window.services.sharing.startRound(input.projectId, [input.photoId]),
    { projectId, photoId },
  );
  await refreshJoinedReviews(device);
  await getButton(page, 'Start round 2').click();
  await captureWithText('reviewer-round', 'You voted Keep before');
});
