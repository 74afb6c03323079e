import { createFakePlatform } from '@test/fakes/fakePlatform';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createDeviceStatusStore } from '@/store/deviceStatusStore';

import { createFlushLoop } from '../flushLoop';

function createFixture() {
  const deviceStatus = createDeviceStatusStore(createFakePlatform());
  const flushOutbox = vi.fn(async () => {});
  return { deviceStatus, flushOutbox, loop: createFlushLoop(deviceStatus, flushOutbox) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createFlushLoop', () => {
  it('flushes at launch and on the timer', async () => {
    const { loop, flushOutbox } = createFixture();

    loop.startLoop();
    await vi.advanceTimersByTimeAsync(30_000);

    expect(flushOutbox).toHaveBeenCalledTimes(2);
  });

  it.each(['isOnline', 'isForeground'])('flushes when %s becomes true', async (field) => {
    const { loop, flushOutbox, deviceStatus } = createFixture();
    deviceStatus.setState({ [field]: false });
    loop.startLoop();
    await vi.advanceTimersByTimeAsync(0);
    flushOutbox.mockClear();

    deviceStatus.setState({ [field]: true });
    await vi.advanceTimersByTimeAsync(0);

    expect(flushOutbox).toHaveBeenCalledTimes(1);
  });

  it('does not flush while offline', async () => {
    const { loop, flushOutbox, deviceStatus } = createFixture();
    deviceStatus.setState({ isOnline: false });

    await loop.requestFlush();

    expect(flushOutbox).not.toHaveBeenCalled();
  });

  it('retries a failed flush within the first backoff delay', async () => {
    const { loop, flushOutbox } = createFixture();
    flushOutbox.mockRejectedValueOnce(new Error('Connection reset'));

    loop.startLoop();
    await vi.advanceTimersByTimeAsync(1000);

    expect(flushOutbox).toHaveBeenCalledTimes(2);
  });

  it('merges the requests made during a flush into one further flush', async () => {
    const { loop, flushOutbox } = createFixture();
    flushOutbox.mockImplementationOnce(async () => {
      void loop.requestFlush();
      void loop.requestFlush();
    });

    await loop.requestFlush();

    expect(flushOutbox).toHaveBeenCalledTimes(2);
  });

  it('leaves no timer after it is stopped', async () => {
    const { loop } = createFixture();
    const stopLoop = loop.startLoop();

    stopLoop();
    await vi.advanceTimersByTimeAsync(0);

    expect(vi.getTimerCount()).toBe(0);
  });
});
