import type { SqlReader, SqlTransaction } from './database';

export interface Project {
  id: string;
  title: string;
  createdAt: number;
  lastPhotoId: string | null;
  targetCount: number | null;
}

export async function findProject(reader: SqlReader, projectId: string): Promise<Project | null> {
  const [project] = await reader.queryRows<Project>(
    `SELECT id, title, created_at AS createdAt, last_photo_id AS lastPhotoId,
       target_count AS targetCount
     FROM projects WHERE id = ?`,
    [projectId],
  );
  return project ?? null;
}

export async function insertProject(
  transaction: SqlTransaction,
  { id, title, createdAt }: Pick<Project, 'id' | 'title' | 'createdAt'>,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO projects (id, title, created_at, updated_at) VALUES (?, ?, ?, ?)',
    [id, title, createdAt, createdAt],
  );
}

export async function updateLastPhotoId(
  transaction: SqlTransaction,
  projectId: string,
  photoId: string,
): Promise<void> {
  await transaction.runStatement('UPDATE projects SET last_photo_id = ? WHERE id = ?', [
    photoId,
    projectId,
  ]);
}

export async function updateProjectTimestamp(
  transaction: SqlTransaction,
  projectId: string,
  updatedAt: number,
): Promise<void> {
  await transaction.runStatement('UPDATE projects SET updated_at = ? WHERE id = ?', [
    updatedAt,
    projectId,
  ]);
}

export async function updateProjectTitle(
  transaction: SqlTransaction,
  projectId: string,
  title: string,
): Promise<void> {
  await transaction.runStatement('UPDATE projects SET title = ? WHERE id = ?', [title, projectId]);
}

export async function updateTargetCount(
  transaction: SqlTransaction,
  projectId: string,
  targetCount: number | null,
): Promise<void> {
  await transaction.runStatement('UPDATE projects SET target_count = ? WHERE id = ?', [
    targetCount,
    projectId,
  ]);
}

/** Cascades to the project's photos, hints, history, share and feedback. */
export async function deleteProjectRow(
  transaction: SqlTransaction,
  projectId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM projects WHERE id = ?', [projectId]);
}
