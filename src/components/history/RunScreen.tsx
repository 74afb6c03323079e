import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LockedFeature } from '@/components/pro/LockedFeature';
import { GridSkeleton } from '@/components/photo/GridSkeleton';
import { Button, EmptyState, LoadStateView, Screen, TopBar } from '@/components/ui';
import { useRunDetails } from '@/hooks/history/useRunDetails';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

import { RunPhotoGrid } from './RunPhotoGrid';

function RunNotFound(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="time"
      tone="neutral"
      title={t('history.run.notFoundTitle')}
      message={t('history.run.notFoundMessage')}
    >
      <Button label={t('history.run.openHistory')} onPress={() => router.dismissTo('/history')} />
    </EmptyState>
  );
}

export function RunScreen(): ReactNode {
  const { t, formatDay } = useTranslation();
  const isPro = useIsPro();
  const projectTitle = useProjectState((state) => state.project.title);
  const detailsState = useRunDetails();
  const run = isPro && detailsState.status === 'loaded' ? detailsState.data?.run : undefined;
  const title = run ? formatDay(run.startedAt) : t('common.tabs.history');

  return (
    <Screen
      isEdgeToEdge={run !== undefined}
      header={<TopBar title={title} subtitle={projectTitle} />}
    >
      {isPro ? (
        <LoadStateView state={detailsState} skeleton={<GridSkeleton />}>
          {(details) => (details ? <RunPhotoGrid {...details} /> : <RunNotFound />)}
        </LoadStateView>
      ) : (
        <LockedFeature feature="history" />
      )}
    </Screen>
  );
}
