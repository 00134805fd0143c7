import { ACCOUNTS } from '../../dev/stand-in/standIn';
import { connect, openOrg } from './support/actions';
import { button, heading, row } from './support/controls';
import { CAMPAIGN } from './support/samples';
import { expect, test } from './support/test';

test('a screen’s requests leave before the screen is built', async ({ page, standIn }) => {
  await openOrg(page, standIn);
  await button(page, '4 need attention').waitFor();
  const screenWasUp = await page.evaluateHandle(() => {
    const atEachSend: boolean[] = [];
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      const up = document.querySelector('[aria-label=Back]') !== null;
      this.addEventListener('load', () => this.responseURL.includes('/adgroups/') && atEachSend.push(up));
      send.call(this, body);
    };
    return atEachSend;
  });

  await row(page, CAMPAIGN).click();
  await expect(heading(page, /^\d+ ad groups$/)).toBeVisible();
  await expect.poll(async () => (await screenWasUp.jsonValue()).slice(0, 2)).toEqual([false, false]);
});

test('the only organization is read while the picker shows', async ({ page, standIn }) => {
  const answered = () => standIn.requests.filter(({ finishedAt }) => finishedAt).map(({ path }) => path);
  await page.goto(standIn.url);
  await connect(page, standIn.addLogin({ accountIds: [ACCOUNTS.typical, ACCOUNTS.basic] }));
  await expect
    .poll(answered)
    .toEqual(expect.arrayContaining(['/v1/campaigns/query', '/v1/reports/apps/campaigns/query']));

  standIn.inject({ fault: { type: 'hold-reply' }, times: Infinity });
  await row(page, 'Fernleaf Apps').click();
  await expect(page.getByRole('group', { name: /^Total spend, [\d,.]+ USD$/ })).toBeVisible();
  await expect(button(page, `Pause ${CAMPAIGN}`)).toBeVisible();
});
