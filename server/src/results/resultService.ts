import type { HostShare, StartRoundRequest } from '@shortroll/contract';

import type { ShareHost } from '../access/callers';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { listManifestPhotos } from '../photos/photoRepository';
import { createPhotoNotFoundError } from '../shares/shareErrors';
import { modifyShare } from '../shares/shareLock';
import { getShareStatus } from '../shares/shareStatus';
import type { ShareRow } from '../shares/shareTables';

interface ResultService {
  startRound(host: ShareHost, request: StartRoundRequest): Promise<HostShare>;
  publishShortlist(host: ShareHost, photoIds: string[]): Promise<HostShare>;
  unpublishShortlist(host: ShareHost): Promise<HostShare>;
}

export function createResultService(dependencies: ServerDependencies): ResultService {
  async function assertPhotosShared(
    transaction: Transaction,
    share: ShareRow,
    photoIds: string[],
  ): Promise<void> {
    const status = getShareStatus(share, dependencies.getCurrentTime());
    if (status !== 'active') {
      throw new HttpError('conflict', `The share must be active, but its status is ${status}`);
    }
    const photos = await listManifestPhotos(transaction, share.id);
    const sharedPhotoIds = new Set(photos.map((photo) => photo.photoId));
    const unknownPhotoId = photoIds.find((photoId) => !sharedPhotoIds.has(photoId));
    if (unknownPhotoId !== undefined) {
      throw createPhotoNotFoundError(unknownPhotoId);
    }
  }

  return {
    startRound: (host, { roundNumber, photoIds }) =>
      modifyShare(dependencies, host, async (transaction, share) => {
        if (roundNumber === share.roundNumber) {
          return null;
        }
        if (roundNumber !== share.roundNumber + 1) {
          const message = `roundNumber must be ${share.roundNumber + 1}, received ${roundNumber}`;
          throw new HttpError('conflict', message);
        }
        await assertPhotosShared(transaction, share, photoIds);
        // A reviewer's app opens on a published shortlist, which would hide the round.
        return { roundNumber, roundPhotoIds: [...new Set(photoIds)], shortlistPhotoIds: null };
      }),

    publishShortlist: (host, photoIds) =>
      modifyShare(dependencies, host, async (transaction, share) => {
        await assertPhotosShared(transaction, share, photoIds);
        return { shortlistPhotoIds: [...new Set(photoIds)] };
      }),

    unpublishShortlist: (host) =>
      modifyShare(dependencies, host, async () => ({ shortlistPhotoIds: null })),
  };
}
