import { act } from '@testing-library/react-native';

/** Runs `action`, and lets the promises that it starts settle. Needs fake timers. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}
