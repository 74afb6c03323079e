import { findDetailedTiles, type ImageTile } from './detailedTiles';
import { BYTES_PER_PIXEL, GREEN_OFFSET, type PixelImage, type PixelSize } from './pixelImage';
import { computeMean } from './statistics';

const CANDIDATE_TILE_COUNT = 16;
/** Only the sharpest tiles count, so that a sharp subject outweighs bokeh, fog or sky. */
const SHARPEST_TILE_COUNT = 4;
/** Alternate rows and columns are as accurate as all of them. */
const SAMPLE_STEP = 2;
/** Diagonal neighbours are further apart, which raises their ratio by about this factor. */
const DIAGONAL_GAIN = 1.5;
const PIXELS_PER_SUM = 4;

interface HalvedTile extends PixelSize {
  /** The sum of the green channel over each 2×2 block. */
  sums: Uint16Array;
}

/** Halving here, with a box filter, hides most of the difference between platform resamplers. */
function halveTile(image: PixelImage, tile: ImageTile): HalvedTile {
  const { data } = image;
  const width = Math.floor(tile.width / 2);
  const height = Math.floor(tile.height / 2);
  const pixelStride = BYTES_PER_PIXEL;
  const blockStride = 2 * pixelStride;
  const rowStride = image.width * pixelStride;
  const sums = new Uint16Array(width * height);
  let index = 0;
  for (let row = 0; row < height; row++) {
    const startOffset = (tile.top + 2 * row) * rowStride + tile.left * pixelStride + GREEN_OFFSET;
    const endOffset = startOffset + width * blockStride;
    for (let upper = startOffset; upper < endOffset; upper += blockStride) {
      const lower = upper + rowStride;
      sums[index++] =
        data[upper]! + data[upper + pixelStride]! + data[lower]! + data[lower + pixelStride]!;
    }
  }
  return { width, height, sums };
}

/** Divides the energy of the directional Laplacian by that of the gradient, to cancel contrast. */
function computeTileSharpness(
  tile: HalvedTile,
  neighborOffset: number,
  noiseFloor: number,
): number {
  const { width, height, sums } = tile;
  let laplacianEnergy = 0;
  let gradientEnergy = 0;
  let sampleCount = 0;
  for (let row = 1; row < height - 1; row += SAMPLE_STEP) {
    const endIndex = (row + 1) * width - 1;
    for (let index = row * width + 1; index < endIndex; index += SAMPLE_STEP) {
      const previous = sums[index - neighborOffset]!;
      const next = sums[index + neighborOffset]!;
      const laplacian = previous + next - 2 * sums[index]!;
      const gradient = next - previous;
      laplacianEnergy += laplacian * laplacian;
      gradientEnergy += gradient * gradient;
      sampleCount++;
    }
  }
  const noiseEnergy = sampleCount * noiseFloor * PIXELS_PER_SUM ** 2;
  return sampleCount === 0 ? 0 : laplacianEnergy / (gradientEnergy + noiseEnergy);
}

/**
 * Returns the normalised variance of the Laplacian of a half-size copy of `image`, in the weakest
 * of four directions, because motion blur leaves the edges along the motion sharp. `noiseFloor` is
 * a positive squared 8-bit gradient; weaker detail is discounted as sensor noise.
 */
export function computeSharpness(image: PixelImage, noiseFloor: number): number {
  const tiles = findDetailedTiles(image, CANDIDATE_TILE_COUNT).map((tile) =>
    halveTile(image, tile),
  );
  const measureDirection = (columnStep: number, rowStep: number): number => {
    const values = tiles.map((tile) =>
      computeTileSharpness(tile, rowStep * tile.width + columnStep, noiseFloor),
    );
    return computeMean(values.sort((a, b) => b - a).slice(0, SHARPEST_TILE_COUNT));
  };
  return Math.min(
    measureDirection(1, 0),
    measureDirection(0, 1),
    measureDirection(1, 1) / DIAGONAL_GAIN,
    measureDirection(-1, 1) / DIAGONAL_GAIN,
  );
}
