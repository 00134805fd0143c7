import { idleMetrics, sumMetrics } from '@/features/ads/domain/metrics.rules';
import { campaignRef, currencyOf, levelNoun, nameOf, objectKey } from '@/features/ads/domain/object.rules';
import type { ObjectRef, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import type { Metrics, ReportRow } from '@/features/ads/domain/report.types';

import type { Report } from './holdings.types';
import { metricsOf, sumBy } from './reports.rules';
import type { ScopeOf } from './scope.types';

interface Figures {
  key: string;
  name: string;
  /** Null while they are not known, which is never the same as zero. */
  metrics: Metrics | null;
}

interface ObjectLine extends Figures {
  kind: 'object';
  ref: ObjectRef<Pausable['level']> & { adGroupId?: number };
  /** Missing while only a report has named it. */
  object?: Pausable;
}

interface TermLine extends Figures {
  kind: 'term';
  campaignId: number;
  adGroupId: number;
  row: ReportRow;
}

/** Spend that belongs to no object in the list. */
type RemainderLine = Figures &
  ({ kind: 'deleted' } | { kind: 'searchMatch'; campaignId: number; adGroupId: number });

/** One row of any list. */
export type Line = ObjectLine | TermLine | RemainderLine;

/** The objects of one list, which is also the scope of their report. */
export type ChildScope =
  | { level: 'campaign' }
  | { level: 'adGroup'; campaignId: number }
  | { level: 'keyword'; campaignId: number; adGroupId?: number };

function currencyIn(objects: ObjectView, campaignId: number): string | undefined {
  const campaign = objects.find(campaignRef(campaignId));
  return campaign && currencyOf(campaign);
}

export function objectLine(objects: ObjectView, object: Pausable, report: Report | undefined): ObjectLine {
  const currency = currencyIn(objects, object.campaignId);
  const metrics = currency ? metricsOf(report, String(object.id), currency) : null;
  return { kind: 'object', key: objectKey(object), name: nameOf(object), metrics, ref: object, object };
}

/** A report's rows, told apart by whether their object still exists. A held object's name wins. */
export function reportedLines(
  objects: ObjectView,
  scope: ChildScope,
  report: Report | undefined,
): { live: ObjectLine[]; deleted: ReportRow[] } {
  const live: ObjectLine[] = [];
  const deleted: ReportRow[] = [];
  const onlyAdGroupId = scope.level === 'keyword' ? scope.adGroupId : undefined;
  for (const row of report?.rows ?? []) {
    const { adGroupId, metrics } = row;
    if (onlyAdGroupId !== undefined && adGroupId !== onlyAdGroupId) continue;
    const id = Number(row.key);
    const ref = {
      level: scope.level,
      id,
      campaignId: scope.level === 'campaign' ? id : scope.campaignId,
      adGroupId,
    };
    const object = objects.find(ref);
    const name = object ? nameOf(object) : (row.name ?? row.key);
    if (object?.deleted ?? row.deleted) deleted.push(row);
    else live.push({ kind: 'object', key: objectKey(ref), name, metrics, ref, object });
  }
  return { live, deleted };
}

/** Deleted objects' spend counts in the totals, so it gets a line: one for each currency. */
export function deletedLines(level: Pausable['level'], rows: readonly ReportRow[]): Line[] {
  const name = `Deleted ${levelNoun(level)}s`;
  return sumBy(rows, (row) => row.metrics.spend.currency).map(([currency, metrics]) => ({
    kind: 'deleted',
    key: `deleted:${currency}`,
    name,
    metrics,
  }));
}

/** Joins a list of objects with their report, by id. */
export function joinLines(objects: ObjectView, scope: ChildScope, report: Report | undefined): Line[] {
  const { live, deleted } = reportedLines(objects, scope, report);
  const reported = new Set(live.map((line) => line.ref.id));
  const unreported = objects.list(scope).filter((object) => !reported.has(object.id));
  return [
    ...live,
    ...unreported.map((object) => objectLine(objects, object, report)),
    ...deletedLines(scope.level, deleted),
  ];
}

export function termName(row: ReportRow): string {
  return row.name ?? 'Low-volume terms';
}

function termRows(scope: ScopeOf<'keyword' | 'terms'>, report: Report | undefined): ReportRow[] {
  const inAdGroup = report?.rows.filter((row) => row.adGroupId === scope.adGroupId) ?? [];
  if (scope.of === 'keyword') return inAdGroup.filter((row) => row.keyword?.id === scope.keywordId);
  return scope.searchMatchOnly ? inAdGroup.filter((row) => !row.keyword) : inAdGroup;
}

export function termLines(scope: ScopeOf<'keyword' | 'terms'>, report: Report | undefined): Line[] {
  const { campaignId, adGroupId } = scope;
  return termRows(scope, report).map((row) => {
    const { key, metrics } = row;
    return { kind: 'term', key, name: termName(row), metrics, campaignId, adGroupId, row };
  });
}

/** Search Match spend belongs to no keyword. It has a line where it is on, or has been in the period. */
export function searchMatchLines(
  objects: ObjectView,
  scope: ScopeOf<'adGroup'>,
  terms: Report | undefined,
): Line[] {
  const { campaignId, adGroupId } = scope;
  const rows = termRows({ of: 'terms', campaignId, adGroupId, searchMatchOnly: true }, terms);
  const currency = currencyIn(objects, campaignId);
  const switchedOn = objects.find({ level: 'adGroup', id: adGroupId, campaignId })?.searchMatch;
  if (!currency || (!switchedOn && rows.length === 0)) return [];
  const metrics = terms?.complete
    ? (sumMetrics(rows.map((row) => row.metrics)) ?? idleMetrics(currency))
    : null;
  return [{ kind: 'searchMatch', key: 'searchMatch', name: 'Search Match', metrics, campaignId, adGroupId }];
}

export function objectOf(line: Line): Pausable | undefined {
  return line.kind === 'object' ? line.object : undefined;
}

/** What a row's own screen is about. */
export function scopeBelow(line: Line): ScopeOf<Pausable['level'] | 'terms' | 'term'> | null {
  if (line.kind === 'deleted') return null;
  if (line.kind !== 'object') {
    const ids = { campaignId: line.campaignId, adGroupId: line.adGroupId };
    return line.kind === 'term'
      ? { of: 'term', ...ids, termKey: line.key }
      : { of: 'terms', ...ids, searchMatchOnly: true };
  }
  const { level, id, campaignId, adGroupId } = line.ref;
  if (level === 'campaign') return { of: level, campaignId };
  if (level === 'adGroup') return { of: level, campaignId, adGroupId: id };
  return adGroupId === undefined ? null : { of: level, campaignId, adGroupId, keywordId: id };
}

/** Leaves out the lines that only account for spend. */
export function countListed(lines: readonly Line[]): number {
  return lines.filter(({ kind }) => kind === 'object' || kind === 'term').length;
}
