import type { PixelImage } from '@shortroll/analysis';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Images, type RawPixelData } from 'react-native-nitro-image';

import type { ImageProcessor, ImageSize } from '@/platform';

import { deleteUri, moveFile } from './filePaths';
import { needsWhiteBackground, saveJpegOnWhite } from './transparency';

/** Compression artefacts would change the blur score. */
const ANALYSIS_JPEG_QUALITY = 1;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function loadUprightImage(assetId: string, maxLongEdge: number): Promise<ImageRef> {
  if (Platform.OS === 'ios') {
    // `Image.loadAsync` does not downsample a `ph://` asset, and writes it to the disk cache.
    return renderImage(ImageManipulator.manipulate(assetId));
  }
  const downsampledImage = await Image.loadAsync(assetId, {
    maxWidth: maxLongEdge,
    maxHeight: maxLongEdge,
  });
  try {
    return await renderImage(ImageManipulator.manipulate(downsampledImage));
  } finally {
    downsampledImage.release();
  }
}

/** Returns the URI of a file in the cache, which the caller must move or delete. */
async function saveTemporaryFile(
  image: ImageRef,
  { width, height }: ImageSize,
  options: SaveOptions,
): Promise<string> {
  const resizedImage = await renderImage(
    ImageManipulator.manipulate(image).resize({ width, height }),
  );
  try {
    const { uri } = await resizedImage.saveAsync(options);
    return uri;
  } finally {
    resizedImage.release();
  }
}

function saveTemporaryJpeg(image: ImageRef, size: ImageSize, quality: number): Promise<string> {
  return saveTemporaryFile(image, size, { format: SaveFormat.JPEG, compress: quality });
}

async function saveFlattenedJpeg(
  image: ImageRef,
  size: ImageSize,
  quality: number,
): Promise<string> {
  const pngUri = await saveTemporaryFile(image, size, { format: SaveFormat.PNG });
  return saveJpegOnWhite(pngUri, quality).finally(() => deleteUri(pngUri));
}

function convertToPixelImage({ buffer, width, height, pixelFormat }: RawPixelData): PixelImage {
  const data = new Uint8Array(buffer);
  switch (pixelFormat) {
    case 'RGBA':
      return { width, height, channelOrder: 'rgba', data };
    case 'BGRA':
      return { width, height, channelOrder: 'bgra', data };
    // A JPEG has no alpha, so a shift by one byte moves the unused channel to the end.
    case 'ARGB':
      return { width, height, channelOrder: 'rgba', data: data.copyWithin(0, 1) };
    case 'ABGR':
      return { width, height, channelOrder: 'bgra', data: data.copyWithin(0, 1) };
    default:
      throw new Error(`pixelFormat must be RGBA, BGRA, ARGB or ABGR, received ${pixelFormat}`);
  }
}

/** The manipulator exposes no pixels, so they are read back from its output file. */
async function readPixels(image: ImageRef, size: ImageSize): Promise<PixelImage> {
  const uri = await saveTemporaryJpeg(image, size, ANALYSIS_JPEG_QUALITY);
  try {
    const bitmap = await Images.loadFromFileAsync(uri);
    return convertToPixelImage(await bitmap.toRawPixelDataAsync().finally(() => bitmap.dispose()));
  } finally {
    // iOS decodes lazily, so the file must exist until the pixels have been read.
    deleteUri(uri);
  }
}

export function createImageProcessor(): ImageProcessor {
  return {
    async decodeAsset(assetId, maxLongEdge) {
      const image = await loadUprightImage(assetId, maxLongEdge);
      return {
        width: image.width,
        height: image.height,
        async saveJpeg(path, size, quality) {
          const saveImage = (await needsWhiteBackground(assetId))
            ? saveFlattenedJpeg
            : saveTemporaryJpeg;
          await moveFile(await saveImage(image, size, quality), path);
        },
        readPixels: (size) => readPixels(image, size),
        release: () => image.release(),
      };
    },
  };
}
