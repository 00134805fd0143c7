import { Buffer } from 'node:buffer';
import { sign } from 'node:crypto';
import { stringify } from 'node:querystring';
import { type AxiosInstance, type AxiosResponse, create } from 'axios';
import type { Credentials, StandIn } from './standIn';

/** A client secret made with Node alone. `claims` overrides the right ones. */
export function signSecret(
  login: Credentials,
  claims: object = {},
  dsaEncoding: 'ieee-p1363' | 'der' = 'ieee-p1363',
): string {
  const now = Math.floor(Date.now() / 1000);
  const payload = {
    iss: login.teamId,
    sub: login.clientId,
    aud: 'https://appleid.apple.com',
    iat: now - 60,
    exp: now + 86_400,
    ...claims,
  };
  const signed = [{ alg: 'ES256', kid: login.keyId }, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signed), { key: login.privateKeyPem, dsaEncoding });
  return `${signed}.${signature.toString('base64url')}`;
}

function http(baseURL: string, headers: Record<string, string> = {}): AxiosInstance {
  return create({ baseURL, headers, proxy: false, validateStatus: null });
}

export function requestToken(
  { url }: StandIn,
  login: Credentials,
  secret = signSecret(login),
): Promise<AxiosResponse> {
  const form = {
    grant_type: 'client_credentials',
    scope: 'searchadsorg',
    client_id: login.clientId,
    client_secret: secret,
  };
  return http(url).post('/auth/oauth2/token', stringify(form));
}

/** Calls the stand-in's API with none of the app's code in between. No status makes it throw. */
export async function bareClient(
  standIn: StandIn,
  accountId: number,
  login = standIn.sampleLogin,
): Promise<AxiosInstance> {
  const { data } = await requestToken(standIn, login);
  return http(`${standIn.url}/v1`, {
    Authorization: `Bearer ${data.access_token}`,
    'X-AP-Context': `adAccountId=${accountId}`,
  });
}
