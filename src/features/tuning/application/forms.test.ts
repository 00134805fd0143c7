import { adGroupRef, campaignRef } from '@/features/ads/domain/object.rules';
import { selectUnsettled } from '@/features/changes/application/activity.selectors';
import { confirmProposal } from '@/features/changes/application/confirm.thunks';
import { selectReview } from '@/features/changes/application/proposal.selectors';
import { submitChange, submitEdit } from '@/features/changes/application/proposal.thunks';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { readList } from '@/features/monitoring/application/objects.thunks';

import { startApp } from '../../../../test/support/appHarness';
import { adGroupEdit, adGroupFields, adGroupForm } from '../domain/adGroupForm.rules';
import { campaignEdit, campaignForm, totalBudgetField } from '../domain/campaignForm.rules';
import { keywordAddition, keywordHomes } from '../domain/keywordForm.rules';
import { parseNegative } from '../domain/negatives.rules';
import { selectTermMarks } from './termMarks.selectors';

const NOW = Date.parse('2027-01-07T11:00Z');
const eur = (amount) => ({ amount, currency: 'EUR' });

/** One campaign and one ad group, in an account in Berlin, loaded as the screens would have them. */
async function open({ campaign: campaignFields = {}, adGroup: groupFields = {}, fill = (..._) => {} } = {}) {
  let account, campaignId, adGroupId;
  const app = await startApp({
    premium: true,
    now: NOW,
    prepare(standIn) {
      account = standIn.addAccount({});
      campaignId = account.addCampaign({ name: 'Spring', dailyBudget: '20', ...campaignFields }).id;
      adGroupId = account.addAdGroup({ campaignId, name: 'Main', defaultBid: '1.00', ...groupFields }).id;
      fill(account, { campaignId, adGroupId });
      return account;
    },
  });
  for (const level of ['campaign', 'adGroup', 'keyword', 'negative']) {
    await app.dispatch(readList({ orgId: app.orgId, lane: 'screen' }, { level, campaignId }));
  }
  const objects = () => selectObjects(app.getState(), app.orgId);
  const setting = { objects: objects(), now: NOW, timeZone: 'Europe/Berlin' };
  const campaign = objects().find(campaignRef(campaignId));
  const adGroup = objects().find(adGroupRef(campaignId, adGroupId));

  async function review(submission) {
    const answer = app.dispatch(submission);
    await app.until((state) => selectReview(state)?.world.checked);
    return { ...selectReview(app.getState()), answer };
  }

  return {
    app,
    account,
    campaign,
    adGroup,
    objects,
    review,
    writes: () => app.standIn.requests.filter(({ isWrite }) => isWrite).map(({ body }) => body),
    editCampaign: (typed) => campaignEdit({ ...campaignForm(campaign), ...typed }, campaign, setting),
    totalField: (typed) => totalBudgetField({ ...campaignForm(campaign), ...typed }, campaign, setting),
    editAdGroup: (typed) => adGroupEdit({ ...adGroupForm(adGroup), ...typed }, adGroup, campaign, objects()),
    addKeyword: (typed) =>
      keywordAddition({ matchType: 'EXACT', adGroupId, bid: '', ...typed }, campaign, objects()),
    addNegative: (typed) =>
      parseNegative({ campaignId, adGroupId: null, matchType: 'EXACT', ...typed }, objects()),
    async confirm(submission) {
      const { proposal, terms, answer } = await review(submission);
      await app.dispatch(confirmProposal(proposal.id, terms));
      return (await answer).items[0].outcome;
    },
  };
}

describe('the campaign form', () => {
  test('sends only what changed, as it was typed', async () => {
    const rig = await open({ campaign: { name: 'Two  spaces' } });
    const { patch } = rig.editCampaign({ dailyBudget: '80.60' });
    expect(await rig.confirm(submitEdit(rig.campaign, patch))).toBe('applied');
    expect(rig.writes()).toEqual([{ dailyBudget: { value: eur('80.60') } }]);
  });

  test('takes the same value, written another way, for no change', async () => {
    const { editCampaign } = await open();
    expect(editCampaign({ name: ' Spring ', dailyBudget: '20,0', totalBudget: ' ' })).toEqual({
      patch: {},
      problems: {},
    });
  });

  test('ends a 200-day-old campaign on the 25th day for a total of 500 at 20 a day', async () => {
    const rig = await open({ campaign: { startTime: '2026-06-21T11:00:00.000' } });
    expect(rig.totalField({ totalBudget: '500' }).hint).toMatch('Ends on Jan 31, 2027');
    await rig.confirm(submitEdit(rig.campaign, rig.editCampaign({ totalBudget: '500' }).patch));
    expect(rig.writes()).toEqual([{ endTime: '2027-01-31T22:59:59.000' }]);
  });

  test('keeps the end date under a new daily budget, unless a total is typed', async () => {
    const { editCampaign, totalField } = await open({ campaign: { endTime: '2027-01-31T12:00:00.000' } });
    expect(totalField({}).value).toBe('500.00');
    expect(totalField({ dailyBudget: '25' }).value).toBe('625.00');
    expect(editCampaign({ dailyBudget: '25' }).patch).toEqual({ dailyBudget: eur('25.00') });
    expect(editCampaign({ dailyBudget: '25', totalBudget: '500' }).patch.endTime).toBe(
      Date.parse('2027-01-26T22:59:59Z'),
    );
    expect(editCampaign({ totalBudget: '510' }).patch).toEqual({});
    expect(editCampaign({ totalBudget: '' }).patch).toEqual({ endTime: null });
    expect(editCampaign({ totalBudget: '19.99' }).problems.endTime).toMatch('at least one day');
  });

  test('does not restart an ended campaign whose total is left empty', async () => {
    const { editCampaign, totalField } = await open({ campaign: { endTime: '2027-01-02T12:00:00.000' } });
    expect(totalField({})).toEqual({ value: '', hint: 'The campaign ended on Jan 2, 2027.' });
    expect(editCampaign({ name: 'Winter', totalBudget: '' }).patch).toEqual({ name: 'Winter' });
  });

  test('refuses a vertical bar in the name', async () => {
    const { editCampaign } = await open();
    expect(editCampaign({ name: 'US | Brand' }).problems.name).toMatch('vertical bar');
  });

  test('refuses a budget below a default bid', async () => {
    const { editCampaign } = await open();
    expect(editCampaign({ dailyBudget: '1' }).problems).toEqual({});
    expect(editCampaign({ dailyBudget: '0.99' }).problems.dailyBudget).toMatch(
      'default bid of Main, 1.00 EUR',
    );
  });

  test('requires a target CPA, within the budget that is saved with it', async () => {
    const { editCampaign } = await open({ campaign: { targetCpa: '3.50' } });
    expect(editCampaign({ targetCpa: '' }).problems).toEqual({ targetCpa: 'Enter an amount.' });
    expect(editCampaign({ targetCpa: '25' }).problems.targetCpa).toMatch('daily budget, 20.00 EUR');
    expect(editCampaign({ targetCpa: '25', dailyBudget: '50' }).problems).toEqual({});
  });
});

describe('the ad group form', () => {
  test.each([
    ['manual search results', {}, ['name', 'status', 'defaultBid', 'searchMatch', 'cpaGoal']],
    ['the Search tab', { campaign: { placement: 'APPSTORE_SEARCH_TAB' } }, ['name', 'status', 'defaultBid']],
    ['Maximize Conversions', { campaign: { targetCpa: '3.50' } }, ['name', 'status', 'searchMatch']],
    ['an automated group', { campaign: { targetCpa: '3.50' }, adGroup: { automated: true } }, ['name']],
  ])('offers what Apple allows for %s', async (_name, fields, expected) => {
    const { adGroup, campaign } = await open(fields);
    expect(adGroupFields(adGroup, campaign)).toEqual(expected);
  });

  test('can empty the CPA goal, but not the default bid', async () => {
    const rig = await open({ adGroup: { cpaGoal: '3.00' } });
    expect(rig.editAdGroup({ defaultBid: '' }).problems).toEqual({ defaultBid: 'Enter an amount.' });
    await rig.confirm(submitEdit(rig.adGroup, rig.editAdGroup({ cpaGoal: '' }).patch));
    expect(rig.writes()).toEqual([{ cpaCap: null }]);
    expect(rig.account.adGroups.get(rig.adGroup.id).cpaGoal).toBeNull();
  });
});

test.each([
  ['campaign', 'editCampaign'],
  ['adGroup', 'editAdGroup'],
])('the %s’s name can have 200 characters, and not 201', async (level, edit) => {
  const rig = await open();
  const name = 'ü'.repeat(200);
  expect(rig[edit]({ name: `${name}!` }).problems.name).toBe(
    'A name can have at most 200 characters. This one has 201.',
  );
  expect(await rig.confirm(submitEdit(rig[level], rig[edit]({ name }).patch))).toBe('applied');
  expect(rig.writes()).toEqual([{ name }]);
});

describe('keywords and negatives', () => {
  test.each([
    '観葉植物',
    '植'.repeat(80),
    'ميزانية شهرية',
    'verträge größe',
    'kid’s budget',
    '“best” "app"',
    'plant 🌱',
  ])('%s reaches Apple intact', async (text) => {
    const rig = await open();
    await rig.confirm(submitChange(rig.addKeyword({ text }).change));
    await rig.confirm(submitChange(rig.addNegative({ text }).value));
    expect([...rig.account.keywords.list(), ...rig.account.negatives.list()]).toMatchObject([
      { text },
      { text },
    ]);
  });

  test('text outside 1 to 80 characters is refused', async () => {
    const { addKeyword, addNegative } = await open();
    for (const [text, problem] of [
      [' ', 'Enter a keyword.'],
      ['植'.repeat(81), 'A keyword can have at most 80 characters. This one has 81.'],
    ]) {
      expect(addKeyword({ text })).toEqual({ change: null, problems: { text: problem } });
      expect(addNegative({ text })).toEqual({ problem });
    }
  });

  test('a duplicate is refused whatever its case and quotes, but another match type or level is none', async () => {
    const { addKeyword, addNegative, adGroup } = await open({
      fill(account, { campaignId, adGroupId }) {
        account.addKeyword({ adGroupId, text: "kid's budget", matchType: 'EXACT' });
        account.addNegative({ campaignId, text: 'free', matchType: 'EXACT' });
      },
    });
    expect(addKeyword({ text: ' Kid’s  Budget' }).problems.text).toMatch('Already a keyword');
    expect(addKeyword({ text: 'kid’s budget', matchType: 'BROAD' }).problems).toEqual({});
    expect(addNegative({ text: 'FREE ' })).toEqual({ problem: 'Already excluded.' });
    expect(addNegative({ text: 'free', adGroupId: adGroup.id }).problem).toBeUndefined();
  });

  test('under Maximize Conversions a keyword goes to a standard ad group, with no bid', async () => {
    const { campaign, adGroup, objects, addKeyword } = await open({
      campaign: { targetCpa: '3.50' },
      adGroup: { automated: true },
      fill: (account, { campaignId }) => account.addAdGroup({ campaignId, name: 'Themes' }),
    });
    const homes = keywordHomes(campaign.id, adGroup.id, objects());
    expect(homes).toMatchObject([{ name: 'Themes' }]);
    expect(addKeyword({ text: 'savings', adGroupId: homes[0].id, bid: '2' }).change.bid).toBeNull();
  });

  test.each([
    ['keywords', (rig) => rig.addKeyword({ text: 'planner' }).change, 'Already a keyword'],
    ['negatives', (rig) => rig.addNegative({ text: 'planner' }).value, 'Already excluded'],
  ])(
    'one of the %s whose reply was lost is looked up, and not offered again',
    async (table, changeOf, obstacle) => {
      const rig = await open();
      const change = changeOf(rig);
      rig.app.standIn.inject({
        match: { where: ({ isWrite }) => isWrite },
        fault: { type: 'lost', applied: true },
      });
      await rig.confirm(submitChange(change));
      await rig.app.until((state) => selectUnsettled(state, rig.app.orgId).size === 0);

      const { lines } = await rig.review(submitChange(change));
      expect(lines[0].obstacle).toMatch(obstacle);
      expect(rig.account[table].list()).toHaveLength(1);
    },
  );

  test('a term is marked by the campaign’s keywords, and by the negatives that hold in its ad group', async () => {
    const { app, campaign, adGroup } = await open({
      fill(account, { campaignId, adGroupId }) {
        const sibling = account.addAdGroup({ campaignId, name: 'Sibling' }).id;
        account.addKeyword({ adGroupId: sibling, text: 'Kid’s Budget' });
        account.addNegative({ campaignId, text: 'everywhere' });
        account.addNegative({ campaignId, text: 'paused', status: 'PAUSED' });
        account.addNegative({ campaignId, adGroupId, text: 'here' });
        account.addNegative({ campaignId, adGroupId: sibling, text: 'elsewhere' });
      },
    });
    const marksOf = (text) =>
      selectTermMarks(app.getState(), app.orgId, { campaignId: campaign.id, adGroupId: adGroup.id, text });
    const terms = ["kid's budget", 'everywhere', 'paused', 'here', 'elsewhere'];
    expect(terms.filter((text) => marksOf(text).isKeyword)).toEqual(["kid's budget"]);
    expect(terms.filter((text) => marksOf(text).isExcluded)).toEqual(['everywhere', 'here']);
  });

  test.each([
    ['adding', (form) => form.addKeyword({ text: 'Fern Care' }).change, ['fern care']],
    [
      'excluding',
      (form) => form.addNegative({ text: 'fern', matchType: 'BROAD' }).value,
      ['fern care', 'fern'],
    ],
  ])('a term is marked while %s it is under way or not confirmed', async (mark, changeIn, touched) => {
    const form = await open();
    const { app, campaign, adGroup } = form;
    const place = { campaignId: campaign.id, adGroupId: adGroup.id };
    const labels = (where = place) =>
      ['fern care', 'fern', 'moss'].flatMap(
        (text) => selectTermMarks(app.getState(), app.orgId, { ...where, text })[mark]?.label ?? [],
      );
    const late = app.standIn.inject({ match: { where: ({ isWrite }) => isWrite }, fault: { type: 'late' } });

    const outcome = form.confirm(submitChange(changeIn(form)));
    await app.until((state) => selectUnsettled(state, app.orgId).size > 0);
    expect(labels()).toEqual(touched.map(() => 'Saving…'));

    await outcome;
    expect(labels()).toEqual(touched.map(() => 'Not confirmed'));
    expect(labels({ campaignId: 1, adGroupId: 1 })).toEqual([]);

    late.release();
    app.clock.jump(120_000);
    await app.restart();
    await app.until((state) => selectUnsettled(state, app.orgId).size === 0);
    expect(labels()).toEqual([]);
  });
});
