import { describe, expect, it } from 'vitest';

import { selectMainFaces } from '../faceQuality';

function selectSizes(sizes: number[]) {
  const faces = sizes.map((size) => ({ centerX: 0, centerY: 0, size, rotation: 0, score: 0.9 }));
  return selectMainFaces(faces).map(({ size }) => size);
}

describe('selectMainFaces', () => {
  it('omits faces below half the size of the largest', () => {
    expect(selectSizes([149, 300, 150])).toEqual([300, 150]);
  });

  it('omits faces below 48 px', () => {
    expect(selectSizes([47, 48])).toEqual([48]);
  });

  it('returns at most 16 faces', () => {
    expect(selectSizes(new Array(40).fill(60))).toHaveLength(16);
  });
});
