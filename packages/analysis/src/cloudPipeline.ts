import { classifyExposure } from './exposure';
import { classifyExpression, type Expression, type LandmarkModel } from './faces/expression';
import type { FaceModel } from './faces/faceModel';
import { createRegionCropper } from './faces/regionCropper';
import { detectVerifiedFaces } from './faces/verifiedDetection';
import { measureFrame } from './frameMeasurement';
import type { CloudMeasurements } from './measurements';
import { readScaledPixels, type PixelSource } from './pixelImage';

export interface CloudModels {
  faceModel: FaceModel;
  landmarkModel: LandmarkModel;
}

export async function measurePhotoInCloud(
  source: PixelSource,
  { faceModel, landmarkModel }: CloudModels,
): Promise<CloudMeasurements> {
  const cropRegion = createRegionCropper(source);
  const faces = await detectVerifiedFaces(source, faceModel, cropRegion);
  const expressions: Expression[] = [];
  for (const face of faces.filter(({ size }) => size >= 60)) {
    const landmarks = await landmarkModel.detectLandmarks(
      await cropRegion({ ...face, size: face.size * 2.5 }, 256),
    );
    if (landmarks) {
      expressions.push(classifyExpression(landmarks));
    }
  }
  return {
    source: 'cloud',
    ...(await measureFrame(source)),
    faceCount: faces.length,
    closedEyeFaceCount: expressions.filter(({ hasClosedEyes }) => hasClosedEyes).length,
    smilingFaceCount: expressions.filter(({ isSmiling }) => isSmiling).length,
    faceBlurScore: null,
    exposure: classifyExposure(await readScaledPixels(source, 256)),
  };
}
