import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountWiped } from '@/features/account/application/account.actions';

import type { Card } from '../domain/cache.rules';

interface CacheState {
  /** What is in storage, oldest first. */
  cards: Card[];
  /** The ids of entries that an earlier launch stored, and that this one has not read yet. */
  unopened: Record<string, true>;
}

const initialState: CacheState = { cards: [], unopened: {} };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cardsFound(state, { payload: cards }: PayloadAction<Card[]>) {
      state.cards = cards;
      for (const { id } of cards) state.unopened[id] = true;
    },
    entryOpened(state, { payload: id }: PayloadAction<string>) {
      delete state.unopened[id];
    },
    cardFiled(state, { payload: card }: PayloadAction<Card>) {
      state.cards = [...state.cards.filter(({ id }) => id !== card.id), card];
    },
    cardsDropped(state, { payload: ids }: PayloadAction<readonly string[]>) {
      state.cards = state.cards.filter(({ id }) => !ids.includes(id));
      for (const id of ids) delete state.unopened[id];
    },
  },
  extraReducers: (builder) => builder.addCase(accountWiped, () => initialState),
});

export const { cardsFound, entryOpened, cardFiled, cardsDropped } = cacheSlice.actions;
