import fc from 'fast-check';

import { idleMetrics, withAverages } from '@/features/ads/domain/metrics.rules';

import { axisTicks, chartSummary, curvePaths, pointLabel } from './chart.rules';

const point = (at, amount, installs) => ({
  at,
  metrics: withAverages({ ...idleMetrics('EUR'), spend: { amount, currency: 'EUR' }, installs }),
});
const days = [point('2027-03-08', '57.34', 2), point('2027-03-09', '3', 0), point('2027-03-10', '12.4', 4)];

test('the axis starts at zero and covers any value with two to five distinct rules', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.integer({ min: -4, max: 5 }), (digits, power) => {
      const highest = Number(`${digits}e${power}`);
      const ticks = axisTicks(highest, Number.isInteger(highest));
      expect(ticks[0]).toEqual({ value: 0, label: '0' });
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(highest);
      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(new Set(ticks.map((tick) => tick.label)).size).toBe(ticks.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a count gets no fractional rule', () => {
  expect(axisTicks(2, true).map((tick) => tick.label)).toEqual(['0', '1', '2']);
});

test('the curve breaks at a gap and does not dip to zero', () => {
  const { stroke } = curvePaths(
    [10, 20, null, 30, 40].map((y, x) => ({ x, y })),
    100,
  );
  expect(stroke).toBe('M0,10L1,20M3,30L4,40');
});

test('the summary gives the span and the exact extremes', () => {
  expect(chartSummary(days, 'spend', '2027-03-10')).toBe(
    'Daily spend chart, 3 days, Mon, Mar 8 to Today. Highest 57.34 EUR, Mon, Mar 8. Lowest 3.00 EUR, Tue, Mar 9.',
  );
});

test('a day with no average is not the lowest', () => {
  expect(chartSummary(days, 'avgCpa', '2027-03-10')).toContain('Lowest 3.10 EUR, Today.');
  expect(chartSummary([point('2027-03-10 09', '1', 0)], 'avgCpa', '2027-03-10')).toBe(
    'Hourly avg CPA chart, 1 hour, 09:00 to 09:00. No values.',
  );
});

test("last night's newest point is not called Today", () => {
  expect(pointLabel('2027-03-10', '2027-03-11')).toBe('Wed, Mar 10');
});
