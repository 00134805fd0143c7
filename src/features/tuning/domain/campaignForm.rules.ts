import type { Parsed } from '@/core/text/parsed.types';
import { endTimeForTotal, paceOf, totalUntil, type Pace } from '@/features/ads/domain/budget.rules';
import { sameMoney } from '@/features/ads/domain/money.rules';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { parseMoney } from '@/features/ads/domain/moneyInput.rules';
import { currencyOf } from '@/features/ads/domain/object.rules';
import type { Campaign, Status } from '@/features/ads/domain/object.types';
import { parseName } from '@/features/ads/domain/text.rules';
import type { World } from '@/features/changes/domain/kind.types';
import { endDateText } from '@/features/changes/domain/shift.rules';

import { amountText, editOf, type Edit } from './edit.rules';

const PLAIN_FIELDS = ['name', 'dailyBudget', 'targetCpa', 'status'] as const;

const ENDED = 'Apple does not let an end date move once it has passed. Create a new campaign instead.';

export interface CampaignForm {
  name: string;
  dailyBudget: string;
  /** Null until it is typed in. Till then the end date stays, and the total follows the daily budget. */
  totalBudget: string | null;
  targetCpa: string;
  status: Status;
}

type Setting = Omit<World, 'checked'>;

export function campaignForm({ name, dailyBudget, targetCpa, status }: Campaign): CampaignForm {
  return {
    name,
    dailyBudget: amountText(dailyBudget),
    totalBudget: null,
    targetCpa: amountText(targetCpa),
    status,
  };
}

function paceIn(form: CampaignForm, campaign: Campaign, { now, timeZone }: Setting): Pace {
  const dailyBudget = parseMoney(form.dailyBudget, currencyOf(campaign)).value ?? campaign.dailyBudget;
  return paceOf(dailyBudget, campaign.startTime, now, timeZone);
}

function endTimeForText(text: string, pace: Pace): Parsed<number | null> {
  if (text.trim() === '') return { value: null };
  const total = parseMoney(text, pace.dailyBudget.currency);
  return total.value ? endTimeForTotal(total.value, pace) : total;
}

function endTimeIn({ totalBudget }: CampaignForm, { endTime }: Campaign, pace: Pace): Parsed<number | null> {
  if (totalBudget === null) return { value: endTime };
  const parsed = endTimeForText(totalBudget, pace);
  if (parsed.problem !== undefined) return parsed;
  // The same total keeps the end as it is. An ended campaign shows none, and an empty field must not restart it.
  return sameMoney(totalUntil(parsed.value, pace), totalUntil(endTime, pace)) ? { value: endTime } : parsed;
}

function endHint(endTime: number | null, pace: Pace): string {
  if (endTime === null) return 'A total only sets an end date, counted from today. Leave it empty for none.';
  const date = endDateText(endTime, pace.timeZone);
  const total = totalUntil(endTime, pace);
  if (!total) return `The campaign ended on ${date}.`;
  return `Ends on ${date}, after up to ${moneyText(total, 'setting')} more. Apple enforces the date, not the amount.`;
}

/** What the total budget's field shows, and the end date that it stands for. */
export function totalBudgetField(
  form: CampaignForm,
  campaign: Campaign,
  setting: Setting,
): { value: string; hint: string } {
  const pace = paceIn(form, campaign, setting);
  // Without a readable daily budget there is no date to promise.
  const paced = parseMoney(form.dailyBudget, currencyOf(campaign)).value !== undefined;
  const endTime = paced ? endTimeIn(form, campaign, pace).value : null;
  return {
    value: form.totalBudget ?? amountText(totalUntil(campaign.endTime, pace)),
    hint: endHint(endTime ?? null, pace),
  };
}

export function campaignEdit(form: CampaignForm, campaign: Campaign, setting: Setting): Edit {
  const currency = currencyOf(campaign);
  const ended = (campaign.endTime ?? Infinity) < setting.now;
  const entries = {
    name: parseName(form.name),
    dailyBudget: parseMoney(form.dailyBudget, currency),
    endTime:
      ended && form.totalBudget?.trim()
        ? { problem: ENDED }
        : endTimeIn(form, campaign, paceIn(form, campaign, setting)),
    targetCpa: parseMoney(form.targetCpa, currency),
    status: { value: form.status },
  };
  const saved = campaignForm(campaign);
  const edited = PLAIN_FIELDS.filter((field) => form[field] !== saved[field]);
  return editOf(campaign, entries, [...edited, 'endTime'], setting.objects);
}
