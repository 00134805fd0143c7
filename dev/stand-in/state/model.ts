export const STATUSES = ['ENABLED', 'PAUSED'] as const;
export const MATCH_TYPES = ['EXACT', 'BROAD'] as const;
export const SEARCH_RESULTS = 'APPSTORE_SEARCH_RESULTS';
export const PLACEMENTS = [
  SEARCH_RESULTS,
  'APPSTORE_SEARCH_TAB',
  'APPSTORE_TODAY_TAB',
  'APPSTORE_PRODUCT_PAGES',
] as const;

type Status = (typeof STATUSES)[number];
type MatchType = (typeof MATCH_TYPES)[number];

export interface Profile {
  id: number;
  orgId: number;
  name: string;
  currency: string;
  timezone: string;
  paymentModel: 'PAYG' | 'LOC';
  productFeatures: string[];
  roles: string[];
  /** Any reason here makes the account inactive, and holds all of its campaigns. */
  systemStatusReasons: string[];
}

export interface Row {
  id: number;
  deleted: boolean;
  creationTime: string;
  modificationTime: string;
}

interface Scheduled extends Row {
  name: string;
  status: Status;
  startTime: string;
  endTime: string | null;
  /** Reasons not to serve that Apple imposes. Those that follow from the state are added to them. */
  holdReasons: string[];
  limitingReasons: string[];
}

export interface Campaign extends Scheduled {
  adamId: number;
  currency: string;
  dailyBudget: string;
  strategy: 'MANUAL_CPT' | 'MAX_CONVERSIONS';
  targetCpa: string | null;
  placement: (typeof PLACEMENTS)[number];
  countries: string[];
  franceAnswer: 'FRENCH_BUSINESS' | 'NOT_FRENCH_BUSINESS' | 'NOT_ANSWERED';
  invoiceDetail: Record<string, string | undefined> | null;
}

export interface AdGroup extends Scheduled {
  campaignId: number;
  defaultBid: string;
  cpaGoal: string | null;
  searchMatch: boolean;
  automated: boolean;
}

export interface Keyword extends Row {
  campaignId: number;
  adGroupId: number;
  text: string;
  matchType: MatchType;
  status: Status;
  bid: string | null;
}

export interface Negative extends Omit<Keyword, 'adGroupId' | 'bid'> {
  /** Null at campaign level. */
  adGroupId: number | null;
}

export interface Creative extends Row {
  name: string;
  adamId: number;
  creativeType: 'CUSTOM_PRODUCT_PAGE' | 'DEFAULT_PRODUCT_PAGE';
  /** Null for the default product page. */
  productPageId: string | null;
}

export interface Ad extends Row {
  campaignId: number;
  adGroupId: number;
  creativeId: number;
  name: string;
  status: Status;
}
