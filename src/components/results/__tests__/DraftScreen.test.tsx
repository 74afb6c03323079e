import { pressButton } from '@test/support/pressButton';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderResults, type ResultsOptions } from './renderResults';

function renderDraft(options?: ResultsOptions) {
  const votes: ResultsOptions['votes'] = ['keep', 'skip', 'keep'];
  return renderResults({ route: 'results/draft', votes, targetCount: 2, ...options });
}

async function togglePhoto(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('DraftScreen', () => {
  it('shows the reason for a change', async () => {
    await renderDraft();

    expect(await screen.findByLabelText('Photo 3, Group favorite')).toBeOnTheScreen();
  });

  it('applies the adjusted additions', async () => {
    const { listDecisions } = await renderDraft();
    await togglePhoto('Photo 3');
    await togglePhoto('Photo 4');

    await pressButton('Apply draft');

    expect(listDecisions()).toEqual(['keep', 'undecided', 'undecided', 'keep']);
  });

  it('keeps the adjustments when the target changes', async () => {
    const { listDecisions } = await renderDraft();
    await togglePhoto('Photo 3');
    await pressButton('Target');
    fireEvent.changeText(screen.getByDisplayValue('2'), '3');
    await pressButton('Continue');

    await pressButton('Apply draft');

    expect(listDecisions()).toEqual(['keep', 'undecided', 'undecided', 'keep']);
  });

  it('skips kept photos above the target', async () => {
    const { listDecisions } = await renderDraft({ decisions: ['keep', 'keep', 'keep'] });

    await pressButton('Apply draft');

    expect(listDecisions()).toEqual(['keep', 'skip', 'keep', 'undecided']);
  });

  it('undoes an applied draft', async () => {
    const { listDecisions } = await renderDraft({ decisions: ['keep', 'keep', 'keep', 'keep'] });
    await pressButton('Apply draft');

    await pressButton('Undo draft');

    expect(listDecisions()).toEqual(['keep', 'keep', 'keep', 'keep']);
  });

  it('stays on the preview when the write fails', async () => {
    const { services } = await renderDraft();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

    await pressButton('Apply draft');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('Add 2 photos')).toBeOnTheScreen();
  });

  it('says that nothing can be added when the other photos are skipped', async () => {
    await renderDraft({ decisions: ['keep', 'skip', 'skip', 'skip'] });

    expect(await screen.findByText('Nothing left to add')).toBeOnTheScreen();
  });

  it('redirects to Results when the project has no target', async () => {
    const { getPathname, projectId } = await renderDraft({ targetCount: undefined });

    expect(getPathname()).toBe(`/projects/${projectId}/results`);
  });
});
