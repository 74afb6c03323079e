import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeBlurScore, convertToBlurScore, isBlurry } from '../blur';
import { createImage, imageArbitrary, PROPERTY_OPTIONS } from './syntheticImages';

/** A square wave from -1 to 1 whose edges are `edgeWidth` pixels wide. */
function computeWave(position: number, edgeWidth: number) {
  return Math.tanh((Math.sin(position / 7) * 14) / edgeWidth);
}

function computeCheckerLevel(x: number, y: number, edgeWidthX: number, edgeWidthY = edgeWidthX) {
  return 128 + 90 * computeWave(x, edgeWidthX) * computeWave(y, edgeWidthY);
}

function scorePattern(getLevel: (x: number, y: number) => number) {
  return computeBlurScore(createImage(1024, 384, getLevel));
}

describe('computeBlurScore', () => {
  it('does not flag sharp edges', () => {
    expect(scorePattern((x, y) => computeCheckerLevel(x, y, 1))).toBeLessThan(0.6);
  });

  it('flags defocus', () => {
    expect(scorePattern((x, y) => computeCheckerLevel(x, y, 10))).toBeGreaterThan(0.6);
  });

  it.each([
    ['horizontal', 12, 1],
    ['vertical', 1, 12],
  ])('flags %s motion blur', (_, edgeWidthX, edgeWidthY) => {
    const score = scorePattern((x, y) => computeCheckerLevel(x, y, edgeWidthX, edgeWidthY));

    expect(score).toBeGreaterThan(0.6);
  });

  it('does not flag a small sharp subject on a defocused background', () => {
    const isSubject = (x: number, y: number) => x > 800 && y > 180;

    const score = scorePattern((x, y) => computeCheckerLevel(x, y, isSubject(x, y) ? 1 : 12));

    expect(score).toBeLessThan(0.6);
  });

  it('does not flag sharp edges at a quarter of the brightness', () => {
    expect(scorePattern((x, y) => computeCheckerLevel(x, y, 1) / 4)).toBeLessThan(0.6);
  });

  it('increases with the edge width', () => {
    const scores = [1, 4, 8].map((width) =>
      scorePattern((x, y) => computeCheckerLevel(x, y, width)),
    );

    expect(scores).toEqual(scores.toSorted((a, b) => a - b));
  });

  it('stays between 0 and 1 for any image', () => {
    const property = fc.property(imageArbitrary, (image) => {
      const score = computeBlurScore(image);
      return score >= 0 && score <= 1;
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('convertToBlurScore', () => {
  it('maps maxBlurrySharpness to 0.6', () => {
    expect(convertToBlurScore(0.3, 0.3)).toBeCloseTo(0.6);
  });
});

describe('isBlurry', () => {
  it('is true from 0.6', () => {
    expect([0.599, 0.6].map(isBlurry)).toEqual([false, true]);
  });
});
