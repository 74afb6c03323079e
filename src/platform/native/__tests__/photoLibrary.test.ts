import { createPhotoLibrary } from '../photoLibrary';
import { query, storedAssets } from './support/fakeExpoMediaLibrary';
import { describeOnPlatform } from './support/platformTests';

jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));
jest.mock('expo-media-library/legacy', () => ({}));

const FIRST_PAGE = { offset: 0, limit: 100 };
const library = createPhotoLibrary();

beforeEach(() => {
  jest.clearAllMocks();
  storedAssets.clear();
});

it('queries one page of images', async () => {
  await library.listAssets({ offset: 200, limit: 100 });

  expect(query.eq).toHaveBeenCalledWith('mediaType', 'image');
  expect(query.offset).toHaveBeenCalledWith(200);
  expect(query.limit).toHaveBeenCalledWith(100);
});

it('sorts by capture time, then by modification time, newest first', async () => {
  await library.listAssets(FIRST_PAGE);

  expect(query.orderBy.mock.calls.flat()).toEqual([
    { key: 'creationTime', ascending: false },
    { key: 'modificationTime', ascending: false },
  ]);
});

it('filters by a half-open range of capture times', async () => {
  await library.listAssets({ ...FIRST_PAGE, takenFrom: 0, takenBefore: 5000 });

  expect(query.gte).toHaveBeenCalledWith('creationTime', 0);
  expect(query.lt).toHaveBeenCalledWith('creationTime', 5000);
});

it('filters by album', async () => {
  await library.listAssets({ ...FIRST_PAGE, albumId: '7' });

  expect(query.album).toHaveBeenCalledWith({ id: '7' });
});

it('maps metadata to a library asset', async () => {
  query.exeForMetadata.mockResolvedValueOnce([
    { id: 'asset', filename: 'IMG_1.HEIC', creationTime: 1000, width: 40, height: 30 },
  ]);

  expect(await library.listAssets(FIRST_PAGE)).toEqual([
    { id: 'asset', filename: 'IMG_1.HEIC', takenAt: 1000, width: 40, height: 30 },
  ]);
});

it('lists an asset whose metadata is null', async () => {
  query.exeForMetadata.mockResolvedValueOnce([
    { id: 'asset', filename: null, creationTime: null, width: null, height: null },
  ]);

  expect(await library.listAssets(FIRST_PAGE)).toEqual([
    { id: 'asset', filename: 'photo.jpg', takenAt: null, width: 0, height: 0 },
  ]);
});

it('reports a stored asset as local', async () => {
  storedAssets.set('asset', {});

  expect(await library.getAvailability('asset')).toBe('local');
});

it('reports an asset whose getters throw as missing', async () => {
  expect(await library.getAvailability('deleted-asset')).toBe('missing');
});

describeOnPlatform('ios', () => {
  it('reports an iCloud original without downloading it', async () => {
    storedAssets.set('asset', { isInCloud: true });

    expect(await library.getAvailability('asset')).toBe('in_cloud');
  });

  it('offers the system picker', () => {
    expect(library.hasSystemPicker).toBe(true);
  });
});

describeOnPlatform('android', () => {
  it('does not offer the system picker', () => {
    expect(library.hasSystemPicker).toBe(false);
  });
});
