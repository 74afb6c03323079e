import type { StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/api/apiError';
import { createEntitlementApi } from '@/api/entitlementApi';

import type { CoreServices } from '../core/coreServices';
import type { SessionService } from '../session/sessionService';
import { createAccountPurchase } from './accountPurchase';
import { createCheckout, type Checkout } from './checkout';
import { createEntitlementCache, type ProState } from './entitlementCache';
import { createEntitlementSync, type EntitlementSync } from './entitlementSync';
import type { ProContext } from './proContext';
import { createRedemption } from './redemption';

export interface ProService extends Omit<Checkout, 'completeUnfinishedPurchase'>, EntitlementSync {
  store: StoreApi<ProState>;
  /** Needs no account, and is free to repeat on the same phone. */
  redeemCode(code: string): Promise<void>;
  /**
   * Passes a redeemer's entitlement token, or else the purchaser's session token. Rejects with
   * `pro_required` without Pro or once it has ended, and with `unauthorized` once the session has.
   */
  runWithToken<Result>(request: (token: string) => Promise<Result>): Promise<Result>;
}

export async function createProService(
  core: CoreServices,
  session: SessionService,
): Promise<ProService> {
  const cache = await createEntitlementCache(core.database, session);
  const entitlementApi = createEntitlementApi(core.apiClient);
  const context: ProContext = { ...core, session, entitlementApi, cache };
  const redemption = createRedemption(context);
  const accountPurchase = createAccountPurchase(context);
  const { completeUnfinishedPurchase, ...checkout } = createCheckout(context, accountPurchase);

  function isPro(): boolean {
    return cache.store.getState().entitlement !== null;
  }

  async function syncEntitlement(): Promise<void> {
    await redemption.refreshRedemption();
    if (session.store.getState().account) {
      await accountPurchase.refreshPurchase();
      await completeUnfinishedPurchase();
    }
  }

  return {
    ...checkout,
    ...createEntitlementSync(context, syncEntitlement),
    store: cache.store,
    redeemCode: redemption.redeemCode,

    async runWithToken(request) {
      if (!isPro()) {
        throw new ApiError('pro_required', 403, 'The phone has no entitlement');
      }
      if (cache.hasRedemption()) {
        try {
          return await redemption.runWithToken(request);
        } catch (error) {
          const isOnlyPurchaseLeft = hasErrorCode(error, 'pro_required') && isPro();
          if (!isOnlyPurchaseLeft) {
            throw error;
          }
        }
      }
      return accountPurchase.runWithToken(request);
    },
  };
}
