import * as v from 'valibot';
import { dateTime } from '../clock';
import { demand, Refusal } from '../http/reply';
import { type Money, toUnits } from '../money';
import { MATCH_TYPES, STATUSES } from '../state/model';

export const Id = v.pipe(v.number(), v.safeInteger());
export const IdText = v.pipe(v.string(), v.digits(), v.transform(Number));
export const Status = v.picklist(STATUSES);
export const MatchType = v.picklist(MATCH_TYPES);
export const Name = textUpTo(200);
export const KeywordText = textUpTo(80);

export const MoneyBody = v.strictObject({
  amount: v.pipe(
    v.string(),
    v.regex(/^(0|[1-9]\d*)(\.\d{1,2})?$/, 'must be a decimal with at most two places'),
  ),
  currency: v.string(),
});
export const WrappedMoney = v.strictObject({ value: MoneyBody });

export const DateTime = v.pipe(
  v.string(),
  v.check((text) => {
    const instant = Date.parse(`${text}Z`);
    return !Number.isNaN(instant) && dateTime(instant) === text;
  }, 'must be a UTC date-time such as 2027-01-08T09:30:00.000'),
);

export const GOALS = { MANUAL_CPT: 'TAP', MAX_CONVERSIONS: 'INSTALL' } as const;

export const BidStrategy = v.pipe(
  v.strictObject({
    bidStrategyType: v.picklist(['MANUAL_CPT', 'MAX_CONVERSIONS']),
    bidStrategyGoal: v.string(),
    bid: v.nullish(MoneyBody),
  }),
  v.check(
    (strategy) => GOALS[strategy.bidStrategyType] === strategy.bidStrategyGoal,
    'the goal does not suit the type',
  ),
);

function textUpTo(characters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => text.trim() !== '' && Array.from(text).length <= characters,
      `must have 1 to ${characters} characters`,
    ),
  );
}

export function parse<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue) ?? 'body';
  demand(issue.expected !== 'never', field, `Unrecognized field: ${field}.`, 'INVALID_FIELD');
  demand(issue.input !== undefined, field, `${field} is required.`, 'REQUIRED_VALUE_FIELD');
  throw new Refusal(400, 'VALIDATION_ERROR', `${field}: ${issue.message}.`, field);
}

/** The amount of a bid, budget or target, once it is known to be above zero and in the right currency. */
export function positiveAmount(money: Money, currency: string, field: string): string {
  demand(money.currency === currency, field, `The currency must be ${currency}.`);
  demand(toUnits(money.amount) > 0, field, 'The amount must be greater than zero.');
  return money.amount;
}
