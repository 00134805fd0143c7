import type { Clock } from '../clock';
import { errorReply, type Reply } from './reply';

export interface QuotaSetting {
  limit: number;
  /** What is left in the first window. */
  remaining?: number;
  windowSeconds?: number;
}

export class Quota {
  private readonly clock: Clock;
  private limit = 100_000;
  private windowMs = 60_000;
  private used = 0;
  private windowStart = -Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  set({ limit, remaining = limit, windowSeconds = 60 }: QuotaSetting): void {
    this.limit = limit;
    this.windowMs = windowSeconds * 1000;
    this.used = limit - remaining;
    this.windowStart = this.clock.now();
  }

  /** Counts one call, or gives the 429 for it. */
  spend(): Reply | null {
    const secondsLeft = this.roll();
    if (this.used < this.limit) {
      this.used += 1;
      return null;
    }
    const problem = { code: 'RATE_LIMIT_EXCEEDED', message: 'Too many requests.' };
    return { ...errorReply(429, problem), headers: { 'Retry-After': secondsLeft } };
  }

  headers(): Record<string, number> {
    const secondsLeft = this.roll();
    return {
      'RateLimit-Limit': this.limit,
      'RateLimit-Remaining': this.limit - this.used,
      'RateLimit-Reset': secondsLeft,
    };
  }

  /** Starts a new window when the clock has left this one, and gives the seconds until the next. */
  private roll(): number {
    const now = this.clock.now();
    if (Math.abs(now - this.windowStart) >= this.windowMs) {
      this.windowStart = now;
      this.used = 0;
    }
    return Math.ceil((this.windowStart + this.windowMs - now) / 1000);
  }
}
