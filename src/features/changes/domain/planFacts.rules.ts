import { formatDay } from '@/core/format/dates';
import { dayInZone } from '@/core/format/zones';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { MATCH_LABELS, STRATEGY_LABELS } from '@/features/ads/domain/object.rules';

import type { Fact } from './kind.types';
import type { CampaignPlan } from './plan.types';

function amountText(money: Money | null): string | null {
  return money && moneyText(money, 'setting');
}

/** Every answer of a plan, for the wizard's review and the confirm sheet. */
export function planFacts(plan: CampaignPlan, timeZone: string): Fact[] {
  const { campaign, adGroup } = plan;
  const { bidding, frenchBusiness, invoice, startTime } = campaign;
  const answers: [string, string | null | undefined][] = [
    ['App', plan.appName],
    ['Countries', plan.countryNames.join(', ')],
    ['French business', frenchBusiness === null ? null : frenchBusiness ? 'Yes' : 'No'],
    ['Daily budget', amountText(campaign.dailyBudget)],
    ['Bid strategy', STRATEGY_LABELS[bidding.bidStrategy]],
    ['Target CPA', 'targetCpa' in bidding ? amountText(bidding.targetCpa) : null],
    ['Buyer', invoice && `${invoice.buyerName}, ${invoice.buyerEmail}`],
    ['Billing email', invoice?.billingEmail],
    ['Client', invoice?.clientName],
    ['Order number', invoice?.orderNumber],
    ['Ad group', adGroup.name],
    ['Default bid', amountText(adGroup.defaultBid)],
    ['Search Match', adGroup.searchMatch || 'targetCpa' in bidding ? 'On' : 'Off'],
    ['Start date', startTime === null ? 'Today' : formatDay(dayInZone(startTime, timeZone), 'withYear')],
    ...plan.keywords.map(({ text, matchType, bid }): [string, string] => [
      `Keyword ‘${text}’`,
      bid ? `${MATCH_LABELS[matchType]} · ${amountText(bid)}` : MATCH_LABELS[matchType],
    ]),
    ['Creative', plan.page?.name ?? 'Default product page'],
  ];
  return answers.flatMap(([label, value]) => (value ? { label, value } : []));
}
