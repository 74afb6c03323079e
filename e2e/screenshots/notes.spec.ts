import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';

const NOTES = [
  { displayName: 'Zoë', photoIndex: 1, text: 'This is the one. The light is perfect ✨' },
  { displayName: 'Grandma', photoIndex: 1, text: 'Could I have this one printed for the hallway?' },
  {
    displayName: 'Maximiliane von Hohenberg-Roth',
    photoIndex: 2,
    text: 'I prefer the wider shot.',
  },
  { displayName: 'Tom', photoIndex: 4, text: 'Lovely, but we already have three like it.' },
];

test('accessibility: notes', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const project = await seedProject(device, { photoCount: 5 });
  await device.pushRoute(`/projects/${project.projectId}/notes`);
  await expect(page.getByText('Not shared yet')).toBeVisible();
  await captureState(page, 'notes', 'not-shared');

  await seedSession(device, server);
  const { code } = await seedShare(device, project);
  await expect(page.getByText('No notes yet')).toBeVisible();
  await captureState(page, 'notes', 'empty');

  for (const { displayName, photoIndex, text } of NOTES) {
    const photoId = project.photos[photoIndex]!.id;
    const reviewer = await joinAsReviewer(server.url, code, { displayName });
    await reviewer.castVotes([photoId], photoIndex === 1 ? 'keep' : 'skip');
    await reviewer.addNote(photoId, text);
  }
  await expect(page.getByText('4 notes')).toBeVisible();
  await captureState(page, 'notes', 'many');

  await page.getByRole('button', { name: /^Photo 2.*Reply$/ }).click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Of course! I’ll order it today.');
  await captureState(page, 'notes', 'reply');

  await device.setOffline(true);
  await page.getByRole('button', { name: 'Send note' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await captureState(page, 'notes', 'offline');

  await page.getByRole('button', { name: 'Delete note by Zoë' }).click();
  await expect(page.getByText('Delete this note?')).toBeVisible();
  await captureState(page, 'notes', 'delete-confirmation');
});
