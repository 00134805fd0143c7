import * as v from 'valibot';
import { demand } from '../http/reply';
import type { Negative } from '../state/model';
import { BY_ID, BY_ONE_ID } from './query';
import { existing, type Resource, resourceRoutes } from './resource';
import type { Routes } from './route';
import { Id, KeywordText, MatchType, parse, Status } from './schemas';

const Create = v.strictObject({
  campaignId: v.optional(Id),
  adGroupId: v.optional(Id),
  text: KeywordText,
  matchType: MatchType,
  status: Status,
});

const negatives: Resource<Negative> = {
  path: '/negative-keywords',
  table: (account) => account.negatives,
  filters: {
    fields: {
      id: BY_ID,
      campaignId: BY_ONE_ID,
      adGroupId: { ...BY_ID, IS_NULL: v.undefined(), IS_NOT_NULL: v.undefined() },
    },
    needsOneOf: ['adGroupId', 'id'],
  },
  hidesDeleted: true,
  show: (negative) => ({ ...negative, adGroupId: negative.adGroupId ?? undefined }),
  toCreate(input, account) {
    const { campaignId, adGroupId, ...body } = parse(Create, input);
    const message = 'Give exactly one of campaignId and adGroupId.';
    if (adGroupId === undefined) {
      demand(campaignId, 'campaignId', message);
      return { ...body, campaignId: existing(account.campaigns, campaignId).id, adGroupId: null };
    }
    demand(campaignId === undefined, 'campaignId', message);
    return { ...body, campaignId: existing(account.adGroups, adGroupId).campaignId, adGroupId };
  },
  toUpdate: (input) => parse(v.pick(Create, ['status']), input),
};

export const negativeRoutes: Routes = resourceRoutes(negatives);
