import { useCallback, useState } from 'react';

import type { SqlReader } from '@/database/database';
import type { HistoryScope } from '@/database/historyRunRepository';
import {
  createTimelineLoader,
  TIMELINE_PAGE_SIZE,
  type Timeline,
} from '@/services/history/timeline';

import type { LoadState } from '../loadState';
import { useLiveQuery } from '../useLiveQuery';

interface PagedTimeline {
  state: LoadState<Timeline>;
  loadNextPage(): void;
}

/** Reads `scope` once. For another scope, mount the component again with another `key`. */
export function useTimeline(scope: HistoryScope): PagedTimeline {
  const [loadTimeline] = useState(() => createTimelineLoader(scope));
  const [runCount, setRunCount] = useState(TIMELINE_PAGE_SIZE);
  const state = useLiveQuery(
    useCallback((reader: SqlReader) => loadTimeline(reader, runCount), [loadTimeline, runCount]),
  );

  return {
    state,
    loadNextPage() {
      if (state.status === 'loaded' && state.data.hasMore) {
        setRunCount(state.data.runs.length + TIMELINE_PAGE_SIZE);
      }
    },
  };
}
