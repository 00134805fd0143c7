import { type Clock, DAY_MS, dateTime } from '../clock';

interface Conditions {
  /** Writes answer as usual and store nothing. */
  frozen?: boolean;
  /** Reads see the objects as they were at this date-time. */
  asOf?: string;
}

const SET_UP_AGE_MS = 200 * DAY_MS;

/** What every table shares: the clock, and the conditions of the request being handled. */
export class Ledger {
  readonly clock: Clock;
  conditions: Conditions | null = null;
  writes = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Objects that were set up outside a request are old, so that a lagging read still finds them. */
  creationTime(): string {
    return dateTime(this.clock.now() - (this.conditions ? 0 : SET_UP_AGE_MS));
  }

  during<T>(conditions: Conditions, work: () => T): { result: T; wrote: boolean } {
    const writesBefore = this.writes;
    this.conditions = conditions;
    try {
      return { result: work(), wrote: this.writes > writesBefore };
    } finally {
      this.conditions = null;
    }
  }
}
