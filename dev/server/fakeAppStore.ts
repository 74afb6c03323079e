import type { AppStoreClient } from '@shortroll/server/entitlements/stores/storeClients';
import { HttpError } from '@shortroll/server/http/httpError';

const FAKE_RECEIPT_PATTERN = /^fake-receipt:[0-9a-f-]{36}$/;

/** Accepts the receipts of dev/fakes/fakeBilling.ts. */
export function createFakeAppStore(): AppStoreClient {
  return {
    async verifyReceipt(purchaseToken) {
      if (!FAKE_RECEIPT_PATTERN.test(purchaseToken)) {
        throw new HttpError('invalid_receipt', 'purchaseToken must be fake-receipt:<uuid>');
      }
      return {
        store: 'app_store',
        transactionId: purchaseToken,
        isRefunded: false,
        changedAt: new Date(0),
      };
    },
    verifyNotification: async () => null,
  };
}
