import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a token for this device only, readable after the first unlock', async () => {
  await createTokenStore().setToken('host', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('host', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects instead of returning null while the keychain is locked', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction is not allowed'));

  await expect(createTokenStore().getToken('host')).rejects.toThrow('Interaction is not allowed');
});
