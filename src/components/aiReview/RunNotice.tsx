import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import type { AnalysisBlocker } from '@/hooks/hints/useAiReview';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage, useTranslation } from '@/i18n';
import { QuotaExceededError } from '@/services/cloudAnalysis/batchSubmission';
import type { RunState } from '@/services/hints/runTracker';
import { restoreLibraryAccess } from '@/services/review/assetDiagnosis';

import { QuotaNotice } from './QuotaNotice';

interface RunNoticeProps {
  run: RunState | undefined;
  blocker: AnalysisBlocker | null;
}

/** Explains why the selected source cannot start, or why its run was interrupted. */
export function RunNotice({ run, blocker }: RunNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { photoLibrary } = useServices().platform;
  const { runAction: restoreAccess } = useAsyncAction(() => restoreLibraryAccess(photoLibrary));
  const isInterrupted = run?.status === 'interrupted';

  if (blocker === 'offline') {
    const hasRun = isInterrupted || run?.status === 'running';
    const message = t(hasRun ? 'hints.cloud.pausedOffline' : 'hints.cloud.offline');
    return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (blocker === 'noAccess') {
    const action = { label: t('review.asset.allowAccess'), onPress: restoreAccess };
    return (
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        message={t('review.asset.noAccess.title')}
        action={action}
      />
    );
  }
  if (!isInterrupted) {
    return null;
  }
  return run.error instanceof QuotaExceededError ? (
    <QuotaNotice title={t('hints.quota.exceededTitle')} quota={run.error.quota} />
  ) : (
    <Notice tone="danger" message={getErrorMessage(t, run.error)} />
  );
}
