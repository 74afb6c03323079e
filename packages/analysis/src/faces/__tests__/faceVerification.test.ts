import { describe, expect, it } from 'vitest';

import type { DetectedFace } from '../detectedFace';
import { verifyFaces } from '../faceVerification';
import { createRegionCropper } from '../regionCropper';
import { createMarkerModel, createMarkerSource } from './fakeFaceScene';

const MARKER = { centerX: 800, centerY: 600, size: 200 };
const WEAK_CANDIDATE: DetectedFace = { ...MARKER, rotation: 0, score: 0.3 };

function verifyCandidates(candidates: DetectedFace[]) {
  return verifyFaces(
    candidates,
    createMarkerModel(),
    createRegionCropper(createMarkerSource([MARKER])),
  );
}

describe('verifyFaces', () => {
  it('keeps a weak candidate that both views confirm, with the mean score', async () => {
    expect(await verifyCandidates([WEAK_CANDIDATE])).toMatchObject([
      { score: expect.closeTo(0.7) },
    ]);
  });

  it('drops a candidate that no view confirms', async () => {
    expect(await verifyCandidates([{ ...WEAK_CANDIDATE, centerX: 400, score: 0.75 }])).toEqual([]);
  });

  it('merges two misplaced candidates for one face', async () => {
    const faces = await verifyCandidates([
      { ...WEAK_CANDIDATE, centerX: 720 },
      { ...WEAK_CANDIDATE, centerX: 880 },
    ]);

    expect(faces).toMatchObject([{ centerX: expect.closeTo(800, -1) }]);
  });
});
