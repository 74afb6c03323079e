// Leases use the database's clock, as graphile-worker's delayed jobs do.
import { and, eq, exists, isNull, lte, max, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/database';
import { aiRunPhotos, aiRuns, type RunPhotoRow } from './aiTables';

const isAvailable = and(
  eq(aiRunPhotos.status, 'queued'),
  or(isNull(aiRunPhotos.leaseExpiresAt), lte(aiRunPhotos.leaseExpiresAt, sql`now()`)),
);

/**
 * Locks a run that has an available photo, and returns its id. Holders are served round-robin, and
 * a holder's runs from oldest to newest.
 */
export async function lockNextRun(transaction: Transaction): Promise<string | undefined> {
  const holderRuns = alias(aiRuns, 'holder_runs');
  const holderLastLeasedAt = transaction
    .select({ time: max(holderRuns.lastLeasedAt) })
    .from(holderRuns)
    .where(eq(holderRuns.holderId, aiRuns.holderId));
  const availablePhotos = transaction
    .select({ photoId: aiRunPhotos.photoId })
    .from(aiRunPhotos)
    .where(and(eq(aiRunPhotos.runId, aiRuns.id), isAvailable));
  const [run] = await transaction
    .select({ id: aiRuns.id })
    .from(aiRuns)
    .where(and(eq(aiRuns.status, 'running'), exists(availablePhotos)))
    .orderBy(sql`${holderLastLeasedAt} NULLS FIRST`, aiRuns.createdAt)
    .limit(1)
    .for('no key update');
  return run?.id;
}

/** Leases the run's first available photo. Requires the run's row lock. */
export async function leasePhoto(
  transaction: Transaction,
  runId: string,
  leaseMs: number,
): Promise<RunPhotoRow | undefined> {
  const firstPhotoId = transaction
    .select({ photoId: aiRunPhotos.photoId })
    .from(aiRunPhotos)
    .where(and(eq(aiRunPhotos.runId, runId), isAvailable))
    .orderBy(aiRunPhotos.sortIndex)
    .limit(1);
  const [photo] = await transaction
    .update(aiRunPhotos)
    .set({
      attemptCount: sql`${aiRunPhotos.attemptCount} + 1`,
      leaseExpiresAt: sql`now() + make_interval(secs => ${leaseMs / 1000})`,
    })
    .where(and(eq(aiRunPhotos.runId, runId), eq(aiRunPhotos.photoId, firstPhotoId)))
    .returning();
  await transaction
    .update(aiRuns)
    .set({ lastLeasedAt: sql`now()` })
    .where(eq(aiRuns.id, runId));
  return photo;
}
