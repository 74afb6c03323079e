import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeHammingDistance, parseHash } from '../hammingDistance';
import { computePerceptualHash } from '../perceptualHash';
import {
  convertToBgra,
  createImage,
  imageArbitrary,
  PROPERTY_OPTIONS,
  type Color,
} from './syntheticImages';

interface Scene {
  sky: Color;
  ground: Color;
  subjectX: number;
}

const MEADOW: Scene = { sky: [130, 180, 235], ground: [60, 130, 50], subjectX: 150 };

function hashScene({ sky, ground, subjectX }: Scene) {
  const image = createImage(320, 240, (x, y) => {
    const background = y < 110 ? sky : ground;
    return Math.hypot(x - subjectX, y - 130) < 40 ? [220, 60, 60] : background;
  });
  return computePerceptualHash(image);
}

function measureDistance(a: string, b: string) {
  return computeHammingDistance(parseHash(a), parseHash(b));
}

describe('computePerceptualHash', () => {
  it('stays comparable with stored hashes', () => {
    expect(hashScene(MEADOW)).toBe('6b26ec18716897d5');
  });

  it('matches a retake in which the subject moved', () => {
    const retake = { ...MEADOW, subjectX: 190 };

    expect(measureDistance(hashScene(MEADOW), hashScene(retake))).toBeLessThanOrEqual(10);
  });

  it('separates the same layout in other colours', () => {
    const sunset: Scene = { ...MEADOW, sky: [240, 150, 70], ground: [50, 40, 60] };

    expect(measureDistance(hashScene(MEADOW), hashScene(sunset))).toBeGreaterThan(10);
  });

  it('returns 16 hexadecimal digits for any image', () => {
    const property = fc.property(imageArbitrary, (image) => {
      expect(computePerceptualHash(image)).toMatch(/^[0-9a-f]{16}$/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not depend on the channel order', () => {
    const property = fc.property(imageArbitrary, (image) => {
      expect(computePerceptualHash(convertToBgra(image))).toBe(computePerceptualHash(image));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('computeHammingDistance', () => {
  it.each([
    ['0000000000000000', 0],
    ['8000000080000001', 3],
    ['ffffffffffffffff', 64],
  ])('counts the bits of %s that differ from zero', (hash, expectedDistance) => {
    expect(measureDistance(hash, '0000000000000000')).toBe(expectedDistance);
  });
});
