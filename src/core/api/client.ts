import type { Credentials } from '@/core/auth/credentials.types';
import { createSignIns } from '@/core/auth/signIns';
import { createTokenCall } from '@/core/auth/tokenCall';
import { createVault } from '@/core/auth/vault';
import type { Keychain } from '@/core/storage/keychain.types';
import type { Clock } from '@/core/time/clock';

import type { LinkControls, LinkEvent } from './call.types';
import { createErrands, type Run } from './errands';
import { createHttp } from './http';
import type { HttpRequest } from './http.types';
import { createRateLimit } from './rateLimit';
import { createReachability } from './reachability';

const PROBE_TIMEOUT_MS = 5000;

export interface ClientSettings {
  tokenUrl: string;
  apiUrl: string;
  keychain: Keychain;
  clock: Clock;
}

/** The app's one way out to the network. */
export interface Client extends LinkControls {
  /** Runs calls with the credentials that are stored now, and fails them once those have changed. */
  signedIn(): Run;
  /** Runs `test` with new credentials, and stores them if it passes. */
  connect<Result>(credentials: Credentials, test: (run: Run) => Promise<Result>): Promise<Result>;
}

/** The probe asks for `probePath` with no token: a refusal is a reply too, and it uses no quota. */
export function createClient(
  { tokenUrl, apiUrl, keychain, clock }: ClientSettings,
  probePath: string,
): Client {
  const listeners = new Set<(event: LinkEvent) => void>();
  const emit = (event: LinkEvent): void => listeners.forEach((listener) => listener(event));

  const ping: HttpRequest = {
    method: 'GET',
    url: apiUrl + probePath,
    timeoutMs: PROBE_TIMEOUT_MS,
    retries: 0,
  };
  const reachability = createReachability(
    () => http.send(ping, (transmit) => transmit()),
    (reachable) => emit({ type: 'reachability', reachable }),
  );
  const http = createHttp(clock, reachability.note);
  const rateLimit = createRateLimit(clock, (until) => {
    errands.review();
    emit({ type: 'hold', until });
  });
  const errands = createErrands(apiUrl, http, rateLimit);
  const vault = createVault(keychain);
  const signIns = createSignIns({
    vault,
    clock,
    tokenCall: createTokenCall(tokenUrl, http, rateLimit, clock),
    onRefused: (message) => emit({ type: 'credentials-refused', message }),
    onEnded: errands.review,
  });

  return {
    signedIn: () => errands.runAs(signIns.stored()),
    connect: (credentials, test) => signIns.replace(credentials, (trial) => test(errands.runAs(trial))),
    async storedIds() {
      const stored = await vault.readCredentials();
      return stored && { clientId: stored.clientId, teamId: stored.teamId, keyId: stored.keyId };
    },
    disconnect() {
      const removal = signIns.remove();
      rateLimit.forget();
      return removal;
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    probe: reachability.probe,
    reserveQuota(requests) {
      rateLimit.reserve(requests);
      errands.review();
    },
    hurry: errands.hurry,
  };
}
