// Stands in for expo-secure-store. Plain JavaScript, so that it runs on Hermes too.

export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** What a test can see and set. */
export const keychain = {
  items: new Map<string, { value: string; options: object }>(),
  /** As on a locked iPhone: reads and writes throw, and a delete silently does nothing. */
  locked: false,
  reset() {
    keychain.items.clear();
    keychain.locked = false;
  },
};

function checkName(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: "${key}".`);
}

function checkAccess(key: string) {
  checkName(key);
  if (keychain.locked) throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(key: string) {
  checkAccess(key);
  return keychain.items.get(key)?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options = {}) {
  checkAccess(key);
  if (typeof value !== 'string') throw new Error('SecureStore values must be strings.');
  // On iOS, an overwritten item keeps the accessibility that it was made with.
  keychain.items.set(key, { value, options: keychain.items.get(key)?.options ?? options });
}

export async function deleteItemAsync(key: string) {
  checkName(key);
  if (!keychain.locked) keychain.items.delete(key);
}
