import type { Parsed } from '@/core/text/parsed.types';
import { parseWithinBudget } from '@/features/ads/domain/budget.rules';
import type { Money } from '@/features/ads/domain/money.types';
import type { AdGroup, Campaign, MatchType, ObjectView } from '@/features/ads/domain/object.types';
import {
  ALREADY_A_KEYWORD,
  sameKeyword,
  type AddKeyword,
} from '@/features/changes/domain/kinds/addKeyword.kind';

import { parseOneKeyword } from './oneKeyword.rules';

export interface KeywordForm {
  text: string;
  matchType: MatchType;
  adGroupId: number;
  bid: string;
}

interface KeywordAddition {
  /** Null while there is a problem. */
  change: AddKeyword | null;
  problems: { text?: string; bid?: string };
}

/** The ad groups that take keywords, with the search term's own first. */
export function keywordHomes(campaignId: number, ownId: number | undefined, objects: ObjectView): AdGroup[] {
  return objects
    .list({ level: 'adGroup', campaignId })
    .filter(({ automated }) => !automated)
    .sort((a, b) => Number(b.id === ownId) - Number(a.id === ownId));
}

function parseOwnBid(text: string, { bidStrategy, dailyBudget }: Campaign): Parsed<Money | null> {
  if (bidStrategy !== 'MANUAL' || text.trim() === '') return { value: null };
  return parseWithinBudget(text, 'bid', dailyBudget);
}

export function keywordAddition(form: KeywordForm, campaign: Campaign, objects: ObjectView): KeywordAddition {
  const text = parseOneKeyword(form.text);
  const bid = parseOwnBid(form.bid, campaign);
  const refused = (textProblem?: string): KeywordAddition => ({
    change: null,
    problems: { text: textProblem, bid: bid.problem },
  });
  if (text.problem !== undefined) return refused(text.problem);

  const keyword = {
    campaignId: campaign.id,
    adGroupId: form.adGroupId,
    text: text.value,
    matchType: form.matchType,
  };
  if (sameKeyword(keyword, objects)) return refused(ALREADY_A_KEYWORD);
  if (bid.problem !== undefined) return refused();
  return { change: { kind: 'addKeyword', ...keyword, bid: bid.value }, problems: {} };
}
