import type { AppDispatch, AppThunk } from '@/bootstrap/store.types';
import type { ReadCall, ReadLane } from '@/core/api/call.types';
import { selectOrg } from '@/features/account/application/account.selectors';
import { readsApi } from '@/features/ads/application/reads.api';
import { campaignRef, currencyOf } from '@/features/ads/domain/object.rules';
import type { ReportRequest } from '@/features/ads/domain/report.types';

import type { FiguresPart, OwnersPart, Part } from '../domain/holdings.types';
import { partKey } from '../domain/parts.rules';
import { toReport } from '../domain/reports.rules';
import { requestFor, windowFor } from '../domain/requests.rules';
import { ownerRefs } from '../domain/sweep.rules';
import { selectHoldings } from './holdings.selectors';
import { readList, readObjects } from './objects.thunks';
import { reportArrived } from './reports.slice';

/** The first three fields name the read. Calls that share them share one request. */
export interface PartRead {
  orgId: number;
  part: Part;
  today: string;
  lane?: ReadLane;
  /** Asks for no more than the start of a long list. */
  startOnly?: boolean;
  /** Where to look for one row's chart, in place of around the row. */
  window?: ReportRequest['window'];
  askedAt?: number;
}

export function ticketOf({ orgId, part, today }: PartRead): string {
  return `${orgId}:${today}:${partKey(part)}`;
}

function readFigures(call: ReadCall, part: FiguresPart, read: PartRead): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads, clock }) => {
    const { orgId, today, startOnly } = read;
    const holdings = selectHoldings(getState(), orgId);
    const campaign = 'campaignId' in part.scope && holdings.objects.find(campaignRef(part.scope.campaignId));
    const currency = campaign ? currencyOf(campaign) : selectOrg(getState(), orgId)?.currency;
    if (!currency) return;

    const fetchedAt = clock.now();
    const window = read.window ?? windowFor(holdings, part, startOnly);
    const listing = await ads.report(call, { ...requestFor(part, today, currency), window });
    // A reply from before midnight must not replace one from after it.
    if (selectHoldings(getState(), orgId).today !== today) return;
    dispatch(
      reportArrived({ orgId, part, report: toReport(part, listing, { today, fetchedAt, startOnly }) }),
    );
  };
}

function readOwners(call: ReadCall, part: OwnersPart): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const refs = ownerRefs(selectHoldings(getState(), call.orgId), part);
    return dispatch(readObjects(call, refs));
  };
}

function readIntoStore(read: PartRead): AppThunk<Promise<unknown>> {
  const { orgId, part, lane = 'screen', startOnly = false } = read;
  const call = { orgId, lane, ticket: ticketOf(read) };
  if (part.kind === 'list') return readList(call, part.scope, { firstPageOnly: startOnly });
  return part.kind === 'owners' ? readOwners(call, part) : readFigures(call, part, read);
}

/** RTK Query shares and tracks each read. What it brings goes to the slices, where other screens find it. */
export const { readPart } = readsApi.injectEndpoints({
  endpoints: (build) => ({
    readPart: build.query<null, PartRead>({
      async queryFn(read, { dispatch }, _options, run) {
        const { error } = await run(() => (dispatch as AppDispatch)(readIntoStore(read)));
        return error ? { error } : { data: null };
      },
      serializeQueryArgs: ({ queryArgs }) => ticketOf(queryArgs),
      keepUnusedDataFor: Infinity,
    }),
  }),
}).endpoints;
