import type { SqlReader, SqlTransaction } from './database';

export async function findExportAlbumId(
  reader: SqlReader,
  projectId: string,
): Promise<string | null> {
  const [row] = await reader.queryRows<{ albumId: string }>(
    'SELECT album_id AS albumId FROM export_albums WHERE project_id = ?',
    [projectId],
  );
  return row?.albumId ?? null;
}

/**
 * Also deletes the photo rows of the project's previous album, and another project's row with
 * `albumId`: Android gives a new album the id of a deleted one that had the same title.
 */
export async function replaceExportAlbum(
  transaction: SqlTransaction,
  projectId: string,
  albumId: string,
): Promise<void> {
  await transaction.runStatement(
    'INSERT OR REPLACE INTO export_albums (project_id, album_id) VALUES (?, ?)',
    [projectId, albumId],
  );
  await transaction.runStatement(
    'DELETE FROM export_album_photos WHERE photo_id IN (SELECT id FROM photos WHERE project_id = ?)',
    [projectId],
  );
}

export async function listAlbumPhotoIds(reader: SqlReader, projectId: string): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    'SELECT id FROM photos JOIN export_album_photos ON photo_id = id WHERE project_id = ?',
    [projectId],
  );
  return rows.map(({ id }) => id);
}

export async function insertAlbumPhoto(
  transaction: SqlTransaction,
  photoId: string,
): Promise<void> {
  await transaction.runStatement(
    'INSERT OR IGNORE INTO export_album_photos (photo_id) VALUES (?)',
    [photoId],
  );
}

export async function deleteAlbumPhoto(
  transaction: SqlTransaction,
  photoId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM export_album_photos WHERE photo_id = ?', [photoId]);
}
