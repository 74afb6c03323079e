import { describe, expect, it } from 'vitest';

import { classifyExposure } from '../exposure';
import { createImage } from './syntheticImages';

describe('classifyExposure', () => {
  it.each([
    { scene: 'a dark frame', background: 12, subject: 50, size: 30, expected: 'underexposed' },
    { scene: 'a candle at night', background: 12, subject: 250, size: 2, expected: 'normal' },
    {
      scene: 'a washed-out frame',
      background: 255,
      subject: 190,
      size: 30,
      expected: 'overexposed',
    },
    { scene: 'a silhouette', background: 255, subject: 10, size: 15, expected: 'normal' },
    { scene: 'fog', background: 215, subject: 170, size: 30, expected: 'normal' },
  ])('returns $expected for $scene', ({ background, subject, size, expected }) => {
    const image = createImage(100, 100, (x, y) => (x < size && y < size ? subject : background));

    expect(classifyExposure(image)).toBe(expected);
  });

  it('returns normal for saturated blue lighting', () => {
    expect(classifyExposure(createImage(10, 10, () => [0, 0, 220]))).toBe('normal');
  });
});
