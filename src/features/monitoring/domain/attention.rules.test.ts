import { withAverages } from '@/features/ads/domain/metrics.rules';

import { isSuspect, wasteEvidence } from './attention.rules';

const eur = (amount) => (amount ? { amount, currency: 'EUR' } : null);

function judge({ spend, taps = 99, installs = 0, tapInstalls = installs }, { target, goal, usual } = {}) {
  const week = withAverages({ spend: eur(spend), impressions: 999, taps, installs, tapInstalls });
  const evidence = wasteEvidence(week, { targetCpa: eur(target), cpaGoal: eur(goal), usualCpa: eur(usual) });
  // Only suspects are read from Apple, so a rule must never flag anything else.
  if (evidence) expect(isSuspect(week)).toBe(true);
  return evidence;
}

test.each([
  ['15 taps and 3 times the reference', { spend: '6.00', taps: 15 }, { usual: '2' }, true],
  ['14 taps', { spend: '60.00', taps: 14 }, { usual: '2' }, false],
  ['just under 3 times the reference', { spend: '5.9999' }, { usual: '2' }, false],
  ['one view-through install', { spend: '60.00', installs: 1, tapInstalls: 0 }, { usual: '2' }, false],
  ['a CPA goal, which outranks the average', { spend: '8.00' }, { goal: '3', usual: '2' }, false],
  ['a target CPA, which outranks the goal', { spend: '8.00' }, { target: '2', goal: '3' }, true],
  ['30 taps and no reference', { spend: '0.30', taps: 30 }, {}, true],
  ['29 taps and no reference', { spend: '900', taps: 29 }, {}, false],
  [
    '20 installs at just over 1.5 times the target',
    { spend: '60.0001', installs: 20 },
    { target: '2' },
    true,
  ],
  ['20 installs at 1.5 times the target', { spend: '60', installs: 20 }, { target: '2' }, false],
  ['19 tap-through installs', { spend: '900', installs: 25, tapInstalls: 19 }, { target: '2' }, false],
  ['dear installs and only an average to go by', { spend: '900', installs: 20 }, { usual: '2' }, false],
])('with %s', (_case, week, yardsticks, isFlagged) => {
  expect(judge(week, yardsticks) !== null).toBe(isFlagged);
});

test('the evidence gives the figures', () => {
  expect(judge({ spend: '38.2', taps: 41 })).toBe('38.20 EUR, 41 taps, no installs in 7d');
  expect(judge({ spend: '100', installs: 30, tapInstalls: 20 }, { goal: '3' })).toBe(
    '20 tap-through installs at 5.00 EUR each in 7d, against a CPA goal of 3.00 EUR',
  );
});
