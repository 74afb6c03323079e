import type { Entitlement } from '@shortroll/contract';
import { Mutex } from 'async-mutex';

import { hasErrorCode } from '@/api/apiError';
import type { Receipt } from '@/platform';

import type { ProContext } from './proContext';

/** Pro by purchase. It belongs to the account, on every phone where that is signed in. */
export interface AccountPurchase {
  /** Resolves to whether the account has Pro. */
  refreshPurchase(): Promise<boolean>;
  submitReceipt(receipt: Receipt): Promise<void>;
  runWithToken<Result>(request: (token: string) => Promise<Result>): Promise<Result>;
}

export function createAccountPurchase({
  session,
  entitlementApi,
  cache,
}: ProContext): AccountPurchase {
  // Keeps a late answer to a refresh from replacing a newer grant.
  const mutex = new Mutex();

  function updatePurchase(
    request: (token: string) => Promise<Entitlement | null>,
  ): Promise<boolean> {
    return mutex.runExclusive(async () => {
      const { userId } = session.requireAccount();
      const entitlement = await session.runWithToken(request);
      await cache.savePurchase(entitlement && { userId, entitlement });
      return entitlement !== null;
    });
  }

  function refreshPurchase(): Promise<boolean> {
    return updatePurchase(async (token) => (await entitlementApi.fetchPurchase(token)).entitlement);
  }

  return {
    refreshPurchase,

    async submitReceipt({ store, purchaseToken }) {
      await updatePurchase((token) =>
        entitlementApi.submitReceipt(token, { store, purchaseToken }),
      );
    },

    async runWithToken(request) {
      try {
        return await session.runWithToken(request);
      } catch (error) {
        if (hasErrorCode(error, 'pro_required')) {
          await refreshPurchase();
        }
        throw error;
      }
    },
  };
}
