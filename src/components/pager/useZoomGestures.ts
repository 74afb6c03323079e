import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, zoomAtPoint, type Size, type Zoom } from './pagerGeometry';

export const DOUBLE_TAP_SCALE = 2.5;

const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 12;
/** A pinch that ends below this scale looks unzoomed, so it must not block swipes. */
const MIN_RETAINED_SCALE = 1.1;
const ZOOM_TIMING = { duration: 200 };

interface ZoomOptions {
  /** Views that share this value zoom together. */
  zoom: SharedValue<Zoom>;
  viewport: Size;
  /** Needs a stable identity. */
  onSingleTap: () => void;
}

interface ZoomGestures {
  isZoomActive: DerivedValue<boolean>;
  /** The value of `isZoomActive` for React. */
  isZoomed: boolean;
  /** Set by the current card. While it is null there is no image, and taps and pinches do nothing. */
  cardSize: SharedValue<Size | null>;
  gestures: Record<'pinch' | 'pan' | 'doubleTap' | 'singleTap', GestureType>;
}

export function useZoomGestures({ zoom, viewport, onSingleTap }: ZoomOptions): ZoomGestures {
  const cardSize = useSharedValue<Size | null>(null);
  const isPinching = useSharedValue(false);
  // An inward pinch stays at scale 1, and its first finger must not count as a swipe.
  const isZoomActive = useDerivedValue(() => isPinching.get() || zoom.get().scale > 1);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => isZoomActive.get(),
    (isActive) => scheduleOnRN(setIsZoomed, isActive),
  );

  const limitZoom = useCallback(
    (nextZoom: Zoom) => {
      'worklet';
      const size = cardSize.get();
      return size ? clampZoom(nextZoom, size, viewport) : NO_ZOOM;
    },
    [cardSize, viewport],
  );

  useEffect(() => scheduleOnUI(() => zoom.set(limitZoom(zoom.get()))), [zoom, limitZoom]);

  const gestures = useMemo(() => {
    function resetSlightZoom(): void {
      'worklet';
      const { scale } = zoom.get();
      if (scale > 1 && scale < MIN_RETAINED_SCALE) {
        zoom.set(withTiming(NO_ZOOM, ZOOM_TIMING));
      }
    }

    const pinch = Gesture.Pinch()
      .onStart(() => isPinching.set(true))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const scale = zoom.get().scale * scaleChange;
        zoom.set(limitZoom(zoomAtPoint(zoom.get(), scale, { x: focalX, y: focalY }, viewport)));
      })
      .onEnd(resetSlightZoom)
      .onFinalize(() => isPinching.set(false));

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        if (scale > 1) {
          zoom.set(limitZoom({ scale, x: x + changeX, y: y + changeY }));
        }
      })
      .onEnd(resetSlightZoom);

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .onStart((tapPoint) => {
        const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
        const nextZoom = limitZoom(zoomAtPoint(zoom.get(), scale, tapPoint, viewport));
        zoom.set(withTiming(nextZoom, ZOOM_TIMING));
      });

    const singleTap = Gesture.Tap()
      .withTestId('single-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => {
        if (cardSize.get()) {
          scheduleOnRN(onSingleTap);
        }
      });

    return { pinch, pan, doubleTap, singleTap };
  }, [zoom, cardSize, isPinching, viewport, limitZoom, onSingleTap]);

  return { isZoomActive, isZoomed, cardSize, gestures };
}
