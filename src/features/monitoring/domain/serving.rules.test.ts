import { stallEvidence } from './attention.rules';
import { accountProblem, servingOf, servingRemark } from './serving.rules';

const running = {
  id: 1,
  campaignId: 1,
  status: 'ENABLED',
  servingStatus: 'RUNNING',
  servingReasons: [],
  limitingReasons: [],
};
const campaign = (fields = {}) => ({ ...running, level: 'campaign', ...fields });
const adGroup = (fields = {}) => ({ ...running, level: 'adGroup', ...fields });
const keyword = (fields = {}) => ({ ...running, level: 'keyword', adGroupId: 1, ...fields });
const heldFor = (...servingReasons) => ({ servingStatus: 'ON_HOLD', servingReasons });

function explain(object, ...parents) {
  const serving = servingOf(object, {
    find: ({ level }) => parents.find((parent) => parent.level === level),
  });
  return { label: serving.label, remark: servingRemark(serving), stalled: stallEvidence(serving) !== null };
}

test.each([
  ['APP_NOT_ELIGIBLE', 'On hold', 'The app is not eligible for ads', true],
  ['SOME_NEW_CODE', 'On hold', 'Some new code', true],
  ['SCHEDULE_EXPIRED', 'Ended', 'Its end date has passed', false],
  ['SCHEDULE_PENDING', 'Scheduled', 'Its start date has not come yet', false],
  ['APP_DOC_APPROVAL_PENDING', 'On hold', 'App doc approval pending', false],
  ['ORG_PAYMENT_TYPE_DECLINED', 'On hold', 'The account’s card was declined', false],
])('a campaign held for %s says why', (code, label, words, stalled) => {
  expect(explain(campaign(heldFor(code)))).toEqual({ label, remark: `Not running. ${words}.`, stalled });
});

test('a limited campaign still runs', () => {
  expect(explain(campaign({ servingStatus: 'LIMITED', limitingReasons: ['AD_GROUPS_LIMITED'] }))).toEqual({
    label: 'Limited',
    remark: 'Reach is limited. Some of its ad groups are limited.',
    stalled: false,
  });
});

test('"Paused" follows the switch, whatever the display status says', () => {
  expect(explain(campaign({ status: 'PAUSED', ...heldFor('APP_NOT_ELIGIBLE') }))).toEqual({
    label: 'Paused',
    remark: null,
    stalled: false,
  });
  expect(explain(campaign({ servingStatus: 'PAUSED', servingReasons: ['PAUSED_BY_USER'] })).label).toBe(
    'Enabled',
  );
});

test('a child follows its parents at once, both when they stop and when they resume', () => {
  expect(explain(keyword(), campaign({ status: 'PAUSED' }), adGroup()).remark).toBe(
    'Not running. Its campaign is paused.',
  );
  expect(explain(keyword(), campaign(), adGroup(heldFor('SCHEDULE_EXPIRED'))).remark).toBe(
    'Not running. Its ad group is not running.',
  );
  expect(explain(keyword({ servingStatus: 'AD_GROUP_ON_HOLD' }), campaign(), adGroup()).label).toBe('Active');
  expect(explain(adGroup(heldFor('CAMPAIGN_NOT_RUNNING', 'KEYWORDS_MISSING')), campaign()).remark).toBe(
    'Not running. It has no keywords, and Search Match is off.',
  );
});

test('a problem with the account is said once, however many campaigns report it', () => {
  const declined = campaign(heldFor('ORG_PAYMENT_TYPE_DECLINED', 'APP_NOT_ELIGIBLE'));
  expect(accountProblem({ active: false, problems: ['PAYMENT_DECLINED'] }, [declined, declined])).toBe(
    'Ads are not running. The account’s card was declined.',
  );
  expect(accountProblem({ active: true, problems: [] }, [declined])).toBe(
    'Ads are not running. The account’s card was declined.',
  );
  expect(accountProblem({ active: true, problems: [] }, [campaign(heldFor('APP_NOT_ELIGIBLE'))])).toBeNull();
});
