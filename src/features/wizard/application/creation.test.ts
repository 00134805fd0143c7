import { orgChosen } from '@/features/account/application/account.actions';
import { deleteCredentials } from '@/features/account/application/signIn.thunks';
import { proposePauseAll } from '@/features/changes/application/pauseAll.thunks';
import { selectProposal } from '@/features/changes/application/proposal.selectors';
import { creationOf } from '@/features/changes/domain/activity.rules';
import { creationSteps } from '@/features/changes/domain/creationSteps.rules';
import { createCampaignKind } from '@/features/changes/domain/kinds/createCampaign.kind';
import { premiumEnded } from '@/features/premium/application/premium.reducer';

import { PRODUCT_PAGES } from '../../../../dev/stand-in/samples/apps';
import { ACCOUNTS } from '../../../../dev/stand-in/standIn';
import { changeSteps } from '../../../../test/support/changeSteps';
import { ANSWERS, keywordRows, startWizard } from '../../../../test/support/wizardSteps';
import { BLANK_DRAFT } from '../domain/draft.rules';
import { selectDraft, selectDraftUnsaved } from './wizard.selectors';

const detailOf = (batch, label) =>
  creationSteps(creationOf(batch).plan, batch).find((step) => step.label === label).detail;
const refuse = (app, path) =>
  app.standIn.inject({ match: { path }, fault: { type: 'error', status: 400, message: 'Not allowed.' } });

describe('creating', () => {
  test('a paused campaign with manual bids and 50 keywords takes 3 rounds', async () => {
    const { app, account, submitting } = await startWizard({ keywords: keywordRows(50) });
    const { open, confirm } = changeSteps(app);
    await open(submitting());
    app.standIn.setDelay(20);
    app.standIn.clearRequests();
    await confirm();

    expect([app.standIn.requests.length, app.standIn.countRounds()]).toEqual([3, 3]);
    expect(account.campaigns.list()).toMatchObject([{ name: 'Pennywell DE AT', status: 'PAUSED' }]);
    expect(account.keywords.list()).toHaveLength(50);
  });

  test('one keyword refused inside a 200 is named, and the campaign stays paused', async () => {
    const { app, account, create } = await startWizard({ startNow: true });
    const fault = { type: 'partial', failed: [1], message: 'Not allowed.' };
    app.standIn.inject({ match: { path: '/keywords/bulk-create' }, fault });
    expect(detailOf(await create(), 'Keywords')).toBe('2 of 3 added.\n‘word 2’: Not allowed.');
    expect(account.campaigns.list()).toMatchObject([{ status: 'PAUSED' }]);
  });

  test('Maximize Conversions gets one automated ad group, enabled, with no bid', async () => {
    const { account, create } = await startWizard({ bidStrategy: 'MAX_CONVERSIONS', keywords: [] });
    await create();
    expect(account.campaigns.list()).toMatchObject([{ dailyBudget: '20.00', targetCpa: '3.50' }]);
    expect(account.adGroups.list()).toMatchObject([{ automated: true, status: 'ENABLED', defaultBid: '0' }]);
  });

  test('an automated ad group that Apple made is not made again', async () => {
    const { app, account, create, unfinished } = await startWizard({
      bidStrategy: 'MAX_CONVERSIONS',
      keywords: [],
    });
    const held = app.standIn.inject({ match: { path: '/campaigns' }, fault: { type: 'hold-reply' } });
    const creating = create();
    await held.reached;
    account.addAdGroup({ campaignId: account.campaigns.list()[0].id, name: 'By Apple', automated: true });
    held.release();
    await creating;
    expect(changeSteps(app).writes()).toHaveLength(1);
    expect(unfinished()).toBeUndefined();
  });

  test('a refused custom page leaves a finished, paused campaign on the default page', async () => {
    const { id, name } = PRODUCT_PAGES[0];
    const { app, account, create, unfinished } = await startWizard({ page: { id, name }, startNow: true });
    refuse(app, '/ads');
    expect(detailOf(await create(), 'Custom product page')).toMatch(/Not allowed\.\n.*default product page/);
    expect(account.campaigns.list()).toMatchObject([{ status: 'PAUSED' }]);
    expect(unfinished()).toBeUndefined();
  });

  test('a Pause all in the meantime keeps it from starting', async () => {
    const { app, account, create } = await startWizard({ startNow: true });
    const held = app.standIn.inject({ match: { path: '/adgroups' }, fault: { type: 'hold-reply' } });
    const creating = create();
    await held.reached;
    await changeSteps(app).make(proposePauseAll());
    held.release();
    expect(detailOf(await creating, 'Start')).toMatch(/paused all campaigns/);
    expect(account.campaigns.list()).toMatchObject([{ status: 'PAUSED' }]);
  });

  test('the France answer, the invoice details and both dates reach Apple', async () => {
    const year = 2029;
    const invoice = {
      buyerName: 'Ana Ruiz',
      buyerEmail: ' ana@example.com',
      billingEmail: 'pay@example.com',
    };
    const { account, create, unfinished } = await startWizard(
      { countries: ['FR'], frenchBusiness: false, startDay: `${year}-02-01`, totalBudget: '70', ...invoice },
      { paymentModel: 'LOC' },
    );
    await create();
    expect(account.campaigns.list()).toMatchObject([
      {
        franceAnswer: 'NOT_FRENCH_BUSINESS',
        invoiceDetail: { primaryBuyerEmail: 'ana@example.com', billingEmail: 'pay@example.com' },
        startTime: `${year}-01-31T23:00:00.000`,
        endTime: `${year}-02-03T22:59:59.000`,
      },
    ]);
    expect(unfinished()).toBeUndefined();
  });

  test('a long name is quoted in full on the sheet, and leaves room for the reason in a toast', async () => {
    const name = "Kid's ".padEnd(200, 'n');
    const { app, submitting } = await startWizard({ name });
    const { open, confirm, news } = changeSteps(app);
    refuse(app, '/campaigns');
    const { lines, world } = await open(submitting());
    expect(createCampaignKind.describe(lines[0].change, world).subject).toBe(`Campaign ‘${name}’`);
    await confirm();
    expect(news[0].detail).toMatch(/^.{60}…: Not allowed/);
  });

  test('the sheet names a later start', async () => {
    const year = 2029;
    const { app, submitting } = await startWizard({ startDay: `${year}-02-01`, startNow: true });
    const { lines, world } = await changeSteps(app).open(submitting());
    expect(createCampaignKind.describe(lines[0].change, world).warnings[0]).toMatch(
      `starts on Feb 1, ${year}`,
    );
  });

  test('the sheet refuses a name that was taken elsewhere', async () => {
    const { app, account, submitting } = await startWizard({ name: 'Spring' });
    const { open, confirm, writes } = changeSteps(app);
    account.addCampaign({ name: 'spring' });
    expect((await open(submitting())).lines[0].obstacle).toMatch(/already exists/);
    await confirm();
    expect(writes()).toEqual([]);
  });

  test('the change path refuses it once premium has ended', async () => {
    const { app, submitting, draft } = await startWizard();
    const { open, confirm, writes } = changeSteps(app);
    await open(submitting());
    app.dispatch(premiumEnded());
    await confirm();
    expect(writes()).toEqual([]);
    expect(draft()).toMatchObject(ANSWERS);
  });
});

describe('the draft', () => {
  test('survives a restart, and belongs to one organization', async () => {
    const { app, draft } = await startWizard();
    app.dispatch(orgChosen(ACCOUNTS.empty));
    await app.restart();
    expect(draft()).toMatchObject(ANSWERS);
    expect(selectDraft(app.getState(), ACCOUNTS.empty)).toBe(BLANK_DRAFT);
  });

  test('is the only way on after a refused campaign, and its suggested name still follows it', async () => {
    const { app, account, create, edit, draft } = await startWizard({ startNow: true });
    const { news } = changeSteps(app);
    refuse(app, '/campaigns');
    await create();
    expect(draft()).toMatchObject({ ...ANSWERS, startNow: false });
    expect(news).toMatchObject([{ title: 'Not created', offer: undefined }]);

    edit({ countries: ['DE'] });
    await create();
    expect(account.campaigns.list()).toMatchObject([{ name: 'Pennywell DE' }]);
    await app.restart();
    expect(draft()).toBe(BLANK_DRAFT);
  });

  test('returns to a start date that has passed, and opens no sheet', async () => {
    const { app, submitting, draft } = await startWizard({ startDay: '2020-01-01' });
    expect(await app.dispatch(submitting())).toBe('adGroup');
    expect([draft().step, selectProposal(app.getState())]).toEqual(['adGroup', null]);
  });

  test('goes with the credentials, and is not written again', async () => {
    const { app, edit, draft } = await startWizard();
    await app.dispatch(deleteCredentials());
    expect(draft()).toBe(BLANK_DRAFT);
    edit({ dailyBudget: '5' });
    expect([...app.device.items.keys()].filter((key) => key.includes('draft'))).toEqual([]);
  });

  test('says when it could not be saved, until it has been', async () => {
    const { app, edit, draft } = await startWizard();
    app.device.storageFault = new Error('Disk full');
    edit({ dailyBudget: '5' });
    await app.until(selectDraftUnsaved);
    app.device.storageFault = null;
    edit({ defaultBid: '2' });
    await app.until((state) => !selectDraftUnsaved(state));
    edit({ pastedList: 'x'.repeat(100_000) });
    await app.until(selectDraftUnsaved);
    await app.restart();
    expect(draft()).toMatchObject({ dailyBudget: '5', defaultBid: '2', pastedList: '' });
  });
});
