import * as v from 'valibot';
import { demand } from '../http/reply';
import type { Call } from './route';
import { Id, parse } from './schemas';

const Filter = v.strictObject({
  field: v.string(),
  operator: v.string(),
  value: v.optional(v.unknown()),
});
type FilterBody = v.InferOutput<typeof Filter>;

export const Filters = v.optional(v.array(Filter), []);
export const Sorting = v.optional(
  v.array(v.strictObject({ field: v.string(), order: v.picklist(['ASC', 'DESC']) })),
  [],
);
export const Offset = v.optional(v.pipe(Id, v.minValue(0)), 0);

export function pageSize(usual: number, most: number): v.GenericSchema<number | undefined, number> {
  return v.optional(v.pipe(Id, v.minValue(1), v.maxValue(most)), usual);
}

const EntityQuery = v.strictObject({
  filters: Filters,
  sorting: Sorting,
  pagination: v.optional(
    v.strictObject({
      offset: Offset,
      pageSize: pageSize(20, 1000),
      fetchTotalCount: v.optional(v.boolean()),
    }),
    { pageSize: undefined },
  ),
});

/** The operators that a field takes, each with the form of its value. */
type Operators = Record<string, v.GenericSchema>;

export interface FilterRules {
  fields: Record<string, Operators>;
  /** A query must filter by at least one of these. */
  needsOneOf?: string[];
}

export function equalsOrIn(value: v.GenericSchema): Operators {
  return { EQUALS: value, IN: v.pipe(v.array(value), v.nonEmpty(), v.maxLength(1000)) };
}

export const BY_ID = equalsOrIn(Id);
export const BY_ONE_ID: Operators = { EQUALS: Id };
export const BY_TEXT = equalsOrIn(v.string());
export const BY_FLAG = equalsOrIn(v.boolean());

/** Refuses the filters that Apple refuses, and gives the rest with their values parsed. */
export function checkFilters(filters: FilterBody[], { fields, needsOneOf }: FilterRules): FilterBody[] {
  const checked = filters.map((filter) => {
    const schema = fields[filter.field]?.[filter.operator];
    demand(
      schema,
      'filters',
      `Cannot filter by ${filter.field} ${filter.operator}.`,
      'INVALID_FIELD_ATTRIBUTE',
    );
    return { ...filter, value: parse(schema, filter.value) };
  });
  const scoped = !needsOneOf || filters.some(({ field }) => needsOneOf.includes(field));
  demand(scoped, 'filters', `A filter by ${needsOneOf?.join(' or ')} is required.`, 'REQUIRED_VALUE_FIELD');
  return checked;
}

export function passes(actual: unknown, { operator, value }: FilterBody): boolean {
  if (operator === 'IS_NULL') return actual === null;
  if (operator === 'IS_NOT_NULL') return actual !== null;
  return Array.isArray(value) ? value.includes(actual) : value === actual;
}

export function sortRows<T>(
  rows: T[],
  sorting: v.InferOutput<typeof Sorting>,
  keys: Record<string, (row: T) => number>,
): void {
  // The sort is stable, so sorting by the last field first leaves it as the tie-breaker.
  for (const { field, order } of [...sorting].reverse()) {
    const key = keys[field];
    demand(key, 'sorting', `Cannot sort by ${field}.`, 'INVALID_FIELD_ATTRIBUTE');
    rows.sort((a, b) => (order === 'ASC' ? key(a) - key(b) : key(b) - key(a)));
  }
}

interface Paging {
  offset: number;
  pageSize: number;
}

/** The reply's `pageSize` is the number of rows returned, as on the live service. */
export function pageOf<T>(rows: T[], asked: Paging, { fault }: Call): { page: T[]; pagination: Paging } {
  const from = fault?.type === 'repeat-page' ? 0 : asked.offset;
  const page = rows.slice(from, from + asked.pageSize);
  return { page, pagination: { offset: asked.offset, pageSize: page.length } };
}

/** Answers `POST /<things>/query`. An empty page has no `result`. */
export function answerQuery<T extends object>(
  call: Call,
  rows: T[],
  rules: FilterRules,
  show: (row: T) => object = (row) => row,
): object {
  const query = parse(EntityQuery, call.body);
  const filters = checkFilters(query.filters, rules);
  const showsDeleted = filters.some(({ field }) => field === 'deleted');
  const found = rows.filter(
    (row) =>
      filters.every((filter) => passes(Reflect.get(row, filter.field), filter)) &&
      (showsDeleted || !Reflect.get(row, 'deleted')),
  );
  sortRows(found, query.sorting, 'id' in rules.fields ? { id: (row) => Number(Reflect.get(row, 'id')) } : {});
  const { page, pagination } = pageOf(found, query.pagination, call);
  return {
    result: page.length > 0 ? page.map(show) : undefined,
    pagination: { ...pagination, totalCount: query.pagination.fetchTotalCount ? found.length : undefined },
  };
}
