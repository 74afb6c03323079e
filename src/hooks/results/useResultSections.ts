import { useMemo } from 'react';

import { buildResultSections, type PhotoIdsBySection } from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';

import { useProjectPhotos } from '../useProjectStore';

export function useResultSections({
  sharedPhotoIds,
  reviewers,
}: ResultsOverview): PhotoIdsBySection {
  const photos = useProjectPhotos();
  return useMemo(
    () => buildResultSections(photos, sharedPhotoIds, reviewers.length),
    [photos, sharedPhotoIds, reviewers.length],
  );
}
