import {
  BYTES_PER_PIXEL,
  readScaledPixels,
  type PixelImage,
  type PixelSource,
} from '../pixelImage';
import { interpolateValues } from '../statistics';
import { scaleRegion, type SquareRegion } from './detectedFace';

const PADDING_VALUE = 128;

/** Resamples `region`, given in pixels of the source, to a level square of `outputSize` pixels. */
export type RegionCropper = (region: SquareRegion, outputSize: number) => Promise<PixelImage>;

/** Interpolates bilinearly. Pixels outside `image` are mid-gray. */
function sampleRegion(image: PixelImage, region: SquareRegion, outputSize: number): PixelImage {
  const { width, height, data, channelOrder } = image;
  const rowStride = width * BYTES_PER_PIXEL;
  const stepCosine = (Math.cos(region.rotation) * region.size) / outputSize;
  const stepSine = (Math.sin(region.rotation) * region.size) / outputSize;
  const outputCenter = (outputSize - 1) / 2;
  const output = new Uint8Array(outputSize ** 2 * BYTES_PER_PIXEL).fill(PADDING_VALUE);

  for (let pixelIndex = 0; pixelIndex < outputSize ** 2; pixelIndex++) {
    const column = (pixelIndex % outputSize) - outputCenter;
    const row = Math.floor(pixelIndex / outputSize) - outputCenter;
    const x = region.centerX - 0.5 + column * stepCosine - row * stepSine;
    const y = region.centerY - 0.5 + column * stepSine + row * stepCosine;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
      continue;
    }
    const rightWeight = x - Math.floor(x);
    const lowerWeight = y - Math.floor(y);
    for (let channel = 0; channel < BYTES_PER_PIXEL; channel++) {
      const upperOffset = Math.floor(y) * rowStride + Math.floor(x) * BYTES_PER_PIXEL + channel;
      const lowerOffset = upperOffset + rowStride;
      const upper = interpolateValues(
        data[upperOffset]!,
        data[upperOffset + BYTES_PER_PIXEL]!,
        rightWeight,
      );
      const lower = interpolateValues(
        data[lowerOffset]!,
        data[lowerOffset + BYTES_PER_PIXEL]!,
        rightWeight,
      );
      output[pixelIndex * BYTES_PER_PIXEL + channel] = Math.round(
        interpolateValues(upper, lower, lowerWeight),
      );
    }
  }
  return { width: outputSize, height: outputSize, channelOrder, data: output };
}

/**
 * Bilinear sampling aliases beyond a 2× reduction, so each crop comes from the smallest
 * power-of-two reduction of `source` that still has its resolution.
 */
export function createRegionCropper(source: PixelSource): RegionCropper {
  const levelsByOctave = new Map<number, PixelImage>();
  const longEdge = Math.max(source.width, source.height);

  return async (region, outputSize) => {
    const octave = Math.max(0, Math.floor(Math.log2(region.size / outputSize)));
    const level =
      levelsByOctave.get(octave) ?? (await readScaledPixels(source, longEdge / 2 ** octave));
    levelsByOctave.set(octave, level);
    return sampleRegion(level, scaleRegion(region, level.width / source.width), outputSize);
  };
}
