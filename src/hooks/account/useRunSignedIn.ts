import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { hasErrorCode } from '@/api/apiError';

import { useServices } from '../useServices';

/** Selects the sign-in screen's explanation. */
export type SignInReason = 'share' | 'pro' | 'account';

/** Resolves to false when the user leaves the sign-in screen without signing in. */
type RunSignedIn = (action: () => Promise<unknown>) => Promise<boolean>;

/**
 * Returns a function that opens the sign-in screen when nobody is signed in, or when `action` meets
 * a 401, and runs `action` once the user is back. Close any dialog or sheet before calling it.
 */
export function useRunSignedIn(reason: SignInReason): RunSignedIn {
  const { session } = useServices();
  const router = useRouter();
  const resolveFocusRef = useRef<(() => void) | null>(null);

  useFocusEffect(useCallback(() => resolveFocusRef.current?.(), []));

  return useCallback(
    async (action) => {
      const isSignedIn = (): boolean => session.store.getState().account !== null;
      if (isSignedIn()) {
        try {
          await action();
          return true;
        } catch (error) {
          if (isSignedIn() || !hasErrorCode(error, 'unauthorized')) {
            throw error;
          }
        }
      }
      await new Promise<void>((resolve) => {
        resolveFocusRef.current = resolve;
        router.push({ pathname: '/sign-in', params: { reason } });
      });
      if (!isSignedIn()) {
        return false;
      }
      await action();
      return true;
    },
    [reason, router, session],
  );
}
