import { useRouter } from 'expo-router';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Badge, Screen, TopBar } from '@/components/ui';
import {
  usePhotoNotes,
  useReviewerSession,
  useReviewerState,
} from '@/hooks/reviewer/useReviewerSession';
import { useVoteProgress } from '@/hooks/reviewer/useVoteProgress';
import { useTranslation } from '@/i18n';
import { getOwnDecision } from '@/store/reviewerStore';
import { ForcedDarkTheme } from '@/theme';

import { ThumbnailImage } from './PreviewImage';

interface ReviewerTileProps {
  photoId: string;
  position: number;
}

const ReviewerTile = memo(function ReviewerTile({
  photoId,
  position,
}: ReviewerTileProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const router = useRouter();
  const { shareId, showPhoto } = useReviewerSession();
  const decision = useReviewerState((state) => getOwnDecision(state, photoId));
  const noteCount = usePhotoNotes(photoId).length;
  const label = t('review.photoLabel', { position, decision: t(`review.decision.${decision}`) });

  function openPhoto(): void {
    showPhoto(photoId);
    router.dismissTo(`/reviews/${shareId}`);
  }

  return (
    <PhotoTile
      label={noteCount > 0 ? `${label}, ${t('notes.noteCount', { count: noteCount })}` : label}
      decision={decision}
      badge={
        noteCount > 0 && (
          <Badge label={formatNumber(noteCount)} icon="chatbubble-outline" tone="darkOverlay" />
        )
      }
      onPress={openPhoto}
    >
      <ThumbnailImage shareId={shareId} photoId={photoId} />
    </PhotoTile>
  );
});

export function ReviewerGridScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const title = useReviewerState((state) => state.review.title);
  const photoIds = useReviewerState((state) => state.photoIds);
  const currentPhotoId = useReviewerState((state) => state.currentPhotoId);
  const progress = useVoteProgress();
  const sections = useMemo(() => [{ key: 'photos', photoIds }], [photoIds]);
  const renderTile = useCallback(
    (photoId: string) => (
      <ReviewerTile photoId={photoId} position={photoIds.indexOf(photoId) + 1} />
    ),
    [photoIds],
  );

  return (
    <ForcedDarkTheme>
      <Screen isEdgeToEdge header={<TopBar title={title} subtitle={progress.label} />}>
        <PhotoGrid
          sections={sections}
          renderTile={renderTile}
          initialPhotoId={currentPhotoId}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </Screen>
    </ForcedDarkTheme>
  );
}
