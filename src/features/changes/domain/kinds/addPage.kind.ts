import * as v from 'valibot';

import type { ReadCall } from '@/core/api/call.types';
import { failureOf } from '@/core/api/failure';
import { adGroupRef } from '@/features/ads/domain/object.rules';

import type { ChangeKind } from '../kind.types';
import { PlannedPageSchema } from '../plan.types';

export const AddPageSchema = v.object({
  kind: v.literal('addPage'),
  campaignId: v.number(),
  adGroupId: v.number(),
  adamId: v.number(),
  page: PlannedPageSchema,
});

/** Makes an ad group show a custom product page. */
export type AddPage = v.InferOutput<typeof AddPageSchema>;

export const addPageKind: ChangeKind<AddPage> = {
  subject: ({ adGroupId }) => `page-in:${adGroupId}`,
  lookup: ({ campaignId, adGroupId }) => ({ object: adGroupRef(campaignId, adGroupId) }),
  locate: () => undefined,

  // It looks before each write, so sending it again after a lost reply doubles nothing.
  async send([{ adGroupId, adamId, page }], ads, call) {
    const read: ReadCall = { orgId: call.orgId, lane: 'check' };
    const seen = await Promise.all([ads.listCreatives(read), ads.listAds(read, adGroupId)]).catch(failureOf);
    // Nothing has been written yet, so there is no lost write to wait for.
    if (!Array.isArray(seen)) return [{ failure: { kind: seen.kind, message: seen.message } }];

    const [creatives, existing] = seen;
    const creative =
      creatives.find(({ productPageId }) => productPageId === page.id) ??
      (await ads.writes.createCreative(call, adamId, page));
    if (!existing.some((ad) => ad.creativeId === creative.id)) {
      await ads.writes.createAd(call, { adGroupId, creativeId: creative.id, name: page.name });
    }
    return [{}];
  },

  verify: () => ({
    outcome: 'unverifiable',
    reason: 'Apple did not answer. Finish the campaign to make sure.',
  }),
  summarize: ({ page }) => ({
    icon: 'add',
    title: `Use ${page.name}`,
    detail: 'Custom product page',
    done: 'added',
  }),
};
