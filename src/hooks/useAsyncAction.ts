import { useCallback, useRef, useState } from 'react';

import { getErrorMessage, useTranslation } from '@/i18n';

import { useStableCallback } from './useStableCallback';
import { useToast } from './useToast';

interface AsyncActionOptions {
  /** With `inline`, the caller renders `errorMessage` and no toast appears. */
  errorDisplay?: 'toast' | 'inline';
}

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Never rejects. Resolves to false when the action failed or was already pending. */
  runAction: (...actionArguments: Arguments) => Promise<boolean>;
  isPending: boolean;
  /** What the last run threw, or null. */
  error: unknown;
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast' }: AsyncActionOptions = {},
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second press can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  const runAction = useStableCallback(async (...actionArguments: Arguments) => {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
      return true;
    } catch (actionError) {
      setError(actionError);
      if (errorDisplay === 'toast') {
        showToast({ message: getErrorMessage(t, actionError), tone: 'danger' });
      }
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  });

  const clearError = useCallback(() => setError(null), []);
  const errorMessage = error === null ? null : getErrorMessage(t, error);
  return { runAction, isPending, error, errorMessage, clearError };
}
