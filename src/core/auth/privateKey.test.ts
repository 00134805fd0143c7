import { generateKeyPairSync, createPrivateKey } from 'node:crypto';
import fc from 'fast-check';

import { parsePrivateKey } from './privateKey';

const onCurve = (namedCurve) => generateKeyPairSync('ec', { namedCurve });
const asPem = (key, type, more = {}) => key.export({ type, format: 'pem', ...more });
const bodyOf = (pem) => pem.replace(/-----.*-----/g, '');

const { privateKey, publicKey } = onCurve('prime256v1');
const sec1 = asPem(privateKey, 'sec1');
const pkcs8 = asPem(privateKey, 'pkcs8');
const publicPem = asPem(publicKey, 'spki');
/** What `openssl ecparam` writes first, unless it is given -noout. */
const PARAMETERS = '-----BEGIN EC PARAMETERS-----\nBggqhkjOPQMBBw==\n-----END EC PARAMETERS-----\n';
const clean = parsePrivateKey(sec1);

test('the clean PEM is the same key to other tools, and reads back as itself', () => {
  expect(createPrivateKey(clean.value.pem).export({ format: 'jwk' })).toEqual(
    privateKey.export({ format: 'jwk' }),
  );
  expect(parsePrivateKey(clean.value.pem)).toEqual(clean);
});

test('the fingerprint is short, and tells keys apart', () => {
  const other = parsePrivateKey(asPem(onCurve('prime256v1').privateKey, 'sec1'));
  expect(clean.value.fingerprint).toMatch(/^[0-9A-F]{4} [0-9A-F]{4}$/);
  expect(other.value.fingerprint).not.toBe(clean.value.fingerprint);
});

describe.each([
  ['SEC1', sec1],
  ['SEC1 after its parameters', PARAMETERS + sec1],
  ['PKCS#8', pkcs8],
])('%s', (_form, pem) => {
  test.each(
    Object.entries({
      'as written': pem,
      'with CRLF': pem.replace(/\n/g, '\r\n'),
      'with its newlines lost': pem.replace(/\n/g, ''),
      'with spaces for newlines': pem.replace(/\n/g, ' '),
      'as a JSON string': JSON.stringify(pem.replace(/\n/g, '\r\n')),
      'escaped twice': JSON.stringify(JSON.stringify(pem)),
      'as joined strings in source code': `"${pem.replace(/\n/g, '\\n" +\n  "')}";`,
      'with long dashes': pem.replace(/--/g, '\u2014'),
      'with no-break spaces': pem.replace(/ /g, '\u00A0'),
      'in curly quotes after a BOM': `\uFEFF\u201C${pem}\u201D`,
      'quoted in an email': pem.replace(/^/gm, '> '),
      'between shell prompts': `$ cat private-key.pem\n${pem}me@mac ~ %`,
      'with its public half': publicPem + pem,
      twice: pem + pem,
    }),
  )('%s', (_way, text) => {
    expect(parsePrivateKey(text)).toEqual(clean);
  });
});

test.each(
  Object.entries({
    'bare SEC1': bodyOf(sec1),
    'bare PKCS#8': bodyOf(pkcs8),
    'a retyped label': sec1.replace(/EC PRIVATE/g, 'PRIVATE'),
    'no BEGIN line': sec1.replace(/^.*\n/, ''),
    'no END line': sec1.replace(/-----END.*/, ''),
  }),
)('a whole key is read with %s', (_way, text) => {
  expect(parsePrivateKey(text)).toEqual(clean);
});

const rsa = generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey;
const locked = { cipher: 'aes-128-cbc', passphrase: 'open sesame' };

test.each([
  ['nothing', ' \n', /Paste your private key/],
  ['a sentence', 'my key is in the drawer', /not a private key/],
  ['a public key', publicPem, /public half.*Apple does not issue/],
  ['a bare public key', bodyOf(publicPem), /public half/],
  ['an encrypted SEC1 key', asPem(privateKey, 'sec1', locked), /encrypted/],
  ['an encrypted PKCS#8 key', asPem(privateKey, 'pkcs8', locked), /encrypted/],
  ['a PKCS#1 RSA key', asPem(rsa, 'pkcs1'), /an RSA key/],
  ['a PKCS#8 RSA key', asPem(rsa, 'pkcs8'), /an RSA key/],
  ['an Ed25519 key', asPem(generateKeyPairSync('ed25519').privateKey, 'pkcs8'), /another kind/],
  ['a secp256k1 key', asPem(onCurve('secp256k1').privateKey, 'sec1'), /wrong curve/],
  ['a P-384 key', asPem(onCurve('secp384r1').privateKey, 'pkcs8'), /wrong curve/],
  ['the parameters alone', PARAMETERS, /cut off/],
  ['a key with a line missing', sec1.replace(`${sec1.split('\n')[2]}\n`, ''), /cut off/],
  ['two keys', sec1 + asPem(onCurve('prime256v1').privateKey, 'sec1'), /more than one/],
])('%s gets its own message', (_what, text, message) => {
  expect(parsePrivateKey(text)).toEqual({ problem: expect.stringMatching(message) });
});

test.each([sec1, pkcs8].map((pem) => [pem.split('\n')[0], pem]))(
  '%s cut off anywhere says so',
  (begin, pem) => {
    const bodyEnd = pem.search(/=*\n-----END/);
    for (let length = begin.length; length < bodyEnd; length += 1) {
      expect(parsePrivateKey(pem.slice(0, length)).problem).toMatch(/cut off/);
    }
  },
);

test('a mistyped character never gives another key', () => {
  const typo = fc.tuple(fc.nat(sec1.length - 1), fc.constantFrom('', 'A', 'z', '7', '+', 'Qq'));
  fc.assert(
    fc.property(typo, ([at, typed]) => {
      const { value = clean.value } = parsePrivateKey(sec1.slice(0, at) + typed + sec1.slice(at + 1));
      expect(value).toEqual(clean.value);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a paste may be 16 KB, and no more', () => {
  expect(parsePrivateKey(sec1.padEnd(16_384))).toEqual(clean);
  expect(parsePrivateKey(sec1.padEnd(16_385)).problem).toMatch(/over 16 KB/);
});
