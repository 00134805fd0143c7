import { countryAliases, countryName } from '@/features/ads/domain/countries.rules';

import { ANSWERS, keywordRows } from '../../../../test/support/wizardSteps';
import { checkDraft } from './check.rules';
import { BLANK_DRAFT, problemSummary } from './draft.rules';
import { findByName } from './search.rules';

const org = { currency: 'EUR', timeZone: 'Europe/Berlin', invoiced: false };
const holding = (...names) => ({ list: () => names.map((name) => ({ name })) });
const row = (text, rest = {}) => ({ ...keywordRows(1)[0], text, ...rest });

function check(answers, setting = {}) {
  return checkDraft(
    { ...BLANK_DRAFT, ...ANSWERS, ...answers },
    { org, today: '2027-01-07', objects: holding(), ...setting },
  );
}

test.each([
  ['app', { app: ANSWERS.app }, { app: null }],
  ['countries', { countries: ['DE'] }, { countries: [] }],
  ['countries', { countries: ['FR'], frenchBusiness: false }, { countries: ['FR'] }],
  ['budget', { dailyBudget: '0,01', defaultBid: '0.01' }, { dailyBudget: '0' }],
  ['budget', { totalBudget: '20' }, { totalBudget: '19.99' }],
  ['budget', { bidStrategy: 'MAX_CONVERSIONS' }, { bidStrategy: 'MAX_CONVERSIONS', targetCpa: '25.00' }],
  ['budget', { targetCpa: '' }, { bidStrategy: 'MAX_CONVERSIONS', targetCpa: '' }],
  ['adGroup', { adGroupName: 'n'.repeat(200) }, { adGroupName: 'n'.repeat(201) }],
  ['adGroup', { defaultBid: '20' }, { defaultBid: '20.01' }],
  ['adGroup', { startDay: '2027-01-07' }, { startDay: '2027-01-06' }],
  ['adGroup', { startDay: null }, { startDay: '' }],
  ['keywords', { keywords: [row('植'.repeat(80))] }, { keywords: [row('植'.repeat(81))] }],
  ['keywords', { keywords: [row('a', { bid: '20' })] }, { keywords: [row('a', { bid: '20.01' })] }],
  ['keywords', { keywords: [row(' ')], searchMatch: true }, { keywords: [row(' ')] }],
  ['keywords', { keywords: [row('10,000 steps')] }, { keywords: [row('walk, run')] }],
  ['review', { name: 'US / Brand' }, { name: 'US | Brand' }],
  ['review', { name: 'n'.repeat(200) }, { name: 'n'.repeat(201) }],
])('limit %#, in the %s step, accepts what is just within it and no more', (step, within, beyond) => {
  expect([check(within).faultyStep, check(beyond).faultyStep]).toEqual([undefined, step]);
});

test('empty rows are dropped, and a duplicate names the row that it repeats', () => {
  const keywords = [row(''), row("kid's  money"), row("kid's money", { matchType: 'BROAD' })];
  expect(check({ keywords }).plan.keywords.map(({ text }) => text)).toEqual(["kid's money", "kid's money"]);

  const { rows, problems } = check({ keywords: [...keywords, row(' Kid’s Money')] });
  expect(rows[2].text.problem).toBe('‘Kid’s Money’ (Exact) is already keyword 2.');
  expect(problems.keywords).toEqual({ keywords: 'Check keyword 4.' });
});

test('answers that no longer apply are not sent', () => {
  const { plan } = check({
    bidStrategy: 'MAX_CONVERSIONS',
    keywords: [row('a', { bid: '99' })],
    searchMatch: true,
    frenchBusiness: true,
  });
  expect(plan).toMatchObject({
    campaign: { frenchBusiness: null },
    adGroup: { defaultBid: null, searchMatch: false },
    keywords: [{ bid: null }],
  });
});

test('a country or a page that Apple does not offer is named', () => {
  const { problems } = check({ page: { id: 'gone', name: 'Couples' } }, { countries: ['DE'], pages: [] });
  expect(problems.countries.countries).toBe('This app cannot be promoted in Austria.');
  expect(problems.creative.page).toMatch(/^Couples is no longer/);
});

test('an invoiced account needs three of its five details', () => {
  const { problems } = check({ buyerEmail: 'ana@example' }, { org: { ...org, invoiced: true } });
  expect(Object.keys(problems.budget)).toEqual(['buyerName', 'buyerEmail', 'billingEmail']);
  expect(problemSummary(problems.budget)).toBe(
    'Check the buyer name, the buyer email and the billing email.',
  );
});

test('the suggested name is free, and has no vertical bar', () => {
  const answers = { app: { adamId: 1, name: 'Pennywell | Budget' }, countries: ['DE', 'AT', 'CH', 'NL'] };
  const { plan } = check(answers, { objects: holding('pennywell budget 4 countries') });
  expect(plan.campaign.name).toBe('Pennywell Budget 4 countries 2');
});

test('names are found whatever their case, accents or script', () => {
  const all = [{ name: 'Полив растений' }, { name: 'Türkiye' }, { name: 'Pennywell' }];
  expect(['полив', ' turk'].map((search) => findByName(all, search))).toEqual([[all[0]], [all[1]]]);
});

test('the suggested name does not step aside for the campaign that the draft was sent as', () => {
  const sentAs = 'Pennywell DE AT';
  expect(check({ sentAs }, { objects: holding(sentAs) }).problems.review.name).toMatch(/already exists/);
});

test.each([
  ['US', 'US'],
  ['usa ', 'US'],
  ['UK', 'GB'],
])('a search for %j puts %s first', (search, first) => {
  const all = ['AU', 'UA', 'GB', 'US'].map((code) => ({
    code,
    name: countryName(code),
    aliases: countryAliases(code),
  }));
  expect(findByName(all, search)[0].code).toBe(first);
});
