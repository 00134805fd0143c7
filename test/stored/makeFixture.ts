import { changeSettings } from '@/features/account/application/settings.thunks';
import { proposePauseAll } from '@/features/changes/application/pauseAll.thunks';
import { proposeStatus, submitChange, submitEdit } from '@/features/changes/application/proposal.thunks';
import { removeNegative } from '@/features/changes/domain/kinds/removeNegative.kind';

import { PRODUCT_PAGES } from '../../dev/stand-in/samples/apps';
import { version } from '../../package.json';
import { euros, settle } from '../support/adsRig';
import { changeSteps } from '../support/changeSteps';
import { load } from '../support/monitoring';
import { ANSWERS, keywordRows, startWizard } from '../support/wizardSteps';
import { writeFixture } from './fixtures';

const [{ id: pageId, name: pageName }] = PRODUCT_PAGES;
const DRAFT = {
  ...ANSWERS,
  keywords: keywordRows(1),
  totalBudget: '600',
  page: { id: pageId, name: pageName },
};

test(`stores what release ${version} keeps`, async () => {
  const { app, account, create, edit } = await startWizard(DRAFT);
  const { make, named } = changeSteps(app);
  const spoilWrite = (fault) => app.standIn.inject({ match: { where: ({ isWrite }) => isWrite }, fault });

  const campaignId = account.addCampaign({ name: 'Frühling' }).id;
  const ids = { campaignId, adGroupId: account.addAdGroup({ campaignId, name: 'Kern' }).id };
  const figures = { [account.date()]: { spend: '12.3456', impressions: 400, taps: 20, installs: 3 } };
  for (const text of ['sparen', '家計簿']) account.addKeyword({ adGroupId: ids.adGroupId, text, figures });
  await load(app);
  for (const of of ['campaign', 'adGroup', 'terms']) await load(app, { of, ...ids });
  const object = (level, name) => named(name, { level, campaignId });

  await create();
  edit(DRAFT);
  await make(
    submitChange({ kind: 'addKeyword', ...ids, text: 'geld', matchType: 'BROAD', bid: euros('0.80') }),
  );
  await make(submitChange({ kind: 'addNegative', ...ids, text: 'gratis', matchType: 'EXACT' }));
  account.addNegative({ campaignId, text: 'jobs' });
  await make(submitChange(removeNegative(await object('negative', 'jobs'))));
  spoilWrite({ type: 'error', status: 400 });
  await make(submitEdit(await named('Frühling'), { name: 'Sommer', dailyBudget: euros('75.00') }));
  spoilWrite({ type: 'ignored' });
  await make(submitEdit(await object('adGroup', 'Kern'), { cpaGoal: euros('4.00') }));
  await make(proposePauseAll());
  spoilWrite({ type: 'lost', applied: false });
  await make(submitEdit(await object('keyword', 'sparen'), { bid: euros('1.20') }));
  const held = spoilWrite({ type: 'hold-request' });
  void make(proposeStatus([await object('keyword', '家計簿')], 'PAUSED'));
  await held.reached;

  await app.dispatch(changeSettings({ defaultPeriod: '30D', appearance: 'dark' }));
  app.clock.jump(1000);
  await settle();
  writeFixture(version, app.device);
}, 120_000);
