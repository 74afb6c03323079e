import { pressButton } from '@test/support/pressButton';
import { act, screen } from '@testing-library/react-native';

import { renderResults, type ResultsOptions } from './renderResults';

const PUBLISHED_SHARE = { shortlistPhotoIds: ['earlier-photo-id'] };

async function renderShortlist(options?: ResultsOptions) {
  const decisions: ResultsOptions['decisions'] = ['keep', 'skip', 'keep'];
  const app = await renderResults({ route: 'results/shortlist', decisions, ...options });
  const publishShortlist = jest.spyOn(app.services.sharing, 'publishShortlist').mockResolvedValue();
  return { ...app, publishShortlist };
}

describe('ShortlistScreen', () => {
  it.each([
    ['Publish shortlist', {}],
    ['Update shortlist', PUBLISHED_SHARE],
  ])('sends the kept photos on "%s"', async (buttonName, share) => {
    const { publishShortlist, projectId, photoIds } = await renderShortlist({ share });

    await pressButton(buttonName);

    expect(publishShortlist).toHaveBeenCalledWith(projectId, [photoIds[0], photoIds[2]]);
    expect(screen.getByRole('heading', { name: 'Shortlist published' })).toBeOnTheScreen();
  });

  it('shows no success state when publishing fails', async () => {
    const { publishShortlist } = await renderShortlist();
    publishShortlist.mockRejectedValue(new Error('request failed'));

    await pressButton('Publish shortlist');

    expect(screen.getByRole('button', { name: 'Publish shortlist' })).toBeEnabled();
  });

  it('can unpublish when no photo is kept any more', async () => {
    const { services, projectId } = await renderShortlist({
      share: PUBLISHED_SHARE,
      decisions: [],
    });
    const unpublishShortlist = jest
      .spyOn(services.sharing, 'unpublishShortlist')
      .mockResolvedValue();

    await pressButton('Unpublish');

    expect(unpublishShortlist).toHaveBeenCalledWith(projectId);
  });

  it('warns about kept photos that are not shared', async () => {
    await renderShortlist({ sharedPhotoCount: 2 });

    expect(await screen.findByText(/^1 kept photo isn’t shared/)).toBeOnTheScreen();
  });

  it('disables publishing while offline', async () => {
    const { platform } = await renderShortlist();

    act(() => platform.networkMonitor.setValue(false));

    expect(screen.getByRole('button', { name: 'Publish shortlist' })).toBeDisabled();
  });
});
