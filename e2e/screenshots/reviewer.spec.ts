import type { DevServer } from '@shortroll/dev-server';

import { captureState } from '../support/captureState';
import { expect, test, type OpenDevice } from '../support/fixtures';
import { getButton } from '../support/getButton';
import {
  expectPreviewLoaded,
  listCachedFiles,
  openSharingHost,
  pressVoteButtons,
  refreshJoinedReviews,
  seedJoinedReview,
} from '../support/reviewer';
import { joinAsReviewer } from '../support/sharing';

const PHOTO_COUNT = 14;
const COMMENTED_PHOTO_INDEX = 4;

/** One phone is both host and reviewer, which saves an app launch. */
async function seedCommentedReview(openDevice: OpenDevice, server: DevServer) {
  const seed = { title: 'Mia turns five', filenamePrefix: 'birthday', photoCount: PHOTO_COUNT };
  const {
    host: device,
    projectId,
    shareId,
    code,
    photos,
  } = await openSharingHost(openDevice, server, seed);
  const photoIds = photos.map((photo) => photo.id);
  const commentedPhotoId = photoIds[COMMENTED_PHOTO_INDEX]!;
  await device.page.evaluate(
    async (input) => {
      const { sharing, database } = window.services;
      await database.runTransaction(({ runStatement }) =>
        runStatement(
          `INSERT INTO hints (photo_id, source, blur_score, face_count, suggestion, reason, created_at)
           VALUES (?, 'cloud', 0, 2, 'keep', 'everyone_smiling', 0)`,
          [input.photoId],
        ),
      );
      await sharing.setShowAi(input.projectId, true);
      await sharing.setHostHint(
        input.projectId,
        input.photoId,
        'This one for the thank-you cards?',
      );
      await sharing.flushOutbox();
    },
    { projectId, photoId: commentedPhotoId },
  );
  await seedJoinedReview(device, code);
  const otherReviewer = await joinAsReviewer(server.url, code, { displayName: 'Grandma' });
  await otherReviewer.addNote(
    commentedPhotoId,
    'Those faces! I’d love a print of this one for the hallway.',
  );
  await refreshJoinedReviews(device);
  return { device, page: device.page, projectId, shareId, photoIds };
}

test('accessibility: reviewer review', async ({ openDevice, server }) => {
  const { device, page, shareId, photoIds } = await seedCommentedReview(openDevice, server);
  await device.pushRoute(`/reviews/${shareId}`);
  await expectPreviewLoaded(page);
  await expect
    .poll(() => listCachedFiles(device, shareId))
    .toContain(`${photoIds.at(-1)}.thumbnail.jpg`);
  await captureState(page, 'reviewer', 'voting');

  await pressVoteButtons(page, ['Keep']);
  await page.evaluate(() => window.services.joinedReviews.flushOutbox());
  await device.setOffline(true);
  await pressVoteButtons(page, ['Skip', 'Keep', 'Keep']);
  await expect(page.getByText('Offline · 3 votes will send later')).toBeVisible();
  await captureState(page, 'reviewer', 'unsent');

  await getButton(page, 'Add a note, 1 note').click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Yes, perfect for the cards');
  await captureState(page, 'reviewer', 'note');
  await getButton(page, 'Send note').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await captureState(page, 'reviewer', 'note-unsent');
  await getButton(page, 'Back').click();

  await getButton(page, 'Show grid').click();
  await expect(getButton(page, 'Photo 1, Kept')).toBeVisible();
  await captureState(page, 'reviewer', 'grid');

  await getButton(page, `Photo ${PHOTO_COUNT}, Undecided`).click();
  await expect(page.getByTestId('current-card')).toContainText('Low resolution');
  await captureState(page, 'reviewer', 'low-resolution');

  await getButton(page, 'Finish').click();
  await expect(page.getByText('Finish now?')).toBeVisible();
  await captureState(page, 'reviewer', 'finish-early');
  await getButton(page, 'Keep voting').click();

  await pressVoteButtons(page, ['Skip']);
  await expect(page.getByText('That was the last one')).toBeVisible();
  await captureState(page, 'reviewer', 'summary');

  await server.expireShare(shareId);
  await device.setOffline(false);
  await expect(page.getByText('4 votes missed the closing')).toBeVisible();
  await captureState(page, 'reviewer', 'closed');
});

test('accessibility: reviewer downloads', async ({ openDevice, server }) => {
  server.addFault({ method: 'GET', path: '/(previews|thumbnails)/', effect: 'fail' });
  const { device, page, shareId } = await seedCommentedReview(openDevice, server);
  const startButton = page.getByRole('button', { name: /^Download \d+ photo/ });
  await device.pushRoute(`/reviews/${shareId}`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'reviewer', 'image-failed');

  await device.setOffline(true);
  await expect(page.getByTestId('current-card')).toContainText('Not downloaded yet');
  await captureState(page, 'reviewer', 'not-downloaded');
  await device.setOffline(false);

  await getButton(page, 'Download for offline').click();
  await startButton.click();
  await expect(page.getByText('Some photos are still missing')).toBeVisible();
  await captureState(page, 'reviewer', 'download-failed');

  server.clearFaults();
  server.addFault({ method: 'GET', path: '/previews/', skipCount: 9, delayMs: 60_000 });
  await startButton.click();
  await expect(page.getByRole('dialog').getByText(`9 of ${PHOTO_COUNT} saved`)).toBeVisible();
  await captureState(page, 'reviewer', 'downloading');

  server.clearFaults();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureState(page, 'reviewer', 'downloaded');
});

test('accessibility: reviewer rounds and shortlist', async ({ openDevice, server }) => {
  const { device, page, projectId, shareId, photoIds } = await seedCommentedReview(
    openDevice,
    server,
  );
  await device.pushRoute(`/reviews/${shareId}`);
  await pressVoteButtons(page, ['Keep', 'Skip', 'Keep', 'Keep', 'Keep']);
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish and tell the host').click();
  await expect(page.getByText('The host has your votes')).toBeVisible();
  await captureState(page, 'reviewer', 'finished');

  await page.evaluate(
    (input) => window.services.sharing.startRound(input.projectId, input.photoIds),
    { projectId, photoIds: photoIds.slice(COMMENTED_PHOTO_INDEX, 8) },
  );
  await refreshJoinedReviews(device);
  await expect(getButton(page, 'Start round 2')).toBeVisible();
  await captureState(page, 'reviewer', 'round-waiting');

  await getButton(page, 'Show all photos').click();
  await expectPreviewLoaded(page);
  await captureState(page, 'reviewer', 'round-banner');

  await getButton(page, 'Round 2 is waiting').click();
  await getButton(page, 'Show photo 4').click();
  await expect(page.getByText('You voted Keep before')).toBeVisible();
  await captureState(page, 'reviewer', 'round-voting');

  await page.evaluate(
    (input) => window.services.sharing.publishShortlist(input.projectId, input.photoIds),
    { projectId, photoIds: photoIds.slice(2, 12) },
  );
  await refreshJoinedReviews(device);
  await getButton(page, 'The shortlist is ready').click();
  await expect(page.getByText('10 photos · you voted for 3')).toBeVisible();
  await captureState(page, 'reviewer', 'shortlist');

  await getButton(page, 'Photo 2, you voted for it').click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('3 of 10', { exact: true })).toBeVisible();
  await captureState(page, 'reviewer', 'shortlist-photo');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await device.pushRoute(`/reviews/${shareId}`);
  await expect(getButton(page, 'See the shortlist')).toBeVisible();
  await captureState(page, 'reviewer', 'shortlist-ready');
});
