import { measurePhotoInCloud, type CloudMeasurements } from '@shortroll/analysis';
import { PREVIEW_LONG_EDGE } from '@shortroll/contract';

import { loadFaceModel } from './faceModel';
import { decodeImage } from './imageDecoder';
import { loadLandmarkModel } from './landmarkModel';

export interface CloudAnalyzer {
  /** Rejects if `encodedImage` cannot be decoded. Await each call before the next. */
  measurePhoto(encodedImage: Uint8Array): Promise<CloudMeasurements>;
}

/** Inference blocks the calling thread, so the server creates one analyzer in each worker thread. */
export async function createCloudAnalyzer(): Promise<CloudAnalyzer> {
  const faceModel = await loadFaceModel();
  const landmarkModel = await loadLandmarkModel();

  return {
    async measurePhoto(encodedImage) {
      const source = await decodeImage(encodedImage, PREVIEW_LONG_EDGE);
      return measurePhotoInCloud(source, { faceModel, landmarkModel });
    },
  };
}
