import type { Entitlement } from '@shortroll/contract';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createProPlatform, TEST_ENTITLEMENT } from '@test/support/testPro';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

const BUY_LABEL = 'Buy Pro · 9,99 €';

async function renderOffer({ price = '9,99 €' as string | null, isSignedIn = true } = {}) {
  const services = await createTestServices();
  if (isSignedIn) {
    services.session.store.setState({ account: { userId: 'user', email: 'host@example.com' } });
  }
  return {
    loadPrice: jest.spyOn(services.pro, 'loadPrice').mockResolvedValue(price),
    purchasePro: jest.spyOn(services.pro, 'purchasePro'),
    restorePurchase: jest.spyOn(services.pro, 'restorePurchase'),
    ...(await renderApp({ services, initialUrl: '/pro?feature=export' })),
  };
}

async function renderHolder(changes: Partial<Entitlement> = {}) {
  const services = await createTestServices(await createProPlatform(changes));
  return renderApp({ services, initialUrl: '/pro' });
}

describe('the offer', () => {
  it('asks for sign-in before a purchase', async () => {
    const { getPathname, purchasePro } = await renderOffer({ isSignedIn: false });

    await pressButton(BUY_LABEL);

    expect(getPathname()).toBe('/sign-in');
    expect(purchasePro).not.toHaveBeenCalled();
  });

  it('loads the price again after purchases were unavailable', async () => {
    const { loadPrice } = await renderOffer({ price: null });
    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    loadPrice.mockResolvedValue('9,99 €');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('disables Buy and Restore while offline', async () => {
    const { platform } = await renderOffer();

    act(() => platform.networkMonitor.setValue(false));

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('disables Restore and Redeem during a purchase', async () => {
    const { purchasePro } = await renderOffer();
    purchasePro.mockReturnValue(new Promise(() => {}));

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redeem code' })).toBeDisabled();
  });

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase canceled'],
    ['refused', 'The store declined the payment'],
  ] as const)('explains a %s purchase', async (outcome, expectedTitle) => {
    const { purchasePro } = await renderOffer();
    purchasePro.mockResolvedValue(outcome);

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers no second payment while a receipt is unconfirmed', async () => {
    const { services } = await renderOffer();

    act(() => services.pro.store.setState({ paymentStatus: 'unconfirmed' }));

    expect(screen.getByRole('button', { name: 'Finish unlocking' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  it('says when there is nothing to restore', async () => {
    const { restorePurchase } = await renderOffer();
    restorePurchase.mockResolvedValue('nothingToRestore');

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when the restored purchase was refunded', async () => {
    const { restorePurchase } = await renderOffer();
    restorePurchase.mockRejectedValue(new ApiError('receipt_refunded', 409, 'Refunded'));

    await pressButton('Restore');

    expect(screen.getByText(/This purchase was refunded/)).toBeOnTheScreen();
  });

  it('leads back to the locked feature once Pro is granted', async () => {
    const { services } = await renderOffer();

    act(() => services.pro.store.setState({ entitlement: TEST_ENTITLEMENT }));

    expect(screen.getByRole('button', { name: 'Continue to Export' })).toBeOnTheScreen();
  });
});

describe('a holder', () => {
  it('sees the uses left', async () => {
    await renderHolder({ redeemedCount: 2 });

    expect(screen.getByText('3 of 5 uses left')).toBeOnTheScreen();
  });

  it('shares the access code', async () => {
    const { platform } = await renderHolder();
    const shareText = jest.spyOn(platform.shareSheet, 'shareText');

    await pressButton('Share my access code');

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4-QX2B-9TRW-5HNC'));
  });

  it('copies the access code', async () => {
    const { platform } = await renderHolder();

    await pressButton(/^Copy access code/);

    expect(await platform.clipboard.getText()).toBe('K7M4-QX2B-9TRW-5HNC');
  });

  it('cannot share a code without uses left', async () => {
    await renderHolder({ redeemedCount: 5 });

    expect(screen.getByRole('button', { name: 'Share my access code' })).toBeDisabled();
  });
});
