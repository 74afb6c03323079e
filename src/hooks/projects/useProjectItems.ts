import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { listProjectItems, type ProjectListItem } from '@/services/projects/projectList';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

export function useProjectItems(): LoadState<ProjectListItem[]> {
  const { getTime } = useServices();
  return useLiveQuery(
    useCallback((reader: SqlReader) => listProjectItems(reader, getTime()), [getTime]),
  );
}
