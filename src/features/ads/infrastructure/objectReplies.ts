import * as v from 'valibot';

import { isZeroMoney, zeroMoney } from '../domain/money.rules';
import type { Money } from '../domain/money.types';
import type { AdGroup, AdObject, Campaign, Keyword, Level, Negative, ObjectAt } from '../domain/object.types';
import { codes, flag, id, instantOrNull, looseId, matchType, moneyOrNull, text, type Resource } from './wire';

const STRATEGIES = new Map<string, Campaign['bidStrategy']>([
  ['MANUAL_CPT', 'MANUAL'],
  ['MAX_CONVERSIONS', 'MAX_CONVERSIONS'],
]);

/** A real bid is above zero. Under automated bidding Apple writes zero for none. */
const bid = v.pipe(
  moneyOrNull,
  v.transform((money): Money | null => (money && !isZeroMoney(money) ? money : null)),
);
const bidStrategy = v.nullish(v.object({ bidStrategyType: text, bid }), {});
const included = v.nullish(v.object({ include: codes }), {});

const CommonSchema = v.object({
  id,
  status: text,
  creationTime: instantOrNull,
  modificationTime: instantOrNull,
  deleted: flag,
});
const DeliverySchema = v.object({
  displayStatus: text,
  systemStatus: text,
  systemStatusReasons: codes,
  systemStatusLimitingReasons: codes,
  startTime: instantOrNull,
  endTime: instantOrNull,
});
const container = { ...CommonSchema.entries, ...DeliverySchema.entries, name: v.string(), bidStrategy };
const phrase = { ...CommonSchema.entries, campaignId: id, text: v.string(), matchType };

function commonOf(
  wire: v.InferOutput<typeof CommonSchema>,
): Pick<AdObject, 'id' | 'status' | 'modifiedAt' | 'createdAt' | 'deleted'> {
  return {
    id: wire.id,
    // Whatever Apple does not call paused may be spending.
    status: wire.status === 'PAUSED' ? 'PAUSED' : 'ENABLED',
    modifiedAt: wire.modificationTime ?? 0,
    createdAt: wire.creationTime ?? undefined,
    deleted: wire.deleted,
  };
}

function deliveryOf(
  wire: v.InferOutput<typeof DeliverySchema>,
): Pick<AdGroup, 'servingStatus' | 'servingReasons' | 'limitingReasons' | 'startTime' | 'endTime'> {
  return {
    servingStatus: wire.displayStatus || wire.systemStatus,
    servingReasons: wire.systemStatusReasons,
    limitingReasons: wire.systemStatusLimitingReasons,
    startTime: wire.startTime,
    endTime: wire.endTime,
  };
}

const campaign = v.pipe(
  v.object({
    ...container,
    promotedObjectId: looseId,
    dailyBudget: v.nullish(v.object({ value: moneyOrNull }), {}),
    targeting: v.nullish(v.object({ countryOrRegion: included, supplyPlacement: included }), {}),
  }),
  v.transform((wire): Campaign => {
    const strategy = STRATEGIES.get(wire.bidStrategy.bidStrategyType) ?? 'OTHER';
    return {
      level: 'campaign',
      ...commonOf(wire),
      ...deliveryOf(wire),
      campaignId: wire.id,
      name: wire.name,
      adamId: wire.promotedObjectId,
      countries: wire.targeting.countryOrRegion.include,
      placements: wire.targeting.supplyPlacement.include,
      bidStrategy: strategy,
      targetCpa: strategy === 'MAX_CONVERSIONS' ? wire.bidStrategy.bid : null,
      // `budgetFiller` supplies the currency of a campaign that has none.
      dailyBudget: wire.dailyBudget.value ?? zeroMoney(''),
    };
  }),
);

const adGroup = v.pipe(
  v.object({
    ...container,
    campaignId: id,
    cpaCap: v.nullish(v.object({ value: bid }), {}),
    automatedKeywordsOptIn: flag,
    automatedKeywordsRequired: flag,
  }),
  v.transform((wire): AdGroup => ({
    level: 'adGroup',
    ...commonOf(wire),
    ...deliveryOf(wire),
    campaignId: wire.campaignId,
    name: wire.name,
    defaultBid: wire.bidStrategy.bid,
    cpaGoal: wire.cpaCap.value,
    searchMatch: wire.automatedKeywordsOptIn,
    automated: wire.automatedKeywordsRequired,
  })),
);

const keyword = v.pipe(
  v.object({ ...phrase, adGroupId: id, bid, displayStatus: text }),
  v.transform((wire): Keyword => ({
    level: 'keyword',
    ...commonOf(wire),
    campaignId: wire.campaignId,
    adGroupId: wire.adGroupId,
    text: wire.text,
    matchType: wire.matchType,
    bid: wire.bid,
    servingStatus: wire.displayStatus,
  })),
);

const negative = v.pipe(
  v.object({ ...phrase, adGroupId: v.nullish(id, null) }),
  v.transform((wire): Negative => ({
    level: 'negative',
    ...commonOf(wire),
    campaignId: wire.campaignId,
    adGroupId: wire.adGroupId,
    text: wire.text,
    matchType: wire.matchType,
  })),
);

export const RESOURCES: { [L in Level]: Resource<ObjectAt<L>> } = {
  campaign: { path: '/campaigns', object: campaign },
  adGroup: { path: '/adgroups', object: adGroup },
  keyword: { path: '/keywords', object: keyword },
  negative: { path: '/negative-keywords', object: negative },
};
