import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const PERIODS = ['TODAY', '7D', '30D'] as const;

export const PeriodSchema = v.picklist(PERIODS);
export const DaySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((day) => isValid(parseISO(day))),
);
export const DateRangeSchema = v.object({ start: DaySchema, end: DaySchema });

export type Period = v.InferOutput<typeof PeriodSchema>;

/** Calendar days in the ad account's zone, as YYYY-MM-DD, both included. */
export type DateRange = v.InferOutput<typeof DateRangeSchema>;
