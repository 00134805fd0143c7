import * as v from 'valibot';
import { demand, errorDetail, Refusal, unlessRefused } from '../http/reply';
import type { Account } from '../state/account';
import type { Row } from '../state/model';
import type { Table } from '../state/table';
import { answerQuery, type FilterRules } from './query';
import type { Call, Routes } from './route';
import { Id, parse } from './schemas';

/** One kind of object: how it reads, and the rules for writing it. The rules refuse or return; they store nothing. */
export interface Resource<T extends Row> {
  path: string;
  table(account: Account): Table<T>;
  filters: FilterRules;
  /** A deleted one gives 404 instead of reading back with `deleted: true`. */
  hidesDeleted?: boolean;
  show(row: T, call: Call): object;
  toCreate(body: unknown, account: Account): Omit<T, keyof Row>;
  toUpdate(body: unknown, row: T, account: Account): Partial<T>;
}

const BulkRequest = v.strictObject({
  allowPartialSuccess: v.optional(v.boolean()),
  items: v.pipe(
    v.array(v.strictObject({ correlationId: Id, data: v.unknown() })),
    v.nonEmpty(),
    v.maxLength(100),
  ),
});

export function notFound(id: number): never {
  throw new Refusal(404, 'ENTITY_NOT_FOUND', `Nothing was found with the id ${id}.`);
}

export function existing<T extends Row>(table: Table<T>, id: number): T {
  const row = table.lookUp(id);
  return row && !row.deleted ? row : notFound(id);
}

function showRow<T extends Row>(resource: Resource<T>, row: T, call: Call): object {
  const { id, deleted, creationTime, modificationTime } = row;
  return {
    id,
    adAccountId: call.account.id,
    deleted,
    creationTime,
    modificationTime,
    ...resource.show(row, call),
  };
}

/** A write that has passed the rules. Calling it stores it, and gives the object as it then reads. */
type Write = () => object;

function creation<T extends Row>(resource: Resource<T>, body: unknown, call: Call): Write {
  const fields = resource.toCreate(body, call.account);
  return () => showRow(resource, resource.table(call.account).add(fields), call);
}

function update<T extends Row>(resource: Resource<T>, id: number, body: unknown, call: Call): Write {
  const table = resource.table(call.account);
  const row = existing(table, id);
  const fields = resource.toUpdate(body, row, call.account);
  const ignored = Object.values(fields).every((value) => value === undefined);
  return () => showRow(resource, ignored ? row : table.edit(id, fields), call);
}

export function resourceRoutes<T extends Row>(resource: Resource<T>): Routes {
  const { path, table } = resource;
  return {
    [`POST ${path}/query`]: (call) =>
      answerQuery(call, table(call.account).all(), resource.filters, (row) => showRow(resource, row, call)),
    [`POST ${path}`]: (call) => ({ result: creation(resource, call.body, call)() }),
    [`PUT ${path}/{id}`]: (call) => ({ result: update(resource, call.id, call.body, call)() }),
    [`GET ${path}/{id}`]: (call) => {
      const rows = table(call.account);
      const row = resource.hidesDeleted
        ? existing(rows, call.id)
        : (rows.lookUp(call.id) ?? notFound(call.id));
      return { result: showRow(resource, row, call) };
    },
    [`DELETE ${path}/{id}`]: ({ account, id }) => {
      table(account).remove(existing(table(account), id).id);
      return {};
    },
  };
}

export function bulkRoutes<T extends Row>(resource: Resource<T>): Routes {
  return {
    [`POST ${resource.path}/bulk-create`]: (call) =>
      answerBulk(call, 'CREATE', (data) => creation(resource, data, call)),
    [`POST ${resource.path}/bulk-update`]: (call) =>
      answerBulk(call, 'UPDATE', (data) => {
        const { id, ...body } = parse(v.looseObject({ id: Id }), data);
        return update(resource, id, body, call);
      }),
  };
}

function answerBulk({ body, fault }: Call, operation: string, check: (data: unknown) => Write): object {
  const { items, allowPartialSuccess } = parse(BulkRequest, body);
  const partial = fault?.type === 'partial' ? fault : null;
  // Every item is checked before any is stored, because one refusal can reject them all.
  const steps = items.map(({ correlationId, data }, index) =>
    unlessRefused<Write>(
      () => {
        demand(!partial?.failed.includes(index), 'items', partial?.message ?? 'This item was refused.');
        const write = check(data);
        return () => ({ correlationId, operation, success: true, result: write() });
      },
      (refusal) => {
        if (!allowPartialSuccess) throw refusal;
        return () => ({ correlationId, operation, success: false, error: errorDetail(refusal.problem) });
      },
    ),
  );
  const results = steps.map((step) => step());
  if (!partial) return { result: results };
  return { result: partial.order?.flatMap((index) => results[index] ?? []) ?? results.reverse() };
}
