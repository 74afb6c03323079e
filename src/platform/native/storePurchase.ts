import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseResult, Receipt } from '@/platform';

type UnpaidStatus = Exclude<PurchaseResult['status'], 'purchased'>;

export const STORE: Receipt['store'] = Platform.OS === 'ios' ? 'app_store' : 'google_play';

/** Any other code means that the store could not be reached or is misconfigured. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, UnpaidStatus>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'already_owned',
  [ErrorCode.DuplicatePurchase]: 'already_owned',
  [ErrorCode.BillingUnavailable]: 'refused',
  [ErrorCode.PurchaseError]: 'refused',
  [ErrorCode.UserError]: 'refused',
};

/** Returns null until the purchase is paid. */
export function convertToReceipt({
  productId,
  purchaseState,
  purchaseToken,
}: Purchase): Receipt | null {
  const isPaid = purchaseState === 'purchased';
  return isPaid && purchaseToken ? { store: STORE, productId, purchaseToken } : null;
}

/**
 * expo-iap reports the outcome as an event. The request's own result covers the two cases without
 * one: a transaction that iOS has delivered before, and an error raised before the store is asked.
 */
function waitForPurchase(productId: string): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  const outcome = new Promise<Purchase>((resolve, reject) => {
    function handlePurchase(purchase: Purchase | null | undefined): void {
      if (purchase?.productId === productId) {
        resolve(purchase);
      }
    }
    subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).then((result) => [result].flat().forEach(handlePurchase), reject);
  });
  return outcome.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  try {
    const receipt = convertToReceipt(await waitForPurchase(productId));
    return receipt ? { status: 'purchased', receipt } : { status: 'pending' };
  } catch (error) {
    const status = STATUS_BY_ERROR_CODE[(error as ExpoPurchaseError).code ?? ErrorCode.Unknown];
    if (!status) {
      throw error;
    }
    return { status };
  }
}
