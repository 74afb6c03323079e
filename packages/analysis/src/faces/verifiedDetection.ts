import type { PixelSource } from '../pixelImage';
import { computeMean } from '../statistics';
import { detectFacesInTile } from './blazeFace';
import { isSameFace, type DetectedFace } from './detectedFace';
import { FACE_INPUT_SIZE, type FaceModel } from './faceModel';
import type { RegionCropper } from './regionCropper';
import { detectFaces, type TilingOptions } from './tiledDetection';

const CANDIDATE_TILING: TilingOptions = {
  levelLongEdges: [192, 336, 624],
  minTileOverlap: 48,
  minScore: 0.25,
};
const MIN_MEAN_SCORE = 0.5;

export async function detectVerifiedFaces(
  source: PixelSource,
  model: FaceModel,
  cropRegion: RegionCropper,
): Promise<DetectedFace[]> {
  async function scoreView(face: DetectedFace, scale: number, rotation: number): Promise<number> {
    const crop = await cropRegion({ ...face, size: face.size * scale, rotation }, FACE_INPUT_SIZE);
    const center = FACE_INPUT_SIZE / 2;
    const expected = {
      centerX: center,
      centerY: center,
      size: FACE_INPUT_SIZE / scale,
      rotation: 0,
    };
    const faces = await detectFacesInTile(model, crop, { left: 0, top: 0 }, 0.05);
    return Math.max(
      0,
      ...faces.filter((other) => isSameFace(other, expected)).map(({ score }) => score),
    );
  }
  const faces: DetectedFace[] = [];
  for (const face of await detectFaces(source, model, CANDIDATE_TILING)) {
    const score = computeMean([
      face.score,
      await scoreView(face, 4, face.rotation),
      await scoreView(face, 6, 0),
    ]);
    faces.push({ ...face, score });
  }
  return faces.filter(({ score }) => score >= MIN_MEAN_SCORE);
}
