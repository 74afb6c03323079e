import type { PhotoMeasurements } from '../measurements';
import type { HintReason } from './hintReason';

export interface MeasuredPhoto {
  photoId: string;
  /** Capture time in milliseconds from any origin that all photos share. */
  takenAt: number | null;
  measurements: PhotoMeasurements;
}

export interface Recommendation {
  suggestion: 'keep' | 'skip' | 'none';
  reason: HintReason | null;
}

export interface DerivedHint extends Recommendation {
  photoId: string;
  source: PhotoMeasurements['source'];
  blurScore: number;
  faceCount: number;
  /** The `photoId` of the group's earliest photo. */
  similarGroup: string | null;
  /** 0 outside a group. */
  similarGroupSize: number;
  /** 0 for the best frame, null outside a group. */
  rankInGroup: number | null;
}
