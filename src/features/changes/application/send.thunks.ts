import { isAnyOf } from '@reduxjs/toolkit';
import PQueue from 'p-queue';

import { onAction, until } from '@/bootstrap/store.listeners';
import type { AppThunk } from '@/bootstrap/store.types';
import { failureOf } from '@/core/api/failure';
import { wait } from '@/core/time/clock';
import { selectReachable } from '@/features/account/application/account.selectors';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { objectsWritten } from '@/features/monitoring/application/objects.thunks';

import { sendingItem } from '../domain/activity.rules';
import type { Batch } from '../domain/activity.types';
import { callsOf, type Entry } from '../domain/calls.rules';
import { isPause, kindOf, setsStatus, subjectOf } from '../domain/change.rules';
import type { Change } from '../domain/change.types';
import type { Reply } from '../domain/kind.types';
import { replyResult, unsentResult } from '../domain/outcome.rules';
import { selectBatch } from './activity.selectors';
import { batchBegun, itemsAnswered, itemsAppended } from './activity.slice';
import { storeBatch } from './activity.thunks';

/** A long batch holds no more than this in the client's queue, so that a later pause gets its turn. */
const CALLS_AT_ONCE = 6;
const PAUSE_WAITS_FOR_LOG = 200;
/** Long enough for a short tunnel, and short enough that nothing leaves as a surprise. */
const BATCH_WAITS_FOR_SIGNAL = 30_000;

const NOT_LOGGED = 'The activity log could not be saved on this device, so nothing was sent.';
const NO_SIGNAL = 'Apple could not be reached, so it was not sent.';
const OVERRULED = 'A later pause replaced it before it was sent.';

/** One pass over a batch's waiting items. */
interface Sending extends Pick<Batch, 'id' | 'orgId'> {
  /** Once set, nothing more is sent, for this reason. */
  halt: string | null;
  /** The subjects that a later batch pauses. */
  pausedSince: Set<string>;
  calls: Map<AbortController, readonly Entry[]>;
}

function isOverruled({ change }: Entry, { pausedSince }: Sending): boolean {
  return setsStatus(change) && pausedSince.has(subjectOf(change));
}

/** Returns the way to stop watching. */
function cancelWhenOverruled(sending: Sending): AppThunk<() => void> {
  return (dispatch, getState) =>
    dispatch(
      onAction(isAnyOf(batchBegun, itemsAppended), ({ payload: { id, items } }) => {
        if (selectBatch(getState(), id)?.orgId !== sending.orgId) return;
        for (const { change } of items) {
          if (isPause(change)) sending.pausedSince.add(subjectOf(change));
        }
        sending.calls.forEach((entries, call) => {
          if (entries.some((entry) => isOverruled(entry, sending))) call.abort();
        });
      }),
    );
}

/** Sending into no connection would leave the rest of a batch not confirmed, and none of it done. */
function awaitSignal(sending: Sending): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    await Promise.race([dispatch(until(selectReachable)), wait(clock, BATCH_WAITS_FOR_SIGNAL)]);
    if (!selectReachable(getState())) sending.halt = NO_SIGNAL;
  };
}

function sendCall(sending: Sending, planned: readonly Entry[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads, clock }) => {
    if (!sending.halt && !selectReachable(getState())) await dispatch(awaitSignal(sending));
    const { id, orgId, halt } = sending;
    if (!selectBatch(getState(), id)) return;
    const entries = halt ? [] : planned.filter((entry) => !isOverruled(entry, sending));
    if (entries.length < planned.length) {
      const result = unsentResult(halt ?? OVERRULED);
      const dropped = planned.filter((entry) => !entries.includes(entry));
      dispatch(itemsAnswered({ id, results: dropped.map(({ index }) => ({ index, result })) }));
    }
    const [first, ...others] = entries.map(({ change }) => change);
    if (!first) return;

    const call = new AbortController();
    sending.calls.set(call, entries);
    const replies = await kindOf(first)
      .send([first, ...others], ads, { orgId, signal: call.signal })
      .catch((error: unknown) => entries.map((): Reply => ({ failure: failureOf(error) })));
    sending.calls.delete(call);

    const failure = replies[0]?.failure;
    // The call never left. The rest of a bulk call goes again, without what was overruled.
    if (failure?.kind === 'cancelled' && call.signal.aborted) return dispatch(sendCall(sending, entries));
    if (failure?.kind === 'signed-out') sending.halt = failure.message;
    if (!selectBatch(getState(), id)) return;

    const objects = replies.flatMap(({ object }) => object ?? []);
    const gone = replies.flatMap((reply) => reply.gone ?? []);
    dispatch(objectsWritten(orgId, objects, gone));
    const results = entries.flatMap(({ index, change }, place) => {
      const reply = replies[place];
      return reply ? { index, result: replyResult(change, reply, clock.now()) } : [];
    });
    dispatch(itemsAnswered({ id, results }));
  };
}

/** Records a batch's waiting items in the stored log, sends them, and verifies each reply. */
export function sendWaiting(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const batch = selectBatch(getState(), id);
    if (!batch) return;
    const calls = callsOf(batch.items);
    const sending: Sending = { id, orgId: batch.orgId, halt: null, pausedSince: new Set(), calls: new Map() };
    const stopWatching = dispatch(cancelWhenOverruled(sending));

    const logged = dispatch(storeBatch(id));
    if (batch.items.every(({ change }) => isPause(change))) {
      await Promise.race([logged, wait(clock, PAUSE_WAITS_FOR_LOG)]);
    } else if (!(await logged)) {
      sending.halt = NOT_LOGGED;
    }

    const queue = new PQueue({ concurrency: CALLS_AT_ONCE });
    await queue.addAll(calls.map((entries) => () => dispatch(sendCall(sending, entries))));
    stopWatching();
  };
}

/** Adds changes that the batch's Confirm already covers, and sends them. */
export function sendMore(id: string, orgId: number, changes: readonly Change[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const objects = selectObjects(getState(), orgId);
    dispatch(itemsAppended({ id, items: changes.map((change) => sendingItem(change, objects)) }));
    return dispatch(sendWaiting(id));
  };
}
