import type { PixelImage } from '../pixelImage';
import { computeMean } from '../statistics';

export interface Point {
  x: number;
  y: number;
}

/** At least the 468 landmarks of MediaPipe Face Mesh, in its order. */
export type FaceLandmarks = readonly Point[];

export interface LandmarkModel {
  /** `crop` is centred on one face. Resolves to null if no mesh fits that face. */
  detectLandmarks(crop: PixelImage): Promise<FaceLandmarks | null>;
}

export interface Expression {
  hasClosedEyes: boolean;
  isSmiling: boolean;
}

type LandmarkPair = readonly [number, number];

const EYES = [
  {
    corners: [33, 133],
    lids: [
      [160, 144],
      [158, 153],
    ],
  },
  {
    corners: [263, 362],
    lids: [
      [387, 373],
      [385, 380],
    ],
  },
] as const;
const OUTER_EYE_CORNERS = [33, 263] as const;
const MOUTH_CORNERS = [61, 291] as const;

const MAX_CLOSED_EYE_ASPECT_RATIO = 0.2;
const MIN_SMILE_WIDTH_RATIO = 0.65;

export function classifyExpression(landmarks: FaceLandmarks): Expression {
  const measureDistance = ([startIndex, endIndex]: LandmarkPair): number => {
    const start = landmarks[startIndex]!;
    const end = landmarks[endIndex]!;
    return Math.hypot(end.x - start.x, end.y - start.y);
  };
  const eyeAspectRatio = computeMean(
    EYES.map(
      ({ corners, lids }) => computeMean(lids.map(measureDistance)) / measureDistance(corners),
    ),
  );
  return {
    hasClosedEyes: eyeAspectRatio < MAX_CLOSED_EYE_ASPECT_RATIO,
    isSmiling:
      measureDistance(MOUTH_CORNERS) / measureDistance(OUTER_EYE_CORNERS) >= MIN_SMILE_WIDTH_RATIO,
  };
}
