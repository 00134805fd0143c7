import { performance } from 'node:perf_hooks';

export const DAY_MS = 86_400_000;

export type ClockSetting = Date | string | number | (() => number);

export class Clock {
  now: () => number = () => Date.now();

  set(setting: ClockSetting): void {
    if (typeof setting === 'function') {
      this.now = setting;
      return;
    }
    const offset = new Date(setting).getTime() - performance.now();
    this.now = () => Math.round(offset + performance.now());
  }
}

/** Apple writes UTC date-times without the Z. In this form they compare as strings. */
export function dateTime(instant: number): string {
  return new Date(instant).toISOString().slice(0, -1);
}
