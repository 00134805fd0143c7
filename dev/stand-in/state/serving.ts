import type { Account } from './account';
import { type AdGroup, type Campaign, type Keyword, SEARCH_RESULTS } from './model';

export interface Serving {
  systemStatus: 'RUNNING' | 'NOT_RUNNING';
  systemStatusReasons: string[];
  systemStatusLimitingReasons: string[];
  displayStatus: string;
}

/** Works out what is serving, and why not. It remembers its answers, so use one for a single reply. */
export class ServingStates {
  private readonly known = new Map<Campaign | AdGroup, Serving>();
  private readonly account: Account;

  constructor(account: Account) {
    this.account = account;
  }

  campaign(campaign: Campaign): Serving {
    return this.serving(campaign, () => {
      const groups = this.account.adGroups.under(campaign.id);
      return {
        AD_ACCOUNT_PAYMENT_ISSUES: this.account.profile.systemStatusReasons.length > 0,
        SAPIN_LAW_FRENCH_BIZ_UNKNOWN:
          campaign.countries.includes('FR') && campaign.franceAnswer === 'NOT_ANSWERED',
        AD_GROUPS_MISSING: groups.length === 0,
        AD_GROUPS_NOT_RUNNING: groups.length > 0 && groups.every((group) => group.status === 'PAUSED'),
        AUTOMATED_KEYWORDS_REQUIRED_AD_GROUP_MISSING:
          campaign.strategy === 'MAX_CONVERSIONS' && !groups.some((group) => group.automated),
      };
    });
  }

  adGroup(group: AdGroup): Serving {
    return this.serving(group, () => {
      const campaign = this.account.campaigns.get(group.campaignId);
      const needsKeywords = campaign.placement === SEARCH_RESULTS && !group.searchMatch;
      return {
        CAMPAIGN_NOT_RUNNING: this.campaign(campaign).systemStatus !== 'RUNNING',
        KEYWORDS_MISSING: needsKeywords && this.account.keywords.under(group.id).length === 0,
      };
    });
  }

  keywordDisplayStatus(keyword: Keyword): string {
    if (keyword.deleted) return 'DELETED';
    if (keyword.status === 'PAUSED') return 'PAUSED';
    const reasons = this.adGroup(this.account.adGroups.get(keyword.adGroupId)).systemStatusReasons;
    if (reasons.includes('CAMPAIGN_NOT_RUNNING')) return 'CAMPAIGN_ON_HOLD';
    return reasons.length > 0 ? 'AD_GROUP_ON_HOLD' : 'RUNNING';
  }

  private serving(row: Campaign | AdGroup, levelReasons: () => Record<string, boolean>): Serving {
    const known = this.known.get(row);
    if (known) return known;
    const now = this.account.now();
    const candidates = Object.entries({
      DELETED_BY_USER: row.deleted,
      PAUSED_BY_USER: row.status === 'PAUSED',
      SCHEDULE_PENDING: row.startTime > now,
      SCHEDULE_EXPIRED: row.endTime !== null && row.endTime < now,
      ...levelReasons(),
    });
    const reasons = [
      ...candidates.filter(([, holds]) => holds).map(([reason]) => reason),
      ...row.holdReasons,
    ];
    const serving: Serving = {
      systemStatus: reasons.length > 0 ? 'NOT_RUNNING' : 'RUNNING',
      systemStatusReasons: reasons,
      systemStatusLimitingReasons: row.limitingReasons,
      displayStatus: displayStatus(reasons, row.limitingReasons),
    };
    this.known.set(row, serving);
    return serving;
  }
}

/** As on the live service, a paused object with any other problem does not show as paused. */
function displayStatus(reasons: string[], limitingReasons: string[]): string {
  if (reasons.includes('DELETED_BY_USER')) return 'DELETED';
  if (reasons.includes('CAMPAIGN_NOT_RUNNING')) return 'CAMPAIGN_ON_HOLD';
  if (reasons.some((reason) => reason !== 'PAUSED_BY_USER')) return 'ON_HOLD';
  if (limitingReasons.length > 0) return 'LIMITED';
  return reasons.length > 0 ? 'PAUSED' : 'RUNNING';
}
