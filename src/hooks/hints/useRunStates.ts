import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ANALYSIS_SOURCES, type AnalysisSource } from '@/database/photoAnalysisRepository';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { RunSummary } from '@/services/hints/hintService';
import type { RunState } from '@/services/hints/runTracker';

export type RunStates = Record<AnalysisSource, RunState | undefined>;

/** Renders again after each analysed photo. */
export function useRunStates(projectId: string): RunStates {
  const { deviceAnalysis, cloudAnalysis } = useServices();
  return {
    device: useStore(deviceAnalysis.store, (runs) => runs[projectId]),
    cloud: useStore(cloudAnalysis.store, (runs) => runs[projectId]),
  };
}

/** Calls `onFinish` each time that a run of either source finishes for the project. */
export function useRunFinishListener(
  projectId: string,
  onFinish: (summary: RunSummary, source: AnalysisSource) => void,
): void {
  const { deviceAnalysis, cloudAnalysis } = useServices();
  const handleFinish = useStableCallback(onFinish);

  useEffect(() => {
    const stores = { device: deviceAnalysis.store, cloud: cloudAnalysis.store };
    const unsubscribeFunctions = ANALYSIS_SOURCES.map((source) =>
      stores[source].subscribe((runs, previousRuns) => {
        const run = runs[projectId];
        if (run?.status === 'finished' && run !== previousRuns[projectId]) {
          handleFinish(run.summary, source);
        }
      }),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [deviceAnalysis, cloudAnalysis, projectId, handleFinish]);
}
