import type { Reviewer } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export interface ReviewerProgress {
  id: string;
  displayName: string;
  /** Votes in the current round, on the photos that the round asks about. */
  voteCount: number;
  isFinished: boolean;
}

/** Returns the reviewers in the order in which they joined. */
export async function listReviewerProgress(
  reader: SqlReader,
  projectId: string,
): Promise<ReviewerProgress[]> {
  const rows = await reader.queryRows<
    Omit<ReviewerProgress, 'isFinished'> & { finishedAt: number | null }
  >(
    `WITH round_photos AS MATERIALIZED (
       SELECT photo_id, round_number FROM shared_photos JOIN shares USING (project_id)
       WHERE project_id = ?1 AND shared_photos.status != 'unreadable' AND (
         round_number = 1 OR photo_id IN (
           SELECT value FROM shares, json_each(round_photo_ids) WHERE project_id = ?1))
     ), vote_counts AS (
       SELECT reviewer_id, count(*) AS vote_count
       FROM round_photos CROSS JOIN votes USING (photo_id, round_number) GROUP BY reviewer_id
     )
     SELECT id, display_name AS displayName, finished_at AS finishedAt,
       ifnull(vote_count, 0) AS voteCount
     FROM reviewers LEFT JOIN vote_counts ON reviewer_id = id
     WHERE project_id = ?1 ORDER BY joined_at, id`,
    [projectId],
  );
  return rows.map(({ finishedAt, ...row }) => ({ ...row, isFinished: finishedAt !== null }));
}

export async function listReviewerIds(reader: SqlReader, projectId: string): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    'SELECT id FROM reviewers WHERE project_id = ?',
    [projectId],
  );
  return rows.map((row) => row.id);
}

export async function upsertReviewers(
  transaction: SqlTransaction,
  projectId: string,
  reviewers: readonly Reviewer[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO reviewers (id, project_id, display_name, joined_at, finished_round_number)
     SELECT value ->> 'id', ?, value ->> 'displayName', value ->> 'joinedAt',
       value ->> 'finishedRoundNumber'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       display_name = excluded.display_name, finished_round_number = excluded.finished_round_number`,
    [projectId, JSON.stringify(reviewers)],
  );
}

/** Call after a change to a reviewer or to the share's round. */
export async function updateFinishTimes(
  transaction: SqlTransaction,
  projectId: string,
  currentTime: number,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE reviewers
     SET finished_at = iif(finished_round_number >= round_number, ifnull(finished_at, ?), NULL)
     FROM shares WHERE shares.project_id = reviewers.project_id AND reviewers.project_id = ?`,
    [currentTime, projectId],
  );
}

/** Cascades to their votes and notes. */
export async function deleteReviewers(
  transaction: SqlTransaction,
  reviewerIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM reviewers WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(reviewerIds)],
  );
}

export async function deleteProjectFeedback(
  transaction: SqlTransaction,
  projectId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM reviewers WHERE project_id = ?', [projectId]);
  await transaction.runStatement(
    'DELETE FROM notes WHERE photo_id IN (SELECT id FROM photos WHERE project_id = ?)',
    [projectId],
  );
}
