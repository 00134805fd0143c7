import { partOf, type Source } from './figures';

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

// Held here for speed, as in figures.ts.
const { floor, imul, round } = Math;

const VIEW_INSTALL_SHARE = 0.08;
const WEEKLY_DRIFT = [0, -0.05, -0.2, -0.1, 0.12, 0.15, 0.08];
/** Before this hour today has as much as it will have then, so that the sample is never thin at night. */
const HEAD_START_HOURS = 13;

/** A number from 0 up to 1 that depends only on the two integers. */
export function noise(first: number, second: number): number {
  let bits = imul(first, 0x9e3779b1) ^ imul(second + 1, 0x85ebca6b);
  bits = imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  bits = imul(bits ^ (bits >>> 13), 0x297a2d39);
  return ((bits ^ (bits >>> 16)) >>> 0) / 0x1_0000_0000;
}

/**
 * A day's count is the step in a running total since 1970. Days vary, yet any week is close to the stated rates,
 * so the sample's winners and waste are the same on every date.
 */
export function seededSource(demand: Demand, seed: number, termKey: number): Source {
  const phase = noise(termKey, -1);
  const lead = noise(termKey, -2);
  return ({ number, hours: begun }) => {
    if (number > demand.lastDay) return null;
    const dawn = unevenTime(number, seed, termKey);
    const dusk = unevenTime(number + 1, seed, termKey);
    const tapsBefore = floor(dawn * demand.tapsPerDay + phase);
    const taps = step(dawn, dusk, demand.tapsPerDay, phase);
    const impressions = taps + step(dawn, dusk, demand.viewsPerDay, phase);
    if (impressions === 0) return null;
    const installsBefore = floor(tapsBefore * demand.installsPerTap + phase);
    const installs = step(tapsBefore, tapsBefore + taps, demand.installsPerTap, phase);
    const viewInstalls = step(installsBefore, installsBefore + installs, VIEW_INSTALL_SHARE, phase);
    const spend = round(taps * demand.costPerTap * (0.9 + 0.2 * noise(~termKey, number)));
    const whole = { spend, impressions, taps, installs, viewInstalls };
    if (begun >= HEAD_START_HOURS) return (hours) => partOf(whole, hours, 24, lead);
    const soFar = partOf(whole, HEAD_START_HOURS, 24, lead);
    return (hours) => partOf(soFar, hours, begun, lead);
  };
}

function unevenTime(day: number, seed: number, termKey: number): number {
  return day + (WEEKLY_DRIFT[day % 7] ?? 0) + 0.15 * noise(seed, day) + 0.25 * noise(termKey, day);
}

function step(from: number, to: number, rate: number, phase: number): number {
  return floor(to * rate + phase) - floor(from * rate + phase);
}
