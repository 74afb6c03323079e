import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * The returned function opens Projects when there is no history, as after a deep link. It does
 * nothing once the screen has lost focus, so that a double tap or a late response closes no other.
 */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();

  return useCallback(() => {
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.dismissTo('/');
    }
  }, [navigation, router]);
}
