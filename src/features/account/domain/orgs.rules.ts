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
