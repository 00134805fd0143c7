import { countOf } from '@/core/format/numbers';
import { lowerFirst } from '@/core/text/words';
import type { ObjectView } from '@/features/ads/domain/object.types';
import { takenNameProblem } from '@/features/changes/domain/kinds/createCampaign.kind';

import { STEPS, type Draft, type Problems, type WizardStep } from './wizard.types';

const MOST_CODES_IN_A_NAME = 3;

export const BLANK_DRAFT: Draft = {
  step: 'app',
  app: null,
  countries: [],
  frenchBusiness: null,
  dailyBudget: '',
  totalBudget: '',
  bidStrategy: 'MANUAL',
  targetCpa: '',
  buyerName: '',
  buyerEmail: '',
  billingEmail: '',
  clientName: '',
  orderNumber: '',
  adGroupName: 'Main',
  defaultBid: '',
  startDay: null,
  keywords: [{ id: 1, text: '', matchType: 'EXACT', bid: '' }],
  pastedList: '',
  searchMatch: false,
  page: null,
  name: null,
  startNow: false,
  sentAs: null,
};

/** The fields that show their own problem. */
export const DRAFT_LABELS = {
  dailyBudget: 'Daily budget',
  totalBudget: 'Total budget',
  targetCpa: 'Target CPA',
  buyerName: 'Buyer name',
  buyerEmail: 'Buyer email',
  billingEmail: 'Billing email',
  clientName: 'Client name',
  orderNumber: 'Order number',
  adGroupName: 'Ad group name',
  defaultBid: 'Default bid',
  startDay: 'Start date',
  name: 'Campaign name',
} satisfies Problems;

/** One line for beside Next, since the field at fault may be scrolled out of sight. */
export function problemSummary(problems: Problems): string | undefined {
  const unlabelled = Object.entries(problems).find(([field]) => !(field in DRAFT_LABELS));
  if (unlabelled) return unlabelled[1];
  const labels = Object.entries(DRAFT_LABELS).flatMap(([field, label]) =>
    field in problems ? `the ${lowerFirst(label)}` : [],
  );
  return labels.length > 0 ? `Check ${labels.join(', ').replace(/,([^,]*)$/, ' and$1')}.` : undefined;
}

export function stepBeside(step: WizardStep, direction: 1 | -1): WizardStep {
  return STEPS[STEPS.indexOf(step) + direction] ?? step;
}

/** The name as typed, or else a free one such as "Pennywell US CA". */
export function campaignName({ name, app, countries, sentAs }: Draft, objects: ObjectView): string {
  if (name !== null) return name;
  const places =
    countries.length > MOST_CODES_IN_A_NAME
      ? countOf(countries.length, 'country', 'countries')
      : countries.join(' ');
  // Many app names hold a vertical bar, which Apple refuses in a campaign's.
  const stem = `${app?.name ?? ''} ${places}`.replace(/[|\s]+/g, ' ').trim();
  // Stepping aside for the draft's own campaign would allow a second one.
  const isFree = (other: string): boolean => other === sentAs || !takenNameProblem(other, objects);
  let suggestion = stem;
  for (let number = 2; !isFree(suggestion); number += 1) suggestion = `${stem} ${number}`;
  return suggestion;
}
