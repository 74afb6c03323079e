import { BYTES_PER_PIXEL, GREEN_OFFSET, type PixelImage } from './pixelImage';
import { computeQuantile } from './statistics';

export const BLURRY_SCORE_THRESHOLD = 0.6;
const TILE_SIZE = 64;

export function isBlurry(blurScore: number): boolean {
  return blurScore >= BLURRY_SCORE_THRESHOLD;
}

export function computeBlurScore(image: PixelImage): number {
  const width = image.width >> 1;
  const height = image.height >> 1;
  const stride = image.width * BYTES_PER_PIXEL;
  const { data } = image;
  const plane = new Float32Array(width * height).map((_, index) => {
    const offset = Math.floor(index / width) * 2 * stride + (index % width) * 8 + GREEN_OFFSET;
    return (
      (data[offset]! + data[offset + 4]! + data[offset + stride]! + data[offset + stride + 4]!) / 4
    );
  });
  const sharpnesses = [1, width, width + 1, width - 1].map((step, direction) => {
    const ratios = [];
    for (let top = 1; top < height - 16; top += TILE_SIZE) {
      for (let left = 1; left < width - 16; left += TILE_SIZE) {
        let second = 0;
        let first = 0;
        for (let y = top; y < Math.min(top + TILE_SIZE, height - 1); y += 2) {
          for (let x = left; x < Math.min(left + TILE_SIZE, width - 1); x++) {
            const index = y * width + x;
            second += (plane[index - step]! + plane[index + step]! - 2 * plane[index]!) ** 2;
            first += (plane[index - step]! - plane[index + step]!) ** 2 + 50;
          }
        }
        ratios.push(second / first);
      }
    }
    return computeQuantile(ratios, 0.95) / (direction < 2 ? 1 : 1.5);
  });
  return 1 / (1 + (2 / 3) * (Math.min(...sharpnesses) / 0.41) ** 2);
}
