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
const MIN_HIGHLIGHT_LEVEL = 112;
const SHADOW_QUANTILE = 0.01;
const MAX_SHADOW_LUMA = 50;
const MIN_WHITE_LEVEL = 242;
const MIN_CLIPPED_LEVEL = 252;
/** A darker pixel with a clipped channel is a saturated colour. */
const MIN_CLIPPED_LUMA = 200;
/** A smaller difference from the previous pixel means a flat fill, as in a screenshot. */
const MIN_TEXTURE_LUMA_STEP = 1;
const MIN_CLIPPED_SUBJECT_FRACTION = 0.15;

interface PixelTone {
  luma: number;
  minLevel: number;
  maxLevel: number;
}

function listPixelTones(image: PixelImage): PixelTone[] {
  const { data } = image;
  const { redOffset, blueOffset } = getChannelOffsets(image);
  const tones: PixelTone[] = [];
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const red = data[offset + redOffset]!;
    const green = data[offset + GREEN_OFFSET]!;
    const blue = data[offset + blueOffset]!;
    tones.push({
      luma: computeLuma(red, green, blue),
      minLevel: Math.min(red, green, blue),
      maxLevel: Math.max(red, green, blue),
    });
  }
  return tones;
}

/** The subject is every pixel that is not white. */
function hasClippedSubject(tones: readonly PixelTone[]): boolean {
  const subjectTones = tones.filter(({ minLevel }) => minLevel < MIN_WHITE_LEVEL);
  const clippedTones = subjectTones.filter(({ luma, maxLevel }, index) => {
    const lumaStep = Math.abs(luma - (subjectTones[index - 1]?.luma ?? luma));
    const isClipped = maxLevel >= MIN_CLIPPED_LEVEL && luma >= MIN_CLIPPED_LUMA;
    return isClipped && lumaStep >= MIN_TEXTURE_LUMA_STEP;
  });
  return clippedTones.length >= MIN_CLIPPED_SUBJECT_FRACTION * subjectTones.length;
}

/**
 * Judges the ends of the tonal range, not its mean: a night scene still has highlights, a
 * silhouette still has shadows, and a high-key photo clips its background but not its subject.
 */
export function classifyExposure(image: PixelImage): Exposure {
  const tones = listPixelTones(image);
  // Saturated stage lighting has a low luma, so highlights use the brightest channel.
  const maxLevels = tones.map(({ maxLevel }) => maxLevel);
  if (computeQuantile(maxLevels, HIGHLIGHT_QUANTILE) < MIN_HIGHLIGHT_LEVEL) {
    return 'underexposed';
  }
  const lumas = tones.map(({ luma }) => luma);
  const isMostlyWhite = computeQuantile(lumas, 0.5) >= MIN_WHITE_LEVEL;
  const hasShadows = computeQuantile(lumas, SHADOW_QUANTILE) <= MAX_SHADOW_LUMA;
  return isMostlyWhite && !hasShadows && hasClippedSubject(tones) ? 'overexposed' : 'normal';
}
