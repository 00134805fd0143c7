import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { lazyByKey } from './lazy';

const STYLES = {
  weekday: { weekday: 'short' },
  short: { month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Wall-clock text is formatted as UTC, so that a cached formatter stays right when the phone changes zone.
const formatterFor = lazyByKey(
  (style: Style) => new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' }),
);

/** A calendar day (YYYY-MM-DD) in the device's locale. */
export function formatDay(day: string, style: Exclude<Style, 'time'> = 'short'): string {
  return formatterFor(style).format(parseISO(`${day}T12:00Z`));
}

/** The phone's own calendar day at an instant. */
export function phoneDay(instant: number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The time of day on the phone's clock. */
export function formatTime(instant: number): string {
  return formatterFor('time').format(parseISO(lightFormat(instant, "yyyy-MM-dd'T'HH:mm'Z'")));
}

/** The time of day, with its date when that is not today. */
export function formatMoment(instant: number, now: number): string {
  const time = formatTime(instant);
  return isSameDay(instant, now) ? time : `${formatDay(phoneDay(instant))}, ${time}`;
}
