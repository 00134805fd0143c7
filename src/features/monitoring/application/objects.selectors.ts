import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/bootstrap/store.types';
import type {
  AdObject,
  Level,
  ListScope,
  ObjectAt,
  ObjectRef,
  ObjectView,
} from '@/features/ads/domain/object.types';

import { adGroupIdOf, listKey, shelfKey } from '../domain/copies.rules';
import type { Stamp } from '../domain/holdings.types';
import type { OrgObjects, Shelf } from './objects.slice';

const liveObjects = weakMapMemoize((shelf: Shelf | undefined, adGroupId: number | undefined): AdObject[] =>
  Object.values(shelf ?? {})
    .map((copy) => copy.object)
    .filter((object) => !object.deleted)
    .filter((object) => adGroupId === undefined || ('adGroupId' in object && object.adGroupId === adGroupId)),
);

const viewOf = weakMapMemoize((shelves: OrgObjects['shelves'] | undefined): ObjectView => ({
  find: <L extends Level>(ref: ObjectRef<L>) =>
    shelves?.[shelfKey(ref)]?.[ref.id]?.object as ObjectAt<L> | undefined,
  list: <S extends ListScope>(scope: S) =>
    liveObjects(shelves?.[shelfKey(scope)], adGroupIdOf(scope)) as ObjectAt<S['level']>[],
}));

/** In a component, select what you need from the view, so that other objects' changes do not redraw it. */
export function selectObjects(state: RootState, orgId: number): ObjectView {
  return viewOf(state.monitoring.objects[orgId]?.shelves);
}

/** Undefined until that list has been read. */
export function selectListState(state: RootState, orgId: number, scope: ListScope): Stamp | undefined {
  return state.monitoring.objects[orgId]?.lists[listKey(scope)];
}
