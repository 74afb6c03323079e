import { displayNameSchema, type Invitation } from '@shortroll/contract';

import {
  deleteJoinedReview,
  findJoinedReview,
  saveMembership,
  updateClosedFlag,
} from '@/database/joinedReviewRepository';

import type { ReviewerContext } from './reviewerContext';

async function deletePreviews(context: ReviewerContext, shareId: string): Promise<void> {
  context.offlineDownloads.cancelDownload(shareId);
  await context.previewCache.clearShare(shareId);
}

async function isReviewOpen({ database }: ReviewerContext, shareId: string): Promise<boolean> {
  const review = await findJoinedReview(database, shareId);
  return review !== null && !review.isClosed;
}

/** Returns the share's id. */
export async function joinShare(
  { api, credentials, database, preferences, getTime }: ReviewerContext,
  invitation: Invitation,
  typedName: string,
): Promise<string> {
  const displayName = displayNameSchema.parse(typedName);
  const joinSecret = await credentials.getJoinSecret();
  const membership = await api.joinShare({ ...invitation, displayName, joinSecret });
  await credentials.saveDeviceToken(membership.shareId, membership.deviceToken);
  await database.runTransaction((transaction) =>
    saveMembership(transaction, { ...membership, displayName, updatedAt: getTime() }),
  );
  await preferences.updatePreferences({ displayName });
  return membership.shareId;
}

/** Keeps the votes, the outbox and the token, because the host can reopen the share. */
export async function closeReview(context: ReviewerContext, shareId: string): Promise<void> {
  if (await isReviewOpen(context, shareId)) {
    await context.database.runTransaction((transaction) =>
      updateClosedFlag(transaction, shareId, true),
    );
    await deletePreviews(context, shareId);
  }
}

export async function removeReview(context: ReviewerContext, shareId: string): Promise<void> {
  await context.database.runTransaction((transaction) => deleteJoinedReview(transaction, shareId));
  await context.credentials.deleteDeviceToken(shareId);
  await deletePreviews(context, shareId);
}

/** Completes a closing or a removal that ended between its commit and its file deletion. */
export async function deleteOrphanedPreviews(context: ReviewerContext): Promise<void> {
  for (const shareId of await context.previewCache.listCachedShareIds()) {
    if (!(await isReviewOpen(context, shareId))) {
      await deletePreviews(context, shareId);
    }
  }
}
