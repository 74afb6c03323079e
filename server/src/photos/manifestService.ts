import { isDeepStrictEqual } from 'node:util';

import type { ManifestPhoto } from '@shortroll/contract';

import type { Transaction } from '../database/database';
import { deletePreviews } from '../previews/previewDeletion';
import { listManifestPhotos, updatePhotos, upsertManifestPhotos } from './photoRepository';
import type { PhotoRow } from './photoTables';

function hasChanged(photo: ManifestPhoto, storedPhoto: PhotoRow | undefined): boolean {
  return !isDeepStrictEqual({ ...storedPhoto, ...photo }, storedPhoto);
}

/** Requires the share's row lock. Only the photos that differ get a new version. */
export async function replaceManifest(
  transaction: Transaction,
  shareId: string,
  photos: ManifestPhoto[],
): Promise<void> {
  const storedPhotos = await listManifestPhotos(transaction, shareId);

  const photoIds = new Set(photos.map((photo) => photo.photoId));
  const droppedPhotos = storedPhotos.filter((photo) => !photoIds.has(photo.photoId));
  await deletePreviews(transaction, shareId, droppedPhotos);
  await updatePhotos(transaction, shareId, droppedPhotos, { isRemoved: true });

  const storedPhotoById = new Map(storedPhotos.map((photo) => [photo.photoId, photo]));
  const changedPhotos = photos
    .filter((photo) => hasChanged(photo, storedPhotoById.get(photo.photoId)))
    .sort((left, right) => left.sortIndex - right.sortIndex);
  await upsertManifestPhotos(transaction, shareId, changedPhotos);
}

/** Gives the photos with AI fields a new version, so that reviewers receive or drop the fields. */
export async function resendAiSuggestions(
  transaction: Transaction,
  shareId: string,
): Promise<void> {
  const photos = await listManifestPhotos(transaction, shareId);
  const photosWithAi = photos.filter((photo) => photo.aiSuggestion ?? photo.aiReason);
  await updatePhotos(transaction, shareId, photosWithAi, {});
}
