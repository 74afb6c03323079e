import { isSameDay } from 'date-fns/isSameDay';

import type { SqlReader } from '@/database/database';
import {
  findLatestEventId,
  listHistoryRuns,
  type HistoryRun,
  type HistoryScope,
} from '@/database/historyRunRepository';

export const TIMELINE_PAGE_SIZE = 30;

export interface Timeline {
  /** Newest first. */
  runs: HistoryRun[];
  hasMore: boolean;
}

export type LoadTimeline = (reader: SqlReader, runCount: number) => Promise<Timeline>;

/**
 * The returned function loads the newest `runCount` runs. Until another event is recorded, it
 * queries only the runs that it has not loaded yet.
 */
export function createTimelineLoader(scope: HistoryScope): LoadTimeline {
  let cache: { latestEventId: number | null; runs: HistoryRun[] } | null = null;

  return async (reader, runCount) => {
    const latestEventId = await findLatestEventId(reader);
    const cachedRuns = cache?.latestEventId === latestEventId ? cache.runs : [];
    // The additional run shows whether another page exists.
    const limit = runCount + 1 - cachedRuns.length;
    const nextRuns =
      limit > 0
        ? await listHistoryRuns(reader, scope, { limit, previousRun: cachedRuns.at(-1) })
        : [];
    const runs = [...cachedRuns, ...nextRuns];
    cache = { latestEventId, runs };
    return { runs: runs.slice(0, runCount), hasMore: runs.length > runCount };
  };
}

/** A run belongs to the local day on which it started. */
export function isOnSameDay(run: HistoryRun, otherRun: HistoryRun | undefined): boolean {
  return otherRun !== undefined && isSameDay(run.startedAt, otherRun.startedAt);
}
