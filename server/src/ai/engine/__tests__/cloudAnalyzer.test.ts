import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createCloudAnalyzer, type CloudAnalyzer } from '../cloudAnalyzer';
import { drawPortrait } from './drawnPortrait';

const CENTERED_FACE = { x: 800, y: 450, scale: 2 };

describe('createCloudAnalyzer', () => {
  const fetchStub = vi.fn();
  let analyzer: CloudAnalyzer;

  beforeAll(async () => {
    vi.stubGlobal('fetch', fetchStub);
    analyzer = await createCloudAnalyzer();
  });

  afterAll(() => vi.unstubAllGlobals());

  it('loads the models without a request', () => {
    expect(fetchStub).not.toHaveBeenCalled();
  });

  it('removes the worker globals after loading', () => {
    expect(['self', 'importScripts', 'Module'].filter((name) => name in globalThis)).toEqual([]);
  });

  it('counts a small face beside a large one', async () => {
    const jpeg = await drawPortrait([CENTERED_FACE, { x: 200, y: 300, scale: 0.25 }]);

    expect(await analyzer.measurePhoto(jpeg)).toMatchObject({ faceCount: 2 });
  });

  it('counts only the face whose eyes are closed', async () => {
    const jpeg = await drawPortrait([
      { ...CENTERED_FACE, x: 450 },
      { ...CENTERED_FACE, x: 1150, hasClosedEyes: true },
    ]);

    expect(await analyzer.measurePhoto(jpeg)).toMatchObject({
      faceCount: 2,
      closedEyeFaceCount: 1,
    });
  });

  it('measures a soft face against a sharp background', async () => {
    const jpeg = await drawPortrait([{ ...CENTERED_FACE, isOutOfFocus: true }]);

    const { blurScore, faceBlurScore } = await analyzer.measurePhoto(jpeg);

    expect(blurScore).toBeLessThan(0.6);
    expect(faceBlurScore).toBeGreaterThan(0.6);
  });

  it('rejects a truncated JPEG', async () => {
    const jpeg = await drawPortrait([]);

    await expect(analyzer.measurePhoto(jpeg.subarray(0, 2000))).rejects.toThrow(/premature end/i);
  });
});
