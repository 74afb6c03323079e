import type { SqlReader, SqlTransaction } from './database';
import { incrementManifestRevision } from './shareRepository';

/** The manifest consists of the `pending` and `uploaded` photos. */
export type SharedPhotoStatus = 'pending' | 'uploaded' | 'unreadable';

export type SharedPhotoCounts = Record<SharedPhotoStatus, number>;

/** Returns the ids in project order. Reviewers see the `uploaded` photos. */
export async function listSharedPhotoIds(
  reader: SqlReader,
  projectId: string,
  statuses: readonly SharedPhotoStatus[],
): Promise<string[]> {
  const [row] = await reader.queryRows<{ photoIds: string }>(
    `SELECT json_group_array(photo_id ORDER BY sort_index) AS photoIds
     FROM shared_photos JOIN photos ON photos.id = photo_id
     WHERE shared_photos.project_id = ? AND status IN (SELECT value FROM json_each(?))`,
    [projectId, JSON.stringify(statuses)],
  );
  return JSON.parse(row?.photoIds ?? '[]') as string[];
}

export async function countSharedPhotos(
  reader: SqlReader,
  projectId: string,
): Promise<SharedPhotoCounts> {
  const rows = await reader.queryRows<{ status: SharedPhotoStatus; photoCount: number }>(
    'SELECT status, count(*) AS photoCount FROM shared_photos WHERE project_id = ? GROUP BY status',
    [projectId],
  );
  const counts = { pending: 0, uploaded: 0, unreadable: 0 };
  for (const { status, photoCount } of rows) {
    counts[status] = photoCount;
  }
  return counts;
}

/** Adds the photos as `pending`. One that was `unreadable` becomes `pending` again. */
export async function insertSharedPhotos(
  transaction: SqlTransaction,
  projectId: string,
  photoIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO shared_photos (photo_id, project_id, status)
     SELECT id, project_id, 'pending' FROM photos
     WHERE project_id = ? AND id IN (SELECT value FROM json_each(?))
     ON CONFLICT DO UPDATE SET status = 'pending' WHERE status = 'unreadable'`,
    [projectId, JSON.stringify(photoIds)],
  );
  await incrementManifestRevision(transaction, projectId);
}

export async function updateSharedPhotoStatus(
  transaction: SqlTransaction,
  photoIds: readonly string[],
  status: 'pending' | 'uploaded',
): Promise<void> {
  await transaction.runStatement(
    `UPDATE shared_photos SET status = ?
     WHERE status != 'unreadable' AND photo_id IN (SELECT value FROM json_each(?))`,
    [status, JSON.stringify(photoIds)],
  );
}

export async function markSharedPhotoUnreadable(
  transaction: SqlTransaction,
  projectId: string,
  photoId: string,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE shared_photos SET status = 'unreadable' WHERE photo_id = ?`,
    [photoId],
  );
  await incrementManifestRevision(transaction, projectId);
}

export async function deleteSharedPhotos(
  transaction: SqlTransaction,
  projectId: string,
  statuses: readonly SharedPhotoStatus[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM shared_photos WHERE project_id = ? AND status IN (SELECT value FROM json_each(?))',
    [projectId, JSON.stringify(statuses)],
  );
  await incrementManifestRevision(transaction, projectId);
}

export async function updateHostHint(
  transaction: SqlTransaction,
  photoId: string,
  hostHint: string,
): Promise<void> {
  await transaction.runStatement('UPDATE photos SET host_hint = ? WHERE id = ?', [
    hostHint,
    photoId,
  ]);
}
