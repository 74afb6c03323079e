import type { Photo } from '@/database/photoRepository';

export const PHOTO_SCOPES = ['all', 'notSkipped', 'kept'] as const;

/** Which of a project's photos a new share contains. */
export type PhotoScope = (typeof PHOTO_SCOPES)[number];

const SCOPE_PREDICATES: Record<PhotoScope, (photo: Photo) => boolean> = {
  all: () => true,
  notSkipped: ({ decision }) => decision !== 'skip',
  kept: ({ decision }) => decision === 'keep',
};

export function filterPhotosByScope(photos: readonly Photo[], scope: PhotoScope): Photo[] {
  return photos.filter(SCOPE_PREDICATES[scope]);
}
