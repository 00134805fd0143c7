import * as v from 'valibot';

import type { NegativeDraft } from '@/features/ads/domain/draft.types';
import { MATCH_LABELS } from '@/features/ads/domain/object.rules';
import { MatchTypeSchema, type ObjectView } from '@/features/ads/domain/object.types';

import type { Description } from './kind.types';
import { parentFacts, phrase } from './target.rules';

export const negativeEntries = {
  campaignId: v.number(),
  adGroupId: v.nullable(v.number()),
  text: v.string(),
  matchType: MatchTypeSchema,
};

function levelOf({ adGroupId }: NegativeDraft): string {
  return adGroupId === null ? 'Campaign level' : 'Ad group level';
}

export function negativeDetail(negative: NegativeDraft): string {
  return `Negative keyword · ${MATCH_LABELS[negative.matchType]} · ${levelOf(negative)}`;
}

export function describeNegative(
  negative: NegativeDraft,
  objects: ObjectView,
  { title, done, note }: { title: string; done: string; note: string },
): Description {
  const subject = phrase('negative', negative.text, negative.matchType);
  return {
    title,
    subject,
    sentence: `${subject} will be ${done} at ${levelOf(negative).toLowerCase()}`,
    shifts: [],
    facts: [{ label: 'Applies at', value: levelOf(negative) }, ...parentFacts(negative, objects)],
    warnings: [],
    notes: [note],
  };
}
