import * as SecureStore from 'expo-secure-store';

import type { Keychain } from './keychain.types';

// The default would let an item follow a backup to another phone.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceKeychain: Keychain = {
  read: (name) => SecureStore.getItemAsync(name, options),
  write: (name, value) => SecureStore.setItemAsync(name, value, options),
  async remove(name) {
    await SecureStore.deleteItemAsync(name, options);
    // iOS reports nothing when a delete fails.
    if ((await SecureStore.getItemAsync(name, options)) !== null)
      throw new Error('The keychain kept an item.');
  },
};
