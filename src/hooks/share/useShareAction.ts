import { useRunSignedIn } from '../account/useRunSignedIn';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useToast } from '../useToast';

interface ShareActionOptions {
  successMessage?: string;
  errorDisplay?: 'toast' | 'inline';
}

/** An async action that needs the host's session, and asks for a sign-in when it has none. */
export function useShareAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { successMessage, errorDisplay }: ShareActionOptions = {},
): AsyncAction<Arguments> {
  const runSignedIn = useRunSignedIn('share');
  const showToast = useToast();

  return useAsyncAction(
    async (...actionArguments: Arguments) => {
      const isCompleted = await runSignedIn(() => action(...actionArguments));
      if (isCompleted && successMessage !== undefined) {
        showToast({ message: successMessage, tone: 'success' });
      }
    },
    { errorDisplay },
  );
}
