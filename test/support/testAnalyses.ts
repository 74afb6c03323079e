import type { CloudMeasurements, DeviceMeasurements } from '@shortroll/analysis';

import type { AnalysisScope, PhotoAnalysis } from '@/database/photoAnalysisRepository';
import type { CoreServices } from '@/services/core/coreServices';
import { createHintService, saveAnalyses } from '@/services/hints/hintService';

import { createTestAssets } from '../fakes/fakePhotoLibrary';
import { createTestProject } from './testProject';

function createDeviceMeasurements(blurScore = 0.1): DeviceMeasurements {
  return { source: 'device', blurScore, perceptualHash: '0000000000000000', faceCount: 1 };
}

export function createCloudMeasurements(
  overrides: Partial<CloudMeasurements> = {},
): CloudMeasurements {
  return {
    ...createDeviceMeasurements(),
    source: 'cloud',
    closedEyeFaceCount: 0,
    smilingFaceCount: 0,
    faceBlurScore: null,
    exposure: 'normal',
    ...overrides,
  };
}

/** Stores the outcomes and applies their hints, as the end of a run does. */
export async function applyTestAnalyses(
  core: CoreServices,
  scope: AnalysisScope,
  analyses: PhotoAnalysis[],
) {
  await core.database.runTransaction((transaction) => saveAnalyses(transaction, scope, analyses));
  await createHintService(core).endRun(scope);
}

/** Stores an analysed project with one similar group for each array of blur scores. */
export async function createGroupedProject(core: CoreServices, blurScoresByGroup: number[][]) {
  const frames = blurScoresByGroup.flatMap((blurScores, groupIndex) =>
    blurScores.map((blurScore, index) => ({
      blurScore,
      takenAt: groupIndex * 60_000 + index * 1000,
    })),
  );
  const assets = createTestAssets(frames.length).map((asset, index) => ({
    ...asset,
    takenAt: frames[index]!.takenAt,
  }));
  const project = await createTestProject(core, { assets });
  await applyTestAnalyses(
    core,
    { projectId: project.projectId, source: 'device' },
    project.photoIds.map((photoId, index) => ({
      photoId,
      measurements: createDeviceMeasurements(frames[index]!.blurScore),
    })),
  );
  return project;
}
