import type { DecisionChange, Photo } from '@/database/photoRepository';

export interface SimilarGroup {
  id: string;
  /** The best frame comes first. */
  photos: [Photo, Photo, ...Photo[]];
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
      const groupPhotos = photosByGroupId.get(groupId) ?? [];
      groupPhotos.push(photo);
      photosByGroupId.set(groupId, groupPhotos);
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
