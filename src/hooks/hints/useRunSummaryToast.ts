import { useToast } from '@/hooks/useToast';
import { useTranslation, type Translate } from '@/i18n';
import type { RunSummary } from '@/services/hints/hintService';
import type { Toast } from '@/store/overlayStore';

import { useRunFinishListener } from './useRunStates';

const REPORTED_COUNTS = ['blurryCount', 'similarGroupCount', 'notCheckedCount'] as const;

function createSummaryToast(t: Translate, summary: RunSummary): Toast {
  if (summary.measuredCount === 0 && summary.notCheckedCount > 0) {
    return {
      message: t('hints.notChecked.title', { count: summary.notCheckedCount }),
      tone: 'danger',
    };
  }
  const findings = REPORTED_COUNTS.filter((name) => summary[name] > 0)
    .map((name) => t(`hints.summary.${name}`, { count: summary[name] }))
    .join(' · ');
  return {
    message: `${t('hints.summary.title')}\n${findings || t('hints.summary.nothingFound')}`,
    tone: 'success',
  };
}

/** Says what a run found, on whichever screen of the project is open when it finishes. */
export function useRunSummaryToast(projectId: string): void {
  const { t } = useTranslation();
  const showToast = useToast();
  useRunFinishListener(projectId, (summary) => showToast(createSummaryToast(t, summary)));
}
