import { isBlurry } from '../blur';
import type { PhotoMeasurements } from '../measurements';
import { isWithinRetakeInterval, type TimedPhoto } from './timeline';

export type Defect = 'blurry' | 'soft_face' | 'underexposed' | 'overexposed';

/** Returns the defect that justifies `skip` even when the photo has no alternative. */
export function findDefect(measurements: PhotoMeasurements): Defect | null {
  const isCloud = measurements.source === 'cloud';
  // Bad exposure removes contrast and so raises blurScore; report the cause.
  if (isCloud && measurements.exposure !== 'normal') {
    return measurements.exposure;
  }
  if (isBlurry(measurements.blurScore)) {
    return 'blurry';
  }
  return isCloud && isBlurry(measurements.faceBlurScore ?? 0) ? 'soft_face' : null;
}

function hasNeighbor(photo: TimedPhoto, index: number, timeline: readonly TimedPhoto[]): boolean {
  return [timeline[index - 1], timeline[index + 1]].some(
    (other) => other !== undefined && isWithinRetakeInterval(photo, other),
  );
}

/**
 * Returns each photo without a defect whose neighbours within 10 s all have one. Strong blur or a
 * wrong exposure changes the hash, so such failed attempts may form no similar group with it.
 */
export function findOnlyGoodShots(timeline: readonly TimedPhoto[]): TimedPhoto[] {
  return timeline
    .filter(hasNeighbor)
    .filter((photo) => findDefect(photo.measurements) === null)
    .filter((photo, index, goodPhotos) => !hasNeighbor(photo, index, goodPhotos));
}
