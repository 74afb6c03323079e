import type { Billing, PurchaseResult, Receipt, TokenStore } from '@/platform';

export type FakeBillingOutcome = Exclude<PurchaseResult['status'], 'already_owned'> | 'unavailable';

export interface FakeBillingOptions {
  /** Persists the purchase across launches, as a store account does. */
  tokenStore: TokenStore;
  createUuid: () => string;
  getOutcome: () => FakeBillingOutcome;
}

interface FakePurchase {
  receipt: Receipt;
  isFinished: boolean;
}

const PURCHASE_KEY = 'fake-billing-purchase';

/** Issues `fake-receipt:<uuid>` purchase tokens, which only the dev server accepts. */
export function createFakeBilling({
  tokenStore,
  createUuid,
  getOutcome,
}: FakeBillingOptions): Billing {
  function assertAvailable(): void {
    if (getOutcome() === 'unavailable') {
      throw new Error('The fake store is unavailable');
    }
  }

  async function findPurchase(): Promise<FakePurchase | null> {
    assertAvailable();
    const json = await tokenStore.getToken(PURCHASE_KEY);
    return json === null ? null : (JSON.parse(json) as FakePurchase);
  }

  function savePurchase(purchase: FakePurchase): Promise<void> {
    return tokenStore.setToken(PURCHASE_KEY, JSON.stringify(purchase));
  }

  return {
    store: 'app_store',
    async loadProducts(productIds) {
      assertAvailable();
      return productIds.map((id) => ({ id, displayPrice: '$14.99' }));
    },
    async purchase(productId) {
      if (await findPurchase()) {
        return { status: 'already_owned' };
      }
      const outcome = getOutcome();
      if (outcome === 'pending' || outcome === 'cancelled' || outcome === 'refused') {
        return { status: outcome };
      }
      const purchaseToken = `fake-receipt:${createUuid()}`;
      const receipt: Receipt = { store: 'app_store', productId, purchaseToken };
      await savePurchase({ receipt, isFinished: false });
      return { status: 'purchased', receipt };
    },
    async restore() {
      const purchase = await findPurchase();
      return purchase ? [purchase.receipt] : [];
    },
    async listUnfinishedReceipts() {
      const purchase = await findPurchase();
      return purchase && !purchase.isFinished ? [purchase.receipt] : [];
    },
    finishTransaction: (receipt) => savePurchase({ receipt, isFinished: true }),
  };
}
