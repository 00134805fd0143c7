import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getItem' | 'multiGet' | 'setItem' | 'getAllKeys' | 'multiRemove'
>;

/** One kind of stored record, kept as `{ version, data }` under `owner/name/id`. */
export interface RecordFormat<Data> {
  /** An `account` record is wiped with the credentials. A `device` record stays. */
  owner: 'account' | 'device';
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
}

/** Versioned, validated records. A kind with a single record needs no id. Calls reject when storage fails. */
export interface Records {
  /** Null when the record is absent, damaged or of another version. */
  read<Data>(format: RecordFormat<Data>, id?: string): Promise<Data | null>;
  /** Every readable record of the kind, in one trip to storage. */
  readAll<Data>(format: RecordFormat<Data>): Promise<Data[]>;
  write<Data>(format: RecordFormat<Data>, data: Data, id?: string): Promise<void>;
  ids(format: RecordFormat<unknown>): Promise<string[]>;
  remove(format: RecordFormat<unknown>, ids: readonly string[]): Promise<void>;
  wipeAccountRecords(): Promise<void>;
}

function keyOf({ owner, name }: RecordFormat<unknown>, id = ''): string {
  return `${owner}/${name}/${id}`;
}

function decode<Data>({ version, schema }: RecordFormat<Data>, text: string | null): Data | null {
  const envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(version), data: schema }));
  const parsed = v.safeParse(envelope, text, { abortEarly: true });
  return parsed.success ? parsed.output.data : null;
}

/** How much room a value takes in storage. */
export function storedBytes(data: unknown): number {
  return new TextEncoder().encode(JSON.stringify(data)).length;
}

export function createRecords(store: KeyValueStore): Records {
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    read: async (format, id) => decode(format, await store.getItem(keyOf(format, id))),
    async readAll(format) {
      const keys = await keysUnder(keyOf(format));
      const entries = keys.length > 0 ? await store.multiGet(keys) : [];
      return entries.map(([, text]) => decode(format, text)).filter((data) => data !== null);
    },
    write: (format, data, id) =>
      store.setItem(keyOf(format, id), JSON.stringify({ version: format.version, data })),
    async ids(format) {
      const prefix = keyOf(format);
      return (await keysUnder(prefix)).map((key) => key.slice(prefix.length));
    },
    async remove(format, ids) {
      if (ids.length > 0) await store.multiRemove(ids.map((id) => keyOf(format, id)));
    },
    async wipeAccountRecords() {
      const keys = await keysUnder('account/');
      if (keys.length > 0) await store.multiRemove(keys);
    },
  };
}
