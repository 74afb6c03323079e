import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { JoinedNote } from '@/database/joinedNoteRepository';
import type { ReviewerSession } from '@/services/joinedReviews/reviewerSession';
import type { ReviewerState } from '@/store/reviewerStore';

/** Provided by the layout of `/reviews/[shareId]` while the review is open. */
export const ReviewerSessionContext = createContext<ReviewerSession | null>(null);

export function useReviewerSession(): ReviewerSession {
  const session = use(ReviewerSessionContext);
  if (!session) {
    throw new Error('useReviewerSession requires a ReviewerSessionContext provider');
  }
  return session;
}

/** Compares results shallowly, so `selector` may return a new array. */
export function useReviewerState<Value>(selector: (state: ReviewerState) => Value): Value {
  return useStore(useReviewerSession().store, useShallow(selector));
}

export function usePhotoNotes(photoId: string): JoinedNote[] {
  return useReviewerState((state) => state.notes.filter((note) => note.photoId === photoId));
}
