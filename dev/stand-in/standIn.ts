import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { Clock, type ClockSetting } from './clock';
import { type FaultRule, Faults, type Injection } from './http/faults';
import { Gateway } from './http/gateway';
import { Quota, type QuotaSetting } from './http/quota';
import { countRounds, type LoggedRequest } from './http/requestLog';
import type { Credentials, LoginOptions } from './logins';
import { Platform } from './platform';
import { addSampleAccounts } from './samples/accounts';
import type { Account } from './state/account';
import type { Profile } from './state/model';

export { ACCOUNTS } from './samples/accounts';
export { countRounds };
export type { Account, Credentials };

export interface StandInOptions {
  port?: number;
  seed?: number;
  /** The folder of a web export, to serve on the same origin. */
  site?: string;
  /** Multiplies the typical account. */
  scale?: number;
}

/** A local server in Apple's place. docs/stand-in.md describes each control. */
export interface StandIn {
  url: string;
  close(): Promise<void>;

  sampleLogin: Credentials;
  addLogin(options?: LoginOptions): Credentials;
  revokeLogin(clientId: string): void;
  expireTokens(): void;
  tokens: readonly string[];
  jwts: readonly string[];

  setClock(setting: ClockSetting): void;
  setDelay(ms: number): void;
  setQuota(setting: QuotaSetting): void;
  inject(rule: FaultRule): Injection;
  clearFaults(): void;

  requests: LoggedRequest[];
  clearRequests(): void;
  countRounds(requests?: readonly LoggedRequest[]): number;

  account(id: number): Account;
  addAccount(profile?: Partial<Profile>): Account;
}

export async function startStandIn({
  port = 0,
  seed = 1,
  site,
  scale = 1,
}: StandInOptions = {}): Promise<StandIn> {
  const clock = new Clock();
  const platform = new Platform(clock);
  const faults = new Faults(clock);
  const quota = new Quota(clock);
  const gateway = new Gateway(platform, faults, quota);
  const { logins, directory } = platform;
  addSampleAccounts(directory, seed, scale);
  const sampleLogin = logins.add({}, `sample login ${seed}`);

  // Idle connections stay open: closing one just as a client reuses it would lose a request at random.
  const server = createServer({ keepAliveTimeout: 0 }, listener(gateway, sampleLogin, site));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
    sampleLogin,
    addLogin: (options) => logins.add(options),
    revokeLogin: (clientId) => logins.revoke(clientId),
    expireTokens: () => logins.expireTokens(),
    tokens: logins.tokens,
    jwts: logins.jwts,
    setClock: (setting) => {
      clock.set(setting);
      faults.runDue();
    },
    setDelay: (ms) => {
      gateway.delayMs = ms;
    },
    setQuota: (setting) => quota.set(setting),
    inject: (rule) => faults.inject(rule),
    clearFaults: () => faults.clear(),
    requests: gateway.requests,
    clearRequests: () => {
      gateway.requests.length = 0;
    },
    countRounds: (requests = gateway.requests) => countRounds(requests),
    account: (id) => {
      faults.runDue();
      return directory.open(id);
    },
    addAccount: (profile) => directory.add(profile),
  };
}

function listener(gateway: Gateway, sampleLogin: Credentials, site?: string): RequestListener {
  const serveSite = site === undefined ? undefined : sirv(site, { dev: true, single: true });
  return (request, response) => {
    if (/^\/(v1|auth)\b/.test(request.url ?? '')) {
      gateway.serve(request, response).catch((error: unknown) => {
        response
          .writeHead(500, { 'Content-Type': 'text/plain' })
          .end(`The stand-in failed: ${String(error)}`);
      });
    } else if (request.url === '/dev/sample-login') {
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(sampleLogin));
    } else if (serveSite) {
      serveSite(request, response);
    } else {
      response.writeHead(404).end();
    }
  };
}
