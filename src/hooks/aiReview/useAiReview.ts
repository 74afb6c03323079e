import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { AnalysisSource } from '@/database/photoAnalysisRepository';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useOpenPro } from '@/hooks/pro/useOpenPro';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLibraryPermission } from '@/hooks/useLibraryPermission';
import type { AnalysisOverview } from '@/services/hints/analysisOverview';
import { isRunUnfinished } from '@/services/hints/runTracker';

import { useReturnToReview } from '../hints/useReturnToReview';
import { useRunFinishListener, useRunStates, type RunStates } from '../hints/useRunStates';

/** Why the selected source cannot start. */
export type AnalysisBlocker = 'offline' | 'noAccess';

interface AiReviewControl {
  runs: RunStates;
  source: AnalysisSource;
  blocker: AnalysisBlocker | null;
  isCloudLocked: boolean;
  /** Opens Pro for a locked source. */
  selectSource: (source: AnalysisSource) => void;
}

function useAnalysisBlocker(source: AnalysisSource): AnalysisBlocker | null {
  const isOnline = useIsOnline();
  const { permissionState } = useLibraryPermission();
  if (source === 'cloud' && !isOnline) {
    return 'offline';
  }
  const permission = permissionState.status === 'loaded' ? permissionState.data : null;
  return permission === 'denied' || permission === 'undetermined' ? 'noAccess' : null;
}

/** Also returns to Review when the selected source's run finishes while the screen has focus. */
export function useAiReview(projectId: string, { coverage }: AnalysisOverview): AiReviewControl {
  const navigation = useNavigation();
  const returnToReview = useReturnToReview();
  const openPro = useOpenPro('cloudAi');
  const runs = useRunStates(projectId);
  const hasCloudRun = isRunUnfinished(runs.cloud);
  // An unfinished run stays reachable after Pro has ended, so that it can be stopped.
  const isCloudLocked = !useIsPro() && !hasCloudRun;
  const [selectedSource, setSelectedSource] = useState<AnalysisSource>(() => {
    const hasUsedCloud = hasCloudRun || coverage.cloud.measuredCount > 0;
    return hasUsedCloud && runs.device?.status !== 'running' ? 'cloud' : 'device';
  });
  const source = isCloudLocked ? 'device' : selectedSource;

  useRunFinishListener(projectId, (_, finishedSource) => {
    if (finishedSource === source && navigation.isFocused()) {
      returnToReview();
    }
  });

  return {
    runs,
    source,
    blocker: useAnalysisBlocker(source),
    isCloudLocked,
    selectSource(nextSource) {
      setSelectedSource(nextSource);
      if (nextSource === 'cloud' && isCloudLocked) {
        openPro();
      }
    },
  };
}
