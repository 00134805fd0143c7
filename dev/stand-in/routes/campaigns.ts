import * as v from 'valibot';
import { demand } from '../http/reply';
import { moneyReply, toUnits } from '../money';
import { ownedApp } from '../samples/apps';
import type { Account } from '../state/account';
import { type Campaign, PLACEMENTS, type Row, SEARCH_RESULTS } from '../state/model';
import { BY_FLAG, BY_ID, BY_TEXT } from './query';
import { resourceRoutes } from './resource';
import type { Call, Routes } from './route';
import { checkSchedule, checkUniqueName } from './rules';
import {
  BidStrategy,
  DateTime,
  GOALS,
  Id,
  IdText,
  Name,
  parse,
  positiveAmount,
  Status,
  WrappedMoney,
} from './schemas';

const Countries = v.strictObject({ include: v.pipe(v.array(v.string()), v.nonEmpty()) });
const Placement = v.strictObject({ include: v.strictTuple([v.picklist(PLACEMENTS)]) });
const Email = v.pipe(v.string(), v.rfcEmail());

const Changeable = v.strictObject({
  name: v.pipe(Name, v.excludes('|', 'must not contain a vertical bar')),
  status: Status,
  dailyBudget: WrappedMoney,
  bidStrategy: BidStrategy,
  targeting: v.partial(v.strictObject({ countryOrRegion: Countries, supplyPlacement: Placement })),
  startTime: v.optional(DateTime),
  endTime: v.nullish(DateTime),
  regulationResponses: v.optional(
    v.array(
      v.strictObject({
        regulationType: v.literal('CAMPAIGN_SAPIN_LAW'),
        responseValue: v.picklist(['FRENCH_BUSINESS', 'NOT_FRENCH_BUSINESS']),
      }),
    ),
  ),
  invoiceDetail: v.optional(
    v.strictObject({
      primaryBuyerName: Name,
      primaryBuyerEmail: Email,
      billingEmail: Email,
      clientName: v.optional(v.string()),
      orderNumber: v.optional(v.string()),
    }),
  ),
});

const Update = v.partial(Changeable);

const Create = v.strictObject({
  ...Changeable.entries,
  adAccountId: Id,
  promotedObjectType: v.literal('APPSTORE_APP'),
  promotedObjectId: IdText,
  billingEvent: v.literal('TAPS'),
  targeting: v.strictObject({
    countryOrRegion: Countries,
    supplyPlacement: Placement,
    supplySource: v.optional(v.strictObject({ include: v.strictTuple([v.literal('APPSTORE')]) })),
  }),
});

type Draft = Omit<Campaign, keyof Row> & { id?: number };

function toCreate(input: unknown, account: Account): Draft {
  const body = parse(Create, input);
  demand(body.adAccountId === account.id, 'adAccountId', 'adAccountId must match X-AP-Context.');
  demand(ownedApp(body.promotedObjectId), 'promotedObjectId', 'This ad account cannot promote that app.');
  const invoiced = account.profile.paymentModel === 'LOC';
  demand(
    !invoiced || body.invoiceDetail,
    'invoiceDetail',
    'invoiceDetail is required.',
    'REQUIRED_VALUE_FIELD',
  );
  checkSchedule(body, null, account.now());
  const blank: Draft = {
    name: body.name,
    status: body.status,
    adamId: body.promotedObjectId,
    currency: account.profile.currency,
    dailyBudget: '0',
    strategy: body.bidStrategy.bidStrategyType,
    targetCpa: null,
    placement: SEARCH_RESULTS,
    countries: [],
    franceAnswer: 'NOT_ANSWERED',
    invoiceDetail: null,
    startTime: account.now(),
    endTime: null,
    holdReasons: [],
    limitingReasons: [],
  };
  return merge(blank, body, account);
}

function toUpdate(input: unknown, campaign: Campaign, account: Account): Draft {
  const body = parse(Update, input);
  checkSchedule(body, campaign, account.now());
  return merge(campaign, body, account);
}

/** Checks only the rules that the request touches, so that a campaign set up against them can still be paused. */
function merge(before: Draft, body: v.InferOutput<typeof Update>, account: Account): Draft {
  const { dailyBudget, bidStrategy, targeting, name = before.name, status = before.status } = body;
  const {
    startTime = before.startTime,
    endTime = before.endTime,
    invoiceDetail = before.invoiceDetail,
  } = body;
  const target = bidStrategy?.bid;
  const after: Draft = {
    ...before,
    name,
    status,
    startTime,
    endTime,
    invoiceDetail,
    dailyBudget: dailyBudget
      ? positiveAmount(dailyBudget.value, before.currency, 'dailyBudget')
      : before.dailyBudget,
    strategy: bidStrategy?.bidStrategyType ?? before.strategy,
    targetCpa:
      target === undefined
        ? before.targetCpa
        : target && positiveAmount(target, before.currency, 'bidStrategy.bid'),
    placement: targeting?.supplyPlacement?.include[0] ?? before.placement,
    countries: targeting?.countryOrRegion?.include ?? before.countries,
    franceAnswer: body.regulationResponses?.[0]?.responseValue ?? before.franceAnswer,
  };
  checkUniqueName(body.name, account.campaigns.list(), before.id);
  if (dailyBudget || bidStrategy || targeting) checkBidding(after, account);
  for (const country of targeting?.countryOrRegion?.include ?? []) {
    const eligible = ownedApp(after.adamId)?.countries.includes(country);
    demand(
      eligible,
      'targeting.countryOrRegion',
      `The app cannot be promoted in ${country}.`,
      'INVALID_COUNTRY_CODE',
    );
  }
  return after;
}

function checkBidding({ id, strategy, targetCpa, dailyBudget, placement }: Draft, account: Account): void {
  const field = 'bidStrategy.bid';
  if (strategy === 'MAX_CONVERSIONS') {
    demand(targetCpa, field, 'Maximize Conversions needs a target CPA.', 'REQUIRED_VALUE_FIELD');
    demand(
      toUnits(targetCpa) < toUnits(dailyBudget),
      field,
      'The target CPA must be below the daily budget.',
    );
    demand(
      placement === SEARCH_RESULTS,
      'targeting.supplyPlacement',
      'Maximize Conversions is for search results only.',
    );
    return;
  }
  demand(
    targetCpa === null,
    field,
    'A campaign with manual bids takes no target CPA.',
    'CAMPAIGN_TARGET_CPA_MUST_BE_NULL',
  );
  const groups = id === undefined ? [] : account.adGroups.under(id);
  const covered = groups.every((group) => toUnits(group.defaultBid) <= toUnits(dailyBudget));
  demand(covered, 'dailyBudget', "The daily budget cannot be below an ad group's default bid.");
}

function show(campaign: Campaign, { account, serving }: Call): object {
  const { name, status, startTime, endTime, currency, strategy, targetCpa, invoiceDetail } = campaign;
  return {
    name,
    status,
    startTime,
    endTime: endTime ?? undefined,
    invoiceDetail,
    promotedObjectType: 'APPSTORE_APP',
    promotedObjectId: String(campaign.adamId),
    billingEvent: 'TAPS',
    paymentModel: account.profile.paymentModel,
    dailyBudget: { value: moneyReply(campaign.dailyBudget, currency) },
    bidStrategy: {
      bidStrategyType: strategy,
      bidStrategyGoal: GOALS[strategy],
      bid: targetCpa && moneyReply(targetCpa, currency),
    },
    targeting: {
      supplySource: { include: ['APPSTORE'] },
      supplyPlacement: { include: [campaign.placement] },
      countryOrRegion: { include: campaign.countries },
    },
    regulationResponses: [{ regulationType: 'CAMPAIGN_SAPIN_LAW', responseValue: campaign.franceAnswer }],
    ...serving.campaign(campaign),
  };
}

export const campaignRoutes: Routes = resourceRoutes<Campaign>({
  path: '/campaigns',
  table: (account) => account.campaigns,
  filters: { fields: { id: BY_ID, name: BY_TEXT, status: BY_TEXT, deleted: BY_FLAG } },
  show,
  toCreate,
  toUpdate,
});
