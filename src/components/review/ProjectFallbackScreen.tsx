import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { PagerSkeleton } from '@/components/pager/PagerSkeleton';
import { Button, EmptyState, LoadStateView, Screen, TopBar } from '@/components/ui';
import type { LoadState } from '@/hooks/loadState';
import { useTranslation } from '@/i18n';

/** Shown while the project loads, when loading failed, and when the project does not exist. */
export function ProjectFallbackScreen({ state }: { state: LoadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<TopBar />}>
      <LoadStateView state={state} skeleton={<PagerSkeleton />}>
        {() => (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('review.notFound.title')}
            message={t('review.notFound.message')}
          >
            <Button label={t('review.notFound.action')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </LoadStateView>
    </Screen>
  );
}
