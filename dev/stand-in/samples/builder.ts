import { dayNumberOf } from '../figures/calendar';
import { noise, seededSource } from '../figures/seeded';
import type { Account } from '../state/account';
import { type AdGroup, type Campaign, type Keyword, SEARCH_RESULTS } from '../state/model';
import { toUnits } from '../money';
import { phrase } from './phrases';

/** How something performs. Counts are averages for a day. */
interface Performance {
  taps: number;
  /** Impressions that lead to no tap. */
  views?: number;
  installsPerTap?: number;
  lastSpentDaysAgo?: number;
}

type KeywordPlan = Partial<Keyword> & Pick<Keyword, 'text'> & Performance;

export interface GroupPlan extends Partial<AdGroup> {
  /** Under Maximize Conversions, which shows no bids, it only sets the price of a tap. */
  defaultBid: string;
  topics: string[];
  keywords?: KeywordPlan[];
  /** Generated keywords, which share these taps. Half of them have no activity. */
  longTail?: { count: number; taps: number };
  /** Traffic that belongs to no keyword: Search Match terms, or all of another placement's. */
  unmatched?: { count: number; taps: number };
  negatives?: string[];
}

export interface CampaignPlan extends Partial<Campaign> {
  groups: GroupPlan[];
  negatives?: string[];
  lastSpentDaysAgo?: number;
  /** Its end date was its last day of spend. */
  ended?: boolean;
}

export function buildCampaigns(account: Account, seed: number, plans: CampaignPlan[]): void {
  const builder = new Builder(account, seed);
  plans.forEach((plan) => builder.addCampaign(plan));
}

/** Shares of a whole for ranks from 0, falling off as search volume does. */
function rankShares(count: number): number[] {
  const weights = Array.from({ length: count }, (_, rank) => 1 / (rank + 4));
  const total = weights.reduce((a, b) => a + b, 0);
  return weights.map((weight) => weight / total);
}

/** A keyword's search terms, with their shares of its traffic. Null is the rest, which Apple withholds. */
function termsOf(text: string): [string | null, number][] {
  return [
    [text, 0.6],
    [text.includes('app') ? `${text} ios` : `${text} app`, 0.2],
    [text.endsWith('planner') ? `${text} printable` : `${text} online`, 0.08],
    [null, 0.12],
  ];
}

interface TermPlan extends Performance {
  adGroupId: number;
  keywordId?: number;
  text: string | null;
  /** In ten-thousandths. */
  bid: number;
}

class Builder {
  private readonly account: Account;
  private readonly seed: number;
  private readonly today: number;
  private draws = 0;

  constructor(account: Account, seed: number) {
    this.account = account;
    this.seed = seed + account.id;
    this.today = dayNumberOf(account.date());
  }

  addCampaign({ groups, negatives = [], lastSpentDaysAgo, ended, ...fields }: CampaignPlan): void {
    const endTime = ended ? `${this.account.date(lastSpentDaysAgo)}T23:59:59.000` : null;
    const campaign = this.account.addCampaign({ endTime, ...fields });
    negatives.forEach((text) => this.account.addNegative({ campaignId: campaign.id, text }));
    groups.forEach((group) => this.addGroup(group, campaign, lastSpentDaysAgo));
  }

  private addGroup(plan: GroupPlan, campaign: Campaign, lastSpentDaysAgo?: number): void {
    const { topics, keywords = [], longTail, unmatched, negatives = [], ...fields } = plan;
    const searchMatch = Boolean(unmatched) && campaign.placement === SEARCH_RESULTS;
    const group = this.account.addAdGroup({ campaignId: campaign.id, searchMatch, ...fields });
    for (const text of negatives) {
      this.account.addNegative({ campaignId: campaign.id, adGroupId: group.id, text, matchType: 'BROAD' });
    }
    for (const keyword of [
      ...keywords,
      ...(longTail ? this.longTail(plan, longTail.count, longTail.taps) : []),
    ]) {
      this.addKeyword({ lastSpentDaysAgo, ...keyword }, group, campaign);
    }
    if (!unmatched) return;
    const bid = toUnits(group.defaultBid);
    rankShares(unmatched.count).forEach((share, rank) => {
      const text = rank === 0 ? null : phrase(topics, rank * 7);
      this.addTerm({ adGroupId: group.id, text, bid, taps: unmatched.taps * share, lastSpentDaysAgo });
    });
  }

  private longTail(
    { topics, keywords = [], defaultBid }: GroupPlan,
    count: number,
    taps: number,
  ): KeywordPlan[] {
    const texts = Array.from({ length: count + keywords.length }, (_, index) => phrase(topics, index))
      .filter((text) => !keywords.some((keyword) => keyword.text === text))
      .slice(0, count);
    const shares = rankShares(Math.ceil(count / 2));
    const decimals = defaultBid.includes('.') ? 2 : 0;
    return texts.map((text, rank) => ({
      text,
      taps: taps * (shares[rank] ?? 0),
      matchType: rank % 4 === 3 ? 'BROAD' : 'EXACT',
      status: rank >= shares.length && rank % 23 === 0 ? 'PAUSED' : 'ENABLED',
      bid: (Number(defaultBid) * (0.7 + 0.05 * Math.floor(this.draw() * 9))).toFixed(decimals),
    }));
  }

  private addKeyword(plan: KeywordPlan, group: AdGroup, campaign: Campaign): void {
    const { taps, views, installsPerTap, lastSpentDaysAgo, bid: ownBid = group.defaultBid, ...fields } = plan;
    const shownBid = campaign.strategy === 'MANUAL_CPT' ? ownBid : '0';
    const keyword = this.account.addKeyword({ adGroupId: group.id, bid: shownBid, ...fields });
    if (taps === 0 && !views) return;
    const bid = toUnits(ownBid ?? group.defaultBid);
    for (const [text, share] of termsOf(keyword.text)) {
      this.addTerm({
        adGroupId: group.id,
        keywordId: keyword.id,
        text,
        bid,
        taps: taps * share,
        views: views && views * share,
        installsPerTap,
        lastSpentDaysAgo,
      });
    }
  }

  private addTerm(plan: TermPlan): void {
    const demand = {
      tapsPerDay: plan.taps,
      viewsPerDay: plan.views ?? 0.05 + plan.taps * (9 + 9 * this.draw()),
      installsPerTap: plan.installsPerTap ?? 0.45 + 0.3 * this.draw(),
      costPerTap: plan.bid * (0.75 + 0.1 * this.draw()),
      lastDay: plan.lastSpentDaysAgo === undefined ? Infinity : this.today - plan.lastSpentDaysAgo,
    };
    const figures = seededSource(demand, this.seed, Math.floor(this.draw() * 2 ** 30));
    this.account.addTerm({ adGroupId: plan.adGroupId, keywordId: plan.keywordId, text: plan.text, figures });
  }

  private draw(): number {
    this.draws += 1;
    return noise(this.seed, this.draws);
  }
}
