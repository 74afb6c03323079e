import { BLURRY_SCORE_THRESHOLD, type DerivedHint } from '@shortroll/analysis';

import type { SqlReader, SqlTransaction } from './database';

export interface HintCounts {
  photoCount: number;
  blurryCount: number;
  similarGroupCount: number;
  withFacesCount: number;
}

/** Returns the ids of the changed hints. Equal rows are not written, so their triggers do not fire. */
export async function upsertHints(
  transaction: SqlTransaction,
  hints: readonly DerivedHint[],
  createdAt: number,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ photoId: string }>(
    `INSERT OR REPLACE INTO hints (photo_id, source, blur_score, face_count, similar_group,
       similar_group_size, rank_in_group, suggestion, reason, created_at)
     SELECT *, ? FROM (
       SELECT value ->> 'photoId', value ->> 'source', value ->> 'blurScore', value ->> 'faceCount',
         value ->> 'similarGroup', value ->> 'similarGroupSize', value ->> 'rankInGroup',
         value ->> 'suggestion', value ->> 'reason'
       FROM json_each(?)
       EXCEPT
       SELECT photo_id, source, blur_score, face_count, similar_group, similar_group_size,
         rank_in_group, suggestion, reason
       FROM hints)
     RETURNING photo_id AS photoId`,
    [createdAt, JSON.stringify(hints)],
  );
  return rows.map((row) => row.photoId);
}

export async function countHints(reader: SqlReader, projectId: string): Promise<HintCounts> {
  const [counts] = await reader.queryRows<HintCounts>(
    `SELECT count(*) AS photoCount,
       count(*) FILTER (WHERE blur_score >= ?) AS blurryCount,
       count(DISTINCT similar_group) AS similarGroupCount,
       count(*) FILTER (WHERE face_count > 0) AS withFacesCount
     FROM photos LEFT JOIN hints ON hints.photo_id = photos.id
     WHERE project_id = ?`,
    [BLURRY_SCORE_THRESHOLD, projectId],
  );
  return counts!;
}
