import { countryName } from '@/features/ads/domain/countries.rules';
import { parseMoney } from '@/features/ads/domain/moneyInput.rules';
import type { CampaignPlan } from '@/features/changes/domain/plan.types';

import { readRows, type RowReading } from './keywordRows.rules';
import {
  checkAdGroup,
  checkApp,
  checkBudget,
  checkCountries,
  checkCreative,
  checkInvoice,
  checkKeywords,
  checkName,
  type Setting,
} from './steps.rules';
import { STEPS, type Draft, type Problems, type WizardStep } from './wizard.types';

export interface DraftCheck {
  problems: Record<WizardStep, Problems>;
  /** The first step that has a problem. The plan may be sent only when there is none. */
  faultyStep?: WizardStep;
  rows: RowReading[];
  /** There even while the name has a problem, so that Review can show the rest. */
  plan?: CampaignPlan;
}

export function firstFaultyStep(problems: DraftCheck['problems']): WizardStep | undefined {
  return STEPS.find((step) => Object.keys(problems[step]).length > 0);
}

export function checkDraft(draft: Draft, setting: Setting): DraftCheck {
  const manual = draft.bidStrategy === 'MANUAL';
  const bidLimit = manual ? parseMoney(draft.dailyBudget, setting.org.currency).value : undefined;
  const rows = readRows(draft.keywords, bidLimit);

  const app = checkApp(draft);
  const places = checkCountries(draft, setting);
  const budget = checkBudget(draft, setting);
  const invoice = checkInvoice(draft, setting);
  const adGroup = checkAdGroup(draft, setting);
  const keywords = checkKeywords(draft, rows);
  const naming = checkName(draft, setting);

  const problems = {
    app: app.problems,
    countries: places.problems,
    budget: { ...budget.problems, ...invoice.problems },
    adGroup: adGroup.problems,
    keywords: keywords.problems,
    creative: checkCreative(draft, setting).problems,
    review: naming.problems,
  };
  const check = { problems, faultyStep: firstFaultyStep(problems), rows };
  if (!app.value || !places.value || !budget.value || !adGroup.value || !keywords.value) return check;

  const plan: CampaignPlan = {
    campaign: {
      ...places.value,
      ...budget.value,
      name: naming.value?.name ?? '',
      adamId: app.value.adamId,
      startTime: adGroup.value.startTime,
      invoice: invoice.value ?? null,
    },
    appName: app.value.name,
    countryNames: places.value.countries.map(countryName),
    adGroup: adGroup.value,
    keywords: keywords.value,
    page: draft.page,
    startNow: draft.startNow,
  };
  return { ...check, plan };
}
