import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** The returned function opens Projects when there is no history, as after a deep link. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.dismissTo('/')), [router]);
}
