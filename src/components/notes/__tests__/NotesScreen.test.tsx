import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestProject } from '@test/support/testProject';
import { createTestShare } from '@test/support/testShare';
import { fireEvent, screen } from '@testing-library/react-native';

import { upsertNotes } from '@/database/noteRepository';

/** The first photo has a note by Zoë. */
async function renderNotesScreen({ photoIndex }: { photoIndex?: number } = {}) {
  const services = await createTestServices();
  const project = await createTestProject(services, { photoCount: 2 });
  const { projectId, photoIds } = project;
  const { reviewerId } = await createTestShare(services, project);
  await services.database.runTransaction((transaction) =>
    upsertNotes(transaction, [
      {
        id: 'note-id',
        photoId: photoIds[0],
        authorId: reviewerId,
        text: 'Lovely',
        createdAt: Date.now() - 7_200_000,
      },
    ]),
  );
  const query = photoIndex === undefined ? '' : `?photoId=${photoIds[photoIndex]}`;
  await renderApp({ services, initialUrl: `/projects/${projectId}/notes${query}` });
}

describe('NotesScreen', () => {
  it('lists a note with its author and time', async () => {
    await renderNotesScreen();

    expect(await screen.findByText('Lovely')).toBeOnTheScreen();
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
    expect(screen.getByText('2 hours ago')).toBeOnTheScreen();
  });

  it('shows only the notes of the photo in the photoId parameter', async () => {
    await renderNotesScreen({ photoIndex: 1 });

    expect(await screen.findByText('No notes on this photo yet.')).toBeOnTheScreen();
  });

  it('deletes a note after a confirmation', async () => {
    await renderNotesScreen();
    await pressButton('Delete note by Zoë');

    await pressButton('Delete');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  it('shows a reply as unsent until the server has it', async () => {
    await renderNotesScreen({ photoIndex: 0 });
    fireEvent.changeText(await screen.findByLabelText('Add a note'), 'Thanks!');

    await pressButton('Send note');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('refuses a reply of 501 characters', async () => {
    await renderNotesScreen({ photoIndex: 0 });

    fireEvent.changeText(await screen.findByLabelText('Add a note'), 'a'.repeat(501));

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
  });

  it('asks before leaving with an unsent draft', async () => {
    await renderNotesScreen({ photoIndex: 0 });
    fireEvent.changeText(await screen.findByLabelText('Add a note'), 'Thanks!');

    await pressButton('Back');

    expect(await screen.findByText('Discard your note?')).toBeOnTheScreen();
  });
});
