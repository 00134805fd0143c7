import * as v from 'valibot';

export const MoneySchema = v.object({ amount: v.pipe(v.string(), v.decimal()), currency: v.string() });

/** Apple's decimal string with its currency. It is never held as a float, and never converted. */
export type Money = v.InferOutput<typeof MoneySchema>;

/** A value ready to show, with the code that follows it when it is an amount. */
export interface Figure {
  value: string;
  currency: string | null;
}
