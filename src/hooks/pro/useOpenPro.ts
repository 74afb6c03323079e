import { useRouter } from 'expo-router';
import { useCallback } from 'react';

export const PRO_FEATURES = ['cloudAi', 'export', 'history'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

/** Returns a function that opens the Pro screen, whose success state leads back to `feature`. */
export function useOpenPro(feature: ProFeature): () => void {
  const router = useRouter();
  return useCallback(
    () => router.navigate({ pathname: '/pro', params: { feature } }),
    [feature, router],
  );
}
