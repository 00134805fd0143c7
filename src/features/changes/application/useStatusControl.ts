import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import type { Pausable } from '@/features/ads/domain/object.types';

import { isUnsettled } from '../domain/activity.rules';
import { AUTOMATED_GROUP } from '../domain/editLimits.rules';
import { ACCESS_REASONS } from '../domain/gate.rules';
import { STATUS_VERBS } from '../domain/kinds/status.kind';
import { markOf, type Mark } from '../domain/mark.rules';
import { selectMarkingItem } from './activity.selectors';
import { announced } from './news.actions';
import { selectWriteAccess } from './proposal.selectors';
import { proposeStatus } from './proposal.thunks';

export interface StatusControl {
  verb: 'Pause' | 'Resume';
  mark: Mark | null;
  disabled: boolean;
  /** Why the platform allows no change. Pressing says so. */
  barred: string | null;
  press: () => void;
}

export function useStatusControl(object: Pausable): StatusControl {
  const dispatch = useAppDispatch();
  const { orgId } = useActiveOrg();
  const access = useAppSelector((state) => selectWriteAccess(state, orgId, 'status'));
  const open = useAppSelector((state) => selectMarkingItem(state, orgId, object));

  // Until a change is settled, pausing is the only one that the object accepts.
  const to = (open && isUnsettled(open)) || object.status === 'ENABLED' ? 'PAUSED' : 'ENABLED';
  const automated = object.level === 'adGroup' && object.automated ? AUTOMATED_GROUP : null;
  const barred = access === 'read-only' ? ACCESS_REASONS[access] : automated;

  return {
    verb: STATUS_VERBS[to],
    mark: open ? markOf(open) : null,
    disabled: access === 'offline',
    barred,
    press() {
      if (barred) dispatch(announced({ tone: 'info', title: 'This cannot be changed', detail: barred }));
      else void dispatch(proposeStatus([object], to));
    },
  };
}
