import type { SqlReader, SqlTransaction } from './database';

export interface CloudBatch {
  /** The `runId` on the server. */
  id: string;
  photoIds: string[];
  /** Those of `photoIds` whose upload the host consented to. */
  uploadPhotoIds: string[];
  /** True once the server has confirmed the run. */
  isSubmitted: boolean;
}

interface CloudBatchRow {
  id: string;
  photoIds: string;
  uploadPhotoIds: string;
  isSubmitted: number;
}

interface QueuedCancellation {
  batchId: string;
  /** Null when the project is deleted. */
  projectId: string | null;
}

export async function insertCloudBatch(
  transaction: SqlTransaction,
  projectId: string,
  { id, photoIds, uploadPhotoIds }: Omit<CloudBatch, 'isSubmitted'>,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO cloud_batches (id, project_id, photo_ids, upload_photo_ids) VALUES (?, ?, ?, ?)',
    [id, projectId, JSON.stringify(photoIds), JSON.stringify(uploadPhotoIds)],
  );
}

/** In insertion order, without the stopped batches. */
export async function listCloudBatches(
  reader: SqlReader,
  projectId: string,
): Promise<CloudBatch[]> {
  const rows = await reader.queryRows<CloudBatchRow>(
    `SELECT id, photo_ids AS photoIds, upload_photo_ids AS uploadPhotoIds,
       is_submitted AS isSubmitted
     FROM cloud_batches WHERE project_id = ? AND NOT is_stopped ORDER BY rowid`,
    [projectId],
  );
  return rows.map(({ id, photoIds, uploadPhotoIds, isSubmitted }) => ({
    id,
    photoIds: JSON.parse(photoIds) as string[],
    uploadPhotoIds: JSON.parse(uploadPhotoIds) as string[],
    isSubmitted: isSubmitted === 1,
  }));
}

export async function markBatchSubmitted(
  transaction: SqlTransaction,
  batchId: string,
): Promise<void> {
  await transaction.runStatement('UPDATE cloud_batches SET is_submitted = 1 WHERE id = ?', [
    batchId,
  ]);
}

export async function deleteCloudBatch(
  transaction: SqlTransaction,
  batchId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM cloud_batches WHERE id = ?', [batchId]);
}

export async function queueBatchCancellations(
  transaction: SqlTransaction,
  projectId: string,
): Promise<void> {
  await transaction.runStatement('UPDATE cloud_batches SET is_stopped = 1 WHERE project_id = ?', [
    projectId,
  ]);
}

export function listQueuedCancellations(reader: SqlReader): Promise<QueuedCancellation[]> {
  return reader.queryRows<QueuedCancellation>(
    `SELECT id AS batchId, project_id AS projectId FROM cloud_batches
     WHERE is_stopped OR project_id IS NULL ORDER BY rowid`,
  );
}
