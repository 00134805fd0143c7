import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import type { StartListening } from '@/bootstrap/store.types';
import { wait } from '@/core/time/clock';
import { orgsListed } from '@/features/account/application/account.actions';
import type { ObjectRef } from '@/features/ads/domain/object.types';

import { entryId } from '../domain/cache.rules';
import { listPart } from '../domain/parts.rules';
import type { ScreenPart } from '../domain/plan.rules';
import { removeOrgsExcept, storePart } from './cache.thunks';
import { objectsListed, objectsSeen } from './objects.slice';
import { reportArrived } from './reports.slice';

/** Long enough for the screen to be drawn first. */
const STORE_AFTER_MS = 300;

function changedBy(action: UnknownAction): { orgId: number; part: ScreenPart }[] {
  if (reportArrived.match(action)) return [action.payload];
  if (objectsListed.match(action))
    return [{ orgId: action.payload.orgId, part: listPart(action.payload.scope) }];
  if (!objectsSeen.match(action)) return [];
  const { orgId, objects, gone = [] } = action.payload;
  const refs: ObjectRef[] = [...objects, ...gone];
  return refs.map(({ level, campaignId }) => ({ orgId, part: listPart({ level, campaignId }) }));
}

export function addCacheEffects(startListening: StartListening): void {
  const unstored = new Map<string, { orgId: number; part: ScreenPart }>();
  let storing = false;

  startListening({
    matcher: isAnyOf(reportArrived, objectsListed, objectsSeen),
    async effect(action, { dispatch, extra }) {
      for (const { orgId, part } of changedBy(action)) unstored.set(entryId(orgId, part), { orgId, part });
      if (storing) return;
      storing = true;
      while (unstored.size > 0) {
        await wait(extra.clock, STORE_AFTER_MS);
        const due = [...unstored.values()];
        unstored.clear();
        for (const { orgId, part } of due) await dispatch(storePart(orgId, part));
      }
      storing = false;
    },
  });

  startListening({
    actionCreator: orgsListed,
    effect: ({ payload: orgs }, { dispatch }) => dispatch(removeOrgsExcept(orgs.map(({ orgId }) => orgId))),
  });
}
