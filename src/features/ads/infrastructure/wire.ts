// The forms that values take in Apple's requests and replies.
import Big from 'big.js';
import * as v from 'valibot';

import type { Call } from '@/core/api/errands';

import type { Money } from '../domain/money.types';
import type { MatchType } from '../domain/object.types';

/** Reads a value from a reply. */
export type Reader<Value> = v.GenericSchema<unknown, Value>;

/** Where one kind of object lives, and how it is read. */
export interface Resource<Value> {
  path: string;
  object: Reader<Value>;
}

/** JSON.parse rounds a larger id, which would then name another object. */
export const id = v.pipe(v.number(), v.safeInteger());
/** App ids, and ids in reports, also come as strings. */
export const looseId = v.union([id, v.pipe(v.string(), v.digits(), v.transform(Number), id)]);

// A key that is missing and a key that is null mean the same.
export const text = v.nullish(v.string(), '');
export const flag = v.nullish(v.boolean(), false);
export const codes = v.nullish(v.array(v.string()), []);

export const matchType = v.pipe(
  text,
  v.transform((code): MatchType => (code === 'EXACT' ? 'EXACT' : 'BROAD')),
);

const amount = v.union([
  v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?$/)),
  v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.regex(/^-?\d*\.?\d+(e[+-]?\d{1,2})?$/i))]),
    v.transform((value) => Big(value).toFixed()),
  ),
]);

export const looseMoney = v.object({ amount: v.nullish(amount), currency: text });

export const moneyOrNull = v.pipe(
  v.nullish(looseMoney, {}),
  v.check((money) => !money.amount || money.currency !== ''),
  v.transform((money): Money | null =>
    money.amount ? { amount: money.amount, currency: money.currency } : null,
  ),
);

/** Apple's date-times are in UTC, but do not say so. */
export const instantOrNull = v.pipe(
  text,
  v.transform((time) => {
    const instant = Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`);
    return Number.isNaN(instant) ? null : instant;
  }),
);

export function wireTime(instant: number): string {
  return new Date(instant).toISOString().replace('Z', '');
}

export function resultOf<Value>(result: Reader<Value>): Reader<Value> {
  return v.pipe(
    v.object({ result }),
    v.transform((reply) => reply.result),
  );
}

export function inAccount({ orgId, ...call }: Call & { orgId: number }): Call {
  return { ...call, headers: { 'X-AP-Context': `adAccountId=${orgId}` } };
}
