import { BYTES_PER_PIXEL, GREEN_OFFSET, type PixelImage, type PixelSize } from './pixelImage';

const TILE_SIZE = 96;
/** Odd, so that the samples do not align with the 8×8 blocks of a JPEG. */
const SAMPLE_STEP = 7;
const NEIGHBOR_DISTANCE = 2;

export interface ImageTile extends PixelSize {
  left: number;
  top: number;
}

/** Splits `image` into equal tiles of about `TILE_SIZE`. */
function createTiles(image: PixelSize): ImageTile[] {
  const columnCount = Math.max(1, Math.round(image.width / TILE_SIZE));
  const rowCount = Math.max(1, Math.round(image.height / TILE_SIZE));
  const width = Math.floor(image.width / columnCount);
  const height = Math.floor(image.height / rowCount);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    left: (index % columnCount) * width,
    top: Math.floor(index / columnCount) * height,
    width,
    height,
  }));
}

/** Sums the squared Laplacian of the green channel over a sparse grid. */
function estimateDetail({ data, width }: PixelImage, tile: ImageTile): number {
  const rowStride = width * BYTES_PER_PIXEL;
  const sampleStride = SAMPLE_STEP * BYTES_PER_PIXEL;
  const horizontal = NEIGHBOR_DISTANCE * BYTES_PER_PIXEL;
  const vertical = NEIGHBOR_DISTANCE * rowStride;
  let energy = 0;
  for (let row = NEIGHBOR_DISTANCE; row < tile.height - NEIGHBOR_DISTANCE; row += SAMPLE_STEP) {
    const rowOffset = (tile.top + row) * rowStride + tile.left * BYTES_PER_PIXEL + GREEN_OFFSET;
    const endOffset = rowOffset + tile.width * BYTES_PER_PIXEL - horizontal;
    for (let offset = rowOffset + horizontal; offset < endOffset; offset += sampleStride) {
      const horizontalSum = data[offset - horizontal]! + data[offset + horizontal]!;
      const verticalSum = data[offset - vertical]! + data[offset + vertical]!;
      const laplacian = horizontalSum + verticalSum - 4 * data[offset]!;
      energy += laplacian * laplacian;
    }
  }
  return energy;
}

/** Returns the `tileCount` tiles with the most fine detail, reading a tenth of the pixels. */
export function findDetailedTiles(image: PixelImage, tileCount: number): ImageTile[] {
  return createTiles(image)
    .map((tile) => ({ tile, detail: estimateDetail(image, tile) }))
    .sort((a, b) => b.detail - a.detail)
    .slice(0, tileCount)
    .map(({ tile }) => tile);
}
