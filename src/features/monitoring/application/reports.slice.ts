import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { FiguresPart, Report } from '../domain/holdings.types';
import { partKey } from '../domain/parts.rules';
import { surplusReports } from '../domain/reports.rules';
import { forgetLostOrgs } from './orgs.reducers';

type ReportsState = Record<number, Record<string, Report>>;

const initialState: ReportsState = {};

function keep(state: ReportsState, orgId: number, key: string, report: Report): void {
  const reports = (state[orgId] ??= {});
  delete reports[key];
  for (const surplus of surplusReports(reports, report)) delete reports[surplus];
  // Frozen at the top, so that Immer does not walk its thousands of rows.
  reports[key] = freeze(report);
}

/** Figures by organization and `partKey`. A report carries its own dates, so it cannot show under others. */
export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportArrived(state, { payload }: PayloadAction<{ orgId: number; part: FiguresPart; report: Report }>) {
      keep(state, payload.orgId, partKey(payload.part), payload.report);
    },
    reportRestored(state, { payload }: PayloadAction<{ orgId: number; key: string; report: Report }>) {
      const { orgId, key, report } = payload;
      if (!state[orgId]?.[key]) keep(state, orgId, key, report);
    },
  },
  extraReducers: forgetLostOrgs,
});

export const { reportArrived, reportRestored } = reportsSlice.actions;
