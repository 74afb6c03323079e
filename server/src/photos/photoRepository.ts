import type { ManifestPhoto } from '@shortroll/contract';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { allocateRowVersions, allocateVersions } from '../shares/shareRepository';
import { sharedPhotos, type PhotoRow } from './photoTables';

export function isInManifest(shareId: string): SQL | undefined {
  return and(eq(sharedPhotos.shareId, shareId), not(sharedPhotos.isRemoved));
}

export async function listManifestPhotos(
  database: Queryable,
  shareId: string,
): Promise<PhotoRow[]> {
  return database
    .select()
    .from(sharedPhotos)
    .where(isInManifest(shareId))
    .orderBy(sharedPhotos.sortIndex);
}

export async function findManifestPhoto(
  database: Queryable,
  shareId: string,
  photoId: string,
): Promise<PhotoRow | undefined> {
  const [photo] = await database
    .select()
    .from(sharedPhotos)
    .where(and(isInManifest(shareId), eq(sharedPhotos.photoId, photoId)));
  return photo;
}

export async function countManifestPhotos(database: Queryable, shareId: string): Promise<number> {
  return database.$count(sharedPhotos, isInManifest(shareId));
}

export async function countPhotosWithTombstones(
  database: Queryable,
  shareId: string,
): Promise<number> {
  return database.$count(sharedPhotos, eq(sharedPhotos.shareId, shareId));
}

export async function upsertManifestPhotos(
  transaction: Transaction,
  shareId: string,
  photos: ManifestPhoto[],
): Promise<void> {
  if (photos.length === 0) {
    return;
  }
  const firstVersion = await allocateVersions(transaction, shareId, photos.length);
  const rows = photos.map((photo, index) => {
    const version = firstVersion + index;
    return { ...photo, shareId, version, createdVersion: version };
  });
  await transaction
    .insert(sharedPhotos)
    .values(rows)
    .onConflictDoUpdate({
      target: [sharedPhotos.shareId, sharedPhotos.photoId],
      set: {
        sortIndex: sql`excluded.sort_index`,
        sceneIndex: sql`excluded.scene_index`,
        captureOffsetMs: sql`excluded.capture_offset_ms`,
        hostHint: sql`excluded.host_hint`,
        aiSuggestion: sql`excluded.ai_suggestion`,
        aiReason: sql`excluded.ai_reason`,
        version: sql`excluded.version`,
        isRemoved: false,
      },
    });
}

/** Applies `changes` to the photos and gives each a new version. */
export async function updatePhotos(
  transaction: Transaction,
  shareId: string,
  photos: Pick<PhotoRow, 'photoId'>[],
  changes: Partial<Pick<PhotoRow, 'isRemoved' | 'previewId' | 'width' | 'height' | 'byteCount'>>,
): Promise<void> {
  if (photos.length === 0) {
    return;
  }
  const photoIds = photos.map((photo) => photo.photoId);
  const version = await allocateRowVersions(transaction, shareId, sharedPhotos.photoId, photoIds);
  await transaction
    .update(sharedPhotos)
    .set({ ...changes, version })
    .where(and(eq(sharedPhotos.shareId, shareId), inArray(sharedPhotos.photoId, photoIds)));
}
