import * as v from 'valibot';

import { MoneySchema } from './money.types';

export const StatusSchema = v.picklist(['ENABLED', 'PAUSED']);
export const MatchTypeSchema = v.picklist(['EXACT', 'BROAD']);

/** Milliseconds since the epoch, as all instants in the app are. */
const instant = v.number();

const common = {
  id: v.number(),
  /** The campaign that it belongs to. A campaign holds its own id here. */
  campaignId: v.number(),
  /** The user's switch. It is PAUSED only where Apple says so. */
  status: StatusSchema,
  /** Apple's time of the last change, which decides between two copies. */
  modifiedAt: instant,
  createdAt: v.optional(instant),
  deleted: v.boolean(),
};

const delivery = {
  /** Apple's display status, such as RUNNING or ON_HOLD. Like the reasons, it is an open set. */
  servingStatus: v.string(),
  servingReasons: v.array(v.string()),
  limitingReasons: v.array(v.string()),
  startTime: v.nullable(instant),
  endTime: v.nullable(instant),
};

const CampaignSchema = v.object({
  level: v.literal('campaign'),
  ...common,
  ...delivery,
  name: v.string(),
  adamId: v.number(),
  countries: v.array(v.string()),
  placements: v.array(v.string()),
  bidStrategy: v.picklist(['MANUAL', 'MAX_CONVERSIONS', 'OTHER']),
  targetCpa: v.nullable(MoneySchema),
  /** Zero for an old campaign that has none. */
  dailyBudget: MoneySchema,
});

const AdGroupSchema = v.object({
  level: v.literal('adGroup'),
  ...common,
  ...delivery,
  name: v.string(),
  defaultBid: v.nullable(MoneySchema),
  cpaGoal: v.nullable(MoneySchema),
  searchMatch: v.boolean(),
  /** The group that Maximize Conversions runs on. It takes no keywords, and only its name can change. */
  automated: v.boolean(),
});

const KeywordSchema = v.object({
  level: v.literal('keyword'),
  ...common,
  adGroupId: v.number(),
  text: v.string(),
  matchType: MatchTypeSchema,
  /** Null when the ad group's default bid applies, and under automated bidding. */
  bid: v.nullable(MoneySchema),
  servingStatus: v.string(),
});

const NegativeSchema = v.object({
  level: v.literal('negative'),
  ...common,
  /** Null at campaign level. */
  adGroupId: v.nullable(v.number()),
  text: v.string(),
  matchType: MatchTypeSchema,
});

export const AdObjectSchema = v.variant('level', [
  CampaignSchema,
  AdGroupSchema,
  KeywordSchema,
  NegativeSchema,
]);

export const PatchSchema = v.partial(
  v.object({
    status: StatusSchema,
    name: v.string(),
    dailyBudget: MoneySchema,
    targetCpa: v.nullable(MoneySchema),
    endTime: v.nullable(instant),
    placements: v.array(v.string()),
    defaultBid: v.nullable(MoneySchema),
    cpaGoal: v.nullable(MoneySchema),
    searchMatch: v.boolean(),
    bid: v.nullable(MoneySchema),
  }),
);

export type Status = v.InferOutput<typeof StatusSchema>;
export type MatchType = v.InferOutput<typeof MatchTypeSchema>;
export type Level = 'campaign' | 'adGroup' | 'keyword' | 'negative';
export type Campaign = v.InferOutput<typeof CampaignSchema>;
export type AdGroup = v.InferOutput<typeof AdGroupSchema>;
export type Keyword = v.InferOutput<typeof KeywordSchema>;
export type Negative = v.InferOutput<typeof NegativeSchema>;
export type AdObject = v.InferOutput<typeof AdObjectSchema>;
export type ObjectAt<L extends Level> = Extract<AdObject, { level: L }>;

/** What can be paused, resumed and edited. */
export type Pausable = Campaign | AdGroup | Keyword;

/** New values for some of an object's fields. A field that is absent stays as it is. */
export type Patch = v.InferOutput<typeof PatchSchema>;

/** Enough to find an object in an organization. Every object is its own reference. */
export interface ObjectRef<L extends Level = Level> {
  level: L;
  id: number;
  campaignId: number;
}

export type InCampaign = { campaignId: number };
export type InAdGroup = InCampaign & { adGroupId: number };

/** One list: the campaigns, or a campaign's children at one level. Keywords can narrow to an ad group. */
export type ListScope =
  | { level: 'campaign' }
  | { level: 'adGroup' | 'negative'; campaignId: number }
  | { level: 'keyword'; campaignId: number; adGroupId?: number };

/** What the app holds of one organization's objects. */
export interface ObjectView {
  /** Also finds an object that is known to be deleted. */
  find<L extends Level>(ref: ObjectRef<L>): ObjectAt<L> | undefined;
  /** Leaves deleted objects out. The array stays the same until that list changes. */
  list<S extends ListScope>(scope: S): readonly ObjectAt<S['level']>[];
}
