import { createFakePlatform } from '@test/fakes/fakePlatform';
import { recordEvents } from '@test/support/testHistory';
import { createTestProject } from '@test/support/testProject';

import type { HistoryEvent, HistoryEventType } from '@/database/historyEventRepository';
import { listHistoryRuns } from '@/database/historyRunRepository';
import type { Decision } from '@/database/photoRepository';
import { createCoreServices } from '@/services/core/coreServices';

/** A project of five photos, with a clock that starts at 0. */
export async function createHistoryFixture() {
  let time = 0;
  const core = await createCoreServices(createFakePlatform(), () => time);
  const { projectId, photoIds, store } = await createTestProject(core);
  return {
    core,
    projectId,
    photoIds,
    advanceMinutes: (minutes: number) => (time += minutes * 60_000),
    decidePhotos: (decision: Decision, photoIndexes: number[]) =>
      core.decisions.applyDecisions(
        store,
        photoIndexes.map((index) => ({ photoId: photoIds[index], decision })),
      ),
    undoDecision: () => core.decisions.undoLastStep(store),
    recordEvents: (events: HistoryEvent[]) => recordEvents(core, projectId, events),
    listRuns: (type: HistoryEventType | null = null) =>
      listHistoryRuns(core.database, { projectId, type }, { limit: 100 }),
  };
}
