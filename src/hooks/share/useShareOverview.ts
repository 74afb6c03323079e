import { useCallback } from 'react';

import type { SqlReader } from '@/database/database';
import { loadShareOverview, type ShareOverview } from '@/services/sharing/shareOverview';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';
import { useProjectState } from '../useProjectStore';

export function useShareOverview(): LoadState<ShareOverview> {
  const projectId = useProjectState((state) => state.project.id);
  return useLiveQuery(
    useCallback((reader: SqlReader) => loadShareOverview(reader, projectId), [projectId]),
  );
}
