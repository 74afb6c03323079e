import type { HintReason } from '@shortroll/analysis';

import type { SqlValue } from '@/platform';

import type { SqlReader, SqlTransaction } from './database';
import type { NotCheckedCause } from './photoAnalysisRepository';

export type Decision = 'undecided' | 'keep' | 'skip';

export interface DecisionChange {
  photoId: string;
  decision: Decision;
}

export interface PhotoHint {
  source: 'device' | 'cloud';
  blurScore: number;
  faceCount: number;
  similarGroup: string | null;
  similarGroupSize: number;
  /** 0 for the best frame, null outside a group. */
  rankInGroup: number | null;
  suggestion: 'keep' | 'skip' | 'none';
  reason: HintReason | null;
}

export interface NewPhoto {
  id: string;
  assetId: string;
  filename: string;
  takenAt: number | null;
  width: number;
  height: number;
  /** The photo's index in its project, from 0 and without gaps. */
  sortIndex: number;
  sceneIndex: number;
}

export interface Photo extends NewPhoto {
  decision: Decision;
  hostHint: string;
  keepVoteCount: number;
  skipVoteCount: number;
  noteCount: number;
  hint: PhotoHint | null;
  /** Set when the photo has no hint because its analysis failed. */
  notCheckedCause: NotCheckedCause | null;
}

/** Returns the rows as one JSON value, because each row that crosses to JavaScript has a cost. */
async function queryPhotos(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<Photo[]> {
  const [row] = await reader.queryRows<{ photos: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'assetId', asset_id, 'filename', filename, 'takenAt', taken_at,
       'width', width, 'height', height, 'sortIndex', sort_index, 'sceneIndex', scene_index,
       'decision', decision, 'hostHint', host_hint, 'keepVoteCount', keep_vote_count,
       'skipVoteCount', skip_vote_count, 'noteCount', note_count,
       'hint', CASE WHEN source IS NOT NULL THEN json_object(
         'source', source, 'blurScore', blur_score, 'faceCount', face_count,
         'similarGroup', similar_group, 'similarGroupSize', similar_group_size,
         'rankInGroup', rank_in_group, 'suggestion', suggestion, 'reason', reason) END,
       'notCheckedCause', CASE WHEN source IS NULL THEN (
         SELECT not_checked_cause FROM photo_analyses WHERE photo_id = photos.id) END
     ) ORDER BY sort_index) AS photos
     FROM photos LEFT JOIN hints ON hints.photo_id = photos.id
     WHERE ${condition}`,
    parameters,
  );
  return JSON.parse(row?.photos ?? '[]') as Photo[];
}

export function listProjectPhotos(reader: SqlReader, projectId: string): Promise<Photo[]> {
  return queryPhotos(reader, 'photos.project_id = ?', [projectId]);
}

export function listPhotosById(reader: SqlReader, photoIds: readonly string[]): Promise<Photo[]> {
  return queryPhotos(reader, 'photos.id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(photoIds),
  ]);
}

export async function insertPhotos(
  transaction: SqlTransaction,
  projectId: string,
  photos: readonly NewPhoto[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO photos
       (id, project_id, asset_id, filename, taken_at, width, height, sort_index, scene_index)
     SELECT value ->> 'id', ?, value ->> 'assetId', value ->> 'filename', value ->> 'takenAt',
       value ->> 'width', value ->> 'height', value ->> 'sortIndex', value ->> 'sceneIndex'
     FROM json_each(?)`,
    [projectId, JSON.stringify(photos)],
  );
}

export async function updateDecisions(
  transaction: SqlTransaction,
  changes: readonly DecisionChange[],
  decidedAt: number,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE photos SET
       decision = change.value ->> 'decision',
       decided_at = iif(change.value ->> 'decision' = 'undecided', NULL, ?)
     FROM json_each(?) AS change
     WHERE photos.id = change.value ->> 'photoId'`,
    [decidedAt, JSON.stringify(changes)],
  );
}

export async function updatePhotoOrder(
  transaction: SqlTransaction,
  photos: readonly Pick<NewPhoto, 'id' | 'sortIndex' | 'sceneIndex'>[],
): Promise<void> {
  const changes = photos.map(({ id, sortIndex, sceneIndex }) => ({ id, sortIndex, sceneIndex }));
  await transaction.runStatement(
    `UPDATE photos SET
       sort_index = change.value ->> 'sortIndex', scene_index = change.value ->> 'sceneIndex'
     FROM json_each(?) AS change
     WHERE photos.id = change.value ->> 'id'`,
    [JSON.stringify(changes)],
  );
}
