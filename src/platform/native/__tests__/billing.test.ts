import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

import type { Receipt } from '@/platform';

import { createBilling } from '../billing';
import { describeOnPlatform } from './support/platformTests';

jest.mock('expo-iap');

const iap = jest.mocked(ExpoIap);
const removeSubscription = jest.fn();
const billing = createBilling();
const receipt: Receipt = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  productId: 'pro',
  purchaseToken: 'token',
};

function createPurchase(overrides: Partial<ExpoIap.PurchaseAndroid> = {}) {
  const purchase = { productId: 'pro', purchaseState: 'purchased', purchaseToken: 'token' };
  return { ...purchase, ...overrides } as ExpoIap.PurchaseIOS;
}

function setPurchaseEvents(...purchases: ExpoIap.Purchase[]) {
  iap.requestPurchase.mockImplementation(async () => {
    purchases.forEach((purchase) => iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase));
    return [];
  });
}

function setErrorEvent(code: ExpoIap.ErrorCode) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseErrorListener.mock.lastCall?.[0]({ name: 'PurchaseError', message: code, code });
    return [];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeSubscription });
  iap.purchaseErrorListener.mockReturnValue({ remove: removeSubscription });
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
});

it("returns the store's formatted price", async () => {
  iap.fetchProducts.mockResolvedValue([{ id: 'pro', displayPrice: '14,99 €' } as ExpoIap.Product]);

  expect(await billing.loadProducts(['pro'])).toEqual([{ id: 'pro', displayPrice: '14,99 €' }]);
});

it('rejects when the store refuses the connection', async () => {
  iap.initConnection.mockResolvedValue(false);

  await expect(billing.loadProducts(['pro'])).rejects.toThrow('initConnection returned false');
});

describe('purchase', () => {
  it('returns the receipt from the event for the requested product', async () => {
    setPurchaseEvents(createPurchase({ productId: 'other' }), createPurchase());

    expect(await billing.purchase('pro')).toEqual({ status: 'purchased', receipt });
  });

  it('returns the receipt of a repeated transaction, which has no event', async () => {
    iap.requestPurchase.mockResolvedValue(createPurchase());

    expect(await billing.purchase('pro')).toEqual({ status: 'purchased', receipt });
  });

  it('reports an unpaid purchase as pending', async () => {
    setPurchaseEvents(createPurchase({ purchaseState: 'pending' }));

    expect(await billing.purchase('pro')).toEqual({ status: 'pending' });
  });

  it.each([
    [ExpoIap.ErrorCode.UserCancelled, 'cancelled'],
    [ExpoIap.ErrorCode.DeferredPayment, 'pending'],
    [ExpoIap.ErrorCode.AlreadyOwned, 'already_owned'],
    [ExpoIap.ErrorCode.BillingUnavailable, 'refused'],
  ])('maps the error event %s to %s', async (code, status) => {
    setErrorEvent(code);

    expect(await billing.purchase('pro')).toEqual({ status });
  });

  it('maps a rejected request like an error event', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.purchase('pro')).toEqual({ status: 'cancelled' });
  });

  it('rejects on a network error', async () => {
    setErrorEvent(ExpoIap.ErrorCode.NetworkError);

    await expect(billing.purchase('pro')).rejects.toMatchObject({ code: 'network-error' });
  });

  it('removes both event subscriptions', async () => {
    setPurchaseEvents(createPurchase());

    await billing.purchase('pro');

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});

it('restores only paid purchases', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    createPurchase({ purchaseState: 'pending' }),
    createPurchase(),
  ]);

  expect(await billing.restore()).toEqual([receipt]);
});

it("lists unfinished receipts without the store's sign-in prompt", async () => {
  await billing.listUnfinishedReceipts();

  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

it('ignores a transaction that is already finished', async () => {
  iap.getAvailablePurchases.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: true })]);

  await billing.finishTransaction(receipt);

  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

describeOnPlatform('ios', () => {
  it("lists StoreKit's unfinished transactions", async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue([createPurchase()]);

    expect(await billing.listUnfinishedReceipts()).toEqual([receipt]);
  });

  it('finishes a transaction whose token was signed again', async () => {
    const purchase = createPurchase({ purchaseToken: 'new-signature' });
    iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);

    await billing.finishTransaction(receipt);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });
});

describeOnPlatform('android', () => {
  it('lists unacknowledged purchases', async () => {
    iap.getAvailablePurchases.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: false })]);

    expect(await billing.listUnfinishedReceipts()).toEqual([receipt]);
  });

  it('acknowledges a purchase without consuming it', async () => {
    const purchase = createPurchase({ isAcknowledgedAndroid: false });
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await billing.finishTransaction(receipt);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });
});
