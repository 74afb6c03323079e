import type { AiQuota } from '@shortroll/contract';

import { listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import { findShare } from '@/database/shareRepository';

import type { CloudContext } from './cloudContext';

/** What the host is asked to consent to. */
export interface CloudPlan {
  /** The requested photos that today's quota covers. */
  photoIds: string[];
  /** Those of `photoIds` that have no preview in an active share. */
  uploadPhotoIds: string[];
  /** The requested photos beyond the quota. */
  deferredCount: number;
  quota: AiQuota;
}

export function selectConsentedUploads(
  { uploadPhotoIds }: Pick<CloudPlan, 'uploadPhotoIds'>,
  photoIds: readonly string[],
): string[] {
  const consentedPhotoIds = new Set(uploadPhotoIds);
  return photoIds.filter((photoId) => consentedPhotoIds.has(photoId));
}

/** Returns the id of the project's share if it is active and belongs to the signed-in account. */
export async function findReusableShareId(
  { database, session, getTime }: CloudContext,
  projectId: string,
): Promise<string | null> {
  const share = await findShare(database, projectId);
  const isReusable =
    share?.status === 'active' &&
    share.expiresAt > getTime() &&
    share.hostUserId === session.store.getState().account?.userId;
  return isReusable ? share.id : null;
}

export async function createCloudPlan(
  context: CloudContext,
  projectId: string,
  requestedPhotoIds: readonly string[],
): Promise<CloudPlan> {
  const quota = await context.aiApi.fetchQuota();
  const photoIds = requestedPhotoIds.slice(0, quota.remainingCount);
  const shareId = await findReusableShareId(context, projectId);
  const sharedPhotoIds = new Set(
    shareId === null ? [] : await listSharedPhotoIds(context.database, projectId, ['uploaded']),
  );
  return {
    photoIds,
    uploadPhotoIds: photoIds.filter((photoId) => !sharedPhotoIds.has(photoId)),
    deferredCount: requestedPhotoIds.length - photoIds.length,
    quota,
  };
}
