import './installCrypto';

import { Buffer } from 'node:buffer';
import { generateKeyPairSync, verify } from 'node:crypto';

import { signClientSecret } from './clientSecret';
import { subtleShim } from './subtleShim';

const ids = { clientId: 'SEARCHADS.client', teamId: 'SEARCHADS.team', keyId: 'key' };
const NOW = 1_800_000_000;

async function signWithNewKey() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const privateKeyPem = privateKey.export({ type: 'sec1', format: 'pem' });
  const jwt = await signClientSecret({ ...ids, privateKeyPem }, NOW * 1000 + 999);
  return { publicKey, parts: jwt.split('.') };
}

test("these tests sign as a phone does, without Node's WebCrypto", () => {
  expect(globalThis.crypto.subtle).toBe(subtleShim);
});

test('the JWT has the claims that Apple asks for', async () => {
  const { parts } = await signWithNewKey();
  expect(parts.slice(0, 2).map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()))).toEqual([
    { alg: 'ES256', kid: 'key' },
    {
      iss: ids.teamId,
      sub: ids.clientId,
      aud: 'https://appleid.apple.com',
      iat: NOW - 60,
      exp: NOW + 86_400,
    },
  ]);
});

test('Node verifies the signatures of new keys', async () => {
  for (let round = 0; round < 20; round += 1) {
    const { publicKey, parts } = await signWithNewKey();
    const signed = Buffer.from(`${parts[0]}.${parts[1]}`);
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(verify('sha256', signed, key, Buffer.from(parts[2], 'base64url'))).toBe(true);
  }
});

test('the shim refuses what it cannot do', async () => {
  await expect(
    subtleShim.importKey('jwk', { d: 'AQ' }, { name: 'ECDSA', namedCurve: 'P-384' }),
  ).rejects.toThrow('P-256');
  await expect(subtleShim.sign({ name: 'ECDSA' }, {}, new Uint8Array(1))).rejects.toThrow('not imported');
});
