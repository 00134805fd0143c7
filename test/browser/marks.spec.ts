import { confirm, drill, openOrg, openPath, press } from './support/actions';
import { button, row, shown } from './support/controls';
import { AD_GROUP, CAMPAIGN } from './support/samples';
import { expect, test } from './support/test';

for (const [action, open, done] of [
  ['Add as keyword', 'New keyword · Not confirmed', 'Already a keyword'],
  ['Exclude', 'Exclusion · Not confirmed', 'Already excluded'],
]) {
  test(`a term is marked until Apple shows that "${action}" went through`, async ({ page, standIn }) => {
    await openPath(page, standIn, CAMPAIGN, AD_GROUP);
    await button(page, 'Search terms').click();
    await drill(page, ['budget planner app']);
    const late = standIn.inject({ match: { where: ({ isWrite }) => isWrite }, fault: { type: 'late' } });

    await button(page, action).click();
    await press(page, 'Apply');
    await confirm(page);
    await expect(shown(page, open)).toBeVisible();

    late.release();
    await expect(shown(page, done)).toBeVisible();
    await expect(shown(page, open)).toHaveCount(0);
  });
}

test('a campaign that an ad group has stalled needs attention, and leads to that ad group', async ({
  page,
  standIn,
}) => {
  const account = standIn.addAccount({ name: 'Stalled' });
  const { id } = account.addCampaign({ name: 'Spring', holdReasons: ['AD_GROUPS_NOT_RUNNING'] });
  account.addAdGroup({ campaignId: id, name: 'Main' });
  await openOrg(page, standIn, 'Stalled');

  await expect(button(page, '1 campaign needs attention')).toBeVisible();
  await expect(shown(page, 'Its ad group Main is on hold. It has no keywords')).toBeVisible();

  await drill(page, ['Spring']);
  await expect(row(page, 'Main')).toBeVisible();
  await expect(shown(page, 'Not running. It has no keywords')).toBeVisible();
});
