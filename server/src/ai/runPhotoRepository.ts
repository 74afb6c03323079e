import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { aiRunPhotos, type NewRunPhoto, type RunPhotoRow } from './aiTables';

type PhotoStatus = RunPhotoRow['status'];

function isInRun(runId: string, statuses?: PhotoStatus[]): SQL | undefined {
  return and(eq(aiRunPhotos.runId, runId), statuses && inArray(aiRunPhotos.status, statuses));
}

export async function insertRunPhotos(
  transaction: Transaction,
  photos: NewRunPhoto[],
): Promise<void> {
  await transaction.insert(aiRunPhotos).values(photos);
}

export async function listRunPhotos(
  database: Queryable,
  runId: string,
  statuses?: PhotoStatus[],
): Promise<RunPhotoRow[]> {
  return database
    .select()
    .from(aiRunPhotos)
    .where(isInRun(runId, statuses))
    .orderBy(aiRunPhotos.sortIndex);
}

export async function countRunPhotos(
  database: Queryable,
  runId: string,
  statuses: PhotoStatus[],
): Promise<number> {
  return database.$count(aiRunPhotos, isInRun(runId, statuses));
}

export async function findRunPhoto(
  database: Queryable,
  runId: string,
  photoId: string,
): Promise<RunPhotoRow | undefined> {
  const [photo] = await database
    .select()
    .from(aiRunPhotos)
    .where(and(isInRun(runId), eq(aiRunPhotos.photoId, photoId)));
  return photo;
}

export async function updateRunPhotos(
  transaction: Transaction,
  runId: string,
  photoIds: string[],
  changes: Partial<Pick<RunPhotoRow, 'status' | 'previewId' | 'measurements'>>,
): Promise<void> {
  await transaction
    .update(aiRunPhotos)
    .set(changes)
    .where(and(isInRun(runId), inArray(aiRunPhotos.photoId, photoIds)));
}
