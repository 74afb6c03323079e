export interface BillingProduct {
  id: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface Receipt {
  store: 'app_store' | 'google_play';
  productId: string;
  purchaseToken: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'pending' | 'cancelled' | 'refused' | 'already_owned' };

/** The phone's own store. Methods reject when the store cannot be reached. */
export interface Billing {
  readonly store: Receipt['store'];
  loadProducts(productIds: string[]): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the store account's purchases. May show the store's sign-in prompt. */
  restore(): Promise<Receipt[]>;
  /** Returns paid purchases for which `finishTransaction` has not run. Shows no prompt. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  /** Call after the server has granted the entitlement. */
  finishTransaction(receipt: Receipt): Promise<void>;
}
