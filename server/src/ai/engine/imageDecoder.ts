import type { PixelSource } from '@shortroll/analysis';
import sharp from 'sharp';

/** Decodes once, to upright opaque sRGB of at most `maxLongEdge`. Rejects corrupt or truncated input. */
export async function decodeImage(
  encodedImage: Uint8Array,
  maxLongEdge: number,
): Promise<PixelSource> {
  const { data, info } = await sharp(encodedImage)
    .autoOrient()
    .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  return {
    width: info.width,
    height: info.height,
    readPixels: async ({ width, height }) => ({
      width,
      height,
      channelOrder: 'rgba',
      data: await sharp(data, { raw })
        .resize(width, height, { fit: 'fill' })
        .ensureAlpha()
        .raw()
        .toBuffer(),
    }),
  };
}
