import * as v from 'valibot';
import { demand } from '../http/reply';
import { moneyReply, toUnits } from '../money';
import type { Account } from '../state/account';
import { type AdGroup, type Campaign, type Row, SEARCH_RESULTS } from '../state/model';
import { BY_FLAG, BY_ID, BY_ONE_ID, BY_TEXT } from './query';
import { existing, resourceRoutes } from './resource';
import type { Call, Routes } from './route';
import { bidAmount, checkSchedule, checkUniqueName } from './rules';
import {
  BidStrategy,
  DateTime,
  GOALS,
  Id,
  Name,
  parse,
  positiveAmount,
  Status,
  WrappedMoney,
} from './schemas';

const Update = v.partial(
  v.strictObject({
    name: Name,
    status: Status,
    startTime: DateTime,
    endTime: v.nullable(DateTime),
    bidStrategy: BidStrategy,
    cpaCap: v.nullable(WrappedMoney),
    automatedKeywordsOptIn: v.boolean(),
  }),
);
type Body = v.InferOutput<typeof Update>;

const Create = v.strictObject({
  ...Update.entries,
  campaignId: Id,
  name: Name,
  status: Status,
  pricingModel: v.literal('CPT'),
  automatedKeywordsOptIn: v.boolean(),
  automatedKeywordsRequired: v.optional(v.boolean(), false),
});

function toCreate(input: unknown, account: Account): Omit<AdGroup, keyof Row> {
  const body = parse(Create, input);
  const campaign = existing(account.campaigns, body.campaignId);
  const siblings = account.adGroups.under(campaign.id);
  checkUniqueName(body.name, siblings);
  checkSchedule(body, null, account.now());
  if (body.automatedKeywordsRequired) {
    const field = 'automatedKeywordsRequired';
    demand(
      campaign.strategy === 'MAX_CONVERSIONS',
      field,
      'A campaign with manual bids takes no automated ad group.',
    );
    demand(body.automatedKeywordsOptIn, field, 'An automated ad group needs Search Match.');
    demand(
      !siblings.some((group) => group.automated),
      field,
      'The campaign already has an automated ad group.',
    );
  } else {
    demand(body.startTime, 'startTime', 'startTime is required.', 'REQUIRED_VALUE_FIELD');
  }
  const bid = defaultBid(body, campaign);
  demand(
    bid || campaign.strategy !== 'MANUAL_CPT',
    'bidStrategy.bid',
    'A default bid is required.',
    'REQUIRED_VALUE_FIELD',
  );
  return {
    campaignId: campaign.id,
    name: body.name,
    status: body.status,
    startTime: body.startTime ?? account.now(),
    endTime: body.endTime ?? null,
    defaultBid: bid ?? '0',
    cpaGoal: cpaGoal(body, campaign) ?? null,
    searchMatch: searchMatch(body, campaign) ?? false,
    automated: body.automatedKeywordsRequired,
    holdReasons: [],
    limitingReasons: [],
  };
}

function toUpdate(input: unknown, group: AdGroup, account: Account): Partial<AdGroup> {
  const body = parse(Update, input);
  const campaign = account.campaigns.get(group.campaignId);
  for (const field of Object.keys(body)) {
    demand(
      !group.automated || field === 'name',
      field,
      'Only the name of an automated ad group can be changed.',
    );
  }
  checkUniqueName(body.name, account.adGroups.under(campaign.id), group.id);
  checkSchedule(body, group, account.now());
  const { name, status, startTime, endTime } = body;
  return {
    name,
    status,
    startTime,
    endTime,
    defaultBid: defaultBid(body, campaign),
    cpaGoal: cpaGoal(body, campaign),
    searchMatch: searchMatch(body, campaign),
  };
}

function defaultBid({ bidStrategy }: Body, campaign: Campaign): string | undefined {
  if (!bidStrategy) return undefined;
  const { bid, bidStrategyType } = bidStrategy;
  const field = 'bidStrategy.bid';
  demand(bidStrategyType === campaign.strategy, 'bidStrategy', "The bid strategy must be the campaign's.");
  if (campaign.strategy === 'MAX_CONVERSIONS') {
    demand(!bid || toUnits(bid.amount) === 0, field, 'Maximize Conversions takes no default bid.');
    return undefined;
  }
  demand(bid !== null, field, 'The default bid cannot be cleared.');
  return bid && bidAmount(bid, campaign, field);
}

function cpaGoal({ cpaCap }: Body, campaign: Campaign): string | null | undefined {
  if (!cpaCap) return cpaCap;
  const allowed = campaign.strategy === 'MANUAL_CPT' && campaign.placement === SEARCH_RESULTS;
  demand(allowed, 'cpaCap', 'A CPA cap is for search results campaigns with manual bids only.');
  return positiveAmount(cpaCap.value, campaign.currency, 'cpaCap');
}

function searchMatch({ automatedKeywordsOptIn }: Body, campaign: Campaign): boolean | undefined {
  const allowed = !automatedKeywordsOptIn || campaign.placement === SEARCH_RESULTS;
  demand(allowed, 'automatedKeywordsOptIn', 'Search Match is for search results campaigns only.');
  return automatedKeywordsOptIn;
}

function show(group: AdGroup, { account, serving }: Call): object {
  const { campaignId, name, status, startTime, endTime } = group;
  const { currency, strategy } = account.campaigns.get(campaignId);
  const bid = moneyReply(strategy === 'MANUAL_CPT' ? group.defaultBid : '0', currency);
  return {
    campaignId,
    name,
    status,
    startTime,
    endTime,
    pricingModel: 'CPT',
    bidStrategy: { bidStrategyType: strategy, bidStrategyGoal: GOALS[strategy], bid },
    cpaCap: group.cpaGoal ? { value: moneyReply(group.cpaGoal, currency) } : undefined,
    automatedKeywordsOptIn: group.searchMatch,
    automatedKeywordsRequired: group.automated,
    ...serving.adGroup(group),
  };
}

export const adGroupRoutes: Routes = resourceRoutes<AdGroup>({
  path: '/adgroups',
  table: (account) => account.adGroups,
  filters: { fields: { id: BY_ID, campaignId: BY_ONE_ID, name: BY_TEXT, status: BY_TEXT, deleted: BY_FLAG } },
  show,
  toCreate,
  toUpdate,
});
