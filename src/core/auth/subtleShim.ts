import type { JWK } from 'jose';
import { decode } from 'jose/base64url';

import { signEs256 } from './curve';

interface Algorithm {
  name: string;
  namedCurve?: string;
}

const secrets = new WeakMap<object, Uint8Array>();

/** The part of WebCrypto that jose needs to sign with ES256, and no more. */
export const subtleShim = {
  async importKey(format: string, jwk: JWK, { name, namedCurve }: Algorithm): Promise<object> {
    if (format !== 'jwk' || name !== 'ECDSA' || namedCurve !== 'P-256' || !jwk.d) {
      throw new TypeError('Only a private P-256 JWK can be imported.');
    }
    const key = {
      [Symbol.toStringTag]: 'CryptoKey',
      type: 'private',
      algorithm: { name, namedCurve },
      usages: ['sign'],
    };
    secrets.set(key, decode(jwk.d));
    return key;
  },

  async sign(_algorithm: Algorithm, key: object, message: Uint8Array): Promise<ArrayBuffer> {
    const secret = secrets.get(key);
    if (!secret) throw new TypeError('The key was not imported here.');
    return new Uint8Array(signEs256(message, secret)).buffer;
  },
};
