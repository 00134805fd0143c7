// Phones have no `crypto`. Import this right after `expo`, before anything that signs or reads a key.
import { getRandomValues } from 'expo-crypto';

const host = globalThis as { crypto?: { getRandomValues: unknown; subtle?: unknown } };

host.crypto ??= { getRandomValues };
// An import would be hoisted. noble looks for randomness as it loads, and finding none it drops its blinding.
// eslint-disable-next-line @typescript-eslint/no-require-imports
host.crypto.subtle ??= (require('./subtleShim') as typeof import('./subtleShim')).subtleShim;
