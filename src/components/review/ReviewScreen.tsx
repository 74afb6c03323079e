import { useCallback, type ReactNode } from 'react';

import { Screen, TopBar } from '@/components/ui';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession, useReviewState } from '@/hooks/review/useReviewSession';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { ForcedDarkTheme } from '@/theme';

import { FilterBar } from './FilterBar';
import { FilterEmptyState } from './FilterEmptyState';
import { ProjectPager } from './ProjectPager';
import { ReviewSummary } from './ReviewSummary';
import { ReviewToolbar } from './ReviewToolbar';

function useReviewSubtitle(): string {
  const { t } = useTranslation();
  const keptLabel = useKeptLabel();
  const hasTarget = useProjectState((state) => state.project.targetCount !== null);
  const photoIds = useReviewState((state) => state.photoIds);
  const currentPhotoId = useReviewState((state) => state.currentPhotoId);
  if (currentPhotoId === null) {
    return keptLabel;
  }
  const positionLabel = t('review.position', {
    position: photoIds.indexOf(currentPhotoId) + 1,
    total: photoIds.length,
  });
  return hasTarget ? `${positionLabel} · ${keptLabel}` : positionLabel;
}

function ReviewHeader(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const openGrid = useCallback(() => openRoute('grid'), [openRoute]);
  const title = useProjectState((state) => state.project.title);
  const subtitle = useReviewSubtitle();
  return (
    <>
      <TopBar
        title={title}
        subtitle={subtitle}
        action={{ label: t('review.openGrid'), icon: 'grid-outline', onPress: openGrid }}
      />
      <FilterBar />
    </>
  );
}

function ReviewPager(): ReactNode {
  const { showPhoto } = useReviewSession();
  const photoIds = useReviewState((state) => state.photoIds);
  const currentPhotoId = useReviewState((state) => state.currentPhotoId);
  return (
    <ProjectPager
      photoIds={photoIds}
      currentPhotoId={currentPhotoId}
      onCurrentPhotoChange={showPhoto}
      canShowUnlistedPhotos
      header={<ReviewHeader />}
      footer={<ReviewToolbar />}
      summary={<ReviewSummary />}
      emptyState={<FilterEmptyState />}
    />
  );
}

export function ReviewScreen(): ReactNode {
  return (
    <ForcedDarkTheme>
      <Screen>
        <ReviewPager />
      </Screen>
    </ForcedDarkTheme>
  );
}
