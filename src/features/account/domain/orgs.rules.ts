import { isReadOnly } from '@/features/ads/domain/org.rules';
import type { ListedOrg, Org } from '@/features/ads/domain/org.types';

/** Details that failed to load once must not shut the user out of an organization that they work in. */
export function withKnownDetails(fresh: ListedOrg, known: readonly ListedOrg[]): ListedOrg {
  const before = known.find((org) => org.orgId === fresh.orgId);
  if (fresh.access !== 'unread' || !before || before.access === 'unread') return fresh;
  return { ...before, name: fresh.name, roles: fresh.roles };
}

interface PickStanding {
  active: Org | undefined;
  /** The active organization is known to have no campaigns. */
  empty: boolean;
  pickOwed: boolean;
}

/** The free tier has one organization at a time, but is never held to one with no spend to control. */
export function isPickFree({ active, empty, pickOwed }: PickStanding): boolean {
  return !active || empty || isReadOnly(active) || pickOwed;
}

const UNSUPPORTED = {
  basic: 'Apple Ads Basic is not supported.',
  maps: 'Apple Maps ads are not supported.',
};

/** What to know about an organization before picking it. */
export function orgCaveat(org: ListedOrg): string | undefined {
  if (org.access === 'unsupported') return UNSUPPORTED[org.product];
  if (org.access === 'unread') return `Not loaded. Tap to try again. ${org.reason}`;
  if (isReadOnly(org)) return 'Read only: your role cannot make changes.';
  return org.active ? undefined : 'Inactive: Apple is not serving its ads.';
}
