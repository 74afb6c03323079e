import { describe, expect, it, vi } from 'vitest';

import { convertToBgra, createImage } from '../../__tests__/syntheticImages';
import { detectFacesInTile } from '../blazeFace';
import { createMarkerModel } from './fakeFaceScene';

describe('detectFacesInTile', () => {
  it('passes BGRA pixels as RGB in [-1, 1], padded with 0', async () => {
    const runInference = vi.fn(createMarkerModel().runInference);
    const image = convertToBgra(createImage(1, 1, () => [255, 0, 0]));

    await detectFacesInTile({ runInference }, image, { left: 0, top: 0 }, 0.5);

    expect([...runInference.mock.calls[0]![0].subarray(0, 6)]).toEqual([1, -1, -1, 0, 0, 0]);
  });

  it('decodes an anchor into image coordinates', async () => {
    const anchorIndex = 2 * 48 + 5;
    const logits = new Float32Array(48 * 48).fill(-10).with(anchorIndex, 0);
    const regressors = new Float32Array(48 * 48 * 16);
    const boxEyesNoseAndMouth = [1, -1, 20, 20, -3, -3, 3, 3, -2, 2, -5, 5];
    regressors.set(boxEyesNoseAndMouth, anchorIndex * 16);
    const model = { runInference: async () => ({ logits, regressors }) };

    const faces = await detectFacesInTile(
      model,
      createImage(300, 250, () => 0),
      { left: 100, top: 50 },
      0.4,
    );

    expect(faces).toEqual([
      { centerX: 123, centerY: 59, size: 20, rotation: Math.PI / 4, score: 0.5 },
    ]);
  });
});
