import { useEffect, useState } from 'react';

import { watchJoinedReview, type ReviewAccess } from '@/services/joinedReviews/watchJoinedReview';

import type { LoadState } from '../loadState';
import { useServices } from '../useServices';

/** Reads the review from SQLite and polls the server. `shareId` must not change while mounted. */
export function useReviewAccess(shareId: string): LoadState<ReviewAccess> {
  const services = useServices();
  const [state, setState] = useState<LoadState<ReviewAccess>>({ status: 'loading' });

  useEffect(() => services.joinedReviews.startPolling(shareId), [services, shareId]);
  useEffect(
    () =>
      watchJoinedReview(services, shareId, {
        onData: (data) =>
          setState((current) =>
            current.status === 'loaded' && current.data === data
              ? current
              : { status: 'loaded', data },
          ),
        onError: (error, retryLoad) => setState({ status: 'failed', error, retryLoad }),
      }),
    [services, shareId],
  );

  return state;
}
