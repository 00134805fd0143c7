import Big from 'big.js';

import { dayInZone, startOfDayInZone } from '@/core/format/zones';
import type { Parsed } from '@/core/text/parsed.types';

import { exceeds, isZeroMoney, multiplyMoney } from './money.rules';
import type { Money } from './money.types';
import { moneyText } from './moneyDisplay.rules';
import { parseMoney } from './moneyInput.rules';
import { countDays, shiftDay } from './period.rules';

const LONGEST_RUN_DAYS = 3650;

/** What a total budget is counted against. `firstDay` is today, or a later start. */
export interface Pace {
  dailyBudget: Money;
  firstDay: string;
  timeZone: string;
}

export function paceOf(dailyBudget: Money, startTime: number | null, now: number, timeZone: string): Pace {
  return { dailyBudget, firstDay: dayInZone(Math.max(now, startTime ?? now), timeZone), timeZone };
}

/** Apple has no total budget. An end date caps spend at days × daily budget, so a total becomes an end time. */
export function endTimeForTotal(total: Money, { dailyBudget, firstDay, timeZone }: Pace): Parsed<number> {
  if (isZeroMoney(dailyBudget)) return { problem: 'A total budget needs a daily budget.' };
  const days = Big(total.amount).div(dailyBudget.amount).round(0, Big.roundDown).toNumber();
  if (days < 1) {
    return { problem: `The total must cover at least one day, at ${moneyText(dailyBudget, 'setting')}.` };
  }
  if (days > LONGEST_RUN_DAYS) {
    return { problem: 'That total would last over 10 years. Leave it empty for no limit.' };
  }
  return { value: startOfDayInZone(shiftDay(firstDay, days), timeZone) - 1000 };
}

/** The most that can be spent from the first day to the end. Null with no end, or one that has passed. */
export function totalUntil(endTime: number | null, { dailyBudget, firstDay, timeZone }: Pace): Money | null {
  if (endTime === null || isZeroMoney(dailyBudget)) return null;
  // An end on the stroke of midnight gives its day no time to spend in.
  const days = countDays({ start: firstDay, end: dayInZone(endTime - 1, timeZone) });
  return days > 0 ? multiplyMoney(dailyBudget, days) : null;
}

/** `what` names the amount in the sentence, such as "bid" or "target CPA". */
export function overBudgetProblem(what: string, amount: Money, dailyBudget: Money): string | null {
  if (isZeroMoney(dailyBudget) || !exceeds(amount, dailyBudget)) return null;
  return `The ${what} cannot be more than the daily budget, ${moneyText(dailyBudget, 'setting')}.`;
}

/** Reads a bid or a CPA, which is in the budget's currency and may not exceed it. */
export function parseWithinBudget(text: string, what: string, dailyBudget: Money): Parsed<Money> {
  const parsed = parseMoney(text, dailyBudget.currency);
  const problem = parsed.value && overBudgetProblem(what, parsed.value, dailyBudget);
  return problem ? { problem } : parsed;
}
