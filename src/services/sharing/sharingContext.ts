import type { HostShare } from '@shortroll/contract';

import { ApiError } from '@/api/apiError';
import type { HostShareApi } from '@/api/hostShareApi';
import type { SqlTransaction } from '@/database/database';
import { deleteProjectFeedback, updateFinishTimes } from '@/database/reviewerRepository';
import {
  findShare,
  markShareActivated,
  updateShareRow,
  type Share,
} from '@/database/shareRepository';

import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';

/** The dependencies of every part of the sharing service. */
export interface SharingContext extends CoreServices {
  session: SessionService;
  shareApi: HostShareApi;
}

/** Rejects unless the project has a share that belongs to the signed-in account. */
export async function requireOwnShare(
  { database, session }: SharingContext,
  projectId: string,
): Promise<Share> {
  const share = await findShare(database, projectId);
  if (!share) {
    throw new ApiError('not_found', 404, `projectId ${projectId} has no share`);
  }
  if (share.hostUserId !== session.requireAccount().userId) {
    throw new ApiError('forbidden', 403, `shareId ${share.id} belongs to another account`);
  }
  return share;
}

/**
 * Stores the server's copy of a share. Returns true for its first activation, which deletes the
 * feedback of the project's previous share: those reviewers would join again and count twice.
 */
export async function writeServerShare(
  transaction: SqlTransaction,
  share: HostShare,
): Promise<boolean> {
  await updateShareRow(transaction, share);
  const isActivated = share.status === 'active' || share.status === 'expired';
  const isFirstActivation = isActivated && (await markShareActivated(transaction, share.projectId));
  if (isFirstActivation) {
    await deleteProjectFeedback(transaction, share.projectId);
  }
  return isFirstActivation;
}

export async function saveServerShare(
  { database, projectStores, getTime }: SharingContext,
  share: HostShare,
): Promise<void> {
  const isFeedbackDeleted = await database.runTransaction(async (transaction) => {
    const isFirstActivation = await writeServerShare(transaction, share);
    await updateFinishTimes(transaction, share.projectId, getTime());
    return isFirstActivation;
  });
  if (isFeedbackDeleted) {
    await projectStores.refreshProject(share.projectId);
  }
}
