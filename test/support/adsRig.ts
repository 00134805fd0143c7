import '@/core/auth/installCrypto';

import { failureOf } from '@/core/api/failure';
import { deviceKeychain } from '@/core/storage/deviceKeychain';
import { createAppleAds } from '@/features/ads/infrastructure/appleAds';

import { startStandIn } from '../../dev/stand-in/standIn';
import { createTestClock } from './testClock';

export const TOKEN_PATH = '/auth/oauth2/token';

const closers = [];
afterEach(() => Promise.all(closers.splice(0).map((close) => close())));

/** The real adapter on the phone's keychain, before a stand-in with one small account of its own. */
export async function startRig({ keychain = deviceKeychain, connected = true } = {}) {
  const standIn = await startStandIn();
  const clock = createTestClock();
  standIn.setClock(clock.now);

  const account = standIn.addAccount();
  const orgId = account.profile.id;
  const campaign = account.addCampaign();
  const adGroup = account.addAdGroup({ campaignId: campaign.id });
  const login = standIn.addLogin({ accountIds: [orgId] });

  const events = [];
  /** A new adapter on the same keychain, as after a restart. */
  const launch = () => {
    const ads = createAppleAds({
      tokenUrl: standIn.url + TOKEN_PATH,
      apiUrl: `${standIn.url}/v1`,
      keychain,
      clock,
    });
    ads.watch((event) => events.push(event));
    return ads;
  };
  const ads = launch();
  closers.push(async () => {
    // Ends any hold, and lets a probe that is still out finish.
    standIn.clearFaults();
    await Promise.allSettled([ads.disconnect(), ads.probe()]);
    await standIn.close();
  });
  if (connected) await ads.connect(login);
  standIn.clearRequests();

  const call = { orgId, lane: 'screen' };
  return {
    ...{ standIn, clock, account, campaign, adGroup, login, events, launch, ads, orgId, call },
    read: (more = {}) => ads.listObjects({ ...call, ...more }, { level: 'campaign' }),
    pause: (more = {}) => ads.writes.updateCampaign({ orgId, ...more }, campaign.id, { status: 'PAUSED' }),
    sent: (path) => standIn.requests.filter((request) => request.path.endsWith(path)),
    writes: () => standIn.requests.filter((request) => request.isWrite),
  };
}

/** The failure that a call rejects with. */
export function failing(call) {
  return call.then(() => Promise.reject(new Error('The call succeeded.')), failureOf);
}

/** Gives a request that should not leave the time to show that it has. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 60));

export async function until(condition) {
  const deadline = Date.now() + 20_000;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`This never became true: ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const euros = (amount) => ({ amount, currency: 'EUR' });
