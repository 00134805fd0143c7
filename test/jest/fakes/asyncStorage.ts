// Stands in for AsyncStorage, with Android's limits. Plain JavaScript, so that it runs on Hermes too.

export const DATABASE_BYTES = 6 * 1024 * 1024;
export const ROW_BYTES = 2 * 1024 * 1024;

/** What a test can see and set. */
export const storage = {
  items: new Map<string, string>(),
  reset: () => storage.items.clear(),
};

const sizeOf = (key: string, value: string) => new TextEncoder().encode(key + value).length;

function read(key: string) {
  const value = storage.items.get(key) ?? null;
  // Android writes such a row without complaint. Only reading it back fails.
  if (value !== null && sizeOf(key, value) > ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write(pairs: [string, string][]) {
  if (pairs.some(([, value]) => typeof value !== 'string')) {
    throw new Error('AsyncStorage values must be strings.');
  }
  const after = [...new Map([...storage.items, ...pairs])];
  const bytes = after.reduce((sum, [key, value]) => sum + sizeOf(key, value), 0);
  if (bytes > DATABASE_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value] of pairs) storage.items.set(key, value);
}

function remove(keys: string[]) {
  for (const key of keys) storage.items.delete(key);
}

export default {
  getItem: async (key: string) => read(key),
  setItem: async (key: string, value: string) => write([[key, value]]),
  removeItem: async (key: string) => remove([key]),
  getAllKeys: async () => [...storage.items.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
  multiSet: async (pairs: [string, string][]) => write(pairs),
  multiRemove: async (keys: string[]) => remove(keys),
  clear: async () => storage.reset(),
};
