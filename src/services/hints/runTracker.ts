import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RunSummary } from './hintService';

export interface RunProgress {
  phase: 'uploading' | 'analyzing';
  processedCount: number;
  totalCount: number;
  /** Null until there is an estimate. */
  remainingMs: number | null;
}

export type RunState =
  | { status: 'running'; progress: RunProgress | null }
  | { status: 'interrupted'; progress: RunProgress | null; error: unknown }
  | { status: 'stopped' }
  | { status: 'finished'; summary: RunSummary };

/** Keyed by project id. */
export type RunStore = StoreApi<Record<string, RunState | undefined>>;

export interface RunContext {
  projectId: string;
  signal: AbortSignal;
  reportProgress(progress: RunProgress): void;
}

export interface RunTracker {
  store: RunStore;
  /** Starts `executeRun`, or joins the project's current run. A failure goes to `store`. */
  startRun(
    projectId: string,
    executeRun: (context: RunContext) => Promise<RunSummary>,
  ): Promise<void>;
  /** Aborts the project's run, waits until it has settled, and then calls `cleanUp`. */
  stopRun(projectId: string, cleanUp?: () => Promise<unknown>): Promise<void>;
}

export function getRunProgress(run: RunState | undefined): RunProgress | null {
  return run && 'progress' in run ? run.progress : null;
}

export function isRunUnfinished(run: RunState | undefined): boolean {
  return run?.status === 'running' || run?.status === 'interrupted';
}

/** Returns the processed fraction of the photos, or null unless the run is `running`. */
export function getRunFraction(run: RunState | undefined): number | null {
  if (run?.status !== 'running') {
    return null;
  }
  return run.progress ? run.progress.processedCount / run.progress.totalCount : 0;
}

export function createRunTracker(): RunTracker {
  const store: RunStore = createStore(() => ({}));
  const runs = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  const stoppingProjectIds = new Set<string>();

  async function trackRun(
    projectId: string,
    signal: AbortSignal,
    executeRun: (context: RunContext) => Promise<RunSummary>,
  ): Promise<void> {
    function reportProgress(progress: RunProgress | null): void {
      if (!signal.aborted) {
        store.setState({ [projectId]: { status: 'running', progress } });
      }
    }

    const getLastProgress = (): RunProgress | null => getRunProgress(store.getState()[projectId]);
    reportProgress(getLastProgress());
    const finalState = await executeRun({ projectId, signal, reportProgress }).then(
      (summary): RunState => ({ status: 'finished', summary }),
      (error: unknown): RunState =>
        signal.aborted
          ? { status: 'stopped' }
          : { status: 'interrupted', progress: getLastProgress(), error },
    );
    runs.delete(projectId);
    store.setState({ [projectId]: finalState });
  }

  return {
    store,

    async startRun(projectId, executeRun) {
      if (!runs.has(projectId) && !stoppingProjectIds.has(projectId)) {
        const controller = new AbortController();
        const completion = trackRun(projectId, controller.signal, executeRun);
        runs.set(projectId, { controller, completion });
      }
      await runs.get(projectId)?.completion;
    },

    async stopRun(projectId, cleanUp = async () => {}) {
      const run = runs.get(projectId);
      stoppingProjectIds.add(projectId);
      run?.controller.abort();
      await run?.completion;
      await cleanUp().finally(() => stoppingProjectIds.delete(projectId));
      store.setState({ [projectId]: { status: 'stopped' } });
    },
  };
}
