import * as v from 'valibot';

import type { NegativeDraft } from '@/features/ads/domain/draft.types';
import { MATCH_LABELS } from '@/features/ads/domain/object.rules';
import { MatchTypeSchema, type Negative, type ObjectView } from '@/features/ads/domain/object.types';
import { blocks } from '@/features/ads/domain/text.rules';

import type { Description } from './kind.types';
import { parentFacts, phrase, typeset } from './target.rules';

export const negativeEntries = {
  campaignId: v.number(),
  adGroupId: v.nullable(v.number()),
  text: v.string(),
  matchType: MatchTypeSchema,
};

/** A campaign's negatives hold in every one of its ad groups. */
export function appliesIn(negative: NegativeDraft, adGroupId: number | undefined): boolean {
  return negative.adGroupId === null || negative.adGroupId === adGroupId;
}

/** The negative that keeps a search out of an ad group, if one does. */
export function blockerOf(
  negatives: readonly Negative[],
  adGroupId: number | undefined,
  search: string,
): Negative | undefined {
  return negatives.find(
    (negative) => negative.status === 'ENABLED' && appliesIn(negative, adGroupId) && blocks(negative, search),
  );
}

export function negativeLevel({ adGroupId }: NegativeDraft): string {
  return adGroupId === null ? 'Campaign level' : 'Ad group level';
}

export function negativeDetail(negative: NegativeDraft): string {
  return `Negative keyword · ${MATCH_LABELS[negative.matchType]} · ${negativeLevel(negative)}`;
}

export function describeNegative(
  negative: NegativeDraft,
  objects: ObjectView,
  { title, done, note }: { title: string; done: string; note: string },
): Description {
  const subject = phrase('negative', negative.text, negative.matchType);
  return {
    title,
    subject: typeset(subject),
    sentence: `${subject} will be ${done} at ${negativeLevel(negative).toLowerCase()}`,
    shifts: [],
    facts: [{ label: 'Applies at', value: negativeLevel(negative) }, ...parentFacts(negative, objects)],
    warnings: [],
    notes: [note],
  };
}
