import type { PixelImage } from './pixelImage';
import { computeSharpness } from './sharpness';

export const BLURRY_SCORE_THRESHOLD = 0.6;

const FRAME_NOISE_FLOOR = 100;
const MAX_BLURRY_FRAME_SHARPNESS = 0.41;

export function isBlurry(blurScore: number): boolean {
  return blurScore >= BLURRY_SCORE_THRESHOLD;
}

/** Decreases monotonically from 1 toward 0, and maps `maxBlurrySharpness` to the threshold. */
export function convertToBlurScore(sharpness: number, maxBlurrySharpness: number): number {
  const sharpOddsAtThreshold = 1 / BLURRY_SCORE_THRESHOLD - 1;
  return 1 / (1 + sharpOddsAtThreshold * (sharpness / maxBlurrySharpness) ** 2);
}

/** Calibrated for an `image` with a long edge of 1024 px, which is measured at 512 px. */
export function computeBlurScore(image: PixelImage): number {
  return convertToBlurScore(computeSharpness(image, FRAME_NOISE_FLOOR), MAX_BLURRY_FRAME_SHARPNESS);
}
