import type { CredentialIds } from '@/core/auth/credentials.types';

/**
 * Who is waiting for a read, most urgent first.
 * - `check`: the change path, before or after a write.
 * - `screen`: what the user is looking at.
 * - `sweep`: an account-wide load that the user asked for.
 * - `guess`: what the user may want next.
 */
export type ReadLane = 'check' | 'screen' | 'sweep' | 'guess';

export interface ReadCall {
  orgId: number;
  lane: ReadLane;
  /** A name by which the read can be hurried once the user is waiting for it. */
  ticket?: string;
  /** Aborting cancels the read's requests that have not left yet. */
  signal?: AbortSignal;
}

export interface WriteCall {
  orgId: number;
  /** Aborting cancels the write while it waits for its turn or a retry. One on the wire runs on. */
  signal?: AbortSignal;
}

export type LinkEvent =
  /** False once a probe sent after a failure also got no HTTP reply. True again at any reply. */
  | { type: 'reachability'; reachable: boolean }
  /** A 429 holds every request until this instant. Null ends the hold. */
  | { type: 'hold'; until: number | null }
  /** Apple refused the stored credentials. Nothing has been deleted. */
  | { type: 'credentials-refused'; message: string };

/** The controls of the sign-in and the request queue, whatever the calls are about. */
export interface LinkControls {
  /** The ids of the stored credentials, with no request. Rejects when the keychain cannot be read. */
  storedIds(): Promise<CredentialIds | null>;
  /** Empties the keychain. As after `connect`, queued calls are cancelled and late replies discarded. */
  disconnect(): Promise<void>;

  /** Returns the way to stop listening. */
  watch(listener: (event: LinkEvent) => void): () => void;
  /** Sends one small request, whose result arrives as a `reachability` event. */
  probe(): Promise<void>;
  /** Sets how much of the rate limit sweeps and guesses must leave for pausing. */
  reserveQuota(requests: number): void;
  /** Moves the waiting and future requests of the read with this ticket to the `screen` lane. */
  hurry(ticket: string): void;
}
