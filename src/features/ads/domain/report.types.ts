import * as v from 'valibot';

import { MoneySchema } from './money.types';
import { MatchTypeSchema } from './object.types';
import type { DateRange } from './period.types';

export const METRIC_NAMES = ['spend', 'impressions', 'taps', 'installs', 'avgCpt', 'avgCpa'] as const;

const MetricsSchema = v.object({
  spend: MoneySchema,
  impressions: v.number(),
  taps: v.number(),
  /** Apple's total installs: tap-through and view-through. `avgCpa` is of the same pair. */
  installs: v.number(),
  avgCpt: v.nullable(MoneySchema),
  avgCpa: v.nullable(MoneySchema),
  /** What a target CPA is measured against. */
  tapInstalls: v.number(),
});

export const ReportRowSchema = v.object({
  /** Unique in its report: the object's id, or a search term's ad group, keyword, source and text. */
  key: v.string(),
  /** The name or text. Null gathers the low-volume search terms that Apple withholds. */
  name: v.nullable(v.string()),
  deleted: v.optional(v.literal(true)),
  /** On keyword and search term rows. */
  adGroupId: v.optional(v.number()),
  /** On a search term that a keyword matched. A term without it came from Search Match. */
  keyword: v.optional(v.object({ id: v.number(), text: v.string(), matchType: MatchTypeSchema })),
  metrics: MetricsSchema,
  /** With a granularity: the days (YYYY-MM-DD) or hours (YYYY-MM-DD HH) that had activity. */
  series: v.optional(v.array(v.object({ at: v.string(), metrics: MetricsSchema }))),
});

export type MetricName = (typeof METRIC_NAMES)[number];
export type Metrics = v.InferOutput<typeof MetricsSchema>;
export type ReportRow = v.InferOutput<typeof ReportRowSchema>;

/** Apple reports on the whole account's campaigns, and on one campaign at a time below that. */
export type ReportScope =
  { level: 'campaign' } | { level: 'adGroup' | 'keyword' | 'searchTerm'; campaignId: number };

export interface ReportRequest {
  scope: ReportScope;
  range: DateRange;
  /** Without it, rows hold totals only. */
  granularity?: 'DAILY' | 'HOURLY';
  /** The currency of a row in which Apple names none. */
  currency: string;
  /** Asks for these rows alone, in one request. Without it every page is read. */
  window?: { offset: number; size: number };
}
