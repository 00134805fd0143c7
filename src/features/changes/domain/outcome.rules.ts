import type { Failure } from '@/core/api/failure';
import type { AdObject, ObjectView } from '@/features/ads/domain/object.types';

import type { Item, Result } from './activity.types';
import { kindOf, resumes } from './change.rules';
import type { Change } from './change.types';
import type { Reply } from './kind.types';

/** How long an unanswered write is taken to be able to land. */
export const LANDING_WINDOW = 120_000;

const READ_BACKS = [2_000, 6_000, 15_000, 30_000, 60_000, 90_000, LANDING_WINDOW];
const OVERDUE_GAP = 15_000;

const LOST: Result = { outcome: 'not-applied', reason: 'It did not go through.', lost: true };

export function unsentResult(reason: string): Result {
  return { outcome: 'not-applied', reason, unsent: true };
}

export function unansweredResult(reason: string, now: number): Result {
  return { outcome: 'not-confirmed', reason, sentBy: now };
}

function failureResult(change: Change, failure: Failure, now: number): Result {
  // Android can repeat a POST by itself, so the duplicate that Apple names may be our own.
  const maybeOurs = !('target' in change) && /DUPLICATE/i.test(failure.code ?? '');
  if (failure.unanswered || maybeOurs) return unansweredResult(failure.message, now);
  return failure.kind === 'refused'
    ? { outcome: 'not-applied', reason: failure.message }
    : unsentResult(failure.message);
}

function objectResult(change: Change, object: AdObject | undefined): Result {
  const verdict = kindOf(change).verify(change, object);
  if (!object || verdict.outcome === 'not-applied') return verdict;
  return {
    ...verdict,
    modifiedAt: object.modifiedAt,
    ...('target' in change ? {} : { createdId: object.id }),
  };
}

export function replyResult(change: Change, { object, failure }: Reply, now: number): Result {
  if (failure) return failureResult(change, failure, now);
  return object ? objectResult(change, object) : { outcome: 'applied' };
}

/**
 * What a read, begun at `readAt`, proves about an unanswered write. The new value on a newer copy proves it
 * applied. Anything else may be a lagging read, or a write still on its way, until the window has passed.
 */
export function readBackResult(item: Item, objects: ObjectView, readAt: number): Result | null {
  const { change, sentBy = 0, modifiedAt: before = 0 } = item;
  const object = kindOf(change).locate(change, objects);
  const result = objectResult(change, object);
  const age = !object || object.deleted ? 1 : object.modifiedAt - before;
  const proved = age > 0 && result.outcome === 'applied';

  if (age >= 0 && readAt >= sentBy + LANDING_WINDOW) {
    if (item.outcome === 'applied' && !proved) return { outcome: 'applied' };
    return result.outcome === 'not-applied' && !object?.deleted ? LOST : result;
  }
  if (!proved || item.outcome === 'applied') {
    // After the phone's clock is set back, the window starts again rather than wait for it to catch up.
    return sentBy > readAt ? { outcome: item.outcome, reason: item.reason, sentBy: readAt } : null;
  }
  // The read may show someone else's resume. Ours could then still land, and undo a later pause.
  return resumes(change) ? { ...result, sentBy } : result;
}

export function nextReadBackIn({ sentBy = 0 }: Item, now: number): number {
  const waited = Math.max(0, now - sentBy);
  const due = READ_BACKS.find((delay) => delay > waited);
  return due === undefined ? OVERDUE_GAP : due - waited;
}
