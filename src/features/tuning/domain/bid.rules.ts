import Big from 'big.js';

import type { Parsed } from '@/core/text/parsed.types';
import { parseWithinBudget } from '@/features/ads/domain/budget.rules';
import { multiplyMoney, roundMoney, sameMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';

const PRESETS = [
  { label: '−20%', factor: '0.8' },
  { label: '−10%', factor: '0.9' },
  { label: '+10%', factor: '1.1' },
  { label: '+20%', factor: '1.2' },
];

const USUAL_STEP = '0.05';
/** One unit of these currencies buys far less. */
const SCALED_STEPS: Record<string, string> = { INR: '1', JPY: '5', IDR: '500' };
const LOWEST_STEP = 2;
const HIGHEST_MULTIPLE = 3;

function stepOf(currency: string): Money {
  return { amount: SCALED_STEPS[currency] ?? USUAL_STEP, currency };
}

/** Each works from the bid in force and ignores the slider's step, so 1.20 + 20% is 1.44. */
export function bidPresets(current: Money): { label: string; bid: Money }[] {
  return PRESETS.map(({ label, factor }) => ({ label, bid: roundMoney(multiplyMoney(current, factor)) }));
}

/** The slider counts steps, which keeps its floats away from money. A bid can lie between two. */
export function sliderPosition({ amount, currency }: Money): number {
  return Big(amount).div(stepOf(currency).amount).toNumber();
}

export function bidAtPosition(position: number, currency: string): Money {
  return roundMoney(multiplyMoney(stepOf(currency), Math.round(position)));
}

/** From 0.10, or its like in the currency, to three times the bid. A tiny bid still gets one step to move. */
export function sliderRange(current: Money): { min: number; max: number } {
  const highest = Math.floor(sliderPosition(multiplyMoney(current, HIGHEST_MULTIPLE)));
  return { min: LOWEST_STEP, max: Math.max(highest, LOWEST_STEP + 1) };
}

export function parseNewBid(text: string, current: Money | null, dailyBudget: Money): Parsed<Money> {
  const parsed = parseWithinBudget(text, 'bid', dailyBudget);
  if (parsed.value && sameMoney(parsed.value, current)) {
    return { problem: 'That is the current bid. Choose another amount.' };
  }
  return parsed;
}
