import { describe, expect, it } from 'vitest';

import { classifyExposure } from '../exposure';
import { createImage } from './syntheticImages';

describe('classifyExposure', () => {
  it.each([
    { scene: 'a dark frame', background: 12, subject: 50, size: 30, expected: 'underexposed' },
    { scene: 'a candle at night', background: 12, subject: 250, size: 2, expected: 'normal' },
    { scene: 'a high-key photo', background: 255, subject: 190, size: 30, expected: 'normal' },
    { scene: 'a silhouette', background: 255, subject: 10, size: 15, expected: 'normal' },
    { scene: 'fog', background: 215, subject: 170, size: 30, expected: 'normal' },
  ])('returns $expected for $scene', ({ background, subject, size, expected }) => {
    const image = createImage(100, 100, (x, y) => (x < size && y < size ? subject : background));

    expect(classifyExposure(image)).toBe(expected);
  });

  it('returns overexposed for a white frame whose subject has a clipped channel', () => {
    const image = createImage(100, 100, (x) => (x < 30 ? [255, 190 + 2 * x, 180] : 255));

    expect(classifyExposure(image)).toBe('overexposed');
  });

  it('returns overexposed for a white frame without a subject', () => {
    expect(classifyExposure(createImage(10, 10, () => 255))).toBe('overexposed');
  });

  it('returns normal for a screenshot with a pastel fill', () => {
    const image = createImage(100, 100, (x) => (x < 30 ? [255, 230, 220] : 255));

    expect(classifyExposure(image)).toBe('normal');
  });

  it('returns normal for saturated blue lighting', () => {
    expect(classifyExposure(createImage(10, 10, () => [0, 0, 220]))).toBe('normal');
  });
});
