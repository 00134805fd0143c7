import type { Keychain } from '@/core/storage/keychain.types';

import type { SyncStorage } from './syncStorage.types';

export const KEYCHAIN_PREFIX = 'adtiller.dev.keychain.';

/** Stands in for the keychain, which browsers lack. It protects nothing, so it is for test logins only. */
export function createKeychainFake(storage: SyncStorage): Keychain {
  return {
    read: async (name) => storage.getItem(KEYCHAIN_PREFIX + name),
    write: async (name, value) => storage.setItem(KEYCHAIN_PREFIX + name, value),
    remove: async (name) => storage.removeItem(KEYCHAIN_PREFIX + name),
  };
}
