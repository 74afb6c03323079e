import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

const CODE = 'K7M4-QX2B-9TRW-5HNC';

async function renderRedeem() {
  const services = await createTestServices();
  const redeemCode = jest.spyOn(services.pro, 'redeemCode').mockResolvedValue();
  return { redeemCode, ...(await renderApp({ services, initialUrl: '/pro/redeem' })) };
}

async function submitText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Access code'), text);
  await pressButton('Unlock Pro');
}

describe('RedeemScreen', () => {
  it('redeems a typed code and returns to the Pro screen', async () => {
    const { redeemCode, getPathname } = await renderRedeem();

    await submitText('k7m4 qx2b 9trw 5hnc');

    expect(redeemCode).toHaveBeenCalledWith('K7M4QX2B9TRW5HNC');
    expect(getPathname()).toBe('/pro');
  });

  it('pastes only the code of a copied message', async () => {
    const { platform } = await renderRedeem();
    await platform.clipboard.setText(`Here’s my access code: ${CODE}\nEnjoy!`);

    await pressButton('Paste');

    expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen();
  });

  it('says when the clipboard holds no code', async () => {
    await renderRedeem();

    await pressButton('Paste');

    expect(screen.getByText(/No access code on the clipboard/)).toBeOnTheScreen();
  });

  it('does not send an incomplete code', async () => {
    const { redeemCode } = await renderRedeem();

    await submitText('K7M4-QX');

    expect(screen.getByText(/doesn’t look like a complete code/)).toBeOnTheScreen();
    expect(redeemCode).not.toHaveBeenCalled();
  });

  it.each([
    ['invalid_access_code', 404, /That access code isn’t valid/],
    ['code_limit_reached', 409, 'Code limit reached'],
    ['rate_limited', 429, /Too many tries/],
  ] as const)('keeps the code and explains %s', async (errorCode, status, expectedText) => {
    const { redeemCode } = await renderRedeem();
    redeemCode.mockRejectedValue(new ApiError(errorCode, status, 'Refused'));

    await submitText(CODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen();
  });
});
