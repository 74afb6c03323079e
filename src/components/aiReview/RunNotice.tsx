import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/apiError';
import { Notice } from '@/components/ui';
import type { AnalysisBlocker } from '@/hooks/aiReview/useAiReview';
import { useOpenPro } from '@/hooks/pro/useOpenPro';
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

function RunErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openPro = useOpenPro('cloudAi');
  const recoveryActions = [
    { code: 'pro_required', label: t('pro.locked.unlock'), onPress: openPro },
    { code: 'unauthorized', label: t('account.signIn'), onPress: () => router.push('/sign-in') },
  ] as const;
  const action = recoveryActions.find(({ code }) => hasErrorCode(error, code));
  return <Notice tone="danger" message={getErrorMessage(t, error)} action={action} />;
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
    <RunErrorNotice error={run.error} />
  );
}
