import type { KeyVault } from '@midwatch/state';
import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureVault: KeyVault = {
  read: (keyRef) => SecureStore.getItemAsync(keyRef, THIS_DEVICE_ONLY),
  write: (keyRef, key) => SecureStore.setItemAsync(keyRef, key, THIS_DEVICE_ONLY),
  remove: (keyRef) => SecureStore.deleteItemAsync(keyRef, THIS_DEVICE_ONLY),
};
