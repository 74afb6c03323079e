import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';

import { createImageProcessor } from '../imageProcessor';
import { files, resetFileSystem } from './support/fakeExpoFileSystem';
import { storedAssets } from './support/fakeExpoMediaLibrary';
import { describeOnPlatform } from './support/platformTests';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), loadFromRawPixelData: jest.fn() },
}));

const TEMPORARY_URI = 'file:///app/Caches/ImageManipulator/output.jpg';
const PREVIEW_SIZE = { width: 1200, height: 1600 };
const ONE_PIXEL = { width: 1, height: 1 };

const unreleasedObjects = new Set<object>();
const saveImage = jest.fn();
const readRawPixels = jest.fn();

function createNativeObject<Members extends object>(members: Members) {
  const releaseObject = () => unreleasedObjects.delete(members);
  unreleasedObjects.add(members);
  return Object.assign(members, { release: releaseObject, dispose: releaseObject });
}

function createManipulatorContext() {
  let size = { width: 3000, height: 4000 };
  return createNativeObject({
    resize(newSize: typeof size) {
      size = newSize;
      return this;
    },
    renderAsync: async () =>
      createNativeObject({ ...size, saveAsync: (options: object) => saveImage(size, options) }),
  });
}

function setRawPixel(pixelFormat: string, bytes: number[]) {
  readRawPixels.mockImplementation(async () => {
    if (!files.has(TEMPORARY_URI)) {
      throw new Error('The file was deleted before it was decoded');
    }
    return { ...ONE_PIXEL, pixelFormat, buffer: Uint8Array.from(bytes).buffer };
  });
}

function decodeTestAsset() {
  return createImageProcessor().decodeAsset('asset-uri', 1600);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  unreleasedObjects.clear();
  storedAssets.set('asset-uri', { filename: 'IMG_1.jpg' });
  (Image.loadAsync as jest.Mock).mockImplementation(async () => createNativeObject({}));
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createManipulatorContext);
  (Images.loadFromFileAsync as jest.Mock).mockImplementation(async () =>
    createNativeObject({ toRawPixelDataAsync: readRawPixels }),
  );
  saveImage.mockImplementation(async () => {
    files.set(TEMPORARY_URI, Uint8Array.of(1));
    return { uri: TEMPORARY_URI };
  });
  setRawPixel('RGBA', [1, 2, 3, 255]);
});

describeOnPlatform('ios', () => {
  it('decodes without the loader that fills the disk cache', async () => {
    await decodeTestAsset();

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('asset-uri');
    expect(Image.loadAsync).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it('downsamples while decoding', async () => {
    await decodeTestAsset();

    expect(Image.loadAsync).toHaveBeenCalledWith('asset-uri', { maxWidth: 1600, maxHeight: 1600 });
  });

  it('draws a PNG on white before it encodes the JPEG', async () => {
    storedAssets.set('asset-uri', { filename: 'sticker.PNG' });
    files.set('file:///app/Caches/composite.jpg', Uint8Array.of(2));
    const saveToTemporaryFileAsync = jest.fn().mockResolvedValue('/app/Caches/composite.jpg');
    const renderIntoAsync = async () => createNativeObject({ saveToTemporaryFileAsync });
    const loadBackground = Images.loadFromRawPixelData as jest.Mock;
    loadBackground.mockReturnValue(createNativeObject({ renderIntoAsync }));
    (Images.loadFromFileAsync as jest.Mock).mockResolvedValue(createNativeObject({ ...ONE_PIXEL }));
    const image = await decodeTestAsset();

    await image.saveJpeg('cache/1.jpg', ONE_PIXEL, 0.7);

    expect([...new Uint8Array(loadBackground.mock.lastCall[0].buffer)]).toEqual([
      255, 255, 255, 255,
    ]);
    expect(saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 70);
    expect([...files]).toEqual([['file:///app/Caches/1.jpg', Uint8Array.of(2)]]);
  });
});

it('reports the decoded dimensions even when they exceed maxLongEdge', async () => {
  expect(await decodeTestAsset()).toMatchObject({ width: 3000, height: 4000 });
});

it('encodes a JPEG with the requested size and quality', async () => {
  const image = await decodeTestAsset();

  await image.saveJpeg('cache/previews/1.jpg', PREVIEW_SIZE, 0.7);

  expect(saveImage).toHaveBeenCalledWith(PREVIEW_SIZE, { format: 'jpeg', compress: 0.7 });
});

it('moves the JPEG over an existing file', async () => {
  files.set('file:///app/Caches/previews/1.jpg', Uint8Array.of(9));
  const image = await decodeTestAsset();

  await image.saveJpeg('cache/previews/1.jpg', PREVIEW_SIZE, 0.7);

  expect([...files]).toEqual([['file:///app/Caches/previews/1.jpg', Uint8Array.of(1)]]);
});

it.each([
  ['RGBA', 'rgba', [1, 2, 3, 255]],
  ['BGRA', 'bgra', [1, 2, 3, 255]],
  ['ARGB', 'rgba', [255, 1, 2, 3]],
  ['ABGR', 'bgra', [255, 1, 2, 3]],
])('returns %s pixels as %s', async (pixelFormat, expectedOrder, bytes) => {
  setRawPixel(pixelFormat, bytes);
  const image = await decodeTestAsset();

  const { channelOrder, data } = await image.readPixels(ONE_PIXEL);

  expect([channelOrder, ...data.slice(0, 3)]).toEqual([expectedOrder, 1, 2, 3]);
});

it('rejects an unknown pixel format', async () => {
  setRawPixel('unknown', [0, 0, 0, 0]);
  const image = await decodeTestAsset();

  await expect(image.readPixels(ONE_PIXEL)).rejects.toThrow('received unknown');
});

it('deletes the temporary file after reading pixels', async () => {
  const image = await decodeTestAsset();

  await image.readPixels(ONE_PIXEL);

  expect(files.size).toBe(0);
});

it('releases every native object', async () => {
  const image = await decodeTestAsset();
  await image.readPixels(ONE_PIXEL);

  image.release();

  expect(unreleasedObjects.size).toBe(0);
});

it('releases every native object after a failed save', async () => {
  saveImage.mockRejectedValue(new Error('No space left on device'));
  const image = await decodeTestAsset();
  await expect(image.saveJpeg('cache/1.jpg', PREVIEW_SIZE, 0.7)).rejects.toThrow('No space');

  image.release();

  expect(unreleasedObjects.size).toBe(0);
});
