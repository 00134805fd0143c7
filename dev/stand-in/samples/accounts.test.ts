import { assert, asyncProperty, integer } from 'fast-check';
import { ACCOUNTS, startStandIn } from '../standIn';

async function sample(id, options = {}, instant = Date.now()) {
  const standIn = await startStandIn(options);
  standIn.setClock(() => instant);
  await standIn.close();
  return standIn.account(id);
}

const sizeOf = (account) =>
  [account.campaigns, account.adGroups, account.keywords].map((table) => table.list().length);

test('the samples have their stated sizes', async () => {
  expect(sizeOf(await sample(ACCOUNTS.typical))).toEqual([12, 24, 900]);
  expect(sizeOf(await sample(ACCOUNTS.typical, { scale: 10 }))).toEqual([120, 240, 9000]);
  expect(sizeOf(await sample(ACCOUNTS.large))).toEqual([120, 500, 20_000]);
});

test('the typical account has the same winner and waste for any seed, date and hour', async () => {
  const instants = integer({ min: Date.UTC(2027, 0), max: Date.UTC(2035, 0) });
  const holds = asyncProperty(integer(), instants, async (seed, instant) => {
    const account = await sample(ACCOUNTS.typical, { seed }, instant);
    const week = account.keywords
      .list()
      .map(({ id, text }) => ({ text, ...account.totals({ days: 7, keywordId: id }) }))
      .sort((a, b) => b.spend - a.spend);
    expect(week[0].text).toBe('budget planner');
    const waste = week.filter(({ taps, installs }) => taps >= 15 && installs === 0).map(({ text }) => text);
    expect(waste.sort()).toEqual(['free budget app', 'money manager', 'receipt scanner']);
    expect(account.totals({ days: 1 }).taps).toBeGreaterThan(0);
  });
  await assert(holds, { seed: 1, numRuns: 8, examples: [[1, Date.parse('2027-03-14T00:01:00-08:00')]] });
});
