import { pressButton } from '@test/support/pressButton';
import { renderComponent } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LockedFeature } from '../LockedFeature';

describe('LockedFeature', () => {
  it('says what the feature offers', async () => {
    await renderComponent(<LockedFeature feature="export" />);

    expect(screen.getByText(/Save the photos you kept as an album/)).toBeOnTheScreen();
  });

  it('opens Pro for its feature', async () => {
    const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
    await renderComponent(<LockedFeature feature="history" />);

    await pressButton('Unlock with Pro');

    expect(navigate).toHaveBeenCalledWith({ pathname: '/pro', params: { feature: 'history' } });
  });
});
