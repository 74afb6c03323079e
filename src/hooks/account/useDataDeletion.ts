import { useRouter } from 'expo-router';

import { hasUndeletedShares } from '@/database/shareDeletionRepository';
import { useTranslation } from '@/i18n';

import { useIsPro } from '../pro/useIsPro';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useAccount } from './useAccount';
import { useRunSignedIn } from './useRunSignedIn';

export type DeletionTarget = 'cloudData' | 'account';

/** On success the action returns to Settings. */
export function useDataDeletion(target: DeletionTarget): AsyncAction {
  const { t } = useTranslation();
  const { sharing, cloudAnalysis, database } = useServices();
  const router = useRouter();
  const showToast = useToast();
  const runSignedIn = useRunSignedIn('account');
  const isSignedOut = useAccount() === null;
  const isPro = useIsPro();

  async function deleteData(): Promise<boolean> {
    // A code redeemer may have no account, and then has only cloud AI runs to delete.
    if (isPro && isSignedOut && target === 'cloudData' && !(await hasUndeletedShares(database))) {
      await cloudAnalysis.deleteCloudData();
      return true;
    }
    return runSignedIn(async () => {
      await cloudAnalysis.deleteCloudData();
      await (target === 'account' ? sharing.deleteAccount() : sharing.deleteCloudData());
    });
  }

  return useAsyncAction(
    async () => {
      if (await deleteData()) {
        showToast({ message: t(`account.deletion.${target}.done`), tone: 'success' });
        router.dismissTo('/settings');
      }
    },
    { errorDisplay: 'inline' },
  );
}
