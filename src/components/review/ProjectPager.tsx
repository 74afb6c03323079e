import { memo, useCallback, type ReactNode } from 'react';

import type { SwipeDecision } from '@/components/pager/pagerGeometry';
import type { RenderImage } from '@/components/pager/PhotoCard';
import { PhotoPager, type PhotoPagerProps } from '@/components/pager/PhotoPager';
import { AssetImage } from '@/components/photo/AssetImage';
import { DecisionBadge } from '@/components/photo/DecisionBadge';
import { SwipeBackLock } from '@/components/ui';
import { useDecisionActions } from '@/hooks/review/useDecisionActions';
import { useProjectState, useProjectStore } from '@/hooks/useProjectStore';
import { getPhoto } from '@/store/projectStore';

import { PhotoDetails } from './PhotoDetails';

type ProjectPagerProps = Pick<
  PhotoPagerProps,
  | 'photoIds'
  | 'currentPhotoId'
  | 'onCurrentPhotoChange'
  | 'header'
  | 'footer'
  | 'summary'
  | 'emptyState'
> & {
  /** Whether `onCurrentPhotoChange` accepts any photo. If not, Undo stops at an unlisted one. */
  canShowUnlistedPhotos?: boolean;
};

const ProjectThumbnail = memo(function ProjectThumbnail(props: { photoId: string }): ReactNode {
  const assetId = useProjectState((state) => getPhoto(state, props.photoId).assetId);
  const decision = useProjectState((state) => getPhoto(state, props.photoId).decision);
  return (
    <>
      <AssetImage assetId={assetId} size="thumbnail" />
      <DecisionBadge decision={decision} size={15} />
    </>
  );
});

function renderThumbnail(photoId: string): ReactNode {
  return <ProjectThumbnail photoId={photoId} />;
}

/** The host's pager over any ordered list of the project's photos. */
export function ProjectPager({
  canShowUnlistedPhotos = false,
  ...pagerProps
}: ProjectPagerProps): ReactNode {
  const { photoIds, currentPhotoId, onCurrentPhotoChange } = pagerProps;
  const store = useProjectStore();
  const { applyDecisions, undoLastStep } = useDecisionActions();
  const currentDecision = useProjectState((state) =>
    currentPhotoId === null ? 'undecided' : getPhoto(state, currentPhotoId).decision,
  );
  const undoPhotoId = useProjectState(
    (state) => state.lastUndoStep?.inverseChanges[0]?.photoId ?? null,
  );

  const getStoredPhoto = useCallback(
    (photoId: string) => getPhoto(store.getState(), photoId),
    [store],
  );
  const renderImage = useCallback<RenderImage>(
    (photoId, onLoad, onError) => (
      <AssetImage
        assetId={getStoredPhoto(photoId).assetId}
        size="full"
        onLoad={onLoad}
        onError={onError}
      />
    ),
    [getStoredPhoto],
  );

  async function handleDecide(photoId: string, decision: SwipeDecision): Promise<void> {
    const isSaved = await applyDecisions([{ photoId, decision }]);
    if (!isSaved) {
      onCurrentPhotoChange(photoId);
    }
  }

  function handleUndo(): void {
    void undoLastStep();
    onCurrentPhotoChange(undoPhotoId);
  }

  return (
    <>
      <SwipeBackLock />
      <PhotoPager
        {...pagerProps}
        currentDecision={currentDecision}
        onDecide={handleDecide}
        canUndo={undoPhotoId !== null && (canShowUnlistedPhotos || photoIds.includes(undoPhotoId))}
        onUndo={handleUndo}
        renderImage={renderImage}
        renderThumbnail={renderThumbnail}
        getImageSize={getStoredPhoto}
        details={currentPhotoId !== null && <PhotoDetails photoId={currentPhotoId} />}
      />
    </>
  );
}
