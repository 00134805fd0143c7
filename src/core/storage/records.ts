import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'>;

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
  write<Data>(format: RecordFormat<Data>, data: Data, id?: string): Promise<void>;
  ids(format: RecordFormat<unknown>): Promise<string[]>;
  remove(format: RecordFormat<unknown>, ids: readonly string[]): Promise<void>;
  wipeAccountRecords(): Promise<void>;
}

function keyOf({ owner, name }: RecordFormat<unknown>, id = ''): string {
  return `${owner}/${name}/${id}`;
}

/** How much room a value takes in storage. */
export function storedBytes(data: unknown): number {
  return new TextEncoder().encode(JSON.stringify(data)).length;
}

export function createRecords(store: KeyValueStore): Records {
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    async read(format, id) {
      const envelope = v.object({ version: v.literal(format.version), data: format.schema });
      const text = await store.getItem(keyOf(format, id));
      const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), text, { abortEarly: true });
      return parsed.success ? parsed.output.data : null;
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
