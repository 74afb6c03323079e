import { addAssetsToAlbumAsync, createAlbumAsync } from 'expo-media-library/legacy';

import { addAssetsToAlbum, createAlbum, listAlbums } from '../photoAlbums';
import { getPermissionsAsync } from './support/fakeExpoMediaLibrary';
import { describeOnPlatform } from './support/platformTests';

jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));
jest.mock('expo-media-library/legacy', () => ({
  addAssetsToAlbumAsync: jest.fn(),
  createAlbumAsync: jest.fn(async (title) => ({ id: '7', title })),
  getAlbumsAsync: async () => [{ id: '7', title: 'Camera', assetCount: 3 }],
}));

const ANDROID_ASSET_ID = 'content://media/external/images/media/42';
const IOS_ASSET_ID = 'ph://A1B2/L0/001';

function grantAccess(accessPrivileges: 'all' | 'limited') {
  getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges });
}

beforeEach(() => {
  jest.clearAllMocks();
  grantAccess('all');
});

it('lists albums by id and title', async () => {
  expect(await listAlbums()).toEqual([{ id: '7', title: 'Camera' }]);
});

describe.each([
  [IOS_ASSET_ID, 'A1B2/L0/001'],
  [ANDROID_ASSET_ID, '42'],
])('with asset %s', (assetId, legacyId) => {
  it('creates an album without moving the original', async () => {
    await createAlbum('Wedding', assetId);

    expect(createAlbumAsync).toHaveBeenCalledWith('Wedding', legacyId, true);
  });

  it('adds to an album without moving the original', async () => {
    await addAssetsToAlbum('7', [assetId]);

    expect(addAssetsToAlbumAsync).toHaveBeenCalledWith([legacyId], '7', true);
  });
});

it('makes no native call for an empty asset list', async () => {
  await addAssetsToAlbum('7', []);

  expect(addAssetsToAlbumAsync).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
  it('lists no albums under limited access', async () => {
    grantAccess('limited');

    expect(await listAlbums()).toEqual([]);
  });

  it('keeps the title unchanged', async () => {
    expect((await createAlbum('13/6: Party?', IOS_ASSET_ID)).title).toBe('13/6: Party?');
  });
});

describeOnPlatform('android', () => {
  it('lists albums under limited access', async () => {
    grantAccess('limited');

    expect(await listAlbums()).toHaveLength(1);
  });

  it.each([
    ["Mia's 결혼식 🎉", "Mia's 결혼식 🎉"],
    ['13/6: Party?', '13_6_ Party_'],
    ['../Trip', '_._Trip'],
  ])('stores the title %s as the directory %s', async (title, expectedName) => {
    expect((await createAlbum(title, ANDROID_ASSET_ID)).title).toBe(expectedName);
  });

  it('shortens a title that exceeds the limit of a directory name', async () => {
    expect((await createAlbum('🎉'.repeat(70), ANDROID_ASSET_ID)).title).toBe('🎉'.repeat(60));
  });
});
