import type { ReactNode } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { ThemedRefreshControl } from '@/components/ui';
import { useProjectRefresh } from '@/hooks/projects/useProjectRefresh';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { countSendableChanges, type ProjectListItem } from '@/services/projects/projectList';

import type { ProjectOverlay } from './ProjectOverlays';
import { SwipeableProjectCard } from './SwipeableProjectCard';
import { PendingDeletionNotice, UnsentChangesNotice } from './SyncNotices';

interface ProjectListProps {
  items: ProjectListItem[];
  onOpenOverlay: (overlay: ProjectOverlay) => void;
}

export function ProjectList({ items, onOpenOverlay }: ProjectListProps): ReactNode {
  const paddingBottom = useTabBarPadding();
  const refresh = useProjectRefresh();

  return (
    <Animated.FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <SwipeableProjectCard item={item} onOpenOverlay={onOpenOverlay} />}
      ListHeaderComponent={
        <>
          <PendingDeletionNotice />
          <UnsentChangesNotice count={countSendableChanges(items)} />
        </>
      }
      itemLayoutAnimation={LinearTransition}
      initialNumToRender={4}
      windowSize={5}
      refreshControl={
        <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
      }
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
