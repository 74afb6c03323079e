import { createFakePlatform } from '@test/fakes/fakePlatform';
import {
  applyTestAnalyses,
  createCloudMeasurements,
  createGroupedProject,
} from '@test/support/testAnalyses';
import { expect, test } from 'vitest';

import type { AnalysisOutcome } from '@/database/photoAnalysisRepository';
import { createCoreServices } from '@/services/core/coreServices';
import { listPhotos } from '@/store/projectStore';

import { createHintService } from '../hintService';

async function createFixture(blurScoresByGroup: number[][]) {
  let time = 0;
  const core = await createCoreServices(createFakePlatform(), () => (time += 1));
  const { projectId, photoIds, store } = await createGroupedProject(core, blurScoresByGroup);
  return {
    core,
    projectId,
    listStorePhotos: () => listPhotos(store.getState()),
    listHints: () => listPhotos(store.getState()).map((photo) => photo.hint),
    applyCloudOutcome: (photoIndex: number, outcome: AnalysisOutcome) =>
      applyTestAnalyses(core, { projectId, source: 'cloud' }, [
        { photoId: photoIds[photoIndex]!, ...outcome },
      ]),
  };
}

test('ranks the frames of a similar group', async () => {
  const { listHints } = await createFixture([[0.4, 0.1]]);

  expect(listHints()).toMatchObject([
    { similarGroupSize: 2, rankInGroup: 1, suggestion: 'skip', reason: 'softer_than_best' },
    { similarGroupSize: 2, rankInGroup: 0, suggestion: 'keep', reason: 'sharpest_in_group' },
  ]);
});

test('changes no decision', async () => {
  const { listStorePhotos } = await createFixture([[0.9, 0.1]]);

  expect(listStorePhotos().map((photo) => photo.decision)).toEqual(['undecided', 'undecided']);
});

test('prefers cloud measurements to device measurements', async () => {
  const { listHints, applyCloudOutcome } = await createFixture([[0.1]]);

  await applyCloudOutcome(0, { measurements: createCloudMeasurements({ faceCount: 9 }) });

  expect(listHints()).toMatchObject([{ source: 'cloud', faceCount: 9 }]);
});

test('keeps the device hint of a photo that the cloud could not check', async () => {
  const { listStorePhotos, applyCloudOutcome } = await createFixture([[0.1]]);

  await applyCloudOutcome(0, { notCheckedCause: 'unreadable' });

  expect(listStorePhotos()).toMatchObject([{ hint: { source: 'device' }, notCheckedCause: null }]);
});

test('ranks a group whose frames were measured in separate runs', async () => {
  const { listHints, applyCloudOutcome } = await createFixture([[0.1, 0.4]]);

  await applyCloudOutcome(0, { measurements: createCloudMeasurements({ closedEyeFaceCount: 1 }) });
  await applyCloudOutcome(1, { measurements: createCloudMeasurements() });

  expect(listHints()).toMatchObject([{ reason: 'closed_eyes' }, { reason: 'open_eyes_in_group' }]);
});

test('does not write an unchanged hint again', async () => {
  const { core, projectId } = await createFixture([[1 / 3, 1]]);
  const listHintRows = () => core.database.queryRows('SELECT * FROM hints ORDER BY photo_id');
  const initialRows = await listHintRows();

  await createHintService(core).updateHints(projectId);

  expect(await listHintRows()).toEqual(initialRows);
});
