export const BLURRY_SCORE_THRESHOLD = 0.6;

export function isBlurry(blurScore: number): boolean {
  return blurScore >= BLURRY_SCORE_THRESHOLD;
}
