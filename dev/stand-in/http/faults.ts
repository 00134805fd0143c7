import { STATUS_CODES } from 'node:http';
import type { Clock } from '../clock';
import { ERROR_SHAPES, type Reply } from './reply';
import type { LoggedRequest } from './requestLog';

interface ErrorFault {
  type: 'error';
  status: number;
  message?: string;
  code?: string;
  shape?: keyof typeof ERROR_SHAPES;
  retryAfter?: number;
  /** The write goes through all the same, as it can behind a 5xx. */
  applied?: boolean;
}

/** docs/stand-in.md says what each one does. */
export type Fault =
  | ErrorFault
  | { type: 'html'; status?: number }
  | { type: 'reply'; body: unknown; status?: number }
  | { type: 'ignored' }
  | { type: 'partial'; failed: number[]; order?: number[]; message?: string }
  | { type: 'lost'; applied: boolean }
  | { type: 'late'; afterMs?: number }
  | { type: 'stale'; ms?: number }
  | { type: 'hold-reply' }
  | { type: 'hold-request' }
  | { type: 'repeat-page' }
  | { type: 'unreachable' };

export interface FaultRule {
  match?: { method?: string; path?: string | RegExp; where?: (request: LoggedRequest) => boolean };
  /** How many requests it strikes: 1, or every one for `unreachable`. */
  times?: number;
  /** How many matching requests pass first. */
  skip?: number;
  fault: Fault;
}

export interface Injection {
  /** Resolves when the fault first strikes. */
  reached: Promise<LoggedRequest>;
  /** Lets go of what the fault holds, and of what it strikes later. */
  release(): void;
  /** Stops the fault from striking again. */
  remove(): void;
}

export interface Strike {
  fault: Fault;
  /** Puts `work` off until the fault is released, or until the clock has moved `ms`. */
  defer(work: () => void, ms?: number): void;
}

interface ArmedRule extends Required<FaultRule> {
  released: boolean;
  announce?: (request: LoggedRequest) => void;
}

interface Deferred {
  rule: ArmedRule;
  dueAt: number;
  work: () => void;
}

export class Faults {
  private rules: ArmedRule[] = [];
  private deferred: Deferred[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  inject({
    fault,
    match = {},
    skip = 0,
    times = fault.type === 'unreachable' ? Infinity : 1,
  }: FaultRule): Injection {
    const rule: ArmedRule = { fault, match, skip, times, released: false };
    this.rules.push(rule);
    return {
      reached: new Promise((resolve) => {
        rule.announce = resolve;
      }),
      release: () => {
        rule.released = true;
        this.run((item) => item.rule === rule);
      },
      remove: () => {
        rule.times = 0;
      },
    };
  }

  /** Writes that are due at a set time still land then. */
  clear(): void {
    this.rules = [];
    this.run((item) => item.dueAt === Infinity);
  }

  runDue(): void {
    const now = this.clock.now();
    this.run((item) => item.dueAt <= now);
  }

  /** The first fault, in the order of injection, that strikes this request. */
  strike(request: LoggedRequest): Strike | null {
    this.rules = this.rules.filter((rule) => rule.times > 0);
    for (const rule of this.rules) {
      if (!matches(rule, request)) continue;
      if (rule.skip > 0) {
        rule.skip -= 1;
        continue;
      }
      rule.times -= 1;
      rule.announce?.(request);
      return {
        fault: rule.fault,
        defer: (work, ms = Infinity) => {
          if (rule.released) work();
          else this.deferred.push({ rule, work, dueAt: this.clock.now() + ms });
        },
      };
    }
    return null;
  }

  private run(isReady: (item: Deferred) => boolean): void {
    const ready = this.deferred.filter(isReady).sort((a, b) => a.dueAt - b.dueAt || 0);
    this.deferred = this.deferred.filter((item) => !ready.includes(item));
    ready.forEach((item) => item.work());
  }
}

function matches({ match: { method, path, where } }: ArmedRule, request: LoggedRequest): boolean {
  if (method && method.toUpperCase() !== request.method) return false;
  if (typeof path === 'string' && ![path, `/v1${path}`].includes(request.path)) return false;
  if (typeof path === 'object' && !request.path.match(path)) return false;
  return where?.(request) ?? true;
}

export function injectedError({ status, shape = 'details', retryAfter, ...given }: ErrorFault): Reply {
  const message =
    given.message ?? (status > 400 ? STATUS_CODES[status] : undefined) ?? 'The request was refused.';
  const code = given.code ?? (shape === 'oauth' ? 'invalid_client' : 'REQUEST_INVALID');
  return {
    status,
    body: ERROR_SHAPES[shape]({ code, message }),
    headers: retryAfter === undefined ? {} : { 'Retry-After': retryAfter },
  };
}
