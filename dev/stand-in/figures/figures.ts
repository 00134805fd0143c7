import { toUnits } from '../money';
import { type Day, dayNumberOf } from './calendar';

export interface Figures {
  /** In ten-thousandths of the currency. */
  spend: number;
  impressions: number;
  taps: number;
  installs: number;
  /** The part of `installs` that followed a view and no tap. */
  viewInstalls: number;
}

export type PlainFigures = Partial<Omit<Figures, 'spend'>> & { spend?: string };
export type FiguresByDate = Record<string, PlainFigures>;

/** What had come in after so many hours of a day. */
type Accrual = (hours: number) => Figures;

/** One search term's traffic, or null on an idle day. Every report is a sum of these. */
export type Source = (day: Day) => Accrual | null;

export const NOTHING: Figures = { spend: 0, impressions: 0, taps: 0, installs: 0, viewInstalls: 0 };

// Inside Jest every use of a global is slow, and these run millions of times.
const { floor, max, min, round } = Math;

const HOURLY_WEIGHTS = [3, 2, 1, 1, 1, 2, 3, 5, 6, 6, 6, 6, 7, 6, 6, 6, 6, 7, 8, 9, 9, 8, 6, 4];
const WEIGHT_BEFORE_HOUR = Array.from({ length: 25 }, (_, hour) =>
  HOURLY_WEIGHTS.slice(0, hour).reduce((total, weight) => total + weight, 0),
);

export function isIdle(figures: Figures): boolean {
  return figures.spend + figures.impressions + figures.taps + figures.installs === 0;
}

export function addTo(total: Figures, part: Figures, sign = 1): Figures {
  total.spend += sign * part.spend;
  total.impressions += sign * part.impressions;
  total.taps += sign * part.taps;
  total.installs += sign * part.installs;
  total.viewInstalls += sign * part.viewInstalls;
  return total;
}

export function sum(parts: Figures[]): Figures {
  return parts.reduce((total, part) => addTo(total, part), { ...NOTHING });
}

/**
 * The part of `whole`, gathered over `outOf` hours, that had come in after `hours` of them. It never shrinks as the
 * hours pass. `lead`, from 0 up to 1, is how early a lone tap comes.
 */
export function partOf(whole: Figures, hours: number, outOf: number, lead: number): Figures {
  if (hours === 0) return NOTHING;
  if (hours >= outOf) return whole;
  const share = (WEIGHT_BEFORE_HOUR[hours] ?? 0) / (WEIGHT_BEFORE_HOUR[outOf] ?? 1);
  const taps = floor(whole.taps * share + lead);
  const tapShare = whole.taps > 0 ? taps / whole.taps : share;
  const viewInstalls = floor(whole.viewInstalls * tapShare);
  return {
    spend: round(whole.spend * tapShare),
    impressions: min(whole.impressions, taps + floor(max(0, whole.impressions - whole.taps) * share + lead)),
    taps,
    installs: viewInstalls + floor((whole.installs - whole.viewInstalls) * tapShare + lead),
    viewInstalls,
  };
}

/** Today's figures count in full, whatever the hour. */
export function exactSource(byDate: FiguresByDate): Source {
  const byDay = new Map(
    Object.entries(byDate).map(([date, { spend = '0', ...counts }]) => [
      dayNumberOf(date),
      { ...NOTHING, ...counts, spend: toUnits(spend) },
    ]),
  );
  return (day) => {
    const whole = byDay.get(day.number);
    return whole ? (hours) => partOf(whole, hours, day.hours, 0.5) : null;
  };
}
