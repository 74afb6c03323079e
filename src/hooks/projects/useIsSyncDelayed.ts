import { useEffect, useState } from 'react';

import { useIsOnline } from '../useIsOnline';

const GRACE_PERIOD_MS = 2000;

/** False while queued changes may still be sent promptly, so that no notice flashes for them. */
export function useIsSyncDelayed(hasQueuedChanges: boolean): boolean {
  const isOnline = useIsOnline();
  const [isGracePeriodOver, setIsGracePeriodOver] = useState(false);

  useEffect(() => {
    if (!hasQueuedChanges) {
      return;
    }
    const timer = setTimeout(() => setIsGracePeriodOver(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsGracePeriodOver(false);
    };
  }, [hasQueuedChanges]);

  return hasQueuedChanges && (isGracePeriodOver || !isOnline);
}
