import type { Send } from '@/core/api/errands';
import { ApiError } from '@/core/api/failure';
import { UNREADABLE } from '@/core/api/replies';
import { chunk } from '@/core/collections/chunk';

import type { Listing } from '../domain/ads.api';
import type { Level, ListScope, ObjectAt } from '../domain/object.types';
import { budgetFiller } from './budgets';
import { RESOURCES } from './objectReplies';
import { joinListings, readAllPages, readOnePage } from './paging';
import { equals, QUERY_PAGE_SIZE, queryById, type Filter } from './queries';

/** The filters of each query that a list takes. */
function queriesFor(scope: ListScope): Filter[][] {
  if (scope.level === 'campaign') return [[]];
  if (scope.level === 'keyword' && scope.adGroupId !== undefined)
    return [[equals('adGroupId', scope.adGroupId)]];
  const inCampaign = equals('campaignId', scope.campaignId);
  if (scope.level !== 'negative') return [[inCampaign]];
  // Apple lists a campaign's own negatives and its ad groups' only apart.
  return [
    [inCampaign, { field: 'adGroupId', operator: 'IS_NULL' }],
    [inCampaign, { field: 'adGroupId', operator: 'IS_NOT_NULL' }],
  ];
}

async function runQueries<L extends Level>(
  send: Send,
  orgId: number,
  level: L,
  queries: readonly Filter[][],
  read: typeof readAllPages,
): Promise<Listing<ObjectAt<L>>> {
  const listings = await Promise.all(
    queries.map((filters) => read(queryById(send, RESOURCES[level], filters))),
  );
  const { rows, totalCount, complete } = joinListings(listings);
  const living = rows.filter((row) => !row.deleted);
  const withBudget = await budgetFiller(send, orgId, living);
  return { rows: living.map(withBudget), totalCount: totalCount - (rows.length - living.length), complete };
}

export function listObjects<S extends ListScope>(
  send: Send,
  orgId: number,
  scope: S,
  firstPageOnly = false,
): Promise<Listing<ObjectAt<S['level']>>> {
  return runQueries<S['level']>(
    send,
    orgId,
    scope.level,
    queriesFor(scope),
    firstPageOnly ? readOnePage : readAllPages,
  );
}

export async function findObjects<L extends Level>(
  send: Send,
  orgId: number,
  level: L,
  ids: readonly number[],
): Promise<ObjectAt<L>[]> {
  const queries = chunk([...new Set(ids)], QUERY_PAGE_SIZE).map((value): Filter[] => [
    { field: 'id', operator: 'IN', value },
  ]);
  const { rows, complete } = await runQueries(send, orgId, level, queries, readAllPages);
  // The caller takes a missing id for a deleted object, so part of the answer is no answer.
  if (!complete) throw new ApiError(UNREADABLE);
  return rows;
}
