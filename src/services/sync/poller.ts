import { POLL_INTERVAL_MS } from '@shortroll/contract';
import { Mutex } from 'async-mutex';

import type { DeviceStatusStore } from '@/store/deviceStatusStore';

/** Polls resources by id. Two polls of one resource never overlap. */
export interface Poller {
  /**
   * Polls now and `POLL_INTERVAL_MS` after each poll, while the app is in the foreground and
   * online. Callers with the same `resourceId` share one timer. Returns the function that stops it.
   */
  startPolling(resourceId: string): () => void;
  /** Polls after any running poll has ended, and rejects when `pollResource` does. */
  pollOnce(resourceId: string): Promise<void>;
}

interface Subscription {
  subscriberCount: number;
  stopTimer(): void;
}

function startPollTimer(deviceStatus: DeviceStatusStore, runPoll: () => Promise<void>): () => void {
  let isStopped = false;
  let isPolling = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollIfActive(): Promise<void> {
    clearTimeout(timer);
    const { isOnline, isForeground } = deviceStatus.getState();
    if (isPolling || !isOnline || !isForeground) {
      return;
    }
    isPolling = true;
    // The next poll is the retry of a failed one.
    await runPoll().catch(() => undefined);
    isPolling = false;
    if (!isStopped) {
      timer = setTimeout(pollIfActive, POLL_INTERVAL_MS);
    }
  }

  const unsubscribe = deviceStatus.subscribe(pollIfActive);
  void pollIfActive();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}

export function createPoller(
  deviceStatus: DeviceStatusStore,
  pollResource: (resourceId: string) => Promise<void>,
): Poller {
  const mutexes = new Map<string, Mutex>();
  const subscriptions = new Map<string, Subscription>();

  function pollOnce(resourceId: string): Promise<void> {
    const mutex = mutexes.get(resourceId) ?? new Mutex();
    mutexes.set(resourceId, mutex);
    return mutex.runExclusive(() => pollResource(resourceId));
  }

  return {
    pollOnce,

    startPolling(resourceId) {
      const subscription = subscriptions.get(resourceId) ?? {
        subscriberCount: 0,
        stopTimer: startPollTimer(deviceStatus, () => pollOnce(resourceId)),
      };
      subscriptions.set(resourceId, subscription);
      subscription.subscriberCount += 1;
      return () => {
        subscription.subscriberCount -= 1;
        if (subscription.subscriberCount === 0) {
          subscription.stopTimer();
          subscriptions.delete(resourceId);
        }
      };
    },
  };
}
