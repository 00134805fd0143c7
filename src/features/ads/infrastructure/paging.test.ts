import fc from 'fast-check';

import { euros, failing, startRig, times, until } from '../../../../test/support/adsRig';
import { readAllPages } from './paging';

describe('against the stand-in', () => {
  async function rigWithKeywords(count) {
    const rig = await startRig();
    const day = rig.account.date(1);
    times(count, (index) => {
      const figures = { [day]: { spend: index === count - 1 ? '40.00' : '0.01', impressions: 1, taps: 1 } };
      rig.account.addKeyword({ adGroupId: rig.adGroup.id, text: `word ${index}`, figures });
    });
    const scope = { level: 'keyword', campaignId: rig.campaign.id };
    return {
      ...rig,
      list: (options) => rig.ads.listObjects(rig.call, scope, options),
      report: () => rig.ads.report(rig.call, { scope, range: { start: day, end: day }, currency: 'EUR' }),
    };
  }

  test.each([
    ['list', 0, 1],
    ['list', 1000, 1],
    ['list', 1001, 2],
    ['report', 5000, 1],
    ['report', 5001, 2],
  ])('a %s of %i rows takes %i requests', async (kind, count, requests) => {
    const rig = await rigWithKeywords(count);
    const { rows, ...rest } = await rig[kind]();
    expect([rows.length, rest]).toEqual([count, { totalCount: count, complete: true }]);
    expect(rig.standIn.requests).toHaveLength(requests);
  });

  test('the last of 2,500 keywords is there with its spend', async () => {
    const { list, report } = await rigWithKeywords(2500);
    const [keywords, figures] = await Promise.all([list(), report()]);
    expect([keywords.rows.length, figures.rows.length]).toEqual([2500, 2500]);
    expect(figures.rows[0]).toMatchObject({
      key: String(keywords.rows[2499].id),
      metrics: { spend: euros('40') },
    });
  });

  test('the pages after the first load side by side', async () => {
    const { list, standIn } = await rigWithKeywords(5000);
    const held = standIn.inject({ skip: 1, times: 4, fault: { type: 'hold-reply' } });
    const listing = list();
    await until(() => standIn.requests.length === 5);
    held.release();
    expect((await listing).complete).toBe(true);
    expect(standIn.countRounds()).toBe(2);
  });

  test('the first page alone, or a repeated page, is incomplete', async () => {
    const { list, standIn } = await rigWithKeywords(1500);
    const first = await list({ firstPageOnly: true });
    expect(standIn.requests).toHaveLength(1);
    expect([first.rows.length, first.totalCount, first.complete]).toEqual([1000, 1500, false]);

    standIn.inject({ times: 9, fault: { type: 'repeat-page' } });
    expect(await list()).toEqual(first);
  });

  test('a page that fails fails the list', async () => {
    const { list, standIn } = await rigWithKeywords(1001);
    standIn.inject({ skip: 1, fault: { type: 'html' } });
    expect((await failing(list())).status).toBe(503);
  });

  test.each([[{}], [[]], [{ status: 'ok' }], [{ result: [{ nonsense: true }] }]])(
    '%j does not pass for an empty list',
    async (body) => {
      const { read, standIn } = await startRig();
      standIn.inject({ fault: { type: 'reply', body } });
      expect((await failing(read())).kind).toBe('platform-fault');
    },
  );
});

describe('against any server', () => {
  const pageOf = (ids, totalCount) => ({
    rows: new Map(ids.map((id) => [id, id])),
    received: ids.length,
    totalCount,
  });
  const run = (start, count) => times(Math.max(count, 0), (index) => start + index);

  test('every row comes once and in order, whatever the page sizes, with or without a count', async () => {
    const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
    const property = fc.asyncProperty(fc.nat(300), sizes, fc.boolean(), async (total, pageSizes, counted) => {
      let served = 0;
      const listing = await readAllPages(async (offset) => {
        const size = Math.min(pageSizes[served++ % pageSizes.length], total - offset);
        return pageOf(run(offset, size), counted ? total : null);
      });
      expect(listing).toEqual({ rows: run(0, total), totalCount: total, complete: true });
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test.each([
    [100_000, true],
    [100_001, false],
    [1e12, false],
  ])('a list of %i stops at 100,000 rows (complete: %s)', async (total, expected) => {
    const readPage = jest.fn(async (offset) => pageOf(run(offset, 5000), total));
    const { rows, totalCount, complete } = await readAllPages(readPage);
    expect([rows.length, totalCount, complete]).toEqual([100_000, total, expected]);
    expect(readPage).toHaveBeenCalledTimes(20);
  });

  test.each([90_000, null])('a page repeated for ever is soon given up (count: %s)', async (total) => {
    const readPage = jest.fn(async () => pageOf(run(0, 20), total));
    expect(await readAllPages(readPage)).toMatchObject({ rows: run(0, 20), complete: false });
    expect(readPage.mock.calls.length).toBeLessThanOrEqual(6);
  });

  test('a row that is skipped because another was deleted between pages makes the list incomplete', async () => {
    const listing = await readAllPages(async (offset) =>
      offset === 0 ? pageOf([1, 2], 4) : pageOf([2, 3, 4].slice(offset), 3),
    );
    expect(listing).toEqual({ rows: [1, 2, 4], totalCount: 4, complete: false });
  });
});
