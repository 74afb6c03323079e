import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestJoinedReview } from '@test/support/testJoinedReview';
import { createTestProject } from '@test/support/testProject';
import { createTestShare, type TestShareOptions } from '@test/support/testShare';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** An open sheet hides the screen's React tree, although a dialog in it has its own native window. */
const ABOVE_SHEET = { includeHiddenElements: true };

async function renderOneProject(share?: TestShareOptions) {
  const services = await createTestServices();
  const { projectId, photoIds, store } = await createTestProject(services, { title: 'Wedding' });
  await services.decisions.applyDecisions(store, [
    { photoId: photoIds[0], decision: 'keep' },
    { photoId: photoIds[1], decision: 'skip' },
  ]);
  if (share) {
    await createTestShare(services, { projectId, photoIds }, share);
  }
  return { ...(await renderApp({ services })), projectId };
}

async function pressMenuItem(name: string) {
  await pressButton(/^Options for/);
  await pressButton(name);
}

describe('list', () => {
  it('shows the empty state without a project', async () => {
    await renderApp();

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('replaces the empty state while another screen has focus', async () => {
    const { services } = await renderApp();
    await pressButton('Join review');

    await act(() => createTestProject(services, { title: 'Wedding' }));

    expect(screen.queryByText('No projects yet', { includeHiddenElements: true })).toBeNull();
  });

  it('refreshes the joined reviews when the app returns to the foreground', async () => {
    const { services, platform } = await renderOneProject();
    const refreshAllReviews = jest.spyOn(services.joinedReviews, 'refreshAllReviews');
    await act(async () => platform.foregroundMonitor.setValue(false));

    await act(async () => platform.foregroundMonitor.setValue(true));

    expect(refreshAllReviews).toHaveBeenCalledTimes(1);
  });

  it('retries a failed load', async () => {
    const services = await createTestServices();
    const queryRows = jest
      .spyOn(services.database, 'queryRows')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp({ services });
    queryRows.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('card', () => {
  it('shows the counts and the progress', async () => {
    await renderOneProject();

    expect(await screen.findByText('1 kept · 1 skipped · 3 undecided')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it.each<[string, TestShareOptions | undefined]>([
    ['Only on this phone', undefined],
    ['Upload interrupted', { status: 'uploading' }],
    ['Open for review', { status: 'active', reviewerNames: [] }],
    ['2 reviewing', { status: 'active', reviewerNames: ['Zoë', 'Sam'] }],
    ['Review closed', { status: 'revoked' }],
  ])('shows "%s" for the share %j', async (expectedStatus, share) => {
    await renderOneProject(share);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('opens Review', async () => {
    const { getPathname, projectId } = await renderOneProject();

    await pressButton(/^Wedding/);

    expect(getPathname()).toBe(`/projects/${projectId}`);
  });
});

describe('rename', () => {
  it('shows the new title in the list', async () => {
    await renderOneProject();
    await pressMenuItem('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Lisbon/ })).toBeOnTheScreen();
  });

  it('asks before closing with an edited title', async () => {
    await renderOneProject();
    await pressMenuItem('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?', ABOVE_SHEET)).toBeOnTheScreen();
  });

  it('reopens with the stored title after a discard', async () => {
    await renderOneProject();
    await pressMenuItem('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Lisbon');
    await pressButton('Close');
    fireEvent.press(screen.getByText('Discard', ABOVE_SHEET));

    await pressMenuItem('Rename');

    expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
  });

  it('rejects a blank title beside the field', async () => {
    await renderOneProject();
    await pressMenuItem('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), ' ');

    await pressButton('Save');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('keeps the project when the user cancels', async () => {
    await renderOneProject();
    await pressMenuItem('Delete project');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /^Wedding/ })).toBeOnTheScreen();
  });

  it('removes the project when the user confirms', async () => {
    await renderOneProject();
    await pressMenuItem('Delete project');

    await pressButton('Delete');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('shows the pending cloud deletion of a shared project while offline', async () => {
    const { platform } = await renderOneProject({ status: 'active' });
    await act(async () => platform.networkMonitor.setValue(false));
    await pressMenuItem('Delete project');

    await pressButton('Delete');

    expect(await screen.findByText('Cloud deletion pending')).toBeOnTheScreen();
  });

  it('shows the pending cloud deletion of another account’s share', async () => {
    const { services } = await renderOneProject({ status: 'active' });
    const account = { userId: 'other-user-id', email: 'other@example.com' };
    await act(async () => services.session.store.setState({ account }));
    await pressMenuItem('Delete project');

    await pressButton('Delete');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findByText(/sign in with the account that shared them/)).toBeOnTheScreen();
  });

  it('delays the pending notice while online', async () => {
    await renderOneProject({ status: 'active' });
    await pressMenuItem('Delete project');

    await pressButton('Delete');

    expect(screen.queryByText('Cloud deletion pending')).toBeNull();
  });
});

describe('joined review', () => {
  async function renderReviewWithUnsentVote() {
    const services = await createTestServices();
    services.platform.networkMonitor.setValue(false);
    const { shareId, photoIds } = await createTestJoinedReview(services);
    await services.joinedReviews.saveVote(shareId, {
      photoId: photoIds[0],
      value: 'keep',
      roundNumber: 1,
    });
    await renderApp({ services });
  }

  it('counts the votes of the reviewer', async () => {
    await renderReviewWithUnsentVote();

    expect(await screen.findByText('1 kept · 0 skipped · 2 undecided')).toBeOnTheScreen();
  });

  it('shows the unsent count', async () => {
    await renderReviewWithUnsentVote();

    expect(await screen.findByText('1 vote or note not sent yet')).toBeOnTheScreen();
  });

  it('warns that removal loses unsent votes', async () => {
    await renderReviewWithUnsentVote();

    await pressMenuItem('Remove from this phone');

    expect(screen.getByText('1 unsent vote or note will be lost.')).toBeOnTheScreen();
  });

  it('removes the review when the user confirms', async () => {
    await renderReviewWithUnsentVote();
    await pressMenuItem('Remove from this phone');

    await pressButton('Remove');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});
