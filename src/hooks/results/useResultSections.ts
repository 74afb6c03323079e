import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { buildResultSections, type PhotoIdsBySection } from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { listPhotos } from '@/store/projectStore';

import { useProjectStore } from '../useProjectStore';

/** Updates only while the screen has focus, so that a swipe in a pager above it ranks nothing. */
export function useResultSections({
  sharedPhotoIds,
  reviewers,
}: ResultsOverview): PhotoIdsBySection {
  const store = useProjectStore();
  const [projectState, setProjectState] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setProjectState(store.getState());
      return store.subscribe((state) => setProjectState(state));
    }, [store]),
  );

  return useMemo(
    () => buildResultSections(listPhotos(projectState), sharedPhotoIds, reviewers.length),
    [projectState, sharedPhotoIds, reviewers.length],
  );
}
