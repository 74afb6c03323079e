import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LibraryPermission } from '@/platform';

import type { LoadState } from './loadState';
import { useServices } from './useServices';

interface LibraryPermissionControl {
  permissionState: LoadState<LibraryPermission>;
  requestPermission(): Promise<void>;
}

/** Checks again on each return to the foreground, since Settings can change the permission. */
export function useLibraryPermission(): LibraryPermissionControl {
  const { platform, deviceStatus } = useServices();
  const { photoLibrary } = platform;
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const [permissionState, setPermissionState] = useState<LoadState<LibraryPermission>>({
    status: 'loading',
  });

  useEffect(() => {
    function checkPermission(): void {
      photoLibrary.getPermission().then(
        (data) => setPermissionState({ status: 'loaded', data }),
        (error) => setPermissionState({ status: 'failed', error, retryLoad: checkPermission }),
      );
    }
    if (isForeground) {
      checkPermission();
    }
  }, [photoLibrary, isForeground]);

  return {
    permissionState,
    async requestPermission() {
      setPermissionState({ status: 'loaded', data: await photoLibrary.requestPermission() });
    },
  };
}
