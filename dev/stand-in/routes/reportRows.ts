import { type Day, dateOf } from '../figures/calendar';
import { type Figures, isIdle } from '../figures/figures';
import type { Level, Series, Subject } from '../figures/traffic';
import { type Money, toAmount } from '../money';
import { ownedApp } from '../samples/apps';
import { showKeyword } from './keywords';
import type { Call } from './route';

/** Apple has three ways to write an average of nothing: left out, null and "0". Each is used here. */
export function showMetrics(
  { spend, impressions, taps, installs, viewInstalls }: Figures,
  currency: string,
): object {
  const money = (units: number): Money => ({ amount: toAmount(units), currency });
  const tapInstalls = installs - viewInstalls;
  return {
    localSpend: money(spend),
    impressions,
    taps,
    totalInstalls: installs,
    tapInstalls,
    viewInstalls,
    cpt: money(taps > 0 ? spend / taps : 0),
    totalAvgCPI: installs > 0 ? money(spend / installs) : null,
    tapInstallCPI: tapInstalls > 0 ? money(spend / tapInstalls) : undefined,
  };
}

/** An idle day or hour is its date and nothing else. */
export function showGranular(
  series: Series,
  days: Day[],
  granularity: 'DAILY' | 'HOURLY',
  currency: string,
): object[] {
  const entry = (date: string, figures: Figures): object =>
    isIdle(figures) ? { date } : { date, ...showMetrics(figures, currency) };
  if (granularity === 'DAILY') return days.map((day) => entry(dateOf(day.number), series.day(day)));
  return days.flatMap((day) =>
    series
      .hours(day)
      .map((figures, hour) => entry(`${dateOf(day.number)} ${String(hour).padStart(2, '0')}`, figures)),
  );
}

export function showMetadata(level: Level, subject: Subject, call: Call): object {
  const { account, serving } = call;
  const groupName = (id: number): object => ({ name: account.adGroups.get(id).name });
  if (typeof subject !== 'number') {
    const { campaignId, adGroupId, keywordId, text } = subject;
    return {
      searchTermText: text,
      searchTermSource: keywordId === null ? 'AUTO' : 'TARGETED',
      campaignId,
      adGroupId,
      adGroup: groupName(adGroupId),
      keyword: keywordId === null ? undefined : showKeyword(account.keywords.get(keywordId), call),
    };
  }
  if (level === 'keywords') {
    const keyword = account.keywords.get(subject);
    return { ...showKeyword(keyword, call), adGroup: groupName(keyword.adGroupId) };
  }
  if (level === 'adgroups') {
    const group = account.adGroups.get(subject);
    const { id, campaignId, name, status, deleted } = group;
    return { id, campaignId, name, status, deleted, displayStatus: serving.adGroup(group).displayStatus };
  }
  const campaign = account.campaigns.get(subject);
  const { id, name, status, deleted, adamId } = campaign;
  const promoted = { promotedObjectId: String(adamId), promotedObject: { name: ownedApp(adamId)?.appName } };
  return { id, name, status, deleted, displayStatus: serving.campaign(campaign).displayStatus, ...promoted };
}
