import * as v from 'valibot';
import { type App, APPS, COUNTRIES, PRODUCT_PAGES } from '../samples/apps';
import { PLACEMENTS } from '../state/model';
import { answerQuery, BY_ONE_ID, BY_TEXT, pageOf } from './query';
import type { Call, Routes } from './route';
import { IdText, parse } from './schemas';

const OWNED_APPS: App[] = Object.values(APPS);
const DEVICE_CLASSES = ['IPHONE', 'IPAD'];

const Search = v.strictObject({
  returnOwnedApps: v.literal('true'),
  offset: v.optional(IdText, '0'),
  limit: v.optional(v.pipe(IdText, v.minValue(1), v.maxValue(50)), '20'),
});

function searchApps(call: Call): object {
  const { offset, limit } = parse(Search, call.query);
  const { page, pagination } = pageOf(OWNED_APPS, { offset, pageSize: limit }, call);
  const result = page.map(({ countries, ...app }) => ({ ...app, countryOrRegionCodes: countries }));
  return {
    result: page.length > 0 ? result : undefined,
    pagination: { ...pagination, totalCount: OWNED_APPS.length },
  };
}

function eligibilities({ adamId, countries }: App): object[] {
  return PLACEMENTS.flatMap((supplyPlacement) =>
    COUNTRIES.flatMap((countryOrRegion) =>
      DEVICE_CLASSES.map((deviceClass) => ({
        adamId,
        supplySource: 'APPSTORE',
        supplyPlacement,
        countryOrRegion,
        deviceClass,
        minAge: 18,
        state: countries.includes(countryOrRegion) ? 'ELIGIBLE' : 'INELIGIBLE',
      })),
    ),
  );
}

export const appRoutes: Routes = {
  'GET /search/apps': searchApps,
  'POST /eligibilities/apps/query': (call) =>
    answerQuery(call, OWNED_APPS.flatMap(eligibilities), {
      fields: {
        adamId: BY_ONE_ID,
        supplyPlacement: BY_TEXT,
        countryOrRegion: BY_TEXT,
        deviceClass: BY_TEXT,
        state: BY_TEXT,
      },
      needsOneOf: ['adamId'],
    }),
  'POST /product-pages/query': (call) =>
    answerQuery(call, PRODUCT_PAGES, { fields: { adamId: BY_ONE_ID }, needsOneOf: ['adamId'] }),
};
