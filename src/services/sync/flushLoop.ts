import type { DeviceStatusStore } from '@/store/deviceStatusStore';

import { computeRetryDelayMs } from './retryPolicy';

export interface FlushLoop {
  /**
   * Flushes now unless the phone is offline. Requests during a flush cause one further flush.
   * Resolves when no flush is running, and never rejects.
   */
  requestFlush(): Promise<void>;
  /**
   * Flushes now, on each foreground or network change, and on a timer. Returns the function that
   * stops it.
   */
  startLoop(): () => void;
}

const IDLE_INTERVAL_MS = 30_000;

/** When `flushOutbox` rejects, the started loop calls it again with exponential backoff. */
export function createFlushLoop(
  deviceStatus: DeviceStatusStore,
  flushOutbox: () => Promise<void>,
): FlushLoop {
  let isStarted = false;
  let isRequested = false;
  let failureCount = 0;
  let runningFlush: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attemptFlush(): Promise<void> {
    if (!deviceStatus.getState().isOnline) {
      return;
    }
    try {
      await flushOutbox();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
  }

  async function runRequestedFlushes(): Promise<void> {
    clearTimeout(timer);
    while (isRequested) {
      isRequested = false;
      await attemptFlush();
    }
    runningFlush = null;
    if (isStarted) {
      const delayMs =
        failureCount === 0 ? IDLE_INTERVAL_MS : computeRetryDelayMs(failureCount, Math.random());
      timer = setTimeout(requestFlush, delayMs);
    }
  }

  function requestFlush(): Promise<void> {
    isRequested = true;
    // Deferred, so that runningFlush is set before flushOutbox can request another flush.
    runningFlush ??= Promise.resolve().then(runRequestedFlushes);
    return runningFlush;
  }

  return {
    requestFlush,

    startLoop() {
      isStarted = true;
      const unsubscribe = deviceStatus.subscribe(() => {
        failureCount = 0;
        void requestFlush();
      });
      void requestFlush();
      return () => {
        isStarted = false;
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
