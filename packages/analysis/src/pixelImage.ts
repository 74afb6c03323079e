export interface PixelSize {
  width: number;
  height: number;
}

/** Upright 8-bit pixels, four bytes each, in rows without padding. */
export interface PixelImage extends PixelSize {
  channelOrder: 'rgba' | 'bgra';
  data: Uint8Array;
}

/** A decoded photo that the platform resamples on request. */
export interface PixelSource extends Readonly<PixelSize> {
  readPixels(size: PixelSize): Promise<PixelImage>;
}

export const BYTES_PER_PIXEL = 4;
export const GREEN_OFFSET = 1;

export function getChannelOffsets(image: PixelImage): { redOffset: number; blueOffset: number } {
  return image.channelOrder === 'rgba'
    ? { redOffset: 0, blueOffset: 2 }
    : { redOffset: 2, blueOffset: 0 };
}

/** Rec. 601 luma, in the range of its arguments. */
export function computeLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Reads `source` with its aspect ratio and a long edge of at most `maxLongEdge`. */
export function readScaledPixels(source: PixelSource, maxLongEdge: number): Promise<PixelImage> {
  const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
  return source.readPixels({
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  });
}
