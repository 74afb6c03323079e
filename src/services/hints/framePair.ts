import type { SimilarGroup } from './similarGroups';

/** The two frames that Compare shows. */
export interface FramePair {
  photoIds: readonly [string, string];
  chosenPhotoId: string;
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
