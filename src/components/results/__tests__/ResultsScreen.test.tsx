import { pressButton } from '@test/support/pressButton';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ApiError } from '@/api/apiError';

import { renderResults } from './renderResults';

describe('states', () => {
  it.each([
    ['Not shared yet', null],
    ['No votes yet', {}],
    ['This review is closed', { status: 'revoked' as const }],
  ])('shows "%s" for a project without votes and the share %j', async (name, share) => {
    await renderResults({ share });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('does not offer Ask again after the share expired', async () => {
    await renderResults({ votes: ['keep'], share: { expiresAt: 1 } });

    expect(await screen.findByRole('button', { name: 'Needs votes, 3 photos' })).toBeOnTheScreen();
    expect(screen.queryByText('Ask again')).toBeNull();
  });

  it('polls the share on pull to refresh', async () => {
    const { services, projectId } = await renderResults();
    const refreshShare = jest.spyOn(services.sharing, 'refreshShare').mockResolvedValue();

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(refreshShare).toHaveBeenCalledWith(projectId);
  });
});

describe('target', () => {
  it('rejects a count above the project limit', async () => {
    await renderResults();
    await pressButton('0 kept, Set a target');
    fireEvent.changeText(screen.getByLabelText('Target'), '1001');

    await pressButton('Save');

    expect(screen.getByText('Enter a number from 1 to 1,000.')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { store } = await renderResults({ targetCount: 3 });
    await pressButton(/Change target$/);

    await pressButton('Remove target');

    expect(store.getState().project.targetCount).toBeNull();
  });

  it('is requested before the first draft', async () => {
    await renderResults();
    await pressButton('Draft my shortlist');
    fireEvent.changeText(screen.getByLabelText('Target'), '2');

    await pressButton('Continue');

    expect(await screen.findByText('Add 2 photos')).toBeOnTheScreen();
  });
});

describe('Keep all and Skip all', () => {
  it('decides undecided photos without a confirmation', async () => {
    const { listDecisions } = await renderResults({ votes: ['keep', 'skip', 'skip'] });

    await pressButton('Skip all, Mostly skipped');

    expect(listDecisions()).toEqual(['undecided', 'skip', 'skip', 'undecided']);
  });

  it('is one undo step', async () => {
    const { listDecisions } = await renderResults({ votes: ['keep', 'keep'] });
    await pressButton('Keep all, Favorites');

    await pressButton('Undo');

    expect(listDecisions()).not.toContain('keep');
  });

  it.each([
    ['Keep them all', ['keep', 'keep']],
    ['Only the undecided one', ['skip', 'keep']],
    ['Cancel', ['skip', 'undecided']],
  ])('asks about a skipped favorite, and "%s" gives %j', async (answer, expected) => {
    const { listDecisions } = await renderResults({ votes: ['keep', 'keep'], decisions: ['skip'] });
    await pressButton('Keep all, Favorites');

    await pressButton(answer);

    expect(listDecisions().slice(0, 2)).toEqual(expected);
  });
});

describe('Ask again', () => {
  it('starts a round on the photos that need votes', async () => {
    const { services, projectId, photoIds } = await renderResults({ votes: ['keep', 'skip'] });
    const startRound = jest.spyOn(services.sharing, 'startRound').mockResolvedValue();
    await pressButton('Ask again, Needs votes');

    await pressButton('Start round 2');

    expect(startRound).toHaveBeenCalledWith(projectId, photoIds.slice(2));
  });

  it('warns that a round unpublishes the shortlist', async () => {
    await renderResults({ votes: ['keep'], share: { shortlistPhotoIds: ['earlier-photo-id'] } });

    await pressButton('Ask again, Needs votes');

    expect(screen.getByText(/unpublishes your shortlist/)).toBeOnTheScreen();
  });

  it('shows a failure in the sheet', async () => {
    const { services } = await renderResults({ votes: ['keep'] });
    const error = new ApiError('conflict', 409, 'The share must be active');
    jest.spyOn(services.sharing, 'startRound').mockRejectedValue(error);
    await pressButton('Ask again, Needs votes');

    await pressButton('Start round 2');

    expect(
      screen.getByText('Something changed in the meantime. Go back and try again.'),
    ).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { platform } = await renderResults({ votes: ['keep'] });
    act(() => platform.networkMonitor.setValue(false));

    await pressButton('Ask again, Needs votes');

    expect(screen.getByRole('button', { name: 'Start round 2' })).toBeDisabled();
  });
});

describe('sections', () => {
  it('opens a section as a grid', async () => {
    await renderResults({ votes: ['keep', 'skip'] });

    await pressButton('Mostly skipped, 1 photo');

    expect(await screen.findByRole('button', { name: /^Photo/ })).toHaveAccessibleName(
      'Photo 2, Undecided, keep–skip votes 0–1',
    );
  });

  it('keeps a resolved disagreement in the pager', async () => {
    const route = 'results/pager?section=disagreements';
    await renderResults({ route, votes: ['keep', 'keep'], decisions: ['skip', 'skip'] });

    await pressButton('Keep');

    expect(await screen.findByText('2 of 2 · 1 kept')).toBeOnTheScreen();
  });

  it('shows who voted from the tally in Review', async () => {
    await renderResults({ route: '', votes: ['skip'] });

    await pressButton('keep–skip votes 0–1, See who voted');

    expect(await screen.findByRole('heading', { name: 'Skip · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
  });
});
