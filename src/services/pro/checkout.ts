import { PRO_PRODUCT_ID } from '@shortroll/contract';

import { hasErrorCode } from '@/api/apiError';
import type { Receipt } from '@/platform';

import { isRetryableError } from '../sync/retryPolicy';
import type { AccountPurchase } from './accountPurchase';
import type { ProState } from './entitlementCache';
import type { ProContext } from './proContext';

export type CheckoutOutcome =
  'unlocked' | 'pending' | 'cancelled' | 'refused' | 'nothingToRestore' | 'storeUnavailable';

export interface Checkout {
  /** Resolves to null when the phone's store or the server cannot sell Pro. */
  loadPrice(): Promise<string | null>;
  /** Needs an account. Rejects with the server's error. */
  purchasePro(): Promise<CheckoutOutcome>;
  /** Needs an account. Rejects with the server's error. */
  restorePurchase(): Promise<CheckoutOutcome>;
  /** Submits a paid receipt that the server has not answered. Resolves to false without one. */
  completeUnfinishedPurchase(): Promise<boolean>;
}

function findProReceipt(receipts: Receipt[]): Receipt | undefined {
  return receipts.find((receipt) => receipt.productId === PRO_PRODUCT_ID);
}

function getPaymentStatus(submissionError: unknown): ProState['paymentStatus'] {
  if (hasErrorCode(submissionError, 'receipt_pending')) {
    return 'pending';
  }
  const canRetry =
    isRetryableError(submissionError) || hasErrorCode(submissionError, 'unauthorized');
  return canRetry ? 'unconfirmed' : 'none';
}

export function createCheckout(context: ProContext, accountPurchase: AccountPurchase): Checkout {
  const { billing } = context.platform;
  const { store } = context.cache;

  /** After a failure the store lists the receipt as unfinished, so it is submitted again. */
  function finishTransaction(receipt: Receipt): Promise<void> {
    return billing.finishTransaction(receipt).catch(() => undefined);
  }

  async function confirmReceipt(receipt: Receipt): Promise<CheckoutOutcome> {
    try {
      await accountPurchase.submitReceipt(receipt);
    } catch (error) {
      store.setState({ paymentStatus: getPaymentStatus(error) });
      // `invalid_receipt` stays unfinished, because wrong server settings can cause it.
      if (hasErrorCode(error, 'receipt_refunded', 'receipt_already_used')) {
        await finishTransaction(receipt);
      }
      throw error;
    }
    store.setState({ paymentStatus: 'none' });
    await finishTransaction(receipt);
    return 'unlocked';
  }

  async function completeUnfinishedPurchase(): Promise<boolean> {
    const receipt = findProReceipt(await billing.listUnfinishedReceipts().catch(() => []));
    if (receipt) {
      await confirmReceipt(receipt);
    } else if (store.getState().paymentStatus === 'unconfirmed') {
      store.setState({ paymentStatus: 'none' });
    }
    return receipt !== undefined;
  }

  async function restoreFromStore(): Promise<CheckoutOutcome> {
    const receipts = await billing.restore().catch(() => null);
    if (receipts === null) {
      return 'storeUnavailable';
    }
    const receipt = findProReceipt(receipts);
    return receipt ? confirmReceipt(receipt) : 'nothingToRestore';
  }

  async function purchaseFromStore(): Promise<CheckoutOutcome> {
    const result = await billing.purchase(PRO_PRODUCT_ID).catch(() => null);
    if (result === null) {
      return 'storeUnavailable';
    }
    if (result.status === 'purchased') {
      return confirmReceipt(result.receipt);
    }
    if (result.status === 'already_owned') {
      // Google Play also reports a purchase as owned while its payment is pending.
      const outcome = await restoreFromStore();
      return outcome === 'nothingToRestore' ? 'pending' : outcome;
    }
    return result.status;
  }

  return {
    completeUnfinishedPurchase,

    async loadPrice() {
      const [{ stores }, [product]] = await Promise.all([
        context.entitlementApi.fetchStores(),
        billing.loadProducts([PRO_PRODUCT_ID]).catch(() => []),
      ]);
      return product && stores.includes(billing.store) ? product.displayPrice : null;
    },

    async purchasePro() {
      // Nobody is charged while the server is unreachable, or for a second time.
      if ((await accountPurchase.refreshPurchase()) || (await completeUnfinishedPurchase())) {
        return 'unlocked';
      }
      const outcome = await purchaseFromStore();
      if (outcome === 'pending') {
        store.setState({ paymentStatus: 'pending' });
      }
      return outcome;
    },

    async restorePurchase() {
      return (await accountPurchase.refreshPurchase()) ? 'unlocked' : restoreFromStore();
    },
  };
}
