import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped } from '@/features/account/application/account.actions';

import type { Batch, Item, ItemResult } from '../domain/activity.types';

export const batchAdapter = createEntityAdapter<Batch>({ sortComparer: (a, b) => a.serial - b.serial });

/** `running` holds the batches that this run of the app is still working on. */
const initialState = batchAdapter.getInitialState({ running: [] as string[] });

/** The log of changes made from this device, oldest first. */
export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    logRestored: batchAdapter.setAll,
    batchesDropped: batchAdapter.removeMany,
    batchBegun(state, { payload }: PayloadAction<Batch>) {
      batchAdapter.addOne(state, payload);
      state.running.push(payload.id);
    },
    itemsAppended(state, { payload }: PayloadAction<{ id: string; items: Item[] }>) {
      state.entities[payload.id]?.items.push(...payload.items);
    },
    itemsAnswered(state, { payload }: PayloadAction<{ id: string; results: ItemResult[] }>) {
      const items = state.entities[payload.id]?.items ?? [];
      for (const { index, result } of payload.results) {
        const item = items[index];
        if (item) items[index] = { change: item.change, modifiedAt: item.modifiedAt, ...result };
      }
    },
    /** `id` is a Pause all's, whether it is still a proposal or already a batch. */
    enabledSeen(state, { payload }: PayloadAction<{ id: string; orgId: number; campaignIds: number[] }>) {
      state.entities[payload.id]?.pauseAll?.seenEnabled.push(...payload.campaignIds);
    },
    /** It reached its end, was taken over by a later batch, or was left as it is. */
    batchClosed(state, { payload: id }: PayloadAction<string>) {
      delete state.entities[id]?.unfinished;
    },
    batchesDismissed(state, { payload: ids }: PayloadAction<string[]>) {
      for (const batch of ids.flatMap((id) => state.entities[id] ?? [])) {
        batch.dismissed = true;
        // A new campaign can still be finished from the Create tab.
        if (batch.pauseAll) delete batch.unfinished;
      }
    },
    batchEnded(state, { payload: id }: PayloadAction<string>) {
      state.running = state.running.filter((other) => other !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, () => initialState),
});

export const {
  logRestored,
  batchesDropped,
  batchBegun,
  itemsAppended,
  itemsAnswered,
  enabledSeen,
  batchClosed,
  batchesDismissed,
  batchEnded,
} = activitySlice.actions;
