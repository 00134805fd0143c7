import type { Clock } from '@/core/time/clock';

import type { Reply } from './http.types';

const USUAL_RESERVE = 20;
const USUAL_WINDOW_SECONDS = 60;
const LONGEST_BACKOFF_SECONDS = 8;
/** A longer wait is reported instead, so that no change lands long after the user has moved on. */
const LONGEST_HOLD_SECONDS = 5 * 60;

export interface RateLimit {
  /** Reads a reply's headers. A 429 starts or extends the hold. */
  note(reply: Reply, retries: number): void;
  isHeld(): boolean;
  released(): Promise<void>;
  reserve(requests: number): void;
  /** What is left of this window's quota is kept for pausing. */
  isIntoReserve(): boolean;
  forget(): void;
}

function numberIn({ headers }: Reply, name: string): number | undefined {
  const text = String(headers[name]).trim();
  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : undefined;
}

/** How many seconds a 429 asks for, when it says. */
export function askedWait(reply: Reply): number | undefined {
  return numberIn(reply, 'retry-after') ?? numberIn(reply, 'ratelimit-reset');
}

export function isWorthWaitingFor(reply: Reply): boolean {
  return reply.status === 429 && (askedWait(reply) ?? 0) <= LONGEST_HOLD_SECONDS;
}

export function createRateLimit(clock: Clock, onHold: (until: number | null) => void): RateLimit {
  let reserved = USUAL_RESERVE;
  let quota: { remaining: number; resetsAt: number } | undefined;
  let hold: { until: number; callOff(): void } | undefined;
  const waiting: (() => void)[] = [];

  function release(): void {
    if (!hold) return;
    hold.callOff();
    hold = undefined;
    onHold(null);
    for (const resume of waiting.splice(0)) resume();
  }

  function holdFor(milliseconds: number): void {
    const until = clock.now() + milliseconds;
    if (milliseconds === 0 || (hold && hold.until >= until)) return;
    hold?.callOff();
    hold = { until, callOff: clock.after(milliseconds, release) };
    onHold(until);
  }

  return {
    note(reply, retries) {
      const remaining = numberIn(reply, 'ratelimit-remaining');
      if (remaining !== undefined) {
        const seconds = numberIn(reply, 'ratelimit-reset') ?? USUAL_WINDOW_SECONDS;
        quota = { remaining, resetsAt: clock.now() + seconds * 1000 };
      }
      if (isWorthWaitingFor(reply)) {
        const backoff = Math.min(2 ** (retries + 1), LONGEST_BACKOFF_SECONDS);
        holdFor((askedWait(reply) ?? backoff) * 1000);
      }
    },
    isHeld: () => hold !== undefined,
    released: () => new Promise((resolve) => (hold ? waiting.push(resolve) : resolve())),
    reserve(requests) {
      reserved = requests;
    },
    isIntoReserve: () => quota !== undefined && quota.remaining < reserved && clock.now() < quota.resetsAt,
    forget() {
      quota = undefined;
      release();
    },
  };
}
