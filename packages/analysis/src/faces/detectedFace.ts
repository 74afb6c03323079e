/** Boxes that share more than this fraction of the smaller one show the same face. */
const MAX_DISTINCT_OVERLAP = 0.45;

/** A square in pixels. */
export interface SquareRegion {
  centerX: number;
  centerY: number;
  size: number;
  /** Clockwise, in radians. */
  rotation: number;
}

export interface DetectedFace extends SquareRegion {
  /** 0 to 1. */
  score: number;
}

export function scaleRegion<Region extends SquareRegion>(region: Region, scale: number): Region {
  const { centerX, centerY, size } = region;
  return { ...region, centerX: centerX * scale, centerY: centerY * scale, size: size * scale };
}

/** Compares the axis-aligned boxes, ignoring `rotation`. */
export function isSameFace(a: SquareRegion, b: SquareRegion): boolean {
  const smallerSize = Math.min(a.size, b.size);
  const computeOverlap = (centerDistance: number): number =>
    Math.max(0, Math.min(smallerSize, (a.size + b.size) / 2 - Math.abs(centerDistance)));
  const area = computeOverlap(a.centerX - b.centerX) * computeOverlap(a.centerY - b.centerY);
  return area > MAX_DISTINCT_OVERLAP * smallerSize ** 2;
}

/** Non-maximum suppression. Returns the remaining faces by descending score. */
export function suppressDuplicates(faces: readonly DetectedFace[]): DetectedFace[] {
  const distinctFaces: DetectedFace[] = [];
  for (const face of [...faces].sort((a, b) => b.score - a.score)) {
    if (!distinctFaces.some((other) => isSameFace(face, other))) {
      distinctFaces.push(face);
    }
  }
  return distinctFaces;
}
