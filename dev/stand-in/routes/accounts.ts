import type { Profile } from '../state/model';

/** The calls that need no context header. Each gets the accounts that the login reaches. */
export const loginRoutes: Record<string, (profiles: Profile[]) => object> = {
  'GET /me': ([first]) => ({ result: { userId: 31_400_271, orgId: first?.orgId } }),
  'GET /acls': (profiles) => ({
    result: {
      acls: profiles.map(({ id, name, orgId, roles }) => ({ adAccount: { id, name, orgId }, roles })),
    },
  }),
};

export function accountDetail(profile: Profile): object {
  const systemStatus = profile.systemStatusReasons.length > 0 ? 'INACTIVE' : 'ACTIVE';
  return { result: { ...profile, roles: undefined, systemStatus, delegations: [] } };
}
