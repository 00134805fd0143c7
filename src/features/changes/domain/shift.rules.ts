import { formatDay } from '@/core/format/dates';
import { dayInZone } from '@/core/format/zones';
import { percentChange } from '@/features/ads/domain/money.rules';
import type { Figure, Money } from '@/features/ads/domain/money.types';
import { figureText, moneyFigure } from '@/features/ads/domain/moneyDisplay.rules';
import { placementsLabel, statusLabel } from '@/features/ads/domain/object.rules';
import type { Level, Patch } from '@/features/ads/domain/object.types';

import type { Shift } from './kind.types';
import { FIELD_LABELS, isMoney, type Field } from './patch.rules';

interface Reading {
  level: Level;
  timeZone: string;
}

/** The last day on which a campaign with this end time can run. */
export function endDateText(endTime: number, timeZone: string): string {
  return formatDay(dayInZone(endTime - 1, timeZone), 'withYear');
}

function valueWords(values: Patch, field: Field, { level, timeZone }: Reading): string {
  const value = values[field];
  if (field === 'status' && values.status) return statusLabel(level, values.status);
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  if (typeof value === 'number') return endDateText(value, timeZone);
  if (Array.isArray(value)) return placementsLabel(value);
  return typeof value === 'string' ? value : 'None';
}

function amountFigure(money: Money | null): Figure {
  return money ? moneyFigure(money, 'setting') : { value: 'None', currency: null };
}

export function moneyShift(label: string, from: Money | null, to: Money | null): Shift {
  const percent = (from && to && percentChange(from, to)) ?? undefined;
  return { label, from: amountFigure(from), to: amountFigure(to), percent };
}

export function shiftOf(from: Patch, to: Patch, field: Field, reading: Reading): Shift {
  const label = FIELD_LABELS[field];
  const [before = null, after = null] = [from[field], to[field]].map((value) =>
    isMoney(value) ? value : null,
  );
  if (before || after) return moneyShift(label, before, after);
  const words = (values: Patch): Figure => ({ value: valueWords(values, field, reading), currency: null });
  return { label, from: words(from), to: words(to) };
}

/** "Keyword 'budget planner' (Exact) bid 1.20 USD → 1.44 USD". */
export function shiftSentence(subject: string, shifts: readonly Shift[]): string {
  const parts = shifts.map(({ label, from, to, fromNote }) => {
    const before = fromNote ? `${figureText(from)} (${fromNote})` : figureText(from);
    return `${label} ${before} → ${figureText(to)}`;
  });
  return `${subject} ${parts.join(', ')}`;
}
