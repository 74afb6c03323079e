import type { SqlReader, SqlTransaction } from './database';

export interface CloudBatch {
  /** The `runId` on the server. */
  id: string;
  photoIds: string[];
  /** True once the server has confirmed the run. */
  isSubmitted: boolean;
}

export async function insertCloudBatch(
  transaction: SqlTransaction,
  projectId: string,
  { id, photoIds }: Pick<CloudBatch, 'id' | 'photoIds'>,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO cloud_batches (id, project_id, photo_ids) VALUES (?, ?, ?)',
    [id, projectId, JSON.stringify(photoIds)],
  );
}

/** In insertion order. */
export async function listCloudBatches(
  reader: SqlReader,
  projectId: string,
): Promise<CloudBatch[]> {
  const rows = await reader.queryRows<{ id: string; photoIds: string; isSubmitted: number }>(
    `SELECT id, photo_ids AS photoIds, is_submitted AS isSubmitted FROM cloud_batches
     WHERE project_id = ? ORDER BY rowid`,
    [projectId],
  );
  return rows.map(({ id, photoIds, isSubmitted }) => ({
    id,
    photoIds: JSON.parse(photoIds) as string[],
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
  await transaction.runStatement(
    'UPDATE cloud_batches SET project_id = NULL WHERE project_id = ?',
    [projectId],
  );
}

export async function listBatchIdsToCancel(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    'SELECT id FROM cloud_batches WHERE project_id IS NULL',
  );
  return rows.map((row) => row.id);
}
