import type { Item } from './activity.types';
import { isPause } from './change.rules';

/** What shows beside an object's status while a change to it is open. */
export interface Mark {
  label: string;
  busy: boolean;
}

export function markOf({ change, outcome }: Item): Mark {
  if (outcome === 'applied') return { label: 'Rechecking', busy: false };
  if (outcome !== 'sending') return { label: 'Not confirmed', busy: false };
  if (change.kind !== 'status') return { label: 'Saving…', busy: true };
  return { label: isPause(change) ? 'Pausing…' : 'Resuming…', busy: true };
}
