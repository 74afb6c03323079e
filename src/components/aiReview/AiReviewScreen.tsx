import { Fragment, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadStateView, Screen, Skeleton, Text, TopBar } from '@/components/ui';
import type { SqlReader } from '@/database/database';
import { ANALYSIS_SOURCES } from '@/database/photoAnalysisRepository';
import { useAiReview } from '@/hooks/aiReview/useAiReview';
import { useCloudConsent } from '@/hooks/aiReview/useCloudConsent';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { loadAnalysisOverview, type AnalysisOverview } from '@/services/hints/analysisOverview';
import { isRunUnfinished } from '@/services/hints/runTracker';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { ConsentSheet } from './ConsentSheet';
import { NotCheckedGroup } from './NotCheckedGroup';
import { RunActions } from './RunActions';
import { RunNotice } from './RunNotice';
import { SourceCard } from './SourceCard';

const CARD_SKELETON_HEIGHT = 166;

interface AiReviewViewProps {
  projectId: string;
  overview: AnalysisOverview;
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="heading">
        {t('hints.heading')}
      </Text>
      <Text color="textSecondary">{t('hints.subheading')}</Text>
    </View>
  );
}

function AiReviewSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Introduction />
      {ANALYSIS_SOURCES.map((source) => (
        <Skeleton key={source} height={CARD_SKELETON_HEIGHT} radius={RADII.card} />
      ))}
    </View>
  );
}

function AiReviewView({ projectId, overview }: AiReviewViewProps): ReactNode {
  const { t } = useTranslation();
  const { deviceAnalysis } = useServices();
  const { runs, source, blocker, isCloudLocked, selectSource } = useAiReview(projectId, overview);
  const consent = useCloudConsent(projectId);
  const isCompactWindow = useIsCompactWindow();
  const run = runs[source];
  const { pendingPhotoIds, notCheckedPhotos } = overview.coverage[source];
  const isCloud = source === 'cloud';

  const handleStart = (): Promise<unknown> =>
    isCloud ? consent.request.runAction(pendingPhotoIds) : deviceAnalysis.runAnalysis(projectId);
  const handleRetry = (): Promise<unknown> =>
    isCloud
      ? consent.request.runAction(notCheckedPhotos.map((photo) => photo.id))
      : deviceAnalysis.retryAnalysis(projectId);
  const startButton = {
    onPress: handleStart,
    isDisabled: blocker !== null,
    isLoading: consent.request.isPending,
  };

  return (
    <Screen
      isScrollable
      header={<TopBar title={t('hints.title')} />}
      footer={
        <>
          <RunNotice run={run} blocker={blocker} />
          <RunActions
            projectId={projectId}
            source={source}
            overview={overview}
            run={run}
            startButton={startButton}
          />
        </>
      }
    >
      <Introduction />
      {ANALYSIS_SOURCES.map((cardSource) => (
        <Fragment key={cardSource}>
          <SourceCard
            source={cardSource}
            overview={overview}
            run={runs[cardSource]}
            isSelected={cardSource === source}
            isCollapsed={isCompactWindow && isCloud && cardSource === 'device'}
            isLocked={cardSource === 'cloud' && isCloudLocked}
            onSelect={() => selectSource(cardSource)}
          />
          {cardSource === source && !isRunUnfinished(run) && (
            <NotCheckedGroup
              photos={notCheckedPhotos}
              canRetry={blocker === null}
              onRetry={handleRetry}
            />
          )}
        </Fragment>
      ))}
      <ConsentSheet consent={consent} onSelectDevice={() => selectSource('device')} />
    </Screen>
  );
}

export function AiReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const projectId = useProjectState((state) => state.project.id);
  const state = useLiveQuery(
    useCallback((reader: SqlReader) => loadAnalysisOverview(reader, projectId), [projectId]),
  );

  return state.status === 'loaded' ? (
    <AiReviewView projectId={projectId} overview={state.data} />
  ) : (
    <Screen header={<TopBar title={t('hints.title')} />}>
      <LoadStateView state={state} skeleton={<AiReviewSkeleton />}>
        {() => null}
      </LoadStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
  skeleton: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
