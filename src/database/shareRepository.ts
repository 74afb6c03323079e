import type { HostShare } from '@shortroll/contract';

import type { SqlValue } from '@/platform';

import type { SqlReader, SqlTransaction } from './database';

/** A share that the server has confirmed. */
export interface Share extends Omit<HostShare, 'title'> {
  hostUserId: string;
  hostEmail: string;
  /** False until reviewers could join for the first time. */
  wasActivated: boolean;
  /** The `sinceVersion` of the next poll. */
  stateVersion: number;
}

export type ShareDraft = Pick<Share, 'id' | 'projectId' | 'hostUserId' | 'hostEmail'>;

async function queryShares(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<Share[]> {
  const rows = await reader.queryRows<{ share: string }>(
    `SELECT json_object(
       'id', id, 'projectId', project_id, 'hostUserId', host_user_id, 'hostEmail', host_email,
       'status', status, 'expiresAt', expires_at, 'code', code, 'link', link,
       'showAi', json(iif(show_ai, 'true', 'false')),
       'wasActivated', json(iif(was_activated, 'true', 'false')),
       'roundNumber', round_number, 'roundPhotoIds', json(round_photo_ids),
       'shortlistPhotoIds', json(shortlist_photo_ids), 'stateVersion', state_version
     ) AS share
     FROM shares WHERE code IS NOT NULL AND ${condition}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.share) as Share);
}

export async function findShare(reader: SqlReader, projectId: string): Promise<Share | null> {
  const [share] = await queryShares(reader, 'project_id = ?', [projectId]);
  return share ?? null;
}

const IS_OPEN_SHARE_OF_HOST = `host_user_id = ? AND status IN ('uploading', 'active')`;

export function listOpenShares(reader: SqlReader, hostUserId: string): Promise<Share[]> {
  return queryShares(reader, IS_OPEN_SHARE_OF_HOST, [hostUserId]);
}

export function listStaleShares(reader: SqlReader, hostUserId: string): Promise<Share[]> {
  const condition = `${IS_OPEN_SHARE_OF_HOST} AND manifest_revision != synced_manifest_revision`;
  return queryShares(reader, condition, [hostUserId]);
}

export function listIncompleteShares(reader: SqlReader, hostUserId: string): Promise<Share[]> {
  const condition = `${IS_OPEN_SHARE_OF_HOST} AND (status = 'uploading' OR EXISTS (
    SELECT 1 FROM shared_photos
    WHERE shared_photos.project_id = shares.project_id AND shared_photos.status = 'pending'))`;
  return queryShares(reader, condition, [hostUserId]);
}

/**
 * Records the share before the request that creates it, so that it can be deleted even if the
 * response is lost. Returns the id of the account's earlier draft when there is one.
 */
export async function saveShareDraft(
  transaction: SqlTransaction,
  { id, projectId, hostUserId, hostEmail }: ShareDraft,
): Promise<string> {
  const [earlierDraft] = await transaction.queryRows<{ id: string }>(
    'SELECT id FROM shares WHERE project_id = ? AND host_user_id = ?',
    [projectId, hostUserId],
  );
  if (earlierDraft) {
    return earlierDraft.id;
  }
  await deleteShareRow(transaction, projectId);
  await transaction.runStatement(
    `INSERT INTO shares (id, project_id, host_user_id, host_email, status, expires_at)
     VALUES (?, ?, ?, ?, 'uploading', 0)`,
    [id, projectId, hostUserId, hostEmail],
  );
  return id;
}

/** Leaves `show_ai` alone, because the phone's value is the newer one. */
export async function updateShareRow(transaction: SqlTransaction, share: HostShare): Promise<void> {
  await transaction.runStatement(
    `UPDATE shares SET id = ?, status = ?, expires_at = ?, code = ?, link = ?, round_number = ?,
       round_photo_ids = ?, shortlist_photo_ids = ?
     WHERE project_id = ?`,
    [
      share.id,
      share.status,
      share.expiresAt,
      share.code,
      share.link,
      share.roundNumber,
      JSON.stringify(share.roundPhotoIds),
      JSON.stringify(share.shortlistPhotoIds),
      share.projectId,
    ],
  );
}

/** Returns true for the share's first activation, after which polling starts from version 0. */
export async function markShareActivated(
  transaction: SqlTransaction,
  projectId: string,
): Promise<boolean> {
  const rowCount = await transaction.runStatement(
    'UPDATE shares SET was_activated = 1, state_version = 0 WHERE project_id = ? AND NOT was_activated',
    [projectId],
  );
  return rowCount > 0;
}

export async function updateShareStatus(
  transaction: SqlTransaction,
  { projectId, status, stateVersion }: Pick<Share, 'projectId' | 'status' | 'stateVersion'>,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE shares SET status = ?, state_version = ? WHERE project_id = ?',
    [status, stateVersion, projectId],
  );
}

export async function updateShowAi(
  transaction: SqlTransaction,
  projectId: string,
  showAi: boolean,
): Promise<void> {
  await transaction.runStatement('UPDATE shares SET show_ai = ? WHERE project_id = ?', [
    Number(showAi),
    projectId,
  ]);
  await incrementManifestRevision(transaction, projectId);
}

export async function incrementManifestRevision(
  transaction: SqlTransaction,
  projectId: string,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE shares SET manifest_revision = manifest_revision + 1 WHERE project_id = ?',
    [projectId],
  );
}

/** Returns null when the server has the current revision. */
export async function findUnsyncedManifestRevision(
  reader: SqlReader,
  shareId: string,
): Promise<number | null> {
  const [row] = await reader.queryRows<{ revision: number }>(
    `SELECT manifest_revision AS revision FROM shares
     WHERE id = ? AND manifest_revision != synced_manifest_revision`,
    [shareId],
  );
  return row?.revision ?? null;
}

export async function updateSyncedManifestRevision(
  transaction: SqlTransaction,
  shareId: string,
  revision: number,
): Promise<void> {
  await transaction.runStatement('UPDATE shares SET synced_manifest_revision = ? WHERE id = ?', [
    revision,
    shareId,
  ]);
}

/** Keeps the project's feedback. A trigger queues the share's deletion on the server. */
export async function deleteShareRow(
  transaction: SqlTransaction,
  projectId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM shares WHERE project_id = ?', [projectId]);
}
