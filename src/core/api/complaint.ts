import * as v from 'valibot';

/** What Apple says is wrong, from any of the shapes that its errors take. */
export interface Complaint {
  /** The most specific sentence, or else the code. */
  message?: string;
  code?: string;
  /** Every sentence and field name in it. */
  mentions: string;
}

function orAbsent<Schema extends v.GenericSchema>(
  schema: Schema,
): v.GenericSchema<unknown, v.InferOutput<Schema> | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

const words = orAbsent(v.pipe(v.string(), v.trim(), v.nonEmpty()));
const entry = {
  code: words,
  messageCode: words,
  message: words,
  field: words,
  info: orAbsent(v.object({ field: words })),
};
const entries = orAbsent(v.array(v.object(entry)));
const ErrorSchema = v.object({ ...entry, details: entries, errors: entries });

const BodySchema = v.union([
  v.pipe(
    v.object({ error: v.string(), error_description: words }),
    v.transform((oauth): unknown => ({ code: oauth.error, message: oauth.error_description })),
  ),
  v.pipe(
    v.object({ error: v.nonNullish(v.unknown()) }),
    v.transform(({ error }): unknown => error),
  ),
  v.unknown(),
]);

/** Reads an error reply, or a failed item of a bulk reply. */
export function readComplaint(body: unknown): Complaint {
  const error = v.parse(orAbsent(ErrorSchema), v.parse(BodySchema, body));
  const specificFirst = error ? [...(error.details ?? []), ...(error.errors ?? []), error] : [];
  const code = specificFirst.map((each) => each.code ?? each.messageCode).find(Boolean);
  return {
    message: specificFirst.map((each) => each.message).find(Boolean) ?? code,
    code,
    mentions: specificFirst.flatMap((each) => [each.message, each.field, each.info?.field]).join(' '),
  };
}
