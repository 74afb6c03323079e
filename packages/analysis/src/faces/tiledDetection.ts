import { readScaledPixels, type PixelImage, type PixelSize, type PixelSource } from '../pixelImage';
import { detectFacesInTile, type Tile } from './blazeFace';
import { isSameFace, scaleRegion, suppressDuplicates, type DetectedFace } from './detectedFace';
import { FACE_INPUT_SIZE, type FaceModel } from './faceModel';

/** In pixels of a level. BlazeFace starts to miss faces at about half of this size. */
const SMALL_FACE_SIZE = 24;

export interface TilingOptions {
  /** The long edge of each pyramid level, in pixels. Larger levels find smaller faces. */
  levelLongEdges: readonly number[];
  /** One more level, used only if the others find `minFaceCount` faces and one is small. */
  detailLevel: { longEdge: number; minFaceCount: number };
  minTileOverlap: number;
  minScore: number;
  /** Rescores candidates and drops the false ones. By default every candidate is kept. */
  verifyCandidates?(candidates: DetectedFace[]): Promise<DetectedFace[]>;
}

/** Spreads the fewest tiles that overlap by `minOverlap` evenly over `length`. */
function computeTileOrigins(length: number, minOverlap: number): number[] {
  const lastOrigin = length - FACE_INPUT_SIZE;
  if (lastOrigin <= 0) {
    return [0];
  }
  const stepCount = Math.ceil(lastOrigin / (FACE_INPUT_SIZE - minOverlap));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.round((index * lastOrigin) / stepCount),
  );
}

function createTiles({ width, height }: PixelSize, minOverlap: number): Tile[] {
  return computeTileOrigins(height, minOverlap).flatMap((top) =>
    computeTileOrigins(width, minOverlap).map((left) => ({ left, top })),
  );
}

/** Such a face is whole in a neighbouring tile or on a smaller level. */
function isCutByInnerEdge(face: DetectedFace, { left, top }: Tile, level: PixelSize): boolean {
  const radius = face.size / 2;
  const right = left + FACE_INPUT_SIZE;
  const bottom = top + FACE_INPUT_SIZE;
  return (
    (left > 0 && face.centerX - radius < left) ||
    (top > 0 && face.centerY - radius < top) ||
    (right < level.width && face.centerX + radius > right) ||
    (bottom < level.height && face.centerY + radius > bottom)
  );
}

async function detectFacesInLevel(
  level: PixelImage,
  model: FaceModel,
  options: TilingOptions,
): Promise<DetectedFace[]> {
  const faces: DetectedFace[] = [];
  for (const tile of createTiles(level, options.minTileOverlap)) {
    const tileFaces = suppressDuplicates(
      await detectFacesInTile(model, level, tile, options.minScore),
    );
    faces.push(...tileFaces.filter((face) => !isCutByInnerEdge(face, tile, level)));
  }
  return faces;
}

/** Runs `model` on each tile of each level in turn. Returns distinct faces in pixels of `source`. */
export async function detectFaces(
  source: PixelSource,
  model: FaceModel,
  options: TilingOptions,
): Promise<DetectedFace[]> {
  const { levelLongEdges, detailLevel, verifyCandidates = async (faces) => faces } = options;

  async function findCandidates(longEdges: readonly number[]): Promise<DetectedFace[]> {
    const candidates: DetectedFace[] = [];
    for (const longEdge of longEdges) {
      const level = await readScaledPixels(source, longEdge);
      const levelFaces = await detectFacesInLevel(level, model, options);
      candidates.push(...levelFaces.map((face) => scaleRegion(face, source.width / level.width)));
    }
    return suppressDuplicates(candidates);
  }

  const faces = await verifyCandidates(await findCandidates(levelLongEdges));
  const levelScale = Math.max(...levelLongEdges) / Math.max(source.width, source.height);
  const hasSmallFace = faces.some(({ size }) => size * levelScale < SMALL_FACE_SIZE);
  if (!hasSmallFace || faces.length < detailLevel.minFaceCount) {
    return faces;
  }
  const detailCandidates = await findCandidates([detailLevel.longEdge]);
  const newCandidates = detailCandidates.filter(
    (candidate) => !faces.some((face) => isSameFace(face, candidate)),
  );
  return suppressDuplicates([...faces, ...(await verifyCandidates(newCandidates))]);
}
