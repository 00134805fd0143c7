import { NOTHING, partOf, type Source } from './figures';

export interface Demand {
  tapsPerDay: number;
  /** Impressions a day that lead to no tap. */
  viewsPerDay: number;
  installsPerTap: number;
  /** In ten-thousandths. A day's price is within 10% of it. */
  costPerTap: number;
  /** The number of the last day with traffic. */
  lastDay: number;
}

const VIEW_INSTALL_SHARE = 0.08;
const WEEKLY_DRIFT = [0, -0.05, -0.2, -0.1, 0.12, 0.15, 0.08];
/** A term this busy has a tap in the day's first hour, so that today is never empty. */
const BUSY_TAPS_PER_DAY = 8;

/** A number from 0 up to 1 that depends only on the two integers. */
export function noise(first: number, second: number): number {
  let bits = Math.imul(first, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  bits = Math.imul(bits ^ (bits >>> 13), 0x297a2d39);
  return ((bits ^ (bits >>> 16)) >>> 0) / 0x1_0000_0000;
}

/**
 * A day's count is the step in a running total since 1970. Days vary, yet any week is close to the stated rates,
 * so the sample's winners and waste are the same on every date.
 */
export function seededSource(demand: Demand, seed: number, termKey: number): Source {
  const phase = noise(termKey, -1);
  const lead = demand.tapsPerDay >= BUSY_TAPS_PER_DAY ? 0.99 : noise(termKey, -2);
  return ({ number }, hours) => {
    if (number > demand.lastDay) return NOTHING;
    const dawn = unevenTime(number, seed, termKey);
    const dusk = unevenTime(number + 1, seed, termKey);
    const tapsBefore = Math.floor(dawn * demand.tapsPerDay + phase);
    const taps = step(dawn, dusk, demand.tapsPerDay, phase);
    const impressions = taps + step(dawn, dusk, demand.viewsPerDay, phase);
    if (impressions === 0) return NOTHING;
    const installsBefore = Math.floor(tapsBefore * demand.installsPerTap + phase);
    const installs = step(tapsBefore, tapsBefore + taps, demand.installsPerTap, phase);
    const viewInstalls = step(installsBefore, installsBefore + installs, VIEW_INSTALL_SHARE, phase);
    const spend = Math.round(taps * demand.costPerTap * (0.9 + 0.2 * noise(~termKey, number)));
    return partOf({ spend, impressions, taps, installs, viewInstalls }, hours, 24, lead);
  };
}

function unevenTime(day: number, seed: number, termKey: number): number {
  return day + (WEEKLY_DRIFT[day % 7] ?? 0) + 0.15 * noise(seed, day) + 0.25 * noise(termKey, day);
}

function step(from: number, to: number, rate: number, phase: number): number {
  return Math.floor(to * rate + phase) - Math.floor(from * rate + phase);
}
