// Stands in for expo-crypto. The VM has no randomness, so the runner bundles some from Node.
const entropy = [...atob(process.env.HERMES_ENTROPY)].map((byte) => byte.charCodeAt(0));

export function getRandomValues(array) {
  if (entropy.length < array.byteLength) throw new Error('The bundled random bytes ran out.');
  new Uint8Array(array.buffer, array.byteOffset, array.byteLength).set(entropy.splice(0, array.byteLength));
  return array;
}
