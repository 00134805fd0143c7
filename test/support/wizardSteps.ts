import { selectActiveOrg } from '@/features/account/application/account.selectors';
import { selectUnfinishedCreation } from '@/features/changes/application/activity.selectors';
import { draftEdited } from '@/features/wizard/application/wizard.reducer';
import { selectDraft } from '@/features/wizard/application/wizard.selectors';
import { advance } from '@/features/wizard/application/wizard.thunks';

import { APPS } from '../../dev/stand-in/samples/apps';
import { startApp } from './appHarness';
import { changeSteps } from './changeSteps';

export function keywordRows(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: index + 1,
    text: `word ${index + 1}`,
    matchType: 'EXACT',
    bid: '',
  }));
}

export const ANSWERS = {
  step: 'review',
  app: { adamId: APPS.pennywell.adamId, name: 'Pennywell' },
  countries: ['DE', 'AT'],
  dailyBudget: '20.00',
  targetCpa: '3.50',
  defaultBid: '1.00',
  keywords: keywordRows(3),
};

/** An app with premium, in an empty EUR account, whose draft has reached Review. */
export async function startWizard(answers = {}, profile = {}) {
  const app = await startApp({ premium: true, prepare: (standIn) => standIn.addAccount(profile) });
  const { orgId } = app;
  const edit = (edits) => app.dispatch(draftEdited({ orgId, edits }));
  const submitting = () => advance(selectActiveOrg(app.getState()));
  edit({ ...ANSWERS, ...answers });
  return {
    app,
    account: app.standIn.account(orgId),
    edit,
    submitting,
    create: () => changeSteps(app).make(submitting()),
    draft: () => selectDraft(app.getState(), orgId),
    unfinished: () => selectUnfinishedCreation(app.getState(), orgId),
  };
}
