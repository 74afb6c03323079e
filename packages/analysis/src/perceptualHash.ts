import { computeColorFeatures, FEATURE_COUNT } from './colorFeatures';
import type { PixelImage } from './pixelImage';

const HASH_BIT_COUNT = 64;
/** Changing the seed or the features makes stored hashes incomparable with new ones. */
const PROJECTION_SEED = 1;
const PARK_MILLER_MULTIPLIER = 48_271;
const PARK_MILLER_MODULUS = 2 ** 31 - 1;

/** Returns one row of pseudorandom ±1 weights for each hash bit. */
function createProjections(): number[][] {
  let state = PROJECTION_SEED;
  return Array.from({ length: HASH_BIT_COUNT }, () =>
    Array.from({ length: FEATURE_COUNT }, () => {
      state = (state * PARK_MILLER_MULTIPLIER) % PARK_MILLER_MODULUS;
      return state < PARK_MILLER_MODULUS / 2 ? -1 : 1;
    }),
  );
}

const PROJECTIONS = createProjections();

function computeDotProduct(a: readonly number[], b: readonly number[]): number {
  const { length } = a;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += a[index]! * b[index]!;
  }
  return sum;
}

/**
 * Returns a 64-bit SimHash as 16 hexadecimal digits. The Hamming distance of two hashes estimates
 * the angle between the colour features of their images.
 */
export function computePerceptualHash(image: PixelImage): string {
  const features = computeColorFeatures(image);
  const bits = PROJECTIONS.map((projection) => Number(computeDotProduct(projection, features) > 0));
  return bits.join('').replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16));
}
