import { isDeepStrictEqual } from 'node:util';

import { MAX_PHOTOS_PER_PROJECT, type ManifestPhoto } from '@shortroll/contract';

import type { Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { deletePreviews } from '../previews/previewDeletion';
import {
  countPhotosWithTombstones,
  listManifestPhotos,
  updatePhotos,
  upsertManifestPhotos,
} from './photoRepository';
import type { PhotoRow } from './photoTables';

/** Dropped photos stay as tombstones, so repeated edits would otherwise add rows without limit. */
const MAX_PHOTOS_WITH_TOMBSTONES = 5 * MAX_PHOTOS_PER_PROJECT;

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

  if ((await countPhotosWithTombstones(transaction, shareId)) > MAX_PHOTOS_WITH_TOMBSTONES) {
    const message = `A share has at most ${MAX_PHOTOS_WITH_TOMBSTONES} current and dropped photos`;
    throw new HttpError('storage_quota_exceeded', message);
  }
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
