import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui';
import type { AnalysisScope } from '@/database/photoAnalysisRepository';
import { useReturnToReview } from '@/hooks/hints/useReturnToReview';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { AnalysisOverview } from '@/services/hints/analysisOverview';
import type { RunState } from '@/services/hints/runTracker';

interface RunActionsProps extends AnalysisScope {
  overview: AnalysisOverview;
  run: RunState | undefined;
  startButton: Pick<ButtonProps, 'onPress' | 'isDisabled' | 'isLoading'>;
}

function StopButton({ projectId, source }: AnalysisScope): ReactNode {
  const { t } = useTranslation();
  const { deviceAnalysis, cloudAnalysis } = useServices();
  const service = source === 'device' ? deviceAnalysis : cloudAnalysis;
  const { runAction, isPending } = useAsyncAction(() => service.stopAnalysis(projectId));
  return (
    <Button
      label={t('hints.actions.stop')}
      variant="text"
      isLoading={isPending}
      onPress={runAction}
    />
  );
}

function KeepReviewingButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const returnToReview = useReturnToReview();
  return (
    <Button label={t('hints.actions.keepReviewing')} variant={variant} onPress={returnToReview} />
  );
}

/**
 * The footer's buttons for the selected source. Stop never takes the start button's position, where
 * it would receive the second tap of a double tap.
 */
export function RunActions({
  projectId,
  source,
  overview,
  run,
  startButton,
}: RunActionsProps): ReactNode {
  const { t } = useTranslation();
  const { cloudAnalysis } = useServices();
  const openRoute = useOpenProjectRoute();
  const { measuredCount, pendingPhotoIds } = overview.coverage[source];

  if (run?.status === 'running') {
    return (
      <>
        <StopButton projectId={projectId} source={source} />
        <KeepReviewingButton />
      </>
    );
  }
  if (run?.status === 'interrupted' && source === 'cloud') {
    return (
      <>
        <StopButton projectId={projectId} source={source} />
        <Button
          label={t('common.retry')}
          isDisabled={startButton.isDisabled}
          onPress={() => cloudAnalysis.resumeAnalysis(projectId)}
        />
      </>
    );
  }
  if (pendingPhotoIds.length > 0) {
    const count = pendingPhotoIds.length;
    const label =
      measuredCount > 0
        ? t('hints.actions.continue', { count })
        : t(`hints.${source}.start`, { count });
    return <Button label={label} icon="sparkles" {...startButton} />;
  }
  return overview.counts.similarGroupCount > 0 ? (
    <>
      <Button
        label={t('hints.actions.compareGroups')}
        icon="copy-outline"
        onPress={() => openRoute('compare')}
      />
      <KeepReviewingButton variant="text" />
    </>
  ) : (
    <KeepReviewingButton />
  );
}
