import { relayTo } from '../../dev/hermes/relay';
import { runOnHermesOnline } from '../../dev/hermes/runOnHermes';
import { ACCOUNTS, startStandIn } from '../../dev/stand-in/standIn';
import { AFTERNOON } from '../jest/shiftedDate';

let standIn, account, ids, result;

beforeAll(async () => {
  standIn = await startStandIn();
  standIn.setClock(AFTERNOON);
  account = standIn.account(ACCOUNTS.typical);
  // With no Intl the app counts days in UTC.
  account.profile.timezone = 'UTC';
  const { id: keywordId, adGroupId, campaignId } = account.keywords.find({ text: 'budget planner' });
  ids = { campaignId, adGroupId, keywordId };

  const scopes = [
    { of: 'account' },
    { of: 'campaign', campaignId },
    { of: 'adGroup', campaignId, adGroupId },
  ];
  const input = {
    origin: standIn.url,
    orgId: account.id,
    login: standIn.sampleLogin,
    scopes,
    now: AFTERNOON,
  };
  result = await runOnHermesOnline(require.resolve('./programs/mainJob'), input, relayTo(standIn.url));
});

afterAll(() => standIn.close());

test('signs in once, with a JWT that the stand-in accepts', () => {
  expect([standIn.jwts.length, standIn.tokens.length]).toEqual([1, 1]);
  expect(standIn.requests.filter(({ status }) => status !== 200)).toEqual([]);
});

test("reads the top spender's exact 7-day spend at each level", () => {
  const spent = Object.entries(ids).map(([level, id]) => account.totals({ days: 7, [level]: id }).spend);
  expect(result.topRows.map(({ name, spend }) => [name, Number(spend.amount), spend.currency])).toEqual([
    ['Pennywell US Generic', Number(spent[0]), 'USD'],
    ['Budgeting Core', Number(spent[1]), 'USD'],
    ['budget planner', Number(spent[2]), 'USD'],
  ]);
});

test('pauses a campaign, an ad group and a keyword, with one write each', () => {
  expect(account.campaigns.get(ids.campaignId).status).toBe('PAUSED');
  expect(account.adGroups.get(ids.adGroupId).status).toBe('PAUSED');
  expect(account.keywords.get(ids.keywordId).status).toBe('PAUSED');
  expect(standIn.requests.filter(({ isWrite }) => isWrite)).toHaveLength(3);
});

test('launches again from storage alone, to the same rows and activity', () => {
  expect(result.rowsAtNextLaunch).toHaveLength(12);
  expect(result.rowsAtNextLaunch[0]).toEqual({ ...result.topRows[0], status: 'PAUSED' });
  expect(result.rowsAtNextLaunch).toEqual(result.rowsBeforeQuitting);
  expect(result.outcomesAtNextLaunch).toEqual(['applied', 'applied', 'applied']);
});
