import { AppState, NativeModules } from 'react-native';

import { createForegroundMonitor, createNetworkMonitor } from '../deviceMonitors';

/** Only the native module is mocked, so NetInfo's own reachability logic runs. */
function readFirstOnlineState(nativeState: { isConnected: boolean | null }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  return new Promise((resolve) => createNetworkMonitor().addListener(resolve));
}

describe('network monitor', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
    expect(await readFirstOnlineState({ isConnected })).toBe(expected);
  });

  it('makes no reachability request', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));

    await readFirstOnlineState({ isConnected: true });

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('foreground monitor', () => {
  it('reports the current state at once', () => {
    AppState.currentState = 'background';
    const listener = jest.fn();

    createForegroundMonitor().addListener(listener);

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('maps a change to %s to isForeground %s', (status, expected) => {
    const listener = jest.fn();
    createForegroundMonitor().addListener(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

    expect(listener).toHaveBeenNthCalledWith(2, expected);
  });
});
