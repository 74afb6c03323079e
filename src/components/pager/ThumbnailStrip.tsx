import { memo, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { STRIP_CELL_WIDTH, STRIP_HEIGHT, StripThumbnail } from './StripThumbnail';

/** Thumbnails that are mounted beyond each edge of the screen. */
const OVERSCAN_COUNT = 3;

interface ThumbnailStripProps {
  photoIds: readonly string[];
  currentIndex: number;
  renderThumbnail: (photoId: string) => ReactNode;
  onSelect: (index: number) => void;
}

/**
 * Keeps the current photo centered. Cells have one width, so the mounted range follows from the
 * scroll offset, and neither opening nor jumping measures the list.
 */
const ScrollingStrip = memo(function ScrollingStrip({
  photoIds,
  currentIndex,
  renderThumbnail,
  onSelect,
}: ThumbnailStripProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const targetOffset = Math.min(currentIndex, photoIds.length - 1) * STRIP_CELL_WIDTH;
  const scrollOffsetRef = useRef(0);

  const [range, setRange] = useState({ currentIndex, centerIndex: currentIndex });
  if (range.currentIndex !== currentIndex) {
    setRange({ currentIndex, centerIndex: currentIndex });
  }

  useEffect(() => {
    const isNearby = Math.abs(targetOffset - scrollOffsetRef.current) < width;
    scrollViewRef.current?.scrollTo({ x: targetOffset, animated: isNearby && !isMotionReduced });
  }, [targetOffset, width, isMotionReduced]);

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    scrollOffsetRef.current = contentOffset.x;
    const centerIndex = Math.round(contentOffset.x / STRIP_CELL_WIDTH);
    if (Math.abs(centerIndex - range.centerIndex) >= OVERSCAN_COUNT) {
      setRange({ currentIndex, centerIndex });
    }
  }

  const radius = Math.ceil(width / 2 / STRIP_CELL_WIDTH) + OVERSCAN_COUNT;
  const firstIndex = Math.max(range.centerIndex - radius, 0);
  const mountedPhotoIds = photoIds.slice(firstIndex, range.centerIndex + radius + 1);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: targetOffset, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={{ paddingHorizontal: (width - STRIP_CELL_WIDTH) / 2 }}
    >
      <View style={{ width: photoIds.length * STRIP_CELL_WIDTH }}>
        {mountedPhotoIds.map((photoId, offset) => (
          <StripThumbnail
            key={photoId}
            photoId={photoId}
            index={firstIndex + offset}
            side={Math.sign(firstIndex + offset - currentIndex)}
            renderThumbnail={renderThumbnail}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
});

/** Mounts and updates in a deferred render, so that the strip never delays the current photo. */
export function ThumbnailStrip(props: ThumbnailStripProps): ReactNode {
  const photoIds = useDeferredValue<readonly string[] | null>(props.photoIds, null);
  const currentIndex = useDeferredValue(props.currentIndex);
  if (photoIds === null) {
    return <View style={styles.strip} />;
  }
  return <ScrollingStrip {...props} photoIds={photoIds} currentIndex={currentIndex} />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, height: STRIP_HEIGHT },
});
