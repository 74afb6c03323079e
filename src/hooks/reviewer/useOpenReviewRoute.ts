import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useReviewerSession } from './useReviewerSession';

type OpenReviewRoute = (
  route: 'grid' | 'notes' | 'shortlist' | 'shortlist-photo',
  params?: { photoId: string },
) => void;

export function useOpenReviewRoute(): OpenReviewRoute {
  const router = useRouter();
  const { shareId } = useReviewerSession();
  return useCallback(
    (route, params) => router.navigate({ pathname: `/reviews/${shareId}/${route}`, params }),
    [router, shareId],
  );
}
