import type { DecisionChange, Photo } from '@/database/photoRepository';

export interface SimilarGroup {
  id: string;
  /** The best frame comes first. */
  photos: [Photo, Photo, ...Photo[]];
}

/** The two frames that Compare shows. */
export interface FramePair {
  photoIds: readonly [string, string];
  chosenPhotoId: string;
}

function compareRanks(left: Photo, right: Photo): number {
  return (left.hint?.rankInGroup ?? 0) - (right.hint?.rankInGroup ?? 0);
}

/** Groups keep the order in which they first occur in `photos`. */
export function listSimilarGroups(photos: readonly Photo[]): SimilarGroup[] {
  const photosByGroupId = new Map<string, Photo[]>();
  for (const photo of photos) {
    const groupId = photo.hint?.similarGroup;
    if (groupId) {
      photosByGroupId.set(groupId, [...(photosByGroupId.get(groupId) ?? []), photo]);
    }
  }
  return [...photosByGroupId].flatMap(([id, groupPhotos]): SimilarGroup[] => {
    const [best, runnerUp, ...others] = groupPhotos.sort(compareRanks);
    return best && runnerUp ? [{ id, photos: [best, runnerUp, ...others] }] : [];
  });
}

export function hasUndecidedPhoto(group: SimilarGroup): boolean {
  return group.photos.some((photo) => photo.decision === 'undecided');
}

/** Keeps `keptPhotoIds` and skips the group's other photos. */
export function createGroupDecisions(
  group: SimilarGroup,
  keptPhotoIds: readonly string[],
): DecisionChange[] {
  return group.photos.map(({ id }) => ({
    photoId: id,
    decision: keptPhotoIds.includes(id) ? 'keep' : 'skip',
  }));
}

/** Shows the best frame first. The host's earlier decisions outrank it as the chosen frame. */
export function createFramePair({ photos }: SimilarGroup): FramePair {
  const [best, runnerUp] = photos;
  const chosen =
    photos.find((photo) => photo.decision === 'keep') ??
    photos.find((photo) => photo.decision === 'undecided') ??
    best;
  return {
    photoIds: [best.id, chosen === best ? runnerUp.id : chosen.id],
    chosenPhotoId: chosen.id,
  };
}

/** A shown photo becomes the chosen one. Any other replaces the frame that is not chosen. */
export function selectFrame({ photoIds, chosenPhotoId }: FramePair, photoId: string): FramePair {
  if (photoIds.includes(photoId)) {
    return { photoIds, chosenPhotoId: photoId };
  }
  return {
    photoIds: photoIds[0] === chosenPhotoId ? [chosenPhotoId, photoId] : [photoId, chosenPhotoId],
    chosenPhotoId,
  };
}
