import * as v from 'valibot';

import { storedBytes, type RecordFormat } from '@/core/storage/records';
import { AdObjectSchema, type AdObject, type ListScope } from '@/features/ads/domain/object.types';
import { PERIODS, type Period } from '@/features/ads/domain/period.types';

import { listKeysOf, shelfKey } from './copies.rules';
import { ReportSchema, StampSchema, type Holdings, type Part, type Report } from './holdings.types';
import { keywordsOf, listPart, partKey, reportPart } from './parts.rules';
import type { ScreenPart } from './plan.rules';
import { inReportOrder } from './reports.rules';

export const ENTRY_LIMIT = 500_000;
export const CACHE_LIMIT = 4_000_000;
/** Allows for an entry's storage key, its envelope and its card in the index. */
const OVERHEAD = 500;

const EntrySchema = v.variant('kind', [
  v.object({ kind: v.literal('figures'), key: v.string(), report: ReportSchema }),
  v.object({
    kind: v.literal('objects'),
    objects: v.array(AdObjectSchema),
    lists: v.record(v.string(), StampSchema),
  }),
]);

const CardSchema = v.object({
  id: v.string(),
  orgId: v.number(),
  bytes: v.number(),
  /** It belongs to the Campaigns tab, and is evicted last. */
  vital: v.boolean(),
  /** It is from the tail of an account-wide load, and is evicted first. */
  spare: v.optional(v.boolean()),
});

/** A report, or one campaign's objects at one level with the lists that they came from. */
type CacheEntry = v.InferOutput<typeof EntrySchema>;
/** What is known of a stored entry without reading it. */
export type Card = v.InferOutput<typeof CardSchema>;

export const ENTRY_FORMAT: RecordFormat<CacheEntry> = {
  owner: 'account',
  name: 'cache',
  version: 1,
  schema: EntrySchema,
};

/** The cards, oldest first. */
export const INDEX_FORMAT: RecordFormat<Card[]> = {
  owner: 'account',
  name: 'cache-index',
  version: 1,
  schema: v.array(CardSchema),
};

export function entryId(orgId: number, part: ScreenPart): string {
  return `${orgId}:${part.kind === 'list' ? `objects:${shelfKey(part.scope)}` : partKey(part)}`;
}

/** The stored entries that a part can be shown from. */
export function entryIds(orgId: number, part: Part): string[] {
  if (part.kind !== 'owners') return [entryId(orgId, part)];
  return part.campaignIds.flatMap((campaignId) => [
    entryId(orgId, listPart({ level: 'adGroup', campaignId })),
    entryId(orgId, listPart({ level: 'keyword', campaignId })),
  ]);
}

/** The first items, as many as fit into an entry beside the rest of it. */
function fitting<Item>(items: readonly Item[], rest: unknown): Item[] {
  let room = ENTRY_LIMIT - OVERHEAD - storedBytes(rest);
  const fit: Item[] = [];
  for (const item of items) {
    const comma = fit.length > 0 ? 1 : 0;
    room -= comma + storedBytes(item);
    if (room < 0) break;
    fit.push(item);
  }
  return fit;
}

const CUT = { complete: false, cut: true };

function figuresEntry(key: string, report: Report): CacheEntry {
  const rows = fitting(report.rows, { kind: 'figures', key, report: { ...report, rows: [] } });
  return {
    kind: 'figures',
    key,
    report: rows.length < report.rows.length ? { ...report, ...CUT, rows } : report,
  };
}

function bySpend(holdings: Holdings, scope: ListScope, period: Period): readonly AdObject[] {
  if (scope.level !== 'keyword') return holdings.objects.list(scope);
  const shelf = keywordsOf(scope.campaignId);
  const report = [period, ...PERIODS]
    .map((each) => holdings.reports[partKey(reportPart(shelf, each))])
    .find((held) => held);
  return inReportOrder(holdings.objects.list(shelf), report);
}

function objectsEntry(holdings: Holdings, scope: ListScope, period: Period): CacheEntry {
  const stamps = Object.entries(holdings.lists).filter(([key]) =>
    `${key}:`.startsWith(`${shelfKey(scope)}:`),
  );
  const all = bySpend(holdings, scope, period);
  const objects = fitting(
    all,
    stamps.map((stamp) => [stamp, CUT]),
  );
  const shortened = new Set(all.slice(objects.length).flatMap(listKeysOf));
  const lists = stamps.map(
    ([key, stamp]) => [key, shortened.has(key) ? { ...stamp, ...CUT } : stamp] as const,
  );
  return { kind: 'objects', objects, lists: Object.fromEntries(lists) };
}

/** What to store of a part. A list too long for one entry keeps the period's top spenders. */
export function entryFor(holdings: Holdings, part: ScreenPart, period: Period): CacheEntry | null {
  if (part.kind === 'list') return objectsEntry(holdings, part.scope, period);
  const key = partKey(part);
  const report = holdings.reports[key];
  return report ? figuresEntry(key, report) : null;
}

export function cardFor(orgId: number, part: ScreenPart, entry: CacheEntry): Card {
  const vital = part.scope.level === 'campaign' && part.kind !== 'chart';
  return { id: entryId(orgId, part), orgId, bytes: storedBytes(entry) + OVERHEAD, vital };
}

/** The ids to drop so that the rest fit: a sweep's smallest spenders, then the oldest, and the Campaigns tab's last. */
export function evictions(cards: readonly Card[]): string[] {
  let excess = cards.reduce((sum, card) => sum + card.bytes, 0) - CACHE_LIMIT;
  const dropped: string[] = [];
  const inTurn = [
    ...cards.filter(({ spare }) => spare).reverse(),
    ...cards.filter(({ spare, vital }) => !spare && !vital),
    ...cards.filter(({ vital }) => vital),
  ];
  for (const card of inTurn) {
    if (excess <= 0) break;
    excess -= card.bytes;
    dropped.push(card.id);
  }
  return dropped;
}
