import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, Receipt } from '@/platform';

import { purchaseProduct, STORE, convertToReceipt } from './storePurchase';

/** Google Play can drop the connection at any time. An open connection is reused. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error(`initConnection returned false for ${STORE}`);
  }
}

function convertToReceipts(purchases: Purchase[]): Receipt[] {
  return purchases.map(convertToReceipt).filter((receipt) => receipt !== null);
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  await connectToStore();
  if (Platform.OS === 'ios') {
    return getPendingTransactionsIOS();
  }
  return (await getAvailablePurchases()).filter((purchase) => !isAcknowledged(purchase));
}

export function createBilling(): Billing {
  return {
    store: STORE,
    async loadProducts(productIds) {
      await connectToStore();
      const products = (await fetchProducts({ skus: productIds, type: 'in-app' })) ?? [];
      return products.map(({ id, displayPrice }) => ({ id, displayPrice }));
    },
    async purchase(productId) {
      await connectToStore();
      return purchaseProduct(productId);
    },
    async restore() {
      await connectToStore();
      await restorePurchases();
      return convertToReceipts(await getAvailablePurchases());
    },
    listUnfinishedReceipts: async () => convertToReceipts(await listUnfinishedPurchases()),
    async finishTransaction(receipt) {
      // An iOS `purchaseToken` is a signed document, not a stable id, so match by product.
      const purchases = await listUnfinishedPurchases();
      const purchase = purchases.find(({ productId }) => productId === receipt.productId);
      if (purchase) {
        await finishTransaction({ purchase, isConsumable: false });
      }
    },
  };
}
