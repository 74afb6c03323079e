import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button to be enabled, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
