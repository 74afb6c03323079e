import {
  MAX_AI_PHOTOS_PER_DAY,
  MAX_AI_PHOTOS_PER_RUN,
  type CreateAiRunRequest,
} from '@shortroll/contract';

import { hashToken } from '../access/tokens';
import { findSessionUserId } from '../auth/authRepository';
import type { Transaction } from '../database/database';
import type { ProHolder } from '../entitlements/proHolderPolicy';
import { HttpError } from '../http/httpError';
import { listManifestPhotos } from '../photos/photoRepository';
import { consumeLimit } from '../rateLimits/rateLimitRepository';
import { createShareNotFoundError } from '../shares/shareErrors';
import { findShareBy } from '../shares/shareRepository';
import { isShareOpen } from '../shares/shareStatus';
import type { ShareRow } from '../shares/shareTables';
import { HOUR_MS } from '../time';
import type { NewRunPhoto, RunRow } from './aiTables';
import { enqueueAnalysisJobs } from './photoQueue';
import { getQuotaDay } from './quotaDay';
import { reserveQuota } from './quotaRepository';
import { insertRunPhotos } from './runPhotoRepository';
import { findRun, insertRun } from './runRepository';

/** A cancelled run is refunded, so the quota alone does not bound the number of stored runs. */
const MAX_RUNS_PER_HOUR = 100;

type RunRequest = CreateAiRunRequest & { runId: string };

async function getOwnShare(
  transaction: Transaction,
  holder: ProHolder,
  shareId: string,
  sessionToken: string | undefined,
): Promise<ShareRow> {
  const sessionUserId = sessionToken
    ? await findSessionUserId(transaction, hashToken(sessionToken))
    : undefined;
  const share = await findShareBy(transaction, 'id', shareId);
  if (!share || ![holder.userId, sessionUserId].includes(share.hostUserId)) {
    throw createShareNotFoundError();
  }
  return share;
}

/** A photo is queued if an open `share` has its preview, and otherwise needs an upload. */
async function createPhotoRows(
  transaction: Transaction,
  request: RunRequest,
  share: ShareRow | null,
  currentTime: Date,
): Promise<NewRunPhoto[]> {
  const manifest = share ? await listManifestPhotos(transaction, share.id) : [];
  const sharedPhotosById = new Map(manifest.map((photo) => [photo.photoId, photo]));
  const canReusePreviews = share !== null && isShareOpen(share, currentTime);
  const photoIds = request.photoIds ?? manifest.map((photo) => photo.photoId);

  return photoIds.map((photoId, sortIndex) => {
    const sharedPhoto = sharedPhotosById.get(photoId);
    const captureOffsetMs = request.captureOffsetsMs
      ? request.captureOffsetsMs[photoId]
      : sharedPhoto?.captureOffsetMs;
    const row = { runId: request.runId, photoId, sortIndex, captureOffsetMs };
    return canReusePreviews && sharedPhoto?.previewId
      ? { ...row, status: 'queued', shareId: share.id, previewId: sharedPhoto.previewId }
      : { ...row, status: 'missing' };
  });
}

async function chargeRun(transaction: Transaction, run: RunRow, photoCount: number): Promise<void> {
  if (photoCount > MAX_AI_PHOTOS_PER_RUN) {
    const message = `A run has at most ${MAX_AI_PHOTOS_PER_RUN} photos, received ${photoCount}`;
    throw new HttpError('ai_quota_exceeded', message);
  }
  const usedCount = await reserveQuota(transaction, run, photoCount);
  if (usedCount > MAX_AI_PHOTOS_PER_DAY) {
    const message = `The daily limit is ${MAX_AI_PHOTOS_PER_DAY} photos, and this run would make ${usedCount}`;
    throw new HttpError('ai_quota_exceeded', message);
  }
}

async function consumeRunLimit(
  transaction: Transaction,
  holderId: string,
  currentTime: Date,
): Promise<void> {
  const limit = { key: `ai-runs:${holderId}`, maxCount: MAX_RUNS_PER_HOUR, windowMs: HOUR_MS };
  if (!(await consumeLimit(transaction, limit, currentTime))) {
    throw new HttpError('rate_limited', `The limit is ${MAX_RUNS_PER_HOUR} runs an hour`);
  }
}

/** Does nothing if `holder` already has a run with `request.runId`. */
export async function createRun(
  transaction: Transaction,
  holder: ProHolder,
  request: RunRequest,
  currentTime: Date,
): Promise<void> {
  const { holderId } = holder;
  const { runId, shareId, sessionToken } = request;
  const run = await insertRun(transaction, {
    id: runId,
    holderId,
    quotaDay: getQuotaDay(currentTime),
    lastActivityAt: currentTime,
  });
  if (!run) {
    const existingRun = await findRun(transaction, runId);
    if (existingRun?.holderId !== holderId) {
      throw new HttpError('conflict', `runId ${runId} is already in use`);
    }
    return;
  }

  const share = shareId ? await getOwnShare(transaction, holder, shareId, sessionToken) : null;
  const photos = await createPhotoRows(transaction, request, share, currentTime);
  await consumeRunLimit(transaction, holderId, currentTime);
  await chargeRun(transaction, run, photos.length);
  await insertRunPhotos(transaction, photos);
  const queuedCount = photos.filter((photo) => photo.status === 'queued').length;
  await enqueueAnalysisJobs(transaction, queuedCount);
}
