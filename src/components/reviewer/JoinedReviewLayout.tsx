import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useReviewAccess } from '@/hooks/reviewer/useReviewAccess';
import { ReviewerSessionContext } from '@/hooks/reviewer/useReviewerSession';

import { ClosedReviewScreen } from './ClosedReviewScreen';
import { FirstLoadScreen, NotJoinedScreen, PendingScreen } from './FallbackScreens';

function JoinedReviewLoader({ shareId }: { shareId: string }): ReactNode {
  const state = useReviewAccess(shareId);
  const animation = useReducedMotion() ? 'fade' : 'default';

  if (state.status !== 'loaded') {
    return <PendingScreen state={state} />;
  }
  const access = state.data;
  switch (access.status) {
    case 'notJoined':
      return <NotJoinedScreen />;
    case 'notLoaded':
      return <FirstLoadScreen review={access.review} />;
    case 'closed':
      return <ClosedReviewScreen review={access.review} />;
    case 'open':
      return (
        <ReviewerSessionContext value={access.session}>
          <Stack screenOptions={{ headerShown: false, animation }} />
        </ReviewerSessionContext>
      );
  }
}

export function JoinedReviewLayout(): ReactNode {
  const { shareId } = useLocalSearchParams<{ shareId: string }>();
  return <JoinedReviewLoader key={shareId} shareId={shareId} />;
}
