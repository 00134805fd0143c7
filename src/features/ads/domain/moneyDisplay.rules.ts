import Big from 'big.js';

import { formatNumber } from '@/core/format/numbers';

import { currencyDigits, isZeroMoney, roundMoney } from './money.rules';
import type { Figure, Money } from './money.types';

/** A metric is rounded to its currency's decimals. A setting, such as a bid or a budget, never is. */
export type MoneyUse = 'metric' | 'setting';

function decimalsOf(amount: string): number {
  return amount.split('.')[1]?.length ?? 0;
}

/** The digits to show, before the locale has its say. */
export function shownAmount(money: Money, use: MoneyUse): string {
  const rounded = roundMoney(money);
  // A metric that would round to zero keeps its digits: it is real spend.
  if (use === 'metric' && !isZeroMoney(rounded)) return rounded.amount;
  const exact = Big(money.amount).toFixed();
  return decimalsOf(exact) > currencyDigits(money.currency) ? exact : rounded.amount;
}

export function moneyFigure(money: Money, use: MoneyUse): Figure {
  const amount = shownAmount(money, use);
  return { value: formatNumber(Number(amount), decimalsOf(amount)), currency: money.currency };
}

export function figureText({ value, currency }: Figure): string {
  return currency ? `${value} ${currency}` : value;
}

/** "12.40 EUR", in the device's locale. */
export function moneyText(money: Money, use: MoneyUse): string {
  return figureText(moneyFigure(money, use));
}
