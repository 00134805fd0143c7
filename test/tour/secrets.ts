import { createPrivateKey } from 'node:crypto';

/** A key as it was pasted, as the keychain holds it, and as the signing code handles it. */
export function formsOfKey(pastedPem, storedPem) {
  const { d } = createPrivateKey(pastedPem).export({ format: 'jwk' });
  const firstLines = [pastedPem, storedPem].map((pem) => pem.split('\n')[1]);
  return [...firstLines, d, Buffer.from(d, 'base64url').toString('hex')];
}

function partsOf(value) {
  if (ArrayBuffer.isView(value)) return [Buffer.from(value).toString('hex')];
  if (value instanceof Map || value instanceof Set) return [...value];
  // Unlike JSON, this reaches an error's message, stack and cause.
  return Reflect.ownKeys(value).flatMap((key) => [key, value[key]]);
}

/** Those of the secrets that occur anywhere inside a value. */
export function secretsIn(root, secrets) {
  const reached = new Set([root]);
  for (const value of reached) {
    if (value && typeof value === 'object') for (const part of partsOf(value)) reached.add(part);
  }
  const text = [...reached].filter((value) => typeof value === 'string').join('\n');
  return secrets.filter((secret) => text.includes(secret));
}
