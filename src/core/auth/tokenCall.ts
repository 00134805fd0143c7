import * as v from 'valibot';

import { ApiError, failureOf, type Failure } from '@/core/api/failure';
import type { Http } from '@/core/api/http';
import type { RateLimit } from '@/core/api/rateLimit';
import { readReply } from '@/core/api/replies';
import type { Clock } from '@/core/time/clock';

import { signClientSecret } from './clientSecret';
import type { Credentials } from './credentials.types';
import type { Token } from './tokenKeeper';

/** Apple refuses credentials with an error code, under one of these. */
const REFUSING_STATUSES = [200, 400, 401, 403];

const GrantSchema = v.object({
  access_token: v.pipe(v.string(), v.nonEmpty()),
  expires_in: v.nullish(v.number(), 3600),
});

/** Fails as `signed-out` only when Apple refuses the credentials, or `ensureWanted` throws so. */
export type TokenCall = (credentials: Credentials, ensureWanted: () => void) => Promise<Token>;

function formBody(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

function asSignInFailure(failure: Failure): Failure {
  if (failure.kind !== 'refused' || failure.status === undefined) return failure;
  // Any other refusal is a proxy's or a login portal's, and says nothing about the credentials.
  if (failure.code === undefined || !REFUSING_STATUSES.includes(failure.status)) {
    return { ...failure, kind: 'platform-fault' };
  }
  const words = failure.message === failure.code ? failure.code : `${failure.code} (${failure.message})`;
  return { ...failure, kind: 'signed-out', message: `Apple refused the credentials: ${words}` };
}

export function createTokenCall(url: string, http: Http, rateLimit: RateLimit, clock: Clock): TokenCall {
  const exchange: TokenCall = async (credentials, ensureWanted) => {
    const askedAt = clock.now();
    const secret = await signClientSecret(credentials, askedAt);
    const data = formBody({
      grant_type: 'client_credentials',
      client_id: credentials.clientId,
      client_secret: secret,
      scope: 'searchadsorg',
    });
    const reply = await http.send({ method: 'POST', url, data }, async (transmit, retries) => {
      await rateLimit.released();
      ensureWanted();
      const answer = await transmit({ 'Content-Type': 'application/x-www-form-urlencoded' });
      ensureWanted();
      rateLimit.note(answer, retries);
      return answer;
    });
    const grant = readReply(reply, GrantSchema, secret);
    return { value: grant.access_token, expiresAt: askedAt + grant.expires_in * 1000 };
  };

  return (credentials, ensureWanted) =>
    exchange(credentials, ensureWanted).catch((error: unknown) => {
      // Whatever became of this request, the calls that were waiting for its token never left.
      throw new ApiError({ ...asSignInFailure(failureOf(error)), unanswered: false });
    });
}
