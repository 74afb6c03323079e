import {
  BYTES_PER_PIXEL,
  computeLuma,
  getChannelOffsets,
  GREEN_OFFSET,
  type PixelImage,
} from './pixelImage';
import { computeMean } from './statistics';

const THUMBNAIL_SIZE = 32;
/** Each thumbnail pixel averages this many source pixels along each axis. */
const SAMPLES_PER_AXIS = 2;
const BINS_PER_CHANNEL = 6;
const LAYOUT_SIZE = 8;
const LAYOUT_WEIGHT = 0.4;
const HASH_BIT_COUNT = 64;
/** Changing the seed, or any constant above, makes stored hashes incomparable with new ones. */
const PROJECTION_SEED = 1;

interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Returns one row of ±1 weights for each hash bit, from the Park-Miller generator. */
function createProjections(): number[][] {
  const modulus = 2 ** 31 - 1;
  let state = PROJECTION_SEED;
  return Array.from({ length: HASH_BIT_COUNT }, () =>
    Array.from({ length: BINS_PER_CHANNEL ** 3 + LAYOUT_SIZE ** 2 }, () => {
      state = (state * 48271) % modulus;
      return state < modulus / 2 ? -1 : 1;
    }),
  );
}

const PROJECTIONS = createProjections();

function computeSampleOffsets(length: number, byteStride: number): number[] {
  const sampleCount = THUMBNAIL_SIZE * SAMPLES_PER_AXIS;
  return Array.from(
    { length: sampleCount },
    (_, index) => Math.floor(((index + 0.5) * length) / sampleCount) * byteStride,
  );
}

/** Samples the thumbnail here because platform resamplers disagree at such a large reduction. */
function createThumbnail(image: PixelImage): Color[] {
  const { data } = image;
  const { redOffset, blueOffset } = getChannelOffsets(image);
  const rowOffsets = computeSampleOffsets(image.height, image.width * BYTES_PER_PIXEL);
  const columnOffsets = computeSampleOffsets(image.width, BYTES_PER_PIXEL);
  const sampleCount = SAMPLES_PER_AXIS ** 2;
  const thumbnail: Color[] = [];
  for (let top = 0; top < rowOffsets.length; top += SAMPLES_PER_AXIS) {
    for (let left = 0; left < columnOffsets.length; left += SAMPLES_PER_AXIS) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = top; row < top + SAMPLES_PER_AXIS; row++) {
        for (let column = left; column < left + SAMPLES_PER_AXIS; column++) {
          const offset = rowOffsets[row]! + columnOffsets[column]!;
          red += data[offset + redOffset]!;
          green += data[offset + GREEN_OFFSET]!;
          blue += data[offset + blueOffset]!;
        }
      }
      thumbnail.push({
        red: red / sampleCount,
        green: green / sampleCount,
        blue: blue / sampleCount,
      });
    }
  }
  return thumbnail;
}

/** Splits one count among the eight nearest bins, so that a small colour shift is a small change. */
function addToHistogram(histogram: number[], color: Color): void {
  const binScale = (BINS_PER_CHANNEL - 1) / 256;
  const red = color.red * binScale;
  const green = color.green * binScale;
  const blue = color.blue * binScale;
  const redBin = Math.floor(red);
  const greenBin = Math.floor(green);
  const blueBin = Math.floor(blue);
  for (let redStep = 0; redStep < 2; redStep++) {
    const redWeight = redStep ? red - redBin : 1 - (red - redBin);
    for (let greenStep = 0; greenStep < 2; greenStep++) {
      const weight = redWeight * (greenStep ? green - greenBin : 1 - (green - greenBin));
      const index =
        ((redBin + redStep) * BINS_PER_CHANNEL + greenBin + greenStep) * BINS_PER_CHANNEL + blueBin;
      histogram[index]! += weight * (1 - (blue - blueBin));
      histogram[index + 1]! += weight * (blue - blueBin);
    }
  }
}

/** Returns the square roots of the normalised RGB histogram, a vector of unit length. */
function computeColorFeatures(thumbnail: readonly Color[]): number[] {
  const histogram = new Array<number>(BINS_PER_CHANNEL ** 3).fill(0);
  thumbnail.forEach((color) => addToHistogram(histogram, color));
  return histogram.map((count) => Math.sqrt(count / thumbnail.length));
}

/** Returns the centred luma grid, a vector of length `LAYOUT_WEIGHT` unless the image is flat. */
function computeLayoutFeatures(thumbnail: readonly Color[]): number[] {
  const cellSize = THUMBNAIL_SIZE / LAYOUT_SIZE;
  const grid = new Array<number>(LAYOUT_SIZE ** 2).fill(0);
  thumbnail.forEach(({ red, green, blue }, index) => {
    const row = Math.floor(index / THUMBNAIL_SIZE / cellSize);
    const column = Math.floor((index % THUMBNAIL_SIZE) / cellSize);
    grid[row * LAYOUT_SIZE + column]! += computeLuma(red, green, blue);
  });
  const mean = computeMean(grid);
  const centered = grid.map((luma) => luma - mean);
  const norm = Math.max(1, Math.hypot(...centered));
  return centered.map((luma) => (LAYOUT_WEIGHT * luma) / norm);
}

function computeDotProduct(a: readonly number[], b: readonly number[]): number {
  const { length } = a;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += a[index]! * b[index]!;
  }
  return sum;
}

/**
 * Returns a 64-bit SimHash of colour and layout as 16 hexadecimal digits. The Hamming distance of
 * two hashes estimates the angle between the feature vectors, which stays small when the camera or
 * the subject moves between retakes.
 */
export function computePerceptualHash(image: PixelImage): string {
  const thumbnail = createThumbnail(image);
  const features = computeColorFeatures(thumbnail).concat(computeLayoutFeatures(thumbnail));
  const bits = PROJECTIONS.map((projection) => Number(computeDotProduct(projection, features) > 0));
  return bits.join('').replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16));
}
