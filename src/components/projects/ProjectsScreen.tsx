import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  Button,
  EmptyState,
  LoadStateView,
  Screen,
  TabHeader,
  type ButtonProps,
} from '@/components/ui';
import { useProjectItems } from '@/hooks/projects/useProjectItems';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { ProjectList } from './ProjectList';
import { ProjectListSkeleton } from './ProjectListSkeleton';
import { ProjectOverlays, type ProjectOverlay } from './ProjectOverlays';
import { PendingDeletionNotice } from './SyncNotices';

function JoinReviewButton(buttonProps: Pick<ButtonProps, 'size' | 'icon'>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      label={t('projects.joinReview')}
      variant="secondary"
      onPress={() => router.navigate('/join')}
      {...buttonProps}
    />
  );
}

function EmptyProjectList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const paddingBottom = useTabBarPadding();
  return (
    <>
      <PendingDeletionNotice />
      <EmptyState
        icon="heart"
        hasCheckmark
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}
        contentStyle={{ paddingBottom }}
      >
        <Button
          label={t('common.tabs.newProject')}
          icon="add"
          onPress={() => router.navigate('/new-project')}
        />
        <JoinReviewButton />
      </EmptyState>
    </>
  );
}

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const itemsState = useProjectItems();
  const [overlay, setOverlay] = useState<ProjectOverlay | null>(null);
  const hasItems = itemsState.status === 'loaded' && itemsState.data.length > 0;

  return (
    <Screen
      isEdgeToEdge
      contentStyle={{ paddingTop: SPACING.xs }}
      header={
        <TabHeader
          title={t('common.tabs.projects')}
          trailing={hasItems && <JoinReviewButton size="small" icon="enter-outline" />}
        />
      }
    >
      <LoadStateView state={itemsState} skeleton={<ProjectListSkeleton />}>
        {(items) =>
          hasItems ? <ProjectList items={items} onOpenOverlay={setOverlay} /> : <EmptyProjectList />
        }
      </LoadStateView>
      <ProjectOverlays overlay={overlay} onChange={setOverlay} />
    </Screen>
  );
}
