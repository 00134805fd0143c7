import { upperFirst } from '@/core/text/words';

import type { Money } from './money.types';
import {
  MatchTypeSchema,
  StatusSchema,
  type AdObject,
  type Campaign,
  type Keyword,
  type Level,
  type MatchType,
  type ObjectRef,
  type ObjectView,
  type Status,
} from './object.types';

export const SEARCH_RESULTS = 'APPSTORE_SEARCH_RESULTS';

export const PLACEMENT_LABELS: Record<string, string> = {
  [SEARCH_RESULTS]: 'Search results',
  APPSTORE_SEARCH_TAB: 'Search tab',
  APPSTORE_TODAY_TAB: 'Today tab',
  APPSTORE_PRODUCT_PAGES: 'Product pages',
};

export const LEVEL_LABELS: Record<Level, string> = {
  campaign: 'Campaign',
  adGroup: 'Ad group',
  keyword: 'Keyword',
  negative: 'Negative keyword',
};

export const MATCH_LABELS: Record<MatchType, string> = { EXACT: 'Exact', BROAD: 'Broad' };

export const MATCH_OPTIONS = MatchTypeSchema.options.map((value) => ({ value, label: MATCH_LABELS[value] }));

export const STRATEGY_LABELS: Record<Campaign['bidStrategy'], string> = {
  MANUAL: 'Manage Bids',
  MAX_CONVERSIONS: 'Maximize Conversions',
  OTHER: 'Automated bidding',
};

/** A level as it reads within a sentence. */
export function levelNoun(level: Level): string {
  return LEVEL_LABELS[level].toLowerCase();
}

/** A code that Apple added after this release, as plain words. */
export function codeAsWords(code: string): string {
  return upperFirst(code.replace(/_/g, ' ').toLowerCase());
}

export function placementsLabel(placements: readonly string[]): string {
  return placements.map((code) => PLACEMENT_LABELS[code] ?? codeAsWords(code)).join(', ');
}

/** Apple's console calls an enabled keyword "Active". */
export function statusLabel(level: Level, status: Status): string {
  if (status === 'PAUSED') return 'Paused';
  return level === 'keyword' ? 'Active' : 'Enabled';
}

export function statusOptions(level: Level): { value: Status; label: string }[] {
  return StatusSchema.options.map((value) => ({ value, label: statusLabel(level, value) }));
}

export function nameOf(object: AdObject): string {
  return 'name' in object ? object.name : object.text;
}

/** Ids are unique only within a level. */
export function objectKey({ level, id }: Pick<ObjectRef, 'level' | 'id'>): string {
  return `${level}:${id}`;
}

export function campaignRef(campaignId: number): ObjectRef<'campaign'> {
  return { level: 'campaign', id: campaignId, campaignId };
}

export function adGroupRef(campaignId: number, adGroupId: number): ObjectRef<'adGroup'> {
  return { level: 'adGroup', id: adGroupId, campaignId };
}

/** The currency of the campaign and of everything under it. */
export function currencyOf(campaign: Campaign): string {
  return campaign.dailyBudget.currency;
}

/** Only search results campaigns have keywords, Search Match and search terms. */
export function hasKeywords(campaign: Campaign): boolean {
  return campaign.placements.includes(SEARCH_RESULTS);
}

/** A keyword with no bid of its own bids its ad group's. */
export function effectiveBid({ bid, campaignId, adGroupId }: Keyword, objects: ObjectView): Money | null {
  return bid ?? objects.find(adGroupRef(campaignId, adGroupId))?.defaultBid ?? null;
}
