import { classifyExposure } from './exposure';
import type { LandmarkModel } from './faces/expression';
import type { FaceModel } from './faces/faceModel';
import { measureExpressions, measureFaceBlurScore, selectMainFaces } from './faces/faceQuality';
import { verifyFaces } from './faces/faceVerification';
import { createRegionCropper } from './faces/regionCropper';
import { detectFaces, type TilingOptions } from './faces/tiledDetection';
import { measureFrame } from './frameMeasurement';
import type { CloudMeasurements } from './measurements';
import { readScaledPixels, type PixelSource } from './pixelImage';

const CLOUD_TILING: TilingOptions = {
  levelLongEdges: [192, 336, 624],
  detailLevel: { longEdge: 1056, minFaceCount: 6 },
  minTileOverlap: 48,
  minScore: 0.25,
};
const EXPOSURE_LONG_EDGE = 256;

interface CloudModels {
  faceModel: FaceModel;
  landmarkModel: LandmarkModel;
}

/** The server's whole pipeline for one preview. */
export async function measurePhotoInCloud(
  source: PixelSource,
  { faceModel, landmarkModel }: CloudModels,
): Promise<CloudMeasurements> {
  const cropRegion = createRegionCropper(source);
  const faces = await detectFaces(source, faceModel, {
    ...CLOUD_TILING,
    verifyCandidates: (candidates) => verifyFaces(candidates, faceModel, cropRegion),
  });
  const mainFaces = selectMainFaces(faces);
  const expressions = await measureExpressions(mainFaces, landmarkModel, cropRegion);
  return {
    source: 'cloud',
    ...(await measureFrame(source)),
    faceCount: faces.length,
    closedEyeFaceCount: expressions.filter(({ hasClosedEyes }) => hasClosedEyes).length,
    smilingFaceCount: expressions.filter(({ isSmiling }) => isSmiling).length,
    faceBlurScore: await measureFaceBlurScore(mainFaces, source, cropRegion),
    exposure: classifyExposure(await readScaledPixels(source, EXPOSURE_LONG_EDGE)),
  };
}
