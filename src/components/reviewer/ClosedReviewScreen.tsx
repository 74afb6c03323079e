import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Notice, Screen, TopBar } from '@/components/ui';
import type { JoinedReview } from '@/database/joinedReviewRepository';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';

function MissedChangesNotice({ review }: { review: JoinedReview }): ReactNode {
  const { t } = useTranslation();
  const { unsentVoteCount, unsentNoteCount } = review;
  const titleLines = [
    unsentVoteCount > 0 && t('reviewer.closed.missedVotes', { count: unsentVoteCount }),
    unsentNoteCount > 0 && t('reviewer.closed.missedNotes', { count: unsentNoteCount }),
  ].filter(Boolean);

  return (
    titleLines.length > 0 && (
      <Notice
        tone="warning"
        icon="time-outline"
        title={titleLines.join('\n')}
        message={t('reviewer.closed.missedMessage')}
      />
    )
  );
}

/** The server gives the same answer for an expired, revoked or deleted share and after a removal. */
export function ClosedReviewScreen({ review }: { review: JoinedReview }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  useAnnouncement(t('reviewer.closed.title'));

  return (
    <Screen
      header={<TopBar title={review.title} />}
      footer={
        <>
          <Button label={t('review.notFound.action')} onPress={() => router.dismissTo('/')} />
          <Button
            label={t('reviewer.actions.enterCode')}
            variant="text"
            onPress={() => router.navigate('/join')}
          />
        </>
      }
    >
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t('reviewer.closed.title')}
        message={t('reviewer.closed.message')}
      >
        <MissedChangesNotice review={review} />
      </EmptyState>
    </Screen>
  );
}
