import { createAiApi } from '@/api/aiApi';
import { hasErrorCode } from '@/api/apiError';
import { listRunProjectIds } from '@/database/analysisRunRepository';

import type { CoreServices } from '../core/coreServices';
import { createHintService } from '../hints/hintService';
import { createRunTracker, type RunState, type RunStore } from '../hints/runTracker';
import type { ProService } from '../pro/proService';
import type { SessionService } from '../session/sessionService';
import { createFlushLoop } from '../sync/flushLoop';
import { isRetryableError } from '../sync/retryPolicy';
import { sendQueuedCancellations } from './batchCancellation';
import type { CloudContext } from './cloudContext';
import { createCloudPlan, type CloudPlan } from './cloudPlan';
import { createCloudRunSteps } from './cloudRunSteps';

export interface CloudAnalysisService {
  store: RunStore;
  /** Fetches the quota. It sends nothing about the photos. */
  planAnalysis(projectId: string, photoIds: readonly string[]): Promise<CloudPlan>;
  /** Requires the host's consent to `plan`. Resolves once the run is stored and started. */
  startAnalysis(projectId: string, plan: CloudPlan): Promise<void>;
  /** Continues or joins the stored run. Resolves at its end; a failure goes to `store`. */
  resumeAnalysis(projectId: string): Promise<void>;
  /** Works offline. The server refunds the photos that it has not measured. */
  stopAnalysis(projectId: string): Promise<void>;
  /** Call after the commit that deleted a project, which also queued its cancellations. */
  handleProjectDeleted(projectId: string): void;
  /** Stops every run, and deletes a Pro holder's runs and previews. The hints stay. */
  deleteCloudData(): Promise<void>;
  startBackgroundWork(): () => void;
}

function hasRetryableError(state: RunState | undefined): boolean {
  return state?.status === 'interrupted' && isRetryableError(state.error);
}

export function createCloudAnalysisService(
  core: CoreServices,
  session: SessionService,
  pro: ProService,
): CloudAnalysisService {
  const aiApi = createAiApi(core.apiClient, pro.runWithToken);
  const context: CloudContext = { ...core, session, pro, aiApi, hints: createHintService(core) };
  const { store, startRun, stopRun } = createRunTracker();
  const cancellationLoop = createFlushLoop(core.deviceStatus, () =>
    sendQueuedCancellations(context),
  );
  const steps = createCloudRunSteps(context, cancellationLoop.requestFlush);
  const resumeLoop = createFlushLoop(core.deviceStatus, resumeStoredRuns);

  function resumeAnalysis(projectId: string): Promise<void> {
    return startRun(projectId, steps.executeRun);
  }

  /** Rejects after a retryable failure, which makes `resumeLoop` retry with backoff. */
  async function resumeStoredRuns(): Promise<void> {
    const projectIds = (await listRunProjectIds(core.database, 'cloud')).filter((projectId) => {
      const state = store.getState()[projectId];
      return state?.status !== 'interrupted' || hasRetryableError(state);
    });
    await Promise.all(projectIds.map(resumeAnalysis));
    if (Object.values(store.getState()).some(hasRetryableError)) {
      throw new Error('A cloud analysis was interrupted by a retryable error');
    }
  }

  function stopAnalysis(projectId: string): Promise<void> {
    return stopRun(projectId, () => steps.endRun(projectId));
  }

  return {
    store,
    resumeAnalysis,
    stopAnalysis,

    planAnalysis: (projectId, photoIds) => createCloudPlan(context, projectId, photoIds),

    async startAnalysis(projectId, plan) {
      await steps.enqueueBatches(projectId, plan);
      void resumeAnalysis(projectId);
    },

    handleProjectDeleted: (projectId) => void stopRun(projectId, cancellationLoop.requestFlush),

    async deleteCloudData() {
      const projectIds = await listRunProjectIds(core.database, 'cloud');
      await Promise.all(projectIds.map(stopAnalysis));
      try {
        await aiApi.deleteCloudData();
      } catch (error) {
        // Without Pro the phone has no token for this route, which must not block other deletions.
        if (!hasErrorCode(error, 'pro_required')) {
          throw error;
        }
      }
    },

    startBackgroundWork() {
      // The loop waits for a connection, but a stored run must be visible and stoppable offline too.
      resumeStoredRuns().catch(() => undefined);
      const stopFunctions = [cancellationLoop, resumeLoop].map((loop) => loop.startLoop());
      return () => stopFunctions.forEach((stopLoop) => stopLoop());
    },
  };
}
