import type { AppThunk, RootState } from '@/bootstrap/store.types';
import { selectOrg } from '@/features/account/application/account.selectors';

import { cardFor, ENTRY_FORMAT, entryFor, entryIds, evictions, INDEX_FORMAT } from '../domain/cache.rules';
import type { Part } from '../domain/holdings.types';
import type { ScreenPart } from '../domain/plan.rules';
import { isInTail, isSwept } from '../domain/sweep.rules';
import { cardFiled, cardsDropped, cardsFound, entryOpened } from './cache.slice';
import { selectHoldings } from './holdings.selectors';
import { objectsRestored } from './objects.slice';
import { reportRestored } from './reports.slice';
import { selectPeriod } from './spend.selectors';

/** A damaged or full cache costs a refetch and nothing else. */
function orNull<Result>(storageCall: Promise<Result>): Promise<Result | null> {
  return storageCall.catch(() => null);
}

/** Learns what is stored, without reading it. An entry that the index lost track of is removed. */
export function readCards(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const [index, ids] = await Promise.all([
      orNull(records.read(INDEX_FORMAT)),
      orNull(records.ids(ENTRY_FORMAT)),
    ]);
    const strays = new Set(ids);
    dispatch(cardsFound((index ?? []).filter(({ id }) => strays.delete(id))));
    await dispatch(removeEntries([...strays]));
  };
}

function removeEntries(ids: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    if (ids.length === 0) return;
    dispatch(cardsDropped(ids));
    await orNull(records.remove(ENTRY_FORMAT, ids));
  };
}

export function removeOrgsExcept(orgIds: readonly number[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    const lost = getState().monitoring.cache.cards.filter(({ orgId }) => !orgIds.includes(orgId));
    if (lost.length === 0) return;
    await Promise.all([
      dispatch(removeEntries(lost.map(({ id }) => id))),
      orNull(records.write(INDEX_FORMAT, getState().monitoring.cache.cards)),
    ]);
  };
}

/** Brings what an earlier launch stored of these parts into the store, once. */
export function openStored(orgId: number, parts: readonly Part[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { records }) => {
    const isUnopened = (id: string): boolean => id in getState().monitoring.cache.unopened;
    const open = async (id: string): Promise<void> => {
      const entry = await orNull(records.read(ENTRY_FORMAT, id));
      // Meanwhile it may have been opened by another screen, or wiped.
      if (!isUnopened(id)) return;
      if (entry?.kind === 'figures') dispatch(reportRestored({ orgId, ...entry }));
      if (entry?.kind === 'objects') dispatch(objectsRestored({ orgId, ...entry }));
      dispatch(entryOpened(id));
    };
    return Promise.all(
      parts
        .flatMap((part) => entryIds(orgId, part))
        .filter(isUnopened)
        .map(open),
    );
  };
}

function isSpare(state: RootState, orgId: number, { scope }: ScreenPart): boolean {
  const shown = state.monitoring.view.shown?.scope;
  if (!shown || !isSwept(shown) || scope.level === 'campaign') return false;
  return isInTail(selectHoldings(state, orgId), scope.campaignId, selectPeriod(state));
}

export function storePart(orgId: number, part: ScreenPart): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    // The stored entry may hold objects that this launch has not needed yet.
    await dispatch(openStored(orgId, [part]));
    const state = getState();
    const entry =
      selectOrg(state, orgId) && entryFor(selectHoldings(state, orgId), part, selectPeriod(state));
    if (!entry) return;

    const card = { ...cardFor(orgId, part, entry), spare: isSpare(state, orgId, part) };
    dispatch(cardFiled(card));
    const evicted = evictions(getState().monitoring.cache.cards);
    // All three leave in the same tick as the state was read, so no wipe can come between.
    const stored = Promise.all([
      dispatch(removeEntries(evicted)),
      records.write(INDEX_FORMAT, getState().monitoring.cache.cards),
      evicted.includes(card.id) ? null : records.write(ENTRY_FORMAT, entry, card.id),
    ]);
    if (!(await orNull(stored))) await dispatch(removeEntries([card.id]));
  };
}
