import type { MeasuredPhoto } from './hint';

const MAX_RETAKE_INTERVAL_MS = 10_000;

export interface TimedPhoto extends MeasuredPhoto {
  takenAt: number;
}

/** Returns the photos that have a capture time, sorted by it and then by `photoId`. */
export function createTimeline(photos: readonly MeasuredPhoto[]): TimedPhoto[] {
  return photos
    .filter((photo): photo is TimedPhoto => photo.takenAt !== null)
    .sort((a, b) => a.takenAt - b.takenAt || (a.photoId < b.photoId ? -1 : 1));
}

export function isWithinRetakeInterval(a: TimedPhoto, b: TimedPhoto): boolean {
  return Math.abs(a.takenAt - b.takenAt) <= MAX_RETAKE_INTERVAL_MS;
}
