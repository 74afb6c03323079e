import { useMemo, useState } from 'react';

import { useDecisionActions } from '@/hooks/review/useDecisionActions';
import { useProjectPhotos, useProjectState, useProjectStore } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import {
  createGroupDecisions,
  hasUndecidedPhoto,
  listSimilarGroups,
  type SimilarGroup,
} from '@/services/hints/similarGroups';
import { getPhoto } from '@/store/projectStore';

interface CompareControl {
  groups: readonly SimilarGroup[];
  /** Equals the number of groups after the last one. */
  groupIndex: number;
  showGroup: (groupIndex: number) => void;
  /** Decides every photo of `group` as one undo step, and shows the next undecided group. */
  decideGroup: (group: SimilarGroup, keptPhotoIds: readonly string[]) => Promise<void>;
  /** True while the last undo step was made on this screen. */
  canUndo: boolean;
  undoGroupDecision: () => void;
}

function findGroupIndex(groups: readonly SimilarGroup[], groupId: string | undefined): number {
  const index = groups.findIndex((group) => group.id === groupId);
  return index >= 0 ? index : Math.max(groups.findIndex(hasUndecidedPhoto), 0);
}

/** Without a known `initialGroupId` it starts at the first group that has an undecided photo. */
export function useCompare(initialGroupId: string | undefined): CompareControl {
  const { haptics } = useServices().platform;
  const store = useProjectStore();
  const { applyDecisions, undoLastStep } = useDecisionActions();
  const photos = useProjectPhotos();
  const groups = useMemo(() => listSimilarGroups(photos), [photos]);
  const lastUndoStep = useProjectState((state) => state.lastUndoStep);
  const [initialUndoStep] = useState(lastUndoStep);
  // An id and not an index, because a running analysis adds groups. Null after the last group.
  const [groupId, setGroupId] = useState<string | null | undefined>(initialGroupId);
  const groupIndex = groupId === null ? groups.length : findGroupIndex(groups, groupId);

  return {
    groups,
    groupIndex,
    showGroup: (index) => setGroupId(groups[index]?.id ?? null),

    async decideGroup(group, keptPhotoIds) {
      haptics.playEffect('impact');
      setGroupId(groups.slice(groupIndex + 1).find(hasUndecidedPhoto)?.id ?? null);
      const isSaved = await applyDecisions(createGroupDecisions(group, keptPhotoIds));
      if (!isSaved) {
        setGroupId(group.id);
      }
    },

    canUndo: lastUndoStep !== initialUndoStep,

    undoGroupDecision() {
      const photoId = lastUndoStep?.inverseChanges[0]?.photoId;
      if (photoId !== undefined) {
        haptics.playEffect('selection');
        setGroupId(getPhoto(store.getState(), photoId).hint?.similarGroup);
        void undoLastStep();
      }
    },
  };
}
