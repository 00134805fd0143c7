import * as v from 'valibot';

import { readComplaint } from './complaint';
import { ApiError, type Failure } from './failure';
import type { Reply } from './http.types';
import { askedWait } from './rateLimit';

export const UNREADABLE: Failure = {
  kind: 'platform-fault',
  message: "Apple's reply could not be read.",
  unanswered: true,
};

/** Apple said no. `mentions` holds every sentence and field name that it gave. */
export class Refusal extends ApiError {
  readonly mentions: string;

  constructor(failure: Failure, mentions: string) {
    super(failure);
    this.mentions = mentions;
  }
}

const WithErrorSchema = v.object({ error: v.nonNullish(v.unknown()) });

function throttledMessage(reply: Reply): string {
  const minutes = Math.ceil((askedWait(reply) ?? 0) / 60);
  return `Apple is limiting requests. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}

/** A server can quote the request back. */
function without(secret: string, body: unknown): unknown {
  return JSON.parse(JSON.stringify(body ?? null), (_key, value: unknown) =>
    typeof value === 'string' ? value.split(secret).join('…') : value,
  );
}

function errorOf(reply: Reply, secret: string): ApiError {
  const { status } = reply;

  const { message, code, mentions } = readComplaint(without(secret, reply.data));

  if (status === 429) {
    return new ApiError({
      kind: 'throttled',
      message: throttledMessage(reply),
      status,
      code,
      unanswered: false,
    });
  }
  if (status < 300 || (status >= 400 && status < 500)) {
    const reason = message ?? `Apple refused the request (HTTP ${status}).`;
    return new Refusal({ kind: 'refused', message: reason, status, code, unanswered: false }, mentions);
  }
  const reason = message ?? `Apple Ads had a problem (HTTP ${status}).`;
  return new ApiError({ kind: 'platform-fault', message: reason, status, code, unanswered: true });
}

/** The body of a successful reply. Any other throws an `ApiError`, which never holds `secret`. */
export function readReply<Body>(reply: Reply, schema: v.GenericSchema<unknown, Body>, secret: string): Body {
  // Apple also sends errors under a 200.
  if (reply.status >= 300 || v.is(WithErrorSchema, reply.data)) throw errorOf(reply, secret);
  const parsed = v.safeParse(schema, reply.data, { abortEarly: true });
  if (parsed.success) return parsed.output;
  throw new ApiError({
    ...UNREADABLE,
    status: reply.status,
    unreadableAt: v.getDotPath(parsed.issues[0]) ?? undefined,
  });
}
