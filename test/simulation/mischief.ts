const isWrite = (request) => request.isWrite;
const isRead = (request) => !request.isWrite && request.path.endsWith('/query');

const FAULTS = [
  [isWrite, { type: 'error', status: 401 }],
  [isWrite, { type: 'error', status: 403 }],
  [isWrite, { type: 'error', status: 429, retryAfter: 2 }],
  [isWrite, { type: 'error', status: 500 }],
  [isWrite, { type: 'error', status: 502, applied: true }],
  [isWrite, { type: 'error', status: 200 }],
  [isWrite, { type: 'html' }],
  // Not for a create: a new object returned with its id is the proof that it exists.
  [(request) => isWrite(request) && !/(create|negative-keywords)$/.test(request.path), { type: 'ignored' }],
  [isWrite, { type: 'partial', failed: [0, 2] }],
  [isWrite, { type: 'lost', applied: false }],
  [isWrite, { type: 'lost', applied: true }],
  [isWrite, { type: 'late' }],
  [isWrite, { type: 'hold-request' }],
  [isWrite, { type: 'hold-reply' }],
  [isRead, { type: 'stale', ms: 30_000 }],
  [isRead, { type: 'stale', ms: 30_000 }],
  [isRead, { type: 'hold-reply' }],
  [isRead, { type: 'error', status: 429, retryAfter: 1 }],
  [isRead, { type: 'error', status: 503 }],
  [isRead, { type: 'lost', applied: false }],
  [() => true, { type: 'unreachable' }],
] as const;

/** A write that Apple never answered lands within a minute here, inside the two that the app allows for. */
const FAULT_LIFETIME = 40_000;

/** Injects faults at random, and moves the clock. */
export function createMischief({ standIn, clock }, dice) {
  let live = [];
  const struck = new Set<string>();

  function expire(isOver) {
    for (const { injection } of live.filter(isOver)) {
      injection.remove();
      injection.release();
    }
    live = live.filter((fault) => !isOver(fault));
  }

  return {
    struck,
    inject() {
      const [where, fault] = dice.pick(FAULTS);
      const injection = standIn.inject({ match: { where }, times: 1 + dice.below(3), fault });
      void injection.reached.then(() => struck.add(JSON.stringify(fault)));
      live.push({ injection, endsAt: clock.now() + dice.below(FAULT_LIFETIME) });
    },
    passTime(milliseconds: number) {
      clock.jump(milliseconds);
      const now = clock.now();
      expire(({ endsAt }) => endsAt <= now);
    },
    stop: () => expire(() => true),
  };
}
