import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useProjectState, useProjectStore } from '@/hooks/useProjectStore';
import { listMatchingPhotoIds } from '@/services/review/reviewSession';
import { groupPhotosByScene, type SceneSection } from '@/services/review/sceneSections';
import { getPhoto } from '@/store/projectStore';

import { useReviewState } from './useReviewSession';

/** Returns the photos that match the filter now. The result keeps its identity until those change. */
export function useSceneSections(): SceneSection[] {
  const store = useProjectStore();
  const filter = useReviewState((state) => state.filter);
  const photoIds = useProjectState(useShallow((state) => listMatchingPhotoIds(state, filter)));
  return useMemo(
    () => groupPhotosByScene(photoIds.map((photoId) => getPhoto(store.getState(), photoId))),
    [store, photoIds],
  );
}
