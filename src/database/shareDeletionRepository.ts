import type { SqlReader, SqlTransaction } from './database';

/** Returns the ids of the shares to delete on the server. A null `hostUserId` means any account. */
export async function listShareDeletions(
  reader: SqlReader,
  hostUserId: string | null,
): Promise<string[]> {
  const rows = await reader.queryRows<{ shareId: string }>(
    'SELECT share_id AS shareId FROM share_deletions WHERE host_user_id = ifnull(?, host_user_id)',
    [hostUserId],
  );
  return rows.map((row) => row.shareId);
}

export interface ShareDeletionCounts {
  ownCount: number;
  /** Excludes expired shares, because their account may never sign in on this phone again. */
  otherAccountCount: number;
}

/** `userId` is the signed-in account, or null. */
export async function countShareDeletions(
  reader: SqlReader,
  userId: string | null,
  currentTime: number,
): Promise<ShareDeletionCounts> {
  const rows = await reader.queryRows<{ hostUserId: string }>(
    'SELECT host_user_id AS hostUserId FROM share_deletions WHERE host_user_id = ? OR expires_at > ?',
    [userId, currentTime],
  );
  const ownCount = rows.filter((row) => row.hostUserId === userId).length;
  return { ownCount, otherAccountCount: rows.length - ownCount };
}

/** Returns true when the phone knows of a share that the server may still have. */
export async function hasUndeletedShares(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows(
    'SELECT id FROM shares UNION ALL SELECT share_id FROM share_deletions LIMIT 1',
  );
  return rows.length > 0;
}

/** For a share that the server no longer has: removes it and its queued deletion. */
export async function purgeShare(transaction: SqlTransaction, shareId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM shares WHERE id = ?', [shareId]);
  await transaction.runStatement('DELETE FROM share_deletions WHERE share_id = ?', [shareId]);
}

export async function purgeAccountShares(
  transaction: SqlTransaction,
  hostUserId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM shares WHERE host_user_id = ?', [hostUserId]);
  await transaction.runStatement('DELETE FROM share_deletions WHERE host_user_id = ?', [
    hostUserId,
  ]);
}
