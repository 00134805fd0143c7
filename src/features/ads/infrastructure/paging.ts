import PQueue from 'p-queue';
import * as v from 'valibot';

import { READ_SLOTS } from '@/core/api/scheduler';

import type { Listing } from '../domain/ads.api';
import type { Reader } from './wire';

const MOST_ROWS = 100_000;

export interface Page<Row> {
  /** By a key that is the same wherever the row turns up again. */
  rows: Map<unknown, Row>;
  /** How many rows Apple sent, unreadable ones included. */
  received: number;
  totalCount: number | null;
}

export type ReadPage<Row> = (offset: number) => Promise<Page<Row>>;

/** A row that cannot be read is left out, which makes its list incomplete but leaves the rest usable. */
export function pageOf<Row>(
  result: Reader<unknown[]>,
  row: Reader<Row>,
  keyed: (rows: Row[]) => Map<unknown, Row>,
): Reader<Page<Row>> {
  return v.pipe(
    v.object({
      result: v.nullish(result),
      pagination: v.nullish(v.object({ totalCount: v.nullish(v.number()) })),
    }),
    // An empty page can lack either. A reply with neither is not a page, and must not pass for "no spend".
    v.check((reply) => Boolean(reply.result ?? reply.pagination)),
    v.transform((reply) => {
      const sent = reply.result ?? [];
      const rows = sent.flatMap((each) => {
        const parsed = v.safeParse(row, each);
        return parsed.success ? [parsed.output] : [];
      });
      const count = reply.pagination?.totalCount ?? -1;
      // A count that its own page exceeds is no count.
      return { rows: keyed(rows), received: sent.length, totalCount: count >= sent.length ? count : null };
    }),
    v.check(({ rows, received }) => rows.size > 0 || received === 0),
  );
}

function listingOf<Row>(pages: readonly Page<Row>[]): Listing<Row> {
  const distinct = new Map<unknown, Row>();
  for (const page of pages) page.rows.forEach((row, key) => distinct.set(key, row));
  const rows = [...distinct.values()].slice(0, MOST_ROWS);

  // The count can move between pages. Rows have then shifted, and only the highest count is safe.
  const counts = pages.flatMap((page) => page.totalCount ?? []);
  const received = pages.reduce((sum, page) => sum + page.received, 0);
  const totalCount = counts.length > 0 ? Math.max(distinct.size, ...counts) : received;
  const endIsKnown = counts.length > 0 || pages.some((page) => page.received === 0);
  return { rows, totalCount, complete: endIsKnown && rows.length === totalCount };
}

export async function readOnePage<Row>(readPage: ReadPage<Row>, offset = 0): Promise<Listing<Row>> {
  const listing = listingOf([await readPage(offset)]);
  return { ...listing, complete: listing.complete && offset === 0 };
}

/** Once the first page gives the count, the others load side by side. With no count they load in turn. */
export async function readAllPages<Row>(readPage: ReadPage<Row>): Promise<Listing<Row>> {
  const pages: (Page<Row> & { offset: number })[] = [];
  const firstKeys = new Set<unknown>();
  let stopped = false;

  async function take(offset: number): Promise<Page<Row>> {
    const page = await readPage(offset);
    const [firstKey] = page.rows.keys();
    // A page that starts as an earlier one did means that the offset is being ignored.
    if (page.received === 0 || firstKeys.has(firstKey)) stopped = true;
    firstKeys.add(firstKey);
    pages.push({ ...page, offset });
    return page;
  }

  async function takeSpan(start: number, end: number): Promise<void> {
    let offset = start;
    while (offset < end && !stopped) offset += (await take(offset)).received;
  }

  const { received, totalCount } = await take(0);
  const end = Math.min(totalCount ?? MOST_ROWS, MOST_ROWS);
  const spanSize = totalCount === null ? MOST_ROWS : received;
  const spans: (() => Promise<void>)[] = [];
  for (let start = received; start < end && !stopped; start += spanSize) {
    spans.push(() => takeSpan(start, Math.min(start + spanSize, end)));
  }
  await new PQueue({ concurrency: READ_SLOTS }).addAll(spans);

  return listingOf(pages.sort((a, b) => a.offset - b.offset));
}

export function joinListings<Row>(listings: readonly Listing<Row>[]): Listing<Row> {
  return {
    rows: listings.flatMap((listing) => listing.rows),
    totalCount: listings.reduce((sum, listing) => sum + listing.totalCount, 0),
    complete: listings.every((listing) => listing.complete),
  };
}
