import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { PERIODS, type DateRange, type Period } from './period.types';

export const PERIOD_LABELS: Record<Period, string> = { TODAY: 'Today', '7D': '7d', '30D': '30d' };

export const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

const PERIOD_DAYS: Record<Period, number> = { TODAY: 1, '7D': 7, '30D': 30 };

export function shiftDay(day: string, days: number): string {
  return lightFormat(addDays(parseISO(day), days), 'yyyy-MM-dd');
}

/** `today` is the date in the ad account's zone, whatever the phone's. */
export function periodRange(period: Period, today: string): DateRange {
  return { start: shiftDay(today, 1 - PERIOD_DAYS[period]), end: today };
}

/** Counts both ends. It is zero or less when the range ends before it starts. */
export function countDays({ start, end }: DateRange): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}

export function daysOf(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.start, index));
}
