import * as v from 'valibot';
import { demand } from '../http/reply';
import { ownedApp, PRODUCT_PAGES } from '../samples/apps';
import type { Account } from '../state/account';
import { type Ad, type Creative, SEARCH_RESULTS } from '../state/model';
import { BY_ID, BY_ONE_ID } from './query';
import { existing, type Resource, resourceRoutes } from './resource';
import type { Routes } from './route';
import { Id, IdText, Name, parse, Status } from './schemas';

const NewCreative = v.strictObject({
  name: Name,
  creativeType: v.picklist(['CUSTOM_PRODUCT_PAGE', 'DEFAULT_PRODUCT_PAGE']),
  creativeSpec: v.optional(v.strictObject({})),
  destination: v.strictObject({
    destinationType: v.literal('APP_STORE_PRODUCT_PAGE'),
    parameters: v.strictObject({ adamId: IdText, productPageId: v.optional(v.string()) }),
  }),
});

const NewAd = v.strictObject({ adGroupId: Id, creativeId: Id, name: Name, status: Status });

const creatives: Resource<Creative> = {
  path: '/creatives',
  table: (account) => account.creatives,
  filters: { fields: { id: BY_ID, creativeType: { EQUALS: NewCreative.entries.creativeType } } },
  show: ({ name, creativeType, adamId, productPageId }) => ({
    name,
    creativeType,
    destination: {
      destinationType: 'APP_STORE_PRODUCT_PAGE',
      parameters: { adamId: String(adamId), productPageId },
    },
    systemStatus: 'VALID',
    systemStatusReasons: [],
  }),
  toCreate(input, account) {
    const { name, creativeType, destination } = parse(NewCreative, input);
    const { adamId, productPageId = null } = destination.parameters;
    demand(ownedApp(adamId), 'adamId', 'This ad account cannot promote that app.');
    if (creativeType === 'CUSTOM_PRODUCT_PAGE') {
      const page = PRODUCT_PAGES.find(({ id }) => id === productPageId);
      demand(
        page?.adamId === adamId && page.state === 'VISIBLE',
        'productPageId',
        'The app has no such visible page.',
      );
    } else {
      demand(productPageId === null, 'productPageId', 'The default page takes no productPageId.');
      const isFirst = account.creatives.list({ adamId, creativeType }).length === 0;
      demand(isFirst, 'creativeType', 'The app already has a creative for its default page.');
    }
    return { name, creativeType, adamId, productPageId };
  },
  toUpdate: (input) => parse(v.pick(NewCreative, ['name']), input),
};

function checkOnlyEnabledAd(ad: Pick<Ad, 'adGroupId' | 'status'> & { id?: number }, account: Account): void {
  const hasRival = account.ads
    .under(ad.adGroupId)
    .some(({ id, status }) => id !== ad.id && status === 'ENABLED');
  demand(ad.status === 'PAUSED' || !hasRival, 'status', 'An ad group can have only one enabled ad.');
}

const ads: Resource<Ad> = {
  path: '/ads',
  table: (account) => account.ads,
  filters: {
    fields: { id: BY_ID, adGroupId: BY_ONE_ID, campaignId: BY_ONE_ID },
    needsOneOf: ['adGroupId', 'campaignId'],
  },
  show: (ad) =>
    ad.status === 'ENABLED'
      ? { ...ad, systemStatus: 'RUNNING', systemStatusReasons: [], displayStatus: 'RUNNING' }
      : {
          ...ad,
          systemStatus: 'NOT_RUNNING',
          systemStatusReasons: ['PAUSED_BY_USER'],
          displayStatus: 'PAUSED',
        },
  toCreate(input, account) {
    const body = parse(NewAd, input);
    const { campaignId } = existing(account.adGroups, body.adGroupId);
    const { creativeType } = existing(account.creatives, body.creativeId);
    demand(
      creativeType === 'CUSTOM_PRODUCT_PAGE' ||
        account.campaigns.get(campaignId).placement !== SEARCH_RESULTS,
      'creativeId',
      "The campaign's placement does not support this ad.",
      'AD_CAMPAIGN_SUPPLY_SOURCES_NOT_SUPPORTED',
    );
    checkOnlyEnabledAd(body, account);
    return { ...body, campaignId };
  },
  toUpdate(input, ad, account) {
    const body = parse(v.partial(v.pick(NewAd, ['name', 'status'])), input);
    checkOnlyEnabledAd({ ...ad, ...body }, account);
    return body;
  },
};

export const adRoutes: Routes = { ...resourceRoutes(creatives), ...resourceRoutes(ads) };
