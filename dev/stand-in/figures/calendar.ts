import { DAY_MS, dateTime } from '../clock';

export interface Day {
  /** Days since 1970-01-01. */
  number: number;
  /** How many of its hours have begun: 24 for a past day, 0 for a future one. */
  hours: number;
}

// Taken now, because a test of the app may swap the global for one that refuses time zones.
const { DateTimeFormat } = Intl;
const formats = new Map<string, Intl.DateTimeFormat>();

export function dateOf(dayNumber: number): string {
  return dateTime(dayNumber * DAY_MS).slice(0, 10);
}

export function dayNumberOf(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function localDay(utcDateTime: string, timeZone: string): Day {
  // Swedish dates are written as YYYY-MM-DD HH:mm.
  const format =
    formats.get(timeZone) ??
    new DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formats.set(timeZone, format);
  const local = format.format(Date.parse(`${utcDateTime}Z`));
  return { number: dayNumberOf(local.slice(0, 10)), hours: Number(local.slice(11, 13)) + 1 };
}

export function daysBetween(start: string, end: string, today: Day): Day[] {
  const first = dayNumberOf(start);
  return Array.from({ length: dayNumberOf(end) - first + 1 }, (_, index) => {
    const number = first + index;
    return number === today.number ? today : { number, hours: number < today.number ? 24 : 0 };
  });
}
