import type { FaceModel } from './faces/faceModel';
import { detectFaces, type TilingOptions } from './faces/tiledDetection';
import { measureFrame } from './frameMeasurement';
import type { DeviceMeasurements } from './measurements';
import type { PixelSource } from './pixelImage';

const DEVICE_TILING: TilingOptions = {
  levelLongEdges: [192, 352],
  detailLevel: { longEdge: 512, minFaceCount: 1 },
  minTileOverlap: 32,
  minScore: 0.6,
};

/** The phone's whole pipeline for one photo. Rejects if `source` or `faceModel` does. */
export async function measurePhotoOnDevice(
  source: PixelSource,
  faceModel: FaceModel,
): Promise<DeviceMeasurements> {
  const frame = await measureFrame(source);
  const faces = await detectFaces(source, faceModel, DEVICE_TILING);
  return { source: 'device', ...frame, faceCount: faces.length };
}
