import type { ReactNode } from 'react';

import { PagerSummary } from '@/components/pager/PagerSummary';
import { Button } from '@/components/ui';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useFinishAction } from '@/hooks/reviewer/useVoteActions';
import { useTranslation } from '@/i18n';
import { countOwnDecisions, findUnvotedPhotoId, isKeptByReviewer } from '@/store/reviewerStore';

import { ThumbnailImage } from './PreviewImage';

/** Follows the last photo of the listed round. */
export function VotingSummary(): ReactNode {
  const { t } = useTranslation();
  const { shareId, showPhoto } = useReviewerSession();
  const { runAction: finishRound } = useFinishAction();
  const unvotedPhotoId = useReviewerState((state) => findUnvotedPhotoId(state, state.photoIds));
  const counts = useReviewerState((state) => ({
    keep: countOwnDecisions(state, 'keep'),
    skip: countOwnDecisions(state, 'skip'),
    undecided: countOwnDecisions(state, 'undecided'),
  }));
  const keptPhotoIds = useReviewerState((state) =>
    state.photoIds.filter((photoId) => isKeptByReviewer(state, photoId)),
  );

  return (
    <PagerSummary
      counts={counts}
      completeTitle={t('reviewer.summary.completeTitle')}
      keptPhotoIds={keptPhotoIds}
      renderThumbnail={(photoId) => <ThumbnailImage shareId={shareId} photoId={photoId} />}
    >
      <Button label={t('reviewer.actions.finishAndTell')} onPress={finishRound} />
      {unvotedPhotoId !== null && (
        <Button
          label={t('reviewer.actions.voteOnRemaining', { count: counts.undecided })}
          variant="text"
          onPress={() => showPhoto(unvotedPhotoId)}
        />
      )}
    </PagerSummary>
  );
}
