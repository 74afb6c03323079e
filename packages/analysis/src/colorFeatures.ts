import {
  BYTES_PER_PIXEL,
  computeLuma,
  getChannelOffsets,
  GREEN_OFFSET,
  type PixelImage,
} from './pixelImage';
import { computeMean } from './statistics';

const SAMPLES_PER_AXIS = 36;
const LUMA_BIN_COUNT = 4;
const CHROMA_BIN_COUNT = 9;
/** Half of the chroma bins cover magnitudes below this, where most photos have their colours. */
const CHROMA_SCALE = 30;
const HISTOGRAM_LENGTH = LUMA_BIN_COUNT * CHROMA_BIN_COUNT ** 2;
const LAYOUT_SIZE = 3;
const LAYOUT_WEIGHT = 0.4;
/** In luma levels. Keeps the sampling noise of an evenly lit image from being amplified. */
const MIN_LAYOUT_NORM = 30;

export const FEATURE_COUNT = HISTOGRAM_LENGTH + LAYOUT_SIZE ** 2;

interface OpponentColor {
  luma: number;
  redGreen: number;
  yellowBlue: number;
}

/** Samples a grid, in row order. Platform resamplers disagree too much at such a small size. */
function sampleColors(image: PixelImage): OpponentColor[] {
  const { width, height, data } = image;
  const { redOffset, blueOffset } = getChannelOffsets(image);
  const colors: OpponentColor[] = [];
  for (let row = 0; row < SAMPLES_PER_AXIS; row++) {
    const y = Math.floor(((row + 0.5) * height) / SAMPLES_PER_AXIS);
    for (let column = 0; column < SAMPLES_PER_AXIS; column++) {
      const x = Math.floor(((column + 0.5) * width) / SAMPLES_PER_AXIS);
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      const red = data[offset + redOffset]!;
      const green = data[offset + GREEN_OFFSET]!;
      const blue = data[offset + blueOffset]!;
      colors.push({
        luma: computeLuma(red, green, blue),
        redGreen: red - green,
        yellowBlue: (red + green) / 2 - blue,
      });
    }
  }
  return colors;
}

/** Returns a fractional bin index below the last bin. */
function computeChromaPosition(chroma: number): number {
  return ((1 + chroma / (Math.abs(chroma) + CHROMA_SCALE)) / 2) * (CHROMA_BIN_COUNT - 1);
}

/** Splits one count among the eight nearest bins, so that a small colour shift is a small change. */
function addToHistogram(histogram: number[], color: OpponentColor): void {
  const x = (color.luma / 256) * (LUMA_BIN_COUNT - 1);
  const y = computeChromaPosition(color.redGreen);
  const z = computeChromaPosition(color.yellowBlue);
  for (let xBin = Math.floor(x); xBin < x + 1; xBin++) {
    const xWeight = 1 - Math.abs(x - xBin);
    for (let yBin = Math.floor(y); yBin < y + 1; yBin++) {
      const xyWeight = xWeight * (1 - Math.abs(y - yBin));
      const startIndex = (xBin * CHROMA_BIN_COUNT + yBin) * CHROMA_BIN_COUNT;
      for (let zBin = Math.floor(z); zBin < z + 1; zBin++) {
        histogram[startIndex + zBin]! += xyWeight * (1 - Math.abs(z - zBin));
      }
    }
  }
}

/** Returns the square roots of the normalised histogram, a vector of unit length. */
function computeHistogramFeatures(colors: readonly OpponentColor[]): number[] {
  const histogram = new Array<number>(HISTOGRAM_LENGTH).fill(0);
  colors.forEach((color) => addToHistogram(histogram, color));
  return histogram.map((count) => Math.sqrt(count / colors.length));
}

/** Returns the centred luma grid, a vector whose length is at most `LAYOUT_WEIGHT`. */
function computeLayoutFeatures(colors: readonly OpponentColor[]): number[] {
  const cellSize = SAMPLES_PER_AXIS / LAYOUT_SIZE;
  const grid = new Array<number>(LAYOUT_SIZE ** 2).fill(0);
  colors.forEach(({ luma }, index) => {
    const row = Math.floor(index / SAMPLES_PER_AXIS / cellSize);
    const column = Math.floor((index % SAMPLES_PER_AXIS) / cellSize);
    grid[row * LAYOUT_SIZE + column]! += luma / cellSize ** 2;
  });
  const mean = computeMean(grid);
  const centered = grid.map((luma) => luma - mean);
  const norm = Math.max(MIN_LAYOUT_NORM, Math.hypot(...centered));
  return centered.map((luma) => (LAYOUT_WEIGHT * luma) / norm);
}

/** Describes the colours and the coarse layout, which change little between retakes. */
export function computeColorFeatures(image: PixelImage): number[] {
  const colors = sampleColors(image);
  return computeHistogramFeatures(colors).concat(computeLayoutFeatures(colors));
}
