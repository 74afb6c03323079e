import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Size } from '@/components/pager/pagerGeometry';
import { DOUBLE_TAP_SCALE } from '@/components/pager/useZoomGestures';
import { IconButton, Screen, SwipeBackLock, Text, TopBar } from '@/components/ui';
import type { JoinedPhoto } from '@/database/joinedPhotoRepository';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/i18n';
import { listShortlistPhotos } from '@/store/reviewerStore';
import { ForcedDarkTheme, SPACING } from '@/theme';

import { PreviewImage, UnavailableImageIcon } from './PreviewImage';
import { EmptyShortlist } from './ShortlistScreen';

interface ViewerPageProps {
  photoId: string;
  index: number;
  size: Size;
}

function ViewerPage({ photoId, index, size }: ViewerPageProps): ReactNode {
  const { t } = useTranslation();
  const { shareId } = useReviewerSession();
  return (
    <View
      accessible
      role="img"
      aria-label={t('notes.photoNumber', { number: index + 1 })}
      style={[styles.page, { width: size.width, height: size.height }]}
    >
      <Zoomable isDoubleTapEnabled doubleTapScale={DOUBLE_TAP_SCALE}>
        <PreviewImage shareId={shareId} photoId={photoId} fallback={<UnavailableImageIcon />} />
      </Zoomable>
    </View>
  );
}

function PhotoViewer({
  photos,
  initialIndex,
}: {
  photos: JoinedPhoto[];
  initialIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const currentIndex = Math.min(Math.max(scrolledIndex, 0), photos.length - 1);
  const listRef = useRef<FlatList>(null);

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(photo) => photo.photoId}
        renderItem={({ item, index }) => (
          <ViewerPage photoId={item.photoId} index={index} size={size} />
        )}
        getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))
        }
      />
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          background="fill"
          label={t('review.pager.previousPhoto')}
          isDisabled={currentIndex === 0}
          onPress={() => listRef.current?.scrollToIndex({ index: currentIndex - 1 })}
        />
        <Text color="textSecondary">
          {t('review.position', { position: currentIndex + 1, total: photos.length })}
        </Text>
        <IconButton
          icon="arrow-forward"
          background="fill"
          label={t('review.pager.nextPhoto')}
          isDisabled={currentIndex === photos.length - 1}
          onPress={() => listRef.current?.scrollToIndex({ index: currentIndex + 1 })}
        />
      </View>
    </>
  );
}

export function ShortlistPhotoScreen(): ReactNode {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photos = useReviewerState(listShortlistPhotos);
  const photoIndex = photos.findIndex((photo) => photo.photoId === photoId);

  return (
    <ForcedDarkTheme>
      <SwipeBackLock />
      <Screen header={<TopBar backIcon="close" title={t('reviewer.shortlist.title')} />}>
        {photos.length === 0 ? (
          <EmptyShortlist />
        ) : (
          <PhotoViewer photos={photos} initialIndex={Math.max(photoIndex, 0)} />
        )}
      </Screen>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
