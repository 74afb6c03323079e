import { createTestAssets, type FakePhotoLibrary } from '@test/fakes/fakePhotoLibrary';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function renderNewProject(libraryOverrides: Partial<FakePhotoLibrary> = {}) {
  const services = await createTestServices();
  Object.assign(services.platform.photoLibrary, { assets: createTestAssets(3) }, libraryOverrides);
  return renderApp({ services, initialUrl: '/new-project' });
}

async function pressTile(filename: string) {
  fireEvent.press(await screen.findByLabelText(filename, { exact: false }));
}

describe('permission', () => {
  it('shows the library after the user grants access', async () => {
    await renderNewProject({ permission: 'undetermined' });

    await pressButton('Continue');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('opens Settings when access is denied', async () => {
    const openSystemSettings = jest.fn();
    await renderNewProject({ permission: 'denied', openSystemSettings });

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('checks again on return to the foreground', async () => {
    const { platform } = await renderNewProject({ permission: 'denied' });

    await act(async () => platform.foregroundMonitor.setValue(false));
    platform.photoLibrary.permission = 'granted';
    await act(async () => platform.foregroundMonitor.setValue(true));

    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('offers to allow more photos under limited access', async () => {
    const presentLimitedAccessPicker = jest.fn();
    await renderNewProject({ permission: 'limited', presentLimitedAccessPicker });

    await pressButton('Allow more photos');

    expect(presentLimitedAccessPicker).toHaveBeenCalledTimes(1);
  });
});

describe('library', () => {
  it('explains an empty library', async () => {
    await renderNewProject({ assets: [] });

    expect(await screen.findByText('No photos on this phone')).toBeOnTheScreen();
  });

  it('retries a failed first page', async () => {
    const listAssets = jest
      .fn()
      .mockRejectedValueOnce(new Error('Query failed'))
      .mockResolvedValue(createTestAssets(2));
    await renderNewProject({ listAssets });

    await pressButton('Try again');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });

  it('deselects a photo that is deleted from the library', async () => {
    const { platform } = await renderNewProject();
    await pressButton('Select all');

    platform.photoLibrary.assets.pop();
    await act(async () => platform.photoLibrary.notifyChange());

    expect(await screen.findByText('Start with 2 photos')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('stops Select all at 1,000 photos and says so', async () => {
    await renderNewProject({ assets: createTestAssets(1200) });

    await pressButton('Select all');

    expect(await screen.findByText('Start with 1,000 photos')).toBeOnTheScreen();
    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
  });

  it('deselects a selected day', async () => {
    await renderNewProject();
    await pressButton(/^Select day/);

    await pressButton(/^Deselect day/);

    expect(screen.getByRole('button', { name: 'Select photos to start' })).toBeDisabled();
  });

  it('restores a cleared selection with Undo', async () => {
    await renderNewProject();
    await pressButton('Select all');
    await pressButton('Deselect all');

    await pressButton('Undo');

    expect(screen.getByText('Start with 3 photos')).toBeOnTheScreen();
  });

  it('hides Search Photos without a system picker', async () => {
    await renderNewProject({ hasSystemPicker: false });

    expect(screen.queryByText('Search Photos')).toBeNull();
  });

  it('reports the picked photos that have no asset id', async () => {
    await renderNewProject({
      hasSystemPicker: true,
      presentSystemPicker: async () => ({ assets: [], unidentifiedCount: 2 }),
    });

    await pressButton('Search Photos');

    expect(await screen.findByText(/^2 photos couldn’t be added/)).toBeOnTheScreen();
  });
});

describe('title', () => {
  const albums = [{ id: 'album', title: 'Lisbon', assetIds: ['asset-0'] }];

  async function openAlbum() {
    await pressButton('Recents');
    fireEvent.press(await screen.findByRole('radio', { name: 'Lisbon' }));
    await screen.findByRole('checkbox');
  }

  it('suggests the date of the selection', async () => {
    await renderNewProject();

    await pressTile('IMG_0.jpg');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Jun 13/);
  });

  it('suggests the name of the album', async () => {
    await renderNewProject({ albums });

    await openAlbum();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });

  it('stops suggesting once the user has typed', async () => {
    await renderNewProject({ albums });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Our trip');

    await openAlbum();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Our trip');
  });

  it.each([
    ['This can’t be empty.', '   '],
    ['Use 60 characters or fewer.', 'x'.repeat(61)],
  ])('shows "%s" and keeps the text', async (expectedMessage, title) => {
    await renderNewProject();
    await pressTile('IMG_0.jpg');
    fireEvent.changeText(screen.getByLabelText('Title'), title);

    await pressButton('Start with 1 photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });
});

describe('leaving', () => {
  it('opens Review after it creates the project', async () => {
    const { getPathname } = await renderNewProject();
    await pressTile('IMG_0.jpg');

    await pressButton('Start with 1 photo');

    await waitFor(() => expect(getPathname()).toMatch(/^\/projects\/[\w-]+$/));
  });

  it('keeps the selection when the save fails', async () => {
    const { services } = await renderNewProject();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));
    await pressTile('IMG_0.jpg');

    await pressButton('Start with 1 photo');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start with 1 photo' })).toBeEnabled();
  });

  it.each([
    ['Keep choosing', '/new-project'],
    ['Discard', '/'],
  ])('asks before closing with a selection, and "%s" leads to %s', async (answer, expectedPath) => {
    const { getPathname } = await renderNewProject();
    await pressTile('IMG_0.jpg');
    await pressButton('Close');

    await pressButton(answer);

    expect(getPathname()).toBe(expectedPath);
  });
});
