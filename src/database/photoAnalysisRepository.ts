import type { MeasuredPhoto, PhotoMeasurements } from '@shortroll/analysis';

import type { SqlReader, SqlTransaction } from './database';

export type AnalysisSource = PhotoMeasurements['source'];

export const ANALYSIS_SOURCES: readonly AnalysisSource[] = ['device', 'cloud'];

export type NotCheckedCause = 'missing' | 'not_allowed' | 'in_cloud' | 'unreadable' | 'timeout';

export type AnalysisOutcome =
  { measurements: PhotoMeasurements } | { notCheckedCause: NotCheckedCause };

export type PhotoAnalysis = AnalysisOutcome & { photoId: string };

export interface AnalysisScope {
  projectId: string;
  source: AnalysisSource;
}

export interface UnmeasuredPhoto {
  id: string;
  assetId: string;
  /** Null when the source has not attempted the photo. */
  notCheckedCause: NotCheckedCause | null;
}

/** Rejects for a photo of a deleted project, which ends that project's run. */
export async function upsertPhotoAnalyses(
  transaction: SqlTransaction,
  source: AnalysisSource,
  analyses: readonly PhotoAnalysis[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO photo_analyses (photo_id, source, measurements, not_checked_cause)
     SELECT value ->> 'photoId', ?, value ->> 'measurements', value ->> 'notCheckedCause'
     FROM json_each(?)`,
    [source, JSON.stringify(analyses)],
  );
}

export async function deleteNotCheckedAnalyses(
  transaction: SqlTransaction,
  { projectId, source }: AnalysisScope,
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM photo_analyses WHERE source = ? AND measurements IS NULL
       AND photo_id IN (SELECT id FROM photos WHERE project_id = ?)`,
    [source, projectId],
  );
}

/** In project order. Cloud measurements count for the device too, because they take precedence. */
export async function listUnmeasuredPhotos(
  reader: SqlReader,
  { projectId, source }: AnalysisScope,
): Promise<UnmeasuredPhoto[]> {
  const [row] = await reader.queryRows<{ photos: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'assetId', asset_id, 'notCheckedCause', own.not_checked_cause
     ) ORDER BY sort_index) AS photos
     FROM photos
     LEFT JOIN photo_analyses AS own ON own.photo_id = id AND own.source = ?
     LEFT JOIN photo_analyses AS cloud ON cloud.photo_id = id AND cloud.source = 'cloud'
     WHERE project_id = ? AND own.measurements IS NULL AND cloud.measurements IS NULL`,
    [source, projectId],
  );
  return JSON.parse(row?.photos ?? '[]') as UnmeasuredPhoto[];
}

/** Returns each photo's cloud measurements, or else its device measurements. */
export async function listMeasuredPhotos(
  reader: SqlReader,
  projectId: string,
): Promise<MeasuredPhoto[]> {
  const [row] = await reader.queryRows<{ photos: string }>(
    `SELECT json_group_array(json_object(
       'photoId', id, 'takenAt', taken_at,
       'measurements', json(coalesce(cloud.measurements, device.measurements))
     )) AS photos
     FROM photos
     LEFT JOIN photo_analyses AS device ON device.photo_id = id AND device.source = 'device'
     LEFT JOIN photo_analyses AS cloud ON cloud.photo_id = id AND cloud.source = 'cloud'
     WHERE project_id = ? AND coalesce(cloud.measurements, device.measurements) IS NOT NULL`,
    [projectId],
  );
  return JSON.parse(row?.photos ?? '[]') as MeasuredPhoto[];
}
