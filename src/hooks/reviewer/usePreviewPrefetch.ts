import { useEffect } from 'react';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useReviewerSession, useReviewerState } from './useReviewerSession';

const PREFETCH_PHOTO_COUNT = 8;

/** Downloads the photos that follow the current one, one at a time. */
export function usePreviewPrefetch(): void {
  const { previewCache } = useServices().joinedReviews;
  const { shareId } = useReviewerSession();
  const isOnline = useIsOnline();
  const upcomingPhotoIds = useReviewerState(({ photoIds, currentPhotoId }) => {
    const startIndex =
      currentPhotoId === null ? photoIds.length : photoIds.indexOf(currentPhotoId) + 1;
    return photoIds.slice(startIndex, startIndex + PREFETCH_PHOTO_COUNT);
  });

  useEffect(() => {
    const controller = new AbortController();
    async function prefetchPhotos(): Promise<void> {
      for (const photoId of upcomingPhotoIds) {
        await previewCache.prefetchPhoto(shareId, photoId, controller.signal);
      }
    }
    if (isOnline) {
      // A photo that fails here is requested again when its card mounts.
      prefetchPhotos().catch(() => undefined);
    }
    return () => controller.abort();
  }, [previewCache, shareId, upcomingPhotoIds, isOnline]);
}
