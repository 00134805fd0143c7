import { p256 } from '@noble/curves/nist.js';

// A smaller table than the default halves the wait for the first signature on a phone.
p256.Point.BASE.precompute(4);

/** The coordinates of a P-256 secret's public point. Throws for a secret that is out of range. */
export function publicPoint(secret: Uint8Array): { x: Uint8Array; y: Uint8Array } {
  const uncompressed = p256.getPublicKey(secret, false);
  return { x: uncompressed.slice(1, 33), y: uncompressed.slice(33) };
}

/** Hashes and signs. The result is r then s, which is the form that a JWT needs. */
export function signEs256(message: Uint8Array, secret: Uint8Array): Uint8Array {
  return p256.sign(message, secret, { extraEntropy: true });
}
