import type * as v from 'valibot';

import { CREDENTIALS_CHANGED, type SignIn } from '@/core/auth/signIns';
import type { Token } from '@/core/auth/tokenKeeper';

import { ApiError, failureOf, type Failure } from './failure';
import type { Http } from './http';
import type { HttpRequest, Reply } from './http.types';
import type { RateLimit } from './rateLimit';
import { readReply } from './replies';
import { canWait, createScheduler, type Errand } from './scheduler';

const CANCELLED: Failure = {
  kind: 'cancelled',
  message: 'It was cancelled before it was sent.',
  unanswered: false,
};
const RESERVED: Failure = {
  kind: 'throttled',
  message: "Apple's request limit is nearly used up, and the rest is kept for pausing. Try again shortly.",
  unanswered: false,
};

export interface Call extends Errand {
  signal?: AbortSignal;
  /** Sent with each of the call's requests. */
  headers?: Record<string, string>;
}

/** Sends a request, whose `url` follows the API's root, and reads its reply. */
export type Send = <Body>(request: HttpRequest, schema: v.GenericSchema<unknown, Body>) => Promise<Body>;

/** Runs the requests of one call. Those still waiting when `work` ends are called off. */
export type Run = <Result>(call: Call, work: (send: Send) => Promise<Result>) => Promise<Result>;

export interface Errands {
  runAs(signIn: SignIn): Run;
  hurry(ticket: string): void;
  /** Looks again at what is waiting, after a change of hold, reserve or sign-in. */
  review(): void;
}

interface SignedCall extends Call {
  signIn: SignIn;
  over: boolean;
}

export function createErrands(apiUrl: string, http: Http, rateLimit: RateLimit): Errands {
  const scheduler = createScheduler<SignedCall>(rateLimit.isHeld);

  function obstacleTo(call: SignedCall): Failure | null {
    if (call.signIn.hasEnded()) return CREDENTIALS_CHANGED;
    if (call.over || call.signal?.aborted) return CANCELLED;
    return canWait(call) && rateLimit.isIntoReserve() ? RESERVED : null;
  }

  function ensureClear(call: SignedCall): void {
    const obstacle = obstacleTo(call);
    if (obstacle) throw new ApiError(obstacle);
  }

  function review(): void {
    scheduler.dropWaiting(obstacleTo);
    scheduler.shareSlots();
  }

  async function tokenFor({ signIn }: SignedCall): Promise<Token> {
    try {
      return await signIn.current();
    } catch (error) {
      // Otherwise the queue would ask for a token again with every few requests.
      scheduler.dropWaiting((other) => (other.signIn === signIn ? failureOf(error) : null));
      throw error;
    }
  }

  async function exchange(call: SignedCall, request: HttpRequest): Promise<{ reply: Reply; secret: string }> {
    let secret = '';
    const reply = await http.send({ ...request, url: apiUrl + request.url }, async (transmit, retries) => {
      ensureClear(call);
      return scheduler.inTurn(call, async () => {
        const token = await tokenFor(call);
        // A hold can begin while the token is being renewed.
        await rateLimit.released();
        ensureClear(call);
        secret = token.value;

        const answer = await transmit({ ...call.headers, Authorization: `Bearer ${token.value}` });
        if (call.signIn.hasEnded()) throw new ApiError({ ...CREDENTIALS_CHANGED, unanswered: true });
        // All this comes before the slot is freed, so that the next request already knows.
        if (answer.status === 401) call.signIn.spoil(token);
        rateLimit.note(answer, retries);
        review();
        return answer;
      });
    });
    return { reply, secret };
  }

  function senderFor(call: SignedCall): Send {
    return async (request, schema) => {
      const first = await exchange(call, request);
      const { reply, secret } = first.reply.status === 401 ? await exchange(call, request) : first;
      return readReply(reply, schema, secret);
    };
  }

  return {
    review,
    hurry: scheduler.hurry,
    runAs: (signIn) => async (given, work) => {
      const call: SignedCall = { ...given, signIn, over: false };
      // Calls can share a signal, so each needs a listener of its own to remove.
      const onAbort = (): void => review();
      call.signal?.addEventListener('abort', onAbort);
      try {
        return await scheduler.during(call, () => work(senderFor(call)));
      } finally {
        call.signal?.removeEventListener('abort', onAbort);
        call.over = true;
        review();
      }
    },
  };
}
