import type { ReadCall } from '@/core/api/call.types';
import { createClient, type ClientSettings } from '@/core/api/client';
import type { Run, Send } from '@/core/api/errands';

import type { AdsApi } from '../domain/ads.api';
import { listAds, listApps, listCreatives, listEligibleCountries, listProductPages } from './catalog';
import { findObjects, listObjects } from './objects';
import { listOrgs, readOrg } from './orgs';
import { readReport } from './reports';
import { inAccount } from './wire';
import { createWrites } from './writes';

const PROBE_PATH = '/me';

/** `AdsApi` over the Apple Ads Platform API v1. Apple's field names go no further than this folder. */
export function createAppleAds(settings: ClientSettings): AdsApi {
  const { signedIn, connect, ...link } = createClient(settings, PROBE_PATH);
  const run: Run = (call, work) => signedIn()(call, work);
  const read = <Result>(call: ReadCall, work: (send: Send) => Promise<Result>): Promise<Result> =>
    run(inAccount(call), work);

  return {
    ...link,
    connect: (credentials) => connect(credentials, listOrgs),
    listOrgs: () => listOrgs(signedIn()),
    readOrg: (org) => readOrg(run, org),

    listObjects: (call, scope, options) =>
      read(call, (send) => listObjects(send, call.orgId, scope, options?.firstPageOnly)),
    findObjects: (call, level, ids) => read(call, (send) => findObjects(send, call.orgId, level, ids)),
    report: (call, request) => read(call, (send) => readReport(send, request)),

    listApps: (call) => read(call, listApps),
    listEligibleCountries: (call, adamId) => read(call, (send) => listEligibleCountries(send, adamId)),
    listProductPages: (call, adamId) => read(call, (send) => listProductPages(send, adamId)),
    listCreatives: (call) => read(call, listCreatives),
    listAds: (call, adGroupId) => read(call, (send) => listAds(send, adGroupId)),

    writes: createWrites(run, settings.clock),
  };
}
