import * as v from 'valibot';

import type { Send } from '@/core/api/errands';

import type { Ad, Creative, ProductPage, PromotedApp } from '../domain/catalog.types';
import { SEARCH_RESULTS } from '../domain/object.rules';
import { readAllPages } from './paging';
import { equals, listPage, query, queryById } from './queries';
import { id, looseId, text, type Resource } from './wire';

/** The largest that Apple documents for this call. */
const APPS_PAGE_SIZE = 50;

const AppsPage = listPage(
  v.object({ adamId: looseId, appName: text, developerName: text }),
  (app) => app.adamId,
);

const EligibilityPage = listPage(
  v.object({ supplyPlacement: text, countryOrRegion: v.string(), deviceClass: text, state: text }),
  (row) => Object.values(row).join(),
);

const ProductPagesPage = listPage(v.object({ id: v.string(), name: text, state: text }), (page) => page.id);

const creative = v.pipe(
  v.object({
    id,
    destination: v.nullish(v.object({ parameters: v.nullish(v.object({ productPageId: text })) })),
  }),
  v.transform((wire) => ({
    id: wire.id,
    productPageId: wire.destination?.parameters?.productPageId || null,
  })),
);

export const CREATIVES: Resource<Creative> = { path: '/creatives', object: creative };
export const ADS: Resource<Ad> = { path: '/ads', object: v.object({ id, creativeId: id }) };

export async function listApps(send: Send): Promise<PromotedApp[]> {
  const { rows } = await readAllPages((offset) => {
    const params = { returnOwnedApps: true, offset, limit: APPS_PAGE_SIZE };
    return send({ method: 'GET', url: '/search/apps', params }, AppsPage);
  });
  return rows.map((app) => ({ adamId: app.adamId, name: app.appName, developer: app.developerName }));
}

export async function listEligibleCountries(send: Send, adamId: number): Promise<string[]> {
  const filters = [equals('adamId', adamId)];
  const { rows } = await readAllPages(query(send, '/eligibilities/apps', { filters }, EligibilityPage));
  const eligible = rows.filter((row) => row.supplyPlacement === SEARCH_RESULTS && row.state === 'ELIGIBLE');
  return [...new Set(eligible.map((row) => row.countryOrRegion))];
}

export async function listProductPages(send: Send, adamId: number): Promise<ProductPage[]> {
  const filters = [equals('adamId', adamId)];
  const { rows } = await readAllPages(query(send, '/product-pages', { filters }, ProductPagesPage));
  return rows.filter((page) => page.state === 'VISIBLE').map((page) => ({ id: page.id, name: page.name }));
}

export async function listCreatives(send: Send): Promise<Creative[]> {
  return (await readAllPages(queryById(send, CREATIVES, []))).rows;
}

export async function listAds(send: Send, adGroupId: number): Promise<Ad[]> {
  return (await readAllPages(queryById(send, ADS, [equals('adGroupId', adGroupId)]))).rows;
}
