import { PRO_PRODUCT_ID } from '@shortroll/contract';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { signInHost, startServerForTests } from '@test/support/testHost';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { launchPhone, launchPurchaserPhone, launchSignedInPhone } from './testPhone';

const server = await startServerForTests();

async function launchInterruptedPurchase(effect: 'fail' | 'drop_response' = 'fail') {
  const phone = await launchSignedInPhone(server);
  server.addFault({ method: 'POST', path: '^/entitlements/purchase', effect, count: 1 });
  await expect(phone.pro.purchasePro()).rejects.toThrow();
  return phone;
}

describe('loadPrice', () => {
  it("returns the store's price", async () => {
    const { pro } = await launchPhone(server);

    expect(await pro.loadPrice()).toBe('$14.99');
  });

  it("returns null when the server cannot verify the phone's store", async () => {
    const billing = { ...createFakePlatform().billing, store: 'google_play' as const };
    const { pro } = await launchPhone(server, createFakePlatform({ apiUrl: server.url, billing }));

    expect(await pro.loadPrice()).toBeNull();
  });

  it('returns null when the store is unreachable', async () => {
    const { pro, platform } = await launchPhone(server);
    vi.spyOn(platform.billing, 'loadProducts').mockRejectedValue(new Error('No connection'));

    expect(await pro.loadPrice()).toBeNull();
  });
});

describe('purchasePro', () => {
  it('unlocks Pro and finishes the transaction', async () => {
    const { getEntitlement, platform } = await launchPurchaserPhone(server);

    expect(getEntitlement()).toMatchObject({ source: 'purchase', redeemedCount: 0 });
    expect(await platform.billing.listUnfinishedReceipts()).toEqual([]);
  });

  it.each(['pending', 'cancelled', 'refused'] as const)(
    'grants nothing when %s',
    async (status) => {
      const { pro, platform, getEntitlement } = await launchSignedInPhone(server);
      vi.spyOn(platform.billing, 'purchase').mockResolvedValue({ status });

      expect(await pro.purchasePro()).toBe(status);
      expect(getEntitlement()).toBeNull();
    },
  );

  it('does not charge an account that bought Pro on another phone', async () => {
    const { email } = await launchPurchaserPhone(server);
    const { pro, platform } = await launchSignedInPhone(server, email);

    expect(await pro.purchasePro()).toBe('unlocked');
    expect(await platform.billing.restore()).toEqual([]);
  });

  it('does not charge while the server fails', async () => {
    const { pro, platform } = await launchSignedInPhone(server);
    server.addFault({ effect: 'fail' });

    await expect(pro.purchasePro()).rejects.toThrow();
    expect(await platform.billing.restore()).toEqual([]);
  });

  it('leaves the transaction unfinished until the server answers', async () => {
    const { platform, getPaymentStatus } = await launchInterruptedPurchase();

    expect(getPaymentStatus()).toBe('unconfirmed');
    expect(await platform.billing.listUnfinishedReceipts()).toHaveLength(1);
  });

  it('rejects with receipt_already_used when another account holds the purchase', async () => {
    const phone = await launchPurchaserPhone(server);
    await signInHost(phone, server);

    await expect(phone.pro.purchasePro()).rejects.toMatchObject({ code: 'receipt_already_used' });
    expect(phone.pro.store.getState()).toEqual({ entitlement: null, paymentStatus: 'none' });
  });
});

describe('background work', () => {
  it.each(['fail', 'drop_response'] as const)(
    'completes a purchase at the launch after a %s fault',
    async (effect) => {
      const { platform } = await launchInterruptedPurchase(effect);
      const { pro, getEntitlement } = await launchPhone(server, platform);

      onTestFinished(pro.startBackgroundWork());

      await expect.poll(platform.billing.listUnfinishedReceipts).toEqual([]);
      expect(getEntitlement()).toMatchObject({ source: 'purchase' });
    },
  );

  it('completes a purchase on foreground that the store approved in the background', async () => {
    const { pro, platform, getEntitlement } = await launchSignedInPhone(server);
    onTestFinished(pro.startBackgroundWork());
    platform.foregroundMonitor.setValue(false);
    await pro.refreshEntitlement();
    await platform.billing.purchase(PRO_PRODUCT_ID);

    platform.foregroundMonitor.setValue(true);

    await expect.poll(getEntitlement).toMatchObject({ source: 'purchase' });
  });

  it("loads the account's purchase at sign-in", async () => {
    const { email, accessCode } = await launchPurchaserPhone(server);
    const phone = await launchPhone(server);
    onTestFinished(phone.pro.startBackgroundWork());

    await signInHost(phone, server, email);

    await expect.poll(phone.getEntitlement).toMatchObject({ accessCode });
  });
});

describe('restorePurchase', () => {
  it('reports nothingToRestore without a purchase', async () => {
    const { pro } = await launchSignedInPhone(server);

    expect(await pro.restorePurchase()).toBe('nothingToRestore');
  });

  it('moves the purchase of a deleted account to a new one', async () => {
    const phone = await launchPurchaserPhone(server);
    await phone.sharing.deleteAccount();
    await signInHost(phone, server);

    await phone.pro.restorePurchase();

    expect(phone.getEntitlement()).toMatchObject({ accessCode: phone.accessCode });
  });

  it('rejects with receipt_refunded after a refund', async () => {
    const { pro, accessCode } = await launchPurchaserPhone(server);
    await server.refundEntitlement(accessCode);

    await expect(pro.restorePurchase()).rejects.toMatchObject({ code: 'receipt_refunded' });
  });
});
