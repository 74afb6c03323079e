import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/platform';

export function createTokenStore(): TokenStore {
  return {
    getToken: (key) => SecureStore.getItemAsync(key),
    setToken: (key, token) =>
      SecureStore.setItemAsync(key, token, {
        // Readable while the screen is locked, and never restored onto another phone.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteToken: (key) => SecureStore.deleteItemAsync(key),
  };
}
