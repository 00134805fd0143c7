import { deviceKeychain } from '@/core/storage/deviceKeychain';

import { keychain } from '../../../test/jest/fakes/secureStore';
import { createVault } from './vault';

const credentials = { clientId: 'client', teamId: 'team', keyId: 'key', privateKeyPem: 'first' };
const token = { value: 'made-by-the-first', expiresAt: 1 };

test.each([
  ['deleted', (vault) => vault.empty()],
  ['replaced', (vault) => vault.saveCredentials({ ...credentials, privateKeyPem: 'second' })],
])('a token that comes while its credentials are being %s is not kept', async (_how, change) => {
  const vault = createVault(deviceKeychain);
  await vault.saveCredentials(credentials);
  await Promise.all([change(vault), vault.saveToken(credentials, token)]);
  expect(JSON.stringify([...keychain.items])).not.toContain(token.value);
});
