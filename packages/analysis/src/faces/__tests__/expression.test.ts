import { describe, expect, it } from 'vitest';

import { classifyExpression, type FaceLandmarks } from '../expression';

/** Each eye is 30 wide, and the outer eye corners are 100 apart. */
function createLandmarks({ eyeHeight = 9, mouthWidth = 55, noseX = 0 }): FaceLandmarks {
  const xByIndex: Record<number, number> = {
    33: -50,
    133: -20,
    362: 20,
    263: 50,
    168: noseX,
    291: mouthWidth,
  };
  const lowerLidIndices = [144, 153, 373, 380];
  return Array.from({ length: 468 }, (_, index) => ({
    x: xByIndex[index] ?? 0,
    y: lowerLidIndices.includes(index) ? eyeHeight : 0,
  }));
}

describe('classifyExpression', () => {
  it.each([
    ['a neutral face', {}, { hasClosedEyes: false, isSmiling: false }],
    ['a blink', { eyeHeight: 5.5 }, { hasClosedEyes: true, isSmiling: false }],
    [
      'eyes narrowed by a smile',
      { eyeHeight: 5.5, mouthWidth: 75 },
      { hasClosedEyes: false, isSmiling: true },
    ],
    [
      'a blink during a smile',
      { eyeHeight: 3, mouthWidth: 75 },
      { hasClosedEyes: true, isSmiling: true },
    ],
  ])('classifies %s', (_, shape, expected) => {
    expect(classifyExpression(createLandmarks(shape))).toEqual(expected);
  });

  it('returns null for a face in profile', () => {
    expect(classifyExpression(createLandmarks({ eyeHeight: 1, noseX: 30 }))).toBeNull();
  });
});
