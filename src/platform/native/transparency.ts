import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';

import type { ImageSize } from '@/platform';

const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif|avif)$/i;
const BYTES_PER_PIXEL = 4;

/** Android's JPEG encoder drops the alpha channel, which makes transparent pixels black. */
export async function needsWhiteBackground(assetId: string): Promise<boolean> {
  return (
    Platform.OS === 'android' && ALPHA_FORMAT_PATTERN.test(await new Asset(assetId).getFilename())
  );
}

/** The `fill` parameter of `createBlankImage` needs Android 8, and the app supports Android 7. */
function createWhiteImage({ width, height }: ImageSize): Image {
  const { buffer } = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(255);
  return Images.loadFromRawPixelData({ buffer, width, height, pixelFormat: 'RGBA' });
}

/** `quality` is 0 to 1. Returns the URI of a file in the cache, which the caller must move. */
export async function saveJpegOnWhite(pngUri: string, quality: number): Promise<string> {
  const foreground = await Images.loadFromFileAsync(pngUri);
  const background = createWhiteImage(foreground);
  const composite = await background
    .renderIntoAsync(foreground, 0, 0, foreground.width, foreground.height)
    .finally(() => {
      foreground.dispose();
      background.dispose();
    });
  const path = await composite
    .saveToTemporaryFileAsync('jpg', Math.round(quality * 100))
    .finally(() => composite.dispose());
  return `file://${path}`;
}
