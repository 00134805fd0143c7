import { formatDay } from '@/core/format/dates';
import { dayInZone } from '@/core/format/zones';
import { totalUntil } from '@/features/ads/domain/budget.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { MATCH_LABELS, STRATEGY_LABELS } from '@/features/ads/domain/object.rules';

import type { Fact } from './kind.types';
import { plannedGroups } from './kinds/createAdGroup.kind';
import type { CampaignPlan } from './plan.types';
import { endDateText } from './shift.rules';

function amountText(money: Money | null): string | null {
  return money && moneyText(money, 'setting');
}

/** Every answer of a plan, for the wizard's review and the confirm sheet. */
export function planFacts(plan: CampaignPlan, today: string, timeZone: string): Fact[] {
  const { campaign, adGroup } = plan;
  const { bidding, frenchBusiness, invoice, dailyBudget, startTime, endTime } = campaign;
  const startDay = startTime === null ? today : dayInZone(startTime, timeZone);
  const firstDay = startDay > today ? startDay : today;
  const searchMatch = adGroup.searchMatch ? 'On' : 'Off';
  const frenchAnswer = frenchBusiness ? 'Yes' : 'No';
  const answers: [string, string | null | undefined][] = [
    ['App', plan.appName],
    ['Countries', plan.countryNames.join(', ')],
    ['French business', frenchBusiness === null ? null : frenchAnswer],
    ['Daily budget', amountText(dailyBudget)],
    ['Total budget', amountText(totalUntil(endTime, { dailyBudget, firstDay, timeZone }))],
    ['End date', endTime === null ? null : endDateText(endTime, timeZone)],
    ['Bid strategy', STRATEGY_LABELS[bidding.bidStrategy]],
    ['Target CPA', 'targetCpa' in bidding ? amountText(bidding.targetCpa) : null],
    ['Buyer', invoice && `${invoice.buyerName}, ${invoice.buyerEmail}`],
    ['Billing email', invoice?.billingEmail],
    ['Client', invoice?.clientName],
    ['Order number', invoice?.orderNumber],
    ...plannedGroups(plan).map(({ automated, name }): [string, string] => [
      automated ? 'Automated ad group' : 'Ad group',
      name,
    ]),
    ['Default bid', amountText(adGroup.defaultBid)],
    ['Search Match', 'targetCpa' in bidding ? 'On in the automated ad group' : searchMatch],
    ['Start date', startDay === today ? 'Today' : formatDay(startDay, 'withYear')],
    ['Creative', plan.page?.name ?? 'Default product page'],
    ...plan.keywords.map(({ text, matchType, bid }): [string, string] => [
      `Keyword ‘${text}’`,
      bid ? `${MATCH_LABELS[matchType]} · ${amountText(bid)}` : MATCH_LABELS[matchType],
    ]),
  ];
  return answers.flatMap(([label, value]) => (value ? { label, value } : []));
}
