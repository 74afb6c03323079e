import {
  incrementResumeCounts,
  insertAnalysisRun,
  type ResumedRun,
} from '@/database/analysisRunRepository';
import { countHints } from '@/database/hintRepository';
import {
  deleteNotCheckedAnalyses,
  listUnmeasuredPhotos,
  type AnalysisScope,
  type PhotoAnalysis,
  type UnmeasuredPhoto,
} from '@/database/photoAnalysisRepository';

import type { CoreServices } from '../core/coreServices';
import { createHintService, saveAnalyses, type RunSummary } from '../hints/hintService';
import { waitForDelay } from '../tasks/abortSignals';
import { createRunTracker, type RunContext, type RunStore } from '../hints/runTracker';
import { createRemainingTimeEstimator } from '../tasks/remainingTime';
import { createAssetAnalyzer } from './assetAnalyzer';

/** Measures photos on the phone. It makes no network request. */
export interface DeviceAnalysisService {
  store: RunStore;
  /** Analyses the photos without an outcome. Resolves at the end; a failure goes to `store`. */
  runAnalysis(projectId: string): Promise<void>;
  /** Like `runAnalysis`, and also attempts the photos that could not be checked before. */
  retryAnalysis(projectId: string): Promise<void>;
  /** Keeps the hints of the photos that are done. */
  stopAnalysis(projectId: string): Promise<void>;
  startBackgroundWork(): () => void;
}

/** Deriving hints reads the whole project, so it does not follow every photo. */
const PHOTOS_PER_HINT_UPDATE = 10;
/** A photo whose decode kills the process would otherwise do so again at every launch. */
const MAX_RESUME_COUNT = 2;

function getScope(projectId: string): AnalysisScope {
  return { projectId, source: 'device' };
}

export function createDeviceAnalysisService(core: CoreServices): DeviceAnalysisService {
  const { database } = core;
  const hints = createHintService(core);
  const tracker = createRunTracker();
  const analyzeAsset = createAssetAnalyzer(core);

  async function listPendingPhotos(projectId: string): Promise<UnmeasuredPhoto[]> {
    const photos = await listUnmeasuredPhotos(database, getScope(projectId));
    return photos.filter((photo) => photo.notCheckedCause === null);
  }

  function saveAnalysis(projectId: string, analysis: PhotoAnalysis): Promise<void> {
    return database.runTransaction((transaction) =>
      saveAnalyses(transaction, getScope(projectId), [analysis]),
    );
  }

  async function analyzePendingPhotos({
    projectId,
    signal,
    reportProgress,
  }: RunContext): Promise<void> {
    const photos = await listPendingPhotos(projectId);
    const { photoCount: totalCount } = await countHints(database, projectId);
    const estimateRemainingTime = createRemainingTimeEstimator(core.getTime);
    for (const [index, { id, assetId }] of photos.entries()) {
      const remainingCount = photos.length - index;
      reportProgress({
        phase: 'analyzing',
        processedCount: totalCount - remainingCount,
        totalCount,
        remainingMs: estimateRemainingTime(remainingCount),
      });
      // Yields to the event loop, so that input and rendering run between two photos.
      await waitForDelay(0, signal);
      await saveAnalysis(projectId, { photoId: id, ...(await analyzeAsset(assetId, signal)) });
      if ((index + 1) % PHOTOS_PER_HINT_UPDATE === 0) {
        await hints.updateHints(projectId);
      }
    }
  }

  async function executeRun(context: RunContext): Promise<RunSummary> {
    const scope = getScope(context.projectId);
    await database.runTransaction((transaction) => insertAnalysisRun(transaction, scope));
    try {
      await analyzePendingPhotos(context);
    } catch (error) {
      await hints.endRun(scope);
      throw error;
    }
    return hints.endRun(scope);
  }

  function resumeRun({ projectId, resumeCount }: ResumedRun): Promise<void> {
    return tracker.startRun(projectId, async (context) => {
      const [nextPhoto] = await listPendingPhotos(projectId);
      if (nextPhoto && resumeCount > MAX_RESUME_COUNT) {
        await saveAnalysis(projectId, { photoId: nextPhoto.id, notCheckedCause: 'unreadable' });
      }
      return executeRun(context);
    });
  }

  return {
    store: tracker.store,

    runAnalysis: (projectId) => tracker.startRun(projectId, executeRun),

    retryAnalysis: (projectId) =>
      tracker.startRun(projectId, async (context) => {
        await database.runTransaction((transaction) =>
          deleteNotCheckedAnalyses(transaction, getScope(projectId)),
        );
        return executeRun(context);
      }),

    stopAnalysis: (projectId) => tracker.stopRun(projectId),

    startBackgroundWork() {
      database
        .runTransaction((transaction) => incrementResumeCounts(transaction, 'device'))
        .then((runs) => Promise.all(runs.map(resumeRun)))
        // The AI review screen offers to continue a run that did not resume.
        .catch(() => undefined);
      return () => {};
    },
  };
}
