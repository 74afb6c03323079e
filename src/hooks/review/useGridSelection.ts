import { useCallback, useState } from 'react';

import type { Decision } from '@/database/photoRepository';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

import { useDecisionActions } from './useDecisionActions';
import { useUndoToastDismissal } from './useUndoToastDismissal';

export interface GridSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Counts only the listed photos, because a filter can hide selected ones. */
  selectedCount: number;
  startSelection: () => void;
  endSelection: () => void;
  setPhotosSelected: (photoIds: readonly string[], isSelected: boolean) => void;
  /** Decides the selected, listed photos as one undo step, and ends the selection. */
  decideSelection: (decision: Decision) => Promise<void>;
}

export function useGridSelection(listedPhotoIds: readonly string[]): GridSelection {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const showToast = useToast();
  const { applyDecisions, undoLastStep } = useDecisionActions();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const targetIds = selectedIds ? listedPhotoIds.filter((photoId) => selectedIds.has(photoId)) : [];
  const endSelection = (): void => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, endSelection);
  useUndoToastDismissal();

  const setPhotosSelected = useCallback(
    (photoIds: readonly string[], isSelected: boolean) => {
      haptics.playEffect('selection');
      setSelectedIds((currentIds) => {
        const nextIds = new Set(currentIds);
        photoIds.forEach((photoId) =>
          isSelected ? nextIds.add(photoId) : nextIds.delete(photoId),
        );
        return nextIds;
      });
    },
    [haptics],
  );

  async function decideSelection(decision: Decision): Promise<void> {
    endSelection();
    if (await applyDecisions(targetIds.map((photoId) => ({ photoId, decision })))) {
      haptics.playEffect('success');
      const message = t(`review.grid.applied.${decision}`, { count: targetIds.length });
      showToast({ message, onUndo: undoLastStep });
    } else {
      setSelectedIds(selectedIds);
    }
  }

  return {
    selectedIds,
    selectedCount: targetIds.length,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    setPhotosSelected,
    decideSelection,
  };
}
