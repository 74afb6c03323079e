import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { hasErrorCode } from '@/api/apiError';

import { useOpenPro, type ProFeature } from './useOpenPro';

/** Resolves to false when another screen opened because `action` was refused. */
type RunAsPro = (action: () => Promise<unknown>) => Promise<boolean>;

/**
 * Returns a function for actions that use `pro.runWithToken`. It opens Pro when Pro is missing or
 * has ended, and sign-in only when the host's session has.
 */
export function useRunAsPro(feature: ProFeature): RunAsPro {
  const router = useRouter();
  const openPro = useOpenPro(feature);

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'pro_required')) {
          openPro();
        } else if (hasErrorCode(error, 'unauthorized')) {
          router.push('/sign-in');
        } else {
          throw error;
        }
        return false;
      }
    },
    [openPro, router],
  );
}
