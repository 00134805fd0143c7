import { countOf, formatNumber } from '@/core/format/numbers';
import { levelNoun } from '@/features/ads/domain/object.rules';

import { creationOf } from './activity.rules';
import type { Batch, Item, Outcome } from './activity.types';
import { kindOf } from './change.rules';
import type { Change } from './change.types';
import { stepsLeft } from './creation.rules';
import type { ChangeSummary } from './kind.types';
import { STATUS_VERBS } from './kinds/status.kind';

export type BatchStanding = Outcome | 'partly-applied';

export const STANDING_LABELS: Record<BatchStanding, string> = {
  sending: 'Sending…',
  applied: 'Applied',
  'partly-applied': 'Partly applied',
  'not-applied': 'Not applied',
  'not-confirmed': 'Not confirmed',
  unverifiable: 'Sent, not confirmed',
};

export const PAUSE_ALL_TITLE = 'Pause all campaigns';

/** "Pause 20 keywords". Only pauses and resumes come in batches of several. */
export function manyTitle(first: Change, count: number): string {
  if (first.kind !== 'status') return countOf(count, 'change');
  return `${STATUS_VERBS[first.to.status]} ${countOf(count, levelNoun(first.target.level))}`;
}

export function standingOfItems(items: readonly Item[]): BatchStanding {
  const has = (outcome: Outcome): boolean => items.some((item) => item.outcome === outcome);
  if (has('sending')) return 'sending';
  if (has('not-confirmed')) return 'not-confirmed';
  if (has('not-applied')) return has('applied') ? 'partly-applied' : 'not-applied';
  if (has('unverifiable')) return 'unverifiable';
  return 'applied';
}

export function standingOfBatch(batch: Batch): BatchStanding {
  const standing = standingOfItems(batch.items);
  const plan = creationOf(batch)?.plan;
  const short = batch.unfinished ?? (plan && stepsLeft(plan, batch.items).length > 0);
  return standing === 'applied' && short ? 'partly-applied' : standing;
}

/** "18 paused, 2 refused". */
function tallyText(items: readonly Item[], done: string): string {
  const words: Record<Outcome, string> = {
    applied: done,
    'not-applied': 'refused',
    'not-confirmed': 'not confirmed',
    unverifiable: 'not confirmed',
    sending: 'to go',
  };
  const said = items.map(({ outcome, unsent, lost }) =>
    unsent || lost ? 'did not go through' : words[outcome],
  );
  return [done, 'refused', 'did not go through', 'not confirmed', 'to go']
    .filter((word) => said.includes(word))
    .map((word) => `${formatNumber(said.filter((other) => other === word).length)} ${word}`)
    .join(', ');
}

export function batchSummary(batch: Batch): ChangeSummary {
  const { items } = batch;
  const first = items[0]?.change;
  if (batch.pauseAll || !first) {
    const detail = tallyText(items, 'paused') || 'No enabled campaign was found';
    return { icon: 'pause', title: PAUSE_ALL_TITLE, detail, done: 'paused' };
  }
  const summary = kindOf(first).summarize(first);
  if (items.length === 1 || creationOf(batch)) return summary;
  return { ...summary, title: manyTitle(first, items.length), detail: tallyText(items, summary.done) };
}
