import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { getPhoto } from '@/store/projectStore';

import { useDecisionActions } from '../review/useDecisionActions';
import { useUndoToastDismissal } from '../review/useUndoToastDismissal';
import { useProjectStore } from '../useProjectStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export type BulkDecision = 'keep' | 'skip';

interface BulkRequest {
  decision: BulkDecision;
  undecidedIds: string[];
  /** The photos that the host decided the other way. */
  conflictingIds: string[];
}

export interface BulkDecisionActions {
  /** The request that awaits the host's confirmation. */
  pendingRequest: BulkRequest | null;
  /** Decides the photos at once, unless that would change one of the host's decisions. */
  requestDecision: (photoIds: readonly string[], decision: BulkDecision) => void;
  /** Decides the photos as one undo step, and clears `pendingRequest`. */
  applyDecision: (photoIds: readonly string[], decision: BulkDecision) => Promise<void>;
  cancelRequest: () => void;
}

export function useBulkDecision(): BulkDecisionActions {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const store = useProjectStore();
  const showToast = useToast();
  const { applyDecisions, undoLastStep } = useDecisionActions();
  const [pendingRequest, setPendingRequest] = useState<BulkRequest | null>(null);
  useUndoToastDismissal();

  async function applyDecision(photoIds: readonly string[], decision: BulkDecision): Promise<void> {
    setPendingRequest(null);
    const changes = photoIds
      .filter((photoId) => getPhoto(store.getState(), photoId).decision !== decision)
      .map((photoId) => ({ photoId, decision }));
    // A double press has no changes the second time, and must not add an empty undo step.
    if (changes.length > 0 && (await applyDecisions(changes))) {
      haptics.playEffect('success');
      const message = t(`review.grid.applied.${decision}`, { count: changes.length });
      showToast({ message, onUndo: undoLastStep });
    }
  }

  function requestDecision(photoIds: readonly string[], decision: BulkDecision): void {
    const state = store.getState();
    const oppositeDecision = decision === 'keep' ? 'skip' : 'keep';
    const undecidedIds = photoIds.filter((id) => getPhoto(state, id).decision === 'undecided');
    const conflictingIds = photoIds.filter(
      (id) => getPhoto(state, id).decision === oppositeDecision,
    );
    if (conflictingIds.length > 0) {
      setPendingRequest({ decision, undecidedIds, conflictingIds });
    } else {
      void applyDecision(undecidedIds, decision);
    }
  }

  return {
    pendingRequest,
    requestDecision,
    applyDecision,
    cancelRequest: () => setPendingRequest(null),
  };
}
