import type { Item } from './activity.types';
import { isPause, kindOf, subjectOf } from './change.rules';
import type { ProposableChange } from './change.types';
import type { Reviewed, World } from './kind.types';

export interface ReviewLine extends Reviewed<ProposableChange> {
  subject: string;
}

/** What the log knows that bears on a proposal, by subject. */
export interface History {
  unsettled: ReadonlyMap<string, Item>;
  /** Resumes of ours that may yet reach Apple. */
  resuming: ReadonlyMap<string, Item>;
  /** For an Undo: the items that it takes back. */
  undone: ReadonlyMap<string, Item>;
}

const EARLIER_CHANGE = 'An earlier change to it is not confirmed yet. That takes two minutes at most.';
const EARLIER_RESUME = 'It counts as running, because an earlier resume may still reach Apple.';

export function reviewChange(proposed: ProposableChange, world: World, history: History): ReviewLine {
  const subject = subjectOf(proposed);
  const kind = kindOf(proposed);

  if (proposed.kind === 'status' && isPause(proposed) && history.resuming.has(subject)) {
    const warning = kind.locate(proposed, world.objects)?.status === 'PAUSED' ? EARLIER_RESUME : undefined;
    return { change: { ...proposed, from: { status: 'ENABLED' } }, subject, warning };
  }
  if (history.unsettled.has(subject)) {
    // Whatever Apple shows now, the earlier write may still land.
    const reviewed = kind.review(proposed, { ...world, checked: false });
    return isPause(proposed) ? { ...reviewed, subject } : { ...reviewed, subject, obstacle: EARLIER_CHANGE };
  }

  const reviewed = kind.review(proposed, world);
  const since = history.undone.get(subject)?.modifiedAt;
  const changedAgain = since !== undefined && (kind.locate(proposed, world.objects)?.modifiedAt ?? 0) > since;
  const warning = reviewed.warning ?? (changedAgain ? 'It has been changed again since.' : undefined);
  return { ...reviewed, subject, warning };
}

/** What the user agrees to. A Confirm holds only while this stays the same. */
export function termsOf(lines: readonly ReviewLine[], world: World): string {
  return lines
    .map(({ change, warning = '' }) => `${kindOf(change).describe(change, world).sentence} ${warning}`)
    .join('\n');
}
