import type { RootState } from '@/bootstrap/store.types';
import type { ListedOrg, Org } from '@/features/ads/domain/org.types';
import type { Period } from '@/features/ads/domain/period.types';

import type { Settings } from '../domain/settings.types';

/** Which set of screens the navigator shows. */
export function selectEntry(state: RootState): 'connect' | 'pick' | 'app' {
  const { status } = state.account.signIn;
  if (status === 'none' || status === 'refused') return 'connect';
  return selectActiveOrg(state) ? 'app' : 'pick';
}

/** Apple's words, while it refuses the stored credentials. */
export function selectRefusal({ account: { signIn } }: RootState): string | undefined {
  return signIn.status === 'refused' ? signIn.message : undefined;
}

export function selectListedOrgs(state: RootState): ListedOrg[] {
  return state.account.orgs.listed;
}

/** Undefined unless the credentials reach it and the app can manage it. */
export function selectOrg(state: RootState, orgId: number | null): Org | undefined {
  const org = selectListedOrgs(state).find((listed) => listed.orgId === orgId);
  return org?.access === 'open' ? org : undefined;
}

export function selectActiveOrg(state: RootState): Org | undefined {
  return selectOrg(state, state.account.orgs.activeOrgId);
}

export function selectReachable({ account: { link } }: RootState): boolean {
  return link.hasNetwork && link.appleAnswers;
}

/** The instant until which Apple's rate limit holds every request. */
export function selectHoldUntil(state: RootState): number | null {
  return state.account.link.holdUntil;
}

export function selectForeground(state: RootState): boolean {
  return state.account.link.foreground;
}

export function selectDefaultPeriod(state: RootState): Period {
  return state.account.settings.defaultPeriod;
}

export function selectAppearance(state: RootState): Settings['appearance'] {
  return state.account.settings.appearance;
}
