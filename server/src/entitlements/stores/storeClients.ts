import { storeNameSchema, type StoreName } from '@shortroll/contract';

import { HttpError } from '../../http/httpError';

/** A store's verified statement about one purchase of Pro. */
export interface StoreTransaction {
  store: StoreName;
  transactionId: string;
  isRefunded: boolean;
  /** The time of the purchase, the refund or the refund's reversal. */
  changedAt: Date;
}

interface StoreClient {
  /** Throws `invalid_receipt`, `receipt_pending` or `purchases_unavailable`. */
  verifyReceipt(purchaseToken: string): Promise<StoreTransaction>;
}

export interface AppStoreClient extends StoreClient {
  /** Returns null for a genuine notification that is not about a Pro transaction. */
  verifyNotification(signedPayload: string): Promise<StoreTransaction | null>;
}

export interface GooglePlayClient extends StoreClient {
  /** Does nothing for a purchase that is already acknowledged or is no longer paid. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Returns the refunds and chargebacks of the last 30 days. */
  listVoidedPurchases(): Promise<StoreTransaction[]>;
}

/** A store that the settings do not configure is null. */
export interface StoreClients {
  app_store: AppStoreClient | null;
  google_play: GooglePlayClient | null;
}

export function listConfiguredStores(clients: StoreClients): StoreName[] {
  return storeNameSchema.options.filter((store) => clients[store] !== null);
}

export function requireStoreClient<Store extends StoreName>(
  clients: StoreClients,
  store: Store,
): NonNullable<StoreClients[Store]> {
  const client = clients[store];
  if (!client) {
    throw new HttpError('purchases_unavailable', `store ${store} is not configured`);
  }
  return client;
}
