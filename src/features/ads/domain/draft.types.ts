import * as v from 'valibot';

import { MoneySchema } from './money.types';
import type { AdGroup, Keyword, Negative } from './object.types';

export const CampaignDraftSchema = v.object({
  name: v.string(),
  adamId: v.number(),
  countries: v.array(v.string()),
  dailyBudget: MoneySchema,
  bidding: v.variant('bidStrategy', [
    v.object({ bidStrategy: v.literal('MANUAL') }),
    v.object({ bidStrategy: v.literal('MAX_CONVERSIONS'), targetCpa: MoneySchema }),
  ]),
  /** Null starts it at once. */
  startTime: v.nullable(v.number()),
  endTime: v.nullable(v.number()),
  /** The user's answer to France's legal question. Null when France is not among the countries. */
  frenchBusiness: v.nullable(v.boolean()),
  invoice: v.nullable(
    v.object({
      buyerName: v.string(),
      buyerEmail: v.string(),
      billingEmail: v.string(),
      clientName: v.nullable(v.string()),
      orderNumber: v.nullable(v.string()),
    }),
  ),
});

/** A search results campaign to create. It is always created paused. */
export type CampaignDraft = v.InferOutput<typeof CampaignDraftSchema>;

/** Children are created enabled, so that the campaign's status is the one switch. */
export type AdGroupDraft = Pick<
  AdGroup,
  'campaignId' | 'name' | 'defaultBid' | 'searchMatch' | 'automated' | 'startTime'
>;
export type KeywordDraft = Pick<Keyword, 'adGroupId' | 'text' | 'matchType' | 'bid'>;
export type NegativeDraft = Pick<Negative, 'campaignId' | 'adGroupId' | 'text' | 'matchType'>;
