import '@/core/auth/installCrypto';
import { signClientSecret } from '@/core/auth/clientSecret';
import { parsePrivateKey } from '@/core/auth/privateKey';

export function run({ ids, now, pastes }) {
  return Promise.all(
    pastes.map(async (paste) => {
      const { value, problem } = parsePrivateKey(paste);
      return value ? { jwt: await signClientSecret({ ...ids, privateKeyPem: value.pem }, now) } : { problem };
    }),
  );
}
