import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fc from 'fast-check';

import { dayInZone, isKnownZone, startOfDayInZone } from '@/core/format/zones';

import { periodRange } from './period.rules';

const DAY = 86_400_000;
// Half and quarter hours, both ends of the map, and clocks that change at midnight or by 30 minutes.
const ZONES = [
  ...['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Asia/Tokyo', 'Asia/Kolkata', 'Asia/Kathmandu'],
  ...['America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
];
const CLOCK_CHANGES = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-09-05', '2027-10-31', '2027-11-07'];

const zones = fc.constantFrom(...ZONES);
const instants = fc.oneof(
  fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') }),
  fc
    .tuple(
      fc.constantFrom(...CLOCK_CHANGES),
      fc.constantFrom(0, 6, 29),
      fc.integer({ min: -DAY, max: 2 * DAY }),
    )
    .map(([day, later, offset]) => Date.parse(day) + later * DAY + offset),
);

// Swedish writes dates as ISO does, and days in UTC are all of one length.
const todayIn = (instant, timeZone) => new Date(instant).toLocaleDateString('sv-SE', { timeZone });
const daysBefore = (day, count) => new Date(Date.parse(day) - count * DAY).toISOString().slice(0, 10);

/** A process takes its zone when it starts, so each phone is a process. */
function datesOnPhone(phoneZone, cases) {
  const program = path.join(__dirname, '../../../../test/support/printPeriods.ts');
  const options = { input: JSON.stringify(cases), env: { ...process.env, TZ: phoneZone } };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', program], options).toString());
}

test.each(['America/Los_Angeles', 'Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])(
  'on a phone in %s, each period has the right dates for any account zone and instant',
  (phoneZone) => {
    const cases = fc.sample(fc.tuple(instants, zones), { seed: 1, numRuns: 400 });
    const expected = cases.map(([instant, zone]) =>
      [1, 7, 30].map((length) => {
        const today = todayIn(instant, zone);
        return Array.from({ length }, (_, index) => daysBefore(today, length - 1 - index));
      }),
    );
    expect(datesOnPhone(phoneZone, cases)).toEqual({ phoneZone, dates: expected });
  },
);

test('a day starts at the very instant at which the one before ends', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const today = todayIn(instant, zone);
      const start = startOfDayInZone(today, zone);
      expect([todayIn(start - 1, zone), todayIn(start, zone)]).toEqual([daysBefore(today, 1), today]);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('early on 7 January in UTC, an account in Los Angeles is still on the 6th', () => {
  const today = dayInZone(Date.parse('2027-01-07T03:00Z'), 'America/Los_Angeles');

  expect(['TODAY', '7D', '30D'].map((period) => periodRange(period, today))).toEqual(
    ['2027-01-06', '2026-12-31', '2026-12-08'].map((start) => ({ start, end: '2027-01-06' })),
  );
});

test('a zone that the phone does not know falls back to UTC, and can be told', () => {
  const instant = Date.parse('2027-01-06T19:00Z');

  expect([dayInZone(instant, 'Asia/Kolkata'), isKnownZone('Asia/Kolkata')]).toEqual(['2027-01-07', true]);
  expect([dayInZone(instant, 'Asia/Nowhere'), isKnownZone('Asia/Nowhere')]).toEqual(['2027-01-06', false]);
});
