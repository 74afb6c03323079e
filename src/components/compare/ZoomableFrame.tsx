import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import {
  clampZoom,
  fitImage,
  NO_ZOOM,
  reconcileImageSize,
  type Size,
  type Zoom,
} from '@/components/pager/pagerGeometry';
import { HIGH_RESOLUTION_FRAME } from '@/components/pager/PhotoCard';
import { useZoomGestures } from '@/components/pager/useZoomGestures';
import { AssetImage } from '@/components/photo/AssetImage';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStableCallback } from '@/hooks/useStableCallback';

interface ZoomableFrameProps {
  /** A change keeps the zoom, so that the same detail can be checked in each frame. */
  assetId: string;
  /** Null when there is no image to zoom. */
  imageSize: Size | null;
  zoom: SharedValue<Zoom>;
  onImageSizeChange: (imageSize: Size | null) => void;
  onTap: () => void;
}

/** An uncropped photo whose gestures change `zoom`. Fills its parent. */
export function ZoomableFrame({
  assetId,
  imageSize,
  zoom,
  onImageSizeChange,
  onTap,
}: ZoomableFrameProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const onSingleTap = useStableCallback(onTap);
  const { isZoomed, cardSize, gestures } = useZoomGestures({ zoom, viewport, onSingleTap });

  useEffect(
    () => cardSize.set(imageSize && fitImage(imageSize, viewport)),
    [cardSize, imageSize, viewport],
  );

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(gestures.pinch, gestures.pan),
        Gesture.Exclusive(gestures.doubleTap, gestures.singleTap),
      ),
    [gestures],
  );
  const zoomStyle = useAnimatedStyle(() => {
    const size = cardSize.get();
    // The other frame may have another shape, and so other limits.
    const { x, y, scale } = size ? clampZoom(zoom.get(), size, viewport) : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        <Animated.View testID="compare-frame" style={[StyleSheet.absoluteFill, zoomStyle]}>
          <View
            collapsable={false}
            style={[StyleSheet.absoluteFill, isZoomed && imageSize && HIGH_RESOLUTION_FRAME]}
          >
            <AssetImage
              assetId={assetId}
              size="full"
              onLoad={({ source }) => onImageSizeChange(reconcileImageSize(imageSize, source))}
              onError={() => onImageSizeChange(null)}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
