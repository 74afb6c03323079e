import type { HostShare } from '@shortroll/contract';

import { deleteReviewers } from '@/database/reviewerRepository';
import { listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import type { Share } from '@/database/shareRepository';

import { ignoreNotFound } from './hostOutbox';
import { requireOwnShare, saveServerShare, type SharingContext } from './sharingContext';

/** Changes that need the server's answer. Each method stores that answer, or rejects. */
export interface ShareCommands {
  /** Replaces the code and link. Reviewers who have joined keep their access. */
  rotateInvitation(projectId: string): Promise<void>;
  /** Also deletes the reviewer's votes and notes. */
  removeReviewer(projectId: string, reviewerId: string): Promise<void>;
  /** Also unpublishes the shortlist. Ignores those of `photoIds` that reviewers cannot see. */
  startRound(projectId: string, photoIds: readonly string[]): Promise<void>;
  /** Ignores those of `photoIds` that reviewers cannot see. */
  publishShortlist(projectId: string, photoIds: readonly string[]): Promise<void>;
  unpublishShortlist(projectId: string): Promise<void>;
}

export function createShareCommands(context: SharingContext): ShareCommands {
  const { database, projectStores, shareApi } = context;

  async function changeShare(
    projectId: string,
    sendChange: (share: Share) => Promise<HostShare>,
  ): Promise<void> {
    const share = await requireOwnShare(context, projectId);
    await saveServerShare(context, await sendChange(share));
  }

  async function filterUploaded(projectId: string, photoIds: readonly string[]): Promise<string[]> {
    const uploadedIds = new Set(await listSharedPhotoIds(database, projectId, ['uploaded']));
    return photoIds.filter((photoId) => uploadedIds.has(photoId));
  }

  return {
    rotateInvitation: (projectId) =>
      changeShare(projectId, ({ id }) => shareApi.rotateInvitation(id)),

    async removeReviewer(projectId, reviewerId) {
      const { id } = await requireOwnShare(context, projectId);
      await shareApi.removeReviewer(id, reviewerId).catch(ignoreNotFound);
      await database.runTransaction((transaction) => deleteReviewers(transaction, [reviewerId]));
      await projectStores.refreshProject(projectId);
    },

    startRound: (projectId, photoIds) =>
      changeShare(projectId, async ({ id, roundNumber }) =>
        shareApi.startRound(id, {
          roundNumber: roundNumber + 1,
          photoIds: await filterUploaded(projectId, photoIds),
        }),
      ),

    publishShortlist: (projectId, photoIds) =>
      changeShare(projectId, async ({ id }) =>
        shareApi.publishShortlist(id, await filterUploaded(projectId, photoIds)),
      ),

    unpublishShortlist: (projectId) =>
      changeShare(projectId, ({ id }) => shareApi.unpublishShortlist(id)),
  };
}
