import * as v from 'valibot';

import { readComplaint } from '@/core/api/complaint';
import type { Send } from '@/core/api/errands';
import { ApiError, type Failure } from '@/core/api/failure';

import { BULK_SIZE, type BulkResult } from '../domain/ads.api';
import { RESOURCES } from './objectReplies';
import { looseId } from './wire';

const TOO_MANY: Failure = {
  kind: 'refused',
  message: `One call can carry at most ${BULK_SIZE} keywords.`,
  unanswered: false,
};
const UNACCOUNTED: Failure = {
  kind: 'platform-fault',
  message: "Apple's reply did not say what became of this keyword.",
  unanswered: true,
};

// An item that cannot be read leaves the others' outcomes standing.
const ItemSchema = v.object({
  correlationId: looseId,
  success: v.nullish(v.boolean()),
  result: v.fallback(v.nullish(RESOURCES.keyword.object), null),
  error: v.optional(v.unknown()),
});
const BulkReply = v.object({ result: v.nullish(v.array(v.fallback(v.nullable(ItemSchema), null)), []) });

function outcomeOf(item: v.InferOutput<typeof ItemSchema> | null | undefined): BulkResult {
  if (!item) return { failure: UNACCOUNTED };
  if (item.success ?? !item.error) return item.result ? { keyword: item.result } : { failure: UNACCOUNTED };
  const { message = 'Apple refused this keyword.', code } = readComplaint(item);
  return { failure: { kind: 'refused', message, code, unanswered: false } };
}

/** Apple answers in any order. The results here are in the order of `bodies`. */
export async function sendKeywords(
  send: Send,
  operation: 'create' | 'update',
  bodies: readonly object[],
): Promise<BulkResult[]> {
  if (bodies.length > BULK_SIZE) throw new ApiError(TOO_MANY);
  if (bodies.length === 0) return [];

  const items = bodies.map((data, index) => ({ correlationId: index + 1, data }));
  const url = `${RESOURCES.keyword.path}/bulk-${operation}`;
  const { result } = await send(
    { method: 'POST', url, data: { allowPartialSuccess: true, items } },
    BulkReply,
  );
  const answers = new Map(result.map((item) => [item?.correlationId, item]));
  return items.map(({ correlationId }) => outcomeOf(answers.get(correlationId)));
}
