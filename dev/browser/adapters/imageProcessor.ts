import type { DecodedImage, ImageProcessor, ImageSize, PhotoLibrary } from '@/platform';

import type { SettingsStore } from '../settingsStore';
import { fetchResponse } from './fetchResponse';
import type { BrowserFileStore } from './fileStore';
import { simulateDelay } from './simulateDelay';

function drawBitmap(
  bitmap: ImageBitmap,
  { width, height }: ImageSize,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`Cannot create a ${width}×${height} canvas`);
  }
  // JPEG has no alpha channel, and the encoder would make transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}

function createDecodedImage(bitmap: ImageBitmap, fileStore: BrowserFileStore): DecodedImage {
  return {
    width: bitmap.width,
    height: bitmap.height,
    async saveJpeg(path, size, quality) {
      const { canvas } = drawBitmap(bitmap, size);
      await fileStore.writeFile(path, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
    async readPixels(size) {
      const { width, height, data } = drawBitmap(bitmap, size).getImageData(
        0,
        0,
        size.width,
        size.height,
      );
      return { width, height, channelOrder: 'rgba', data: new Uint8Array(data.buffer) };
    },
    release: () => bitmap.close(),
  };
}

export function createBrowserImageProcessor(
  settingsStore: SettingsStore,
  photoLibrary: PhotoLibrary,
  fileStore: BrowserFileStore,
): ImageProcessor {
  return {
    async decodeAsset(assetId) {
      await simulateDelay(settingsStore.getSettings().decodeDelayMs);
      const response = await fetchResponse(await photoLibrary.getOriginalUri(assetId));
      // createImageBitmap applies the EXIF orientation.
      return createDecodedImage(await createImageBitmap(await response.blob()), fileStore);
    },
  };
}
