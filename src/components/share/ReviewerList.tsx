import { useState, type ReactNode } from 'react';

import { Button, Icon, Row, RowGroup, Sheet, Text } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';

import { describeRound } from './describeRound';
import { ReviewerRow } from './ReviewerRow';

const COLLAPSED_ROW_COUNT = 6;

interface ReviewerListProps {
  share: Share;
  overview: ShareOverview;
}

export function ReviewerList({ share, overview }: ReviewerListProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [removedId, setRemovedId] = useState<string | null>(null);
  const removal = useShareAction(
    (reviewerId: string) => sharing.removeReviewer(share.projectId, reviewerId),
    { successMessage: t('share.reviewers.removed') },
  );

  const { reviewers } = overview;
  const { title, photoCount } = describeRound(t, share, overview.photoIds.length);
  const visibleReviewers = isExpanded ? reviewers : reviewers.slice(0, COLLAPSED_ROW_COUNT);
  const selectedReviewer = reviewers.find((reviewer) => reviewer.id === selectedId);

  function removeReviewer(reviewerId: string): void {
    setSelectedId(null);
    setRemovedId(reviewerId);
    void removal.runAction(reviewerId);
  }

  return (
    <>
      <RowGroup title={title}>
        {reviewers.length === 0 && (
          <Row
            icon="people-outline"
            label={t('share.reviewers.emptyTitle')}
            description={t('share.reviewers.emptyMessage')}
          />
        )}
        {visibleReviewers.map((reviewer) => (
          <ReviewerRow
            key={reviewer.id}
            reviewer={reviewer}
            photoCount={photoCount}
            isLoading={removal.isPending && reviewer.id === removedId}
            onPress={() => setSelectedId(reviewer.id)}
          />
        ))}
        {visibleReviewers.length < reviewers.length && (
          <Row
            label={t('share.reviewers.showAll', { reviewerCount: reviewers.length })}
            trailing={<Icon name="chevron-down" size={16} color="textSecondary" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={selectedReviewer !== undefined}
        title={t('share.reviewers.sheetTitle')}
        onClose={() => setSelectedId(null)}
      >
        {selectedReviewer && (
          <>
            <RowGroup>
              <ReviewerRow reviewer={selectedReviewer} photoCount={photoCount} />
            </RowGroup>
            <Text variant="small" color="textSecondary">
              {t('share.reviewers.removeMessage')}
            </Text>
            <Button
              variant="danger"
              label={t('share.reviewers.remove')}
              isDisabled={!isOnline || removal.isPending}
              onPress={() => removeReviewer(selectedReviewer.id)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
