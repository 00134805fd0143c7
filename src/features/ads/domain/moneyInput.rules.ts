import { decimalMark } from '@/core/format/numbers';
import type { Parsed } from '@/core/text/parsed.types';

import { currencyDigits, isZeroMoney, roundMoney } from './money.rules';
import type { Money } from './money.types';
import { shownAmount } from './moneyDisplay.rules';

const MOST_WHOLE_DIGITS = 12;

/** Arabic, Persian and full-width keypads. Each run of digits starts on a multiple of 16. */
function toWesternDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\uFF0E]/g, '.')
    .replace(/\uFF0C/g, ',');
}

/** Reads an amount with either decimal mark, in any locale. It refuses whatever it would have to guess. */
export function parseMoney(text: string, currency: string): Parsed<Money> {
  const typed = toWesternDigits(text).trim();
  if (typed === '') return { problem: 'Enter an amount.' };
  if (/^[-\u2212\u2013]/.test(typed)) return { problem: 'The amount cannot be negative.' };
  if (/[^\d.,\s'\u2019\u066C]/.test(typed) || !/\d/.test(typed)) {
    return { problem: 'Use digits only, with no letters or symbols.' };
  }

  const parts = /^(\d*)[.,]?(\d*)$/.exec(typed);
  if (!parts) return { problem: 'Leave out spaces and thousands separators.' };
  const [, whole = '', fraction = ''] = parts;

  const digits = currencyDigits(currency);
  if (fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
    const alternative = digits > 0 ? `, or use at most ${digits} decimals` : '';
    return { problem: `${typed} could mean thousands or decimals. Type ${whole}${fraction}${alternative}.` };
  }
  if (fraction.length > digits) {
    return { problem: digits > 0 ? `Use at most ${digits} decimals.` : `${currency} has no decimals.` };
  }
  if (whole.length > MOST_WHOLE_DIGITS) return { problem: `Use at most ${MOST_WHOLE_DIGITS} digits.` };

  const money = roundMoney({ amount: `0${whole}.${fraction}0`, currency });
  return isZeroMoney(money) ? { problem: 'The amount must be more than zero.' } : { value: money };
}

/** An amount as a money field starts with it: the device's decimal mark, and no grouping. */
export function moneyInputText(money: Money): string {
  return shownAmount(money, 'setting').replace('.', decimalMark());
}
