import type { Note, ReviewerState } from '@shortroll/contract';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { runAndSettle } from '@test/support/runAndSettle';
import { createReviewerPhoto, createTestJoinedReview } from '@test/support/testJoinedReview';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

const NOTE_FROM_TOM: Note = {
  id: 'note-1',
  photoId: 'photo-1',
  authorId: 'reviewer-2',
  authorName: 'Tom',
  text: 'Great light',
  createdAt: 0,
};

/** Images download, and every API request fails with a network error. */
async function renderReview() {
  const services = await createTestServices();
  const { fileStore, fileTransfer } = services.platform;
  const downloadFile = jest
    .spyOn(fileTransfer, 'downloadFile')
    .mockImplementation(async ({ path }) => void fileStore.files.set(path, new Uint8Array(1)));
  const fetchJson = jest
    .spyOn(services.apiClient, 'fetchJson')
    .mockRejectedValue(new ApiError('network_error', null, 'Network Error'));
  await services.preferences.updatePreferences({ hasSeenSwipeTutorial: true });
  const { share, receiveChanges } = await createTestJoinedReview(services);
  await renderApp({ services, initialUrl: `/reviews/${share.id}` });
  await findCurrentPhoto('Photo 1 of 3, Undecided');
  const applyPoll = (changes: Partial<ReviewerState>) =>
    runAndSettle(() => receiveChanges(changes));
  return { services, share, downloadFile, fetchJson, applyPoll };
}

function findCurrentPhoto(name: string) {
  return screen.findByRole('img', { name });
}

describe('voting', () => {
  it('counts a vote and moves on', async () => {
    await renderReview();

    await pressButton('Keep');

    expect(screen.getByText('1 of 3 voted')).toBeOnTheScreen();
    expect(await findCurrentPhoto('Photo 2 of 3, Undecided')).toBeOnTheScreen();
  });

  it('returns to the photo on undo', async () => {
    await renderReview();
    await pressButton('Keep');

    await pressButton('Undo');

    expect(await findCurrentPhoto('Photo 1 of 3, Undecided')).toBeOnTheScreen();
  });

  it('reports a vote that was not saved and returns to its photo', async () => {
    const { services } = await renderReview();
    jest.spyOn(services.joinedReviews, 'saveVote').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Keep');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(await findCurrentPhoto('Photo 1 of 3, Undecided')).toBeOnTheScreen();
  });

  it('shows how many votes are unsent', async () => {
    const { services } = await renderReview();
    await runAndSettle(() => services.platform.networkMonitor.setValue(false));

    await pressButton('Keep');
    await pressButton('Skip');

    expect(screen.getByText('Offline · 2 votes will send later')).toBeOnTheScreen();
  });

  it('shows the host hint and the AI suggestion', async () => {
    const { applyPoll } = await renderReview();
    const hints = { hostHint: 'For the cards?', aiSuggestion: 'skip', aiReason: 'blurry' } as const;

    await applyPoll({ photos: [createReviewerPhoto(0, hints)] });

    expect(screen.getByText('For the cards?')).toBeOnTheScreen();
    expect(screen.getByText(/Looks blurry/)).toBeOnTheScreen();
  });

  it('downloads a preview again when it cannot be decoded', async () => {
    const { downloadFile } = await renderReview();
    const image = await screen.findByTestId('preview-image');
    await runAndSettle(() => fireEvent(image, 'error', { nativeEvent: { error: 'Corrupt file' } }));
    downloadFile.mockClear();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await screen.findByTestId('preview-image')).toBeOnTheScreen();
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('finishes before the last photo after a confirmation', async () => {
    await renderReview();

    await pressButton('Finish');
    await pressButton('Finish and tell the host');

    expect(screen.getByRole('heading', { name: 'Thanks, Zoë!' })).toBeOnTheScreen();
  });

  it('shows the closed screen when the server refuses a vote', async () => {
    const { fetchJson } = await renderReview();
    fetchJson.mockRejectedValue(new ApiError('closed', 403, 'The share is closed'));

    await pressButton('Keep');

    expect(screen.getByRole('heading', { name: 'This review is closed' })).toBeOnTheScreen();
    expect(screen.getByText('1 vote missed the closing')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('offers no deletion for the note of another reviewer', async () => {
    const { applyPoll } = await renderReview();
    await applyPoll({ notes: [NOTE_FROM_TOM] });

    await pressButton('Add a note, 1 note');

    expect(screen.getByText('Great light')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).not.toBeOnTheScreen();
  });

  it('deletes an own note', async () => {
    await renderReview();
    await pressButton('Add a note');
    fireEvent.changeText(screen.getByLabelText('Add a note'), 'For the album');
    await pressButton('Send note');

    await pressButton(/^Delete note/);
    await pressButton('Delete');

    expect(screen.getByText(/No notes yet/)).toBeOnTheScreen();
  });
});

describe('updates from the host', () => {
  it('lists the photos of a second round with their notes and the earlier vote', async () => {
    const { share, applyPoll } = await renderReview();
    await pressButton('Keep');
    await applyPoll({
      share: { ...share, roundNumber: 2, roundPhotoIds: ['photo-1'] },
      notes: [NOTE_FROM_TOM],
    });

    await pressButton('Round 2 is waiting');

    expect(screen.getByText('Round 2 · 0 of 1 voted')).toBeOnTheScreen();
    expect(screen.getByText('You voted Keep before')).toBeOnTheScreen();
    expect(screen.getByText('Great light')).toBeOnTheScreen();
  });

  it.each([
    ['photo-1', /Your earlier vote counts/],
    ['photo-2', /needs your vote on 1 photo/],
  ])('introduces a round on %s after a vote on photo-1 with %s', async (photoId, expectedText) => {
    const { share, applyPoll } = await renderReview();
    await pressButton('Keep');
    await pressButton('Finish');
    await pressButton('Finish and tell the host');

    await applyPoll({ share: { ...share, roundNumber: 2, roundPhotoIds: [photoId] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the published shortlist', async () => {
    const { share, applyPoll } = await renderReview();
    await pressButton('Keep');
    await applyPoll({ share: { ...share, shortlistPhotoIds: ['photo-3', 'photo-1'] } });

    await pressButton('The shortlist is ready');
    await pressButton('Photo 2, you voted for it');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});
