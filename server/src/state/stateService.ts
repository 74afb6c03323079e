import type { HostState, ReviewerPhoto, ReviewerState } from '@shortroll/contract';

import type { ShareHost, ShareReviewer } from '../access/callers';
import type { ServerDependencies } from '../dependencies';
import type { PhotoRow } from '../photos/photoTables';
import { getReviewerOrder } from '../reviewers/orderRepository';
import { findShareBy } from '../shares/shareRepository';
import { getShareStatus } from '../shares/shareStatus';
import { mapHostShare, mapReviewerShare } from '../shares/shareViews';
import { loadChangePage } from './changePage';
import { mapCommonState, mapHostPhoto, mapReviewer, mapReviewerPhotos } from './stateViews';

interface StateService {
  getHostState(host: ShareHost, sinceVersion: number): Promise<HostState>;
  getReviewerState(reviewer: ShareReviewer, sinceVersion: number): Promise<ReviewerState>;
}

export function createStateService(dependencies: ServerDependencies): StateService {
  const { database, getCurrentTime } = dependencies;

  async function loadReviewerPhotos(
    reviewer: ShareReviewer,
    photos: PhotoRow[],
  ): Promise<ReviewerPhoto[]> {
    if (photos.length === 0) {
      return [];
    }
    const [order, share] = await Promise.all([
      getReviewerOrder(database, reviewer.reviewerId),
      findShareBy(database, 'id', reviewer.share.id),
    ]);
    return mapReviewerPhotos(photos, order, share?.showAi ?? false);
  }

  return {
    async getHostState(host, sinceVersion) {
      const page = await loadChangePage(database, host, sinceVersion);
      const { share, photos, reviewers } = page;
      return {
        ...mapCommonState(page),
        status: getShareStatus(host.share, getCurrentTime()),
        share: share && mapHostShare(share, dependencies),
        photos: photos.filter((photo) => !photo.isRemoved).map(mapHostPhoto),
        removedPhotoIds: photos.filter((photo) => photo.isRemoved).map((photo) => photo.photoId),
        reviewers: reviewers.filter(({ status }) => status !== 'removed').map(mapReviewer),
        removedReviewerIds: reviewers
          .filter(({ status }) => status === 'removed')
          .map(({ id }) => id),
      };
    },

    async getReviewerState(reviewer, sinceVersion) {
      const page = await loadChangePage(database, reviewer, sinceVersion);
      // A dropped photo has no preview either.
      const visiblePhotos = page.photos.filter((photo) => photo.previewId !== null);
      const hiddenPhotos = page.photos.filter((photo) => photo.previewId === null);
      return {
        ...mapCommonState(page),
        share: page.share && mapReviewerShare(page.share),
        reviewer: page.reviewers.map(mapReviewer)[0] ?? null,
        photos: await loadReviewerPhotos(reviewer, visiblePhotos),
        removedPhotoIds: hiddenPhotos.map((photo) => photo.photoId),
      };
    },
  };
}
