import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

import { TargetSheet } from './TargetSheet';

/** Leads to the draft, which needs a target, or to the shortlist once that is on target. */
export function ResultsFooter(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const hasTarget = useProjectState((state) => state.project.targetCount !== null);
  const isOnTarget = useProjectState(
    (state) => state.filterCounts.kept === state.project.targetCount,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openDraft = (): void => openRoute('results/draft');

  return (
    <>
      {isOnTarget ? (
        <Button
          label={t('results.shortlist.open')}
          onPress={() => openRoute('results/shortlist')}
        />
      ) : (
        <Button
          icon="sparkles"
          label={t('results.draft.action')}
          onPress={hasTarget ? openDraft : () => setIsSheetOpen(true)}
        />
      )}
      <TargetSheet
        isOpen={isSheetOpen}
        isRequired
        onSaved={openDraft}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
