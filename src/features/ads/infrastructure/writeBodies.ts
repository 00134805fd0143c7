// What is sent in each write. JSON leaves out a key whose value is undefined, and Apple then keeps that field.
import type { ProductPage } from '../domain/catalog.types';
import type { AdGroupDraft, CampaignDraft, KeywordDraft, NegativeDraft } from '../domain/draft.types';
import type { Money } from '../domain/money.types';
import { SEARCH_RESULTS } from '../domain/object.rules';
import type { Patch } from '../domain/object.types';
import { wireTime } from './wire';

function manualBidding(bid?: Money | null): object {
  return { bidStrategyType: 'MANUAL_CPT', bidStrategyGoal: 'TAP', bid };
}

/** On a campaign, `bid` is the target CPA. */
function maximizeConversions(targetCpa: Money | null): object {
  return { bidStrategyType: 'MAX_CONVERSIONS', bidStrategyGoal: 'INSTALL', bid: targetCpa };
}

function timeOrAbsent(instant: number | null | undefined): string | undefined {
  return typeof instant === 'number' ? wireTime(instant) : undefined;
}

export function campaignChanges({
  status,
  name,
  dailyBudget,
  targetCpa,
  endTime,
  placements,
}: Patch): object {
  return {
    status,
    name,
    dailyBudget: dailyBudget && { value: dailyBudget },
    bidStrategy: targetCpa === undefined ? undefined : maximizeConversions(targetCpa),
    endTime: endTime === null ? null : timeOrAbsent(endTime),
    targeting: placements && { supplyPlacement: { include: placements } },
  };
}

export function adGroupChanges({ status, name, defaultBid, cpaGoal, searchMatch, endTime }: Patch): object {
  return {
    status,
    name,
    bidStrategy: defaultBid === undefined ? undefined : manualBidding(defaultBid),
    cpaCap: cpaGoal && { value: cpaGoal },
    automatedKeywordsOptIn: searchMatch,
    endTime: endTime === null ? null : timeOrAbsent(endTime),
  };
}

export function keywordChanges({ id, patch }: { id: number; patch: Patch }): object {
  return { id, status: patch.status, bid: patch.bid };
}

function frenchAnswer(frenchBusiness: boolean): object {
  const responseValue = frenchBusiness ? 'FRENCH_BUSINESS' : 'NOT_FRENCH_BUSINESS';
  return { regulationType: 'CAMPAIGN_SAPIN_LAW', responseValue };
}

function invoiceDetail(invoice: NonNullable<CampaignDraft['invoice']>): object {
  return {
    primaryBuyerName: invoice.buyerName,
    primaryBuyerEmail: invoice.buyerEmail,
    billingEmail: invoice.billingEmail,
    clientName: invoice.clientName ?? undefined,
    orderNumber: invoice.orderNumber ?? undefined,
  };
}

export function newCampaign(adAccountId: number, draft: CampaignDraft): object {
  const { bidding, frenchBusiness, invoice } = draft;
  return {
    adAccountId,
    name: draft.name,
    promotedObjectType: 'APPSTORE_APP',
    promotedObjectId: String(draft.adamId),
    billingEvent: 'TAPS',
    status: 'PAUSED',
    dailyBudget: { value: draft.dailyBudget },
    targeting: {
      supplySource: { include: ['APPSTORE'] },
      supplyPlacement: { include: [SEARCH_RESULTS] },
      countryOrRegion: { include: draft.countries },
    },
    bidStrategy: bidding.bidStrategy === 'MANUAL' ? manualBidding() : maximizeConversions(bidding.targetCpa),
    startTime: timeOrAbsent(draft.startTime),
    endTime: timeOrAbsent(draft.endTime),
    regulationResponses: frenchBusiness === null ? undefined : [frenchAnswer(frenchBusiness)],
    invoiceDetail: invoice ? invoiceDetail(invoice) : undefined,
  };
}

export function newAdGroup({
  campaignId,
  name,
  defaultBid,
  searchMatch,
  automated,
  startTime,
}: AdGroupDraft): object {
  return {
    campaignId,
    name,
    pricingModel: 'CPT',
    status: 'ENABLED',
    startTime: timeOrAbsent(startTime),
    automatedKeywordsOptIn: searchMatch || automated,
    automatedKeywordsRequired: automated || undefined,
    bidStrategy: defaultBid ? manualBidding(defaultBid) : undefined,
  };
}

export function newKeyword({ adGroupId, text, matchType, bid }: KeywordDraft): object {
  return { adGroupId, text, matchType, status: 'ENABLED', bid: bid ?? undefined };
}

export function newNegative({ campaignId, adGroupId, text, matchType }: NegativeDraft): object {
  // Apple takes exactly one parent.
  const parent = adGroupId === null ? { campaignId } : { adGroupId };
  return { ...parent, text, matchType, status: 'ENABLED' };
}

export function newCreative(adamId: number, page: ProductPage): object {
  return {
    name: page.name,
    creativeType: 'CUSTOM_PRODUCT_PAGE',
    creativeSpec: {},
    destination: {
      destinationType: 'APP_STORE_PRODUCT_PAGE',
      parameters: { adamId: String(adamId), productPageId: page.id },
    },
  };
}
