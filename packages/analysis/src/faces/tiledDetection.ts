import { readScaledPixels, type PixelSize, type PixelSource } from '../pixelImage';
import { detectFacesInTile, type Tile } from './blazeFace';
import { scaleRegion, suppressDuplicates, type DetectedFace } from './detectedFace';
import { FACE_INPUT_SIZE, type FaceModel } from './faceModel';

export interface TilingOptions {
  /** The long edge of each pyramid level, in pixels. Larger levels find smaller faces. */
  levelLongEdges: readonly number[];
  minTileOverlap: number;
  minScore: number;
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

/** Runs `model` on each tile of each level in turn. Returns distinct faces in pixels of `source`. */
export async function detectFaces(
  source: PixelSource,
  model: FaceModel,
  { levelLongEdges, minTileOverlap, minScore }: TilingOptions,
): Promise<DetectedFace[]> {
  const faces: DetectedFace[] = [];
  for (const longEdge of levelLongEdges) {
    const level = await readScaledPixels(source, longEdge);
    for (const tile of createTiles(level, minTileOverlap)) {
      const tileFaces = await detectFacesInTile(model, level, tile, minScore);
      const wholeFaces = suppressDuplicates(tileFaces).filter(
        (face) => !isCutByInnerEdge(face, tile, level),
      );
      faces.push(...wholeFaces.map((face) => scaleRegion(face, source.width / level.width)));
    }
  }
  return suppressDuplicates(faces);
}
