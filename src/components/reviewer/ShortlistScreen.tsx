import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, IconCircle, Screen, Text, TopBar, Touchable } from '@/components/ui';
import type { JoinedPhoto } from '@/database/joinedPhotoRepository';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslation } from '@/i18n';
import { isKeptByReviewer, listShortlistPhotos } from '@/store/reviewerStore';
import { createThemedStyles, ForcedDarkTheme, RADII, SPACING } from '@/theme';

import { PreviewImage, UnavailableImageIcon } from './PreviewImage';

/** Panoramas are cropped to these, so that a tile is neither a sliver nor taller than the screen. */
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 2;

function ShortlistTile({ photo, index }: { photo: JoinedPhoto; index: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const openRoute = useOpenReviewRoute();
  const { shareId } = useReviewerSession();
  const { photoId, width, height } = photo;
  const isKept = useReviewerState((state) => isKeptByReviewer(state, photoId));
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const labelKey = isKept ? 'reviewer.shortlist.keptPhotoLabel' : 'notes.photoNumber';

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t(labelKey, { number: index + 1 })}
        onPress={() => openRoute('shortlist-photo', { photoId })}
        style={[styles.tile, { aspectRatio }]}
      >
        <PreviewImage
          shareId={shareId}
          photoId={photoId}
          priority="upcoming"
          contentFit="cover"
          fallback={<UnavailableImageIcon />}
        />
        {isKept && (
          <View style={styles.keptMark}>
            <IconCircle icon="heart" size={26} color="onAccent" background="accent" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

function ShortlistHeading({ photos }: { photos: readonly JoinedPhoto[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const keptCount = useReviewerState(
    (state) => photos.filter(({ photoId }) => isKeptByReviewer(state, photoId)).length,
  );
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {t('reviewer.shortlist.title')}
      </Text>
      <Text color="textSecondary">
        {t('common.photoCount', { count: photos.length })}
        {keptCount > 0 && ` · ${t('reviewer.shortlist.keptCount', { count: keptCount })}`}
      </Text>
    </View>
  );
}

/** Shown when the host unpublishes the shortlist while it is open. */
export function EmptyShortlist(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="heart"
      title={t('reviewer.shortlist.emptyTitle')}
      message={t('reviewer.shortlist.emptyMessage')}
    >
      <Button label={t('common.done')} variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}

export function ShortlistScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const title = useReviewerState((state) => state.review.title);
  const photos = useReviewerState(listShortlistPhotos);

  return (
    <ForcedDarkTheme>
      <Screen isEdgeToEdge header={<TopBar title={title} />}>
        {photos.length === 0 ? (
          <EmptyShortlist />
        ) : (
          <FlashList
            masonry
            numColumns={2}
            data={photos}
            keyExtractor={(photo) => photo.photoId}
            renderItem={({ item, index }) => <ShortlistTile photo={item} index={index} />}
            ListHeaderComponent={<ShortlistHeading photos={photos} />}
            contentContainerStyle={{
              paddingHorizontal: SPACING.md,
              paddingBottom: insets.bottom + SPACING.md,
            }}
          />
        )}
      </Screen>
    </ForcedDarkTheme>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: SPACING.xs, padding: SPACING.xs, paddingBottom: SPACING.md },
  cell: { padding: SPACING.xs },
  tile: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.fill },
  keptMark: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
