import { generateKeyPairSync, verify } from 'node:crypto';
import { runOnHermes } from '../../dev/hermes/runOnHermes';

const ids = { clientId: 'SEARCHADS.client', teamId: 'SEARCHADS.team', keyId: 'key' };
const now = Date.UTC(2027, 0, 7);

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
const pem = (key, type, options = {}) => key.export({ type, format: 'pem', ...options });
const sec1 = pem(privateKey, 'sec1');
// What `openssl ecparam -genkey` writes first, without -noout.
const parameters = '-----BEGIN EC PARAMETERS-----\nBggqhkjOPQMBBw==\n-----END EC PARAMETERS-----\n';

const accepted = [
  ['a SEC1 key', sec1],
  ['a PKCS#8 key', pem(privateKey, 'pkcs8')],
  ['a key after its parameters', parameters + sec1],
  ['a key with CRLF', sec1.replaceAll('\n', '\r\n')],
  ['a key with its newlines lost', sec1.replaceAll('\n', '')],
  ['a key with smart dashes', sec1.replaceAll('--', '—')],
];

const refused = [
  ['a public key', pem(publicKey, 'spki'), 'public half'],
  ['an encrypted key', pem(privateKey, 'pkcs8', { cipher: 'aes-256-cbc', passphrase: 'word' }), 'encrypted'],
  ['an RSA key', pem(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey, 'pkcs8'), 'RSA'],
  ['another curve', pem(generateKeyPairSync('ec', { namedCurve: 'secp256k1' }).privateKey, 'sec1'), 'curve'],
  ['half a key', sec1.slice(0, 120), 'cut off'],
];

const pastes = [...accepted, ...refused].map(([, paste]) => paste);
const decode = (part) => Buffer.from(part, 'base64url');

let results;

beforeAll(() => {
  results = runOnHermes(require.resolve('./programs/signing'), { ids, now, pastes });
});

test.each(accepted)('Node verifies the JWT that Hermes signs with %s', (_, paste) => {
  const [header, claims, signature] = results[pastes.indexOf(paste)].jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, decode(signature))).toBe(true);
  expect(JSON.parse(decode(header))).toEqual({ alg: 'ES256', kid: ids.keyId });
  expect(JSON.parse(decode(claims))).toMatchObject({ iss: ids.teamId, sub: ids.clientId });
});

test.each(refused)('Hermes says what is wrong with %s', (_, paste, words) => {
  expect(results[pastes.indexOf(paste)]).toEqual({ problem: expect.stringContaining(words) });
});
