import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ThemedRefreshControl } from '@/components/ui';
import type { HistoryScope } from '@/database/historyRunRepository';
import { useTimeline } from '@/hooks/history/useTimeline';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { isOnSameDay } from '@/services/history/timeline';

import { EmptyTimeline } from './EmptyTimeline';
import { HistoryLoadState } from './HistoryLoadState';
import { TimelineRow } from './TimelineRow';

/** FlashList's default would keep a new run hidden above the top of the list. */
const CONTENT_POSITION = { disabled: true };

interface TimelineListProps {
  scope: HistoryScope;
  refresh: AsyncAction;
}

export function TimelineList({ scope, refresh }: TimelineListProps): ReactNode {
  const paddingBottom = useTabBarPadding();
  const { state, loadNextPage } = useTimeline(scope);

  if (state.status === 'loaded' && state.data.runs.length === 0) {
    return <EmptyTimeline {...scope} />;
  }
  return (
    <HistoryLoadState state={state}>
      {({ runs }) => (
        <FlashList
          testID="history-timeline"
          tabIndex={0}
          data={runs}
          keyExtractor={(run) => String(run.id)}
          getItemType={(run) => run.type}
          renderItem={({ item: run, index }) => (
            <TimelineRow
              projectId={scope.projectId}
              run={run}
              isFirstInCard={!isOnSameDay(run, runs[index - 1])}
              isLastInCard={!isOnSameDay(run, runs[index + 1])}
            />
          )}
          maintainVisibleContentPosition={CONTENT_POSITION}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          refreshControl={
            <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
          }
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </HistoryLoadState>
  );
}
