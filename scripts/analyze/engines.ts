import {
  ANALYSIS_LONG_EDGE,
  measurePhotoOnDevice,
  type PhotoMeasurements,
} from '@shortroll/analysis';

import { createCloudAnalyzer } from '../../server/src/ai/engine/cloudAnalyzer';
import { loadFaceModel } from '../../server/src/ai/engine/faceModel';
import { decodeImage } from '../../server/src/ai/engine/imageDecoder';

export const ENGINE_NAMES = ['device', 'cloud'] as const;
export type EngineName = (typeof ENGINE_NAMES)[number];

export interface Engine {
  measurePhoto(encodedImage: Uint8Array): Promise<PhotoMeasurements>;
}

/** The phone's pipeline, with sharp and LiteRT in place of its native modules. */
async function createDeviceEngine(): Promise<Engine> {
  const faceModel = await loadFaceModel();
  return {
    measurePhoto: async (encodedImage) =>
      measurePhotoOnDevice(await decodeImage(encodedImage, ANALYSIS_LONG_EDGE), faceModel),
  };
}

export function createEngine(name: EngineName): Promise<Engine> {
  return name === 'device' ? createDeviceEngine() : createCloudAnalyzer();
}
