import { computeBlurScore } from './blur';
import type { FrameMeasurements } from './measurements';
import { computePerceptualHash } from './perceptualHash';
import { readScaledPixels, type PixelSource } from './pixelImage';

/** The largest copy that the device pipeline reads, in pixels. */
export const ANALYSIS_LONG_EDGE = 1024;

export async function measureFrame(source: PixelSource): Promise<FrameMeasurements> {
  const image = await readScaledPixels(source, ANALYSIS_LONG_EDGE);
  return { blurScore: computeBlurScore(image), perceptualHash: computePerceptualHash(image) };
}
