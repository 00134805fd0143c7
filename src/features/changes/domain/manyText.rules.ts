import { countOf, formatNumber } from '@/core/format/numbers';
import { levelNoun, MATCH_LABELS } from '@/features/ads/domain/object.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';
import { parentsCaption } from '@/features/ads/domain/parents.rules';

import { manyTitle, PAUSE_ALL_TITLE } from './batchText.rules';
import { isPause, kindOf } from './change.rules';
import type { Change } from './change.types';
import type { Description, Shift, ChangeSummary, World } from './kind.types';
import { SERVING_LAG, stakeOf } from './resume.rules';
import type { ReviewLine } from './review.rules';
import { shiftOf, shiftSentence } from './shift.rules';

interface Many {
  lines: readonly ReviewLine[];
  going: readonly ReviewLine[];
  orgName: string;
  pauseAll?: unknown;
  partialList?: boolean;
  unticked?: readonly string[];
}

type ManyDescription = Pick<Description, 'title' | 'subject' | 'sentence' | 'warnings'> &
  Pick<ChangeSummary, 'icon'> & { shift: Shift; note: string };

function subjectText({ going, orgName, pauseAll }: Many): string {
  if (!pauseAll) return `In ${orgName}`;
  if (going.length === 0) return `Any enabled campaign in ${orgName}. None is known right now.`;
  const these = going.length === 1 ? 'This one' : `These ${formatNumber(going.length)}`;
  return `${these}, and any other enabled campaign in ${orgName}`;
}

function noteText({ pauseAll, unticked }: Many, pausing: boolean): string {
  if (pauseAll) return `${SERVING_LAG} You can resume exactly these campaigns afterwards.`;
  if (pausing) return SERVING_LAG;
  const doubt = ' A campaign starts unticked if it may have been paused before Pause all.';
  return `They can spend again as soon as Apple has resumed them.${unticked?.length ? doubt : ''}`;
}

/** Up to this many warnings are spelled out above the list. */
const MOST_NAMED = 2;

function leftOutText(leftOut: number, total: number): string {
  if (leftOut === total) return 'None can be changed now. The list says why.';
  return `${countOf(leftOut, 'is', 'are')} left out, for the reason at the end of the list.`;
}

function warningsOf({ lines, going, partialList }: Many, objects: ObjectView): string[] {
  const leftOut = lines.filter(({ obstacle }) => obstacle).length;
  const warned = going.filter(({ warning }) => warning);
  const unnamed = warned.length - MOST_NAMED;
  return [
    partialList && 'The list was not fully loaded. Only what is named here will change.',
    leftOut > 0 && leftOutText(leftOut, lines.length),
    ...warned
      .slice(0, MOST_NAMED)
      .map(({ change, warning }) => `${describeLine(change, objects).name}. ${warning}`),
    unnamed > 0 && `${countOf(unnamed, 'more has', 'more have')} a warning in the list.`,
  ].filter((warning) => typeof warning === 'string');
}

export function describeMany(many: Many, { objects, timeZone }: World): ManyDescription {
  const first = many.lines[0]?.change;
  const level = first?.kind === 'status' ? first.target.level : 'campaign';
  const pausing = !first || isPause(first);
  const [from, to] = pausing ? (['ENABLED', 'PAUSED'] as const) : (['PAUSED', 'ENABLED'] as const);
  const shift = shiftOf({ status: from }, { status: to }, 'status', { level, timeZone });
  return {
    icon: pausing ? 'pause' : 'play',
    title: first && !many.pauseAll ? manyTitle(first, many.going.length) : PAUSE_ALL_TITLE,
    subject: subjectText(many),
    sentence: shiftSentence(countOf(many.going.length, levelNoun(level)), [shift]),
    shift,
    warnings: warningsOf(many, objects),
    note: noteText(many, pausing),
  };
}

/** One object in a list of changes: what it is, where it is, and what a resume turns back on. */
export function describeLine(
  change: Change,
  objects: ObjectView,
): { name: string; place: string; stake?: string } {
  if (change.kind !== 'status') {
    const { title, detail } = kindOf(change).summarize(change);
    return { name: title, place: detail };
  }
  const object = objects.find(change.target);
  const parents = parentsCaption(change.target, objects);
  const stake = object && !isPause(change) ? stakeOf(object, objects) : undefined;
  return {
    name: change.target.name,
    place: object?.level === 'keyword' ? `${MATCH_LABELS[object.matchType]} · ${parents}` : parents,
    stake: stake && `${stake.label} ${stake.value}`,
  };
}
