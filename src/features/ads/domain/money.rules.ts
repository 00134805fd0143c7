import Big from 'big.js';

import type { Money } from './money.types';

const WHOLE_UNIT_CURRENCIES = ['JPY', 'IDR'];

/** Stops dividing at the four decimals that Apple reports. */
const Average = Big();
Average.DP = 4;
Average.RM = Big.roundDown;

export function currencyDigits(currency: string): number {
  return WHOLE_UNIT_CURRENCIES.includes(currency) ? 0 : 2;
}

export function zeroMoney(currency: string): Money {
  return { amount: '0', currency };
}

export function isZeroMoney({ amount }: Money): boolean {
  return Big(amount).eq(0);
}

/** The exact sum. There is none for an empty list, or across currencies. */
export function sumMoney(amounts: readonly Money[]): Money | null {
  const currency = amounts[0]?.currency;
  if (currency === undefined || amounts.some((money) => money.currency !== currency)) return null;
  return { amount: amounts.reduce((sum, money) => sum.plus(money.amount), Big(0)).toFixed(), currency };
}

/** Below, equal or above as -1, 0 or 1. Two currencies have no order. */
export function compareMoney(a: Money, b: Money): -1 | 0 | 1 | null {
  return a.currency === b.currency ? Big(a.amount).cmp(b.amount) : null;
}

/** Compares as decimals, because Apple answers "4" to "4.00". */
export function sameMoney(a: Money | null, b: Money | null): boolean {
  return a && b ? compareMoney(a, b) === 0 : a === b;
}

export function exceeds(a: Money, b: Money): boolean {
  return compareMoney(a, b) === 1;
}

export function multiplyMoney({ amount, currency }: Money, factor: Big.BigSource): Money {
  return { amount: Big(amount).times(factor).toFixed(), currency };
}

/** Rounds half up to the currency's smallest unit, in the form that Apple accepts. */
export function roundMoney({ amount, currency }: Money): Money {
  return { amount: Big(amount).toFixed(currencyDigits(currency), Big.roundHalfUp), currency };
}

/** Cut rather than rounded, so that the one rounding for display is the only one. */
export function averageMoney({ amount, currency }: Money, count: number): Money | null {
  if (count === 0) return null;
  return { amount: Average(amount).div(count).toFixed(), currency };
}

/** How far an amount moves, in percent to one decimal. There is none from zero, or across currencies. */
export function percentChange(from: Money, to: Money): number | null {
  if (from.currency !== to.currency || isZeroMoney(from)) return null;
  return Big(to.amount).minus(from.amount).times(100).div(from.amount).round(1).toNumber();
}
