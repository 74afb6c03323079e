import type { createShareRequestSchema, HostShare, UpdateShareRequest } from '@shortroll/contract';
import type { z } from 'zod';

import type { ShareHost } from '../access/callers';
import { runWithAccountLock } from '../accounts/accountLock';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { replaceManifest, resendAiSuggestions } from '../photos/manifestService';
import { deleteAllPreviews } from '../previews/previewDeletion';
import { listPhotoIdsWithoutPreview } from '../previews/previewRepository';
import { suspendReviewers } from '../reviewers/reviewerRepository';
import { addMilliseconds, DAY_MS } from '../time';
import { generateInvitation } from './generateInvitation';
import { deleteShareWithPreviews } from './shareDeletion';
import { modifyShare, runWithShareLock } from './shareLock';
import { countSharesOfHost, findShareByIdOrProject, insertShare } from './shareRepository';
import { getShareStatus } from './shareStatus';
import type { ShareRow } from './shareTables';
import { mapHostShare } from './shareViews';

const MAX_SHARES_PER_ACCOUNT = 500;

type NewShare = z.output<typeof createShareRequestSchema> & { hostUserId: string };

interface ShareService {
  createShare(newShare: NewShare): Promise<HostShare>;
  updateShare(host: ShareHost, request: UpdateShareRequest): Promise<HostShare>;
  activateShare(host: ShareHost): Promise<HostShare>;
  revokeShare(host: ShareHost): Promise<HostShare>;
  reopenShare(host: ShareHost): Promise<HostShare>;
  rotateInvitation(host: ShareHost): Promise<HostShare>;
  deleteShare(host: ShareHost): Promise<void>;
}

export function createShareService(dependencies: ServerDependencies): ShareService {
  const { database, getCurrentTime } = dependencies;

  function computeExpiryTime(expiryDays: number): Date {
    return addMilliseconds(getCurrentTime(), expiryDays * DAY_MS);
  }

  async function insertShareWithManifest(
    transaction: Transaction,
    { photos, ...fields }: NewShare,
  ): Promise<ShareRow> {
    if ((await countSharesOfHost(transaction, fields.hostUserId)) >= MAX_SHARES_PER_ACCOUNT) {
      const message = `An account has at most ${MAX_SHARES_PER_ACCOUNT} shares`;
      throw new HttpError('storage_quota_exceeded', message);
    }
    const share = await insertShare(transaction, {
      ...fields,
      ...(await generateInvitation(transaction)),
      expiresAt: computeExpiryTime(fields.expiryDays),
    });
    if (!share) {
      throw new HttpError('conflict', `id ${fields.id} is already in use`);
    }
    await replaceManifest(transaction, share.id, photos);
    return share;
  }

  return {
    createShare: (newShare) =>
      runWithAccountLock(database, newShare.hostUserId, async (transaction) => {
        const share =
          (await findShareByIdOrProject(transaction, newShare)) ??
          (await insertShareWithManifest(transaction, newShare));
        return mapHostShare(share, dependencies);
      }),

    updateShare: (host, request) =>
      modifyShare(dependencies, host, async (transaction, share) => {
        if (request.showAi !== undefined && request.showAi !== share.showAi) {
          await resendAiSuggestions(transaction, share.id);
        }
        if (request.expiryDays === undefined) {
          return request;
        }
        const needsUpload =
          getShareStatus(share, getCurrentTime()) === 'expired' &&
          (await listPhotoIdsWithoutPreview(transaction, share.id)).length > 0;
        const changes = { ...request, expiresAt: computeExpiryTime(request.expiryDays) };
        // With its old `lastUploadAt`, the share would count as an abandoned upload at once.
        return needsUpload
          ? { ...changes, status: 'uploading', lastUploadAt: getCurrentTime() }
          : changes;
      }),

    activateShare: (host) =>
      modifyShare(dependencies, host, async (transaction, share) => {
        if (share.status === 'revoked') {
          throw new HttpError('conflict', 'A revoked share must be reopened before activation');
        }
        const missingCount = (await listPhotoIdsWithoutPreview(transaction, share.id)).length;
        if (missingCount > 0) {
          throw new HttpError('previews_missing', `Photos without a preview: ${missingCount}`);
        }
        return share.status === 'uploading'
          ? { status: 'active', expiresAt: computeExpiryTime(share.expiryDays) }
          : null;
      }),

    revokeShare: (host) =>
      modifyShare(dependencies, host, async (transaction, share) => {
        await deleteAllPreviews(transaction, share.id);
        await suspendReviewers(transaction, share.id);
        return { status: 'revoked' };
      }),

    reopenShare: (host) =>
      modifyShare(dependencies, host, async (transaction, share) =>
        share.status === 'revoked'
          ? { status: 'uploading', ...(await generateInvitation(transaction)) }
          : null,
      ),

    rotateInvitation: (host) => modifyShare(dependencies, host, generateInvitation),

    deleteShare: (host) =>
      runWithShareLock(dependencies, host, (transaction, share) =>
        deleteShareWithPreviews(transaction, share.id),
      ),
  };
}
