import { parseISO } from 'date-fns/parseISO';

import { lazyByKey } from './lazy';

const QUARTER_HOUR = 15 * 60_000;
const QUARTERS_IN_A_DAY = 96;

// Reading digits out of `format` is the only way that Hermes supports on both phones.
const dayFormatterFor = lazyByKey((timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  } catch {
    return null;
  }
});

/** Dates in a zone that the phone does not know are worked out in UTC, and the screen must say so. */
export function isKnownZone(timeZone: string): boolean {
  return dayFormatterFor(timeZone) !== null;
}

// Building a formatter is slow, so the phone is asked again only when its offset from UTC has changed.
const zoneAtOffset = lazyByKey((_minutes: number) => new Intl.DateTimeFormat().resolvedOptions().timeZone);

export function phoneZone(): string {
  return zoneAtOffset(new Date().getTimezoneOffset());
}

/** The calendar day (YYYY-MM-DD) in a zone at an instant. */
export function dayInZone(instant: number, timeZone: string): string {
  const [month, day, year] = dayFormatterFor(timeZone)?.format(instant).match(/\d+/g) ?? [];
  return year ? `${year}-${month}-${day}` : new Date(instant).toISOString().slice(0, 10);
}

/** The first instant of a calendar day in a zone. Found by halving, since Hermes gives no offsets. */
export function startOfDayInZone(day: string, timeZone: string): number {
  const utcMidnight = parseISO(`${day}T00:00Z`).getTime();
  let before = -QUARTERS_IN_A_DAY;
  let within = QUARTERS_IN_A_DAY;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayInZone(utcMidnight + middle * QUARTER_HOUR, timeZone) < day) before = middle;
    else within = middle;
  }
  return utcMidnight + within * QUARTER_HOUR;
}

/** "Los Angeles", for America/Los_Angeles. */
export function zoneName(timeZone: string): string {
  return isKnownZone(timeZone) ? timeZone.replace(/^.*\//, '').replace(/_/g, ' ') : 'UTC';
}
