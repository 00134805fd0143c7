import { moneyInputText } from '@/features/ads/domain/moneyInput.rules';
import { campaignRef } from '@/features/ads/domain/object.rules';
import { keywordIdentity } from '@/features/ads/domain/text.rules';
import { creationOf } from '@/features/changes/domain/activity.rules';
import type { Batch } from '@/features/changes/domain/activity.types';
import type { Change } from '@/features/changes/domain/change.types';
import { stepsLeft } from '@/features/changes/domain/creation.rules';
import type { CampaignPlan } from '@/features/changes/domain/plan.types';

import { firstFaultyStep, type DraftCheck } from './check.rules';
import { readRows, type RowReading } from './keywordRows.rules';
import { checkAdGroup, checkCreative, checkKeywords, type Setting } from './steps.rules';
import type { Draft, KeywordRow, WizardStep } from './wizard.types';

/** What can still be edited of a draft whose campaign exists, but is not finished. */
export interface Remainder {
  batchId: string;
  campaignId: number;
  plan: CampaignPlan;
  /** The steps before this one have been created. */
  firstStep: WizardStep;
  addedKeywords: CampaignPlan['keywords'];
}

const ASKED_IN: Partial<Record<Change['kind'], WizardStep>> = {
  createAdGroup: 'adGroup',
  addKeyword: 'keywords',
  addPage: 'creative',
};

export function isDraftOf({ sentAs }: Draft, batch: Batch): boolean {
  return sentAs === creationOf(batch)?.plan.campaign.name;
}

export function remainderOf(batch: Batch): Remainder | undefined {
  const creation = creationOf(batch);
  if (!creation?.campaignId) return undefined;
  const { plan, campaignId, adGroupId } = creation;
  const [firstStep] = stepsLeft(plan, batch.items)
    .flatMap((kind) => ASKED_IN[kind] ?? [])
    .filter((step) => step !== 'adGroup' || adGroupId === undefined);
  const addedKeywords = batch.items.flatMap(({ change, outcome }) =>
    change.kind === 'addKeyword' && outcome === 'applied'
      ? { text: change.text, matchType: change.matchType, bid: change.bid }
      : [],
  );
  return firstStep && { batchId: batch.id, campaignId, plan, firstStep, addedKeywords };
}

/** The first and the last step on offer. The sheet that finishes a campaign is its Review. */
export function stepRange(remainder: Remainder | undefined): { first: WizardStep; last: WizardStep } {
  return remainder ? { first: remainder.firstStep, last: 'creative' } : { first: 'app', last: 'review' };
}

function isMissing({ row, text }: RowReading, { addedKeywords }: Remainder): boolean {
  const identity = keywordIdentity({ ...row, text: text.value ?? '' });
  return addedKeywords.every((keyword) => keywordIdentity(keyword) !== identity);
}

export function missingRows({ keywords }: Draft, remainder: Remainder): KeywordRow[] {
  return readRows(keywords, undefined)
    .filter((reading) => isMissing(reading, remainder))
    .map(({ row }) => row);
}

/** Like `checkDraft`, for the steps that are left, and against the campaign's budget as it is now. */
export function checkRemainder(draft: Draft, setting: Setting, remainder: Remainder): DraftCheck {
  const { plan, campaignId, firstStep, addedKeywords } = remainder;
  const { dailyBudget } = setting.objects.find(campaignRef(campaignId)) ?? plan.campaign;
  const groupMade = firstStep !== 'adGroup';
  const rows = readRows(draft.keywords, draft.bidStrategy === 'MANUAL' ? dailyBudget : undefined);

  const adGroup = groupMade
    ? { value: plan.adGroup, problems: {} }
    : checkAdGroup({ ...draft, dailyBudget: moneyInputText(dailyBudget), startDay: null }, setting);
  // An ad group that exists may be finished without any more keywords.
  const keywords = checkKeywords(
    { ...draft, searchMatch: draft.searchMatch || groupMade },
    rows.filter((reading) => isMissing(reading, remainder)),
  );

  const problems = {
    app: {},
    countries: {},
    budget: {},
    adGroup: adGroup.problems,
    keywords: keywords.problems,
    creative: checkCreative(draft, setting).problems,
    review: {},
  };
  const check = { problems, faultyStep: firstFaultyStep(problems), rows };
  if (!adGroup.value || !keywords.value) return check;
  return {
    ...check,
    plan: {
      ...plan,
      adGroup: { ...adGroup.value, startTime: plan.adGroup.startTime },
      keywords: [...addedKeywords, ...keywords.value],
      page: draft.page,
    },
  };
}
