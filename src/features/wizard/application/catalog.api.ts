import { skipToken } from '@reduxjs/toolkit/query/react';

import { readsApi, type Read } from '@/features/ads/application/reads.api';
import type { ProductPage, PromotedApp } from '@/features/ads/domain/catalog.types';

import type { Draft } from '../domain/wizard.types';

interface OfApp {
  orgId: number;
  adamId: number;
}

/** What Apple offers a new campaign. */
export const catalogApi = readsApi.injectEndpoints({
  endpoints: (build) => ({
    apps: build.query<PromotedApp[], number>({
      query:
        (orgId): Read =>
        ({ ads }) =>
          ads.listApps({ orgId, lane: 'screen' }),
    }),
    eligibleCountries: build.query<string[], OfApp>({
      query:
        ({ orgId, adamId }): Read =>
        ({ ads }) =>
          ads.listEligibleCountries({ orgId, lane: 'screen' }, adamId),
    }),
    productPages: build.query<ProductPage[], OfApp>({
      query:
        ({ orgId, adamId }): Read =>
        ({ ads }) =>
          ads.listProductPages({ orgId, lane: 'screen' }, adamId),
    }),
  }),
});

/** The argument of the reads that wait for an app to be chosen. */
export function ofApp(orgId: number, { app }: Draft): OfApp | typeof skipToken {
  return app ? { orgId, adamId: app.adamId } : skipToken;
}
