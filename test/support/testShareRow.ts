import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/database';

export interface ShareRowOptions {
  status?: 'uploading' | 'active' | 'revoked' | 'expired';
  expiresAt?: number;
  code?: string | null;
  reviewerCount?: number;
}

/** Marks a project as shared on the phone alone, for tests that have no server. */
export async function insertTestShareRow(
  database: Database,
  projectId: string,
  {
    status = 'active',
    expiresAt = Number.MAX_SAFE_INTEGER,
    code = 'K7M4QX',
    reviewerCount = 0,
  }: ShareRowOptions = {},
) {
  await database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO shares (id, project_id, host_user_id, status, expires_at, code)
       VALUES (?, ?, 'host', ?, ?, ?)`,
      [randomUUID(), projectId, status, expiresAt, code],
    );
    for (let index = 0; index < reviewerCount; index++) {
      await transaction.runStatement(
        'INSERT INTO reviewers (id, project_id, display_name, joined_at) VALUES (?, ?, ?, 0)',
        [randomUUID(), projectId, `Reviewer ${index}`],
      );
    }
  });
}
