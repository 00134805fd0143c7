import { withAverages } from '@/features/ads/domain/metrics.rules';

import { filterLines, keepOrder, sortLines } from './arrange.rules';

function line(name, { spend = '0', currency = 'EUR', installs = 0, status = 'ENABLED' } = {}) {
  const metrics = withAverages({
    spend: { amount: spend, currency },
    impressions: 0,
    taps: 0,
    installs,
    tapInstalls: 0,
  });
  return { kind: 'object', key: name, name, metrics, object: { status } };
}

const names = (lines) => lines.map(({ name }) => name);

test('amounts sort as numbers, within each currency', () => {
  const lines = [
    line('9 EUR', { spend: '9' }),
    line('50 JPY', { spend: '50', currency: 'JPY' }),
    line('100 EUR', { spend: '100' }),
    line('900 JPY', { spend: '900', currency: 'JPY' }),
  ];
  expect(names(sortLines(lines, 'spend', true))).toEqual(['100 EUR', '9 EUR', '900 JPY', '50 JPY']);
});

test('in either direction, a dash, unknown figures and deleted objects come last', () => {
  const lines = [
    { ...line('deleted', { spend: '5', installs: 1 }), kind: 'deleted' },
    { ...line('unknown'), metrics: null },
    line('dash', { spend: '7' }),
    line('cheap', { spend: '1', installs: 1 }),
    line('dear', { spend: '9', installs: 1 }),
  ];
  expect(names(sortLines(lines, 'avgCpa', true))).toEqual(['dear', 'cheap', 'dash', 'unknown', 'deleted']);
  expect(names(sortLines(lines, 'avgCpa', false))).toEqual(['cheap', 'dear', 'dash', 'unknown', 'deleted']);
});

test('names sort without regard to case or accents', () => {
  expect(
    names(
      sortLines(
        ['Zebra', 'école', 'apple'].map((name) => line(name)),
        'name',
        false,
      ),
    ),
  ).toEqual(['apple', 'école', 'Zebra']);
});

test.each([
  ['CAFE', 'Café crème'],
  ['  crème ', 'cafe creme'],
  ['strasse', 'Straße'],
  ['istanbul', 'İSTANBUL'],
  ['lodz', 'Łódź'],
  ['kid’s', "kid's budget"],
  ['полив', 'Полив растений'],
  ['植物', '観葉植物'],
  ['c++ (', 'learn C++ (free)'],
])('searching for %p finds %p', (search, name) => {
  expect(names(filterLines([line(name), line('other')], search, 'ALL'))).toEqual([name]);
});

test('a status filter leaves out rows that have no status', () => {
  const lines = [
    line('on'),
    line('off', { status: 'PAUSED' }),
    { kind: 'searchMatch', name: 'Search Match' },
  ];
  expect(names(filterLines(lines, '', 'PAUSED'))).toEqual(['off']);
});

test('a held order takes new figures, drops what is gone and puts new rows last', () => {
  const fresh = [line('new', { spend: '9' }), line('b', { spend: '5' }), line('a')];
  expect(keepOrder(fresh, [line('a'), line('gone'), line('b')])).toEqual([fresh[2], fresh[1], fresh[0]]);
});
