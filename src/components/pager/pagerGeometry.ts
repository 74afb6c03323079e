export type SwipeDecision = 'keep' | 'skip';

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A type alias, because `withTiming` accepts no interface. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const SWIPE_DIRECTIONS: Record<SwipeDecision, number> = { keep: 1, skip: -1 };
export const COMMIT_WIDTH_FRACTION = 0.25;

const MAX_ZOOM_SCALE = 4;
const ASPECT_RATIO_TOLERANCE = 0.01;
/** In points per second. */
const MIN_FLICK_VELOCITY = 500;
const MIN_FLICK_DISTANCE = 16;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns null when the released card should return to the center. */
export function resolveSwipe(
  translationX: number,
  velocityX: number,
  viewportWidth: number,
): SwipeDecision | null {
  'worklet';
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isFlickedBack = outwardVelocity <= -MIN_FLICK_VELOCITY;
  const commitDistance =
    outwardVelocity >= MIN_FLICK_VELOCITY
      ? MIN_FLICK_DISTANCE
      : viewportWidth * COMMIT_WIDTH_FRACTION;
  if (isFlickedBack || Math.abs(translationX) < commitDistance) {
    return null;
  }
  return translationX > 0 ? 'keep' : 'skip';
}

/** Returns the largest size within `bounds` that has the aspect ratio of `image`, when known. */
export function fitImage(image: Size | undefined, bounds: Size): Size {
  if (!image?.width || !image.height) {
    return bounds;
  }
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
}

/**
 * Returns `knownSize` unless `loadedSize` has another shape. expo-image reloads on each resize and
 * reports a rounded size, so a frame that followed every report could resize and reload endlessly.
 */
export function reconcileImageSize(knownSize: Size | null | undefined, loadedSize: Size): Size {
  if (!knownSize?.width || !knownSize.height) {
    return loadedSize;
  }
  const ratioChange = (loadedSize.width * knownSize.height) / (loadedSize.height * knownSize.width);
  return Math.abs(ratioChange - 1) < ASPECT_RATIO_TOLERANCE ? knownSize : loadedSize;
}

/** Changes the scale while `focalPoint`, in viewport coordinates, stays on the same pixel. */
export function zoomAtPoint(zoom: Zoom, scale: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const clampedScale = clampValue(scale, 1, MAX_ZOOM_SCALE);
  const scaleChange = clampedScale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale: clampedScale,
    x: focalX - (focalX - zoom.x) * scaleChange,
    y: focalY - (focalY - zoom.y) * scaleChange,
  };
}

/** Limits the translation to the part of the scaled card that overflows the viewport. */
export function clampZoom(zoom: Zoom, card: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(card.width * zoom.scale - viewport.width, 0) / 2;
  const maxY = Math.max(card.height * zoom.scale - viewport.height, 0) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}
