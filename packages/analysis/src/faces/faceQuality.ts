import { convertToBlurScore } from '../blur';
import { ANALYSIS_LONG_EDGE } from '../frameMeasurement';
import type { PixelSize } from '../pixelImage';
import { computeSharpness } from '../sharpness';
import type { DetectedFace } from './detectedFace';
import { classifyExpression, type Expression, type LandmarkModel } from './expression';
import type { RegionCropper } from './regionCropper';

/** In pixels. The eyelids of a smaller face are not resolved. */
const MIN_MAIN_FACE_SIZE = 48;
/** Relative to the largest face. Smaller ones belong to people in the background. */
const MIN_MAIN_FACE_RATIO = 0.5;
const MIN_MAIN_FACE_SCORE = 0.6;
/** Bounds the time that one photo of a crowd takes. */
const MAX_MAIN_FACE_COUNT = 16;

const LANDMARK_CROP_SCALE = 2.5;
const LANDMARK_CROP_SIZE = 256;

/** Inside the face box, so that a sharp background does not count. */
const BLUR_CROP_SCALE = 0.8;
/** A close-up shows mostly smooth skin, so it is reduced to this size first. */
const MAX_BLUR_CROP_SIZE = 96;
/** Far below the frame's, so that dim light and dark skin do not measure as blur. */
const FACE_NOISE_FLOOR = 10;
const MAX_BLURRY_FACE_SHARPNESS = 0.2;

/** Returns the subjects of the photo, largest first. */
export function selectMainFaces(faces: readonly DetectedFace[]): DetectedFace[] {
  const clearFaces = faces
    .filter(({ score }) => score >= MIN_MAIN_FACE_SCORE)
    .sort((a, b) => b.size - a.size);
  const minSize = Math.max(MIN_MAIN_FACE_SIZE, MIN_MAIN_FACE_RATIO * (clearFaces[0]?.size ?? 0));
  return clearFaces.filter(({ size }) => size >= minSize).slice(0, MAX_MAIN_FACE_COUNT);
}

/** Omits the faces whose expression cannot be judged. */
export async function measureExpressions(
  faces: readonly DetectedFace[],
  model: LandmarkModel,
  cropRegion: RegionCropper,
): Promise<Expression[]> {
  const expressions: Expression[] = [];
  for (const face of faces) {
    const region = { ...face, size: face.size * LANDMARK_CROP_SCALE };
    const landmarks = await model.detectLandmarks(await cropRegion(region, LANDMARK_CROP_SIZE));
    const expression = landmarks && classifyExpression(landmarks);
    if (expression) {
      expressions.push(expression);
    }
  }
  return expressions;
}

/** Scores the sharpest face, because a shallow depth of field blurs the others on purpose. */
export async function measureFaceBlurScore(
  faces: readonly DetectedFace[],
  sourceSize: PixelSize,
  cropRegion: RegionCropper,
): Promise<number | null> {
  const frameScale = Math.min(
    1,
    ANALYSIS_LONG_EDGE / Math.max(sourceSize.width, sourceSize.height),
  );
  const blurScores: number[] = [];
  for (const face of faces) {
    const region = { ...face, size: face.size * BLUR_CROP_SCALE, rotation: 0 };
    const cropSize = Math.min(MAX_BLUR_CROP_SIZE, Math.round(region.size * frameScale));
    const sharpness = computeSharpness(await cropRegion(region, cropSize), FACE_NOISE_FLOOR);
    blurScores.push(convertToBlurScore(sharpness, MAX_BLURRY_FACE_SHARPNESS));
  }
  return blurScores.length > 0 ? Math.min(...blurScores) : null;
}
