import { createFlushLoop } from '../sync/flushLoop';
import { isRetryableError } from '../sync/retryPolicy';
import type { ProContext } from './proContext';

export interface EntitlementSync {
  /** Updates the entitlement and completes an unfinished purchase. Never rejects. */
  refreshEntitlement(): Promise<void>;
  /** Refreshes at launch, on foreground and at sign-in, and on a timer while a payment is open. */
  startBackgroundWork(): () => void;
}

export function createEntitlementSync(
  { deviceStatus, session, cache }: ProContext,
  syncEntitlement: () => Promise<void>,
): EntitlementSync {
  let isSyncDue = false;

  const loop = createFlushLoop(deviceStatus, async () => {
    if (!isSyncDue && cache.store.getState().paymentStatus === 'none') {
      return;
    }
    isSyncDue = false;
    try {
      await syncEntitlement();
    } catch (error) {
      isSyncDue ||= isRetryableError(error);
      throw error;
    }
  });

  function refreshEntitlement(): Promise<void> {
    isSyncDue = true;
    return loop.requestFlush();
  }

  return {
    refreshEntitlement,

    startBackgroundWork() {
      isSyncDue = true;
      const stopFunctions = [
        loop.startLoop(),
        session.store.subscribe(() => void refreshEntitlement()),
        deviceStatus.subscribe((status, previousStatus) => {
          if (status.isForeground && !previousStatus.isForeground) {
            void refreshEntitlement();
          }
        }),
      ];
      return () => stopFunctions.forEach((stopWork) => stopWork());
    },
  };
}
