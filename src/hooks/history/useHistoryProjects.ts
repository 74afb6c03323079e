import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { listProjectSummaries, type ProjectSummary } from '@/database/projectSummaryRepository';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

/** The host's own projects, most recently changed first. */
export function useHistoryProjects(): LoadState<ProjectSummary[]> {
  const { getTime } = useServices();
  return useLiveQuery(
    useCallback(
      async (reader: SqlReader) => {
        const projects = await listProjectSummaries(reader, getTime());
        return projects.sort((left, right) => right.updatedAt - left.updatedAt);
      },
      [getTime],
    ),
  );
}
