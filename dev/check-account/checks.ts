import type { ReadCall } from '@/core/api/call.types';
import type { Credentials } from '@/core/auth/credentials.types';
import { dayInZone } from '@/core/format/zones';
import type { AdsApi } from '@/features/ads/domain/ads.api';
import { hasKeywords } from '@/features/ads/domain/object.rules';
import type { Campaign, ListScope, ObjectAt } from '@/features/ads/domain/object.types';
import type { Org } from '@/features/ads/domain/org.types';
import { periodRange, shiftDay } from '@/features/ads/domain/period.rules';
import type { ReportRequest, ReportRow, ReportScope } from '@/features/ads/domain/report.types';
import type { Findings } from './findings';
import { mismatch } from './sums';

type Reads = Omit<AdsApi, 'writes'>;

const CAMPAIGNS = { level: 'campaign' } as const;
const BY_DAY = { granularity: 'DAILY' } as const;

/** Makes each kind of read once. Below the campaigns it follows one, to spare Apple's request limit. */
class AccountCheck {
  private readonly ads: Reads;
  private readonly findings: Findings;
  private readonly call: ReadCall;
  private readonly today: string;
  private readonly settled: Pick<ReportRequest, 'range' | 'currency'>;
  private readonly byHour: Partial<ReportRequest>;

  constructor(ads: Reads, { orgId, timeZone, currency }: Org, findings: Findings) {
    this.ads = ads;
    this.findings = findings;
    this.call = { orgId, lane: 'screen' };
    this.today = dayInZone(Date.now(), timeZone);
    // Today's figures move between one request and the next, so sums are taken up to yesterday.
    this.settled = { currency, range: periodRange('30D', shiftDay(this.today, -1)) };
    this.byHour = { granularity: 'HOURLY', range: { start: this.settled.range.end, end: this.today } };
  }

  async run(): Promise<void> {
    const campaigns = (await this.objects('campaigns', CAMPAIGNS)) ?? [];
    const totals = await this.campaignReports();
    const bySpend = totals?.flatMap((row) => campaigns.filter(({ id }) => String(id) === row.key)) ?? [];
    const candidates = [...bySpend, ...campaigns];
    const chosen = candidates.find(hasKeywords) ?? candidates[0];

    if (chosen)
      await this.campaign(
        chosen,
        totals?.filter((row) => row.key === String(chosen.id)),
      );
    else this.findings.skip('the lower levels', 'no campaign to follow');
    await this.catalog();
  }

  private async objects<S extends ListScope>(
    name: string,
    scope: S,
  ): Promise<ObjectAt<S['level']>[] | undefined> {
    const rows = await this.findings.list(`list ${name}`, this.ads.listObjects(this.call, scope));
    const ids = rows?.slice(0, 2).map(({ id }) => id) ?? [];
    if (ids.length > 0) {
      await this.findings.call(
        `find ${name} by id`,
        this.ads.findObjects(this.call, scope.level, ids),
        (found) => (found.length === ids.length ? null : 'the wrong number came back'),
      );
    }
    return rows;
  }

  private report(
    name: string,
    scope: ReportScope,
    more?: Partial<ReportRequest>,
  ): Promise<ReportRow[] | undefined> {
    return this.findings.list(
      `report ${name}`,
      this.ads.report(this.call, { ...this.settled, scope, ...more }),
    );
  }

  /** What a chart of one keyword or search term asks for. */
  private reportFew(name: string, scope: ReportScope, more: Partial<ReportRequest>): Promise<unknown> {
    return this.findings.call(
      `report a few ${name}`,
      this.ads.report(this.call, { ...this.settled, scope, ...more, window: { offset: 0, size: 5 } }),
    );
  }

  private addUp(check: string, parts?: Pick<ReportRow, 'metrics'>[], whole?: ReportRow[]): void {
    if (!parts || !whole) this.findings.skip(check, 'a report failed');
    else if (parts.length + whole.length === 0) this.findings.skip(check, 'no activity');
    else this.findings.recordSum(check, mismatch(parts, whole));
  }

  private async campaignReports(): Promise<ReportRow[] | undefined> {
    await this.report('campaigns for today', CAMPAIGNS, { range: periodRange('TODAY', this.today) });
    await this.report('campaigns by hour', CAMPAIGNS, this.byHour);
    const daily = await this.report('campaigns by day', CAMPAIGNS, BY_DAY);
    const totals = await this.report('campaigns', CAMPAIGNS);
    const days = daily?.flatMap((row) => row.series ?? []);
    this.addUp('days add up to the period', days, totals);
    return totals;
  }

  private async campaign(campaign: Campaign, total?: ReportRow[]): Promise<void> {
    const scope = { level: 'adGroup', campaignId: campaign.id } as const;
    const [adGroup] = (await this.objects('ad groups', scope)) ?? [];
    if (adGroup) await this.findings.call('list ads', this.ads.listAds(this.call, adGroup.id));
    await this.report('ad groups by hour', scope, this.byHour);
    await this.report('ad groups by day', scope, BY_DAY);
    this.addUp('ad groups add up to their campaign', await this.report('ad groups', scope), total);

    if (hasKeywords(campaign)) await this.keywordLevels(campaign.id, adGroup?.id, total);
    else this.findings.skip('keywords and search terms', 'no search results campaign');
  }

  private async keywordLevels(campaignId: number, adGroupId?: number, total?: ReportRow[]): Promise<void> {
    const scope = { level: 'keyword', campaignId } as const;
    await this.objects('keywords', scope);
    if (adGroupId !== undefined) {
      const inGroup = this.ads.listObjects(this.call, { ...scope, adGroupId });
      await this.findings.list("list an ad group's keywords", inGroup);
    }
    await this.objects('negative keywords', { level: 'negative', campaignId });
    await this.reportFew('keywords by hour', scope, this.byHour);
    await this.reportFew('keywords by day', scope, BY_DAY);
    await this.reportFew('search terms by day', { level: 'searchTerm', campaignId }, BY_DAY);

    const keywords = await this.report('keywords', scope);
    const terms = await this.report('search terms', { level: 'searchTerm', campaignId });
    const withSearchMatch = keywords && terms && [...keywords, ...terms.filter((term) => !term.keyword)];
    this.addUp('keywords and Search Match add up to their campaign', withSearchMatch, total);
    this.addUp('search terms add up to their campaign', terms, total);
  }

  private async catalog(): Promise<void> {
    const { ads, call, findings } = this;
    await findings.call('list creatives', ads.listCreatives(call));
    const [app] = (await findings.call('list apps', ads.listApps(call))) ?? [];
    if (!app) return findings.skip('countries and product pages', 'no app');
    await findings.call('list eligible countries', ads.listEligibleCountries(call, app.adamId));
    await findings.call('list product pages', ads.listProductPages(call, app.adamId));
  }
}

export async function checkAccounts(ads: Reads, credentials: Credentials, findings: Findings): Promise<void> {
  findings.print('Credentials');
  const orgs = (await findings.call('sign in and list ad accounts', ads.connect(credentials))) ?? [];

  for (const [index, listed] of orgs.entries()) {
    findings.print(`\nAd account ${index + 1} of ${orgs.length}`);
    const org = await findings.call('read its details', ads.readOrg(listed));
    if (org?.access === 'open') await new AccountCheck(ads, org, findings).run();
    if (org?.access === 'unsupported') findings.skip('the rest', 'not an App Store Advanced account');
  }
  if (findings.failed === 0 && !orgs.some(({ access }) => access === 'open')) {
    findings.record('find an account to check', 'the credentials reach no App Store Advanced account');
  }
}
