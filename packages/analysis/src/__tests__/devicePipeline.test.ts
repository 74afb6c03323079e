import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { measurePhotoOnDevice } from '../devicePipeline';
import {
  createMarkerModel,
  createMarkerSource,
  type Marker,
} from '../faces/__tests__/fakeFaceScene';
import { PROPERTY_OPTIONS } from './syntheticImages';

async function countFaces(markers: Marker[], score?: number) {
  return (await measurePhotoOnDevice(createMarkerSource(markers), createMarkerModel(score)))
    .faceCount;
}

describe('measurePhotoOnDevice', () => {
  it('counts a face once at any position and size', async () => {
    const markerArbitrary = fc.record({
      centerX: fc.integer({ min: 250, max: 1350 }),
      centerY: fc.integer({ min: 250, max: 950 }),
      size: fc.integer({ min: 50, max: 480 }),
    });
    const property = fc.asyncProperty(markerArbitrary, async (marker) => {
      expect(await countFaces([marker])).toBe(1);
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });

  it('ignores a detection that scores below 0.6', async () => {
    expect(await countFaces([{ centerX: 800, centerY: 600, size: 300 }], 0.55)).toBe(0);
  });

  it('searches the detail level after finding a small face', async () => {
    const smallFace = { centerX: 400, centerY: 300, size: 70 };
    const smallerFace = { centerX: 1200, centerY: 900, size: 29 };

    expect(await countFaces([smallFace, smallerFace])).toBe(2);
  });

  it('runs five inferences when every face is large', async () => {
    const runInference = vi.fn(createMarkerModel().runInference);

    await measurePhotoOnDevice(createMarkerSource([{ centerX: 300, centerY: 170, size: 200 }]), {
      runInference,
    });

    expect(runInference).toHaveBeenCalledTimes(5);
  });

  it('rejects when inference fails', async () => {
    const runInference = () => Promise.reject(new Error('Inference failed'));

    await expect(measurePhotoOnDevice(createMarkerSource([]), { runInference })).rejects.toThrow(
      'Inference failed',
    );
  });
});
