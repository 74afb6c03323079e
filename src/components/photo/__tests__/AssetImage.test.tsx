import { createTestAssets, type FakePhotoLibrary } from '@test/fakes/fakePhotoLibrary';
import { createTestServices, renderComponent } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AssetImage } from '../AssetImage';

async function renderImage(libraryState: Partial<FakePhotoLibrary>, isOnline = true) {
  const services = await createTestServices();
  services.platform.networkMonitor.setValue(isOnline);
  Object.assign(services.platform.photoLibrary, { assets: createTestAssets(1), ...libraryState });
  await renderComponent(<AssetImage assetId="asset-0" size="full" />, { services });
  return services.platform.photoLibrary;
}

function failImageLoad() {
  return act(async () =>
    fireEvent(screen.getByTestId('full-image'), 'error', { nativeEvent: { error: 'failed' } }),
  );
}

describe('AssetImage', () => {
  it.each<[string, Partial<FakePhotoLibrary>]>([
    ['Missing original', { assets: [] }],
    ['Still in iCloud', { cloudAssetIds: new Set(['asset-0']) }],
    ['Can’t open this photo', {}],
    ['No access to your photos', { assets: [], permission: 'denied' }],
    ['No access to this photo', { assets: [], permission: 'limited' }],
  ])('explains a failed load with "%s"', async (expectedTitle, libraryState) => {
    await renderImage(libraryState);

    await failImageLoad();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('reports a download from iCloud', async () => {
    await renderImage({ cloudAssetIds: new Set(['asset-0']) });

    expect(await screen.findByText('Downloading from iCloud…')).toBeOnTheScreen();
  });

  it.each([
    { isOnline: false, timeoutMs: 2000 },
    { isOnline: true, timeoutMs: 60_000 },
  ])(
    'ends a download without an event after $timeoutMs ms when isOnline is $isOnline',
    async ({ isOnline, timeoutMs }) => {
      await renderImage({ cloudAssetIds: new Set(['asset-0']) }, isOnline);
      await screen.findByText('Downloading from iCloud…');

      await act(() => jest.advanceTimersByTimeAsync(timeoutMs));

      expect(screen.getByText('Still in iCloud')).toBeOnTheScreen();
    },
  );

  it('opens the system settings when access is denied', async () => {
    const library = await renderImage({ permission: 'denied', openSystemSettings: jest.fn() });
    await failImageLoad();

    fireEvent.press(screen.getByRole('button', { name: 'Allow access' }));

    await waitFor(() => expect(library.openSystemSettings).toHaveBeenCalledTimes(1));
  });

  it('loads the image again when the library changes', async () => {
    const library = await renderImage({ assets: [] });
    await failImageLoad();

    act(() => library.notifyChange());

    expect(screen.getByTestId('full-image')).toBeOnTheScreen();
  });
});
