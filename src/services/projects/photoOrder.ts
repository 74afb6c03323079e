import type { NewPhoto } from '@/database/photoRepository';

type OrderKey = Pick<NewPhoto, 'takenAt' | 'filename'>;
type OrderIndexes = Pick<NewPhoto, 'sortIndex' | 'sceneIndex'>;

/** A longer interval between two consecutive photos starts a new scene. */
const MAX_SCENE_GAP_MS = 15 * 60_000;

/** Under Hermes on Android, `localeCompare` creates a Java collator for every call. */
const FILENAME_COLLATOR = new Intl.Collator();

function compareByCaptureTime(left: OrderKey, right: OrderKey): number {
  if (left.takenAt === right.takenAt) {
    // Burst frames can share a capture time, and cameras number their files in sequence.
    return FILENAME_COLLATOR.compare(left.filename, right.filename);
  }
  return (left.takenAt ?? Infinity) < (right.takenAt ?? Infinity) ? -1 : 1;
}

function isSameScene(previous: OrderKey, next: OrderKey): boolean {
  if (previous.takenAt === null || next.takenAt === null) {
    return previous.takenAt === next.takenAt;
  }
  return next.takenAt - previous.takenAt <= MAX_SCENE_GAP_MS;
}

/** Sorts `photos` oldest first. Those without a capture time form the last scene. */
export function assignPhotoOrder<Item extends OrderKey>(
  photos: readonly Item[],
): (Item & OrderIndexes)[] {
  const sortedPhotos = [...photos].sort(compareByCaptureTime);
  let sceneIndex = 0;
  return sortedPhotos.map((photo, sortIndex) => {
    const previousPhoto = sortedPhotos[sortIndex - 1];
    if (previousPhoto && !isSameScene(previousPhoto, photo)) {
      sceneIndex += 1;
    }
    return { ...photo, sortIndex, sceneIndex };
  });
}
