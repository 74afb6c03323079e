import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { loadRunDetails, type RunDetails } from '@/services/history/runDetails';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useProjectState } from '../useProjectStore';

/** Loads the run in the route's `runId` parameter. */
export function useRunDetails(): LoadState<RunDetails | null> {
  const projectId = useProjectState((state) => state.project.id);
  const runId = Number(useLocalSearchParams<{ runId: string }>().runId) || 0;
  return useLiveQuery(
    useCallback(
      (reader: SqlReader) => loadRunDetails(reader, projectId, runId),
      [projectId, runId],
    ),
  );
}
