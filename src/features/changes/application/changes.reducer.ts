import { createReducer } from '@reduxjs/toolkit';

export const changesReducer = createReducer({}, () => {});
