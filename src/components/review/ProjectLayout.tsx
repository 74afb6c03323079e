import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRunSummaryToast } from '@/hooks/hints/useRunSummaryToast';
import { useProjectStoreLoader } from '@/hooks/review/useProjectStoreLoader';
import { ReviewSessionContext } from '@/hooks/review/useReviewSession';
import { useSharePolling } from '@/hooks/share/useSharePolling';
import { ProjectStoreContext } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { createReviewSession } from '@/services/review/reviewSession';
import type { ProjectStore } from '@/store/projectStore';
import { ForcedDarkTheme } from '@/theme';

import { ProjectFallbackScreen } from './ProjectFallbackScreen';

function ProjectStack({ store }: { store: ProjectStore }): ReactNode {
  const { database } = useServices();
  const [session] = useState(() => createReviewSession(database, store));
  useEffect(() => session.subscribeToProject(), [session]);
  // Starts after the load, so that the first poll's queries do not delay it.
  useSharePolling(store.getState().project.id);
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <ProjectStoreContext value={store}>
      <ReviewSessionContext value={session}>
        <Stack screenOptions={{ headerShown: false, animation }} />
      </ReviewSessionContext>
    </ProjectStoreContext>
  );
}

function ProjectLoader({ projectId }: { projectId: string }): ReactNode {
  const state = useProjectStoreLoader(projectId);
  useRunSummaryToast(projectId);

  return state.status === 'loaded' && state.data ? (
    <ProjectStack store={state.data} />
  ) : (
    <ForcedDarkTheme>
      <ProjectFallbackScreen state={state} />
    </ForcedDarkTheme>
  );
}

export function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProjectLoader key={projectId} projectId={projectId} />;
}
