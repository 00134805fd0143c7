import * as v from 'valibot';

import type { Failure } from '@/core/api/failure';
import { objectKey } from '@/features/ads/domain/object.rules';
import type { Negative, ObjectRef } from '@/features/ads/domain/object.types';

import type { ProposableKind } from '../kind.types';
import { describeNegative, negativeDetail, negativeEntries } from '../negative.rules';

export const RemoveNegativeSchema = v.object({
  kind: v.literal('removeNegative'),
  id: v.number(),
  ...negativeEntries,
});

export type RemoveNegative = v.InferOutput<typeof RemoveNegativeSchema>;

const NOT_SEEN_GONE: Failure = {
  kind: 'platform-fault',
  message: 'Apple accepted the removal, but has not shown it yet.',
  unanswered: true,
};

export function removeNegative({ id, campaignId, adGroupId, text, matchType }: Negative): RemoveNegative {
  return { kind: 'removeNegative', id, campaignId, adGroupId, text, matchType };
}

function refOf({ id, campaignId }: RemoveNegative): ObjectRef {
  return { level: 'negative', id, campaignId };
}

export const removeNegativeKind: ProposableKind<RemoveNegative> = {
  subject: (change) => objectKey(refOf(change)),
  lookup: (change) => ({ object: refOf(change) }),
  context: () => [],
  locate: (change, objects) => objects.find(refOf(change)),

  review: (change, { objects }) => ({
    change,
    obstacle: objects.find(refOf(change))?.deleted ? 'It has already been removed.' : undefined,
  }),

  describe: (change, { objects }) =>
    describeNegative(change, objects, {
      title: 'Remove negative keyword',
      done: 'removed',
      note: 'Your ads can show, and spend, for this search again.',
    }),

  // Apple's reply to a delete is empty, so only a read can verify it.
  async send([change], ads, call) {
    await ads.writes.deleteNegative(call, change.id);
    const left = await ads
      .findObjects({ orgId: call.orgId, lane: 'check' }, 'negative', [change.id])
      .catch(() => null);
    return [left?.length === 0 ? { gone: refOf(change) } : { failure: NOT_SEEN_GONE }];
  },

  verify: (_change, negative) =>
    negative && !negative.deleted
      ? { outcome: 'not-applied', reason: 'Apple still has it.' }
      : { outcome: 'applied' },

  summarize: (change) => ({
    icon: 'trash-outline',
    title: `Remove ‘${change.text}’`,
    detail: negativeDetail(change),
    done: 'removed',
  }),
};
