import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that replaces the Join screen with the review. */
export function useOpenJoinedReview(): (shareId: string) => void {
  const router = useRouter();
  const navigation = useNavigation();

  return (shareId) => {
    // The user may have left the screen during a slow request.
    if (!navigation.isFocused()) {
      return;
    }
    const isAlreadyOpen = navigation
      .getState()
      ?.routes.some(({ params }) => params && 'shareId' in params && params.shareId === shareId);
    if (isAlreadyOpen) {
      // Two sessions of one review would not see each other's votes.
      router.dismissTo('/');
      router.push(`/reviews/${shareId}`);
    } else {
      // The screens below stay, because a link can arrive while one of them holds a draft.
      router.replace(`/reviews/${shareId}`);
    }
  };
}
