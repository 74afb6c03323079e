import { PREVIEW_JPEG_QUALITY, PREVIEW_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@shortroll/contract';
import sharp from 'sharp';

import { HttpError } from '../http/httpError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_OPTIONS = { quality: Math.round(PREVIEW_JPEG_QUALITY * 100) };

interface EncodedPreview {
  contents: Buffer;
  width: number;
  height: number;
}

function throwCorruptError(cause: unknown): never {
  throw new HttpError('preview_corrupt', 'The JPEG is truncated or corrupt', { cause });
}

/**
 * Validates an upload and encodes it again, upright, in sRGB and without metadata. The full decode
 * also rejects truncated files, whose header is valid.
 */
export async function encodePreview(upload: Buffer): Promise<EncodedPreview> {
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('preview_not_jpeg', 'The request body must be a JPEG');
  }
  // The size check below replaces sharp's pixel limit, which would report a corrupt file.
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptError);
  if (Math.max(width, height) > PREVIEW_LONG_EDGE) {
    const message = `The long edge must be at most ${PREVIEW_LONG_EDGE} px, received ${width}x${height}`;
    throw new HttpError('preview_too_large', message);
  }
  const { data, info } = await image
    .autoOrient()
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptError);
  return { contents: data, width: info.width, height: info.height };
}

export function encodeThumbnail(preview: Buffer): Promise<Buffer> {
  return sharp(preview)
    .resize(THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
