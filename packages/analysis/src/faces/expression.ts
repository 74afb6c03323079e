import type { PixelImage } from '../pixelImage';
import { computeMean } from '../statistics';

interface Point {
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
const NOSE_BRIDGE = 168;

/** The nearer eye corner's distance from the nose, over the further one's. 1 is frontal. */
const MIN_FRONTAL_SYMMETRY = 0.5;
/** Mouth width over the distance between the outer eye corners. */
const MIN_SMILE_WIDTH_RATIO = 0.68;
/** Eye height over eye width. A smile narrows open eyes. */
const MIN_OPEN_EYE_ASPECT_RATIO = { neutral: 0.2, smiling: 0.17 };

/** Returns null for a face in profile, as in a kiss, where the mesh guesses the hidden half. */
export function classifyExpression(landmarks: FaceLandmarks): Expression | null {
  const measureDistance = ([startIndex, endIndex]: LandmarkPair): number => {
    const start = landmarks[startIndex]!;
    const end = landmarks[endIndex]!;
    return Math.hypot(end.x - start.x, end.y - start.y);
  };

  const halfSpans = OUTER_EYE_CORNERS.map((corner) => measureDistance([NOSE_BRIDGE, corner]));
  if (Math.min(...halfSpans) / Math.max(...halfSpans) < MIN_FRONTAL_SYMMETRY) {
    return null;
  }
  const isSmiling =
    measureDistance(MOUTH_CORNERS) / measureDistance(OUTER_EYE_CORNERS) >= MIN_SMILE_WIDTH_RATIO;
  const eyeAspectRatios = EYES.map(
    ({ corners, lids }) => computeMean(lids.map(measureDistance)) / measureDistance(corners),
  );
  const minOpenRatio = MIN_OPEN_EYE_ASPECT_RATIO[isSmiling ? 'smiling' : 'neutral'];
  return { hasClosedEyes: computeMean(eyeAspectRatios) < minOpenRatio, isSmiling };
}
