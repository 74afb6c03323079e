import type { ReactNode } from 'react';

import { PagerSummary } from '@/components/pager/PagerSummary';
import { ProjectThumbnailImage } from '@/components/photo/ProjectThumbnailImage';
import { Button } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession } from '@/hooks/review/useReviewSession';
import { useProjectPhotos, useProjectState } from '@/hooks/useProjectStore';
import { useTranslation, type Translate } from '@/i18n';

function describeTarget(t: Translate, keptCount: number, targetCount: number): string {
  if (keptCount === targetCount) {
    return t('review.summary.onTarget');
  }
  return keptCount > targetCount
    ? t('review.summary.overTarget', { count: keptCount - targetCount, targetCount })
    : t('review.summary.underTarget', { count: targetCount - keptCount });
}

function NextSteps({ undecidedCount }: { undecidedCount: number }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { selectFilter } = useReviewSession();
  return (
    <>
      {undecidedCount > 0 ? (
        <Button
          label={t('review.actions.reviewUndecided', { count: undecidedCount })}
          onPress={() => selectFilter('undecided')}
        />
      ) : (
        <Button label={t('review.actions.seeResults')} onPress={() => openRoute('results')} />
      )}
      <Button
        label={t('review.actions.invitePeople')}
        variant="text"
        onPress={() => openRoute('share')}
      />
    </>
  );
}

/** Follows the last photo of the selected filter. */
export function ReviewSummary(): ReactNode {
  const { t } = useTranslation();
  const { kept, skipped, undecided } = useProjectState((state) => state.filterCounts);
  const targetCount = useProjectState((state) => state.project.targetCount);
  const keptPhotos = useProjectPhotos().filter(({ decision }) => decision === 'keep');

  return (
    <PagerSummary
      counts={{ keep: kept, skip: skipped, undecided }}
      completeTitle={t('review.summary.completeTitle')}
      message={targetCount === null ? undefined : describeTarget(t, kept, targetCount)}
      keptPhotoIds={keptPhotos.map(({ id }) => id)}
      renderThumbnail={(photoId) => <ProjectThumbnailImage photoId={photoId} />}
    >
      <NextSteps undecidedCount={undecided} />
    </PagerSummary>
  );
}
