import * as v from 'valibot';

import type { Send } from '@/core/api/errands';

import { pageOf, type Page, type ReadPage } from './paging';
import type { Reader, Resource } from './wire';

export const QUERY_PAGE_SIZE = 1000;

export interface Filter {
  field: string;
  operator: 'EQUALS' | 'IN' | 'IS_NULL' | 'IS_NOT_NULL';
  value?: string | number | readonly number[];
}

export function equals(field: string, value: string | number): Filter {
  return { field, operator: 'EQUALS', value };
}

/** A page whose rows are the `result` itself. */
export function listPage<Row>(row: Reader<Row>, keyOf: (row: Row) => unknown): Reader<Page<Row>> {
  return pageOf(v.array(v.unknown()), row, (rows) => new Map(rows.map((each) => [keyOf(each), each])));
}

export function query<Row>(send: Send, path: string, body: object, page: Reader<Page<Row>>): ReadPage<Row> {
  return (offset) => {
    const pagination = { offset, pageSize: QUERY_PAGE_SIZE, fetchTotalCount: true };
    return send({ method: 'POST', url: `${path}/query`, data: { ...body, pagination } }, page);
  };
}

/** In order of id, so that pages neither overlap nor leave gaps. */
export function queryById<Row extends { id: number }>(
  send: Send,
  { path, object }: Resource<Row>,
  filters: readonly Filter[],
): ReadPage<Row> {
  const page = listPage(object, ({ id }) => id);
  return query(send, path, { filters, sorting: [{ field: 'id', order: 'ASC' }] }, page);
}
