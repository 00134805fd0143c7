import { campaignRef } from '@/features/ads/domain/object.rules';
import { proposeStatus, submitChange } from '@/features/changes/application/proposal.thunks';

import { until } from '../../../../test/support/adsRig';
import { startApp } from '../../../../test/support/appHarness';
import { changeSteps } from '../../../../test/support/changeSteps';
import { load, look, scopesOf, sent, visit } from '../../../../test/support/monitoring';
import { UNASKED_CHECK } from '../domain/attention.rules';
import { servingOf, servingRemark } from '../domain/serving.rules';

const NOON = Date.parse('2027-03-10T12:05:00Z');
const AD_GROUPS = '/v1/adgroups/query';
const BY_AD_GROUPS = 'AD_GROUPS_NOT_RUNNING';
const BY_AUTOMATED = 'AUTOMATED_KEYWORDS_REQUIRED_AD_GROUP_NOT_RUNNING';
const NO_KEYWORDS = 'It has no keywords, and Search Match is off.';
const PAUSED = { status: 'PAUSED' };
const heldFor = (...holdReasons) => ({ searchMatch: true, holdReasons });

/** The campaign "Spring", with ad groups "Group 1" and on. None has a keyword. */
function startHeld(holdReasons, adGroups) {
  return startApp({
    now: NOON,
    premium: true,
    prepare(standIn) {
      const account = standIn.addAccount();
      const campaignId = account.addCampaign({ name: 'Spring', holdReasons }).id;
      adGroups.forEach((fields, index) =>
        account.addAdGroup({ campaignId, name: `Group ${index + 1}`, ...fields }),
      );
      return account;
    },
  });
}

test.each([
  ['has no keywords', [BY_AD_GROUPS], [PAUSED, {}], `Its ad group Group 2 is on hold. ${NO_KEYWORDS}`],
  [
    'is automated, and at fault',
    [BY_AUTOMATED],
    [heldFor(), { ...heldFor('AUDIENCE_BELOW_THRESHOLD'), automated: true }],
    'Its ad group Group 2 is on hold. Its audience is too small.',
  ],
  ['was paused', [], [PAUSED], null],
  ['has ended', [BY_AD_GROUPS], [heldFor('SCHEDULE_EXPIRED')], null],
  ['has yet to start', [BY_AD_GROUPS], [{}, heldFor('SCHEDULE_PENDING')], null],
  ['is at fault, after the campaign’s end', [BY_AD_GROUPS, 'SCHEDULE_EXPIRED'], [{}], null],
])('a campaign waits for an ad group that %s', async (_case, holdReasons, adGroups, why) => {
  const { attention } = await visit(await startHeld(holdReasons, adGroups));

  expect(attention.findings.map(({ evidence }) => evidence)).toEqual(why ? [`Not running. ${why}`] : []);
  expect(attention.thorough).toBe(true);
});

test('all is not well while its ad groups are unread, and Needs attention reads them', async () => {
  const app = await startHeld([BY_AD_GROUPS], [{}]);
  app.standIn.inject({ match: { path: AD_GROUPS }, fault: { type: 'error', status: 500 } });

  expect((await visit(app)).attention).toMatchObject({ findings: [], thorough: false });
  expect((await load(app, { of: 'attention' })).attention).toMatchObject({ findings: [{}], thorough: true });
});

test('unasked, its ad groups are read at most every 30 minutes', async () => {
  const app = await startHeld([], [PAUSED]);
  const readsAfter = async (milliseconds) => {
    app.clock.jump(milliseconds);
    app.standIn.clearRequests();
    await visit(app);
    return sent(app, AD_GROUPS).length;
  };

  expect(await readsAfter(0)).toBe(1);
  expect(await readsAfter(UNASKED_CHECK.everyMs - 3 * 60_000)).toBe(0);
  expect(await readsAfter(3 * 60_000)).toBe(1);
});

test('the ad group at fault gives its own reason, and does not point back at its campaign', async () => {
  const app = await startHeld([BY_AD_GROUPS], [{}]);

  const { lines, reading } = await load(app, scopesOf(app, 'Spring', 'Group 1').campaign);

  expect(servingRemark(servingOf(lines[0].object, reading.holdings.objects))).toBe(
    `Not running. ${NO_KEYWORDS}`,
  );
});

test('once its only ad group is resumed, neither goes on showing as on hold', async () => {
  const app = await startHeld([], [{ ...heldFor(), ...PAUSED }]);
  const { make, held } = changeSteps(app);
  const [{ ref }] = (await load(app, scopesOf(app, 'Spring', 'Group 1').campaign)).lines;
  const labelOf = (each) => servingOf(held(each), look(app).reading.holdings.objects).label;

  await make(proposeStatus([ref], 'ENABLED'));

  expect(labelOf(ref)).toBe('Enabled');
  await until(() => labelOf(campaignRef(ref.campaignId)) === 'Enabled');
});

test('an ad group stops saying that it has no keywords once one is added', async () => {
  const app = await startHeld([], [{}]);
  const { make, held } = changeSteps(app);
  const [{ ref }] = (await load(app, scopesOf(app, 'Spring', 'Group 1').campaign)).lines;
  expect(held(ref).servingReasons).toEqual(['KEYWORDS_MISSING']);

  const place = { campaignId: ref.campaignId, adGroupId: ref.id };
  await make(submitChange({ kind: 'addKeyword', ...place, text: 'fern', matchType: 'EXACT', bid: null }));

  await until(() => held(ref).servingReasons.length === 0);
});
