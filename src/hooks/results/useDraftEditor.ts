import { useCallback, useMemo, useState } from 'react';

import { countVotes } from '@/services/results/classification';
import {
  createDraft,
  listAdjustedChanges,
  toggleAdjustment,
  type Draft,
  type DraftAdjustments,
} from '@/services/results/draft';
import { listPhotos } from '@/store/projectStore';

import { useDecisionActions } from '../review/useDecisionActions';
import { useAsyncAction } from '../useAsyncAction';
import { useProjectStore } from '../useProjectStore';
import { useServices } from '../useServices';

export interface DraftEditor {
  draft: Draft;
  hasVotesOrHints: boolean;
  /** The photos whose decision `applyDraft` changes. */
  changedIds: ReadonlySet<string>;
  /** The number of kept photos after `applyDraft`. */
  resultingCount: number;
  /** The draft ran out of candidates, and the host's adjustments do not make up for it. */
  hasShortfall: boolean;
  isAdjusted: boolean;
  isApplied: boolean;
  togglePhoto: (photoId: string) => void;
  /** Records the changes as one undo step. */
  applyDraft: () => void;
  /** Restores the decisions, and keeps the host's adjustments. */
  undoDraft: () => void;
}

/**
 * Drafts from the photos and reviewers as they were at mount, so that arriving votes do not move
 * the preview. A new `targetCount` gives a new draft, to which the host's adjustments still apply.
 */
export function useDraftEditor(targetCount: number, reviewerCount: number): DraftEditor {
  const { haptics } = useServices().platform;
  const store = useProjectStore();
  const { applyDecisions, undoLastStep } = useDecisionActions();
  const [snapshot] = useState(() => ({ photos: listPhotos(store.getState()), reviewerCount }));
  const { photos } = snapshot;
  const draft = useMemo(() => createDraft({ ...snapshot, targetCount }), [snapshot, targetCount]);
  const [adjustments, setAdjustments] = useState<DraftAdjustments>(new Map());
  const [isApplied, setIsApplied] = useState(false);
  const changes = useMemo(() => listAdjustedChanges(draft, adjustments), [draft, adjustments]);
  const changedIds = useMemo(() => new Set(changes.map(({ photoId }) => photoId)), [changes]);
  const keptCount = photos.filter((photo) => photo.decision === 'keep').length;
  const resultingCount = keptCount + (draft.decision === 'keep' ? changes.length : -changes.length);

  const togglePhoto = useCallback(
    (photoId: string) => {
      haptics.playEffect('selection');
      setAdjustments((current) => toggleAdjustment(draft, current, photoId));
    },
    [draft, haptics],
  );

  const { runAction: applyDraft } = useAsyncAction(async () => {
    if (await applyDecisions(changes)) {
      haptics.playEffect('success');
      setIsApplied(true);
    }
  });

  const { runAction: undoDraft } = useAsyncAction(async () => {
    if (await undoLastStep()) {
      setIsApplied(false);
    }
  });

  return {
    draft,
    hasVotesOrHints: photos.some((photo) => photo.hint !== null || countVotes(photo) > 0),
    changedIds,
    resultingCount,
    hasShortfall: keptCount + draft.changes.length < targetCount && resultingCount < targetCount,
    isAdjusted: adjustments.size > 0,
    isApplied,
    togglePhoto,
    applyDraft,
    undoDraft,
  };
}
