import type { ImageProps } from 'expo-image';
import { memo, useCallback, type ReactNode } from 'react';

import type { RenderImage } from '@/components/pager/PhotoCard';
import { PhotoPager } from '@/components/pager/PhotoPager';
import { DecisionBadge } from '@/components/photo/DecisionBadge';
import { EmptyState } from '@/components/ui';
import { usePreviewPrefetch } from '@/hooks/reviewer/usePreviewPrefetch';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useVoteActions } from '@/hooks/reviewer/useVoteActions';
import { useTranslation } from '@/i18n';
import { getOwnDecision } from '@/store/reviewerStore';

import { PreviewImage, ThumbnailImage } from './PreviewImage';
import { ReviewerFooter } from './ReviewerFooter';
import { ReviewerHeader } from './ReviewerHeader';
import { SharedPhotoDetails } from './SharedPhotoDetails';
import { VotingSummary } from './VotingSummary';

interface CardImageProps extends Pick<ImageProps, 'onLoad'> {
  photoId: string;
  onUnavailable: () => void;
}

function CardImage({ photoId, ...callbacks }: CardImageProps): ReactNode {
  const { shareId } = useReviewerSession();
  const isCurrent = useReviewerState((state) => state.currentPhotoId === photoId);
  return (
    <PreviewImage
      shareId={shareId}
      photoId={photoId}
      priority={isCurrent ? 'visible' : 'upcoming'}
      {...callbacks}
    />
  );
}

const StripImage = memo(function StripImage({ photoId }: { photoId: string }): ReactNode {
  const { shareId } = useReviewerSession();
  const decision = useReviewerState((state) => getOwnDecision(state, photoId));
  return (
    <>
      <ThumbnailImage shareId={shareId} photoId={photoId} />
      <DecisionBadge decision={decision} size={15} />
    </>
  );
});

const renderImage: RenderImage = (photoId, onLoad, onError) => (
  <CardImage photoId={photoId} onLoad={onLoad} onUnavailable={onError} />
);

function renderThumbnail(photoId: string): ReactNode {
  return <StripImage photoId={photoId} />;
}

export function ReviewerPager(): ReactNode {
  const { t } = useTranslation();
  const { store, showPhoto } = useReviewerSession();
  const { castVote, undoLastVote } = useVoteActions();
  const photoIds = useReviewerState((state) => state.photoIds);
  const currentPhotoId = useReviewerState((state) => state.currentPhotoId);
  const canUndo = useReviewerState((state) => state.undoStack.length > 0);
  const currentDecision = useReviewerState((state) =>
    currentPhotoId === null ? 'undecided' : getOwnDecision(state, currentPhotoId),
  );
  const getImageSize = useCallback(
    (photoId: string) => store.getState().photosById.get(photoId),
    [store],
  );
  usePreviewPrefetch();

  return (
    <PhotoPager
      photoIds={photoIds}
      currentPhotoId={currentPhotoId}
      currentDecision={currentDecision}
      onCurrentPhotoChange={showPhoto}
      onDecide={castVote}
      canUndo={canUndo}
      onUndo={undoLastVote}
      renderImage={renderImage}
      renderThumbnail={renderThumbnail}
      getImageSize={getImageSize}
      header={<ReviewerHeader />}
      details={currentPhotoId !== null && <SharedPhotoDetails photoId={currentPhotoId} />}
      footer={<ReviewerFooter />}
      summary={<VotingSummary />}
      emptyState={
        <EmptyState
          icon="images"
          title={t('reviewer.empty.title')}
          message={t('reviewer.empty.message')}
        />
      }
    />
  );
}
