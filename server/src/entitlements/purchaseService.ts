import type { AccountPurchase, Entitlement, PurchaseRequest } from '@shortroll/contract';

import { runWithAccountLock } from '../accounts/accountLock';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import {
  bindEntitlement,
  findActivePurchaser,
  insertHolder,
  upsertStoreTransaction,
} from './entitlementRepository';
import { mapEntitlement } from './entitlementViews';
import { enqueueAcknowledgement } from './googlePlayJobs';
import { requireStoreClient } from './stores/storeClients';

interface PurchaseService {
  grantPurchase(userId: string, request: PurchaseRequest): Promise<Entitlement>;
  getAccountPurchase(userId: string): Promise<AccountPurchase>;
  applyAppStoreNotification(signedPayload: string): Promise<void>;
}

export function createPurchaseService({
  database,
  storeClients,
}: ServerDependencies): PurchaseService {
  return {
    async grantPurchase(userId, { store, purchaseToken }) {
      const storeClient = requireStoreClient(storeClients, store);
      const storeTransaction = await storeClient.verifyReceipt(purchaseToken);
      // Commits on its own, so that a refund which the receipt reveals is kept.
      const entitlement = await upsertStoreTransaction(database, storeTransaction);
      if (entitlement.isRefunded) {
        throw new HttpError('receipt_refunded', 'The store has refunded the transaction');
      }
      await runWithAccountLock(database, userId, async (transaction) => {
        if (!(await bindEntitlement(transaction, entitlement.id, userId))) {
          throw new HttpError('receipt_already_used', 'Another account holds the transaction');
        }
        const isFirstGrant = await insertHolder(transaction, entitlement.id, null);
        if (isFirstGrant && store === 'google_play') {
          await enqueueAcknowledgement(transaction, purchaseToken);
        }
      });
      return mapEntitlement(entitlement, 'purchase');
    },

    async getAccountPurchase(userId) {
      const holder = await findActivePurchaser(database, userId);
      return { entitlement: holder ? mapEntitlement(holder.entitlement, 'purchase') : null };
    },

    async applyAppStoreNotification(signedPayload) {
      const appStore = requireStoreClient(storeClients, 'app_store');
      const storeTransaction = await appStore.verifyNotification(signedPayload);
      if (storeTransaction) {
        await upsertStoreTransaction(database, storeTransaction);
      }
    },
  };
}
