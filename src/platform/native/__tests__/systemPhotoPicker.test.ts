import { launchImageLibraryAsync } from 'expo-image-picker';

import { presentSystemPicker } from '../systemPhotoPicker';
import { files, resetFileSystem } from './support/fakeExpoFileSystem';
import { storedAssets } from './support/fakeExpoMediaLibrary';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function setPickedPhoto(assetId: string | null) {
  const uri = 'file:///app/Caches/ImagePicker/copy.heic';
  files.set(uri, Uint8Array.of(1));
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ assetId, uri, width: 40, height: 30 }] });
}

beforeEach(() => {
  resetFileSystem();
  storedAssets.set('ph://A1/L0/001', { filename: 'IMG_1.HEIC', creationTime: 1000 });
});

it('returns a picked photo under the id that the library grid uses', async () => {
  setPickedPhoto('A1/L0/001');

  expect(await presentSystemPicker(10)).toEqual({
    assets: [
      { id: 'ph://A1/L0/001', filename: 'IMG_1.HEIC', takenAt: 1000, width: 40, height: 30 },
    ],
    unidentifiedCount: 0,
  });
});

it('deletes the cached copy', async () => {
  setPickedPhoto('A1/L0/001');

  await presentSystemPicker(10);

  expect(files.size).toBe(0);
});

it('counts a photo without an asset id as unidentified', async () => {
  setPickedPhoto(null);

  expect(await presentSystemPicker(10)).toEqual({ assets: [], unidentifiedCount: 1 });
});

it('counts a photo outside the limited selection as unidentified', async () => {
  setPickedPhoto('B2/L0/001');

  expect(await presentSystemPicker(10)).toEqual({ assets: [], unidentifiedCount: 1 });
});

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await presentSystemPicker(10)).toEqual({ assets: [], unidentifiedCount: 0 });
});
