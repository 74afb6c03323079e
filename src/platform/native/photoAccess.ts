import * as MediaLibrary from 'expo-media-library';

import type { LibraryPermission, PhotoLibrary } from '@/platform';

type PhotoAccess = Pick<
  PhotoLibrary,
  'getPermission' | 'requestPermission' | 'presentLimitedAccessPicker' | 'addChangeListener'
>;

const IS_WRITE_ONLY = false;

function convertToLibraryPermission(response: MediaLibrary.PermissionResponse): LibraryPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

export async function getPermission(): Promise<LibraryPermission> {
  return convertToLibraryPermission(
    await MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, ['photo']),
  );
}

/** Permission and change events belong together: observing the library requires the permission. */
export function createPhotoAccess(): PhotoAccess {
  const listeners = new Set<() => void>();
  let subscription: MediaLibrary.EventSubscription | null = null;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  /** The iOS observer fetches assets, which would show the permission prompt ahead of time. */
  function startObserving(permission: LibraryPermission): void {
    if (listeners.size > 0 && permission !== 'undetermined') {
      subscription ??= MediaLibrary.addListener(notifyListeners);
    }
  }

  function removeListener(listener: () => void): void {
    listeners.delete(listener);
    if (listeners.size === 0) {
      subscription?.remove();
      subscription = null;
    }
  }

  return {
    getPermission,
    async requestPermission() {
      const response = await MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, ['photo']);
      const permission = convertToLibraryPermission(response);
      startObserving(permission);
      return permission;
    },
    async presentLimitedAccessPicker() {
      await MediaLibrary.presentPermissionsPicker(['photo']);
      // Android resolves after the selection and sends no change event. iOS sends one later.
      notifyListeners();
    },
    addChangeListener(listener) {
      listeners.add(listener);
      void getPermission().then(startObserving);
      return () => removeListener(listener);
    },
  };
}
