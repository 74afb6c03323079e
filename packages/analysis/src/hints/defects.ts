import { isBlurry } from '../blur';
import type { PhotoMeasurements } from '../measurements';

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
