import PQueue from 'p-queue';

import type { ReadLane } from './call.types';
import { ApiError, type Failure } from './failure';

const SLOTS = 6;
/** One slot is always left for a write. */
export const READ_SLOTS = 5;
const GUESS_SLOTS = 2;

/** One call of the app's, which may take several requests. */
export interface Errand {
  lane: ReadLane | 'write';
  ticket?: string;
}

interface Turn<E> {
  errand: E;
  start(): Promise<void>;
  drop(failure: Failure): void;
}

export interface Scheduler<E extends Errand> {
  /** Keeps the errand open while `work` runs, so that no guess slips in between its pages. */
  during<Result>(errand: E, work: () => Promise<Result>): Promise<Result>;
  /** Runs one request of the errand's when a slot is free for it. */
  inTurn<Result>(errand: E, request: () => Promise<Result>): Promise<Result>;
  hurry(ticket: string): void;
  /** Fails at once each waiting request for which there is a reason. */
  dropWaiting(reasonFor: (errand: E) => Failure | null): void;
  /** Call it when a hold starts or ends. */
  shareSlots(): void;
}

export function canWait({ lane }: Errand): boolean {
  return lane === 'sweep' || lane === 'guess';
}

function demand(queue: PQueue): number {
  return queue.pending + queue.size;
}

export function createScheduler<E extends Errand>(isHeld: () => boolean): Scheduler<E> {
  const writes = new PQueue();
  const reads = new PQueue();
  const guesses = new PQueue();
  const lanes = {
    write: { queue: writes, priority: 0 },
    check: { queue: reads, priority: 2 },
    screen: { queue: reads, priority: 1 },
    sweep: { queue: reads, priority: 0 },
    guess: { queue: guesses, priority: 0 },
  };
  const open = new Set<E>();
  const waiting = new Set<Turn<E>>();

  function allow(queue: PQueue, slots: number): void {
    if (slots < 1 || isHeld()) return queue.pause();
    queue.concurrency = slots;
    queue.start();
  }

  /** Each queue gets the slots that the more urgent ones do not want and the less urgent are not using. */
  function shareSlots(): void {
    const forReading = Math.min(READ_SLOTS, SLOTS - demand(writes));
    const userIsWaiting = [...open].some(({ lane }) => lane === 'screen' || lane === 'check');
    allow(writes, SLOTS - reads.pending - guesses.pending);
    allow(reads, forReading - guesses.pending);
    allow(guesses, userIsWaiting ? 0 : Math.min(GUESS_SLOTS, forReading - demand(reads)));
  }

  for (const queue of [writes, reads, guesses]) queue.on('add', shareSlots).on('next', shareSlots);

  // p-queue cannot take a task back on a phone, so one that was dropped or moved finds nothing to do.
  function enqueue(turn: Turn<E>): void {
    const { queue, priority } = lanes[turn.errand.lane];
    void queue.add(async () => (waiting.delete(turn) ? turn.start() : undefined), { priority });
  }

  return {
    shareSlots,

    async during(errand, work) {
      open.add(errand);
      try {
        return await work();
      } finally {
        open.delete(errand);
        shareSlots();
      }
    },

    inTurn: (errand, request) =>
      new Promise((resolve, reject) => {
        const turn: Turn<E> = {
          errand,
          start: () => request().then(resolve, reject),
          drop: (failure) => reject(new ApiError(failure)),
        };
        waiting.add(turn);
        enqueue(turn);
      }),

    hurry(ticket) {
      const hurried = [...open].filter((errand) => errand.ticket === ticket && canWait(errand));
      for (const errand of hurried) errand.lane = 'screen';
      [...waiting].filter(({ errand }) => hurried.includes(errand)).forEach(enqueue);
      shareSlots();
    },

    dropWaiting(reasonFor) {
      for (const turn of [...waiting]) {
        const failure = reasonFor(turn.errand);
        if (failure && waiting.delete(turn)) turn.drop(failure);
      }
    },
  };
}
