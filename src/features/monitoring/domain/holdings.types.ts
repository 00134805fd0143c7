import * as v from 'valibot';

import type { ListScope, ObjectView } from '@/features/ads/domain/object.types';
import { DateRangeSchema, type Period } from '@/features/ads/domain/period.types';
import { ReportRowSchema, type ReportScope } from '@/features/ads/domain/report.types';

export interface ListPart {
  kind: 'list';
  scope: ListScope;
}

/** A level's figures. Campaigns and ad groups come with their days, keywords and terms as totals. */
export interface ReportPart {
  kind: 'report';
  scope: ReportScope;
  period: Period;
}

/** The series that a report leaves out: a level's hours, or the days or hours of the row `rowKey`. */
export interface ChartPart {
  kind: 'chart';
  scope: ReportScope;
  period: Period;
  rowKey?: string;
}

/** The keywords and ad groups behind the rows of some campaigns' keyword reports. */
export interface OwnersPart {
  kind: 'owners';
  campaignIds: readonly number[];
  period: Period;
  /** Narrows it to the rows that might need attention. */
  suspectsOnly: boolean;
}

export type FiguresPart = ReportPart | ChartPart;

/** One read from Apple. A screen is made of a few, and shares them with other screens. */
export type Part = ListPart | FiguresPart | OwnersPart;

export const StampSchema = v.object({
  /** When the read began. */
  fetchedAt: v.number(),
  /** Only in a complete read does a missing row mean anything. */
  complete: v.boolean(),
  /** Incomplete by our own choice: only its start was asked for, or stored. */
  cut: v.optional(v.boolean()),
});

export const ReportSchema = v.object({
  ...StampSchema.entries,
  range: DateRangeSchema,
  /** In Apple's order, biggest spender first. */
  rows: v.array(ReportRowSchema),
  totalCount: v.number(),
  /** The sum of a complete campaign report in one currency. It stays true when rows are cut. */
  total: v.nullable(ReportRowSchema),
});

export type Stamp = v.InferOutput<typeof StampSchema>;
export type Report = v.InferOutput<typeof ReportSchema>;

/** Everything that the app holds of one organization. */
export interface Holdings {
  /** The date in the organization's zone. */
  today: string;
  objects: ObjectView;
  /** By `listKey`. */
  lists: Readonly<Record<string, Stamp>>;
  /** By `partKey`, whatever their dates. */
  reports: Readonly<Record<string, Report>>;
}
