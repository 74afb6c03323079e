import { useState } from 'react';

import { useTranslation } from '@/i18n';
import type { PhotoIdsBySection, ResultSection } from '@/services/results/resultSections';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { getPhoto } from '@/store/projectStore';

import { useProjectState } from '../useProjectStore';
import { useBulkDecision, type BulkDecision, type BulkDecisionActions } from './useBulkDecision';
import { useShareAccess } from './useShareAccess';

export interface SectionAction {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface SectionActions {
  /** Returns null for a section that is empty or has no action. */
  findAction: (section: ResultSection) => SectionAction | null;
  bulkDecision: BulkDecisionActions;
  isAskingAgain: boolean;
  closeAskAgain: () => void;
}

function useBulkAction(
  { requestDecision }: BulkDecisionActions,
  photoIds: readonly string[],
  decision: BulkDecision,
): SectionAction {
  const { t } = useTranslation();
  const isApplied = useProjectState((state) =>
    photoIds.every((photoId) => getPhoto(state, photoId).decision === decision),
  );
  return {
    label: t(`results.bulk.${decision}.${isApplied ? 'done' : 'action'}`),
    isDisabled: isApplied,
    onPress: () => requestDecision(photoIds, decision),
  };
}

export function useSectionActions(
  overview: ResultsOverview,
  sections: PhotoIdsBySection,
): SectionActions {
  const { t } = useTranslation();
  const isOpen = useShareAccess(overview).votingStatus === 'open';
  const bulkDecision = useBulkDecision();
  const [isAskingAgain, setIsAskingAgain] = useState(false);
  const askAgain = { label: t('results.round.action'), onPress: () => setIsAskingAgain(true) };
  const actions: Record<ResultSection, SectionAction | null> = {
    favorites: useBulkAction(bulkDecision, sections.favorites, 'keep'),
    split: isOpen ? askAgain : null,
    mostlySkipped: useBulkAction(bulkDecision, sections.mostlySkipped, 'skip'),
    needsVotes: isOpen ? askAgain : null,
    disagreements: null,
  };

  return {
    findAction: (section) => (sections[section].length > 0 ? actions[section] : null),
    bulkDecision,
    isAskingAgain: isAskingAgain && isOpen,
    closeAskAgain: () => setIsAskingAgain(false),
  };
}
