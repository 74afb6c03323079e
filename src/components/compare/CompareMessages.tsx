import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useReturnToReview } from '@/hooks/hints/useReturnToReview';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { hasUndecidedPhoto, type SimilarGroup } from '@/services/hints/similarGroups';
import { listPhotos } from '@/store/projectStore';

interface CompareSummaryProps {
  groups: readonly SimilarGroup[];
  onGroupIndexChange: (groupIndex: number) => void;
}

export function NoGroupsMessage(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const returnToReview = useReturnToReview();
  const isAnalyzed = useProjectState((state) =>
    listPhotos(state).every((photo) => photo.hint ?? photo.notCheckedCause),
  );

  return (
    <EmptyState
      icon="copy"
      title={t('review.empty.similar.title')}
      message={t(isAnalyzed ? 'hints.compare.noGroups' : 'review.empty.similar.message')}
    >
      {isAnalyzed ? (
        <Button label={t('hints.actions.keepReviewing')} onPress={returnToReview} />
      ) : (
        <Button label={t('review.actions.runAiReview')} onPress={() => openRoute('ai-review')} />
      )}
    </EmptyState>
  );
}

/** Follows the last group. */
export function CompareSummary({ groups, onGroupIndexChange }: CompareSummaryProps): ReactNode {
  const { t } = useTranslation();
  const returnToReview = useReturnToReview();
  const photos = groups.flatMap((group) => group.photos);
  const keptCount = photos.filter((photo) => photo.decision === 'keep').length;
  const undecidedGroupCount = groups.filter(hasUndecidedPhoto).length;
  const isComplete = undecidedGroupCount === 0;

  return (
    <EmptyState
      icon={isComplete ? 'heart' : 'flag'}
      hasCheckmark={isComplete}
      title={t(isComplete ? 'hints.compare.completeTitle' : 'hints.compare.endTitle')}
      message={t('hints.compare.summary', { keptCount, photoCount: photos.length })}
    >
      {!isComplete && (
        <Button
          label={t('hints.compare.showUndecided', { count: undecidedGroupCount })}
          onPress={() => onGroupIndexChange(groups.findIndex(hasUndecidedPhoto))}
        />
      )}
      <Button
        label={t('hints.actions.keepReviewing')}
        variant={isComplete ? 'primary' : 'text'}
        onPress={returnToReview}
      />
    </EmptyState>
  );
}
