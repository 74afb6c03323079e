import { deriveHints } from '@shortroll/analysis';

import { deleteAnalysisRun, recordRunProgress } from '@/database/analysisRunRepository';
import type { SqlTransaction } from '@/database/database';
import { countHints, upsertHints } from '@/database/hintRepository';
import { insertHistoryEvents } from '@/database/historyEventRepository';
import {
  listMeasuredPhotos,
  listUnmeasuredPhotos,
  upsertPhotoAnalyses,
  type AnalysisScope,
  type PhotoAnalysis,
} from '@/database/photoAnalysisRepository';

import type { CoreServices } from '../core/coreServices';

/** `measuredCount` covers one run, and the other counts the whole project. */
export interface RunSummary {
  measuredCount: number;
  blurryCount: number;
  similarGroupCount: number;
  notCheckedCount: number;
}

export interface HintService {
  /** Derives the project's hints from its stored measurements, and refreshes its store. */
  updateHints(projectId: string): Promise<void>;
  /** Updates the hints, deletes the run's row and records the run in the history. */
  endRun(scope: AnalysisScope): Promise<RunSummary>;
}

/** Screens show the outcomes after the next `updateHints` or `endRun`. */
export async function saveAnalyses(
  transaction: SqlTransaction,
  scope: AnalysisScope,
  analyses: readonly PhotoAnalysis[],
): Promise<void> {
  const measuredCount = analyses.filter((analysis) => 'measurements' in analysis).length;
  await upsertPhotoAnalyses(transaction, scope.source, analyses);
  await recordRunProgress(transaction, scope, measuredCount);
}

export function createHintService({ database, projectStores, getTime }: CoreServices): HintService {
  // Always the whole project, because one new photo can join, merge or reorder earlier groups.
  async function writeHints(transaction: SqlTransaction, projectId: string): Promise<string[]> {
    const hints = deriveHints(await listMeasuredPhotos(transaction, projectId));
    return upsertHints(transaction, hints, getTime());
  }

  async function recordRunEnd(
    transaction: SqlTransaction,
    scope: AnalysisScope,
  ): Promise<RunSummary> {
    const { projectId, source } = scope;
    await writeHints(transaction, projectId);
    const measuredCount = await deleteAnalysisRun(transaction, scope);
    const { blurryCount, similarGroupCount } = await countHints(transaction, projectId);
    if (measuredCount > 0) {
      const payload = { source, photoCount: measuredCount, blurryCount, similarGroupCount };
      await insertHistoryEvents(transaction, projectId, [
        { type: 'ai_run', payload, at: getTime() },
      ]);
    }
    const unmeasuredPhotos = await listUnmeasuredPhotos(transaction, scope);
    return {
      measuredCount,
      blurryCount,
      similarGroupCount,
      notCheckedCount: unmeasuredPhotos.length,
    };
  }

  return {
    async updateHints(projectId) {
      const changedPhotoIds = await database.runTransaction((transaction) =>
        writeHints(transaction, projectId),
      );
      await projectStores.refreshPhotos(projectId, changedPhotoIds);
    },

    async endRun(scope) {
      const summary = await database.runTransaction((transaction) =>
        recordRunEnd(transaction, scope),
      );
      await projectStores.refreshProject(scope.projectId);
      return summary;
    },
  };
}
