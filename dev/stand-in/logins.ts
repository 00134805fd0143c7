import { Buffer } from 'node:buffer';
import {
  createECDH,
  createHash,
  createPrivateKey,
  createPublicKey,
  type KeyObject,
  randomBytes,
  verify,
} from 'node:crypto';
import * as v from 'valibot';
import { type Clock, DAY_MS } from './clock';
import type { Reply } from './http/reply';

export interface Credentials {
  clientId: string;
  teamId: string;
  keyId: string;
  /** Empty when the login was made from a public key. */
  privateKeyPem: string;
}

export interface LoginOptions {
  publicKeyPem?: string;
  /** The accounts that it reaches: all of them if left out. */
  accountIds?: readonly number[];
}

interface Login extends Credentials, Pick<LoginOptions, 'accountIds'> {
  publicKey: KeyObject;
}

const TOKEN_SECONDS = 3600;
const MAX_JWT_SECONDS = (180 * DAY_MS) / 1000;

const TokenRequest = v.strictObject({
  grant_type: v.literal('client_credentials'),
  scope: v.literal('searchadsorg'),
  client_id: v.string(),
  client_secret: v.string(),
});

const JwtPart = v.pipe(
  v.string(),
  v.transform((part) => Buffer.from(part, 'base64url').toString()),
  v.parseJson(),
);

const Jwt = v.pipe(
  v.string(),
  v.regex(/^[\w-]+\.[\w-]+\.[\w-]+$/),
  v.transform((jwt) => jwt.split('.')),
  v.tuple([
    v.pipe(JwtPart, v.object({ alg: v.literal('ES256'), kid: v.string() })),
    v.pipe(
      JwtPart,
      v.object({
        iss: v.string(),
        sub: v.string(),
        aud: v.literal('https://appleid.apple.com'),
        iat: v.number(),
        exp: v.number(),
      }),
    ),
    v.string(),
  ]),
);

/** Apple's sign-in service: who may sign in, and the tokens that they hold. */
export class Logins {
  readonly tokens: string[] = [];
  readonly jwts: string[] = [];
  private readonly logins = new Map<string, Login>();
  private readonly sessions = new Map<string, { clientId: string; expiresAt: number }>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** The same `origin` always gives the same ids and key. */
  add(
    { publicKeyPem, accountIds }: LoginOptions = {},
    origin = randomBytes(32).toString('hex'),
  ): Credentials {
    const credentials = {
      clientId: `SEARCHADS.${deriveUuid(`${origin} client`)}`,
      teamId: `SEARCHADS.${deriveUuid(`${origin} team`)}`,
      keyId: deriveUuid(`${origin} key id`),
      privateKeyPem: publicKeyPem ? '' : derivePrivateKey(`${origin} key`),
    };
    const publicKey = createPublicKey(publicKeyPem ?? credentials.privateKeyPem);
    this.logins.set(credentials.clientId, { ...credentials, publicKey, accountIds });
    return credentials;
  }

  revoke(clientId: string): void {
    this.logins.delete(clientId);
  }

  expireTokens(): void {
    this.sessions.clear();
  }

  issueToken(body: unknown): Reply {
    if (!v.is(TokenRequest, body)) return { status: 400, body: { error: 'invalid_request' } };
    this.jwts.push(body.client_secret);
    const login = this.logins.get(body.client_id);
    if (!login || !this.accepts(login, body.client_secret))
      return { status: 400, body: { error: 'invalid_client' } };

    const token = randomBytes(48).toString('base64url');
    this.tokens.push(token);
    this.sessions.set(`Bearer ${token}`, {
      clientId: login.clientId,
      expiresAt: this.clock.now() + TOKEN_SECONDS * 1000,
    });
    return {
      status: 200,
      body: { access_token: token, token_type: 'Bearer', expires_in: TOKEN_SECONDS, scope: body.scope },
    };
  }

  authenticate(authorization = ''): Login | undefined {
    const session = this.sessions.get(authorization);
    return session && session.expiresAt > this.clock.now() ? this.logins.get(session.clientId) : undefined;
  }

  private accepts(login: Login, jwt: string): boolean {
    const parsed = v.safeParse(Jwt, jwt);
    if (!parsed.success) return false;
    const [{ kid }, { iss, sub, iat, exp }, signature] = parsed.output;
    const now = this.clock.now() / 1000;
    if (kid !== login.keyId || iss !== login.teamId || sub !== login.clientId) return false;
    if (iat > now || exp <= now || exp - iat >= MAX_JWT_SECONDS) return false;
    const signed = Buffer.from(jwt.slice(0, jwt.lastIndexOf('.')));
    return verify(
      'sha256',
      signed,
      { key: login.publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );
  }
}

function digest(origin: string): Buffer {
  return createHash('sha256').update(origin).digest();
}

function deriveUuid(origin: string): string {
  return digest(origin)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** A P-256 key in the SEC1 form that Apple's own instructions produce. */
function derivePrivateKey(origin: string): string {
  const secret = digest(origin);
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString('base64url'),
  );
  const key = createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
  return key.export({ type: 'sec1', format: 'pem' }).toString();
}
