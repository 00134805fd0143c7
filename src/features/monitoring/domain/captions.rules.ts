import { formatDay } from '@/core/format/dates';
import { countOf, formatNumber } from '@/core/format/numbers';
import { isKnownZone, phoneZone, zoneName } from '@/core/format/zones';
import { dotted } from '@/core/text/words';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import {
  campaignRef,
  effectiveBid,
  hasKeywords,
  MATCH_LABELS,
  placementsLabel,
  STRATEGY_LABELS,
} from '@/features/ads/domain/object.rules';
import type { Campaign, ObjectView, Pausable } from '@/features/ads/domain/object.types';
import { periodRange } from '@/features/ads/domain/period.rules';
import type { ReportRow } from '@/features/ads/domain/report.types';

import type { Attention } from './findings.rules';
import { countListed, type Line } from './lines.rules';
import type { Reading } from './reading.rules';

function zoneCaption(timeZone: string): string | null {
  if (!isKnownZone(timeZone)) return 'Dates are in UTC';
  return timeZone === phoneZone() ? null : `${zoneName(timeZone)} time`;
}

/** The dates that the figures really cover, with the account's zone when it is not the phone's. */
export function datesCaption({ period, day, holdings }: Reading, timeZone: string): string {
  const { start, end } = periodRange(period, day);
  const dates = start === end ? formatDay(end) : `${formatDay(start)} – ${formatDay(end)}`;
  const zone = zoneCaption(timeZone);
  // Shorter beside a zone, so that the caption stays on one line.
  const lag = period === 'TODAY' && (zone ? 'lags up to 3 h' : 'Apple can lag up to 3 hours');
  return dotted(dates, zone, day === holdings.today ? lag : 'Today not included');
}

/** A bid under manual bidding. Otherwise Apple bids, and the target CPA shows in its place. */
function bidCaption(campaign: Campaign | undefined, label: string, bid: Money | null): string | null {
  if (campaign?.bidStrategy === 'MANUAL') return bid && `${label} ${moneyText(bid, 'setting')}`;
  return campaign?.targetCpa ? `Target CPA ${moneyText(campaign.targetCpa, 'setting')}` : null;
}

/** How an object is set up, such as "Exact · Bid 1.20 USD". */
export function settingsCaption(object: Pausable, objects: ObjectView): string {
  const campaign = objects.find(campaignRef(object.campaignId));
  switch (object.level) {
    case 'campaign':
      return dotted(
        STRATEGY_LABELS[object.bidStrategy],
        !hasKeywords(object) && placementsLabel(object.placements),
      );
    case 'adGroup':
      return dotted(bidCaption(campaign, 'Default bid', object.defaultBid));
    case 'keyword': {
      const bid = effectiveBid(object, objects);
      return dotted(
        MATCH_LABELS[object.matchType],
        bidCaption(campaign, object.bid ? 'Bid' : 'Default bid', bid),
      );
    }
  }
}

export function sourceCaption({ keyword }: ReportRow): string {
  return keyword
    ? `Keyword ‘${keyword.text}’ · ${MATCH_LABELS[keyword.matchType]}`
    : 'Automatic · Search Match';
}

/** "120 keywords", "3 of 120 keywords", or "120+ keywords" while the list may be longer. */
export function countCaption(
  shown: readonly Line[],
  all: readonly Line[],
  noun: string,
  mayBeMore: boolean,
): string {
  const listed = countListed(all);
  const count = mayBeMore ? `${formatNumber(listed)}+ ${noun}s` : countOf(listed, noun);
  return shown.length < all.length ? `${formatNumber(countListed(shown))} of ${count}` : count;
}

/** "8 of 12 campaigns". */
export function shareOfCampaigns(count: number, total: number): string {
  return `${formatNumber(count)} of ${countOf(total, 'campaign')}`;
}

/** "3 keywords need attention", or "4 need attention" when they are of both levels. */
export function attentionCaption({ findings }: Attention): string {
  const [level, otherLevel] = new Set(findings.map(({ object }) => object.level));
  const count = level && !otherLevel ? countOf(findings.length, level) : formatNumber(findings.length);
  return `${count} ${findings.length === 1 ? 'needs' : 'need'} attention`;
}

/** "10 of 120 checked". Null when the check left nothing out. */
export function coverageCaption({ checked, total, thorough }: Attention): string | null {
  if (thorough) return null;
  return checked < total ? `${formatNumber(checked)} of ${formatNumber(total)} checked` : 'Not fully checked';
}

const MOST_NAMED = 5;

export function failedCaption(names: readonly string[]): string {
  const others = names.length > MOST_NAMED ? ` and ${formatNumber(names.length - MOST_NAMED)} more` : '';
  return `Could not load ${names.slice(0, MOST_NAMED).join(', ')}${others}`;
}
