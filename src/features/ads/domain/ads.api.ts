import type { Failure } from '@/core/api/failure';
import type { LinkControls, ReadCall, WriteCall } from '@/core/api/call.types';
import type { Credentials } from '@/core/auth/credentials.types';

import type { Ad, Creative, ProductPage, PromotedApp } from './catalog.types';
import type { AdGroupDraft, CampaignDraft, KeywordDraft, NegativeDraft } from './draft.types';
import type { AdGroup, Campaign, Keyword, Level, ListScope, Negative, ObjectAt, Patch } from './object.types';
import type { ListedOrg } from './org.types';
import type { ReportRequest, ReportRow } from './report.types';

/** The most items in one bulk call. */
export const BULK_SIZE = 100;

export interface Listing<Row> {
  rows: Row[];
  /** How many rows Apple says there are. */
  totalCount: number;
  /** The distinct rows reach that count. Only then does a missing row mean anything. */
  complete: boolean;
}

/** What became of one item of a bulk call. */
export type BulkResult =
  { keyword: Keyword; failure?: undefined } | { keyword?: undefined; failure: Failure };

/** Only the change path may call these. Each resolves with what Apple returned, unverified. */
export interface AdsWrites {
  updateCampaign(call: WriteCall, id: number, patch: Patch): Promise<Campaign>;
  updateAdGroup(call: WriteCall, id: number, patch: Patch): Promise<AdGroup>;
  /** One bulk call. Results are in the order of `updates`. */
  updateKeywords(call: WriteCall, updates: readonly { id: number; patch: Patch }[]): Promise<BulkResult[]>;
  /** One bulk call. Results are in the order of `drafts`. */
  createKeywords(call: WriteCall, drafts: readonly KeywordDraft[]): Promise<BulkResult[]>;
  createNegative(call: WriteCall, draft: NegativeDraft): Promise<Negative>;
  deleteNegative(call: WriteCall, id: number): Promise<void>;
  createCampaign(call: WriteCall, draft: CampaignDraft): Promise<Campaign>;
  createAdGroup(call: WriteCall, draft: AdGroupDraft): Promise<AdGroup>;
  createCreative(call: WriteCall, adamId: number, page: ProductPage): Promise<Creative>;
  createAd(call: WriteCall, ad: { adGroupId: number; creativeId: number; name: string }): Promise<Ad>;
}

/** The ad platform, in the app's own terms. Calls reject with an `ApiError`. */
export interface AdsApi extends LinkControls {
  /** Tests credentials with a fresh token and the list of organizations, and only then stores them. */
  connect(credentials: Credentials): Promise<ListedOrg[]>;

  listOrgs(): Promise<ListedOrg[]>;
  /** Reads one organization's details again, in one request. */
  readOrg(org: Pick<ListedOrg, 'orgId' | 'name' | 'roles'>): Promise<ListedOrg>;

  /** Deleted objects are left out. */
  listObjects<S extends ListScope>(
    call: ReadCall,
    scope: S,
    options?: { firstPageOnly: boolean },
  ): Promise<Listing<ObjectAt<S['level']>>>;
  /** One query for each 1,000 ids. An id that does not come back has been deleted. */
  findObjects<L extends Level>(call: ReadCall, level: L, ids: readonly number[]): Promise<ObjectAt<L>[]>;
  /** Rows are in Apple's order, biggest spender first. An object with no activity has no row. */
  report(call: ReadCall, request: ReportRequest): Promise<Listing<ReportRow>>;

  listApps(call: ReadCall): Promise<PromotedApp[]>;
  /** ISO codes of the countries where the app may advertise in search results. */
  listEligibleCountries(call: ReadCall, adamId: number): Promise<string[]>;
  listProductPages(call: ReadCall, adamId: number): Promise<ProductPage[]>;
  listCreatives(call: ReadCall): Promise<Creative[]>;
  listAds(call: ReadCall, adGroupId: number): Promise<Ad[]>;

  writes: AdsWrites;
}
