import { createSlice, freeze, original, type CaseReducer, type PayloadAction } from '@reduxjs/toolkit';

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
const NO_OBJECTS: OrgObjects = { shelves: {}, lists: {}, amendments: {} };

/** Immer would wrap and walk thousands of copies, so it gets a finished organization, frozen at the top. */
function inOrg<Payload extends { orgId: number }>(
  change: (org: OrgObjects, payload: Payload) => Partial<OrgObjects>,
): CaseReducer<ObjectsState, PayloadAction<Payload>> {
  return (state, { payload }) => {
    const org = original(state)?.[payload.orgId] ?? NO_OBJECTS;
    state[payload.orgId] = freeze({ ...org, ...change(org, payload) });
  };
}

function copyOf({ shelves }: OrgObjects, ref: ObjectRef): Copy | undefined {
  return shelves[shelfKey(ref)]?.[ref.id];
}

/** The shelves, with each of these copies that is newer than the one held. */
function shelve(held: OrgObjects['shelves'], copies: readonly Copy[]): OrgObjects['shelves'] {
  const changed: OrgObjects['shelves'] = {};
  for (const copy of copies) {
    const key = shelfKey(copy.object);
    const { id } = copy.object;
    const shelf = changed[key] ?? held[key];
    if (!replaces(copy, shelf?.[id])) continue;
    changed[key] ??= { ...shelf };
    changed[key][id] = copy;
  }
  return Object.keys(changed).length > 0 ? { ...held, ...changed } : held;
}

/** The shelves after a read that found some objects, and found others gone. */
function shelveRead(
  org: OrgObjects,
  { objects, order }: Omit<Arrival, 'orgId'>,
  gone: readonly ObjectRef[] = [],
): OrgObjects['shelves'] {
  const deleted = gone
    .flatMap((ref) => copyOf(org, ref) ?? [])
    .filter((copy) => copy.order < order)
    .map(({ object }) => ({ object: { ...object, deleted: true }, order }));
  const found = objects.map((object) => ({
    object: amend(object, org.amendments[objectKey(object)]),
    order,
  }));
  return shelve(org.shelves, [...deleted, ...found]);
}

function leftOut({ shelves }: OrgObjects, scope: ListScope, listed: readonly AdObject[]): AdObject[] {
  const ids = new Set(listed.map(({ id }) => id));
  return Object.values(shelves[shelfKey(scope)] ?? {})
    .map(({ object }) => object)
    .filter((object) => !ids.has(object.id) && inScope(object, scope));
}

/** Every campaign, ad group, keyword and negative, stored once. Figures are kept apart, in reports. */
export const objectsSlice = createSlice({
  name: 'objects',
  initialState,
  reducers: {
    objectsListed: inOrg<Arrival & Stamp & { scope: ListScope }>((org, listing) => {
      const { scope, objects, fetchedAt, complete, cut } = listing;
      const missing = complete ? leftOut(org, scope, objects) : [];
      const gone = missing.filter((object) => !isTooNewToMiss(object, fetchedAt));
      return {
        shelves: shelveRead(org, listing, gone),
        lists: { ...org.lists, [listKey(scope)]: { fetchedAt, complete, cut } },
      };
    }),
    objectsSeen: inOrg<Arrival & { gone?: readonly ObjectRef[] }>((org, sighting) => ({
      shelves: shelveRead(org, sighting, sighting.gone),
    })),
    /** Storage can be slower than Apple, and must not bring back what a fresh list has left out. */
    objectsRestored: inOrg<Omit<Arrival, 'order'> & Pick<OrgObjects, 'lists'>>((org, stored) => {
      const objects = stored.objects.filter(
        (object) => !listKeysOf(object).some((key) => org.lists[key]?.complete),
      );
      return { shelves: shelveRead(org, { objects, order: 0 }), lists: { ...stored.lists, ...org.lists } };
    }),
    /** Takes amendments oldest first. */
    objectsAmended: inOrg<{ orgId: number; amendments: Amendment[] }>((org, payload) => {
      const amendments = { ...org.amendments };
      const amended: Copy[] = [];
      for (const amendment of payload.amendments) {
        const key = objectKey(amendment.target);
        amendments[key] = [...(amendments[key] ?? []), amendment];
        const copy = copyOf(org, amendment.target);
        if (copy) amended.push({ ...copy, object: amend(copy.object, amendments[key]) });
      }
      return { amendments, shelves: shelve(org.shelves, amended) };
    }),
  },
  extraReducers: forgetLostOrgs,
});

export const { objectsListed, objectsSeen, objectsRestored, objectsAmended } = objectsSlice.actions;
