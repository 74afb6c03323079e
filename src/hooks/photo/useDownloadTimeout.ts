import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useStableCallback } from '@/hooks/useStableCallback';

const ONLINE_TIMEOUT_MS = 60_000;

/** Not 0, because the photo library may hold a local copy that is large enough for the screen. */
const OFFLINE_TIMEOUT_MS = 2000;

/** expo-image emits neither `onLoad` nor `onError` when an iCloud download fails. */
export function useDownloadTimeout(onTimeout: () => void): void {
  const handleTimeout = useStableCallback(onTimeout);
  const timeoutMs = useIsOnline() ? ONLINE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS;
  useEffect(() => {
    const timer = setTimeout(handleTimeout, timeoutMs);
    return () => clearTimeout(timer);
  }, [handleTimeout, timeoutMs]);
}
