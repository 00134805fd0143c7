import * as v from 'valibot';
import { demand } from '../http/reply';
import { type App, APPS, COUNTRIES, COUNTRY_NAMES, OTHER_APPS, PRODUCT_PAGES } from '../samples/apps';
import { PLACEMENTS } from '../state/model';
import { answerQuery, BY_ONE_ID, BY_TEXT, pageOf } from './query';
import { notFound } from './resource';
import type { Call, Routes } from './route';
import { IdText, parse } from './schemas';

const OWNED_APPS: App[] = Object.values(APPS);
const STORE = [...OWNED_APPS, ...OTHER_APPS];
const DEVICE_CLASSES = ['IPHONE', 'IPAD'];

const Search = v.strictObject({
  returnOwnedApps: v.optional(v.picklist(['true', 'false'])),
  query: v.optional(v.pipe(v.string(), v.minLength(3))),
  offset: v.optional(IdText, '0'),
  limit: v.optional(v.pipe(IdText, v.minValue(1), v.maxValue(50)), '20'),
});

function searchApps(call: Call): object {
  const { returnOwnedApps, query = '', offset, limit } = parse(Search, call.query);
  const ownedOnly = returnOwnedApps === 'true';
  demand(ownedOnly || query, 'query', 'Give a query, or ask for owned apps.', 'REQUIRED_VALUE_FIELD');
  // Apple's search has been seen to find nothing for text outside ASCII.
  const searchable = /^[ -~]*$/.test(query);
  const found = (ownedOnly ? OWNED_APPS : STORE).filter(
    (app) => searchable && app.appName.toLowerCase().includes(query.toLowerCase()),
  );
  const { page, pagination } = pageOf(found, { offset, pageSize: limit }, call);
  const result = page.map(({ countries, ...app }) => ({ ...app, countryOrRegionCodes: countries }));
  return {
    result: page.length > 0 ? result : undefined,
    pagination: { ...pagination, totalCount: found.length },
  };
}

function appDetail({ id }: Call): object {
  const app = STORE.find(({ adamId }) => adamId === id) ?? notFound(id);
  return {
    result: {
      id: String(id),
      appName: app.appName,
      artistName: app.developerName,
      iconPictureUrl: null,
      deviceClasses: DEVICE_CLASSES,
      availableStorefronts: app.countries,
      isPreorder: false,
      primaryLanguage: 'en-US',
      primaryGenre: 'Lifestyle',
    },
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

function supportedCountries(): object[] {
  return Object.entries(COUNTRY_NAMES).map(([countryCode, name]) => ({
    name,
    countryCode,
    adsSupportedLanguages: [],
    adsDefaultLanguages: [],
  }));
}

export const appRoutes: Routes = {
  'GET /search/apps': searchApps,
  'GET /apps/{id}': appDetail,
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
  'POST /metadata/apps/supported-languages/query': (call) =>
    answerQuery(call, supportedCountries(), { fields: {} }),
  'POST /product-pages/query': (call) =>
    answerQuery(call, PRODUCT_PAGES, { fields: { adamId: BY_ONE_ID }, needsOneOf: ['adamId'] }),
};
