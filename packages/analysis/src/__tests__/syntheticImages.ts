import fc from 'fast-check';

import type { PixelImage } from '../pixelImage';

export type Color = readonly [red: number, green: number, blue: number];

export const PROPERTY_OPTIONS = { seed: 20_260_620 };

export function createImage(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Color | number,
): PixelImage {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    data.set(typeof color === 'number' ? [color, color, color] : color, index * 4);
  }
  return { width, height, channelOrder: 'rgba', data };
}

export function convertToBgra(image: PixelImage): PixelImage {
  const sourceOffsets = [2, 0, -2, 0];
  const data = image.data.map((_, index) => image.data[index + sourceOffsets[index % 4]!]!);
  return { ...image, channelOrder: 'bgra', data };
}

/** Random pixels, from 1×1 to 24×24. */
export const imageArbitrary: fc.Arbitrary<PixelImage> = fc
  .tuple(fc.integer({ min: 1, max: 24 }), fc.integer({ min: 1, max: 24 }))
  .chain(([width, height]) =>
    fc
      .uint8Array({ minLength: width * height * 4, maxLength: width * height * 4 })
      .map((data) => ({ width, height, channelOrder: 'rgba', data })),
  );
