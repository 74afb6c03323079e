import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ReviewSession, ReviewState } from '@/services/review/reviewSession';

/** Provided by the layout of `/projects/[projectId]`, after the project has loaded. */
export const ReviewSessionContext = createContext<ReviewSession | null>(null);

export function useReviewSession(): ReviewSession {
  const session = use(ReviewSessionContext);
  if (!session) {
    throw new Error('useReviewSession requires a ReviewSessionContext provider');
  }
  return session;
}

export function useReviewState<Value>(selector: (state: ReviewState) => Value): Value {
  return useStore(useReviewSession().store, selector);
}
