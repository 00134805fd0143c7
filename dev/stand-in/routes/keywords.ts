import * as v from 'valibot';
import { demand } from '../http/reply';
import { type Money, moneyReply } from '../money';
import { type Campaign, type Keyword, SEARCH_RESULTS } from '../state/model';
import { BY_FLAG, BY_ID, BY_ONE_ID, BY_TEXT } from './query';
import { bulkRoutes, existing, type Resource, resourceRoutes } from './resource';
import type { Call, Routes } from './route';
import { bidAmount } from './rules';
import { Id, KeywordText, MatchType, MoneyBody, parse, Status } from './schemas';

const Create = v.strictObject({
  adGroupId: Id,
  text: KeywordText,
  matchType: MatchType,
  status: Status,
  bid: v.optional(MoneyBody),
});
const Update = v.partial(v.pick(Create, ['status', 'bid']));

/** Under automated bidding Apple answers 200 and drops the bid. */
function acceptedBid(bid: Money | undefined, campaign: Campaign): string | undefined {
  return bid && campaign.strategy === 'MANUAL_CPT' ? bidAmount(bid, campaign, 'bid') : undefined;
}

export function showKeyword(keyword: Keyword, { account, serving }: Call): object {
  const { id, campaignId, adGroupId, text, matchType, status, deleted } = keyword;
  const bid = keyword.bid && moneyReply(keyword.bid, account.campaigns.get(campaignId).currency);
  const displayStatus = serving.keywordDisplayStatus(keyword);
  return { id, campaignId, adGroupId, text, matchType, status, deleted, bid, displayStatus };
}

const keywords: Resource<Keyword> = {
  path: '/keywords',
  table: (account) => account.keywords,
  filters: {
    fields: { id: BY_ID, adGroupId: BY_ID, campaignId: BY_ONE_ID, status: BY_TEXT, deleted: BY_FLAG },
    needsOneOf: ['adGroupId', 'campaignId', 'id'],
  },
  show: showKeyword,
  toCreate(input, account) {
    const body = parse(Create, input);
    const group = existing(account.adGroups, body.adGroupId);
    const campaign = account.campaigns.get(group.campaignId);
    demand(!group.automated, 'adGroupId', 'An automated ad group takes no keywords.');
    demand(
      campaign.placement === SEARCH_RESULTS,
      'adGroupId',
      'Keywords are for search results campaigns only.',
    );
    const unset = campaign.strategy === 'MANUAL_CPT' ? null : '0';
    return { ...body, campaignId: campaign.id, bid: acceptedBid(body.bid, campaign) ?? unset };
  },
  toUpdate(input, keyword, account) {
    const { status, bid } = parse(Update, input);
    return { status, bid: acceptedBid(bid, account.campaigns.get(keyword.campaignId)) };
  },
};

export const keywordRoutes: Routes = { ...resourceRoutes(keywords), ...bulkRoutes(keywords) };
