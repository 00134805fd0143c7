import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import PQueue from 'p-queue';
import * as v from 'valibot';

import { ApiError } from '@/core/api/failure';
import type { Keychain } from '@/core/storage/keychain.types';

import type { Credentials } from './credentials.types';
import type { Token } from './tokenKeeper';

const VERSION = 1;

interface Item<Data> {
  name: string;
  schema: v.GenericSchema<Data>;
}

// Two items, because some iOS versions refuse one that is over about 2 KB.
const CREDENTIALS: Item<Credentials> = {
  name: 'apple-ads.credentials',
  schema: v.object({
    clientId: v.string(),
    teamId: v.string(),
    keyId: v.string(),
    privateKeyPem: v.string(),
  }),
};
const TOKEN: Item<{ madeWith: string; token: Token }> = {
  name: 'apple-ads.token',
  schema: v.object({ madeWith: v.string(), token: v.object({ value: v.string(), expiresAt: v.number() }) }),
};

/** The app's secrets in the keychain. Calls take effect in the order that they were made. */
export interface Vault {
  readCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  /** Null unless these very credentials made the stored token. */
  readToken(credentials: Credentials): Promise<Token | null>;
  /** Says whether it was kept. A token that is not costs only a request at the next launch. */
  saveToken(credentials: Credentials, token: Token): Promise<boolean>;
  empty(): Promise<void>;
}

function digestOf({ clientId, teamId, keyId, privateKeyPem }: Credentials): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([clientId, teamId, keyId, privateKeyPem]))));
}

export function createVault(keychain: Keychain): Vault {
  const turns = new PQueue({ concurrency: 1 });

  async function inTurn<Result>(verb: string, work: () => Promise<Result>): Promise<Result> {
    try {
      return await turns.add(work);
    } catch {
      const message = `The keychain could not ${verb} your credentials. Unlock this device and try again.`;
      throw new ApiError({ kind: 'device-fault', message, unanswered: false });
    }
  }

  async function read<Data>({ name, schema }: Item<Data>): Promise<Data | null> {
    const item = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(VERSION), data: schema }));
    const parsed = v.safeParse(item, await keychain.read(name));
    return parsed.success ? parsed.output.data : null;
  }

  function write<Data>({ name }: Item<Data>, data: Data): Promise<void> {
    return keychain.write(name, JSON.stringify({ version: VERSION, data }));
  }

  return {
    readCredentials: () => inTurn('read', () => read(CREDENTIALS)),
    saveCredentials: (credentials) => inTurn('save', () => write(CREDENTIALS, credentials)),
    readToken: (credentials) =>
      inTurn('read', async () => {
        const stored = await read(TOKEN);
        return stored?.madeWith === digestOf(credentials) ? stored.token : null;
      }),
    saveToken: (credentials, token) =>
      inTurn('save', async () => {
        const madeWith = digestOf(credentials);
        const stored = await read(CREDENTIALS);
        // The credentials may have been replaced or deleted while the token was on its way.
        if (!stored || digestOf(stored) !== madeWith) return false;
        await write(TOKEN, { madeWith, token });
        return true;
      }).catch(() => false),
    empty: () =>
      inTurn('delete', async () => {
        await keychain.remove(TOKEN.name);
        await keychain.remove(CREDENTIALS.name);
      }),
  };
}
