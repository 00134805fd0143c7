import * as v from 'valibot';

import { formatNumber } from '@/core/format/numbers';
import type { NegativeDraft } from '@/features/ads/domain/draft.types';
import { MATCH_LABELS } from '@/features/ads/domain/object.rules';
import type { Negative, ObjectView } from '@/features/ads/domain/object.types';
import { blocks, keywordIdentity } from '@/features/ads/domain/text.rules';

import type { ProposableKind } from '../kind.types';
import { describeNegative, negativeDetail, negativeEntries } from '../negative.rules';
import { deletedParentObstacle, parentLookups } from '../target.rules';

export const AddNegativeSchema = v.object({ kind: v.literal('addNegative'), ...negativeEntries });

export type AddNegative = v.InferOutput<typeof AddNegativeSchema>;

function keywordsUnder({ campaignId, adGroupId }: NegativeDraft): {
  level: 'keyword';
  campaignId: number;
  adGroupId?: number;
} {
  return { level: 'keyword', campaignId, adGroupId: adGroupId ?? undefined };
}

/** The negative that the new one would duplicate. */
function sameNegative(draft: NegativeDraft, objects: ObjectView): Negative | undefined {
  const identity = keywordIdentity(draft);
  return objects
    .list({ level: 'negative', campaignId: draft.campaignId })
    .find((negative) => negative.adGroupId === draft.adGroupId && keywordIdentity(negative) === identity);
}

export function duplicateProblem(draft: NegativeDraft, objects: ObjectView): string | undefined {
  const status = sameNegative(draft, objects)?.status;
  if (status === 'PAUSED')
    return 'This negative exists, but is paused. Remove it under Negatives, then add it again.';
  return status && 'Already excluded.';
}

export function blockedKeywordWarning(draft: NegativeDraft, objects: ObjectView): string | undefined {
  const [blocked, ...others] = objects
    .list(keywordsUnder(draft))
    .filter((keyword) => keyword.status === 'ENABLED' && blocks(draft, keyword.text));
  if (!blocked) return undefined;
  const more = others.length > 0 ? `, and ${formatNumber(others.length)} more` : '';
  return `This would block your active keyword ‘${blocked.text}’ (${MATCH_LABELS[blocked.matchType]})${more}.`;
}

export const addNegativeKind: ProposableKind<AddNegative> = {
  subject: (change) => `negative-in:${change.campaignId}:${change.adGroupId}:${keywordIdentity(change)}`,
  lookup: ({ campaignId }) => ({ list: { level: 'negative', campaignId } }),
  context: (change) => [...parentLookups(change), { list: keywordsUnder(change) }],
  locate: sameNegative,

  review: (change, { objects }) => ({
    change,
    obstacle: duplicateProblem(change, objects) ?? deletedParentObstacle(change, objects),
    warning: blockedKeywordWarning(change, objects),
  }),

  describe: (change, { objects }) =>
    describeNegative(change, objects, {
      title: 'Add negative keyword',
      done: 'added',
      note:
        change.matchType === 'EXACT'
          ? 'Your ads stop showing for exactly this search.'
          : 'Your ads stop showing for any search that has all of these words.',
    }),

  send: async ([change], { writes }, call) => [{ object: await writes.createNegative(call, change) }],

  verify: (_change, negative) =>
    negative ? { outcome: 'applied' } : { outcome: 'not-applied', reason: 'Apple did not add it.' },

  summarize: (change) => ({
    icon: 'ban-outline',
    title: `Exclude ‘${change.text}’`,
    detail: negativeDetail(change),
    done: 'added',
  }),
};
