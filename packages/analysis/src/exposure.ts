import type { Exposure } from './measurements';
import {
  BYTES_PER_PIXEL,
  computeLuma,
  getChannelOffsets,
  GREEN_OFFSET,
  type PixelImage,
} from './pixelImage';
import { computeQuantile } from './statistics';

/** High enough that one candle or the moon counts as a highlight. */
const HIGHLIGHT_QUANTILE = 0.9998;
const MIN_HIGHLIGHT_LEVEL = 104;
const SHADOW_QUANTILE = 0.01;
const MAX_SHADOW_LUMA = 50;
const MIN_CLIPPED_LUMA = 242;

/**
 * Judges the ends of the tonal range, not its mean: a night scene still has highlights, and a
 * silhouette or a high-key photo still has shadows.
 */
export function classifyExposure(image: PixelImage): Exposure {
  const { data } = image;
  const { redOffset, blueOffset } = getChannelOffsets(image);
  const lumas: number[] = [];
  // Saturated stage lighting has a low luma, so highlights use the brightest channel.
  const peakLevels: number[] = [];
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const red = data[offset + redOffset]!;
    const green = data[offset + GREEN_OFFSET]!;
    const blue = data[offset + blueOffset]!;
    lumas.push(computeLuma(red, green, blue));
    peakLevels.push(Math.max(red, green, blue));
  }

  if (computeQuantile(peakLevels, HIGHLIGHT_QUANTILE) < MIN_HIGHLIGHT_LEVEL) {
    return 'underexposed';
  }
  const isMostlyClipped = computeQuantile(lumas, 0.5) >= MIN_CLIPPED_LUMA;
  const hasShadows = computeQuantile(lumas, SHADOW_QUANTILE) <= MAX_SHADOW_LUMA;
  return isMostlyClipped && !hasShadows ? 'overexposed' : 'normal';
}
