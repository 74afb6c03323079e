import { useMemo } from 'react';

import type { DecisionChange } from '@/database/photoRepository';
import { useProjectStore } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

/** Calls may overlap. Each resolves to false, after showing a toast, when its write failed. */
interface DecisionActions {
  applyDecisions: (changes: readonly DecisionChange[]) => Promise<boolean>;
  undoLastStep: () => Promise<boolean>;
}

export function useDecisionActions(): DecisionActions {
  const { decisions, platform } = useServices();
  const store = useProjectStore();
  const showToast = useToast();
  const { t } = useTranslation();

  return useMemo(() => {
    async function reportFailure(write: Promise<void>): Promise<boolean> {
      try {
        await write;
        return true;
      } catch {
        platform.haptics.playEffect('error');
        showToast({ message: t('review.saveFailed'), tone: 'danger' });
        return false;
      }
    }
    return {
      applyDecisions: (changes) => reportFailure(decisions.applyDecisions(store, changes)),
      undoLastStep: () => reportFailure(decisions.undoLastStep(store)),
    };
  }, [decisions, platform, store, showToast, t]);
}
