import { selectLog } from '@/features/changes/application/activity.selectors';
import { proposeStatus } from '@/features/changes/application/proposal.thunks';

import { startApp } from '../../test/support/appHarness';
import { changeSteps } from '../../test/support/changeSteps';
import { redrawDelay } from './store.batching';

test('screens are redrawn less often in the middle of a long batch, but not at its start or end', async () => {
  const app = await startApp({ prepare: (standIn) => standIn.addAccount({}) });
  const account = app.standIn.account(app.orgId);
  const { id: campaignId } = account.addCampaign();
  const { id: adGroupId } = account.addAdGroup({ campaignId });
  for (let index = 0; index < 800; index += 1) account.addKeyword({ adGroupId, text: `keyword ${index}` });
  const { list, make } = changeSteps(app);
  const usual = redrawDelay(app.getState());
  const hold = (times) =>
    app.standIn.inject({ match: { path: '/keywords/bulk-update' }, times, fault: { type: 'hold-reply' } });
  const [first, rest] = [hold(1), hold(7)];

  const pausing = make(proposeStatus(await list({ level: 'keyword', campaignId }), 'PAUSED'));
  await rest.reached;
  expect(redrawDelay(app.getState())).toBe(usual);

  first.release();
  await app.until((state) => selectLog(state)[0].items.some(({ outcome }) => outcome === 'applied'));
  expect(redrawDelay(app.getState())).toBeGreaterThan(usual);

  rest.release();
  await pausing;
  expect(redrawDelay(app.getState())).toBe(usual);
});
