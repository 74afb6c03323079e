import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ProjectFallbackScreen } from '@/components/review/ProjectFallbackScreen';
import { Button, EmptyState, Screen, TopBar } from '@/components/ui';
import type { JoinedReview } from '@/database/joinedReviewRepository';
import type { LoadState } from '@/hooks/loadState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { ForcedDarkTheme } from '@/theme';

/** The pager's skeleton, or the error that prevents it from loading. */
export function PendingScreen({ state }: { state: LoadState<never> }): ReactNode {
  return (
    <ForcedDarkTheme>
      <ProjectFallbackScreen state={state} />
    </ForcedDarkTheme>
  );
}

/** Shown when the connection was lost between joining and receiving the photos. */
export function FirstLoadScreen({ review }: { review: JoinedReview }): ReactNode {
  const { joinedReviews } = useServices();
  const { runAction: loadReview, error } = useAsyncAction(
    () => joinedReviews.refreshReview(review.id),
    { errorDisplay: 'inline' },
  );
  useEffect(() => void loadReview(), [loadReview]);

  return (
    <PendingScreen
      state={
        error === null ? { status: 'loading' } : { status: 'failed', error, retryLoad: loadReview }
      }
    />
  );
}

export function NotJoinedScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<TopBar />}>
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('reviewer.notFound.title')}
        message={t('reviewer.notFound.message')}
      >
        <Button label={t('reviewer.join.submit')} onPress={() => router.replace('/join')} />
      </EmptyState>
    </Screen>
  );
}
