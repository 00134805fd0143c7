import * as v from 'valibot';

import { dotted } from '@/core/text/words';
import { sameMoney } from '@/features/ads/domain/money.rules';
import { MoneySchema } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { adGroupRef, campaignRef, MATCH_LABELS } from '@/features/ads/domain/object.rules';
import { MatchTypeSchema, type Keyword, type ObjectView } from '@/features/ads/domain/object.types';
import { keywordIdentity } from '@/features/ads/domain/text.rules';

import { bidProblem } from '../editLimits.rules';
import type { ProposableKind } from '../kind.types';
import { blockerOf } from '../negative.rules';
import { bulkReplies } from '../patch.rules';
import { deletedParentObstacle, parentFacts, parentLookups, phrase, typeset } from '../target.rules';

export const AddKeywordSchema = v.object({
  kind: v.literal('addKeyword'),
  campaignId: v.number(),
  adGroupId: v.number(),
  text: v.string(),
  matchType: MatchTypeSchema,
  bid: v.nullable(MoneySchema),
});

export type AddKeyword = v.InferOutput<typeof AddKeywordSchema>;

export const ALREADY_A_KEYWORD = 'Already a keyword in this ad group, with this match type.';

/** The keyword that the new one would duplicate. */
export function sameKeyword(
  change: Omit<AddKeyword, 'kind' | 'bid'>,
  objects: ObjectView,
): Keyword | undefined {
  const { campaignId, adGroupId } = change;
  const identity = keywordIdentity(change);
  return objects
    .list({ level: 'keyword', campaignId, adGroupId })
    .find((keyword) => keywordIdentity(keyword) === identity);
}

function obstacleTo(change: AddKeyword, objects: ObjectView): string | undefined {
  const campaign = objects.find(campaignRef(change.campaignId));
  if (objects.find(adGroupRef(change.campaignId, change.adGroupId))?.automated) {
    return 'An automated ad group takes no keywords.';
  }
  if (sameKeyword(change, objects)) return ALREADY_A_KEYWORD;
  const problem = change.bid && campaign && bidProblem('bid', change.bid, campaign);
  return problem ?? deletedParentObstacle(change, objects);
}

function blockedWarning(
  { campaignId, adGroupId, text }: AddKeyword,
  objects: ObjectView,
): string | undefined {
  const negative = blockerOf(objects.list({ level: 'negative', campaignId }), adGroupId, text);
  return negative && `Your negative keyword ‘${negative.text}’ blocks this search.`;
}

function bidText({ campaignId, adGroupId, bid }: AddKeyword, objects: ObjectView): string {
  if (bid) return moneyText(bid, 'setting');
  const defaultBid = objects.find(adGroupRef(campaignId, adGroupId))?.defaultBid;
  return defaultBid ? `${moneyText(defaultBid, 'setting')} (ad group default)` : 'Set by Apple';
}

export const addKeywordKind: ProposableKind<AddKeyword> = {
  subject: (change) => `keyword-in:${change.adGroupId}:${keywordIdentity(change)}`,
  lookup: ({ campaignId, adGroupId }) => ({ list: { level: 'keyword', campaignId, adGroupId } }),
  context: parentLookups,
  locate: sameKeyword,
  review: (change, { objects }) => ({
    change,
    obstacle: obstacleTo(change, objects),
    warning: blockedWarning(change, objects),
  }),

  describe(change, { objects }) {
    const subject = phrase('keyword', change.text, change.matchType);
    const bid = bidText(change, objects);
    return {
      title: 'Add keyword',
      subject: typeset(subject),
      sentence: `${subject} will be added. Bid ${bid}`,
      shifts: [],
      facts: [{ label: 'Bid', value: bid }, ...parentFacts(change, objects)],
      warnings: [],
      notes: ['It starts active, and can spend as soon as its ad group is serving.'],
    };
  },

  isBulk: () => true,
  send: async (changes, { writes }, call) => bulkReplies(await writes.createKeywords(call, changes)),

  verify({ bid }, keyword) {
    if (keyword?.level !== 'keyword') return { outcome: 'not-applied', reason: 'Apple did not add it.' };
    if (!bid || sameMoney(bid, keyword.bid)) return { outcome: 'applied' };
    return {
      outcome: 'unverifiable',
      reason: 'Apple added the keyword, but does not show the bid that was sent.',
    };
  },

  summarize: ({ text, matchType, bid }) => ({
    icon: 'add',
    title: `Add ‘${text}’`,
    detail: dotted('Keyword', MATCH_LABELS[matchType], bid && moneyText(bid, 'setting')),
    done: 'added',
  }),
};
