import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/api/apiError';
import { listIncompleteShares } from '@/database/shareRepository';

import { isRetryableError } from '../sync/retryPolicy';
import type { UploadShare } from './shareUpload';
import type { SharingContext } from './sharingContext';

export type UploadState = { status: 'running' | 'finished' } | { status: 'failed'; error: unknown };

/** Keyed by project id. The progress is in SQLite, so that it survives a restart. */
export type UploadStore = StoreApi<Record<string, UploadState | undefined>>;

export interface UploadQueue {
  store: UploadStore;
  /** Starts the project's upload or joins it. Never rejects: a failure goes to `store`. */
  runUpload(projectId: string): Promise<void>;
  /** Resolves when the upload has no request in flight. */
  stopUpload(projectId: string): Promise<void>;
  stopAllUploads(): Promise<void>;
  /** Stops the upload, and keeps `resumeUploads` from restarting it until `action` has settled. */
  runWhileStopped(projectId: string, action: () => Promise<void>): Promise<void>;
  /** Continues the uploads that a restart or a temporary failure ended. */
  resumeUploads(): Promise<void>;
}

/** An incomplete upload has no state after a sign-out, or after a restart while offline. */
export function isUploadInterrupted(upload: UploadState | undefined): boolean {
  return upload === undefined || upload.status === 'failed';
}

export function createUploadQueue(
  { database, session }: SharingContext,
  uploadShare: UploadShare,
): UploadQueue {
  const store: UploadStore = createStore(() => ({}));
  const runs = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  const stoppedProjectIds = new Set<string>();

  async function trackUpload(projectId: string, signal: AbortSignal): Promise<void> {
    let finalState: UploadState | undefined = { status: 'finished' };
    store.setState({ [projectId]: { status: 'running' } });
    try {
      await uploadShare(projectId, signal);
    } catch (error) {
      finalState = signal.aborted ? undefined : { status: 'failed', error };
    }
    runs.delete(projectId);
    store.setState({ [projectId]: finalState });
  }

  function runUpload(projectId: string): Promise<void> {
    let run = runs.get(projectId);
    if (!run) {
      const controller = new AbortController();
      run = { controller, completion: trackUpload(projectId, controller.signal) };
      runs.set(projectId, run);
    }
    return run.completion;
  }

  async function stopUpload(projectId: string): Promise<void> {
    const run = runs.get(projectId);
    run?.controller.abort();
    await run?.completion;
    store.setState({ [projectId]: undefined });
  }

  function canResume(projectId: string): boolean {
    const state = store.getState()[projectId];
    return state?.status === 'failed'
      ? isRetryableError(state.error) || hasErrorCode(state.error, 'unauthorized')
      : !stoppedProjectIds.has(projectId);
  }

  return {
    store,
    runUpload,
    stopUpload,

    async stopAllUploads() {
      await Promise.all([...runs.keys()].map(stopUpload));
    },

    async runWhileStopped(projectId, action) {
      stoppedProjectIds.add(projectId);
      await stopUpload(projectId);
      await action().finally(() => stoppedProjectIds.delete(projectId));
    },

    async resumeUploads() {
      const { account } = session.store.getState();
      const shares = account ? await listIncompleteShares(database, account.userId) : [];
      const projectIds = shares.map((share) => share.projectId);
      await Promise.all(projectIds.filter(canResume).map(runUpload));
    },
  };
}
