import { idleMetrics } from '@/features/ads/domain/metrics.rules';

import { cardFor, ENTRY_LIMIT, entryFor, evictions } from './cache.rules';
import { keywordReportPart, partKey } from './parts.rules';
import { surplusReports } from './reports.rules';

describe('an entry', () => {
  const part = keywordReportPart(1, '7D');

  function stored(padding) {
    const rows = ['植'.repeat(1000), 'x'.repeat(padding)].map((name) => ({
      key: '1',
      name,
      metrics: idleMetrics('EUR'),
    }));
    const report = { rows, totalCount: 2, complete: true, total: null };
    const entry = entryFor({ reports: { [partKey(part)]: report } }, part, '7D');
    return { ...entry.report, bytes: cardFor(1, part, entry).bytes };
  }
  const room = ENTRY_LIMIT - stored(0).bytes;

  test('of 500 KB is stored whole', () => {
    expect(stored(room)).toMatchObject({ bytes: 500_000, complete: true, rows: [{}, {}] });
  });

  test('of one byte more keeps its top rows and its true count, and says that it was cut', () => {
    expect(stored(room + 1)).toMatchObject({ complete: false, cut: true, totalCount: 2, rows: [{}] });
  });
});

describe('the cache', () => {
  const cardsOver = (excess) => [
    { id: 'old campaigns', bytes: 100, vital: true },
    { id: 'old', bytes: 100, vital: false },
    { id: 'new', bytes: 100, vital: false },
    { id: 'new campaigns', bytes: 4_000_000 - 300 + excess, vital: true },
  ];

  test.each([
    [0, []],
    [1, ['old']],
    [201, ['old', 'new', 'old campaigns']],
  ])('at %i bytes over 4 MB evicts %j', (excess, ids) => {
    expect(evictions(cardsOver(excess))).toEqual(ids);
  });
});

test('memory lets go of the oldest long reports past 100,000 rows, and of no short one', () => {
  const report = (rows, fetchedAt) => ({ rows: Array(rows), totalCount: rows, fetchedAt });
  const long = Array.from({ length: 9 }, (_, age) => [`long ${age}`, report(10_000, 100 - age)]);
  const held = { ...Object.fromEntries(long), short: report(120, 0) };

  expect(surplusReports(held, report(10_000, 200))).toEqual([]);
  expect(surplusReports(held, report(10_001, 200))).toEqual(['long 8']);
});
