import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';

import type { Change } from '../domain/change.types';
import { selectWriteAccess } from './proposal.selectors';
import { requestAccess } from './proposal.thunks';

export interface GatedPress {
  locked: boolean;
  disabled: boolean;
  /** The role is read-only. Pressing says so. */
  dimmed: boolean;
  onPress: () => void;
}

/** The props of a control that leads to a change. A locked one offers Premium, and a purchase carries on. */
export function useGate(kind: Change['kind'], action: () => unknown): GatedPress {
  const dispatch = useAppDispatch();
  const { orgId } = useActiveOrg();
  const access = useAppSelector((state) => selectWriteAccess(state, orgId, kind));

  async function enter(): Promise<void> {
    if (await dispatch(requestAccess(orgId, kind))) action();
  }

  return {
    locked: access === 'locked',
    disabled: access === 'offline',
    dimmed: access === 'read-only',
    onPress: () => void enter(),
  };
}
