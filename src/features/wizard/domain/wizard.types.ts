import * as v from 'valibot';

import { MatchTypeSchema } from '@/features/ads/domain/object.types';
import { PlannedPageSchema } from '@/features/changes/domain/plan.types';

export const STEPS = ['app', 'countries', 'budget', 'adGroup', 'keywords', 'creative', 'review'] as const;

const KeywordRowSchema = v.object({
  id: v.number(),
  text: v.string(),
  matchType: MatchTypeSchema,
  bid: v.string(),
});

export const DraftSchema = v.object({
  step: v.picklist(STEPS),
  app: v.nullable(v.object({ adamId: v.number(), name: v.string() })),
  countries: v.array(v.string()),
  frenchBusiness: v.nullable(v.boolean()),
  dailyBudget: v.string(),
  totalBudget: v.string(),
  bidStrategy: v.picklist(['MANUAL', 'MAX_CONVERSIONS']),
  targetCpa: v.string(),
  buyerName: v.string(),
  buyerEmail: v.string(),
  billingEmail: v.string(),
  clientName: v.string(),
  orderNumber: v.string(),
  adGroupName: v.string(),
  defaultBid: v.string(),
  /** Null means today, whichever day the campaign is created. */
  startDay: v.nullable(v.string()),
  keywords: v.array(KeywordRowSchema),
  /** A list that has not been turned into rows yet. */
  pastedList: v.string(),
  searchMatch: v.boolean(),
  /** Null for the default product page. */
  page: v.nullable(PlannedPageSchema),
  /** Null while the suggested name stands. */
  name: v.nullable(v.string()),
  startNow: v.boolean(),
  /** The name under which it was last sent to Apple, by which its campaign is known. */
  sentAs: v.nullable(v.string()),
});

export type WizardStep = (typeof STEPS)[number];
export type KeywordRow = v.InferOutput<typeof KeywordRowSchema>;

/** The wizard's answers, exactly as typed. */
export type Draft = v.InferOutput<typeof DraftSchema>;

export type Problems = Partial<Record<keyof Draft, string>>;

/** What some answers mean. There is a value only when there are no problems. */
export interface Checked<Value> {
  value?: Value;
  problems: Problems;
}
