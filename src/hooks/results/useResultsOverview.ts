import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { loadResultsOverview, type ResultsOverview } from '@/services/results/resultsOverview';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useProjectState } from '../useProjectStore';

export function useResultsOverview(): LoadState<ResultsOverview> {
  const projectId = useProjectState((state) => state.project.id);
  return useLiveQuery(
    useCallback((reader: SqlReader) => loadResultsOverview(reader, projectId), [projectId]),
  );
}
