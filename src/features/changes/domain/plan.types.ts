import * as v from 'valibot';

import { CampaignDraftSchema } from '@/features/ads/domain/draft.types';
import { MoneySchema } from '@/features/ads/domain/money.types';
import { MatchTypeSchema } from '@/features/ads/domain/object.types';

export const PlannedAdGroupSchema = v.object({
  name: v.string(),
  /** Null under Maximize Conversions, as is each keyword's bid. */
  defaultBid: v.nullable(MoneySchema),
  searchMatch: v.boolean(),
  startTime: v.nullable(v.number()),
});

export const PlannedPageSchema = v.object({ id: v.string(), name: v.string() });

export const CampaignPlanSchema = v.object({
  campaign: CampaignDraftSchema,
  /** For the confirm sheet, which has only ids and codes otherwise. */
  appName: v.string(),
  countryNames: v.array(v.string()),
  adGroup: PlannedAdGroupSchema,
  keywords: v.array(v.object({ text: v.string(), matchType: MatchTypeSchema, bid: v.nullable(MoneySchema) })),
  /** Null for the default product page. */
  page: v.nullable(PlannedPageSchema),
  startNow: v.boolean(),
});

/** Everything that the wizard asked, checked and ready to send. */
export type CampaignPlan = v.InferOutput<typeof CampaignPlanSchema>;
