import type { Entitlement } from '@shortroll/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import { findSetting, saveSetting } from '@/database/settingRepository';

import type { SessionService } from '../session/sessionService';

export interface ProState {
  /** The signed-in account's purchase, or else the code that this phone redeemed. */
  entitlement: Entitlement | null;
  /** `pending` awaits the store's approval. `unconfirmed` is paid and awaits the server. */
  paymentStatus: 'none' | 'pending' | 'unconfirmed';
}

interface CachedPurchase {
  userId: string;
  entitlement: Entitlement;
}

/** Keeps the server's last answers in SQLite, so that Pro works offline. */
export interface EntitlementCache {
  store: StoreApi<ProState>;
  hasRedemption(): boolean;
  savePurchase(purchase: CachedPurchase | null): Promise<void>;
  saveRedemption(entitlement: Entitlement | null): Promise<void>;
}

const PURCHASE_KEY = 'pro-purchase';
const REDEMPTION_KEY = 'pro-redemption';

export async function createEntitlementCache(
  database: Database,
  session: SessionService,
): Promise<EntitlementCache> {
  let purchase = await findSetting<CachedPurchase>(database, PURCHASE_KEY);
  let redemption = await findSetting<Entitlement>(database, REDEMPTION_KEY);
  const store = createStore<ProState>(() => ({ entitlement: null, paymentStatus: 'none' }));

  function publishEntitlement(): void {
    const { account } = session.store.getState();
    const entitlement =
      purchase && purchase.userId === account?.userId ? purchase.entitlement : redemption;
    store.setState({ entitlement });
  }

  function saveValue(key: string, value: unknown): Promise<void> {
    return database.runTransaction((transaction) => saveSetting(transaction, key, value));
  }

  publishEntitlement();
  session.store.subscribe(publishEntitlement);

  return {
    store,
    hasRedemption: () => redemption !== null,

    async savePurchase(newPurchase) {
      await saveValue(PURCHASE_KEY, newPurchase);
      purchase = newPurchase;
      publishEntitlement();
    },

    async saveRedemption(entitlement) {
      await saveValue(REDEMPTION_KEY, entitlement);
      redemption = entitlement;
      publishEntitlement();
    },
  };
}
