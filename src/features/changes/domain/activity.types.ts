import * as v from 'valibot';

import { ChangeSchema } from './change.types';

const ResultSchema = v.object({
  outcome: v.picklist(['sending', 'applied', 'not-applied', 'not-confirmed', 'unverifiable']),
  reason: v.optional(v.string()),
  /** Not applied, though not refused: it never left the device, or was turned away unread, as by a 429. */
  unsent: v.optional(v.literal(true)),
  /** Not applied, and never answered either. */
  lost: v.optional(v.literal(true)),
  /** While an unanswered write is being read back: the latest instant at which it can have been sent. */
  sentBy: v.optional(v.number()),
  /** Apple's time on the object: before sending, and once applied, after. */
  modifiedAt: v.optional(v.number()),
  createdId: v.optional(v.number()),
});

export const ItemSchema = v.object({ change: ChangeSchema, ...ResultSchema.entries });

export const BatchSchema = v.object({
  id: v.string(),
  /** Counts up through the log, whatever happens to the phone's clock. */
  serial: v.number(),
  orgId: v.number(),
  at: v.number(),
  items: v.array(ItemSchema),
  /** Marks a Pause all, and holds the campaigns known to be enabled, by a read or by our own resume. */
  pauseAll: v.optional(v.object({ seenEnabled: v.array(v.number()) })),
  /** A Pause all or a new campaign that has not reached its end. */
  unfinished: v.optional(v.literal(true)),
  /** The user has put away the notice about what it left undone. */
  dismissed: v.optional(v.literal(true)),
});

export type Result = v.InferOutput<typeof ResultSchema>;
export type Outcome = Result['outcome'];
export type Item = v.InferOutput<typeof ItemSchema>;

/** What one Confirm set off. */
export type Batch = v.InferOutput<typeof BatchSchema>;

export interface ItemResult {
  index: number;
  result: Result;
}
