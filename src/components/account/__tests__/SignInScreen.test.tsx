import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';

async function submitEmail(email = 'host@example.com') {
  const services = await createTestServices();
  const requestCode = jest.spyOn(services.session, 'requestCode').mockResolvedValue();
  const verifyCode = jest.spyOn(services.session, 'verifyCode').mockResolvedValue();
  const { getPathname } = await renderApp({ services, initialUrl: '/sign-in' });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  return { requestCode, verifyCode, getPathname };
}

describe('SignInScreen', () => {
  it('keeps an invalid email and shows its error', async () => {
    const { requestCode } = await submitEmail('host@example');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('host@example')).toBeOnTheScreen();
    expect(requestCode).not.toHaveBeenCalled();
  });

  it('submits a pasted code and closes', async () => {
    const { verifyCode, getPathname } = await submitEmail();

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');

    await waitFor(() => expect(getPathname()).toBe('/'));
    expect(verifyCode).toHaveBeenCalledWith('host@example.com', '123456');
  });

  it('keeps a wrong code and shows its error', async () => {
    const { verifyCode } = await submitEmail();
    verifyCode.mockRejectedValue(new ApiError('invalid_sign_in_code', 404, 'Wrong code'));

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('123456')).toBeOnTheScreen();
  });

  it('replaces a wrong code with one that is pasted after it', async () => {
    const { verifyCode } = await submitEmail();
    verifyCode.mockRejectedValue(new ApiError('invalid_sign_in_code', 404, 'Wrong code'));
    const codeField = screen.getByLabelText('6-digit code');
    await act(async () => fireEvent.changeText(codeField, '000000'));

    await act(async () => fireEvent.changeText(codeField, '000000123456'));

    expect(verifyCode).toHaveBeenLastCalledWith('host@example.com', '123456');
  });

  it('accepts full-width digits', async () => {
    const { verifyCode } = await submitEmail();

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('6-digit code'), '１２３４５６'),
    );

    expect(verifyCode).toHaveBeenCalledWith('host@example.com', '123456');
  });

  it('allows a resend only after 30 seconds', async () => {
    await submitEmail();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
