import type { Database } from '@/database/database';
import { insertHistoryEvents, type HistoryEvent } from '@/database/historyEventRepository';
import { listPhotosById, updateDecisions, type DecisionChange } from '@/database/photoRepository';
import { updateProjectTimestamp } from '@/database/projectRepository';
import {
  getPhoto,
  replacePhotos,
  type ProjectState,
  type ProjectStore,
} from '@/store/projectStore';

/**
 * Both methods update the store synchronously and then write to SQLite. When the write fails, they
 * restore the stored decisions and the undo steps, and reject.
 */
export interface DecisionService {
  /** Records `changes`, which must have distinct photo ids, as one undo step. */
  applyDecisions(store: ProjectStore, changes: readonly DecisionChange[]): Promise<void>;
  undoLastStep(store: ProjectStore): Promise<void>;
}

function setDecisions(store: ProjectStore, changes: readonly DecisionChange[]): void {
  const state = store.getState();
  replacePhotos(
    store,
    changes.map(({ photoId, decision }) => ({ ...getPhoto(state, photoId), decision })),
  );
}

/** When `writeChanges` fails, restores the previous `lastUndoStep` unless a later call replaced it. */
async function writeWithUndoStep(
  store: ProjectStore,
  lastUndoStep: ProjectState['lastUndoStep'],
  writeChanges: () => Promise<void>,
): Promise<void> {
  const replacedStep = store.getState().lastUndoStep;
  store.setState({ lastUndoStep });
  try {
    await writeChanges();
  } catch (error) {
    if (store.getState().lastUndoStep === lastUndoStep) {
      store.setState({ lastUndoStep: replacedStep });
    }
    throw error;
  }
}

export function createDecisionService(database: Database, getTime: () => number): DecisionService {
  async function restoreStoredDecisions(store: ProjectStore, photoIds: string[]): Promise<void> {
    const storedPhotos = await listPhotosById(database, photoIds);
    setDecisions(
      store,
      storedPhotos.map(({ id, decision }) => ({ photoId: id, decision })),
    );
  }

  async function saveDecisions(
    store: ProjectStore,
    changes: readonly DecisionChange[],
    { isUndo }: { isUndo: boolean },
  ): Promise<void> {
    const state = store.getState();
    const at = getTime();
    const effectiveChanges = changes.filter(
      ({ photoId, decision }) => getPhoto(state, photoId).decision !== decision,
    );
    const events = effectiveChanges.map((change): HistoryEvent => ({
      type: 'decision',
      payload: { ...change, isUndo },
      at,
    }));
    setDecisions(store, effectiveChanges);
    try {
      await database.runTransaction(async (transaction) => {
        await updateDecisions(transaction, effectiveChanges, at);
        await insertHistoryEvents(transaction, state.project.id, events);
        await updateProjectTimestamp(transaction, state.project.id, at);
      });
    } catch (error) {
      await restoreStoredDecisions(
        store,
        effectiveChanges.map(({ photoId }) => photoId),
      );
      throw error;
    }
  }

  return {
    async applyDecisions(store, changes) {
      const state = store.getState();
      const inverseChanges = changes.map(({ photoId }) => ({
        photoId,
        decision: getPhoto(state, photoId).decision,
      }));
      await writeWithUndoStep(store, { inverseChanges, previousStep: state.lastUndoStep }, () =>
        saveDecisions(store, changes, { isUndo: false }),
      );
    },

    async undoLastStep(store) {
      const { lastUndoStep } = store.getState();
      if (lastUndoStep) {
        await writeWithUndoStep(store, lastUndoStep.previousStep, () =>
          saveDecisions(store, lastUndoStep.inverseChanges, { isUndo: true }),
        );
      }
    },
  };
}
