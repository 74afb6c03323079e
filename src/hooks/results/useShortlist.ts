import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getPublicationStatus, type PublicationStatus } from '@/services/results/publication';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { listMatchingPhotoIds } from '@/services/review/reviewSession';

import { useProjectState } from '../useProjectStore';

export interface Shortlist {
  /** In project order. */
  keptIds: readonly string[];
  /** Those of `keptIds` that reviewers can see. */
  publishableIds: readonly string[];
  status: PublicationStatus;
}

export function useShortlist({ share, uploadedPhotoIds }: ResultsOverview): Shortlist {
  const keptIds = useProjectState(useShallow((state) => listMatchingPhotoIds(state, 'kept')));
  const publishedIds = share?.shortlistPhotoIds ?? null;

  return useMemo(() => {
    const uploadedIds = new Set(uploadedPhotoIds);
    const publishableIds = keptIds.filter((photoId) => uploadedIds.has(photoId));
    return { keptIds, publishableIds, status: getPublicationStatus(publishedIds, publishableIds) };
  }, [keptIds, uploadedPhotoIds, publishedIds]);
}
