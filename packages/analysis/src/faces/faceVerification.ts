import { computeMean } from '../statistics';
import { detectFacesInTile } from './blazeFace';
import {
  isSameFace,
  suppressDuplicates,
  type DetectedFace,
  type SquareRegion,
} from './detectedFace';
import { FACE_INPUT_SIZE, type FaceModel } from './faceModel';
import type { RegionCropper } from './regionCropper';

/** Hands, bokeh and backs of heads score below this; higher scores need no verification. */
const MIN_CERTAIN_SCORE = 0.8;
const MIN_MEAN_SCORE = 0.5;
/** Below this mean of two scores, a third is very unlikely to reach `MIN_MEAN_SCORE`. */
const MIN_INTERIM_SCORE = 0.35;
const MIN_VIEW_SCORE = 0.05;
/** View sizes, as multiples of the face size. */
const LEVELED_VIEW_SCALE = 4;
const UPRIGHT_VIEW_SCALE = 6;

function convertToSourceCoordinates(face: DetectedFace, view: SquareRegion): DetectedFace {
  const scale = view.size / FACE_INPUT_SIZE;
  const x = (face.centerX - FACE_INPUT_SIZE / 2) * scale;
  const y = (face.centerY - FACE_INPUT_SIZE / 2) * scale;
  return {
    centerX: view.centerX + x * Math.cos(view.rotation) - y * Math.sin(view.rotation),
    centerY: view.centerY + x * Math.sin(view.rotation) + y * Math.cos(view.rotation),
    size: face.size * scale,
    rotation: face.rotation + view.rotation,
    score: face.score,
  };
}

/**
 * Detects each uncertain candidate again in two centred views, and keeps it if its three scores
 * average `MIN_MEAN_SCORE`. The views also correct its box, which merges misplaced duplicates.
 */
export async function verifyFaces(
  candidates: readonly DetectedFace[],
  model: FaceModel,
  cropRegion: RegionCropper,
): Promise<DetectedFace[]> {
  async function redetectFace(
    face: DetectedFace,
    viewScale: number,
    rotation: number,
  ): Promise<DetectedFace> {
    const view = { ...face, size: face.size * viewScale, rotation };
    const crop = await cropRegion(view, FACE_INPUT_SIZE);
    const detections = await detectFacesInTile(model, crop, { left: 0, top: 0 }, MIN_VIEW_SCORE);
    const [bestMatch] = detections
      .map((detection) => convertToSourceCoordinates(detection, view))
      .filter((detection) => isSameFace(detection, face))
      .sort((a, b) => b.score - a.score);
    return bestMatch ?? { ...face, score: 0 };
  }

  async function rescoreFace(candidate: DetectedFace): Promise<DetectedFace> {
    const upright = await redetectFace(candidate, UPRIGHT_VIEW_SCALE, 0);
    if (computeMean([candidate.score, upright.score]) < MIN_INTERIM_SCORE) {
      return { ...candidate, score: 0 };
    }
    const best = upright.score > candidate.score ? upright : candidate;
    const leveled = await redetectFace(best, LEVELED_VIEW_SCALE, best.rotation);
    const score = computeMean([candidate.score, upright.score, leveled.score]);
    return { ...(leveled.score > upright.score ? leveled : upright), score };
  }

  const faces: DetectedFace[] = [];
  for (const candidate of candidates) {
    faces.push(candidate.score >= MIN_CERTAIN_SCORE ? candidate : await rescoreFace(candidate));
  }
  return suppressDuplicates(faces.filter(({ score }) => score >= MIN_MEAN_SCORE));
}
