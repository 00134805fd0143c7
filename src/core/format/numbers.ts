import { lazyByKey } from './lazy';

const formatterFor = lazyByKey(
  (digits: number) =>
    new Intl.NumberFormat(undefined, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
);

/** A number in the device's locale. Round it first: iOS and Android round differently. */
export function formatNumber(value: number, digits = 0): string {
  return formatterFor(digits).format(value);
}

export function decimalMark(): ',' | '.' {
  return formatNumber(0.5, 1).includes(',') ? ',' : '.';
}

/** "1 keyword", "1,200 keywords". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : plural}`;
}
