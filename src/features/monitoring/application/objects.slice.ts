import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { objectKey } from '@/features/ads/domain/object.rules';
import type { AdObject, ListScope, ObjectRef } from '@/features/ads/domain/object.types';

import {
  amend,
  inScope,
  isTooNewToMiss,
  listKey,
  listKeysOf,
  replaces,
  shelfKey,
  type Amendment,
  type Copy,
} from '../domain/copies.rules';
import type { Stamp } from '../domain/holdings.types';
import { forgetLostOrgs } from './orgs.reducers';

/** The campaigns, or one campaign's objects at one level, by id. */
export type Shelf = Record<number, Copy>;

export interface OrgObjects {
  shelves: Record<string, Shelf>;
  lists: Record<string, Stamp>;
  amendments: Record<string, Amendment[]>;
}

type ObjectsState = Record<number, OrgObjects>;

interface Arrival {
  orgId: number;
  objects: readonly AdObject[];
  /** See `Copy`. Objects from storage have 0. */
  order: number;
}

const initialState: ObjectsState = {};

function orgIn(state: ObjectsState, orgId: number): OrgObjects {
  return (state[orgId] ??= { shelves: {}, lists: {}, amendments: {} });
}

function keep({ shelves, amendments }: OrgObjects, objects: readonly AdObject[], order: number): void {
  for (const object of objects) {
    const shelf = (shelves[shelfKey(object)] ??= {});
    const copy = { object: amend(object, amendments[objectKey(object)]), order };
    if (replaces(copy, shelf[object.id])) shelf[object.id] = copy;
  }
}

function markDeleted(copy: Copy | undefined, order: number): void {
  if (!copy || copy.order >= order) return;
  copy.object = { ...copy.object, deleted: true };
  copy.order = order;
}

/** Every campaign, ad group, keyword and negative, stored once. Figures are kept apart, in reports. */
export const objectsSlice = createSlice({
  name: 'objects',
  initialState,
  reducers: {
    objectsListed(state, { payload }: PayloadAction<Arrival & Stamp & { scope: ListScope }>) {
      const { scope, objects, order, fetchedAt, complete, cut } = payload;
      const org = orgIn(state, payload.orgId);
      if (complete) {
        const listed = new Set(objects.map((object) => String(object.id)));
        const shelf = org.shelves[shelfKey(scope)] ?? {};
        for (const id of Object.keys(shelf).filter((held) => !listed.has(held))) {
          const copy = shelf[Number(id)];
          if (copy && inScope(copy.object, scope) && !isTooNewToMiss(copy.object, fetchedAt))
            markDeleted(copy, order);
        }
      }
      keep(org, objects, order);
      org.lists[listKey(scope)] = { fetchedAt, complete, cut };
    },
    objectsSeen(state, { payload }: PayloadAction<Arrival & { gone?: readonly ObjectRef[] }>) {
      const org = orgIn(state, payload.orgId);
      for (const ref of payload.gone ?? []) markDeleted(org.shelves[shelfKey(ref)]?.[ref.id], payload.order);
      keep(org, payload.objects, payload.order);
    },
    /** Storage can be slower than Apple, and must not bring back what a fresh list has left out. */
    objectsRestored(state, { payload }: PayloadAction<Omit<Arrival, 'order'> & Pick<OrgObjects, 'lists'>>) {
      const org = orgIn(state, payload.orgId);
      const unlisted = payload.objects.filter(
        (object) => !listKeysOf(object).some((key) => org.lists[key]?.complete),
      );
      keep(org, unlisted, 0);
      org.lists = { ...payload.lists, ...org.lists };
    },
    /** Takes amendments oldest first. */
    objectsAmended(state, { payload }: PayloadAction<{ orgId: number; amendments: Amendment[] }>) {
      const org = orgIn(state, payload.orgId);
      for (const amendment of payload.amendments) {
        const { target } = amendment;
        (org.amendments[objectKey(target)] ??= []).push(amendment);
        const copy = org.shelves[shelfKey(target)]?.[target.id];
        if (copy) copy.object = amend(copy.object, [amendment]);
      }
    },
  },
  extraReducers: forgetLostOrgs,
});

export const { objectsListed, objectsSeen, objectsRestored, objectsAmended } = objectsSlice.actions;
