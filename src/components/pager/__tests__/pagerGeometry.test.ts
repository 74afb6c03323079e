import {
  clampZoom,
  fitImage,
  NO_ZOOM,
  reconcileImageSize,
  resolveSwipe,
  zoomAtPoint,
} from '../pagerGeometry';

const VIEWPORT = { width: 400, height: 600 };

describe('resolveSwipe', () => {
  it.each([
    ['keeps at 25% of the width', 100, 0, 'keep'],
    ['skips at 25% of the width', -100, 0, 'skip'],
    ['cancels below 25% of the width', 99, 0, null],
    ['commits a short flick', -30, -900, 'skip'],
    ['ignores a flick of a few points', 5, 900, null],
    ['cancels a long drag that is flicked back', 150, -900, null],
  ])('%s', (_title, translationX, velocityX, expected) => {
    expect(resolveSwipe(translationX, velocityX, 400)).toBe(expected);
  });
});

describe('fitImage', () => {
  it('fits a landscape image to the width', () => {
    expect(fitImage({ width: 4000, height: 3000 }, VIEWPORT)).toEqual({ width: 400, height: 300 });
  });

  it('fits a tall image to the height', () => {
    expect(fitImage({ width: 1000, height: 3000 }, VIEWPORT)).toEqual({ width: 200, height: 600 });
  });

  it('returns the bounds when the size is unknown', () => {
    expect(fitImage({ width: 0, height: 0 }, VIEWPORT)).toEqual(VIEWPORT);
  });
});

describe('zoomAtPoint', () => {
  it('keeps the focal point fixed', () => {
    const zoom = zoomAtPoint(NO_ZOOM, 2, { x: 300, y: 100 }, VIEWPORT);

    expect(zoom).toEqual({ scale: 2, x: -100, y: 200 });
  });

  it('limits the scale to 4', () => {
    expect(zoomAtPoint(NO_ZOOM, 9, { x: 200, y: 300 }, VIEWPORT).scale).toBe(4);
  });
});

describe('clampZoom', () => {
  it('allows translation only as far as the card overflows', () => {
    const zoom = clampZoom({ scale: 2, x: 500, y: 500 }, { width: 400, height: 200 }, VIEWPORT);

    expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
  });
});

describe('reconcileImageSize', () => {
  const librarySize = { width: 4032, height: 3024 };

  it('ignores the rounding of a downsampled image', () => {
    expect(reconcileImageSize(librarySize, { width: 1122, height: 843 })).toBe(librarySize);
  });

  it('follows a rotation that the library did not report', () => {
    const loadedSize = { width: 843, height: 1122 };

    expect(reconcileImageSize(librarySize, loadedSize)).toBe(loadedSize);
  });

  it('replaces an unknown size', () => {
    expect(reconcileImageSize({ width: 0, height: 0 }, librarySize)).toBe(librarySize);
  });
});
