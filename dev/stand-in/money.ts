import Big from 'big.js';

export interface Money {
  amount: string;
  currency: string;
}

/** Reports carry four decimals, so spend is counted in whole ten-thousandths and adds up exactly. */
const UNITS = 10_000;

export function toUnits(amount: string): number {
  return new Big(amount).times(UNITS).round().toNumber();
}

export function toAmount(units: number): string {
  return String(Math.round(units) / UNITS);
}

/** Apple's replies drop trailing zeros: "4.00" comes back as "4". */
export function moneyReply(amount: string, currency: string): Money {
  return { amount: new Big(amount).toFixed(), currency };
}
