import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Credentials } from '@/core/auth/credentials.types';
import { parsePastedIds } from '@/core/auth/pastedIds';
import { parsePrivateKey } from '@/core/auth/privateKey';
import type { Keychain } from '@/core/storage/keychain.types';
import { systemClock } from '@/core/time/clock';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';
import appConfig from '../../app.config';
import { checkAccounts } from './checks';
import { Findings } from './findings';

const USAGE = `Usage: npm run check:account -- FILE [--origin URL]

Runs the app's reads, and no writes, on each ad account that the credentials reach.
FILE holds the clientId, teamId and keyId lines of Apple's API page, and the private key.
--origin sends every request there, in place of Apple's hosts.`;

const READ_PROBLEMS: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file',
  ENOTDIR: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'you do not have permission',
};

function readText(file: string): string {
  try {
    return readFileSync(file, 'utf8');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${file}: ${READ_PROBLEMS[code] ?? message}.`);
  }
}

function readCredentials(file: string): Credentials {
  // npm runs scripts in the project's root, wherever it was called from.
  const text = readText(path.resolve(process.env.INIT_CWD ?? '', file));
  if (text.trim() === '') throw new Error(`The file is empty.\n\n${USAGE}`);
  // Windows PowerShell writes UTF-16.
  if (text.includes('\0')) throw new Error('The file is UTF-16, or not text at all. Save it as UTF-8.');
  const { clientId, teamId, keyId } = parsePastedIds(text);
  if (!clientId || !teamId || !keyId) {
    throw new Error("The file needs one clientId, one teamId and one keyId, as Apple's API page shows them.");
  }
  const key = parsePrivateKey(text);
  if (!key.value) throw new Error(`The file's private key cannot be used. ${key.problem}`);
  return { clientId, teamId, keyId, privateKeyPem: key.value.pem };
}

function atOrigin(url: string, origin: string | undefined): string {
  if (origin === undefined) return url;
  if (!URL.canParse(origin)) throw new Error('--origin needs a whole address, starting with https://.');
  const moved = new URL(new URL(url).pathname, origin);
  if (moved.protocol !== 'https:' && moved.hostname !== '127.0.0.1') {
    throw new Error('--origin must use HTTPS, unless it is 127.0.0.1.');
  }
  return moved.href;
}

function memoryKeychain(): Keychain {
  const items = new Map<string, string>();
  return {
    read: async (name) => items.get(name) ?? null,
    write: async (name, value) => void items.set(name, value),
    remove: async (name) => void items.delete(name),
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { origin: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) throw new Error(USAGE);

  const ads = createAppleAds({
    tokenUrl: atOrigin(appConfig.extra?.tokenUrl, values.origin),
    apiUrl: atOrigin(appConfig.extra?.apiUrl, values.origin),
    keychain: memoryKeychain(),
    clock: systemClock,
  });
  const findings = new Findings(console.log);
  await checkAccounts(ads, readCredentials(file), findings);
  findings.conclude(appConfig.version);
  process.exitCode = findings.failed > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
