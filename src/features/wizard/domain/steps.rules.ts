import * as v from 'valibot';

import { startOfDayInZone } from '@/core/format/zones';
import type { Parsed } from '@/core/text/parsed.types';
import { endTimeForTotal, parseWithinBudget } from '@/features/ads/domain/budget.rules';
import type { ProductPage } from '@/features/ads/domain/catalog.types';
import { countryName, FRANCE } from '@/features/ads/domain/countries.rules';
import type { CampaignDraft } from '@/features/ads/domain/draft.types';
import type { Money } from '@/features/ads/domain/money.types';
import { parseMoney } from '@/features/ads/domain/moneyInput.rules';
import type { ObjectView } from '@/features/ads/domain/object.types';
import type { Org } from '@/features/ads/domain/org.types';
import { DaySchema } from '@/features/ads/domain/period.types';
import { parseName } from '@/features/ads/domain/text.rules';
import { campaignNameProblem } from '@/features/changes/domain/editLimits.rules';
import { takenNameProblem } from '@/features/changes/domain/kinds/createCampaign.kind';
import type { CampaignPlan } from '@/features/changes/domain/plan.types';

import { campaignName } from './draft.rules';
import type { RowReading } from './keywordRows.rules';
import type { Checked, Draft } from './wizard.types';

/** What a draft is judged against. */
export interface Setting {
  org: Pick<Org, 'currency' | 'timeZone' | 'invoiced'>;
  /** In the organization's zone. */
  today: string;
  objects: ObjectView;
  /** What Apple offers for the chosen app, once that has been read. */
  countries?: readonly string[];
  pages?: readonly ProductPage[];
}

const NOT_ASKED = { value: null };
const EmailSchema = v.pipe(v.string(), v.rfcEmail(), v.regex(/@.+\./));

function gather<Values extends object>(fields: {
  [Field in keyof Values]: Parsed<Values[Field]>;
}): Checked<Values> {
  const entries = Object.entries<Parsed<unknown>>(fields);
  const problems = entries.flatMap(([field, { problem }]) => (problem ? [[field, problem] as const] : []));
  if (problems.length > 0) return { problems: Object.fromEntries(problems) };
  const values = entries.map(([field, { value }]) => [field, value] as const);
  return { value: Object.fromEntries(values) as Values, problems: {} };
}

function unless<Value>(problem: string | false | undefined, value: Value): Parsed<Value> {
  return problem ? { problem } : { value };
}

export function checkApp({ app }: Draft): Checked<NonNullable<Draft['app']>> {
  return app ? { value: app, problems: {} } : { problems: { app: 'Choose an app.' } };
}

export function checkCountries(
  { countries, frenchBusiness }: Draft,
  setting: Setting,
): Checked<Pick<CampaignDraft, 'countries' | 'frenchBusiness'>> {
  const barred = countries.filter((code) => setting.countries?.includes(code) === false).map(countryName);
  return gather({
    countries:
      barred.length > 0
        ? { problem: `This app cannot be promoted in ${barred.join(', ')}.` }
        : unless(countries.length === 0 && 'Choose at least one country.', countries),
    frenchBusiness: countries.includes(FRANCE)
      ? unless(frenchBusiness === null && 'Answer the question for France.', frenchBusiness)
      : NOT_ASKED,
  });
}

function readStart({ startDay }: Draft, { today, org }: Setting): Parsed<number | null> {
  if (startDay === null || startDay === today) return { value: null };
  if (!v.is(DaySchema, startDay)) return { problem: 'Choose a date.' };
  if (startDay < today) return { problem: 'That day has passed in the organization’s time zone.' };
  return { value: startOfDayInZone(startDay, org.timeZone) };
}

/** The end time that stands for the total budget. */
export function readEnd(draft: Draft, setting: Setting): Parsed<number | null> {
  if (draft.totalBudget.trim() === '') return { value: null };
  const { currency, timeZone } = setting.org;
  const total = parseMoney(draft.totalBudget, currency);
  if (!total.value) return total;
  const dailyBudget = parseMoney(draft.dailyBudget, currency).value;
  const firstDay = (readStart(draft, setting).value && draft.startDay) || setting.today;
  return dailyBudget ? endTimeForTotal(total.value, { dailyBudget, firstDay, timeZone }) : NOT_ASKED;
}

/** While the daily budget has a problem of its own, the amount is read with no limit. */
function readWithinBudget(text: string, what: string, draft: Draft, { org }: Setting): Parsed<Money> {
  const dailyBudget = parseMoney(draft.dailyBudget, org.currency).value;
  return dailyBudget ? parseWithinBudget(text, what, dailyBudget) : parseMoney(text, org.currency);
}

export function checkBudget(
  draft: Draft,
  setting: Setting,
): Checked<Pick<CampaignDraft, 'dailyBudget' | 'endTime' | 'bidding'>> {
  const manual = draft.bidStrategy === 'MANUAL';
  const target: Parsed<Money | null> = manual
    ? NOT_ASKED
    : readWithinBudget(draft.targetCpa, 'target CPA', draft, setting);
  const { value, problems } = gather<{
    dailyBudget: Money;
    totalBudget: number | null;
    targetCpa: Money | null;
  }>({
    dailyBudget: parseMoney(draft.dailyBudget, setting.org.currency),
    totalBudget: readEnd(draft, setting),
    targetCpa: target,
  });
  if (!value) return { problems };
  const { dailyBudget, totalBudget: endTime, targetCpa } = value;
  const bidding: CampaignDraft['bidding'] = targetCpa
    ? { bidStrategy: 'MAX_CONVERSIONS', targetCpa }
    : { bidStrategy: 'MANUAL' };
  return { value: { dailyBudget, endTime, bidding }, problems };
}

function readEmail(text: string): Parsed<string> {
  const email = text.trim();
  return unless(!v.is(EmailSchema, email) && 'Enter an email address, such as name@example.com.', email);
}

function readOptionalName(text: string): Parsed<string | null> {
  return text.trim() === '' ? { value: null } : parseName(text);
}

export function checkInvoice(draft: Draft, { org }: Setting): Checked<CampaignDraft['invoice']> {
  if (!org.invoiced) return { value: null, problems: {} };
  return gather({
    buyerName: parseName(draft.buyerName),
    buyerEmail: readEmail(draft.buyerEmail),
    billingEmail: readEmail(draft.billingEmail),
    clientName: readOptionalName(draft.clientName),
    orderNumber: readOptionalName(draft.orderNumber),
  });
}

export function checkAdGroup(draft: Draft, setting: Setting): Checked<CampaignPlan['adGroup']> {
  const manual = draft.bidStrategy === 'MANUAL';
  const { value, problems } = gather<{
    adGroupName: string;
    defaultBid: Money | null;
    startDay: number | null;
  }>({
    adGroupName: parseName(draft.adGroupName),
    defaultBid: manual ? readWithinBudget(draft.defaultBid, 'default bid', draft, setting) : NOT_ASKED,
    startDay: readStart(draft, setting),
  });
  if (!value) return { problems };
  const { adGroupName: name, defaultBid, startDay: startTime } = value;
  return { value: { name, defaultBid, startTime, searchMatch: manual && draft.searchMatch }, problems };
}

export function checkKeywords(draft: Draft, rows: readonly RowReading[]): Checked<CampaignPlan['keywords']> {
  if (rows.length === 0 && draft.bidStrategy === 'MANUAL' && !draft.searchMatch) {
    return { problems: { keywords: 'Add a keyword, or turn on Search Match.' } };
  }
  const keywords: CampaignPlan['keywords'] = [];
  const faulty: number[] = [];
  for (const { row, number, text, bid } of rows) {
    if (text.value === undefined || bid.value === undefined) faulty.push(number);
    else keywords.push({ text: text.value, matchType: row.matchType, bid: bid.value });
  }
  if (faulty.length === 0) return { value: keywords, problems: {} };
  return {
    problems: { keywords: `Check ${faulty.length > 1 ? 'keywords' : 'keyword'} ${faulty.join(', ')}.` },
  };
}

export function checkCreative({ page }: Draft, { pages }: Setting): Checked<Pick<CampaignPlan, 'page'>> {
  const gone = page !== null && pages?.every(({ id }) => id !== page.id);
  return gather({
    page: unless(gone && `${page.name} is no longer in the store. Choose another page.`, page),
  });
}

export function checkName(draft: Draft, { objects }: Setting): Checked<{ name: string }> {
  const name = parseName(campaignName(draft, objects));
  const problem = name.value && (campaignNameProblem(name.value) ?? takenNameProblem(name.value, objects));
  return gather<{ name: string }>({ name: problem ? { problem } : name });
}
