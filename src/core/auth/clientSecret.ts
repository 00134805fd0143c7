import { SignJWT } from 'jose/jwt/sign';
import { importJWK } from 'jose/key/import';

import { ApiError } from '@/core/api/failure';

import type { Credentials } from './credentials.types';
import { privateJwk } from './privateKey';

const AUDIENCE = 'https://appleid.apple.com';
/** Apple refuses a secret from the future, and a phone's clock can run a little fast. */
const BACKDATING_SECONDS = 60;
const LIFETIME_SECONDS = 24 * 60 * 60;

/** The ES256 JWT that Apple exchanges for an access token. `now` is in milliseconds. */
export async function signClientSecret(credentials: Credentials, now: number): Promise<string> {
  const jwk = privateJwk(credentials.privateKeyPem);
  if (!jwk.value) throw new ApiError({ kind: 'refused', message: jwk.problem, unanswered: false });

  const seconds = Math.floor(now / 1000);
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
    .setIssuer(credentials.teamId)
    .setSubject(credentials.clientId)
    .setAudience(AUDIENCE)
    .setIssuedAt(seconds - BACKDATING_SECONDS)
    .setExpirationTime(seconds + LIFETIME_SECONDS)
    .sign(await importJWK(jwk.value, 'ES256'));
}
