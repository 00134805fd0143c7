import * as v from 'valibot';

import { BatchSchema, ItemSchema, type Batch, type Item } from './activity.types';

/**
 * A batch as it is stored. What its items share is written once, as a pattern, so that 5,000 keywords with
 * their reasons stay far below the 2 MB that Android can read back from one key.
 */
export const PackedBatchSchema = v.object({
  ...v.omit(BatchSchema, ['items']).entries,
  patterns: v.array(ItemSchema),
  /** Each item's pattern, then its target's id and name, and its `modifiedAt`. */
  rows: v.array(v.tuple([v.number(), v.number(), v.string(), v.nullable(v.number())])),
});

export type PackedBatch = v.InferOutput<typeof PackedBatchSchema>;

function withOwnParts(item: Item, id: number, name: string, modifiedAt: number | null): Item {
  const { change } = item;
  return {
    ...item,
    modifiedAt: modifiedAt ?? undefined,
    change: 'target' in change ? { ...change, target: { ...change.target, id, name } } : change,
  };
}

export function packBatch({ items, ...rest }: Batch): PackedBatch {
  const patterns: Item[] = [];
  const places = new Map<string, number>();
  const rows = items.map((item): PackedBatch['rows'][number] => {
    const pattern = withOwnParts(item, 0, '', null);
    const key = JSON.stringify(pattern);
    const place = places.get(key) ?? patterns.length;
    patterns[place] ??= pattern;
    places.set(key, place);
    const { id, name } = 'target' in item.change ? item.change.target : { id: 0, name: '' };
    return [place, id, name, item.modifiedAt ?? null];
  });
  return { ...rest, patterns, rows };
}

export function unpackBatch({ patterns, rows, ...rest }: PackedBatch): Batch {
  const items = rows.flatMap(([place, ...own]) => {
    const pattern = patterns[place];
    return pattern ? withOwnParts(pattern, ...own) : [];
  });
  return { ...rest, items };
}
