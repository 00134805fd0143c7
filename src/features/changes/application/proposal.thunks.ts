import { nanoid } from '@reduxjs/toolkit';

import { until } from '@/bootstrap/store.listeners';
import type { AppThunk } from '@/bootstrap/store.types';
import { formatNumber } from '@/core/format/numbers';
import { selectActiveOrg } from '@/features/account/application/account.selectors';
import type { ObjectRef, Patch, Pausable, Status } from '@/features/ads/domain/object.types';
import { selectObjects } from '@/features/monitoring/application/objects.selectors';
import { requirePremium } from '@/features/premium/application/premium.thunks';

import type { Batch } from '../domain/activity.types';
import type { Change, ProposableChange } from '../domain/change.types';
import { ACCESS_REASONS, LARGEST_BATCH } from '../domain/gate.rules';
import { editChange } from '../domain/kinds/edit.kind';
import { statusChange } from '../domain/kinds/status.kind';
import { fieldsOf } from '../domain/patch.rules';
import { stakeOf } from '../domain/resume.rules';
import { selectBatch, selectRunning } from './activity.selectors';
import { checkProposal } from './check.thunks';
import { announced } from './news.actions';
import { selectProposal, selectWriteAccess } from './proposal.selectors';
import { proposed, type Offer } from './proposal.slice';

/** The gate. When it is shut, the user is told why. */
export function passGate(orgId: number, kind: Change['kind']): AppThunk<boolean> {
  return (dispatch, getState) => {
    const access = selectWriteAccess(getState(), orgId, kind);
    if (access === 'open') return true;
    dispatch(announced({ tone: 'warning', title: 'Nothing was changed', detail: ACCESS_REASONS[access] }));
    return false;
  };
}

/** Like the gate, but offers premium first where that is all that is missing. Use it before opening a form. */
export function requestAccess(orgId: number, kind: Change['kind']): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const locked = selectWriteAccess(getState(), orgId, kind) === 'locked';
    if (locked && !(await dispatch(requirePremium()))) return false;
    return dispatch(passGate(orgId, kind));
  };
}

export function gatedKind({ changes }: Offer): Change['kind'] {
  return changes.find(({ kind }) => kind !== 'status')?.kind ?? 'status';
}

/** Opens the confirm sheet. Resolves with the batch's id once the user has confirmed, or else with null. */
export function propose(offer: Offer): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { clock }) => {
    if (offer.changes.length > LARGEST_BATCH) {
      const detail = `One batch can change at most ${formatNumber(LARGEST_BATCH)} objects. Select fewer.`;
      dispatch(announced({ tone: 'warning', title: 'Too many at once', detail }));
      return null;
    }
    if (!(await dispatch(requestAccess(offer.orgId, gatedKind(offer))))) return null;

    const id = nanoid();
    dispatch(proposed({ ...offer, id, openedAt: clock.now() }));
    void dispatch(checkProposal(id));
    await dispatch(until((state) => (selectProposal(state, id)?.stage ?? 'sent') === 'sent'));
    return selectBatch(getState(), id) ? id : null;
  };
}

/** Resolves with whether the user confirmed. */
export function proposeStatus(
  refs: readonly ObjectRef[],
  to: Status,
  options?: Pick<Offer, 'partialList' | 'unticked'>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const org = selectActiveOrg(getState());
    if (!org) return false;
    const objects = selectObjects(getState(), org.orgId);
    const changes = refs.flatMap((ref) => {
      const object = objects.find(ref);
      if (!object || object.level === 'negative') return [];
      return {
        ...statusChange(object, to),
        stake: to === 'ENABLED' ? stakeOf(object, objects)?.value : undefined,
      };
    });
    if (changes.length === 0) return false;
    const id = await dispatch(propose({ orgId: org.orgId, changes, ...options }));
    return id !== null;
  };
}

/** For forms. Resolves with the batch once Apple has answered, or with null if the user did not confirm. */
export function submitChange(change: ProposableChange): AppThunk<Promise<Batch | null>> {
  return async (dispatch, getState) => {
    const org = selectActiveOrg(getState());
    const id = org && (await dispatch(propose({ orgId: org.orgId, changes: [change] })));
    if (!id) return null;
    await dispatch(until((state) => !selectRunning(state, id)));
    return selectBatch(getState(), id) ?? null;
  };
}

/** `object` is the copy that the form shows, and `patch` holds only what the user changed. */
export function submitEdit(object: Pausable, patch: Patch): AppThunk<Promise<Batch | null>> {
  return async (dispatch, getState, { clock }) => {
    const org = selectActiveOrg(getState());
    if (!org) return null;
    const world = { objects: selectObjects(getState(), org.orgId), now: clock.now(), timeZone: org.timeZone };
    const onlyStatus = fieldsOf(patch).length === 1 && patch.status;
    return dispatch(
      submitChange(onlyStatus ? statusChange(object, onlyStatus) : editChange(object, patch, world)),
    );
  };
}
