import { createFakePlatform } from '@test/fakes/fakePlatform';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDeviceStatusStore } from '@/store/deviceStatusStore';

import { createPoller } from '../poller';

function createFixture() {
  const deviceStatus = createDeviceStatusStore(createFakePlatform());
  const pollResource = vi.fn(async (_resourceId: string) => {});
  return { deviceStatus, pollResource, poller: createPoller(deviceStatus, pollResource) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createPoller', () => {
  it('polls at once and then every 5 seconds', async () => {
    const { poller, pollResource } = createFixture();

    poller.startPolling('share');
    await vi.advanceTimersByTimeAsync(10_000);

    expect(pollResource).toHaveBeenCalledTimes(3);
  });

  it('starts no poll while one is running', async () => {
    const { poller, pollResource } = createFixture();
    pollResource.mockReturnValue(new Promise(() => {}));

    poller.startPolling('share');
    void poller.pollOnce('share');
    await vi.advanceTimersByTimeAsync(20_000);

    expect(pollResource).toHaveBeenCalledTimes(1);
  });

  it.each(['isOnline', 'isForeground'])('does not poll while %s is false', async (field) => {
    const { poller, pollResource, deviceStatus } = createFixture();
    deviceStatus.setState({ [field]: false });

    poller.startPolling('share');
    await vi.advanceTimersByTimeAsync(20_000);

    expect(pollResource).not.toHaveBeenCalled();
  });

  it('polls at once on return to the foreground', async () => {
    const { poller, pollResource, deviceStatus } = createFixture();
    deviceStatus.setState({ isForeground: false });
    poller.startPolling('share');

    deviceStatus.setState({ isForeground: true });
    await vi.advanceTimersByTimeAsync(0);

    expect(pollResource).toHaveBeenCalledTimes(1);
  });

  it('continues after a failed poll', async () => {
    const { poller, pollResource } = createFixture();
    pollResource.mockRejectedValueOnce(new Error('Connection reset'));

    poller.startPolling('share');
    await vi.advanceTimersByTimeAsync(5000);

    expect(pollResource).toHaveBeenCalledTimes(2);
  });

  it('keeps one timer while a subscriber remains', async () => {
    const { poller, pollResource } = createFixture();
    const stopPolling = poller.startPolling('share');
    poller.startPolling('share');

    stopPolling();
    await vi.advanceTimersByTimeAsync(5000);

    expect(pollResource).toHaveBeenCalledTimes(2);
  });

  it('stops with the last subscriber', async () => {
    const { poller, pollResource } = createFixture();
    const stopPolling = poller.startPolling('share');

    stopPolling();
    await vi.advanceTimersByTimeAsync(20_000);

    expect(pollResource).toHaveBeenCalledTimes(1);
  });
});
