import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';

import { accountWiped, orgsListed } from '@/features/account/application/account.actions';

/** For state kept by organization: drops all of it with the credentials, and any that they no longer reach. */
export function forgetLostOrgs<Held>(builder: ActionReducerMapBuilder<Record<number, Held>>): void {
  builder
    .addCase(accountWiped, () => ({}))
    .addCase(orgsListed, (state, { payload: orgs }) => {
      for (const orgId of Object.keys(state).map(Number)) {
        if (!orgs.some((org) => org.orgId === orgId)) delete state[orgId];
      }
    });
}
