import { useRouter } from 'expo-router';

import { useTranslation } from '@/i18n';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useRunSignedIn } from './useRunSignedIn';

export type DeletionTarget = 'cloudData' | 'account';

/** On success the action returns to Settings. */
export function useDataDeletion(target: DeletionTarget): AsyncAction {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const router = useRouter();
  const showToast = useToast();
  const runSignedIn = useRunSignedIn('account');
  const deleteData = target === 'account' ? sharing.deleteAccount : sharing.deleteCloudData;

  return useAsyncAction(
    async () => {
      if (await runSignedIn(deleteData)) {
        showToast({ message: t(`account.deletion.${target}.done`), tone: 'success' });
        router.dismissTo('/settings');
      }
    },
    { errorDisplay: 'inline' },
  );
}
