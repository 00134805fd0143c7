import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { ECParameters, ECPrivateKey, id_ecPublicKey, id_secp256r1 } from '@peculiar/asn1-ecc';
import { PrivateKeyInfo } from '@peculiar/asn1-pkcs8';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import type { JWK } from 'jose';
import { encode } from 'jose/base64url';

import type { Parsed } from '@/core/text/parsed.types';

import { publicPoint } from './curve';
import { bytesOf, findPemBlocks, writePem, type PemBlock } from './pem';

const LONGEST_PASTE = 16 * 1024;
/** How every P-256 public key starts, which gives away one pasted without its BEGIN line. */
const PUBLIC_KEY_START = 'MFkwEwYHKoZIzj0CAQ';
const RSA_ALGORITHMS = '1.2.840.113549.1.1.';

const MAKE_ONE = 'Apple Ads needs a P-256 key, made with: openssl ecparam -genkey -name prime256v1';
const PROBLEMS = {
  empty: 'Paste your private key.',
  tooLong: 'This is over 16 KB, and a private key is only a few lines. Paste the text of private-key.pem.',
  notAKey: 'This is not a private key. Paste the text of private-key.pem, from BEGIN to END.',
  public:
    'This is the public half of your key pair. Paste the private half, private-key.pem. ' +
    'Apple does not issue that one: you made it along with the public key.',
  encrypted:
    'This key is encrypted with a passphrase. Make a plain copy with: ' +
    'openssl ec -in private-key.pem -out plain-key.pem',
  rsa: `This is an RSA key. ${MAKE_ONE}`,
  otherKind: `This is another kind of key. ${MAKE_ONE}`,
  wrongCurve: `This key is on the wrong curve. ${MAKE_ONE}`,
  cutOff: 'This key is cut off or damaged. Copy all of it again, from BEGIN to END.',
  several: 'This holds more than one private key. Paste only the one whose public half you gave to Apple.',
};

interface KeyPair {
  secret: Uint8Array;
  x: Uint8Array;
  y: Uint8Array;
}

export interface PrivateKey {
  /** The same text for every form in which one key can be pasted. */
  pem: string;
  /** Tells keys apart on screen. It comes from the public half, so it is no secret. */
  fingerprint: string;
}

function readCurveKey(key: ECPrivateKey, curve: ECParameters | undefined): Parsed<KeyPair> {
  if (curve?.namedCurve !== id_secp256r1) return { problem: PROBLEMS.wrongCurve };
  // Some tools drop a secret's leading zeros, and some add one.
  const secret = concatBytes(new Uint8Array(32), new Uint8Array(key.privateKey.buffer)).slice(-32);
  const point = publicPoint(secret);
  const statedX = key.publicKey && new Uint8Array(key.publicKey).slice(1, 33);
  if (statedX && !equalBytes(statedX, point.x)) return { problem: PROBLEMS.cutOff };
  return { value: { secret, ...point } };
}

function readSec1(bytes: Uint8Array): Parsed<KeyPair> {
  const key = AsnConvert.parse(bytes, ECPrivateKey);
  return readCurveKey(key, key.parameters);
}

function readPkcs8(bytes: Uint8Array): Parsed<KeyPair> {
  const { privateKey, privateKeyAlgorithm } = AsnConvert.parse(bytes, PrivateKeyInfo);
  const { algorithm, parameters } = privateKeyAlgorithm;
  if (algorithm.startsWith(RSA_ALGORITHMS)) return { problem: PROBLEMS.rsa };
  if (algorithm !== id_ecPublicKey || !parameters) return { problem: PROBLEMS.otherKind };
  return readCurveKey(
    AsnConvert.parse(privateKey.buffer, ECPrivateKey),
    AsnConvert.parse(parameters, ECParameters),
  );
}

/** Goes by the content, since people retype the BEGIN line to please other tools. */
function readEitherForm(block: PemBlock): Parsed<KeyPair> | null {
  for (const read of [readPkcs8, readSec1]) {
    try {
      return read(bytesOf(block));
    } catch {
      continue;
    }
  }
  return null;
}

function readBlock(block: PemBlock): Parsed<KeyPair> {
  const { label, base64 } = block;
  if (label.includes('ENCRYPTED') || base64.startsWith('ProcType')) return { problem: PROBLEMS.encrypted };
  if (label.includes('RSA')) return { problem: PROBLEMS.rsa };
  if (/SSH|DSA|PGP/.test(label)) return { problem: PROBLEMS.otherKind };
  if (base64.startsWith(PUBLIC_KEY_START)) return { problem: PROBLEMS.public };
  const startsLikeAKey = label !== '' || /^M[A-I]/.test(base64);
  return readEitherForm(block) ?? { problem: startsLikeAKey ? PROBLEMS.cutOff : PROBLEMS.notAKey };
}

function readKeyPair(text: string): Parsed<KeyPair> {
  if (text.length > LONGEST_PASTE) return { problem: PROBLEMS.tooLong };
  if (text.trim() === '') return { problem: PROBLEMS.empty };

  const blocks = findPemBlocks(text);
  const [key, ...others] = blocks.filter(({ label }) => label === '' || label.endsWith('PRIVATE KEY'));
  if (key) {
    return others.some(({ base64 }) => base64 !== key.base64)
      ? { problem: PROBLEMS.several }
      : readBlock(key);
  }
  const holds = (ending: string): boolean => blocks.some(({ label }) => label.endsWith(ending));
  if (holds('PUBLIC KEY')) return { problem: PROBLEMS.public };
  return { problem: holds('EC PARAMETERS') ? PROBLEMS.cutOff : PROBLEMS.notAKey };
}

/** Reads a P-256 key, SEC1 or PKCS#8, as people paste it. A problem never quotes the text. */
export function parsePrivateKey(text: string): Parsed<PrivateKey> {
  const pair = readKeyPair(text);
  if (!pair.value) return pair;
  const { secret, x, y } = pair.value;
  const sec1 = new ECPrivateKey({
    privateKey: new OctetString(secret),
    parameters: new ECParameters({ namedCurve: id_secp256r1 }),
  });
  const digest = bytesToHex(sha256(concatBytes(x, y))).toUpperCase();
  return {
    value: {
      pem: writePem('EC PRIVATE KEY', new Uint8Array(AsnConvert.serialize(sec1))),
      fingerprint: `${digest.slice(0, 4)} ${digest.slice(4, 8)}`,
    },
  };
}

/** The key in the one form that jose can import on a phone. */
export function privateJwk(text: string): Parsed<JWK> {
  const pair = readKeyPair(text);
  if (!pair.value) return pair;
  const { secret, x, y } = pair.value;
  return { value: { kty: 'EC', crv: 'P-256', d: encode(secret), x: encode(x), y: encode(y) } };
}
