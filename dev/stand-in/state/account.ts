import { dateTime } from '../clock';
import { dateOf, daysBetween, localDay } from '../figures/calendar';
import { exactSource, type FiguresByDate, type PlainFigures, type Source } from '../figures/figures';
import { Series, type Term, Traffic } from '../figures/traffic';
import { toAmount } from '../money';
import { APPS } from '../samples/apps';
import type { Ledger } from './ledger';
import {
  type Ad,
  type AdGroup,
  type Campaign,
  type Creative,
  type Keyword,
  type Negative,
  type Profile,
  SEARCH_RESULTS,
} from './model';
import { Table } from './table';

type Fields<T, Needed extends keyof T = never> = Partial<T> & Pick<T, Needed>;
type WithFigures<T> = T & { figures?: FiguresByDate };
type Scope = Partial<Pick<Term, 'campaignId' | 'adGroupId' | 'keywordId'>>;

/** One ad account's objects and traffic. Nothing here checks Apple's rules: the routes do. */
export class Account {
  readonly id: number;
  readonly profile: Profile;
  readonly campaigns: Table<Campaign>;
  readonly adGroups: Table<AdGroup>;
  readonly keywords: Table<Keyword>;
  readonly negatives: Table<Negative>;
  readonly creatives: Table<Creative>;
  readonly ads: Table<Ad>;
  readonly traffic = new Traffic();
  private readonly ledger: Ledger;

  constructor(profile: Profile, ledger: Ledger, idOffset: number) {
    this.id = profile.id;
    this.profile = profile;
    this.ledger = ledger;
    this.campaigns = new Table(ledger, {
      firstId: 4_400_000_001 + idOffset,
      onDelete: ({ id }) => this.adGroups.under(id).forEach((group) => this.adGroups.remove(group.id)),
    });
    this.adGroups = new Table(ledger, {
      firstId: 5_400_000_001 + idOffset,
      parentOf: (group) => group.campaignId,
      onDelete: ({ id }) => {
        this.keywords.under(id).forEach((keyword) => this.keywords.remove(keyword.id));
        this.ads.under(id).forEach((ad) => this.ads.remove(ad.id));
      },
    });
    // Apple numbers keywords and negatives separately, so their ids collide.
    const firstKeywordId = 6_400_000_001 + idOffset;
    this.keywords = new Table(ledger, { firstId: firstKeywordId, parentOf: (keyword) => keyword.adGroupId });
    this.negatives = new Table(ledger, { firstId: firstKeywordId });
    this.creatives = new Table(ledger, { firstId: 4_100_001 + idOffset });
    this.ads = new Table(ledger, { firstId: 7_400_000_001 + idOffset, parentOf: (ad) => ad.adGroupId });
  }

  now(): string {
    return dateTime(this.ledger.clock.now());
  }

  /** A date in the account's time zone. */
  date(daysAgo = 0): string {
    return dateOf(localDay(this.now(), this.profile.timezone).number - daysAgo);
  }

  totals({ days, ...scope }: Scope & { days: number }): Required<PlainFigures> {
    const period = daysBetween(this.date(days - 1), this.date(), localDay(this.now(), this.profile.timezone));
    const keys = Object.keys(scope) as (keyof Scope)[];
    const terms = this.traffic.terms.filter((term) => keys.every((key) => term[key] === scope[key]));
    const total = new Series(terms).total(period);
    return { ...total, spend: toAmount(total.spend) };
  }

  /** Figures need an ad group to belong to, so giving them also makes one. */
  addCampaign({ figures, ...fields }: WithFigures<Fields<Campaign>> = {}): Campaign {
    const campaign = this.campaigns.add({
      ...this.running(),
      name: `Campaign ${this.campaigns.all().length + 1}`,
      adamId: APPS.pennywell.adamId,
      currency: this.profile.currency,
      dailyBudget: '50.00',
      strategy: fields.targetCpa ? 'MAX_CONVERSIONS' : 'MANUAL_CPT',
      targetCpa: fields.strategy === 'MAX_CONVERSIONS' ? '3.50' : null,
      placement: SEARCH_RESULTS,
      countries: ['US'],
      franceAnswer: 'NOT_ANSWERED',
      invoiceDetail: null,
      ...fields,
    });
    if (figures) this.addAdGroup({ campaignId: campaign.id, figures });
    return campaign;
  }

  /** Figures given here count as Search Match traffic. */
  addAdGroup({ figures, ...fields }: WithFigures<Fields<AdGroup, 'campaignId'>>): AdGroup {
    const group = this.adGroups.add({
      ...this.running(),
      name: `Ad group ${this.adGroups.under(fields.campaignId).length + 1}`,
      defaultBid: '1.00',
      cpaGoal: null,
      searchMatch: Boolean(fields.automated ?? figures),
      automated: false,
      ...fields,
    });
    if (figures) this.addTerm({ adGroupId: group.id, text: null, figures });
    return group;
  }

  /** Figures given here go to a search term with the keyword's own text. */
  addKeyword({ figures, ...fields }: WithFigures<Fields<Keyword, 'adGroupId' | 'text'>>): Keyword {
    const { campaignId } = this.adGroups.get(fields.adGroupId);
    const keyword = this.keywords.add({
      campaignId,
      matchType: 'EXACT',
      status: 'ENABLED',
      bid: '1.00',
      ...fields,
    });
    if (figures)
      this.addTerm({ adGroupId: keyword.adGroupId, keywordId: keyword.id, text: keyword.text, figures });
    return keyword;
  }

  addNegative(fields: Fields<Negative, 'campaignId' | 'text'>): Negative {
    return this.negatives.add({ adGroupId: null, matchType: 'EXACT', status: 'ENABLED', ...fields });
  }

  addTerm(
    fields: Pick<Term, 'adGroupId' | 'text'> & { keywordId?: number | null; figures: FiguresByDate | Source },
  ): void {
    const { adGroupId, text, keywordId = null, figures } = fields;
    const { campaignId } = this.adGroups.get(adGroupId);
    const source = typeof figures === 'function' ? figures : exactSource(figures);
    this.traffic.add({ campaignId, adGroupId, keywordId, text, source });
  }

  private running(): Pick<Campaign, 'status' | 'startTime' | 'endTime' | 'holdReasons' | 'limitingReasons'> {
    return {
      status: 'ENABLED',
      startTime: this.ledger.creationTime(),
      endTime: null,
      holdReasons: [],
      limitingReasons: [],
    };
  }
}
